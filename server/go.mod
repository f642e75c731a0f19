module tillsight

go 1.26.8

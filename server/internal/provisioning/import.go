package provisioning

import "fmt"

// Changes is what an import wrote or, in a dry run, would write.
type Changes[Record any] struct {
	Created        []Record
	Updated        []Update[Record]
	UnchangedCount int
}

// Update is one record before and after an import.
type Update[Record any] struct {
	Before Record
	After  Record
}

// rowNumberByKey detects two rows of one file that describe the same record.
type rowNumberByKey map[string]int

// addKey returns an error if another row has added key, such as "phone +13125550100".
func (r rowNumberByKey) addKey(key string, rowNumber int) error {
	if firstRowNumber, isDuplicate := r[key]; isDuplicate {
		return fmt.Errorf("duplicate %s: it is also in row %d", key, firstRowNumber)
	}
	r[key] = rowNumber
	return nil
}

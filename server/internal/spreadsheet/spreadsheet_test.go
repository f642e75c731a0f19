package spreadsheet_test

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"tillsight/internal/spreadsheet"
)

var storeColumns = spreadsheet.Columns{Required: []string{"name", "timezone"}, Aliases: map[string]string{"storename": "name"}}

func readRows(content string) ([]spreadsheet.Row, error) {
	var rows []spreadsheet.Row
	err := spreadsheet.ReadRows(strings.NewReader(content), storeColumns, func(row spreadsheet.Row) error {
		rows = append(rows, row)
		return nil
	})
	return rows, err
}

func TestReadRowsGivesSameCellsForEachSavedForm(t *testing.T) {
	t.Parallel()
	utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("name\ttimezone\r\nCafé\tUTC\r\n")
	require.NoError(t, err)
	contentByForm := map[string]string{
		"byte-order mark and CRLF": "\ufeffname,timezone\r\nCafé,UTC\r\n",
		"carriage returns":         "name,timezone\rCafé,UTC\r",
		"semicolons":               "sep=;\nname;timezone\nCafé;UTC",
		"tabs and an empty column": "name\t\ttimezone\nCafé\t\tUTC",
		"UTF-16":                   utf16Content,
		"header case and order":    "Time Zone,NAME\nUTC,Café",
		"title and empty rows":     "Stores, \"North\" district\n\nname,timezone,,\n,,,\nCafé,UTC,,\n\n",
		"spaces and quotes":        "name, timezone\n\"Café\u00a0\", \"UTC\"",
		"decomposed accent":        "name,timezone\nCafe\u0301,UTC",
		"header alias":             "Store name,timezone\nCafé,UTC",
		"repeated header":          "name,timezone\nCafé,UTC\nname,timezone",
	}
	for form, content := range contentByForm {
		t.Run(form, func(t *testing.T) {
			t.Parallel()

			rows, err := readRows(content)

			require.NoError(t, err)
			require.Len(t, rows, 1)
			require.Subset(t, rows[0].Cells, map[string]string{"name": "Café", "timezone": "UTC"})
		})
	}
}

func TestReadRowsNamesCauseOfUnreadableFile(t *testing.T) {
	t.Parallel()
	contentByExpectedError := map[string]string{
		"row 2: the text is not UTF-8":             "name,timezone\nCaf\xe9,UTC",
		`save the file as "CSV UTF-8"`:             "PK\x03\x04\x14\x00",
		"missing: timezone":                        "name,zone\nCafé,UTC",
		"missing: name, timezone":                  "",
		`row 1: the header has two "name" columns`: "name,timezone,Name\nCafé,UTC,Deli",
		"row 2: 3 cells under a header of 2":       "name,timezone\nMain St, North,UTC",
		`row 2: extraneous or missing "`:           "name,timezone,notes\nCafé,UTC,\"open\nDeli,UTC,",
		"larger than 2 MiB":                        strings.Repeat("\n", spreadsheet.MaxFileBytes+1),
	}
	for expectedError, content := range contentByExpectedError {
		_, err := readRows(content)

		require.ErrorContains(t, err, expectedError)
	}
}

func TestReadRowsCountsMultilineCellAsOneRow(t *testing.T) {
	t.Parallel()

	rows, err := readRows("name,timezone\n\"Main\nStreet\",UTC\n\nDeli,UTC")

	require.NoError(t, err)
	require.Equal(t, 4, rows[1].Number)
}

func TestReadRowsPrefixesEveryCauseWithRowNumber(t *testing.T) {
	t.Parallel()
	file := strings.NewReader("name,timezone\nCafé,UTC\nDeli,UTC")

	err := spreadsheet.ReadRows(file, storeColumns, func(spreadsheet.Row) error {
		return errors.Join(errors.New("invalid name"), errors.New("invalid timezone"))
	})

	require.EqualError(t, err, "row 2: invalid name\nrow 2: invalid timezone\nrow 3: invalid name\nrow 3: invalid timezone")
}

func TestEscapeFormulaPrefixesOnlyFormulas(t *testing.T) {
	t.Parallel()
	require.Equal(t, "'=1+1", spreadsheet.EscapeFormula("=1+1"))
	require.Equal(t, "Anne-Marie", spreadsheet.EscapeFormula("Anne-Marie"))
}

func TestRemoveNumberFormatChangesOnlyWholeNumbers(t *testing.T) {
	t.Parallel()
	expectedByText := map[string]string{
		"102.0": "102", "1,205": "1205", "1.205": "1205", "1\u00a0205,00": "1205",
		"0042": "0042", "101, 102": "101, 102", "1,2": "1,2", "1.5": "1.5", "A.0": "A.0",
	}
	for text, expected := range expectedByText {
		require.Equal(t, expected, spreadsheet.RemoveNumberFormat(text))
	}
}

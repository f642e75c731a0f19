package spreadsheet

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// findHeader returns the first row that names every required column, and the records below it.
// The delimiter is the one that yields such a row.
func findHeader(text string, columns Columns) ([]string, []record, error) {
	fewestMissingColumns := columns.Required
	for _, delimiter := range ",;\t" {
		records := parseRecords(text, delimiter)
		for index, record := range records {
			header := columns.normalizeHeader(record.cells)
			missingColumns := slices.DeleteFunc(slices.Clone(columns.Required), func(name string) bool {
				return slices.Contains(header, name)
			})
			if len(missingColumns) == 0 {
				return header, records[index+1:], checkUniqueColumns(header, columns, record.rowNumber)
			}
			if len(missingColumns) < len(fewestMissingColumns) {
				fewestMissingColumns = missingColumns
			}
		}
	}
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return nil, nil, errNotUTF8
	}
	return nil, nil, fmt.Errorf("no header row has the columns %s, separated by commas, semicolons or tabs; missing: %s",
		strings.Join(columns.Required, ", "), strings.Join(fewestMissingColumns, ", "))
}

func checkUniqueColumns(header []string, columns Columns, rowNumber int) error {
	for _, name := range slices.Concat(columns.Required, columns.Optional) {
		if index := slices.Index(header, name); index >= 0 && slices.Contains(header[index+1:], name) {
			return fmt.Errorf("row %d: the header has two %q columns", rowNumber, name)
		}
	}
	return nil
}

// normalizeHeader turns "Time zone" and "time_zone" into "timezone", and resolves aliases.
func (c Columns) normalizeHeader(cells []string) []string {
	names := make([]string, len(cells))
	for index, cell := range cells {
		name := strings.Map(func(character rune) rune {
			if !unicode.In(character, unicode.Letter, unicode.Digit) {
				return -1
			}
			return unicode.ToLower(character)
		}, cell)
		names[index] = cmp.Or(c.Aliases[name], name)
	}
	return names
}

package spreadsheet

import (
	"encoding/csv"
	"io"
	"strings"
)

// WriteRows writes rows as CSV after a byte-order mark, without which Excel does not read the file as UTF-8.
func WriteRows(output io.Writer, rows [][]string) error {
	if _, err := io.WriteString(output, "\uFEFF"); err != nil {
		return err
	}
	return csv.NewWriter(output).WriteAll(rows)
}

// EscapeFormula prefixes an apostrophe to text that a spreadsheet program would evaluate as a formula.
func EscapeFormula(text string) string {
	if strings.IndexAny(text, "=+-@\t\r") == 0 {
		return "'" + text
	}
	return text
}

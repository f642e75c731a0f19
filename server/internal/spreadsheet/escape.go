package spreadsheet

import "strings"

// EscapeFormula prefixes an apostrophe to text that a spreadsheet program would evaluate as a formula.
func EscapeFormula(text string) string {
	if strings.IndexAny(text, "=+-@\t\r") == 0 {
		return "'" + text
	}
	return text
}

package spreadsheet

import "regexp"

var (
	scientificNotationPattern = regexp.MustCompile(`^\d([.,]\d+[eE]\+?|[eE]\+)\d+$`)
	wholeNumberPattern        = regexp.MustCompile(`^(\d+|\d{1,3}(?:[,.\p{Zs}]\d{3})+)(?:[.,]00?)?$`)
	nonDigitPattern           = regexp.MustCompile(`\D`)
)

// IsScientificNotation reports whether text is a number that a spreadsheet program has shortened, such as "1.31256E+10".
func IsScientificNotation(text string) bool {
	return scientificNotationPattern.MatchString(text)
}

// RemoveNumberFormat returns the digits of a whole number saved as "1,205" or "1205.0", and any other text unchanged.
func RemoveNumberFormat(text string) string {
	match := wholeNumberPattern.FindStringSubmatch(text)
	if match == nil {
		return text
	}
	return nonDigitPattern.ReplaceAllString(match[1], "")
}

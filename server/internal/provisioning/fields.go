package provisioning

import (
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/unicode/norm"

	"tillsight/internal/spreadsheet"
)

// The values of user_profiles.role.
const (
	RoleReviewer = "reviewer"
	RoleAdmin    = "admin"
)

const maxTextLength = 100

// ParsePhone returns text in E.164 form. A number without a country code is read as one of region, such as "US".
func ParsePhone(text, region string) (string, error) {
	if text == "" {
		return "", errors.New("phone is empty")
	}
	if err := checkNotScientific("phone", text); err != nil {
		return "", err
	}
	number, err := phonenumbers.Parse(spreadsheet.RemoveNumberFormat(text), region)
	if err == nil && !phonenumbers.IsValidNumber(number) && isValidWithPlusSign(text) {
		return "", fmt.Errorf(`phone %q looks like an international number without its "+"; `+
			`format the column as text and enter the value again`, text)
	}
	// The parser drops an extension, and turns other letters into keypad digits.
	if err != nil || number.GetExtension() != "" || strings.ContainsFunc(text, unicode.IsLetter) ||
		phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", fmt.Errorf("phone %q is neither an international number such as +13125550100 "+
			"nor a national number of region %s", text, region)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// isValidWithPlusSign detects a number whose leading "+" a spreadsheet has dropped.
func isValidWithPlusSign(text string) bool {
	digits := spreadsheet.RemoveNumberFormat(text)
	number, err := phonenumbers.Parse("+"+digits, "")
	return err == nil && digits == phonenumbers.NormalizeDigitsOnly(digits) && phonenumbers.IsValidNumber(number)
}

// ParsePhoneRegion returns text as an upper-case ISO 3166 country code.
func ParsePhoneRegion(text string) (string, error) {
	region := strings.ToUpper(text)
	if !phonenumbers.GetSupportedRegions()[region] {
		return "", errors.New("expected a two-letter country code such as US or GB")
	}
	return region, nil
}

func parseCode(text string) (string, error) {
	code, err := parseText("code", spreadsheet.RemoveNumberFormat(text))
	return code, errors.Join(err, checkNotScientific("code", text))
}

func checkNotScientific(fieldName, text string) error {
	if spreadsheet.IsScientificNotation(text) {
		return fmt.Errorf("%s %q was turned into scientific notation by the spreadsheet, which drops digits; "+
			"format the column as text and enter the value again", fieldName, text)
	}
	return nil
}

// parseText returns text on one line, with single spaces.
func parseText(fieldName, text string) (string, error) {
	text = collapseSpaces(text)
	switch {
	case text == "":
		return "", fmt.Errorf("%s is empty", fieldName)
	case utf8.RuneCountInString(text) > maxTextLength:
		return "", fmt.Errorf("%s is longer than %d characters", fieldName, maxTextLength)
	case strings.ContainsFunc(text, unicode.IsControl) || strings.ContainsRune(text, utf8.RuneError):
		return "", fmt.Errorf("%s %q contains a control character or text that is not UTF-8", fieldName, text)
	}
	return text, nil
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(norm.NFC.String(text)), " ")
}

func parseRole(text string) (string, error) {
	role := strings.ToLower(text)
	if role != RoleReviewer && role != RoleAdmin {
		return "", fmt.Errorf("role %q is neither %s nor %s", text, RoleReviewer, RoleAdmin)
	}
	return role, nil
}

// parseRecordsEmail returns the bare address in text, or "" if text is empty.
func parseRecordsEmail(text string) (string, error) {
	if text == "" {
		return "", nil
	}
	address, err := mail.ParseAddress(text)
	if err != nil {
		return "", fmt.Errorf("records email %q is not one email address", text)
	}
	return address.Address, nil
}

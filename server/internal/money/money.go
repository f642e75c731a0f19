// Package money formats register amounts for text that the server writes:
// push notifications, evidence pages and mail.
package money

import "github.com/bojanz/currency"

// FormatCents formats amountCents, which counts the minor units of currencyCode: 1250 USD is "$12.50".
func FormatCents(amountCents int64, currencyCode string) string {
	return formatScaled(amountCents, "1", currencyCode)
}

// FormatMills formats amountMills, which counts tenths of a minor unit: 3499 USD is "$3.499".
func FormatMills(amountMills int64, currencyCode string) string {
	return formatScaled(amountMills, "0.1", currencyCode)
}

func formatScaled(minorUnits int64, scale, currencyCode string) string {
	formatter := currency.NewFormatter(currency.NewLocale("en-US"))
	if _, isKnown := currency.GetDigits(currencyCode); !isKnown {
		// Like Intl.NumberFormat in the app, show an unknown code as written, with two decimals.
		formatter.SymbolMap["USD"] = currencyCode
		currencyCode = "USD"
	}
	// Neither call can fail: currencyCode is known and scale is a decimal literal.
	amount, _ := currency.NewAmountFromInt64(minorUnits, currencyCode)
	amount, _ = amount.Mul(scale)
	return formatter.Format(amount)
}

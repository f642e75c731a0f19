package money_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/money"
)

func TestFormatCentsUsesMinorUnitsOfCurrency(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		amountCents  int64
		currencyCode string
		expected     string
	}{
		{123450, "USD", "$1,234.50"},
		{-179, "USD", "-$1.79"},
		{0, "GBP", "£0.00"},
		{1200, "JPY", "¥1,200"},
		{1250, "KWD", "KWD\u00a01.250"},
	}
	for _, testCase := range testCases {
		require.Equal(t, testCase.expected, money.FormatCents(testCase.amountCents, testCase.currencyCode))
	}
}

func TestFormatCentsShowsUnknownCurrencyCodeAsWritten(t *testing.T) {
	t.Parallel()
	require.Equal(t, "ZZZ\u00a012.50", money.FormatCents(1250, "ZZZ"))
}

func TestFormatMillsKeepsTenthOfCent(t *testing.T) {
	t.Parallel()
	require.Equal(t, "$3.499", money.FormatMills(3499, "USD"))
}

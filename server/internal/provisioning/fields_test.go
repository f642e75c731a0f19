package provisioning_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/provisioning"
)

func TestParsePhoneAcceptsNumberAsPeopleWriteIt(t *testing.T) {
	t.Parallel()
	texts := []string{
		"+13125550100", "+1 312 555 0100", "(312) 555-0100", "312.555.0100", "312–555–0100",
		"13125550100", "3125550100.0", "3,125,550,100", "'+13125550100",
	}
	for _, text := range texts {
		actual, err := provisioning.ParsePhone(text, "US")

		require.NoError(t, err)
		require.Equal(t, "+13125550100", actual, text)
	}
}

func TestParsePhoneAcceptsNationalNumberOutsideKnownRanges(t *testing.T) {
	t.Parallel()

	actual, err := provisioning.ParsePhone("(999) 555-0100", "US")

	require.NoError(t, err)
	require.Equal(t, "+19995550100", actual)
}

func TestParsePhoneRefusesNumberThatCouldBeMisread(t *testing.T) {
	t.Parallel()
	expectedErrorByText := map[string]string{
		"":                 "phone is empty",
		"1.31256E+10":      "scientific notation",
		"1,31256E+10":      "scientific notation",
		"555-0100":         "national number of region US",
		"4532123456":       `without its "+"`, // Danish, and as long as a US number.
		"442079460958":     `without its "+"`,
		"312-555-0100 x12": "national number of region US",
		"312-555-O1OO":     "national number of region US",
		"+1312555010":      "national number of region US",
	}
	for text, expectedError := range expectedErrorByText {
		_, err := provisioning.ParsePhone(text, "US")

		require.ErrorContains(t, err, expectedError, text)
	}
}

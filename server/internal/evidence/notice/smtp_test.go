package notice

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestNewSMTPClientSelectsPort(t *testing.T) {
	t.Parallel()
	for smtpURL, expected := range map[string]string{
		"smtp://user:secret@localhost": "localhost:587",
		"smtps://localhost":            "localhost:465",
		"smtp://localhost?tls=off":     "localhost:25",
		"smtps://localhost:2465":       "localhost:2465",
	} {
		client, err := newSMTPClient(smtpURL)

		require.NoError(t, err)
		require.Equal(t, expected, client.ServerAddr())
	}
}

func TestNewSMTPClientRejectsInvalidURLWithoutQuotingIt(t *testing.T) {
	t.Parallel()
	for _, smtpURL := range []string{"smtp://user:secret@localhost?tls=false", "smtps://user:secret@localhost?tls=off", "smtp://user:secret@%"} {
		_, err := newSMTPClient(smtpURL)

		require.ErrorContains(t, err, "SMTP_URL must have the form")
		require.NotContains(t, err.Error(), "secret")
	}
}

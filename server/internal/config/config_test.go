package config_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/config"
)

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	t.Parallel()

	_, err := config.Load([]string{"SIGNING_KEY="})

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "PUBLIC_BASE_URL", "SIGNING_KEY", "S3_ENDPOINT", "S3_SECRET_ACCESS_KEY"} {
		require.ErrorContains(t, err, name)
	}
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	t.Parallel()
	expectedErrorByAssignment := map[string]string{
		"SIGNING_KEY=short":            "SIGNING_KEY has 5 bytes, expected at least 32",
		"PUBLIC_BASE_URL=example.com":  "PUBLIC_BASE_URL must be a URL",
		"LISTEN_ADDRESS=8080":          `LISTEN_ADDRESS "8080" must have the form host:port`,
		"TRUSTED_PROXY_CIDRS=10.0.0.1": `TRUSTED_PROXY_CIDRS entry "10.0.0.1"`,
		"SMTP_URL=smtp://localhost":    "MAIL_FROM",
	}

	for assignment, expectedError := range expectedErrorByAssignment {
		_, err := loadWithOverrides(assignment)

		require.ErrorContains(t, err, expectedError)
	}
}

func TestLoadErrorOmitsPasswordOfInvalidURL(t *testing.T) {
	t.Parallel()

	_, err := loadWithOverrides("REDIS_URL=http://user:hunter2@localhost")

	require.EqualError(t, err, "REDIS_URL must be a URL with a host and the scheme redis or rediss")
}

func TestLoadListensOnLoopbackByDefault(t *testing.T) {
	t.Parallel()

	actual, err := loadWithOverrides()

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
}

func TestLoadTrimsTrailingSlashAndListSpaces(t *testing.T) {
	t.Parallel()

	actual, err := loadWithOverrides("PUBLIC_BASE_URL=https://example.com/", "TRUSTED_PROXY_CIDRS=10.0.0.0/8, ::1/128")

	require.NoError(t, err)
	require.Equal(t, "https://example.com", actual.PublicBaseURL)
	require.Equal(t, []string{"10.0.0.0/8", "::1/128"}, actual.TrustedProxyCIDRs)
}

func loadWithOverrides(assignments ...string) (config.Config, error) {
	return config.Load(append([]string{
		"DATABASE_URL=postgres:///tillsight",
		"REDIS_URL=redis://localhost",
		"PUBLIC_BASE_URL=https://example.com",
		"SIGNING_KEY=0123456789abcdef0123456789abcdef",
		"S3_ENDPOINT=http://localhost:9000",
		"S3_BUCKET=media",
		"S3_REGION=us-east-1",
		"S3_ACCESS_KEY_ID=id",
		"S3_SECRET_ACCESS_KEY=secret",
	}, assignments...))
}

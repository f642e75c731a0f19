package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/postgres"
)

func TestOpenRejectsUnescapedAtSignWithoutQuotingPassword(t *testing.T) {
	t.Parallel()

	_, err := postgres.Open(t.Context(), "postgres://user:p@secret%@127.0.0.1/tillsight")

	require.ErrorContains(t, err, "%40")
	require.NotContains(t, err.Error(), "secret")
}

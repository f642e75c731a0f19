package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

func TestHashPasswordRejectsLengthOutsideLimits(t *testing.T) {
	t.Parallel()

	_, shortErr := HashPassword("ééééééé")
	_, longErr := HashPassword(strings.Repeat("é", 37))

	require.EqualError(t, shortErr, "password has 7 characters, expected at least 8")
	require.EqualError(t, longErr, "password has 74 bytes, expected at most 72")
}

func TestHashPasswordRejectsTextInAnotherEncoding(t *testing.T) {
	t.Parallel()
	for encoding, password := range map[string]string{"Latin-1": "contrase\xf1a", "UTF-16": "p\x00a\x00s\x00s\x00"} {
		_, err := HashPassword(password)

		require.ErrorContains(t, err, "not UTF-8", encoding)
	}
}

func TestVerifyPasswordRejectsBytesAfterBcryptLimit(t *testing.T) {
	t.Parallel()
	password := strings.Repeat("a", maxPasswordBytes)
	hash, err := HashPassword(password)
	require.NoError(t, err)

	require.True(t, VerifyPassword(hash, password))
	require.False(t, VerifyPassword(hash, password+"b"))
}

func TestDummyHashHasCostOfRealHashes(t *testing.T) {
	t.Parallel()

	cost, err := bcrypt.Cost([]byte(dummyPasswordHash))

	require.NoError(t, err)
	require.Equal(t, bcrypt.DefaultCost, cost)
}

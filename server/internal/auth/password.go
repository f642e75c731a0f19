package auth

import (
	"cmp"
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
)

const (
	minPasswordLength = 8
	// bcrypt ignores the bytes after maxPasswordBytes.
	maxPasswordBytes = 72
	// dummyPasswordHash has the cost that HashPassword uses.
	dummyPasswordHash = "$2a$10$N9qo8uLOickgx2ZMRZoMyeIjZAgcfl7p92ldGxad68LJZdL17lhWy"
)

// ValidatePassword returns an error if password is too short or too long to be stored.
func ValidatePassword(password string) error {
	if length := utf8.RuneCountInString(password); length < minPasswordLength {
		return fmt.Errorf("password has %d characters, expected at least %d", length, minPasswordLength)
	}
	if len(password) > maxPasswordBytes {
		return fmt.Errorf("password has %d bytes, expected at most %d", len(password), maxPasswordBytes)
	}
	return nil
}

// HashPassword validates password and returns the value for user_profiles.password_hash.
func HashPassword(password string) (string, error) {
	if err := ValidatePassword(password); err != nil {
		return "", err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// VerifyPassword reports whether password matches hash. An empty hash matches nothing, but takes as long to
// compare, so that response time does not reveal which phone numbers have an account.
func VerifyPassword(hash, password string) bool {
	err := bcrypt.CompareHashAndPassword([]byte(cmp.Or(hash, dummyPasswordHash)), []byte(password))
	return err == nil && hash != "" && len(password) <= maxPasswordBytes
}

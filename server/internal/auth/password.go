package auth

import (
	"cmp"
	"errors"
	"fmt"
	"strings"
	"unicode"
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

// validatePassword refuses a password that is too short, too long, or impossible to type in the app.
func validatePassword(password string) error {
	if !utf8.ValidString(password) || strings.ContainsFunc(password, unicode.IsControl) {
		return errors.New("password contains a control character or text that is not UTF-8")
	}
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
	if err := validatePassword(password); err != nil {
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

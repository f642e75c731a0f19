// Package evidence archives a transaction and its clips, and controls access to the archive.
// Expiry and revocation end access through the link; they delete nothing.
package evidence

import (
	"errors"
	"log/slog"
	"time"

	"tillsight/internal/media"
	"tillsight/internal/postgres"
)

// The statuses of a package.
const (
	StatusActive  = "active"
	StatusExpired = "expired"
)

// ErrLinkUnavailable means that a link or media URL is unknown, expired or revoked. It does not say which.
var ErrLinkUnavailable = errors.New("evidence link is unknown, expired or revoked")

// Service creates and reads archives.
type Service struct {
	Database *postgres.Database
	Storage  *media.Storage
	Logger   *slog.Logger
	Now      func() time.Time
}

// ComputeStatus returns the status at now of a package whose row has storedStatus.
func ComputeStatus(storedStatus string, expiresAt, now time.Time) string {
	if storedStatus == StatusActive && now.After(expiresAt) {
		return StatusExpired
	}
	return storedStatus
}

// Package evidence archives a transaction and its clips, and controls access to the archive.
// Expiry and revocation end access through the link; they delete nothing.
package evidence

import (
	"log/slog"
	"time"

	"tillsight/internal/media"
	"tillsight/internal/postgres"
)

// Service creates and reads archives.
type Service struct {
	Database *postgres.Database
	Storage  *media.Storage
	Logger   *slog.Logger
	Now      func() time.Time
}

package evidence

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tillsight/internal/postgres"
)

// The actions of the access log.
const (
	ActionCreated    = "created"
	ActionOpened     = "opened"
	ActionDownloaded = "downloaded"
	ActionRevoked    = "revoked"
)

// Actor is who performed an action. UserID is empty for a recipient and for the command line.
type Actor struct {
	UserID    string
	IPAddress string
	UserAgent string
}

// RecordAccess appends one entry to the access log of packageID.
func RecordAccess(
	ctx context.Context, queries *postgres.Queries, packageID uuid.UUID, action string, actor Actor, occurredAt time.Time,
) error {
	err := queries.CreateEvidenceAccess(ctx, postgres.CreateEvidenceAccessParams{
		PackageID:  packageID,
		Action:     action,
		OccurredAt: occurredAt,
		UserID:     actor.UserID,
		IPAddress:  actor.IPAddress,
		// A header may hold bytes that PostgreSQL refuses as text.
		UserAgent: strings.ToValidUTF8(actor.UserAgent, "\uFFFD"),
	})
	if err != nil {
		return fmt.Errorf("record action %q on evidence package %s: %w", action, packageID, err)
	}
	return nil
}

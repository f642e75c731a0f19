package evidence

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tillsight/internal/postgres"
)

// The statuses of a package.
const (
	StatusActive  = "active"
	StatusExpired = "expired"
)

// ComputeStatus returns the status at now of a package whose row has storedStatus.
func ComputeStatus(storedStatus string, expiresAt, now time.Time) string {
	if storedStatus == StatusActive && now.After(expiresAt) {
		return StatusExpired
	}
	return storedStatus
}

// RevokePackage ends access through the link of packageID. Revoking a revoked package does nothing.
func RevokePackage(ctx context.Context, database *postgres.Database, packageID uuid.UUID, actor Actor, revokedAt time.Time) error {
	return database.RunInTransaction(ctx, func(queries *postgres.Queries) error {
		rowCount, err := queries.RevokeEvidencePackage(ctx, postgres.RevokeEvidencePackageParams{ID: packageID, RevokedAt: revokedAt})
		if err != nil || rowCount == 0 {
			return err
		}
		return RecordAccess(ctx, queries, packageID, ActionRevoked, actor, revokedAt)
	})
}

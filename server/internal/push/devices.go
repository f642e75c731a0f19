// Package push registers device tokens and sends alerts to them through a Gorush gateway.
// A trigger on stream_events creates the push_deliveries rows that it sends.
package push

import (
	"context"
	"fmt"

	"tillsight/internal/postgres"
)

// RegisterDevice makes device.Token the only token of its session, and takes it from any other session.
func RegisterDevice(ctx context.Context, database *postgres.Database, device postgres.UpsertDeviceTokenParams) error {
	return database.RunInTransaction(ctx, func(queries *postgres.Queries) error {
		if err := queries.LockDeviceToken(ctx, device.Token); err != nil {
			return fmt.Errorf("lock device token: %w", err)
		}
		err := queries.DeleteDeviceTokenOfOtherSession(ctx, postgres.DeleteDeviceTokenOfOtherSessionParams{
			Token:     device.Token,
			SessionID: device.SessionID,
		})
		if err != nil {
			return fmt.Errorf("delete device token of previous session: %w", err)
		}
		return queries.UpsertDeviceToken(ctx, device)
	})
}

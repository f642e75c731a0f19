package app

import (
	"context"
	"errors"
	"time"
)

const (
	cleanupInterval = 10 * time.Minute
	cleanupTimeout  = time.Minute
)

// runCleanup deletes expired rows at startup and then periodically. It needs no Redis, and replicas may overlap.
func (a *App) runCleanup(ctx context.Context) {
	ticks := time.Tick(cleanupInterval)
	for {
		if err := a.deleteExpiredRows(ctx); err != nil && ctx.Err() == nil {
			a.logger.ErrorContext(ctx, "deleting expired rows failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
	}
}

func (a *App) deleteExpiredRows(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, cleanupTimeout)
	defer cancel()
	return errors.Join(a.auth.DeleteExpired(ctx), a.eventLog.DeleteExpired(ctx))
}

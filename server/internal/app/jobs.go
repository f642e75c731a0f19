package app

import "context"

// runJobs runs the background jobs until ctx is cancelled.
func (a *App) runJobs(ctx context.Context) error {
	<-ctx.Done()
	return nil
}

package app

import (
	"context"

	"tillsight/internal/clipmonitor"
	"tillsight/internal/jobs"
	"tillsight/internal/push"
)

// runJobs runs the background jobs until ctx is cancelled.
func (a *App) runJobs(ctx context.Context) error {
	enabledJobs, err := a.buildJobs(ctx)
	if err != nil {
		return err
	}
	// Naming the queue after the database lets several databases share one Redis.
	queueName := "tillsight:" + a.database.Pool.Config().ConnConfig.Database
	runner, err := jobs.NewRunner(a.config.RedisURL, queueName, a.logger, enabledJobs...)
	if err != nil {
		return err
	}
	return runner.Run(ctx)
}

func (a *App) buildJobs(ctx context.Context) ([]jobs.Job, error) {
	enabledJobs, err := a.buildEvidenceJobs(ctx)
	if err != nil {
		return nil, err
	}
	enabledJobs = append(enabledJobs, clipmonitor.NewJob(a.database, a.logger, a.registry))
	if a.config.PushGatewayURL == "" {
		a.logger.InfoContext(ctx, "push notifications are off: PUSH_GATEWAY_URL is not set")
		return enabledJobs, nil
	}
	gateway, err := push.NewGateway(a.config.PushGatewayURL, a.config.PushIOSBundleID)
	if err != nil {
		return nil, err
	}
	return append(enabledJobs, push.NewDeliveryJob(a.database, gateway, a.registry)), nil
}

package app

import (
	"context"

	"tillsight/internal/evidence"
	"tillsight/internal/evidence/notice"
	"tillsight/internal/jobs"
)

func (a *App) newEvidenceService() *evidence.Service {
	return &evidence.Service{Database: a.database, Storage: a.storage, Logger: a.logger, Now: a.now}
}

// buildEvidenceJobs returns no job without SMTP_URL.
func (a *App) buildEvidenceJobs(ctx context.Context) ([]jobs.Job, error) {
	if a.config.SMTPURL == "" {
		a.logger.InfoContext(ctx, "evidence notices are off: SMTP_URL is not set")
		return nil, nil
	}
	job, err := notice.NewJob(a.newEvidenceService(), a.config.SMTPURL, a.config.MailFrom)
	return []jobs.Job{job}, err
}

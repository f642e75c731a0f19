package app

import (
	"tillsight/internal/evidence"
	"tillsight/internal/evidence/notice"
	"tillsight/internal/jobs"
)

func (a *App) newEvidenceService() *evidence.Service {
	return &evidence.Service{Database: a.database, Storage: a.storage, Logger: a.logger, Now: a.now}
}

// newEvidenceJobs returns no job without SMTP_URL.
func (a *App) newEvidenceJobs() ([]jobs.Job, error) {
	if a.config.SMTPURL == "" {
		a.logger.Info("evidence notices are off because SMTP_URL is not set")
		return nil, nil
	}
	job, err := notice.NewJob(a.newEvidenceService(), a.config.SMTPURL, a.config.MailFrom)
	return []jobs.Job{job}, err
}

// Package notice mails an organization's records address when an evidence link is created or revoked.
package notice

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"text/template"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/wneessen/go-mail"

	"tillsight/internal/evidence"
	"tillsight/internal/evidence/manifest"
	"tillsight/internal/jobs"
	"tillsight/internal/postgres"
)

//go:embed body.txt.tmpl
var bodyTemplateText string

// The body is text/plain, so markup in users' text needs no escaping.
var bodyTemplate = template.Must(template.New("body").Parse(bodyTemplateText))

type bodyData struct {
	manifest.Manifest
	Action     string
	ActorName  string
	OccurredAt time.Time
	Files      []manifest.File
}

type sender struct {
	evidence *evidence.Service
	client   *mail.Client
	mailFrom string
}

// NewJob returns the job that sends the rows of evidence_notices through smtpURL, at least once each.
func NewJob(service *evidence.Service, smtpURL, mailFrom string) (jobs.Job, error) {
	client, err := newSMTPClient(smtpURL)
	if err != nil {
		return jobs.Job{}, err
	}
	return jobs.Job{
		Type:         "evidence:notice",
		PollInterval: time.Second,
		ListDueIDs:   service.Database.ListDueEvidenceNotices,
		Process:      sender{evidence: service, client: client, mailFrom: mailFrom}.sendNotice,
	}, nil
}

func (s sender) sendNotice(ctx context.Context, noticeID uuid.UUID) error {
	row, err := s.evidence.Database.ClaimEvidenceNotice(ctx, noticeID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim notice: %w", err)
	}
	if row.RecordsEmail == nil {
		return nil
	}
	message, err := s.buildMessage(ctx, row)
	if err != nil {
		return fmt.Errorf("build notice for package %s: %w", row.PackageID, err)
	}
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send notice for package %s: %w", row.PackageID, err)
	}
	return s.evidence.Database.MarkEvidenceNoticeSent(ctx, noticeID)
}

func (s sender) buildMessage(ctx context.Context, row postgres.ClaimEvidenceNoticeRow) (*mail.Msg, error) {
	archive, err := s.evidence.GetArchive(ctx, row.PackageID)
	if err != nil {
		return nil, err
	}
	manifestDocument, err := archive.EncodeDocument()
	if err != nil {
		return nil, err
	}
	data := bodyData{
		Manifest:   archive.Manifest,
		Action:     row.Action,
		ActorName:  "An administrator",
		OccurredAt: row.OccurredAt,
		Files:      append(archive.ListFiles(), manifestDocument.File),
	}
	if row.UserID != nil {
		data.ActorName = archive.CreatorName
	}
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	message.Subject(fmt.Sprintf("Evidence link %s: %s", row.Action, archive.Title))
	return message, errors.Join(
		message.From(s.mailFrom), message.To(*row.RecordsEmail), message.SetBodyTextTemplate(bodyTemplate, data))
}

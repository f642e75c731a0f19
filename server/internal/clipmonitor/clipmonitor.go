// Package clipmonitor reports clips that the store platform has left in processing for 30 minutes.
package clipmonitor

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"tillsight/internal/jobs"
	"tillsight/internal/postgres"
)

type monitor struct {
	database     *postgres.Database
	logger       *slog.Logger
	stalledClips prometheus.Gauge
}

// NewJob returns the job that logs each stalled clip once, and keeps their count in a gauge on every replica.
func NewJob(database *postgres.Database, logger *slog.Logger, registerer prometheus.Registerer) jobs.Job {
	monitor := monitor{
		database: database,
		logger:   logger,
		stalledClips: promauto.With(registerer).NewGauge(prometheus.GaugeOpts{
			Name: "tillsight_stalled_clips",
			Help: "Clips that have been in processing for more than 30 minutes.",
		}),
	}
	return jobs.Job{
		Type:         "clip:report_stalled",
		PollInterval: time.Minute,
		ListDueIDs:   monitor.scanClips,
		Process:      monitor.reportClip,
	}
}

// scanClips updates the gauge, and returns the stalled clips that are not in the log yet.
func (m monitor) scanClips(ctx context.Context) ([]uuid.UUID, error) {
	clipCount, err := m.database.CountStalledClips(ctx)
	if err != nil {
		return nil, fmt.Errorf("count stalled clips: %w", err)
	}
	m.stalledClips.Set(float64(clipCount))
	return m.database.ListUnreportedStalledClips(ctx)
}

func (m monitor) reportClip(ctx context.Context, clipID uuid.UUID) error {
	clip, err := m.database.InsertStalledClipReport(ctx, clipID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("insert stalled clip report: %w", err)
	}
	m.logger.WarnContext(ctx, "clip is stalled in processing", "clip_id", clipID, "store_id", clip.StoreID,
		"transaction_id", clip.TransactionID, "camera_label", clip.CameraLabel, "created_at", clip.CreatedAt)
	return nil
}

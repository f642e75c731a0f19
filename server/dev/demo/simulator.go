package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	alertInterval          = 40 * time.Second
	clipProcessingDuration = 12 * time.Second
	// journalDelay exceeds the duration of every scene, so that no event is in the future.
	journalDelay = 20 * time.Second
)

// Simulate raises an alert every alertInterval until ctx is cancelled. Its clips become ready a little later.
func (p *Platform) Simulate(ctx context.Context) error {
	// A write in progress completes during shutdown, so that no clip stays in the processing status.
	writeCtx := context.WithoutCancel(ctx)
	ticks := time.Tick(alertInterval)
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticks:
		}
		flagged, err := p.writeUntilFlagged(writeCtx, time.Now())
		if err != nil {
			return err
		}
		select {
		case <-ctx.Done():
		case <-time.After(clipProcessingDuration):
		}
		if err := p.finalizeClips(writeCtx, flagged); err != nil {
			return err
		}
	}
}

// writeUntilFlagged returns a flagged transaction. It also writes the unflagged ones generated before it,
// which keeps the cashiers' rates constant.
func (p *Platform) writeUntilFlagged(ctx context.Context, now time.Time) (transaction, error) {
	var transactions []transaction
	for {
		transaction := p.generateTransaction(now.Add(-journalDelay))
		transaction.clipStatus = "processing"
		transactions = append(transactions, transaction)
		if transaction.scene != nil {
			return transaction, pgx.BeginFunc(ctx, p.database.Pool, func(tx pgx.Tx) error {
				return writeTransactions(ctx, tx, transactions)
			})
		}
	}
}

func (p *Platform) finalizeClips(ctx context.Context, t transaction) error {
	keyPrefix := fmt.Sprintf("clips/%s/", t.id)
	if err := p.uploadScene(ctx, t.scene, keyPrefix); err != nil {
		return err
	}
	for _, clip := range t.scene.Clips {
		_, err := p.database.Pool.Exec(ctx, `UPDATE clips SET status = 'ready', video_key = $1, thumb_key = $2
			WHERE transaction_id = $3 AND camera_label = $4`,
			keyPrefix+clip.VideoFile, keyPrefix+clip.ThumbnailFile, t.id, clip.CameraLabel)
		if err != nil {
			return fmt.Errorf("finalize clips of transaction %s: %w", t.id, err)
		}
	}
	return nil
}

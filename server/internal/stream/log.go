// Package stream numbers the store platform's changes in commit order, and delivers them to open connections.
package stream

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tillsight/internal/postgres"
)

const (
	pageSize        = 500
	outboxBatchSize = 2000
	retention       = 24 * time.Hour
)

// Event is an alert_created, alert_reviewed or clip_updated event.
type Event = postgres.StreamEventDetail

// Page is the events after a cursor, oldest first.
type Page struct {
	Events []Event
	// LastEventID is the cursor for the next read.
	LastEventID int64
	HasMore     bool
	// RefetchRequired is true when the cursor is unknown, or events after it were pruned.
	RefetchRequired bool
}

// Log is the stream_events table, which all replicas share.
type Log struct {
	database *postgres.Database
	now      func() time.Time
}

// NewLog returns the event log of database.
func NewLog(database *postgres.Database, now func() time.Time) *Log {
	return &Log{database: database, now: now}
}

// GetLastEventID returns the cursor after which only future events follow.
func (l *Log) GetLastEventID(ctx context.Context) (int64, error) {
	bounds, err := l.database.GetStreamBounds(ctx)
	if err != nil {
		return 0, fmt.Errorf("read last event id: %w", err)
	}
	return bounds.LastEventID, nil
}

// ReadPage returns the events of storeIDs after afterEventID.
func (l *Log) ReadPage(ctx context.Context, afterEventID int64, storeIDs []uuid.UUID) (Page, error) {
	return l.readPage(ctx, postgres.ListStreamEventsParams{AfterEventID: afterEventID, StoreIDs: storeIDs})
}

// DrainOutbox appends up to outboxBatchSize committed outbox rows to the log. A lock admits one replica at a time,
// so a reader that sees an event id has seen every lower one.
func (l *Log) DrainOutbox(ctx context.Context) error {
	hasRows, err := l.database.HasOutboxRows(ctx)
	if hasRows {
		err = l.database.RunInTransaction(ctx, func(queries *postgres.Queries) error {
			if err := queries.LockStreamEvents(ctx); err != nil {
				return err
			}
			return queries.MoveOutboxRows(ctx, postgres.MoveOutboxRowsParams{RowLimit: outboxBatchSize, Now: l.now()})
		})
	}
	if err != nil {
		return fmt.Errorf("drain stream outbox: %w", err)
	}
	return nil
}

// DeleteExpired prunes the events that are older than the retention period.
func (l *Log) DeleteExpired(ctx context.Context) error {
	return l.database.PruneStreamEvents(ctx, l.now().Add(-retention))
}

func (l *Log) readPage(ctx context.Context, params postgres.ListStreamEventsParams) (Page, error) {
	var page Page
	params.RowLimit = pageSize + 1
	err := l.database.RunInSnapshot(ctx, func(queries *postgres.Queries) error {
		bounds, err := queries.GetStreamBounds(ctx)
		if err != nil {
			return err
		}
		page.LastEventID = bounds.LastEventID
		page.RefetchRequired = params.AfterEventID < bounds.LastPrunedEventID || params.AfterEventID > bounds.LastEventID
		if page.RefetchRequired || params.AfterEventID == bounds.LastEventID {
			return nil
		}
		page.Events, err = queries.ListStreamEvents(ctx, params)
		return err
	})
	if err != nil {
		return Page{}, fmt.Errorf("read events after id %d: %w", params.AfterEventID, err)
	}
	if len(page.Events) > pageSize {
		return Page{Events: page.Events[:pageSize], LastEventID: page.Events[pageSize-1].ID, HasMore: true}, nil
	}
	return page, nil
}

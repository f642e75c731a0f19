package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// TransactionRecord is a point-of-sale transaction with every row that belongs to it.
type TransactionRecord struct {
	ListTransactionHeadersRow
	Lines         []ReceiptLine
	Tenders       []Tender
	JournalEvents []JournalEvent
	Alerts        []AlertDetail
	Clips         []Clip
	Reviews       []ReviewDetail
}

// GetTransactionRecord returns pgx.ErrNoRows if the transaction is missing or outside storeIDs.
func (d *Database) GetTransactionRecord(ctx context.Context, id uuid.UUID, storeIDs []uuid.UUID) (*TransactionRecord, error) {
	records, err := d.ListTransactionRecords(ctx, []uuid.UUID{id}, storeIDs)
	if err != nil {
		return nil, err
	}
	if len(records) == 0 {
		return nil, pgx.ErrNoRows
	}
	return records[0], nil
}

// ListTransactionRecords reads from one snapshot, newest first. It omits ids that are missing or outside storeIDs.
func (d *Database) ListTransactionRecords(ctx context.Context, ids, storeIDs []uuid.UUID) ([]*TransactionRecord, error) {
	var records []*TransactionRecord
	err := d.RunInSnapshot(ctx, func(queries *Queries) error {
		headers, err := queries.ListTransactionHeaders(ctx, ListTransactionHeadersParams{IDs: ids, StoreIDs: storeIDs})
		if err != nil || len(headers) == 0 {
			return err
		}
		for _, header := range headers {
			records = append(records, &TransactionRecord{ListTransactionHeadersRow: header})
		}
		return queries.loadChildRows(ctx, records)
	})
	if err != nil {
		return nil, fmt.Errorf("load %d transactions: %w", len(ids), err)
	}
	return records, nil
}

func (q *Queries) loadChildRows(ctx context.Context, records []*TransactionRecord) error {
	ids := make([]uuid.UUID, len(records))
	byID := make(map[uuid.UUID]*TransactionRecord, len(records))
	for index, record := range records {
		ids[index] = record.ID
		byID[record.ID] = record
	}
	if _, err := q.db.Exec(ctx, useGenericPlans); err != nil {
		return err
	}

	lines, linesErr := q.ListTransactionLines(ctx, ids)
	for _, line := range lines {
		byID[line.TransactionID].Lines = append(byID[line.TransactionID].Lines, line)
	}
	tenders, tendersErr := q.ListTransactionTenders(ctx, ids)
	for _, tender := range tenders {
		byID[tender.TransactionID].Tenders = append(byID[tender.TransactionID].Tenders, tender)
	}
	events, eventsErr := q.ListTransactionJournalEvents(ctx, ids)
	for _, event := range events {
		byID[event.TransactionID].JournalEvents = append(byID[event.TransactionID].JournalEvents, event)
	}
	alerts, alertsErr := q.ListTransactionAlerts(ctx, ids)
	for _, alert := range alerts {
		byID[alert.TransactionID].Alerts = append(byID[alert.TransactionID].Alerts, alert)
	}
	clips, clipsErr := q.ListTransactionClips(ctx, ids)
	for _, clip := range clips {
		byID[clip.TransactionID].Clips = append(byID[clip.TransactionID].Clips, clip)
	}
	reviews, reviewsErr := q.ListTransactionReviews(ctx, ids)
	for _, review := range reviews {
		byID[review.TransactionID].Reviews = append(byID[review.TransactionID].Reviews, review)
	}
	return errors.Join(linesErr, tendersErr, eventsErr, alertsErr, clipsErr, reviewsErr)
}

package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// platformTables lists the columns that the store platform writes, in foreign key order.
var platformTables = []struct{ name, columns string }{
	{"transactions", "id store_id register_id cashier_id started_at ended_at total_cents tax_cents currency receipt_number"},
	{"receipt_lines", "id transaction_id seq description qty unit_price_cents unit_price_mills original_price_cents line_total_cents flag"},
	{"tenders", "transaction_id kind amount_cents"},
	{"journal_events", "transaction_id at kind receipt_line_id"},
	{"clips", "transaction_id camera_label starts_at duration_s status video_key thumb_key"},
	{"alerts", "transaction_id store_id type raised_at amount_cents"},
}

var alertTypesByEventKind = map[string]string{
	"no_sale": "no_sale", "void": "void", "refund": "refund", "override": "price_override",
}

type rowsByTable map[string][][]any

func (r rowsByTable) addRow(table string, values ...any) {
	r[table] = append(r[table], values)
}

func (r rowsByTable) addHeader(t transaction, registerIndex, durationSeconds int, receipt receipt) {
	endedAt := t.startedAt.Add(time.Duration(durationSeconds) * time.Second)
	receiptNumber := strconv.FormatInt(1_000_000+t.startedAt.Unix()/10%9_000_000, 10)
	r.addRow("transactions", t.id, deriveID(t.store.code), deriveID(t.store.code, registerIndex), t.cashierID,
		t.startedAt, endedAt, receipt.totalCents, receipt.taxCents, "USD", receiptNumber)
}

func (r rowsByTable) addFlaggedTransaction(t transaction) {
	receipt := generateReceipt(t.scene)
	r.addHeader(t, t.scene.RegisterIndex, t.scene.DurationSeconds, receipt)
	for index, line := range receipt.lines {
		r.addRow("receipt_lines", line.id, t.id, index+1, line.description, line.quantity,
			line.unitPriceCents, line.unitPriceMills, line.originalPriceCents, line.totalCents, line.flag)
	}
	for _, amountCents := range receipt.getTenderAmounts(t.scene.Tender) {
		r.addRow("tenders", t.id, t.scene.Tender, amountCents)
	}
	for _, event := range t.scene.Events {
		eventAt := t.startedAt.Add(time.Duration(event.OffsetSeconds * float64(time.Second)).Round(time.Millisecond))
		var lineID *uuid.UUID
		var amountCents int
		if event.LineIndex != nil {
			line := receipt.lines[*event.LineIndex]
			lineID, amountCents = &line.id, line.alertAmountCents
		}
		r.addRow("journal_events", t.id, eventAt, event.Kind, lineID)
		if alertType, isFlagged := alertTypesByEventKind[event.Kind]; isFlagged {
			r.addRow("alerts", t.id, deriveID(t.store.code), alertType, eventAt, amountCents)
		}
	}
	for _, clip := range t.scene.Clips {
		var videoKey, thumbnailKey *string
		if t.clipStatus == "ready" {
			videoKey, thumbnailKey = new(historyKeyPrefix+clip.VideoFile), new(historyKeyPrefix+clip.ThumbnailFile)
		}
		r.addRow("clips", t.id, clip.CameraLabel, t.startedAt, t.scene.DurationSeconds, t.clipStatus, videoKey, thumbnailKey)
	}
}

func writeTransactions(ctx context.Context, tx pgx.Tx, transactions []transaction) error {
	rows := rowsByTable{}
	for _, transaction := range transactions {
		if transaction.scene != nil {
			rows.addFlaggedTransaction(transaction)
		} else {
			// The app opens a transaction only through an alert, so an unflagged one needs no receipt or clip.
			rows.addHeader(transaction, rand.IntN(registersPerStore), 15, receipt{totalCents: 150 + rand.IntN(6000)})
		}
	}
	for _, table := range platformTables {
		source := pgx.CopyFromRows(rows[table.name])
		if _, err := tx.CopyFrom(ctx, pgx.Identifier{table.name}, strings.Fields(table.columns), source); err != nil {
			return fmt.Errorf("copy rows into %s: %w", table.name, err)
		}
	}
	return nil
}

package testutil

import (
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"

	"tillsight/internal/postgres"
)

// Cashier is a row of cashiers.
type Cashier struct {
	ID      uuid.UUID
	Name    string
	PosCode string
}

// Transaction is a row of transactions that lasts 30 seconds.
type Transaction struct {
	ID         uuid.UUID
	CashierID  *uuid.UUID
	StartedAt  time.Time
	TotalCents int32
	Currency   string
}

// Alert is a row of alerts.
type Alert struct {
	ID            uuid.UUID
	TransactionID uuid.UUID
	Type          string
	RaisedAt      time.Time
	AmountCents   int32
	Status        string
	// CashierID applies to the transaction that CreateAlert creates when TransactionID is not overridden.
	CashierID *uuid.UUID
}

// CreateCashier creates a cashier whose home store is store.
func (f *Fixtures) CreateCashier(t testing.TB, store Store, name string) Cashier {
	t.Helper()
	cashier := Cashier{ID: uuid.New(), Name: name, PosCode: strconv.FormatInt(1000+f.sequence.Add(1), 10)}
	f.Exec(t, "INSERT INTO cashiers (id, store_id, name, pos_code) VALUES ($1, $2, $3, $4)",
		cashier.ID, store.ID, cashier.Name, cashier.PosCode)
	return cashier
}

// CreateTransaction creates a transaction in USD that starts now and has no cashier.
func (f *Fixtures) CreateTransaction(t testing.TB, store Store, overrides ...func(*Transaction)) Transaction {
	t.Helper()
	transaction := applyOverrides(Transaction{ID: uuid.New(), StartedAt: f.Clock.Now(), TotalCents: 1590, Currency: "USD"}, overrides)
	f.Exec(t, `INSERT INTO transactions (id, store_id, register_id, cashier_id, started_at, ended_at, total_cents, currency)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		transaction.ID, store.ID, store.RegisterID, transaction.CashierID,
		transaction.StartedAt, transaction.StartedAt.Add(30*time.Second), transaction.TotalCents, transaction.Currency)
	return transaction
}

// CreateAlert creates a new void alert that is raised now, on a transaction of its own.
func (f *Fixtures) CreateAlert(t testing.TB, store Store, overrides ...func(*Alert)) Alert {
	t.Helper()
	alert := applyOverrides(Alert{ID: uuid.New(), Type: "void", RaisedAt: f.Clock.Now(), AmountCents: 179, Status: "new"}, overrides)
	if alert.TransactionID == uuid.Nil {
		alert.TransactionID = f.CreateTransaction(t, store, func(transaction *Transaction) {
			transaction.CashierID = alert.CashierID
			transaction.StartedAt = alert.RaisedAt
		}).ID
	}
	f.Exec(t, `INSERT INTO alerts (id, transaction_id, store_id, type, raised_at, amount_cents, status)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		alert.ID, alert.TransactionID, store.ID, alert.Type, alert.RaisedAt, alert.AmountCents, alert.Status)
	return alert
}

// CreateAlertBatch creates alertCount void alerts on one transaction, in one statement.
func (f *Fixtures) CreateAlertBatch(t testing.TB, store Store, alertCount int) {
	t.Helper()
	transaction := f.CreateTransaction(t, store)
	f.Exec(t, `INSERT INTO alerts (transaction_id, store_id, type, raised_at, amount_cents)
		SELECT $1, $2, 'void', $3, 179 FROM generate_series(1, $4)`,
		transaction.ID, store.ID, transaction.StartedAt, alertCount)
}

// CreateClip creates the row of a ready clip that starts now. It uploads no file: see Bucket.PutObject.
func (f *Fixtures) CreateClip(t testing.TB, transactionID uuid.UUID, overrides ...func(*postgres.Clip)) postgres.Clip {
	t.Helper()
	id := uuid.New()
	clip := applyOverrides(postgres.Clip{
		ID:            id,
		TransactionID: transactionID,
		CameraLabel:   "Register overhead",
		StartsAt:      f.Clock.Now(),
		DurationS:     30,
		Status:        "ready",
		VideoKey:      new("clips/" + id.String() + ".mp4"),
		ThumbKey:      new("clips/" + id.String() + ".jpg"),
	}, overrides)
	f.Exec(t, `INSERT INTO clips (id, transaction_id, camera_label, starts_at, duration_s, status, video_key, thumb_key)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		clip.ID, clip.TransactionID, clip.CameraLabel, clip.StartsAt, clip.DurationS, clip.Status, clip.VideoKey, clip.ThumbKey)
	return clip
}

// CreateReceiptLine creates an unflagged line that follows the transaction's existing lines.
func (f *Fixtures) CreateReceiptLine(t testing.TB, transactionID uuid.UUID, overrides ...func(*postgres.ReceiptLine)) postgres.ReceiptLine {
	t.Helper()
	line := applyOverrides(postgres.ReceiptLine{
		ID:             uuid.New(),
		TransactionID:  transactionID,
		Seq:            int32(f.CountRows(t, "receipt_lines WHERE transaction_id = $1", transactionID)) + 1,
		Description:    "Coffee 16 oz",
		Qty:            "1",
		UnitPriceCents: 179,
		LineTotalCents: 179,
		Flag:           "none",
	}, overrides)
	f.Exec(t, `INSERT INTO receipt_lines
		(id, transaction_id, seq, description, qty, unit_price_cents, unit_price_mills, line_total_cents, flag, original_price_cents)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		line.ID, line.TransactionID, line.Seq, line.Description, line.Qty,
		line.UnitPriceCents, line.UnitPriceMills, line.LineTotalCents, line.Flag, line.OriginalPriceCents)
	return line
}

// CreateTender returns the id of a new tender.
func (f *Fixtures) CreateTender(t testing.TB, transactionID uuid.UUID, kind string, amountCents int32) uuid.UUID {
	t.Helper()
	id := uuid.New()
	f.Exec(t, "INSERT INTO tenders (id, transaction_id, kind, amount_cents) VALUES ($1, $2, $3, $4)", id, transactionID, kind, amountCents)
	return id
}

// CreateJournalEvent returns the id of a new journal event. receiptLineID may be nil.
func (f *Fixtures) CreateJournalEvent(t testing.TB, transactionID uuid.UUID, kind string, at time.Time, receiptLineID *uuid.UUID) uuid.UUID {
	t.Helper()
	id := uuid.New()
	f.Exec(t, "INSERT INTO journal_events (id, transaction_id, at, kind, receipt_line_id) VALUES ($1, $2, $3, $4, $5)",
		id, transactionID, at, kind, receiptLineID)
	return id
}

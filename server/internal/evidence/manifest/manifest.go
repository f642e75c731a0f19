// Package manifest defines the contents of an evidence package. Its JSON form is both the
// snapshot stored in PostgreSQL and the manifest.json that recipients keep, so field names are permanent.
package manifest

import (
	"time"

	"github.com/google/uuid"
)

// Manifest describes one package. It holds no token or storage key.
type Manifest struct {
	PackageID uuid.UUID `json:"package_id"`
	Title     string    `json:"title"`
	Note      *string   `json:"note"`
	CreatedAt time.Time `json:"created_at"`
	ExpiresAt time.Time `json:"expires_at"`
	Snapshot
}

// Snapshot is the state of a transaction at ArchivedAt.
type Snapshot struct {
	ArchivedAt       time.Time   `json:"archived_at"`
	OrganizationName string      `json:"organization_name"`
	CreatorName      string      `json:"creator_name"`
	Store            Store       `json:"store"`
	Transaction      Transaction `json:"transaction"`
	Clips            []Clip      `json:"clips"`
}

// Store identifies where the transaction took place.
type Store struct {
	ID       uuid.UUID `json:"id"`
	Name     string    `json:"name"`
	Timezone Timezone  `json:"timezone"`
}

// Transaction is the register's record, with amounts as the register sent them.
type Transaction struct {
	ID             uuid.UUID      `json:"id"`
	RegisterLabel  string         `json:"register_label"`
	CashierName    *string        `json:"cashier_name"`
	CashierPOSCode *string        `json:"cashier_pos_code"`
	ReceiptNumber  *string        `json:"receipt_number"`
	StartedAt      time.Time      `json:"started_at"`
	EndedAt        time.Time      `json:"ended_at"`
	TotalCents     int32          `json:"total_cents"`
	TaxCents       *int32         `json:"tax_cents"`
	Currency       string         `json:"currency"`
	Lines          []ReceiptLine  `json:"lines"`
	Tenders        []Tender       `json:"tenders"`
	JournalEvents  []JournalEvent `json:"journal_events"`
	Alerts         []Alert        `json:"alerts"`
}

// ReceiptLine is one line of the receipt. Qty is a decimal number.
type ReceiptLine struct {
	ID                 uuid.UUID `json:"id"`
	Seq                int32     `json:"seq"`
	Description        string    `json:"description"`
	Qty                string    `json:"qty"`
	UnitPriceCents     int32     `json:"unit_price_cents"`
	UnitPriceMills     *int32    `json:"unit_price_mills"`
	LineTotalCents     int32     `json:"line_total_cents"`
	Flag               string    `json:"flag"`
	OriginalPriceCents *int32    `json:"original_price_cents"`
}

// Tender is one payment. Change and payouts are negative.
type Tender struct {
	Kind        string `json:"kind"`
	AmountCents int32  `json:"amount_cents"`
}

// JournalEvent is one entry of the register journal, timed by the register's clock.
type JournalEvent struct {
	At            time.Time  `json:"at"`
	Kind          string     `json:"kind"`
	ReceiptLineID *uuid.UUID `json:"receipt_line_id"`
}

// Alert is one alert raised on the transaction.
type Alert struct {
	Type        string    `json:"type"`
	RaisedAt    time.Time `json:"raised_at"`
	AmountCents int32     `json:"amount_cents"`
}

// Clip is one camera's archived footage.
type Clip struct {
	ID              uuid.UUID `json:"id"`
	CameraLabel     string    `json:"camera_label"`
	StartsAt        time.Time `json:"starts_at"`
	DurationSeconds int       `json:"duration_s"`
	Video           File      `json:"video"`
	Thumbnail       *File     `json:"thumbnail"`
}

// ComputeOffset returns the offset of instant from the clip's start, and whether the clip covers it.
func (c Clip) ComputeOffset(instant time.Time) (offset time.Duration, isCovered bool) {
	offset = instant.Sub(c.StartsAt)
	return offset, offset >= 0 && offset <= time.Duration(c.DurationSeconds)*time.Second
}

// ListFiles returns every archived file, each video followed by its thumbnail.
func (s Snapshot) ListFiles() []File {
	var files []File
	for _, clip := range s.Clips {
		files = append(files, clip.Video)
		if clip.Thumbnail != nil {
			files = append(files, *clip.Thumbnail)
		}
	}
	return files
}

// FindFile returns the archived file called name.
func (s Snapshot) FindFile(name string) (file File, isFound bool) {
	for _, file := range s.ListFiles() {
		if file.Name == name {
			return file, true
		}
	}
	return File{}, false
}

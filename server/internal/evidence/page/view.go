package page

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tillsight/internal/evidence/manifest"
	"tillsight/internal/money"
)

// view is the data of the evidence and report templates.
type view struct {
	manifest.Manifest
	manifest.Timezone
	// URLs is nil in the report.
	URLs *URLs
	// Thumbnails is nil in the evidence page.
	Thumbnails       map[string][]byte
	lineDescriptions map[uuid.UUID]string
}

func newView(contents manifest.Manifest) *view {
	lineDescriptions := make(map[uuid.UUID]string, len(contents.Transaction.Lines))
	for _, line := range contents.Transaction.Lines {
		lineDescriptions[line.ID] = formatDescription(line)
	}
	return &view{Manifest: contents, Timezone: contents.Store.Timezone, lineDescriptions: lineDescriptions}
}

func (v *view) FormatAmount(amountCents int32) string {
	return money.FormatCents(int64(amountCents), v.Transaction.Currency)
}

func (v *view) FormatUnitPrice(line manifest.ReceiptLine) string {
	if line.UnitPriceMills != nil {
		return money.FormatMills(int64(*line.UnitPriceMills), v.Transaction.Currency)
	}
	return v.FormatAmount(line.UnitPriceCents)
}

// FormatTenderLabel calls negative cash "Change" on a sale. On a refund it is the payout.
func (v *view) FormatTenderLabel(tender manifest.Tender) string {
	if tender.Kind == "cash" && tender.AmountCents < 0 && v.Transaction.TotalCents >= 0 {
		return "Change"
	}
	return tenderLabels[tender.Kind]
}

func (v *view) GetLineDescription(lineID uuid.UUID) string {
	return v.lineDescriptions[lineID]
}

// FormatClipPosition returns the position of instant in the first clip that covers it, such as "Counter 0:21".
func (v *view) FormatClipPosition(instant time.Time) string {
	for _, clip := range v.Clips {
		if offset, isCovered := clip.ComputeOffset(instant); isCovered {
			return formatCameraLabel(clip) + " " + formatDuration(int(offset.Seconds()))
		}
	}
	return "Not on video"
}

// HasClockMismatch reports whether the journal has events and clip covers none of them.
func (v *view) HasClockMismatch(clip manifest.Clip) bool {
	events := v.Transaction.JournalEvents
	return len(events) > 0 && !slices.ContainsFunc(events, func(event manifest.JournalEvent) bool {
		_, isCovered := clip.ComputeOffset(event.At)
		return isCovered
	})
}

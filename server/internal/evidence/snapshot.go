package evidence

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"tillsight/internal/evidence/manifest"
	"tillsight/internal/postgres"
)

// KeyPrefix starts the key of every archived object.
const KeyPrefix = "evidence/"

// archiveColumns are the values that attach an archive to a row of evidence_packages.
type archiveColumns struct {
	snapshot      []byte
	storagePrefix string
	thumbnailKey  *string
}

// archiveTransaction copies the clips in clipIDs and takes the snapshot of record.
func (s *Service) archiveTransaction(
	ctx context.Context, record *postgres.TransactionRecord, clipIDs []uuid.UUID, creatorID string,
) (archiveColumns, error) {
	clips, err := selectClips(record, clipIDs)
	if err != nil {
		return archiveColumns{}, err
	}
	names, err := s.Database.GetEvidenceSnapshotContext(ctx,
		postgres.GetEvidenceSnapshotContextParams{UserID: creatorID, CashierID: record.CashierID})
	if err != nil {
		return archiveColumns{}, fmt.Errorf("load creator %s: %w", creatorID, err)
	}
	snapshot := manifest.Snapshot{
		ArchivedAt:       s.Now().UTC(),
		OrganizationName: names.OrganizationName,
		CreatorName:      names.CreatorName,
		Store:            manifest.Store{ID: record.StoreID, Name: record.StoreName, Timezone: manifest.Timezone(record.Timezone)},
		Transaction:      convertTransaction(record, names.CashierPosCode),
	}

	// Each attempt has its own prefix, so no request can overwrite the files of an existing package.
	columns := archiveColumns{storagePrefix: KeyPrefix + uuid.NewString() + "/"}
	if snapshot.Clips, err = s.copyClips(ctx, clips, columns.storagePrefix); err != nil {
		s.deleteCopies(ctx, columns.storagePrefix)
		return archiveColumns{}, err
	}
	if thumbnail := snapshot.Clips[0].Thumbnail; thumbnail != nil {
		columns.thumbnailKey = new(columns.storagePrefix + thumbnail.Name)
	}
	columns.snapshot, err = json.Marshal(snapshot)
	return columns, err
}

func convertTransaction(record *postgres.TransactionRecord, cashierPOSCode *string) manifest.Transaction {
	transaction := manifest.Transaction{
		ID:             record.ID,
		RegisterLabel:  record.RegisterLabel,
		CashierName:    record.CashierName,
		CashierPOSCode: cashierPOSCode,
		ReceiptNumber:  record.ReceiptNumber,
		StartedAt:      record.StartedAt,
		EndedAt:        record.EndedAt,
		TotalCents:     record.TotalCents,
		TaxCents:       record.TaxCents,
		Currency:       record.Currency,
		Lines:          make([]manifest.ReceiptLine, len(record.Lines)),
		Tenders:        make([]manifest.Tender, len(record.Tenders)),
		JournalEvents:  make([]manifest.JournalEvent, len(record.JournalEvents)),
		Alerts:         make([]manifest.Alert, len(record.Alerts)),
	}
	for index, line := range record.Lines {
		transaction.Lines[index] = manifest.ReceiptLine{
			ID:                 line.ID,
			Seq:                line.Seq,
			Description:        line.Description,
			Qty:                line.Qty,
			UnitPriceCents:     line.UnitPriceCents,
			UnitPriceMills:     line.UnitPriceMills,
			LineTotalCents:     line.LineTotalCents,
			Flag:               line.Flag,
			OriginalPriceCents: line.OriginalPriceCents,
		}
	}
	for index, tender := range record.Tenders {
		transaction.Tenders[index] = manifest.Tender{Kind: tender.Kind, AmountCents: tender.AmountCents}
	}
	for index, event := range record.JournalEvents {
		transaction.JournalEvents[index] = manifest.JournalEvent{At: event.At, Kind: event.Kind, ReceiptLineID: event.ReceiptLineID}
	}
	for index, alert := range record.Alerts {
		transaction.Alerts[index] = manifest.Alert{Type: alert.Type, RaisedAt: alert.RaisedAt, AmountCents: alert.AmountCents}
	}
	return transaction
}

package httpapi

import (
	"context"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
)

func (s *server) ListTransactions(ctx context.Context, request openapi.ListTransactionsRequestObject) (openapi.ListTransactionsResponseObject, error) {
	records, err := s.Database.ListTransactionRecords(ctx, request.Params.IDs, getPrincipal(ctx).StoreIDs)
	if err != nil {
		return nil, err
	}
	items := convertAll(records, func(record *postgres.TransactionRecord) openapi.Transaction {
		return s.convertTransaction(ctx, record)
	})
	return openapi.ListTransactions200JSONResponse{Items: items}, nil
}

func (s *server) GetTransaction(ctx context.Context, request openapi.GetTransactionRequestObject) (openapi.GetTransactionResponseObject, error) {
	record, err := s.Database.GetTransactionRecord(ctx, request.ID, getPrincipal(ctx).StoreIDs)
	if err != nil {
		return nil, err
	}
	return openapi.GetTransaction200JSONResponse(s.convertTransaction(ctx, record)), nil
}

func (s *server) convertTransaction(ctx context.Context, record *postgres.TransactionRecord) openapi.Transaction {
	return openapi.Transaction{
		ID:            record.ID,
		StoreID:       record.StoreID,
		StoreName:     record.StoreName,
		RegisterID:    record.RegisterID,
		RegisterLabel: record.RegisterLabel,
		CashierID:     record.CashierID,
		CashierName:   record.CashierName,
		ReceiptNumber: record.ReceiptNumber,
		StartedAt:     record.StartedAt,
		StartedAtZone: getZone(record.StartedAt, record.Timezone),
		EndedAt:       record.EndedAt,
		TotalCents:    record.TotalCents,
		TaxCents:      record.TaxCents,
		Currency:      record.Currency,
		Lines:         convertAll(record.Lines, convertReceiptLine),
		Tenders:       convertAll(record.Tenders, convertTender),
		JournalEvents: convertAll(record.JournalEvents, convertJournalEvent),
		Alerts:        s.convertAlerts(ctx, record.Alerts),
		Clips:         s.convertClips(ctx, record.Clips, record.Timezone),
		Reviews:       convertAll(record.Reviews, convertReview),
	}
}

func convertReceiptLine(line postgres.ReceiptLine) openapi.ReceiptLine {
	return openapi.ReceiptLine{
		ID:                 line.ID,
		Seq:                line.Seq,
		Description:        line.Description,
		Qty:                line.Qty,
		UnitPriceCents:     line.UnitPriceCents,
		UnitPriceMills:     line.UnitPriceMills,
		LineTotalCents:     line.LineTotalCents,
		Flag:               openapi.ReceiptLineFlag(line.Flag),
		OriginalPriceCents: line.OriginalPriceCents,
	}
}

func convertTender(tender postgres.Tender) openapi.Tender {
	return openapi.Tender{ID: tender.ID, Kind: openapi.TenderKind(tender.Kind), AmountCents: tender.AmountCents}
}

func convertJournalEvent(event postgres.JournalEvent) openapi.JournalEvent {
	return openapi.JournalEvent{
		ID:            event.ID,
		At:            event.At,
		Kind:          openapi.JournalEventKind(event.Kind),
		ReceiptLineID: event.ReceiptLineID,
	}
}

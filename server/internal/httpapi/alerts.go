package httpapi

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
)

const maxAlertCount = 1000

func (s *server) ListAlerts(ctx context.Context, request openapi.ListAlertsRequestObject) (openapi.ListAlertsResponseObject, error) {
	params := request.Params
	cursor, err := decodeTimeCursor(params.Cursor)
	if err != nil {
		return nil, err
	}
	// Read before the page, so that an alert committed in between is in both the page and the stream, never in neither.
	lastEventID, err := s.EventLog.GetLastEventID(ctx)
	if err != nil {
		return nil, err
	}
	scope := buildScope(ctx, params.Stores, params.From, params.To)
	filter := buildAlertFilter(params.Types, params.Cashier, params.Status, params.MinAmountCents)
	page := postgres.Page{CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: getRowLimit(*params.Limit)}
	rows, err := s.Database.ListAlerts(ctx, scope, filter, page)
	if err != nil {
		return nil, fmt.Errorf("list alerts: %w", err)
	}
	rows, nextCursor, err := paginate(rows, *params.Limit, func(row postgres.AlertDetail) timeCursor {
		return timeCursor{Time: row.RaisedAt, ID: row.ID}
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListAlerts200JSONResponse{Items: s.convertAlerts(ctx, rows), NextCursor: nextCursor, LastEventID: lastEventID}, nil
}

func (s *server) CountAlerts(ctx context.Context, request openapi.CountAlertsRequestObject) (openapi.CountAlertsResponseObject, error) {
	params := request.Params
	scope := buildScope(ctx, params.Stores, params.From, params.To)
	filter := buildAlertFilter(params.Types, params.Cashier, params.Status, params.MinAmountCents)
	counts, err := s.Database.CountAlerts(ctx, scope, filter, maxAlertCount)
	if err != nil {
		return nil, fmt.Errorf("count alerts: %w", err)
	}
	return openapi.CountAlerts200JSONResponse{
		Count:        counts.AlertCount,
		NoVideoCount: counts.NoVideoCount,
		IsCapped:     counts.AlertCount == maxAlertCount,
	}, nil
}

func (s *server) GetAlert(ctx context.Context, request openapi.GetAlertRequestObject) (openapi.GetAlertResponseObject, error) {
	row, err := s.Database.GetAlert(ctx, postgres.GetAlertParams{ID: request.ID, StoreIDs: getPrincipal(ctx).StoreIDs})
	if err != nil {
		return nil, fmt.Errorf("load alert %s: %w", request.ID, err)
	}
	return openapi.GetAlert200JSONResponse(s.convertAlert(ctx, row)), nil
}

func buildAlertFilter(alertTypes *[]openapi.AlertType, cashierID *uuid.UUID, status *openapi.AlertStatus, minAmountCents *int32) postgres.AlertFilter {
	filter := postgres.AlertFilter{CashierID: cashierID, Status: (*string)(status), MinAmountCents: minAmountCents}
	if alertTypes != nil {
		filter.Types = convertAlertTypes(*alertTypes)
	}
	return filter
}

func (s *server) convertAlerts(ctx context.Context, rows []postgres.AlertDetail) []openapi.Alert {
	return convertAll(rows, func(row postgres.AlertDetail) openapi.Alert { return s.convertAlert(ctx, row) })
}

func (s *server) convertAlert(ctx context.Context, row postgres.AlertDetail) openapi.Alert {
	return openapi.Alert{
		ID:            row.ID,
		TransactionID: row.TransactionID,
		StoreID:       row.StoreID,
		StoreName:     row.StoreName,
		RegisterLabel: row.RegisterLabel,
		CashierID:     row.CashierID,
		CashierName:   row.CashierName,
		Type:          openapi.AlertType(row.Type),
		RaisedAt:      row.RaisedAt,
		RaisedAtZone:  getZone(row.RaisedAt, row.Timezone),
		AmountCents:   row.AmountCents,
		Currency:      row.Currency,
		Status:        openapi.AlertStatus(row.Status),
		ClipID:        row.ClipID,
		ClipStatus:    (*openapi.ClipStatus)(row.ClipStatus),
		ThumbnailURL:  s.signClipThumbnailURL(ctx, row.ClipStatus, row.ThumbKey),
	}
}

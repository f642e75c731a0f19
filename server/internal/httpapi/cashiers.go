package httpapi

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
)

type cashierCursor struct {
	SortName string    `json:"sort_name"`
	ID       uuid.UUID `json:"id"`
}

func (s *server) ListCashiers(ctx context.Context, request openapi.ListCashiersRequestObject) (openapi.ListCashiersResponseObject, error) {
	params := request.Params
	cursor, err := decodeCursor[cashierCursor](params.Cursor)
	if err != nil || strings.ContainsRune(cursor.SortName, 0) {
		return nil, errInvalidCursor
	}
	var searchTerms []string
	if params.Query != nil {
		searchTerms = strings.Fields(*params.Query)
	}
	rows, err := s.Database.ListCashiers(ctx, postgres.ListCashiersParams{
		StoreIDs:       selectStoreIDs(ctx, params.Stores),
		SearchTerms:    searchTerms,
		CursorSortName: cursor.SortName,
		CursorID:       cursor.ID,
		RowLimit:       getRowLimit(*params.Limit),
	})
	if err != nil {
		return nil, fmt.Errorf("list cashiers: %w", err)
	}
	rows, nextCursor, err := paginate(rows, *params.Limit, func(row postgres.ListCashiersRow) cashierCursor {
		return cashierCursor{SortName: row.SortName, ID: row.ID}
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListCashiers200JSONResponse{Items: convertAll(rows, convertCashier), NextCursor: nextCursor}, nil
}

func convertCashier(row postgres.ListCashiersRow) openapi.Cashier {
	return openapi.Cashier{ID: row.ID, Name: row.Name, PosCode: row.PosCode, StoreID: row.StoreID, StoreName: row.StoreName}
}

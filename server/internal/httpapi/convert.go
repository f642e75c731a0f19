package httpapi

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
	"tillsight/internal/storetime"
)

// convertAll never returns nil, which would be encoded as null.
func convertAll[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

// buildScope selects the caller's stores, narrowed to requestedStoreIDs when that parameter is present.
func buildScope(ctx context.Context, requestedStoreIDs *[]uuid.UUID, from, to *types.Date) postgres.Scope {
	return postgres.Scope{StoreIDs: selectStoreIDs(ctx, requestedStoreIDs), FromDate: convertDate(from), ToDate: convertDate(to)}
}

func convertDate(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}

// getZone returns the abbreviation and offset that timezone has at instant.
func getZone(instant time.Time, timezone string) openapi.Zone {
	abbreviation, offsetSeconds := storetime.Convert(instant, timezone).Zone()
	return openapi.Zone{Abbreviation: abbreviation, UTCOffsetMinutes: offsetSeconds / 60}
}

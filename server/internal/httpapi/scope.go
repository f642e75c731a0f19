package httpapi

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"tillsight/internal/postgres"
)

// selectStoreIDs returns the caller's stores, narrowed to requestedIDs when that parameter is present.
func selectStoreIDs(ctx context.Context, requestedIDs *[]uuid.UUID) []uuid.UUID {
	permittedIDs := getPrincipal(ctx).StoreIDs
	if requestedIDs == nil {
		return permittedIDs
	}
	return slices.DeleteFunc(slices.Clone(permittedIDs), func(id uuid.UUID) bool { return !slices.Contains(*requestedIDs, id) })
}

func buildScope(ctx context.Context, requestedStoreIDs *[]uuid.UUID, from, to *types.Date) postgres.Scope {
	return postgres.Scope{StoreIDs: selectStoreIDs(ctx, requestedStoreIDs), FromDate: convertDate(from), ToDate: convertDate(to)}
}

func convertDate(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}

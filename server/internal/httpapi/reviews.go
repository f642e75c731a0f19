package httpapi

import (
	"cmp"
	"context"
	"fmt"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
)

func (s *server) CreateReview(ctx context.Context, request openapi.CreateReviewRequestObject) (openapi.CreateReviewResponseObject, error) {
	principal, alertID, now := getPrincipal(ctx), request.Body.AlertID, s.Now()
	err := s.Database.CreateReview(ctx, postgres.CreateReviewParams{
		AlertID:    alertID,
		UserID:     principal.User.ID,
		StoreIDs:   principal.StoreIDs,
		ReviewedAt: *cmp.Or(request.Body.ReviewedAt, &now),
		Now:        now,
	})
	if err != nil {
		return nil, fmt.Errorf("create review of alert %s: %w", alertID, err)
	}
	review, err := s.Database.GetReview(ctx, postgres.GetReviewParams{
		AlertID:  alertID,
		UserID:   principal.User.ID,
		StoreIDs: principal.StoreIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("load review of alert %s: %w", alertID, err)
	}
	return openapi.CreateReview200JSONResponse(convertReview(review)), nil
}

func (s *server) ListReviews(ctx context.Context, request openapi.ListReviewsRequestObject) (openapi.ListReviewsResponseObject, error) {
	principal, params := getPrincipal(ctx), request.Params
	cursor, err := decodeTimeCursor(params.Cursor)
	if err != nil {
		return nil, err
	}
	var userID *string
	if *params.Scope == openapi.ReviewScopeMine {
		userID = &principal.User.ID
	}
	page := postgres.Page{CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: getRowLimit(*params.Limit)}
	rows, err := s.Database.ListReviews(ctx, buildScope(ctx, nil, params.From, params.To), userID, page)
	if err != nil {
		return nil, fmt.Errorf("list reviews: %w", err)
	}
	rows, nextCursor, err := paginate(rows, *params.Limit, func(row postgres.ReviewDetail) timeCursor {
		return timeCursor{Time: row.ReviewedAt, ID: row.ID}
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListReviews200JSONResponse{Items: convertAll(rows, convertReview), NextCursor: nextCursor}, nil
}

func convertReview(row postgres.ReviewDetail) openapi.Review {
	return openapi.Review{
		ID:                 row.ID,
		AlertID:            row.AlertID,
		AlertType:          openapi.AlertType(row.AlertType),
		TransactionID:      row.TransactionID,
		TransactionDeleted: row.TransactionDeleted,
		StoreID:            row.StoreID,
		StoreName:          row.StoreName,
		UserID:             row.UserID,
		UserDisplayName:    row.UserDisplayName,
		ReviewedAt:         row.ReviewedAt,
		ReviewedAtZone:     getZone(row.ReviewedAt, row.Timezone),
		Source:             openapi.ReviewSource(row.Source),
	}
}

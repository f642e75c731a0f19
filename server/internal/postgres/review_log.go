package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// ListReviews returns a page of the review log, newest first. A nil userID selects every user's reviews.
func (d *Database) ListReviews(ctx context.Context, scope Scope, userID *string, page Page) ([]ReviewDetail, error) {
	reviews := timeline{table: "reviews", timeColumn: "reviewed_at", detailView: "review_details", arguments: pgx.NamedArgs{}}
	if userID != nil {
		reviews.addCondition("user_id = @user_id::text", "user_id", userID)
		reviews.isSinglePerson = true
	}
	return listPage[ReviewDetail](ctx, d, reviews, scope, page)
}

package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// countAlertsStatement is formatted with a filter.
const countAlertsStatement = `
WITH counted_alerts AS (
  SELECT a.transaction_id FROM (` + storeBounds + `) s,
    LATERAL (
      SELECT transaction_id FROM alerts
      WHERE store_id = s.id AND raised_at >= s.start_at AND raised_at < s.end_at AND %s
      ORDER BY raised_at DESC LIMIT @row_limit::int
    ) a
  WHERE s.id = ANY(@store_ids::uuid[])
  LIMIT @row_limit::int
)
SELECT count(*), count(*) FILTER (
  WHERE NOT EXISTS (SELECT FROM clips c WHERE c.transaction_id = counted_alerts.transaction_id AND c.status = 'ready')
)
FROM counted_alerts`

// AlertFilter matches every alert in a field that is nil.
type AlertFilter struct {
	Types     []string
	CashierID *uuid.UUID
	Status    *string
	// MinAmountCents is compared with the absolute amount.
	MinAmountCents *int32
}

// AlertCounts is a number of alerts, and how many of them have no ready clip.
type AlertCounts struct {
	AlertCount   int
	NoVideoCount int
}

// ListAlerts returns a page of the feed, newest first.
func (d *Database) ListAlerts(ctx context.Context, scope Scope, filter AlertFilter, page Page) ([]AlertDetail, error) {
	return listPage[AlertDetail](ctx, d, filter.buildTimeline(), scope, page)
}

// CountAlerts counts at most rowLimit alerts.
func (d *Database) CountAlerts(ctx context.Context, scope Scope, filter AlertFilter, rowLimit int32) (AlertCounts, error) {
	var counts AlertCounts
	alerts := filter.buildTimeline()
	statement := fmt.Sprintf(countAlertsStatement, alerts.joinConditions())
	row := d.Pool.QueryRow(ctx, statement, alerts.buildArguments(scope, Page{RowLimit: rowLimit}))
	err := row.Scan(&counts.AlertCount, &counts.NoVideoCount)
	return counts, err
}

func (f AlertFilter) buildTimeline() timeline {
	alerts := timeline{table: "alerts", timeColumn: "raised_at", detailView: "alert_details", arguments: pgx.NamedArgs{}}
	if f.Types != nil {
		alerts.addCondition("type = ANY(@types::text[])", "types", f.Types)
	}
	if f.CashierID != nil {
		alerts.addCondition("cashier_id = @cashier_id::uuid", "cashier_id", f.CashierID)
		alerts.isSinglePerson = true
	}
	if f.Status != nil && *f.Status == "new" {
		// A generic plan uses the partial index alerts_feed_unreviewed only for a literal.
		alerts.conditions = append(alerts.conditions, "status = 'new'")
	} else if f.Status != nil {
		alerts.addCondition("status = @status::text", "status", f.Status)
	}
	if f.MinAmountCents != nil {
		alerts.addCondition("abs(amount_cents::bigint) >= @min_amount_cents::int", "min_amount_cents", f.MinAmountCents)
	}
	return alerts
}

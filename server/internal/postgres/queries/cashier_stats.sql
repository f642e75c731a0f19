-- name: ListStatsStores :many
SELECT id, name, timezone FROM stores WHERE id = ANY(sqlc.arg(store_ids)::uuid[]);

-- name: ListCashierCounts :many
-- Returns one row per cashier and alert currency of one store, from the store-local day from_date on.
-- transaction_count repeats in each of a cashier's rows. cashier_id is null for transactions with no cashier.
WITH transaction_counts AS (
  SELECT cashier_id, count(*) AS transaction_count FROM transactions
  WHERE store_id = sqlc.arg(store_id)::uuid
    AND started_at >= get_day_start(sqlc.arg(from_date)::date, sqlc.arg(timezone)::text)
  GROUP BY cashier_id
), alert_counts AS (
  -- Alerts are selected by raised_at, as in the feed. The FILTER keeps the flagged transactions a subset of
  -- transaction_counts when a transaction spans the start of the period.
  SELECT cashier_id, currency, count(*) AS alert_count, sum(abs(amount_cents::bigint)) AS amount_cents,
    count(DISTINCT transaction_id) FILTER (
      WHERE transaction_started_at >= (SELECT get_day_start(sqlc.arg(from_date)::date, sqlc.arg(timezone)::text))
    ) AS flagged_transaction_count
  FROM alerts
  WHERE store_id = sqlc.arg(store_id)::uuid
    AND raised_at >= get_day_start(sqlc.arg(from_date)::date, sqlc.arg(timezone)::text)
    AND (sqlc.narg(alert_type)::text IS NULL OR type = sqlc.narg(alert_type)::text)
  GROUP BY cashier_id, currency
)
SELECT c.id AS cashier_id, coalesce(c.name, '')::text AS name, coalesce(c.pos_code, '')::text AS pos_code,
  coalesce(t.transaction_count, 0)::bigint AS transaction_count,
  coalesce(a.flagged_transaction_count, 0)::bigint AS flagged_transaction_count,
  coalesce(a.alert_count, 0)::bigint AS alert_count,
  coalesce(a.amount_cents, 0)::bigint AS amount_cents,
  coalesce(a.currency, '')::text AS currency
FROM transaction_counts t
FULL JOIN alert_counts a ON a.cashier_id = t.cashier_id
LEFT JOIN cashiers c ON c.id = coalesce(t.cashier_id, a.cashier_id);

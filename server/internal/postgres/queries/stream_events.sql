-- name: HasOutboxRows :one
SELECT EXISTS (SELECT FROM stream_outbox);

-- name: LockStreamEvents :exec
-- The timeout releases the lock of a replica that freezes or loses its network inside the transaction.
SELECT set_config('idle_in_transaction_session_timeout', '3s', true), pg_advisory_xact_lock(hashtext('stream_events'));

-- name: MoveOutboxRows :exec
-- Requires LockStreamEvents. Discards the rows of transactions without an alert, which no screen shows.
WITH moved AS (
  DELETE FROM stream_outbox WHERE id = ANY(ARRAY(SELECT id FROM stream_outbox ORDER BY id LIMIT sqlc.arg(row_limit)::int))
  RETURNING *
)
INSERT INTO stream_events (id, type, store_id, transaction_id, alert_id, created_at)
SELECT (SELECT coalesce(max(id), 0) FROM stream_events) + row_number() OVER (ORDER BY m.id),
  m.type, m.store_id, m.transaction_id, m.alert_id, sqlc.arg(now)::timestamptz
FROM moved m
WHERE EXISTS (SELECT FROM alerts a WHERE a.transaction_id = m.transaction_id);

-- name: GetStreamBounds :one
-- A cursor is valid when it is in [last_pruned_event_id, last_event_id].
SELECT coalesce(min(id) - 1, 0)::bigint AS last_pruned_event_id, coalesce(max(id), 0)::bigint AS last_event_id
FROM stream_events;

-- name: ListStreamEvents :many
SELECT * FROM stream_event_details
WHERE id > sqlc.arg(after_event_id)::bigint
  AND (sqlc.arg(all_stores)::boolean OR store_id = ANY(sqlc.arg(store_ids)::uuid[]))
ORDER BY id LIMIT sqlc.arg(row_limit)::int;

-- name: PruneStreamEvents :exec
-- Keeps the last event regardless of its age, because numbering continues from it.
DELETE FROM stream_events WHERE id < coalesce(
  (SELECT e.id FROM stream_events e WHERE e.created_at >= sqlc.arg(created_before)::timestamptz ORDER BY e.id LIMIT 1),
  (SELECT max(e.id) FROM stream_events e)
);

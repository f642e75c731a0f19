-- name: CreateReview :exec
-- Inserts nothing for a duplicate, or for an alert outside store_ids. reviewed_at is clamped to [raised_at, now].
INSERT INTO reviews (alert_id, user_id, reviewed_at)
SELECT a.id, sqlc.arg(user_id)::text,
  least(greatest(sqlc.arg(reviewed_at)::timestamptz, a.raised_at), sqlc.arg(now)::timestamptz)
FROM alerts a
WHERE a.id = sqlc.arg(alert_id)::uuid AND a.store_id = ANY(sqlc.arg(store_ids)::uuid[])
FOR NO KEY UPDATE
ON CONFLICT (alert_id, user_id) DO NOTHING;

-- name: GetReview :one
SELECT * FROM review_details
WHERE alert_id = sqlc.arg(alert_id)::uuid AND user_id = sqlc.arg(user_id)::text
  AND store_id = ANY(sqlc.arg(store_ids)::uuid[]);

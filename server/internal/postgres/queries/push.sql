-- name: LockDeviceToken :exec
SELECT pg_advisory_xact_lock(hashtextextended(sqlc.arg(token)::text, 0));

-- name: DeleteDeviceTokenOfOtherSession :exec
DELETE FROM device_tokens WHERE token = sqlc.arg(token)::text AND session_id IS DISTINCT FROM sqlc.arg(session_id)::uuid;

-- name: UpsertDeviceToken :exec
-- Writes nothing if the session has just ended.
INSERT INTO device_tokens (session_id, user_id, token, platform, muted_types)
SELECT s.id, s.user_id, sqlc.arg(token)::text, sqlc.arg(platform)::text, coalesce(sqlc.arg(muted_types)::text[], '{}')
FROM sessions s WHERE s.id = sqlc.arg(session_id)::uuid
FOR KEY SHARE
ON CONFLICT (session_id) DO UPDATE
SET token = excluded.token, platform = excluded.platform, muted_types = excluded.muted_types, updated_at = now();

-- name: DeleteDeviceToken :exec
DELETE FROM device_tokens WHERE token = sqlc.arg(token)::text;

-- name: ListDuePushDeliveries :many
SELECT id FROM push_deliveries WHERE status = 'pending' AND next_attempt_at <= now() ORDER BY next_attempt_at LIMIT 200;

-- name: ClaimPushDelivery :one
-- Schedules the next attempt before this one starts, so that a crash is retried too: after 15, 45, 135 and 405 seconds.
UPDATE push_deliveries
SET attempt_count = attempt_count + 1, next_attempt_at = now() + interval '15 seconds' * power(3, attempt_count)
WHERE id = sqlc.arg(id)::uuid AND status = 'pending' AND next_attempt_at <= now()
RETURNING device_id, transaction_id, attempt_count;

-- name: GetPushContent :one
-- Returns the transaction's first alert that the device may be told of.
SELECT r.token, r.platform, r.alert_id, r.type, r.amount_cents, s.name AS store_name, t.currency
FROM push_recipients r
JOIN transactions t ON t.id = r.transaction_id
JOIN stores s ON s.id = r.store_id
WHERE r.device_id = sqlc.arg(device_id)::uuid AND r.transaction_id = sqlc.arg(transaction_id)::uuid
ORDER BY r.raised_at, r.alert_id
LIMIT 1;

-- name: SetPushDeliveryStatus :exec
UPDATE push_deliveries SET status = sqlc.arg(status)::text WHERE id = sqlc.arg(id)::uuid;

-- name: DeletePushDelivery :exec
DELETE FROM push_deliveries WHERE id = sqlc.arg(id)::uuid;

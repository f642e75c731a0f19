-- name: IncrementSignInAttempts :one
-- Starts a new window, ending at expires_at, when the current one has expired.
INSERT INTO sign_in_attempts AS a (throttle_key, attempt_count, expires_at)
VALUES (sqlc.arg(throttle_key)::text, 1, sqlc.arg(expires_at)::timestamptz)
ON CONFLICT (throttle_key) DO UPDATE SET
  attempt_count = CASE WHEN a.expires_at > sqlc.arg(now)::timestamptz THEN a.attempt_count + 1 ELSE 1 END,
  expires_at = CASE WHEN a.expires_at > sqlc.arg(now)::timestamptz THEN a.expires_at ELSE excluded.expires_at END
RETURNING attempt_count, expires_at;

-- name: DecrementSignInAttempts :exec
UPDATE sign_in_attempts SET attempt_count = attempt_count - 1
WHERE throttle_key = sqlc.arg(throttle_key)::text AND attempt_count > 0;

-- name: ResetSignInAttempts :exec
DELETE FROM sign_in_attempts WHERE throttle_key = sqlc.arg(throttle_key)::text;

-- name: DeleteExpiredSignInAttempts :exec
DELETE FROM sign_in_attempts WHERE throttle_key IN (
  SELECT throttle_key FROM sign_in_attempts WHERE expires_at <= sqlc.arg(now)::timestamptz FOR UPDATE SKIP LOCKED
);

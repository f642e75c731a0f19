-- name: GetSignInUser :one
SELECT * FROM user_profiles WHERE phone = sqlc.arg(phone)::text;

-- name: CreateSession :one
-- Returns no row when the user was disabled, or the password was reset, after password_hash was read.
INSERT INTO sessions (user_id, created_at, expires_at)
SELECT u.id, sqlc.arg(created_at)::timestamptz, sqlc.arg(expires_at)::timestamptz
FROM user_profiles u
WHERE u.id = sqlc.arg(user_id)::text AND u.password_hash = sqlc.arg(password_hash)::text AND u.active
FOR SHARE
RETURNING id;

-- name: GetSessionUser :one
-- The session columns are null when the session has ended.
SELECT sqlc.embed(u), s.created_at AS session_created_at, s.expires_at AS session_expires_at,
  ARRAY(SELECT a.store_id FROM store_access a WHERE a.user_id = sqlc.arg(user_id)::text ORDER BY a.store_id)::uuid[]
    AS permitted_store_ids
FROM user_profiles u
LEFT JOIN sessions s ON s.user_id = u.id AND s.id = sqlc.arg(session_id)::uuid
WHERE u.id = sqlc.arg(user_id)::text;

-- name: ExtendSession :exec
UPDATE sessions SET expires_at = sqlc.arg(expires_at)::timestamptz WHERE id = sqlc.arg(id)::uuid;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = sqlc.arg(id)::uuid;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= sqlc.arg(now)::timestamptz;

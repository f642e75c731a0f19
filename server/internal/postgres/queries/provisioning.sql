-- name: InsertOrganization :one
INSERT INTO organizations (name, records_email) VALUES (sqlc.arg(name)::text, nullif(sqlc.arg(records_email)::text, ''))
RETURNING id;

-- name: UpdateOrganization :exec
-- A null parameter keeps the current value, and an empty records_email removes it.
UPDATE organizations
SET name = coalesce(sqlc.narg(name)::text, name),
  records_email = nullif(coalesce(sqlc.narg(records_email)::text, records_email), '')
WHERE id = sqlc.arg(id)::uuid;

-- name: ListOrganizations :many
SELECT id, name, coalesce(records_email, '')::text AS records_email FROM organizations ORDER BY name, id;

-- name: LockOrganization :execrows
SELECT id FROM organizations WHERE id = sqlc.arg(id)::uuid FOR NO KEY UPDATE;

-- name: ListTimeZones :many
SELECT name FROM time_zones;

-- name: ListOrganizationStores :many
SELECT id, coalesce(code, '')::text AS code, name, timezone
FROM stores WHERE org_id = sqlc.arg(org_id)::uuid
ORDER BY length(stores.code), stores.code, name, id;

-- name: ListOtherOrganizationsStoreIDs :many
SELECT id FROM stores WHERE org_id <> sqlc.arg(org_id)::uuid;

-- name: InsertStore :exec
INSERT INTO stores (id, org_id, code, name, timezone)
VALUES (
  sqlc.arg(id)::uuid, sqlc.arg(org_id)::uuid, nullif(sqlc.arg(code)::text, ''), sqlc.arg(name)::text, sqlc.arg(timezone)::text
);

-- name: UpdateStore :exec
UPDATE stores SET code = nullif(sqlc.arg(code)::text, ''), name = sqlc.arg(name)::text, timezone = sqlc.arg(timezone)::text
WHERE id = sqlc.arg(id)::uuid;

-- name: ListUsers :many
SELECT * FROM user_profiles
WHERE sqlc.narg(org_id)::uuid IS NULL OR org_id = sqlc.narg(org_id)::uuid
ORDER BY lower(unaccent(display_name)), phone;

-- name: FindUser :one
SELECT * FROM user_profiles WHERE id = sqlc.arg(id)::text OR phone = sqlc.arg(phone)::text;

-- name: InsertUser :exec
INSERT INTO user_profiles (id, org_id, phone, display_name, role, store_ids, active, password_hash)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: UpdateUser :exec
UPDATE user_profiles SET phone = $2, display_name = $3, role = $4, store_ids = $5 WHERE id = $1;

-- name: SetUserActive :exec
UPDATE user_profiles SET active = $2 WHERE id = $1;

-- name: SetUserPasswordHash :exec
UPDATE user_profiles SET password_hash = $2 WHERE id = $1;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = $1;

-- name: DeleteUserDeviceTokens :exec
DELETE FROM device_tokens WHERE user_id = $1;

-- name: GetEvidenceSnapshotContext :one
-- The fields of a snapshot that a TransactionRecord lacks.
SELECT o.name AS organization_name, u.display_name AS creator_name, c.pos_code AS cashier_pos_code
FROM user_profiles u
JOIN organizations o ON o.id = u.org_id
LEFT JOIN cashiers c ON c.id = sqlc.narg(cashier_id)::uuid
WHERE u.id = sqlc.arg(user_id)::text;

-- name: CreateEvidencePackage :execrows
INSERT INTO evidence_packages (
  id, transaction_id, store_id, created_by, title, note, clip_ids, token, created_at, expires_at,
  snapshot, storage_prefix, thumbnail_key
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
ON CONFLICT (id) DO NOTHING;

-- name: SetEvidenceArchive :execrows
UPDATE evidence_packages SET snapshot = $2, storage_prefix = $3, thumbnail_key = $4 WHERE id = $1 AND snapshot IS NULL;

-- name: RevokeEvidencePackage :execrows
UPDATE evidence_packages SET status = 'revoked', revoked_at = sqlc.arg(revoked_at)::timestamptz
WHERE id = sqlc.arg(id)::uuid AND status <> 'revoked';

-- name: GetEvidencePackage :one
SELECT * FROM evidence_packages WHERE id = sqlc.arg(id)::uuid;

-- name: GetEvidencePackageByToken :one
SELECT * FROM evidence_packages WHERE token = sqlc.arg(token)::text;

-- name: GetCreatorEvidencePackage :one
SELECT * FROM evidence_package_details
WHERE id = sqlc.arg(id)::uuid AND created_by = sqlc.arg(created_by)::text AND store_id = ANY(sqlc.arg(store_ids)::uuid[]);

-- name: ListCreatorEvidencePackages :many
SELECT * FROM evidence_package_details
WHERE created_by = sqlc.arg(created_by)::text AND store_id = ANY(sqlc.arg(store_ids)::uuid[])
  AND (created_at, id) < (sqlc.arg(cursor_created_at)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at DESC, id DESC LIMIT sqlc.arg(row_limit)::int;

-- name: ListOrganizationEvidencePackages :many
-- A null created_by selects every user's packages.
SELECT p.*, u.display_name AS creator_name
FROM evidence_package_details p JOIN user_profiles u ON u.id = p.created_by
WHERE p.org_id = sqlc.arg(org_id)::uuid AND (sqlc.narg(created_by)::text IS NULL OR p.created_by = sqlc.narg(created_by)::text)
ORDER BY p.created_at DESC, p.id DESC;

-- name: CreateEvidenceAccess :exec
-- A creation or a revocation also queues a notice, if the organization has a records_email.
WITH access AS (
  INSERT INTO evidence_accesses (package_id, action, occurred_at, user_id, ip_address, user_agent)
  VALUES (
    sqlc.arg(package_id)::uuid, sqlc.arg(action)::text, sqlc.arg(occurred_at)::timestamptz,
    nullif(sqlc.arg(user_id)::text, ''), sqlc.arg(ip_address)::text, left(sqlc.arg(user_agent)::text, 512)
  )
  RETURNING id, package_id, action
)
INSERT INTO evidence_notices (access_id)
SELECT a.id FROM access a
JOIN evidence_packages p ON p.id = a.package_id
JOIN stores s ON s.id = p.store_id
JOIN organizations o ON o.id = s.org_id
WHERE a.action IN ('created', 'revoked') AND o.records_email <> '';

-- name: ListEvidenceAccesses :many
SELECT a.action, a.occurred_at, coalesce(u.display_name, '')::text AS user_name, a.ip_address, a.user_agent
FROM evidence_accesses a LEFT JOIN user_profiles u ON u.id = a.user_id
WHERE a.package_id = sqlc.arg(package_id)::uuid
ORDER BY a.id;

-- name: ListDueEvidenceNotices :many
SELECT id FROM evidence_notices WHERE sent_at IS NULL AND expires_at > now() AND next_attempt_at <= now()
ORDER BY next_attempt_at LIMIT 4;

-- name: ClaimEvidenceNotice :one
-- Postpones the notice before it is sent, by a delay that doubles from 1 minute up to 1 hour.
UPDATE evidence_notices n
SET attempt_count = n.attempt_count + 1, next_attempt_at = now() + least(2 ^ n.attempt_count, 60) * interval '1 minute'
FROM evidence_accesses a
JOIN evidence_packages p ON p.id = a.package_id
JOIN stores s ON s.id = p.store_id
JOIN organizations o ON o.id = s.org_id
WHERE n.id = sqlc.arg(id)::uuid AND n.sent_at IS NULL AND n.next_attempt_at <= now() AND a.id = n.access_id
RETURNING a.package_id, a.action, a.occurred_at, a.user_id, o.records_email;

-- name: MarkEvidenceNoticeSent :exec
UPDATE evidence_notices SET sent_at = now() WHERE id = sqlc.arg(id)::uuid;

-- name: GetOrganizationName :one
SELECT name FROM organizations WHERE id = sqlc.arg(id)::uuid;

-- name: ListAccountStores :many
SELECT s.id, s.name, s.code, s.timezone,
  coalesce((SELECT t.currency FROM transactions t WHERE t.store_id = s.id ORDER BY t.started_at DESC LIMIT 1), '')::text
    AS currency
FROM stores s
WHERE s.id = ANY(sqlc.arg(store_ids)::uuid[])
ORDER BY lower(unaccent(s.name)), s.id;

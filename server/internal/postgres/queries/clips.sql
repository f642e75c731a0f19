-- name: GetClip :one
SELECT c.* FROM clips c JOIN transactions t ON t.id = c.transaction_id
WHERE c.id = sqlc.arg(id)::uuid AND t.store_id = ANY(sqlc.arg(store_ids)::uuid[]);

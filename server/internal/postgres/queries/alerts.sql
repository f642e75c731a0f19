-- name: GetAlert :one
SELECT * FROM alert_details WHERE id = sqlc.arg(id)::uuid AND store_id = ANY(sqlc.arg(store_ids)::uuid[]);

-- name: ListTransactionHeaders :many
-- Applies the access rule for the other queries of this file, which take the ids that it returns.
SELECT t.*, s.name AS store_name, s.timezone, r.label AS register_label, c.name AS cashier_name
FROM transactions t
JOIN stores s ON s.id = t.store_id
JOIN registers r ON r.id = t.register_id
LEFT JOIN cashiers c ON c.id = t.cashier_id
WHERE t.id = ANY(sqlc.arg(ids)::uuid[]) AND t.store_id = ANY(sqlc.arg(store_ids)::uuid[])
ORDER BY t.started_at DESC, t.id DESC;

-- name: ListTransactionLines :many
SELECT * FROM receipt_lines WHERE transaction_id = ANY(sqlc.arg(transaction_ids)::uuid[]) ORDER BY seq;

-- name: ListTransactionTenders :many
SELECT * FROM tenders WHERE transaction_id = ANY(sqlc.arg(transaction_ids)::uuid[]) ORDER BY insertion_order;

-- name: ListTransactionJournalEvents :many
SELECT * FROM journal_events WHERE transaction_id = ANY(sqlc.arg(transaction_ids)::uuid[]) ORDER BY at, insertion_order;

-- name: ListTransactionAlerts :many
SELECT * FROM alert_details WHERE transaction_id = ANY(sqlc.arg(transaction_ids)::uuid[]) ORDER BY raised_at, id;

-- name: ListTransactionClips :many
SELECT * FROM clips WHERE transaction_id = ANY(sqlc.arg(transaction_ids)::uuid[]) ORDER BY camera_label, id;

-- name: ListTransactionReviews :many
SELECT r.* FROM alerts a JOIN review_details r ON r.alert_id = a.id AND r.transaction_id = a.transaction_id
WHERE a.transaction_id = ANY(sqlc.arg(transaction_ids)::uuid[])
ORDER BY r.reviewed_at, r.id;

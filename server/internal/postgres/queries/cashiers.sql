-- name: ListCashiers :many
-- Lists each cashier of store_ids once: under the home store if it is in store_ids, else under a covered store.
-- Every search term must occur in the name or the POS code.
WITH store_cashiers AS (
  SELECT DISTINCT ON (cashier_id) cashier_id, store_id FROM (
    SELECT id AS cashier_id, store_id, true AS is_home_store FROM cashiers
    UNION ALL
    SELECT cashier_id, store_id, false AS is_home_store FROM covering_cashiers
  ) assignments
  WHERE store_id = ANY(sqlc.arg(store_ids)::uuid[])
  ORDER BY cashier_id, is_home_store DESC, store_id
), matching_cashiers AS (
  -- sort_name is truncated so that it fits in a cursor.
  SELECT c.id, c.name, c.pos_code, sc.store_id, left(lower(unaccent(c.name)), 100)::text AS sort_name
  FROM store_cashiers sc JOIN cashiers c ON c.id = sc.cashier_id
  WHERE NOT EXISTS (
    SELECT FROM unnest(sqlc.arg(search_terms)::text[]) term
    WHERE strpos(lower(unaccent(c.name || ' ' || c.pos_code)), lower(unaccent(term))) = 0
  )
)
SELECT c.id, c.name, c.pos_code, c.sort_name, s.id AS store_id, s.name AS store_name
FROM matching_cashiers c JOIN stores s ON s.id = c.store_id
WHERE (c.sort_name, c.id) > (sqlc.arg(cursor_sort_name)::text, sqlc.arg(cursor_id)::uuid)
ORDER BY c.sort_name, c.id
LIMIT sqlc.arg(row_limit)::int;

package postgres

// pageStatement is formatted with a table, its time column, a filter, a scan of source_rows and a detail view.
const pageStatement = `
WITH source_rows AS NOT MATERIALIZED (
  SELECT id, store_id, %[2]s AS sort_time,
    %[3]s AND (%[2]s < @cursor_time::timestamptz OR id < @cursor_id::uuid) AS is_match
  FROM %[1]s WHERE %[2]s <= @cursor_time::timestamptz
), page AS (%[4]s)
SELECT details.* FROM page JOIN %[5]s details USING (id)
ORDER BY page.sort_time DESC, page.id DESC`

// storeBounds converts the dates to a half-open range of instants per store.
const storeBounds = `
SELECT id,
  coalesce(get_day_start(@from_date::date, timezone), '-infinity') AS start_at,
  coalesce(get_day_start(@to_date::date + 1, timezone), 'infinity') AS end_at
FROM stores`

// isInStores stays a hash lookup because of IS TRUE. As a join it would read every row before the sort.
const isInStores = `(store_id IN (SELECT unnest(@store_ids::uuid[]))) IS TRUE`

// perStoreScan samples each store's newest rows. The row_limit newest samples include every store on the page,
// and no row on the page is older than all of them.
const perStoreScan = `
WITH store_bounds AS MATERIALIZED (` + storeBounds + ` WHERE id = ANY(@store_ids::uuid[])
), samples AS (
  SELECT s.*, r.sort_time FROM store_bounds s, LATERAL (` + storeRows + ` LIMIT @sample_size::int) r
  ORDER BY r.sort_time DESC, r.id DESC LIMIT @row_limit::int
), page_stores AS (
  SELECT DISTINCT id, end_at,
    greatest(start_at, (SELECT min(sort_time) FROM samples HAVING count(*) = @row_limit::int)) AS start_at
  FROM samples
)
SELECT r.* FROM page_stores s, LATERAL (` + storeRows + ` LIMIT @row_limit::int) r
ORDER BY r.sort_time DESC, r.id DESC LIMIT @row_limit::int`

// storeRows selects the matching rows within the bounds of store s.
const storeRows = `
SELECT id, sort_time FROM source_rows
WHERE store_id = s.id AND sort_time >= s.start_at AND sort_time < s.end_at AND is_match
ORDER BY sort_time DESC, id DESC`

// newestRowsScan filters the scan_limit newest rows of all stores, so only a full page is a complete result.
// It stops at noon UTC on from_date, by when that date has begun in every time zone.
const newestRowsScan = `
SELECT id, sort_time FROM (
  SELECT * FROM source_rows
  WHERE sort_time >= coalesce((@from_date::date + time '12:00') AT TIME ZONE 'UTC', '-infinity')
  ORDER BY sort_time DESC, id DESC LIMIT @scan_limit::int
) newest_rows
WHERE is_match AND ` + isInStores + `
ORDER BY sort_time DESC, id DESC LIMIT @row_limit::int`

// personScan reads one cashier's or reviewer's rows in order. Its index range is a day wider than the dates on
// each side, which covers every time zone.
const personScan = `
SELECT id, sort_time FROM source_rows
WHERE is_match AND ` + isInStores + `
  AND sort_time >= coalesce(get_day_start(@from_date::date - 1, 'UTC'), '-infinity')
  AND sort_time < coalesce(get_day_start(@to_date::date + 2, 'UTC'), 'infinity')
  AND (SELECT sort_time >= start_at AND sort_time < end_at FROM (` + storeBounds + `) s WHERE s.id = store_id)
ORDER BY sort_time DESC, id DESC LIMIT @row_limit::int`

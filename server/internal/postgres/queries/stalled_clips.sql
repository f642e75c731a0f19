-- name: CountStalledClips :one
SELECT count(*) FROM stalled_clips;

-- name: ListUnreportedStalledClips :many
SELECT c.id FROM stalled_clips c WHERE NOT EXISTS (SELECT FROM stalled_clip_reports r WHERE r.clip_id = c.id) LIMIT 1000;

-- name: InsertStalledClipReport :one
-- Returns no row if the clip is no longer stalled, or is already reported.
WITH report AS (
  INSERT INTO stalled_clip_reports (clip_id)
  SELECT id FROM stalled_clips WHERE id = sqlc.arg(clip_id)::uuid
  ON CONFLICT DO NOTHING
  RETURNING clip_id
)
SELECT t.store_id, c.transaction_id, c.camera_label, c.created_at
FROM report JOIN clips c ON c.id = report.clip_id JOIN transactions t ON t.id = c.transaction_id;

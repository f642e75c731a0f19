CREATE INDEX clips_processing ON clips (created_at) WHERE status = 'processing';

CREATE VIEW stalled_clips AS
SELECT id FROM clips WHERE status = 'processing' AND created_at < now() - interval '30 minutes';

-- The stalled clips that a replica has already logged. Kept apart from clips, which only the store platform writes.
CREATE TABLE stalled_clip_reports (
  clip_id uuid PRIMARY KEY REFERENCES clips ON DELETE CASCADE
);

-- transaction_id and clip_ids have no foreign key, so that a package outlives the deletion of its transaction.
CREATE TABLE evidence_packages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  transaction_id uuid NOT NULL,
  created_by text NOT NULL REFERENCES user_profiles,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  note text CHECK (char_length(note) <= 500),
  clip_ids uuid[] NOT NULL CHECK (cardinality(clip_ids) > 0),
  token text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL CHECK (is_supported_timestamp(expires_at)),
  -- Nothing needs to write 'expired': the server reads an active row past expires_at as expired.
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'expired', 'revoked')),
  created_at timestamptz NOT NULL DEFAULT now() CHECK (is_supported_timestamp(created_at)),
  revoked_at timestamptz,
  store_id uuid NOT NULL REFERENCES stores,
  -- The archive. A row inserted by SQL has none until the server first needs its contents.
  snapshot jsonb,
  storage_prefix text,
  thumbnail_key text,
  CONSTRAINT evidence_packages_archive_is_complete CHECK ((snapshot IS NULL) = (storage_prefix IS NULL))
);
CREATE INDEX evidence_packages_creator ON evidence_packages (created_by, created_at, id);

CREATE FUNCTION fill_evidence_store() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  NEW.store_id := (SELECT store_id FROM transactions WHERE id = NEW.transaction_id);
  RETURN NEW;
END $$;
CREATE TRIGGER fill_store BEFORE INSERT ON evidence_packages
FOR EACH ROW WHEN (NEW.store_id IS NULL) EXECUTE FUNCTION fill_evidence_store();
REVOKE EXECUTE ON FUNCTION fill_evidence_store FROM PUBLIC;

CREATE TABLE evidence_accesses (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  package_id uuid NOT NULL REFERENCES evidence_packages,
  action text NOT NULL CHECK (action IN ('created', 'opened', 'downloaded', 'revoked')),
  occurred_at timestamptz NOT NULL,
  -- Null for a recipient and for the command line.
  user_id text REFERENCES user_profiles,
  ip_address text NOT NULL,
  user_agent text NOT NULL
);
CREATE INDEX evidence_accesses_package ON evidence_accesses (package_id, action, occurred_at);

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = format('table %s is append-only: %s is not allowed', TG_TABLE_NAME, TG_OP);
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON evidence_accesses
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

-- The outbox of mails to an organization's records_email. Each row reports one entry of the access log.
CREATE TABLE evidence_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  access_id bigint NOT NULL UNIQUE REFERENCES evidence_accesses,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL DEFAULT now() + interval '7 days',
  sent_at timestamptz
);
CREATE INDEX evidence_notices_unsent ON evidence_notices (expires_at) WHERE sent_at IS NULL;

-- A package with the fields of a list row.
CREATE VIEW evidence_package_details AS
SELECT p.id, p.transaction_id, p.store_id, p.created_by, p.title, p.note, p.clip_ids, p.token, p.status,
  p.created_at, p.expires_at, p.revoked_at, p.thumbnail_key,
  s.org_id, s.name AS store_name, s.timezone,
  (t.id IS NULL)::boolean AS transaction_deleted,
  (SELECT count(*) FROM evidence_accesses a WHERE a.package_id = p.id AND a.action = 'opened')::integer AS open_count,
  last_download.occurred_at AS last_downloaded_at
FROM evidence_packages p
JOIN stores s ON s.id = p.store_id
LEFT JOIN transactions t ON t.id = p.transaction_id
LEFT JOIN evidence_accesses last_download ON last_download.id = (
  SELECT a.id FROM evidence_accesses a WHERE a.package_id = p.id AND a.action = 'downloaded'
  ORDER BY a.occurred_at DESC LIMIT 1
);

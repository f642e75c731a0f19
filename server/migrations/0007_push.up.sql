CREATE TABLE device_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id text NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  token text NOT NULL UNIQUE CHECK (token <> ''),
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  muted_types text[] NOT NULL DEFAULT '{}' CHECK (muted_types <@ '{no_sale,void,refund,price_override}'),
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- Ending the session stops its pushes. Null only in a row that was inserted outside the API.
  session_id uuid UNIQUE REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX device_tokens_user ON device_tokens (user_id);

-- One push per device and transaction. transaction_id has no foreign key, so that the platform's deletes take no lock here.
CREATE TABLE push_deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES device_tokens ON DELETE CASCADE,
  transaction_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'failed')),
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (device_id, transaction_id)
);
CREATE INDEX push_deliveries_due ON push_deliveries (next_attempt_at) WHERE status = 'pending';
CREATE INDEX push_deliveries_age ON push_deliveries (created_at);

CREATE INDEX user_profiles_admins ON user_profiles (org_id) WHERE role = 'admin';
CREATE INDEX user_profiles_stores ON user_profiles USING gin (store_ids);

-- The devices that may be told of each alert now. Read when a delivery is created, and again when it is sent.
CREATE VIEW push_recipients AS
SELECT a.id AS alert_id, a.transaction_id, a.store_id, a.type, a.raised_at, a.amount_cents,
  d.id AS device_id, d.token, d.platform
FROM alerts a
-- The indexes find candidates, and store_access decides. Without OFFSET 0, a join would expand every user's stores first.
CROSS JOIN LATERAL (SELECT id FROM user_profiles WHERE store_ids @> ARRAY[a.store_id] OR role = 'admin' OFFSET 0) candidate
CROSS JOIN LATERAL (SELECT user_id FROM store_access WHERE user_id = candidate.id AND store_id = a.store_id OFFSET 0) access
JOIN device_tokens d ON d.user_id = access.user_id
WHERE a.raised_at > now() - interval '1 hour'
  AND a.type <> ALL(d.muted_types)
  AND (d.session_id IS NULL OR (SELECT s.expires_at FROM sessions s WHERE s.id = d.session_id) > now());

CREATE FUNCTION create_push_deliveries() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- The row lock skips a device that is being deleted, whose foreign key would otherwise fail the stream's transaction.
  INSERT INTO push_deliveries (device_id, transaction_id)
  SELECT d.id, r.transaction_id
  FROM inserted_events e
  JOIN push_recipients r ON r.alert_id = e.alert_id
  JOIN device_tokens d ON d.id = r.device_id
  WHERE e.type = 'alert_created'
  FOR KEY SHARE OF d
  ON CONFLICT (device_id, transaction_id) DO NOTHING;

  DELETE FROM push_deliveries WHERE id = ANY(ARRAY(
    SELECT id FROM push_deliveries WHERE created_at < now() - interval '24 hours' LIMIT 10000 FOR UPDATE SKIP LOCKED
  ));
  RETURN NULL;
END $$;
CREATE TRIGGER create_push_deliveries AFTER INSERT ON stream_events REFERENCING NEW TABLE AS inserted_events
FOR EACH STATEMENT EXECUTE FUNCTION create_push_deliveries();

REVOKE EXECUTE ON FUNCTION create_push_deliveries FROM PUBLIC;

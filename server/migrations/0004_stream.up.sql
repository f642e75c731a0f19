-- Concurrent writers commit sequence values out of order, so a cursor on stream_outbox.id would skip rows.
-- The server moves committed rows into stream_events under a lock, which numbers them in commit order without gaps.
CREATE TABLE stream_outbox (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN ('alert_created', 'alert_reviewed', 'clip_updated')),
  store_id uuid NOT NULL,
  transaction_id uuid NOT NULL,
  alert_id uuid
);

CREATE TABLE stream_events (
  id bigint PRIMARY KEY,
  type text NOT NULL,
  store_id uuid NOT NULL,
  transaction_id uuid NOT NULL,
  alert_id uuid,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX stream_events_store ON stream_events (store_id, id);

CREATE FUNCTION enqueue_alert_created() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO stream_outbox (type, store_id, transaction_id, alert_id)
  VALUES ('alert_created', NEW.store_id, NEW.transaction_id, NEW.id);
  RETURN NULL;
END $$;
CREATE TRIGGER enqueue_event AFTER INSERT ON alerts FOR EACH ROW EXECUTE FUNCTION enqueue_alert_created();

CREATE FUNCTION enqueue_alert_reviewed() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO stream_outbox (type, store_id, transaction_id, alert_id)
  VALUES ('alert_reviewed', NEW.store_id, NEW.transaction_id, NEW.alert_id);
  RETURN NULL;
END $$;
CREATE TRIGGER enqueue_event AFTER INSERT ON reviews FOR EACH ROW EXECUTE FUNCTION enqueue_alert_reviewed();

CREATE FUNCTION enqueue_clip_updated() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO stream_outbox (type, store_id, transaction_id)
  SELECT 'clip_updated', store_id, id FROM transactions
  WHERE id = coalesce(NEW.transaction_id, OLD.transaction_id) AND NEW IS DISTINCT FROM OLD;
  RETURN NULL;
END $$;
CREATE TRIGGER enqueue_event AFTER INSERT OR UPDATE OR DELETE ON clips FOR EACH ROW EXECUTE FUNCTION enqueue_clip_updated();

REVOKE EXECUTE ON FUNCTION enqueue_alert_created, enqueue_alert_reviewed, enqueue_clip_updated FROM PUBLIC;

-- An event with the current fields of its alert. Events of deleted alerts are omitted.
CREATE VIEW stream_event_details AS
SELECT e.id, e.type, e.store_id, e.transaction_id, e.alert_id, s.timezone,
  a.type AS alert_type, a.status AS alert_status, a.cashier_id, a.raised_at, a.amount_cents
FROM stream_events e
JOIN stores s ON s.id = e.store_id
LEFT JOIN alerts a ON a.id = e.alert_id AND a.store_id = e.store_id
WHERE e.alert_id IS NULL OR a.id IS NOT NULL;

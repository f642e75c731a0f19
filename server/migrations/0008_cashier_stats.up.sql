-- Unlike alerts_feed, this includes the transaction's fields, so that counting flagged transactions is an index-only scan.
CREATE INDEX alerts_cashier_stats ON alerts (store_id, raised_at)
  INCLUDE (type, cashier_id, transaction_id, amount_cents, currency, transaction_started_at);

-- A user with many stores finds a page among the newest rows of all stores, without a scan per store.
CREATE INDEX alerts_newest ON alerts (raised_at, id) INCLUDE (store_id, type, status, amount_cents);
CREATE INDEX reviews_newest ON reviews (reviewed_at, id) INCLUDE (store_id);

-- An index-only scan reads the heap for rows that vacuum has not visited. By default those are the newest 20%,
-- which is what the feed, the review log and the cashier statistics read. vacuum_index_cleanup stops vacuum from
-- leaving out the few pages on which a review has updated an alert.
ALTER TABLE alerts SET (autovacuum_vacuum_insert_scale_factor = 0.002, autovacuum_vacuum_scale_factor = 0.002, vacuum_index_cleanup = on);
ALTER TABLE reviews SET (autovacuum_vacuum_insert_scale_factor = 0.002);
ALTER TABLE transactions SET (autovacuum_vacuum_insert_scale_factor = 0.002);

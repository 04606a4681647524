-- +goose Up

-- Every search of orders or collections also searches the dealers.
CREATE INDEX dealers_search_name_index ON dealers USING gin (search_name gin_trgm_ops) WITH (gin_pending_list_limit = 64);

-- The dashboard and the month summary of one rep or dealer.
CREATE INDEX orders_open_created_by_index ON orders (created_by) WHERE status <> 'delivered';
CREATE INDEX orders_open_dealer_id_index ON orders (dealer_id) WHERE status <> 'delivered';
CREATE INDEX orders_creator_approval_index ON orders (created_by, decided_at)
    WHERE decided_at IS NOT NULL AND status <> 'rejected';

-- The dashboard counts open records from an index alone only once a vacuum has visited their rows. Those are
-- the newest rows, so the record tables are vacuumed after 1% of their rows change, not the default 20%.
ALTER TABLE orders SET (autovacuum_vacuum_scale_factor = 0.01);
ALTER TABLE collections SET (autovacuum_vacuum_scale_factor = 0.01);
ALTER TABLE expenses SET (autovacuum_vacuum_scale_factor = 0.01);

-- +goose Down
ALTER TABLE orders RESET (autovacuum_vacuum_scale_factor);
ALTER TABLE collections RESET (autovacuum_vacuum_scale_factor);
ALTER TABLE expenses RESET (autovacuum_vacuum_scale_factor);
DROP INDEX dealers_search_name_index, orders_open_created_by_index, orders_open_dealer_id_index, orders_creator_approval_index;

-- +goose Up

CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE orders (
    id                  uuid PRIMARY KEY,
    number              text,
    dealer_id           uuid NOT NULL REFERENCES dealers,
    created_by          uuid NOT NULL REFERENCES users,
    status              text NOT NULL CHECK (status IN (
        'draft', 'submitted', 'approved', 'rejected', 'in_production', 'ready', 'dispatched', 'delivered'
    )),
    version             integer NOT NULL,
    subtotal            numeric(14, 2) NOT NULL CHECK (subtotal >= 0),
    note                text NOT NULL,
    rejection_reason    text,
    decided_by          uuid REFERENCES users,
    decided_at          timestamptz,
    submitted_at        timestamptz,
    created_at          timestamptz NOT NULL,
    updated_at          timestamptz NOT NULL,
    product_search_text text NOT NULL,
    search_text         text NOT NULL GENERATED ALWAYS AS (
        coalesce(lower(number), '') || E'\n' || product_search_text
    ) STORED,
    CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL)),
    CHECK (decided_by <> created_by)
);
CREATE UNIQUE INDEX orders_number_key ON orders (number) WHERE number IS NOT NULL;
CREATE INDEX orders_created_at_index ON orders (created_at, id);
CREATE INDEX orders_created_by_index ON orders (created_by, created_at, id) INCLUDE (status, dealer_id);
CREATE INDEX orders_dealer_id_index ON orders (dealer_id, created_at, id) INCLUDE (status, created_by);
CREATE INDEX orders_open_index ON orders (status, created_at, id) INCLUDE (dealer_id, created_by, subtotal)
    WHERE status <> 'delivered';
CREATE INDEX orders_pending_index ON orders (submitted_at, id) WHERE status = 'submitted';
-- Every search reads the whole pending list, so it is kept short.
CREATE INDEX orders_search_text_index ON orders USING gin (search_text gin_trgm_ops)
    WITH (gin_pending_list_limit = 512);

CREATE TABLE order_lines (
    order_id     uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
    position     smallint NOT NULL,
    product_id   uuid NOT NULL REFERENCES products,
    product_name text NOT NULL,
    unit         text NOT NULL,
    qty          numeric(10, 3) NOT NULL CHECK (qty BETWEEN 0 AND 1000000),
    unit_price   numeric(9, 2) NOT NULL CHECK (unit_price BETWEEN 0 AND 1000000),
    line_total   numeric(14, 2) NOT NULL CHECK (line_total = round(qty * unit_price, 2)),
    PRIMARY KEY (order_id, position)
);

-- An event is identified by its record and the version that the transition produced.
CREATE TABLE order_status_events (
    record_id   uuid NOT NULL REFERENCES orders,
    version     integer NOT NULL,
    from_status text NOT NULL,
    to_status   text NOT NULL,
    by_user_id  uuid NOT NULL REFERENCES users,
    at          timestamptz NOT NULL,
    note        text NOT NULL,
    PRIMARY KEY (record_id, version)
);

-- A sequence would leave a gap after a rollback; a counter row does not.
CREATE TABLE record_counters (
    prefix     text NOT NULL,
    year       integer NOT NULL,
    last_value bigint NOT NULL,
    PRIMARY KEY (prefix, year)
);

-- record_id has no foreign key, because a key outlives a deleted draft.
CREATE TABLE idempotency_keys (
    user_id      uuid NOT NULL REFERENCES users,
    key          text NOT NULL,
    request_hash bytea NOT NULL,
    record_id    uuid NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
CREATE INDEX idempotency_keys_created_at_index ON idempotency_keys (created_at);

-- +goose Down
DROP TABLE idempotency_keys, record_counters, order_status_events, order_lines, orders;

-- +goose Up

CREATE TABLE collections (
    id                    uuid PRIMARY KEY,
    -- Null only inside the transaction that inserts the row, which takes the number last.
    number                text,
    dealer_id             uuid NOT NULL REFERENCES dealers,
    order_id              uuid REFERENCES orders,
    created_by            uuid NOT NULL REFERENCES users,
    status                text NOT NULL CHECK (status IN ('pending', 'confirmed', 'rejected')),
    version               integer NOT NULL,
    amount                numeric(14, 2) NOT NULL CHECK (amount > 0),
    mode                  text NOT NULL CHECK (mode IN ('cash', 'cheque', 'bank_transfer', 'upi_other')),
    reference             text NOT NULL,
    collected_on          date NOT NULL,
    rejection_reason      text,
    decided_by            uuid REFERENCES users,
    decided_at            timestamptz,
    submitted_at          timestamptz NOT NULL,
    created_at            timestamptz NOT NULL,
    updated_at            timestamptz NOT NULL,
    reference_search_text text NOT NULL,
    search_text           text NOT NULL GENERATED ALWAYS AS (
        coalesce(lower(number), '') || E'\n' || reference_search_text
    ) STORED,
    CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL)),
    CHECK (decided_by <> created_by)
);
CREATE UNIQUE INDEX collections_number_key ON collections (number) WHERE number IS NOT NULL;
CREATE INDEX collections_created_at_index ON collections (created_at, id);
CREATE INDEX collections_created_by_index ON collections (created_by, created_at, id) INCLUDE (status, dealer_id);
CREATE INDEX collections_dealer_id_index ON collections (dealer_id, created_at, id) INCLUDE (status, created_by, collected_on);
CREATE INDEX collections_open_index ON collections (status, created_at, id) INCLUDE (dealer_id, created_by, amount)
    WHERE status <> 'confirmed';
CREATE INDEX collections_pending_index ON collections (submitted_at, id) WHERE status = 'pending';
CREATE INDEX collections_order_id_index ON collections (order_id) WHERE order_id IS NOT NULL;
CREATE INDEX collections_collected_on_index ON collections (collected_on, dealer_id);
CREATE INDEX collections_reference_index ON collections (dealer_id, reference_search_text) WHERE reference_search_text <> '';
CREATE INDEX collections_search_text_index ON collections USING gin (search_text gin_trgm_ops)
    WITH (gin_pending_list_limit = 512);

CREATE TABLE collection_status_events (
    LIKE order_status_events INCLUDING ALL,
    FOREIGN KEY (record_id) REFERENCES collections,
    FOREIGN KEY (by_user_id) REFERENCES users
);

-- +goose Down
DROP TABLE collection_status_events, collections;

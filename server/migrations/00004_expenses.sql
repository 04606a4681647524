-- +goose Up

CREATE TABLE expenses (
    id                      uuid PRIMARY KEY,
    created_by              uuid NOT NULL REFERENCES users,
    status                  text NOT NULL CHECK (status IN ('draft', 'submitted', 'approved', 'rejected')),
    version                 integer NOT NULL,
    category                text NOT NULL CHECK (category IN ('travel', 'food', 'lodging', 'vehicle_maintenance', 'other')),
    subcategories           jsonb NOT NULL CHECK (subcategories <@ '["engine_oil", "brake_pad", "tyre", "battery", "service", "other"]'),
    vehicle_id              uuid REFERENCES vehicles,
    odometer_km             integer CHECK (odometer_km >= 0),
    amount                  numeric(9, 2) CHECK (amount BETWEEN 0 AND 1000000),
    spent_on                date,
    description             text NOT NULL,
    description_search_text text NOT NULL,
    -- The receipt is the object receipts/<id>/<receipt_id> in the bucket.
    receipt_id              uuid,
    rejection_reason        text,
    decided_by              uuid REFERENCES users,
    decided_at              timestamptz,
    submitted_at            timestamptz,
    created_at              timestamptz NOT NULL,
    updated_at              timestamptz NOT NULL,
    CHECK (status = 'draft' OR (amount IS NOT NULL AND amount > 0 AND spent_on IS NOT NULL)),
    CHECK (status = 'draft' OR (category = 'vehicle_maintenance') = (vehicle_id IS NOT NULL AND odometer_km IS NOT NULL)),
    CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL)),
    CHECK (decided_by <> created_by)
);
CREATE INDEX expenses_created_at_index ON expenses (created_at, id);
CREATE INDEX expenses_created_by_index ON expenses (created_by, created_at, id);
CREATE INDEX expenses_vehicle_id_index ON expenses (vehicle_id, created_at, id) WHERE vehicle_id IS NOT NULL;
CREATE INDEX expenses_open_index ON expenses (status, created_at, id) INCLUDE (created_by, amount) WHERE status <> 'approved';
CREATE INDEX expenses_pending_index ON expenses (submitted_at, id) WHERE status = 'submitted';
CREATE INDEX expenses_spent_on_index ON expenses (spent_on, created_by);

CREATE TABLE expense_status_events (
    LIKE order_status_events INCLUDING ALL,
    FOREIGN KEY (record_id) REFERENCES expenses,
    FOREIGN KEY (by_user_id) REFERENCES users
);

-- +goose Down
DROP TABLE expense_status_events, expenses;

-- +goose Up

-- The objects that may be in the bucket although no expense refers to them: uploads in progress, and discarded receipts.
CREATE TABLE unreferenced_receipts (
    object_key text PRIMARY KEY,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE unreferenced_receipts;

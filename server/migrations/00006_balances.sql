-- +goose Up

CREATE TABLE adjustments (
    id           uuid PRIMARY KEY,
    dealer_id    uuid NOT NULL REFERENCES dealers,
    kind         text NOT NULL CHECK (kind IN ('opening_balance', 'returned_cheque', 'credit_note', 'correction')),
    amount       numeric(14, 2) NOT NULL CHECK (amount <> 0),
    effective_on date NOT NULL,
    reason       text NOT NULL CHECK (reason <> ''),
    created_by   uuid NOT NULL REFERENCES users,
    created_at   timestamptz NOT NULL,
    CHECK (kind <> 'returned_cheque' OR amount > 0),
    CHECK (kind <> 'credit_note' OR amount < 0)
);
CREATE INDEX adjustments_dealer_id_index ON adjustments (dealer_id);

-- Everything that changes what a dealer owes. No entry is dated later than the day of its entered_at.
CREATE VIEW ledger_entries AS
SELECT dealer_id, 'order' AS type, id, subtotal AS amount, decided_at AS entered_at,
    (decided_at AT TIME ZONE (SELECT time_zone FROM company))::date AS date
FROM orders WHERE decided_at IS NOT NULL AND status <> 'rejected'
UNION ALL
SELECT dealer_id, 'collection', id, (-amount)::numeric(14, 2), decided_at, collected_on
FROM collections WHERE status = 'confirmed'
UNION ALL
SELECT dealer_id, 'adjustment', id, amount, created_at, effective_on
FROM adjustments;

CREATE INDEX orders_ledger_index ON orders (dealer_id, decided_at) INCLUDE (id, subtotal)
    WHERE decided_at IS NOT NULL AND status <> 'rejected';
CREATE INDEX orders_approval_index ON orders (decided_at) INCLUDE (id, dealer_id, created_by, subtotal)
    WHERE decided_at IS NOT NULL AND status <> 'rejected';
CREATE INDEX collections_ledger_index ON collections (dealer_id, status) INCLUDE (id, amount, collected_on, decided_at);

-- The sum of each dealer's ledger_entries. An entry is never changed or removed, so triggers only add to it.
CREATE TABLE dealer_balances (
    dealer_id          uuid PRIMARY KEY REFERENCES dealers,
    outstanding_amount numeric(20, 2) NOT NULL DEFAULT 0
) WITH (fillfactor = 70);

-- +goose StatementBegin
CREATE FUNCTION create_dealer_balances() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO dealer_balances (dealer_id) SELECT id FROM new_dealers;
    RETURN NULL;
END $$;

CREATE FUNCTION add_to_dealer_balance() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE entry_amount numeric;
BEGIN
    CASE TG_TABLE_NAME
        WHEN 'orders' THEN entry_amount := NEW.subtotal;
        WHEN 'collections' THEN entry_amount := -NEW.amount;
        WHEN 'adjustments' THEN entry_amount := NEW.amount;
    END CASE;
    UPDATE dealer_balances SET outstanding_amount = outstanding_amount + entry_amount WHERE dealer_id = NEW.dealer_id;
    RETURN NULL;
END $$;

-- For use after records were loaded or repaired in SQL.
CREATE FUNCTION rebuild_dealer_balances() RETURNS void LANGUAGE sql AS $$
    LOCK TABLE dealer_balances IN EXCLUSIVE MODE;
    DELETE FROM dealer_balances;
    INSERT INTO dealer_balances (dealer_id, outstanding_amount)
    SELECT dealers.id, coalesce(sum(amount), 0)
    FROM dealers LEFT JOIN ledger_entries ON dealer_id = dealers.id GROUP BY dealers.id;
$$;
-- +goose StatementEnd

CREATE TRIGGER dealers_create_balances AFTER INSERT ON dealers REFERENCING NEW TABLE AS new_dealers
    FOR EACH STATEMENT EXECUTE FUNCTION create_dealer_balances();
CREATE TRIGGER orders_add_to_balance AFTER UPDATE OF status ON orders
    FOR EACH ROW WHEN (OLD.status <> 'approved' AND NEW.status = 'approved') EXECUTE FUNCTION add_to_dealer_balance();
CREATE TRIGGER collections_add_to_balance AFTER UPDATE OF status ON collections
    FOR EACH ROW WHEN (OLD.status <> 'confirmed' AND NEW.status = 'confirmed') EXECUTE FUNCTION add_to_dealer_balance();
CREATE TRIGGER adjustments_add_to_balance AFTER INSERT ON adjustments
    FOR EACH ROW EXECUTE FUNCTION add_to_dealer_balance();

SELECT rebuild_dealer_balances();

-- +goose Down
DROP FUNCTION create_dealer_balances, add_to_dealer_balance, rebuild_dealer_balances CASCADE;
DROP INDEX orders_ledger_index, orders_approval_index, collections_ledger_index;
DROP VIEW ledger_entries;
DROP TABLE dealer_balances, adjustments;

-- +goose Up

-- +goose StatementBegin
-- Returns the next number of the company's year at submitted_at, such as ORD-2027-00042.
CREATE FUNCTION take_record_number(number_prefix text, submitted_at timestamptz) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
    counter record_counters;
    digits text;
BEGIN
    INSERT INTO record_counters (prefix, year, last_value)
    SELECT number_prefix, date_part('year', submitted_at AT TIME ZONE time_zone), 1 FROM company
    ON CONFLICT (prefix, year) DO UPDATE SET last_value = record_counters.last_value + 1
    RETURNING * INTO STRICT counter;
    digits := counter.last_value;
    RETURN concat_ws('-', counter.prefix, counter.year, lpad(digits, greatest(length(digits), 5), '0'));
END $$;

CREATE FUNCTION assign_record_number() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    CASE TG_TABLE_NAME
        WHEN 'orders' THEN
            UPDATE orders SET number = take_record_number('ORD', submitted_at) WHERE id = NEW.id AND number IS NULL;
        WHEN 'collections' THEN
            UPDATE collections SET number = take_record_number('COL', submitted_at) WHERE id = NEW.id AND number IS NULL;
    END CASE;
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- The counter's row lock serializes submissions until their transaction ends. A deferred trigger
-- runs as part of the commit, so the lock is never held while PostgreSQL waits for the server.
CREATE CONSTRAINT TRIGGER orders_assign_number AFTER INSERT OR UPDATE OF status ON orders DEFERRABLE INITIALLY DEFERRED
    FOR EACH ROW WHEN (NEW.number IS NULL AND NEW.status <> 'draft') EXECUTE FUNCTION assign_record_number();
CREATE CONSTRAINT TRIGGER collections_assign_number AFTER INSERT ON collections DEFERRABLE INITIALLY DEFERRED
    FOR EACH ROW WHEN (NEW.number IS NULL) EXECUTE FUNCTION assign_record_number();

-- +goose Down
DROP FUNCTION assign_record_number, take_record_number CASCADE;

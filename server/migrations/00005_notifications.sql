-- +goose Up

-- The record's number and dealer are joined on read: the number is assigned after this row is written.
CREATE TABLE notifications (
    user_id     uuid NOT NULL REFERENCES users,
    created_at  timestamptz NOT NULL,
    id          uuid NOT NULL DEFAULT gen_random_uuid(),
    entity_type text NOT NULL CHECK (entity_type IN ('order', 'collection', 'expense')),
    entity_id   uuid NOT NULL,
    status      text NOT NULL,
    actor_id    uuid NOT NULL REFERENCES users,
    note        text NOT NULL,
    is_read     boolean NOT NULL DEFAULT false,
    is_mailed   boolean NOT NULL DEFAULT false,
    PRIMARY KEY (user_id, created_at, id)
);
CREATE INDEX notifications_unread_index ON notifications (user_id, is_mailed, created_at) WHERE NOT is_read;

-- Every submission looks up the admins.
CREATE INDEX users_role_index ON users (role);

-- The earliest time of the user's next digest.
ALTER TABLE users ADD COLUMN next_digest_at timestamptz NOT NULL DEFAULT '-infinity';

-- +goose Down
ALTER TABLE users DROP COLUMN next_digest_at;
DROP INDEX users_role_index;
DROP TABLE notifications;

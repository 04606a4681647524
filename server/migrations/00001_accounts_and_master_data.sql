-- +goose Up

-- The constant primary key admits one row, which also serializes concurrent setup requests.
CREATE TABLE company (
    id        boolean PRIMARY KEY DEFAULT true CHECK (id),
    name      text NOT NULL,
    currency  text NOT NULL,
    time_zone text NOT NULL
);

CREATE TABLE dealers (
    id           uuid PRIMARY KEY,
    name         text NOT NULL CHECK (name <> ''),
    search_name  text NOT NULL, -- search.Normalize(name)
    region       text NOT NULL DEFAULT '',
    phone        text NOT NULL DEFAULT '',
    credit_limit numeric(14, 2) CHECK (credit_limit >= 0),
    rep_id       uuid,
    active       boolean NOT NULL DEFAULT true,
    created_at   timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX dealers_name_region_key ON dealers (lower(name), lower(region));
CREATE INDEX dealers_rep_id_index ON dealers (rep_id);

CREATE TABLE users (
    id                uuid PRIMARY KEY,
    name              text NOT NULL CHECK (name <> ''),
    email             text NOT NULL CONSTRAINT users_email_key UNIQUE,
    role              text NOT NULL CHECK (role IN ('rep', 'admin', 'superadmin', 'factory', 'dealer')),
    dealer_id         uuid REFERENCES dealers,
    can_order         boolean NOT NULL DEFAULT false,
    can_collect       boolean NOT NULL DEFAULT false,
    active            boolean NOT NULL DEFAULT true,
    password_hash     text,
    push_token        text CONSTRAINT users_push_token_key UNIQUE,
    is_digest_enabled boolean NOT NULL DEFAULT true,
    created_at        timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT users_dealer_link_check CHECK ((role = 'dealer') = (dealer_id IS NOT NULL))
);

ALTER TABLE dealers ADD CONSTRAINT dealers_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES users;

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- An invite or reset code is a keyed hash of the row's id, so the table holds no code.
CREATE TABLE access_codes (
    id                   uuid PRIMARY KEY,
    user_id              uuid NOT NULL REFERENCES users,
    purpose              text NOT NULL CHECK (purpose IN ('invite', 'reset')),
    failed_attempt_count integer NOT NULL DEFAULT 0,
    created_at           timestamptz NOT NULL,
    expires_at           timestamptz NOT NULL,
    mail_due_at          timestamptz, -- null once mailed
    UNIQUE (user_id, purpose)
);

CREATE TABLE login_failures (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email      text NOT NULL,
    ip_address text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX login_failures_email_index ON login_failures (email, created_at);

CREATE TABLE products (
    id         uuid PRIMARY KEY,
    name       text NOT NULL CHECK (name <> ''),
    unit       text NOT NULL,
    unit_price numeric(9, 2) NOT NULL CHECK (unit_price BETWEEN 0 AND 1000000),
    active     boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX products_name_unit_key ON products (lower(name), unit);

CREATE TABLE vehicles (
    id               uuid PRIMARY KEY,
    registration     text NOT NULL CHECK (registration <> ''),
    model            text NOT NULL DEFAULT '',
    assigned_user_id uuid CONSTRAINT vehicles_assigned_user_id_key UNIQUE REFERENCES users,
    last_odometer_km integer NOT NULL DEFAULT 0 CHECK (last_odometer_km >= 0),
    active           boolean NOT NULL DEFAULT true,
    created_at       timestamptz NOT NULL DEFAULT now()
);
-- "MH 12 AB 1234" and "mh12-ab-1234" are the same registration.
CREATE UNIQUE INDEX vehicles_registration_key ON vehicles (upper(translate(registration, ' -', '')));

-- +goose Down
DROP TABLE vehicles, products, login_failures, access_codes, sessions, users, dealers, company;

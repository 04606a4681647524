// Package devdb creates and drops the databases that development and tests use.
package devdb

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultURL        = "postgres://127.0.0.1:5432/tillbook_dev"
	duplicateDatabase = "42P04"
)

// GetURL returns DATABASE_URL, or the development database on the local PostgreSQL.
func GetURL() string {
	if databaseURL := os.Getenv("DATABASE_URL"); databaseURL != "" {
		return databaseURL
	}
	return defaultURL
}

// ReplaceName returns the URL of the database name on the same server as databaseURL.
func ReplaceName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") {
		return "", errors.New("DATABASE_URL must be a postgres:// URL")
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

// Connect opens the maintenance database on the same server as databaseURL.
func Connect(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	maintenanceURL, err := ReplaceName(databaseURL, "postgres")
	if err != nil {
		return nil, err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return nil, fmt.Errorf("can't reach PostgreSQL: start it, or set DATABASE_URL (default %s): %w", defaultURL, err)
	}
	return connection, nil
}

// CreateIfMissing creates the database of databaseURL as a copy of the database template.
func CreateIfMissing(ctx context.Context, databaseURL, template string) error {
	err := execute(ctx, databaseURL, "CREATE DATABASE %s ENCODING 'UTF8' TEMPLATE "+pgx.Identifier{template}.Sanitize())
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == duplicateDatabase {
		return nil
	}
	return err
}

// Drop drops the database of databaseURL and ends its connections.
func Drop(ctx context.Context, databaseURL string) error {
	return execute(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// execute runs statementFormat, with the name of the database of databaseURL in place of its %s.
func execute(ctx context.Context, databaseURL, statementFormat string) error {
	connection, err := Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	target, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, pgx.Identifier{target.Database}.Sanitize()))
	return err
}

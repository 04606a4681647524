// Package database opens and migrates PostgreSQL, and holds the query helpers that features share.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"tillbook/server/migrations"
)

const (
	connectTimeout        = 2 * time.Second
	maxConnectionIdleTime = 5 * time.Minute
)

// Open connects to the database at url with a pool of poolSize connections.
func Open(ctx context.Context, url string, poolSize int) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	// The default query mode doesn't use this cache, which each connection allocates in full.
	if connectionConfig.DefaultQueryExecMode != pgx.QueryExecModeCacheDescribe {
		connectionConfig.DescriptionCacheCapacity = 0
	}

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerTypes))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL (check DATABASE_URL): %w", err)
	}

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// Services open their own transactions, and callers log the errors that they receive.
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		Logger:                 logger.Discard,
	})
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. An advisory lock serializes concurrent callers.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	const retryIntervalSeconds, maxRetryCount = 1, 600
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retryIntervalSeconds, maxRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// GetCurrentTime is the production clock. It has PostgreSQL's precision, so a time equals its stored copy.
func GetCurrentTime() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

func registerTypes(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	// Scanning in UTC keeps responses, and so their ETags, independent of the host's time zone.
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	// A uuid.UUID or a decimal.Decimal reaches pgx as text. Converting those to binary takes a sixth of the server's time on a write.
	types.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}})
	types.RegisterType(&pgtype.Type{Name: "numeric", OID: pgtype.NumericOID, Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.NumericCodec{}}})
	return nil
}

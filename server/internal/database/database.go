// Package database opens PostgreSQL and carries transactions in the context.
package database

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"growbench/server/migrations"
)

// DB is the connection pool.
type DB struct {
	pool *gorm.DB
}

type transactionKey struct{}

// Open connects to the database at url with at most poolSize connections.
func Open(url string, poolSize int) (*DB, error) {
	dialector := postgres.New(postgres.Config{DSN: url, OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(useTextFormat)}})
	// GORM's logger prints parameter values; errors are logged where they are handled instead.
	pool, err := gorm.Open(dialector, &gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true, CreateBatchSize: 1000})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	pool.ClauseBuilders["LIMIT"] = buildLiteralLimit
	connections, err := pool.DB()
	if err != nil {
		return nil, err
	}
	connections.SetMaxOpenConns(poolSize)
	connections.SetMaxIdleConns(poolSize)
	connections.SetConnMaxIdleTime(5 * time.Minute)
	return &DB{pool: pool}, nil
}

// useTextFormat sends the types whose driver.Valuer returns a string as text.
// In binary format pgx first fails to encode the string, and then parses it.
func useTextFormat(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	for _, name := range []string{"uuid", "date", "_uuid", "_text", "_date"} {
		original, _ := types.TypeForName(name)
		types.RegisterType(&pgtype.Type{Name: name, OID: original.OID, Codec: &pgtype.TextFormatOnlyCodec{Codec: original.Codec}})
	}
	return nil
}

// buildLiteralLimit writes the limit as a number. For a parameter, the cached plan of a prepared statement
// assumes a tenth of the rows, and then walks the sort index even for a filter that matches one row.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	if limit := limitClause.Expression.(clause.Limit); limit.Limit != nil && *limit.Limit >= 0 && limit.Offset == 0 {
		_, _ = builder.WriteString("LIMIT " + strconv.Itoa(*limit.Limit))
		return
	}
	limitClause.Build(builder)
}

// Use returns the transaction that ctx carries, or the pool outside a transaction.
func (db *DB) Use(ctx context.Context) *gorm.DB {
	if transaction, isInTransaction := ctx.Value(transactionKey{}).(*gorm.DB); isInTransaction {
		return transaction
	}
	return db.pool.Session(&gorm.Session{Context: ctx, NewDB: true})
}

// Transact runs work in a transaction. Inside another Transact call it joins the outer transaction.
func (db *DB) Transact(ctx context.Context, work func(ctx context.Context) error) error {
	if ctx.Value(transactionKey{}) != nil {
		return work(ctx)
	}
	return db.Use(ctx).Transaction(func(transaction *gorm.DB) error {
		return work(context.WithValue(ctx, transactionKey{}, transaction))
	})
}

// Migrate applies the pending migrations. An advisory lock serializes concurrent callers.
func (db *DB) Migrate(ctx context.Context) error {
	connections, err := db.pool.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, connections, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// Close closes every connection.
func (db *DB) Close() error {
	connections, err := db.pool.DB()
	if err != nil {
		return err
	}
	return connections.Close()
}

// Package database opens PostgreSQL and holds the query helpers that every resource uses.
package database

import (
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout     = 5 * time.Second
	connectionLifetime = time.Hour
	connectionIdleTime = 5 * time.Minute
)

// ParseURL returns the connection settings of databaseURL.
func ParseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connConfig.ConnectTimeout == 0 {
		connConfig.ConnectTimeout = connectTimeout
	}
	// Frees the row locks of an instance that disappears in the middle of a transaction.
	connConfig.RuntimeParams["idle_in_transaction_session_timeout"] = "30s"
	return connConfig, nil
}

// Open returns a connection pool after checking that PostgreSQL answers.
func Open(databaseURL string, maxConnections int) (*gorm.DB, error) {
	connConfig, err := ParseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connConfig, stdlib.OptionAfterConnect(registerTypes))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(connectionLifetime)
	pool.SetConnMaxIdleTime(connectionIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's log lines contain bound values. Callers log the returned errors instead.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		QueryFields:            true,
		NowFunc:                GetCurrentTime,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return db, nil
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// GetCurrentTime returns the time in UTC at the millisecond precision of the app's clock.
func GetCurrentTime() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}

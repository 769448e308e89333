// Package migrations holds the numbered SQL migrations and applies them.
package migrations

import (
	"context"
	"database/sql"
	"embed"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

// Files holds the SQL migrations.
//
//go:embed *.sql
var Files embed.FS

const (
	lockRetryIntervalSeconds = 1
	lockRetryCount           = 300
)

// Apply runs the pending migrations under an advisory lock, so that instances
// can start together. It fails if the schema is newer than this binary.
func Apply(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetryIntervalSeconds, lockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	schemaVersion, latestVersion, err := provider.GetVersions(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if schemaVersion > latestVersion {
		return fmt.Errorf("schema version %d is newer than the latest migration %d", schemaVersion, latestVersion)
	}
	return nil
}

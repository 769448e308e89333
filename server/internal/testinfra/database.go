// Package testinfra provides what the server depends on, on loopback, for tests and benchmarks.
package testinfra

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"os/user"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib" // Registers the "pgx" driver.
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"throughline/server/migrations"
)

// GetRedisURL returns REDIS_URL, or the address of a local Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379/0")
}

// CreateDatabase returns the URL of a new migrated database, which is dropped if the test passes.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	return pgtestdb.Custom(tb, readServerConfig(tb), migrator{}).URL()
}

// CreateEmptyDatabase is CreateDatabase without migrations.
func CreateEmptyDatabase(tb testing.TB) string {
	tb.Helper()
	return pgtestdb.Custom(tb, readServerConfig(tb), pgtestdb.NoopMigrator{}).URL()
}

// OpenDatabase returns a pool that closes when the test ends.
func OpenDatabase(tb testing.TB, databaseURL string) *sql.DB {
	tb.Helper()
	pool, err := sql.Open("pgx", databaseURL)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, pool.Close()) })
	return pool
}

// ForceCheckpoint flushes PostgreSQL's dirty pages, so that a bulk load does not slow the measurement after it.
func ForceCheckpoint(tb testing.TB) {
	tb.Helper()
	_, err := OpenDatabase(tb, readServerConfig(tb).URL()).Exec("CHECKPOINT")
	require.NoError(tb, err)
}

// readServerConfig takes the host and the credentials from DATABASE_URL, and never opens the database that it names.
func readServerConfig(tb testing.TB) pgtestdb.Config {
	tb.Helper()
	systemUser, err := user.Current()
	require.NoError(tb, err)
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://127.0.0.1:5432"))
	require.NoError(tb, err)
	password, _ := serverURL.User.Password()
	return pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      cmp.Or(serverURL.User.Username(), systemUser.Username),
		Password:                  password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, pool)
}

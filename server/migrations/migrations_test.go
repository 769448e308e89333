package migrations_test

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"throughline/server/internal/testinfra"
	"throughline/server/migrations"
)

func TestInstancesThatStartTogetherMigrateOnce(t *testing.T) {
	t.Parallel()
	databaseURL := testinfra.CreateEmptyDatabase(t)
	var group errgroup.Group

	for range 3 {
		pool := testinfra.OpenDatabase(t, databaseURL)
		group.Go(func() error { return migrations.Apply(t.Context(), pool) })
	}

	require.NoError(t, group.Wait())
	var rowCount int
	row := testinfra.OpenDatabase(t, databaseURL).QueryRow("SELECT count(*) FROM goose_db_version WHERE version_id = 1")
	require.NoError(t, row.Scan(&rowCount))
	assert.Equal(t, 1, rowCount)
}

func TestNewerSchemaIsRefused(t *testing.T) {
	t.Parallel()
	pool := testinfra.OpenDatabase(t, testinfra.CreateDatabase(t))
	_, err := pool.Exec("INSERT INTO goose_db_version (version_id, is_applied) VALUES (9999, true)")
	require.NoError(t, err)

	assert.ErrorContains(t, migrations.Apply(t.Context(), pool), "schema version 9999 is newer")
}

func TestMigrationsCanBeRolledBackAndAppliedAgain(t *testing.T) {
	t.Parallel()
	pool := testinfra.OpenDatabase(t, testinfra.CreateDatabase(t))
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)

	_, err = provider.DownTo(t.Context(), 0)

	require.NoError(t, err)
	assert.NoError(t, migrations.Apply(t.Context(), pool))
}

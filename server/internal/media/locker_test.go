package media

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	tusd "github.com/tus/tusd/v2/pkg/handler"

	"throughline/server/internal/database"
	"throughline/server/internal/testinfra"
)

func createLockers(t *testing.T) (first, second *Locker) {
	t.Helper()
	t.Parallel()
	connConfig, err := database.ParseURL(testinfra.CreateEmptyDatabase(t))
	require.NoError(t, err)
	first, second = NewLocker(connConfig), NewLocker(connConfig)
	t.Cleanup(first.Close)
	t.Cleanup(second.Close)
	return first, second
}

// acquireLock takes a lock whose holder never yields it on request.
func acquireLock(t *testing.T, locker *Locker, uploadID string, timeout time.Duration) (tusd.Lock, error) {
	t.Helper()
	lock, err := locker.NewLock(uploadID)
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), timeout)
	defer cancel()
	return lock, lock.Lock(ctx, func() {})
}

func TestHeldLockExcludesBothInstances(t *testing.T) {
	first, second := createLockers(t)
	_, err := acquireLock(t, first, "upload", time.Minute)
	require.NoError(t, err)

	for _, locker := range []*Locker{first, second} {
		_, err = acquireLock(t, locker, "upload", 200*time.Millisecond)

		assert.ErrorIs(t, err, tusd.ErrLockTimeout)
	}
}

func TestReleasedLockPassesToAnotherInstance(t *testing.T) {
	first, second := createLockers(t)
	lock, err := acquireLock(t, first, "upload", time.Minute)
	require.NoError(t, err)
	require.NoError(t, lock.Unlock())

	_, err = acquireLock(t, second, "upload", time.Minute)

	assert.NoError(t, err)
}

func TestDifferentUploadsDoNotBlockEachOther(t *testing.T) {
	first, second := createLockers(t)
	_, err := acquireLock(t, first, "one", time.Minute)
	require.NoError(t, err)

	_, err = acquireLock(t, second, "another", time.Minute)

	assert.NoError(t, err)
}

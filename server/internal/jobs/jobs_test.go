package jobs

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"throughline/server/internal/testinfra"
)

// startCountingJob runs a job every second that counts its runs, and calls onFirstRun in the first.
func startCountingJob(t *testing.T, redisURL string, onFirstRun func()) *atomic.Int64 {
	t.Helper()
	var runCount atomic.Int64
	job := Job{Name: "count", Schedule: "@every 1s", Run: func(context.Context) error {
		if runCount.Load() == 0 {
			onFirstRun()
		}
		runCount.Add(1)
		return nil
	}}
	queue := "test:" + uuid.NewString()
	runner, err := NewRunner(redisURL, queue, []Job{job}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	runErr := make(chan error)
	go func() { runErr <- runner.Run(t.Context()) }()
	t.Cleanup(func() {
		assert.NoError(t, <-runErr)
		inspector := asynq.NewInspector(runner.redisOptions)
		assert.NoError(t, errors.Join(inspector.DeleteQueue(queue, true), inspector.Close()))
	})
	return &runCount
}

func waitForRunCount(t *testing.T, runCount *atomic.Int64, expected int64) {
	t.Helper()
	require.Eventually(t, func() bool { return runCount.Load() >= expected }, time.Minute, 20*time.Millisecond)
}

func TestJobRunsRepeatedlyOnItsSchedule(t *testing.T) {
	t.Parallel()

	waitForRunCount(t, startCountingJob(t, testinfra.GetRedisURL(), func() {}), 2)
}

func TestJobStartsOnceRedisBecomesReachable(t *testing.T) {
	t.Parallel()
	proxy := testinfra.StartProxy(t, testinfra.GetRedisURL())
	proxy.SetDown(true)
	runCount := startCountingJob(t, proxy.URL, func() {})
	require.Never(t, func() bool { return runCount.Load() > 0 }, 2*time.Second, 100*time.Millisecond)

	proxy.SetDown(false)

	waitForRunCount(t, runCount, 1)
}

func TestJobResumesAfterARedisOutage(t *testing.T) {
	t.Parallel()
	proxy := testinfra.StartProxy(t, testinfra.GetRedisURL())
	runCount := startCountingJob(t, proxy.URL, func() { proxy.SetDown(true) })
	waitForRunCount(t, runCount, 1)
	require.Never(t, func() bool { return runCount.Load() > 1 }, 2*time.Second, 100*time.Millisecond)

	proxy.SetDown(false)

	waitForRunCount(t, runCount, 2)
}

func TestRedisURLWithAPasswordIsNotEchoed(t *testing.T) {
	_, err := NewRunner("http://:secret@127.0.0.1", "queue", nil, slog.Default())

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "secret")
}

package jobs

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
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
		deleteQueue(t, runner, queue)
	})
	return &runCount
}

// deleteQueue removes the keys directly, since asynq refuses to delete a queue with an interrupted task.
func deleteQueue(t *testing.T, runner *Runner, queue string) {
	t.Helper()
	client := runner.redisOptions.MakeRedisClient().(redis.UniversalClient)
	defer client.Close()
	ctx := context.WithoutCancel(t.Context())
	for _, key := range client.Keys(ctx, "asynq:{"+queue+"}:*").Val() {
		require.NoError(t, client.Del(ctx, key).Err())
	}
	require.NoError(t, client.SRem(ctx, "asynq:queues", queue).Err())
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

// Package jobs runs periodic maintenance through asynq. All instances share one queue.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	pingTimeout     = 2 * time.Second
	retryDelay      = 5 * time.Second
	shutdownTimeout = 5 * time.Second
	jobTimeout      = 30 * time.Minute
	// Every instance enqueues each job at the same moment, and the copies are dropped.
	// A failed or interrupted run blocks its job for this long, so it covers only clock skew.
	uniquenessTTL = 10 * time.Second
	concurrency   = 2
)

// Job is an idempotent task with a cron schedule in UTC.
type Job struct {
	Name     string
	Schedule string
	Run      func(ctx context.Context) error
}

// Runner schedules and executes jobs while Redis is reachable.
type Runner struct {
	redisOptions asynq.RedisConnOpt
	queue        string
	jobs         []Job
	logger       *slog.Logger
}

// NewRunner parses redisURL without connecting. Runners with the same queue share the work.
func NewRunner(redisURL, queue string, jobs []Job, logger *slog.Logger) (*Runner, error) {
	redisOptions, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The value can contain a password, so the message omits it.
		return nil, errors.New("REDIS_URL is not a redis://, rediss://, redis-socket:// or redis-sentinel:// URL")
	}
	return &Runner{redisOptions: redisOptions, queue: queue, jobs: jobs, logger: logger}, nil
}

// Run works until ctx ends. It waits for Redis first; asynq reconnects by itself after that.
func (r *Runner) Run(ctx context.Context) error {
	client := r.redisOptions.MakeRedisClient().(redis.UniversalClient)
	defer client.Close()
	health := &healthLog{logger: r.logger}
	if !waitForRedis(ctx, client, health) {
		return nil
	}

	scheduler := asynq.NewSchedulerFromRedisClient(client, &asynq.SchedulerOpts{Logger: debugLogger{r.logger}})
	mux := asynq.NewServeMux()
	for _, job := range r.jobs {
		mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
		// The next scheduled run is the retry.
		task := asynq.NewTask(job.Name, nil, asynq.Queue(r.queue), asynq.MaxRetry(0), asynq.Timeout(jobTimeout), asynq.Unique(uniquenessTTL))
		if _, err := scheduler.Register(job.Schedule, task); err != nil {
			return fmt.Errorf("schedule job %s at %q: %w", job.Name, job.Schedule, err)
		}
	}
	server := asynq.NewServerFromRedisClient(client, asynq.Config{
		Concurrency:     concurrency,
		Queues:          map[string]int{r.queue: 1},
		ShutdownTimeout: shutdownTimeout,
		Logger:          debugLogger{r.logger},
		HealthCheckFunc: health.recordResult,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			r.logger.Error("job failed", "job", task.Type(), "error", err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

// waitForRedis returns false if ctx ends first.
func waitForRedis(ctx context.Context, client redis.UniversalClient, health *healthLog) bool {
	for {
		pingCtx, cancel := context.WithTimeout(ctx, pingTimeout)
		err := client.Ping(pingCtx).Err()
		cancel()
		if ctx.Err() != nil {
			return false
		}
		health.recordResult(err)
		if err == nil {
			return true
		}
		select {
		case <-ctx.Done():
			return false
		case <-time.After(retryDelay):
		}
	}
}

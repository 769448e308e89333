// Package ratelimit counts requests in PostgreSQL, so that all instances share each limit.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

const window = time.Hour

// Limiter allows a fixed number of requests per subject in the hour after its first request.
type Limiter struct {
	db    *gorm.DB
	name  string
	limit int
}

// NewLimiter returns a Limiter whose counters are separate from those with another name.
func NewLimiter(db *gorm.DB, name string, limit int) *Limiter {
	return &Limiter{db: db, name: name, limit: limit}
}

// CountRequest records one request and returns a rate_limited problem if it exceeds the limit.
func (l *Limiter) CountRequest(ctx context.Context, subject string) error {
	var counter struct {
		RequestCount     int
		RemainingSeconds int
	}
	err := l.db.WithContext(ctx).Raw(`
		INSERT INTO rate_limits AS stored (key, request_count, expires_at)
		VALUES (?, 1, now() + make_interval(secs => ?))
		ON CONFLICT (key) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at <= now() THEN 1 ELSE stored.request_count + 1 END,
			expires_at = CASE WHEN stored.expires_at <= now() THEN excluded.expires_at ELSE stored.expires_at END
		RETURNING request_count, ceil(extract(epoch FROM expires_at - now()))::integer AS remaining_seconds`,
		l.name+":"+subject, window.Seconds()).Scan(&counter).Error
	if err != nil {
		return fmt.Errorf("count %s request: %w", l.name, err)
	}
	if counter.RequestCount <= l.limit {
		return nil
	}
	refusal := problem.New(api.ProblemCodeRateLimited, "the %s limit of %d requests per hour is exceeded", l.name, l.limit)
	refusal.RetryAfter = time.Duration(counter.RemainingSeconds) * time.Second
	return refusal
}

// DeleteExpiredCounters removes the counters whose window has ended.
func DeleteExpiredCounters(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= now()").Error
}

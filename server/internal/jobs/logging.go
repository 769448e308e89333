package jobs

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

// RedirectRedisLog sends go-redis's process-wide log to logger. Call it once, before any Runner runs.
func RedirectRedisLog(logger *slog.Logger) {
	redis.SetLogger(debugLogger{logger})
}

// healthLog writes one line when Redis becomes unreachable and one when it returns.
type healthLog struct {
	logger *slog.Logger
	isDown bool
}

func (h *healthLog) recordResult(err error) {
	switch {
	case err != nil && !h.isDown:
		h.logger.Warn("background jobs are paused: Redis is unreachable", "error", err)
	case err == nil && h.isDown:
		h.logger.Info("background jobs have resumed")
	}
	h.isDown = err != nil
}

// debugLogger demotes the libraries' messages, which repeat every few seconds during an outage.
type debugLogger struct {
	logger *slog.Logger
}

func (l debugLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l debugLogger) Info(arguments ...any)  { l.Debug(arguments...) }
func (l debugLogger) Warn(arguments ...any)  { l.Debug(arguments...) }
func (l debugLogger) Error(arguments ...any) { l.Debug(arguments...) }
func (l debugLogger) Fatal(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }

func (l debugLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, arguments...))
}

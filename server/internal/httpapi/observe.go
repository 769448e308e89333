package httpapi

import (
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"throughline/server/api"
)

// observeRequests logs and measures each request. It records the route's
// template and never the URL, whose query can hold a token or a signature.
func observeRequests(logger *slog.Logger, registry prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
		Name: "throughline_http_request_duration_seconds",
		Help: "Duration of HTTP requests by route and status.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		duration, status := time.Since(startedAt), c.Writer.Status()

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())

		attributes := []slog.Attr{
			slog.String("route", route),
			slog.Int("status", status),
			slog.Float64("durationMs", float64(duration.Microseconds())/1000),
		}
		if userID, isSignedIn := c.Get(userIDKey); isSignedIn {
			attributes = append(attributes, slog.Any("userId", userID))
		}
		if code, hasProblem := c.Value(problemCodeKey).(api.ProblemCode); hasProblem {
			attributes = append(attributes, slog.String("problem", string(code)))
		}
		if err := c.Errors.Last(); err != nil {
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		level := slog.LevelInfo
		if isAbandoned := c.Request.Context().Err() != nil; status >= http.StatusInternalServerError && !isAbandoned {
			level = slog.LevelError
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

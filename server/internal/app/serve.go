package app

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"throughline/server/internal/database"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
	shutdownTimeout   = 15 * time.Second
)

// Serve runs the instance until ctx ends, then lets requests in progress finish
// and releases every resource. A nil metricsListener turns metrics off.
func (a *App) Serve(ctx context.Context, apiListener, metricsListener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	// Notifications outlive the API, because their end interrupts uploads and closes sockets.
	notificationCtx, stopNotifications := context.WithCancel(context.WithoutCancel(ctx))
	defer stopNotifications()
	group.Go(func() error {
		defer stopNotifications()
		return a.serveHTTP(ctx, apiListener, a.Router)
	})
	group.Go(func() error {
		a.listener.Run(notificationCtx)
		return nil
	})
	group.Go(func() error { return a.jobRunner.Run(ctx) })
	if metricsListener != nil {
		mux := http.NewServeMux()
		mux.Handle("GET /metrics", promhttp.HandlerFor(a.registry, promhttp.HandlerOpts{}))
		group.Go(func() error { return a.serveHTTP(ctx, metricsListener, mux) })
	}
	err := group.Wait()
	a.locker.Close()
	// Closing fails for connections that an outage has broken, which must not fail the shutdown.
	if closeErr := database.Close(a.DB); closeErr != nil {
		a.logger.Warn("close database connections", "error", closeErr)
	}
	return err
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	select {
	case err := <-serveErr:
		return err
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		// Only transfers last this long, and clients resume them.
		a.logger.Warn("closing connections that outlasted the shutdown timeout", "timeout", shutdownTimeout.String())
		return server.Close()
	}
	return nil
}

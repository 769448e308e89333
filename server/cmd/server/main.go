// Command server runs the Throughline API. Its settings are environment variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"throughline/server/internal/app"
	"throughline/server/internal/config"
	"throughline/server/internal/jobs"
	"throughline/server/internal/media/storage"
)

// The live heap is a few megabytes, so at Go's default of 100 the collector runs many times a second.
const defaultGCPercent = 300

func main() {
	var level slog.LevelVar
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: &level}))
	if err := runServer(logger, &level); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger, level *slog.LevelVar) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.LoadServer(os.Environ())
	if err != nil {
		return err
	}
	level.Set(settings.LogLevel)
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	jobs.RedirectRedisLog(logger)

	apiListener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS %s: %w", settings.ListenAddress, err)
	}
	var metricsListener net.Listener
	if settings.MetricsAddress != "" {
		if metricsListener, err = net.Listen("tcp", settings.MetricsAddress); err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS %s: %w", settings.MetricsAddress, err)
		}
	}
	store, err := storage.Open(ctx, settings.Storage)
	if err != nil {
		return err
	}
	instance, err := app.New(ctx, settings, store, logger)
	if err != nil {
		return err
	}
	logger.Info("server started", "address", apiListener.Addr().String())
	return instance.Serve(ctx, apiListener, metricsListener)
}

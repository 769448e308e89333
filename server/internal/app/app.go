// Package app wires the services together and runs them.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"gorm.io/gorm"

	"throughline/server/internal/account"
	"throughline/server/internal/analysis"
	"throughline/server/internal/annotation"
	"throughline/server/internal/auth"
	"throughline/server/internal/changes"
	"throughline/server/internal/coaching"
	"throughline/server/internal/config"
	"throughline/server/internal/database"
	"throughline/server/internal/events"
	"throughline/server/internal/httpapi"
	"throughline/server/internal/jobs"
	"throughline/server/internal/mail"
	"throughline/server/internal/media"
	"throughline/server/internal/media/storage"
	"throughline/server/internal/moderation"
	"throughline/server/internal/ratelimit"
	"throughline/server/internal/record"
	"throughline/server/internal/review"
	"throughline/server/internal/savedimage"
	"throughline/server/internal/shot"
	"throughline/server/internal/video"
	"throughline/server/migrations"
)

// App is one server instance.
type App struct {
	DB     *gorm.DB
	Router http.Handler
	Jobs   []jobs.Job

	logger    *slog.Logger
	registry  *prometheus.Registry
	hub       *events.Hub
	locker    *media.Locker
	listener  *database.Listener
	jobRunner *jobs.Runner
}

// New connects to PostgreSQL and migrates it. The caller must then call Serve, which releases the connections.
func New(ctx context.Context, settings config.Server, store storage.Storage, logger *slog.Logger) (*App, error) {
	db, err := database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	instance := &App{DB: db, logger: logger, registry: prometheus.NewRegistry(), hub: events.NewHub(logger)}
	if err := instance.initialize(ctx, settings, store); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return instance, nil
}

func (a *App) initialize(ctx context.Context, settings config.Server, store storage.Storage) error {
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	if err := migrations.Apply(ctx, pool); err != nil {
		return err
	}
	a.registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "throughline"),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "throughline_open_sockets", Help: "Open event WebSockets."},
			func() float64 { return float64(a.hub.CountSockets()) }))

	connConfig, err := database.ParseURL(settings.DatabaseURL)
	if err != nil {
		return err
	}
	a.locker = media.NewLocker(connConfig)
	ledger := record.NewLedger(a.DB, settings.Limits.RecordBytes)
	handlers, err := a.buildHandlers(settings, store, ledger)
	if err != nil {
		return err
	}
	if a.Router, err = httpapi.NewRouter(handlers, settings, a.logger, a.registry); err != nil {
		return fmt.Errorf("build router: %w", err)
	}
	a.Jobs = listJobs(handlers, ledger)
	// The queue is named after the database, so that deployments can share one Redis.
	if a.jobRunner, err = jobs.NewRunner(settings.RedisURL, "throughline:"+connConfig.Database, a.Jobs, a.logger); err != nil {
		return err
	}
	subscribers := map[string]database.Subscriber{events.Channel: a.hub, media.UploadReleaseChannel: a.locker}
	a.listener, err = database.NewListener(ctx, connConfig, subscribers, a.logger)
	return err
}

func (a *App) buildHandlers(settings config.Server, store storage.Storage, ledger *record.Ledger) (*httpapi.Handlers, error) {
	sender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	db := a.DB
	files := media.NewFiles(db, store, a.logger)
	uploads, err := media.NewUploads(files, a.locker, settings)
	if err != nil {
		return nil, err
	}
	signer := media.NewSigner(settings.SigningKey, settings.PublicURL)
	accessTokens := auth.NewAccessTokens(settings.SigningKey, settings.AccessTokenTTL)
	feed := &changes.Feed{
		DB:          db,
		Videos:      video.NewService(db, ledger, files, signer),
		Analyses:    analysis.NewService(ledger),
		Annotations: annotation.NewService(db, ledger),
		SavedImages: savedimage.NewService(db, ledger, files, signer),
		Shots:       shot.NewService(db, ledger),
	}
	return &httpapi.Handlers{
		DB:           db,
		AccessTokens: accessTokens,
		Auth:         auth.NewService(db, sender, accessTokens, settings),
		Accounts:     account.NewService(db, files, signer, settings.Limits.StorageBytes),
		Videos:       feed.Videos,
		Analyses:     feed.Analyses,
		Annotations:  feed.Annotations,
		SavedImages:  feed.SavedImages,
		Shots:        feed.Shots,
		Feed:         feed,
		Reviews:      review.NewService(db, files, signer),
		Coaching:     coaching.NewService(db, signer, settings.Limits.LinkRequestsPerUser),
		Moderation:   moderation.NewService(db),
		Files:        files,
		Uploads:      uploads,
		Signer:       signer,
		Hub:          a.hub,
	}, nil
}

func listJobs(handlers *httpapi.Handlers, ledger *record.Ledger) []jobs.Job {
	deleteExpiredCounters := func(ctx context.Context) error { return ratelimit.DeleteExpiredCounters(ctx, handlers.DB) }
	return []jobs.Job{
		{Name: "expire-reviews", Schedule: "*/10 * * * *", Run: handlers.Reviews.ExpireReviews},
		{Name: "purge-files", Schedule: "*/10 * * * *", Run: handlers.Files.PurgeDeletedFiles},
		{Name: "delete-expired-credentials", Schedule: "5 * * * *", Run: handlers.Auth.DeleteExpiredCredentials},
		{Name: "delete-expired-rate-limits", Schedule: "5 * * * *", Run: deleteExpiredCounters},
		{Name: "delete-old-mutations", Schedule: "15 3 * * *", Run: ledger.DeleteOldMutations},
		{Name: "delete-orphaned-files", Schedule: "35 3 * * *", Run: handlers.Files.DeleteOrphanedFiles},
	}
}

// Package testserver runs the real server for tests and benchmarks, and provides its client.
package testserver

import (
	"bytes"
	"context"
	"log/slog"
	"path/filepath"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"throughline/server/internal/app"
	"throughline/server/internal/config"
	"throughline/server/internal/media/storage"
	"throughline/server/internal/testinfra"
)

// SigningKey is the SIGNING_KEY of every test server.
const SigningKey config.SigningKey = "a-signing-key-that-is-only-for-tests"

const (
	waitTimeout  = 60 * time.Second
	pollInterval = 20 * time.Millisecond
)

// Deployment is the state that instances share: a database, storage and a mailbox.
type Deployment struct {
	TB               testing.TB
	DatabaseURL      string
	StorageDirectory string
	Mailbox          *testinfra.Mailbox
	// Storage, if set, replaces the disk storage of in-process instances.
	Storage storage.Storage
}

// Server is one running instance.
type Server struct {
	*Deployment
	URL        string
	MetricsURL string
	// App is nil for an instance in another process.
	App *app.App
	// Stop shuts the instance down gracefully and waits for it. It is idempotent.
	Stop func()

	log logBuffer
}

// Start runs an instance on a new deployment. Each setting has the form NAME=value.
func Start(tb testing.TB, settings ...string) *Server {
	tb.Helper()
	return NewDeployment(tb, testinfra.CreateDatabase(tb)).StartInstance(settings...)
}

// NewDeployment returns a deployment on databaseURL that has no instance yet.
func NewDeployment(tb testing.TB, databaseURL string) *Deployment {
	tb.Helper()
	return &Deployment{TB: tb, DatabaseURL: databaseURL, StorageDirectory: tb.TempDir(), Mailbox: testinfra.StartMailbox(tb)}
}

// BuildEnvironment returns an instance's settings. Redis is unreachable unless
// overrides say otherwise, so that no scheduled job changes a test's data.
func (d *Deployment) BuildEnvironment(address string, overrides ...string) []string {
	return slices.Concat([]string{
		"DATABASE_URL=" + d.DatabaseURL,
		"DATABASE_MAX_CONNECTIONS=6",
		"REDIS_URL=redis-socket://" + filepath.Join(d.StorageDirectory, "absent.sock"),
		"SMTP_URL=smtp://" + d.Mailbox.Address + "?tls=none",
		"MAIL_FROM=Throughline <no-reply@throughline.test>",
		"SIGNING_KEY=" + string(SigningKey),
		"PUBLIC_URL=http://" + address,
		"LISTEN_ADDRESS=" + address,
		"STORAGE_DIRECTORY=" + d.StorageDirectory,
		"AUTH_REQUESTS_PER_ADDRESS=100000",
	}, overrides)
}

// StartInstance runs an instance in this process until the test ends.
func (d *Deployment) StartInstance(overrides ...string) *Server {
	tb := d.TB
	tb.Helper()
	apiListener, metricsListener := testinfra.Listen(tb), testinfra.Listen(tb)
	settings, err := config.LoadServer(d.BuildEnvironment(apiListener.Addr().String(), overrides...))
	require.NoError(tb, err)
	store := d.Storage
	if store == nil {
		store, err = storage.NewDisk(d.StorageDirectory)
		require.NoError(tb, err)
	}
	server := &Server{Deployment: d, URL: settings.PublicURL, MetricsURL: "http://" + metricsListener.Addr().String()}
	server.App, err = app.New(tb.Context(), settings, store, slog.New(slog.NewJSONHandler(&server.log, nil)))
	require.NoError(tb, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveErr := make(chan error)
	go func() { serveErr <- server.App.Serve(ctx, apiListener, metricsListener) }()
	server.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(tb, <-serveErr)
	})
	server.stopAtCleanup()
	return server
}

// GetLog returns what the instance has logged.
func (s *Server) GetLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.content.String()
}

// ExecuteSQL changes the database directly, for example to age a row.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.TB.Helper()
	require.NoError(s.TB, s.App.DB.Exec(statement, arguments...).Error)
}

// CountRows counts the rows of source, a table name with an optional WHERE clause.
func (s *Server) CountRows(source string, arguments ...any) (rowCount int) {
	s.TB.Helper()
	require.NoError(s.TB, s.App.DB.Raw("SELECT count(*) FROM "+source, arguments...).Scan(&rowCount).Error)
	return rowCount
}

// ListStoredFiles returns the paths in the storage directory.
func (s *Server) ListStoredFiles() []string {
	s.TB.Helper()
	paths, err := filepath.Glob(filepath.Join(s.StorageDirectory, "*"))
	require.NoError(s.TB, err)
	return paths
}

// RunJob runs a background job now.
func (s *Server) RunJob(name string) {
	s.TB.Helper()
	for _, job := range s.App.Jobs {
		if job.Name == name {
			require.NoError(s.TB, job.Run(s.TB.Context()))
			return
		}
	}
	s.TB.Fatalf("job %q does not exist", name)
}

// WaitUntil polls condition, and fails the test if it stays false.
func WaitUntil(tb testing.TB, condition func() bool) {
	tb.Helper()
	require.Eventually(tb, condition, waitTimeout, pollInterval)
}

func (s *Server) stopAtCleanup() {
	s.TB.Cleanup(func() {
		// Shutdown waits for a connection that was opened and never used.
		httpClient.CloseIdleConnections()
		s.Stop()
		if s.TB.Failed() {
			s.TB.Log(s.GetLog())
		}
	})
}

type logBuffer struct {
	mutex   sync.Mutex
	content bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(line)
}

package apitest

import (
	"bytes"
	"io"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"throughline/server/internal/testinfra"
	"throughline/server/internal/testserver"
)

var jsonHeaders = headers{"Content-Type": "application/json"}

func TestLogContainsNoSecret(t *testing.T) {
	server := startServer(t)
	learner := server.SignIn(email)
	mediaURL := learner.CreateVideo(nil).RemoteURL
	_, signature, _ := strings.Cut(mediaURL, "signature=")
	learner.Get(mediaURL).RequireStatus(200)
	refreshTokens(server, learner.RefreshToken).RequireStatus(200)
	require.NoError(t, learner.OpenSocket().Conn.Close())

	testserver.WaitUntil(t, func() bool { return strings.Contains(server.GetLog(), `"route":"GET /ws","status":101`) })

	for _, secret := range []string{learner.AccessToken, learner.RefreshToken, signature, email} {
		assert.NotContains(t, server.GetLog(), secret)
	}
	assert.NotRegexp(t, `[" ]`+server.Mailbox.GetCode(email)+`\b`, server.GetLog())
}

func TestMetricsAreServedOnlyOnTheirOwnPort(t *testing.T) {
	server := startServer(t)
	visitor := server.NewVisitor()
	visitor.Get("/videos").RequireStatus(200)

	visitor.Get("/metrics").RequireProblem(404, "not_found")
	metrics := string(visitor.Get(server.MetricsURL + "/metrics").Body)

	assert.Contains(t, metrics, `throughline_http_request_duration_seconds_count{route="GET /videos",status="200"} 1`)
}

func TestUnsupportedMethodIsAProblem(t *testing.T) {
	startServer(t).NewVisitor().Delete("/videos").RequireProblem(405, "method_not_allowed")
}

func TestMalformedBodiesAreRefused(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	for _, body := range []string{"", "{", "[]", "null", strings.Repeat("[", 100_000)} {
		learner.SendBytes("PATCH", "/me", jsonHeaders, []byte(body)).RequireProblem(400, "invalid_request")
	}
}

func TestMalformedIDIsRefused(t *testing.T) {
	startServer(t).NewVisitor().Get("/videos/42").RequireProblem(400, "invalid_request")
}

func TestAnonymousBodyIsLimitedTo4KiB(t *testing.T) {
	startServer(t).NewVisitor().SendBytes("POST", "/auth/code", jsonHeaders, make([]byte, 4097)).RequireProblem(413, "body_too_large")
}

func TestBodyOfUnknownLengthIsLimitedTo4MiB(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	response, err := learner.Stream("PATCH", "/me", jsonHeaders, io.MultiReader(bytes.NewReader(make([]byte, 4<<20+1))))

	require.NoError(t, err)
	response.RequireProblem(413, "body_too_large")
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	server := startServer(t, "CORS_ORIGINS=http://preview.test")
	getAllowedOrigin := func(server *testserver.Server, origin string) string {
		preflight := headers{"Origin": origin, "Access-Control-Request-Method": "PATCH"}
		return server.NewVisitor().SendBytes("OPTIONS", "/uploads/any", preflight, nil).Header.Get("Access-Control-Allow-Origin")
	}

	assert.Equal(t, "http://preview.test", getAllowedOrigin(server, "http://preview.test"))
	assert.Empty(t, getAllowedOrigin(server, "http://other.test"))
	assert.Empty(t, getAllowedOrigin(server.StartInstance(), "http://preview.test"))
}

func TestQueryCountDoesNotGrowWithTheRowCount(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	var queryCount atomic.Int64
	countQuery := func(*gorm.DB) { queryCount.Add(1) }
	require.NoError(t, server.App.DB.Callback().Query().Register("count", countQuery))
	require.NoError(t, server.App.DB.Callback().Row().Register("count", countQuery))
	addRowsAndCountQueries := func(rowCount int) int64 {
		for range rowCount {
			otherCoach := server.SignUpCoach()
			otherCoach.CreateVideo(object{"isPublic": true})
			requestCoach(learner, otherCoach)
			createPublicReview(learner, coach)
			learner.CreateVideo(nil)
			putSession(learner, uuid.New(), earlierTime, "driver").RequireStatus(200)
		}
		queryCount.Store(0)
		for _, path := range []string{"/videos", "/reviews", "/coach-links", "/coaches", "/coaches/" + coach.User.ID.String(), "/shot-sessions", "/changes"} {
			learner.Get(path).RequireStatus(200)
		}
		return queryCount.Load()
	}

	countWithOneRow := addRowsAndCountQueries(1)

	assert.Positive(t, countWithOneRow)
	assert.Equal(t, countWithOneRow, addRowsAndCountQueries(3))
}

func TestShutdownLetsARequestFinish(t *testing.T) {
	server := startServer(t)
	learner, content := server.SignUpLearner(), createLargeVideo(t, 1<<17)
	uploadID := learner.CreateUpload(len(content))
	body := startStalledChunk(t, server, learner, uploadID, content[:1<<16])

	go server.Stop()
	testserver.WaitUntil(t, func() bool {
		_, err := learner.Stream("GET", "/healthz", nil, nil)
		return err != nil
	})
	_, err := body.Write(content[1<<16:])
	require.NoError(t, err)
	require.NoError(t, body.Close())
	server.Stop()

	assert.Equal(t, len(content), learner.UseServer(server.StartInstance()).GetUploadOffset(uploadID))
}

func startBehindDatabaseProxy(t *testing.T) (*testserver.Server, *testinfra.Proxy) {
	t.Helper()
	t.Parallel()
	proxy := testinfra.StartProxy(t, testinfra.CreateDatabase(t))
	return testserver.NewDeployment(t, proxy.URL).StartInstance(), proxy
}

func TestDatabaseOutageGivesRetryableErrors(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)
	learner := server.SignUpLearner()
	uploadID := learner.CreateUpload(10)

	proxy.SetDown(true)

	for _, response := range []testserver.Response{
		learner.Get("/videos"),
		learner.PutAnnotation(uuid.New(), nil),
		learner.RequestUpload(10),
		learner.AppendChunk(uploadID, 0, []byte("a")),
		refreshTokens(server, learner.RefreshToken),
	} {
		response.RequireProblem(503, "service_unavailable")
		assert.Equal(t, "2", response.Header.Get("Retry-After"))
	}
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)

	proxy.SetDown(true)

	server.NewVisitor().Get("/readyz").RequireProblem(503, "service_unavailable")
	server.NewVisitor().Get("/healthz").RequireStatus(204)
}

func TestDatabaseOutageClosesSocketsSoThatClientsRefetch(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)
	socket := server.SignUpLearner().OpenSocket()

	proxy.SetDown(true)

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestUploadsAndEventsRecoverAfterADatabaseOutage(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)
	learner, coach := server.SignUpLearner(), server.SignUpCoach()
	learner.UploadFixture("swing.mp4")
	proxy.SetDown(true)
	learner.Get("/readyz").RequireStatus(503)

	proxy.SetDown(false)
	testserver.WaitUntil(t, func() bool {
		return strings.Contains(server.GetLog(), "notification connection restored") && learner.Get("/readyz").Status == 204
	})

	socket := coach.OpenSocket()
	assert.Equal(t, learner.SubmitReview(coach, nil).ID, socket.ReadEvent().ID)
}

func TestAPIKeepsServingWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	proxy := testinfra.StartProxy(t, testinfra.GetRedisURL())
	proxy.SetDown(true)
	server := testserver.Start(t, "REDIS_URL="+proxy.URL)

	testserver.WaitUntil(t, func() bool { return strings.Contains(server.GetLog(), "background jobs are paused") })

	server.NewVisitor().Get("/readyz").RequireStatus(204)
	assert.EqualValues(t, "pending", server.SignUpLearner().SubmitReview(server.SignUpCoach(), nil).State)
}

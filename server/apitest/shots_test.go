package apitest

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"throughline/server/api"
	"throughline/server/internal/testserver"
)

func putSession(client *testserver.Client, id uuid.UUID, startedAt string, clubs ...string) testserver.Response {
	return client.SendJSON("PUT", "/shot-sessions/"+id.String(), testserver.NewSessionUpdate(startedAt, mapItems(clubs, testserver.NewShot)...))
}

func listSessions(client *testserver.Client, query string) []api.ShotSession {
	return decode[api.ShotSessionPage](client.Get("/shot-sessions" + query)).Items
}

func getClubs(session api.ShotSession) []string {
	return mapItems(session.Shots, func(shot api.Shot) string { return shot.Club })
}

func TestMissingShotValueStaysNullAndZeroStaysZero(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	body := testserver.NewSessionUpdate(earlierTime, testserver.Merge(testserver.NewShot("driver"), object{"spinAxisDeg": 0}))
	learner.SendJSON("PUT", "/shot-sessions/"+uuid.NewString(), body).RequireStatus(200)

	shot := listSessions(learner, "")[0].Shots[0]

	assert.Equal(t, []*float64{new(140.5), new(0.0), nil}, []*float64{shot.CarryM, shot.SpinAxisDeg, shot.SpinRpm})
}

func TestWritingASessionReplacesItsShots(t *testing.T) {
	learner, id := startServer(t).SignUpLearner(), uuid.New()
	putSession(learner, id, earlierTime, "driver", "iron7", "wedge").RequireStatus(200)

	putSession(learner, id, earlierTime, "wedge", "driver").RequireStatus(200)

	assert.Equal(t, []string{"wedge", "driver"}, getClubs(listSessions(learner, "")[0]))
}

func TestStaleSessionWriteReturnsTheStoredShots(t *testing.T) {
	learner, id := startServer(t).SignUpLearner(), uuid.New()
	putSession(learner, id, earlierTime, "driver").RequireStatus(200)
	stale := testserver.Merge(testserver.NewSessionUpdate(earlierTime), object{"updatedAt": earlierTime})

	returned := decode[api.ShotSession](learner.SendJSON("PUT", "/shot-sessions/"+id.String(), stale))

	assert.Equal(t, []string{"driver"}, getClubs(returned))
}

func TestSessionHoldsAtMost2000Shots(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	putSession(learner, uuid.New(), earlierTime, slices.Repeat([]string{"driver"}, 2000)...).RequireStatus(200)
	putSession(learner, uuid.New(), earlierTime, slices.Repeat([]string{"driver"}, 2001)...).RequireProblem(400, "invalid_request")
}

func TestSessionsFilterByDate(t *testing.T) {
	learner, mayID := startServer(t).SignUpLearner(), uuid.New()
	putSession(learner, uuid.New(), "2026-04-30T23:59:59Z").RequireStatus(200)
	putSession(learner, mayID, "2026-05-01T00:00:00Z").RequireStatus(200)
	putSession(learner, uuid.New(), "2026-06-01T00:00:00Z").RequireStatus(200)

	sessions := listSessions(learner, "?from=2026-05-01T00:00:00Z&to=2026-06-01T00:00:00Z")

	assert.Equal(t, []uuid.UUID{mayID}, mapItems(sessions, func(session api.ShotSession) uuid.UUID { return session.ID }))
}

func TestSessionsFilterByClub(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	putSession(learner, uuid.New(), earlierTime, "driver").RequireStatus(200)
	putSession(learner, uuid.New(), earlierTime, "iron7", "wedge").RequireStatus(200)

	assert.Equal(t, [][]string{{"iron7", "wedge"}}, mapItems(listSessions(learner, "?club=wedge"), getClubs))
}

func TestDeletingASessionDeletesItsShots(t *testing.T) {
	server, id := startServer(t), uuid.New()
	learner := server.SignUpLearner()
	putSession(learner, id, earlierTime, "driver", "wedge").RequireStatus(200)

	learner.Delete("/shot-sessions/" + id.String()).RequireStatus(204)

	assert.Zero(t, server.CountRows("shots"))
}

func TestMonitorSettingsKeepTheLatestWrite(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	for _, update := range []object{{"altitudeM": 900, "updatedAt": earlierTime}, {"altitudeM": 0}, {"altitudeM": 50, "updatedAt": laterTime}} {
		learner.SendJSON("PUT", "/monitor-settings", testserver.NewSettingsUpdate(update)).RequireStatus(200)
	}

	assert.Zero(t, decode[api.MonitorSettings](learner.Get("/monitor-settings")).AltitudeM)
}

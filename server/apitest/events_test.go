package apitest

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"throughline/server/api"
)

func TestReviewEventsReachBothParticipants(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	learnerSocket, coachSocket := learner.OpenSocket(), coach.OpenSocket()

	id := learner.SubmitReview(coach, nil).ID
	coach.CompleteReview(id, nil).RequireStatus(200)

	expected := []api.Event{{Type: "review.created", ID: id}, {Type: "review.updated", ID: id}}
	assert.Equal(t, expected, []api.Event{learnerSocket.ReadEvent(), learnerSocket.ReadEvent()})
	assert.Equal(t, expected, []api.Event{coachSocket.ReadEvent(), coachSocket.ReadEvent()})
}

func TestEventReachesASocketOnAnotherInstance(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	socket := coach.UseServer(server.StartInstance()).OpenSocket()

	link := requestCoach(learner, coach)

	assert.Equal(t, api.Event{Type: "coachlink.requested", ID: link.ID}, socket.ReadEvent())
}

// Events arrive in commit order, so the tests below prove an absence by reading a later event first.

func TestEventDoesNotReachAnotherUser(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	otherCoach := server.SignUpCoach()
	socket := otherCoach.OpenSocket()

	learner.SubmitReview(coach, nil)

	assert.Equal(t, requestCoach(learner, otherCoach).ID, socket.ReadEvent().ID)
}

func TestRolledBackTransactionSendsNoEvent(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	socket := coach.OpenSocket()
	server.ExecuteSQL("CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE division_by_zero; END'")
	server.ExecuteSQL("CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON reviews INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()")

	learner.SendJSON("POST", "/reviews", learner.PrepareReview(coach, nil)).RequireProblem(500, "internal_error")

	assert.Equal(t, requestCoach(learner, coach).ID, socket.ReadEvent().ID)
}

func TestRepeatedRequestSendsOneEvent(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	socket := coach.OpenSocket()

	requestCoach(learner, coach)
	setLinkState(coach, requestCoach(learner, coach), "active").RequireStatus(200)

	assert.Equal(t, []api.EventType{"coachlink.requested", "coachlink.updated"}, []api.EventType{socket.ReadEvent().Type, socket.ReadEvent().Type})
}

func TestSocketClosesWhenItsTokenExpires(t *testing.T) {
	socket := startServer(t, "ACCESS_TOKEN_TTL=4s").SignIn(email).OpenSocket()

	assert.Equal(t, 4401, socket.ReadCloseCode())
}

func TestShutdownTellsSocketsToReconnect(t *testing.T) {
	server := startServer(t)
	socket := server.SignUpLearner().OpenSocket()

	server.Stop()

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

package apitest

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"throughline/server/api"
	"throughline/server/internal/testserver"
)

func signUpPrivateCoach(server *testserver.Server) *testserver.Client {
	return server.SignUp(object{"role": "coach", "nickname": "Casey Private"})
}

func requestCoach(learner, coach *testserver.Client) api.CoachLink {
	return decode[api.CoachLink](learner.SendJSON("POST", "/coach-links", object{"coachId": coach.User.ID}))
}

func addStudent(coach, learner *testserver.Client) api.CoachLink {
	return decode[api.CoachLink](coach.SendJSON("POST", "/coach-links", object{"learnerCode": learner.User.LearnerCode}))
}

func setLinkState(client *testserver.Client, link api.CoachLink, state string) testserver.Response {
	return client.SendJSON("PATCH", "/coach-links/"+link.ID.String(), object{"state": state})
}

func listLinkStates(client *testserver.Client) []api.CoachLinkState {
	return mapItems(decode[api.CoachLinkPage](client.Get("/coach-links")).Items, func(link api.CoachLink) api.CoachLinkState { return link.State })
}

func getCoachPage(viewer, coach *testserver.Client) api.CoachPage {
	return decode[api.CoachPage](viewer.Get("/coaches/" + coach.User.ID.String()))
}

func TestCoachAcceptsARequest(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)

	setLinkState(coach, requestCoach(learner, coach), "active").RequireStatus(200)

	assert.Equal(t, []api.CoachLinkState{"active"}, listLinkStates(learner))
}

func TestLearnerCannotAcceptTheirOwnRequest(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)

	setLinkState(learner, requestCoach(learner, coach), "active").RequireProblem(409, "invalid_link_transition")
}

func TestRemovedLinkCannotBeAccepted(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	link := requestCoach(learner, coach)
	setLinkState(learner, link, "removed").RequireStatus(200)

	setLinkState(coach, link, "active").RequireProblem(409, "invalid_link_transition")
}

func TestRemovedLinkCanBeRequestedAgain(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	setLinkState(coach, requestCoach(learner, coach), "removed").RequireStatus(200)

	requestCoach(learner, coach)

	assert.Equal(t, []api.CoachLinkState{"requested"}, listLinkStates(coach))
}

func TestRequestDoesNotDemoteAnActiveLink(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	addStudent(coach, learner)

	assert.Equal(t, api.CoachLinkStateActive, requestCoach(learner, coach).State)
}

func TestLearnerCodeIgnoresCaseSpacesAndDashes(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	code := strings.ToLower(*learner.User.LearnerCode)

	link := decode[api.CoachLink](coach.SendJSON("POST", "/coach-links", object{"learnerCode": " " + code[:4] + " - " + code[4:]}))

	assert.Equal(t, learner.User.ID, link.Learner.ID)
	assert.Equal(t, api.CoachLinkStateActive, link.State)
}

func TestGuessingLearnerCodesIsRateLimited(t *testing.T) {
	coach := startServer(t, "LINK_REQUESTS_PER_USER=1").SignUpCoach()

	coach.SendJSON("POST", "/coach-links", object{"learnerCode": "00000000"}).RequireProblem(404, "learner_code_not_found")
	coach.SendJSON("POST", "/coach-links", object{"learnerCode": "00000001"}).RequireProblem(429, "rate_limited")
}

func TestLinkListPutsRequestsFirstAndOmitsRemovedLinks(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	requestCoach(learner, coach)
	addStudent(coach, server.SignUpLearner())
	setLinkState(coach, addStudent(coach, server.SignUpLearner()), "removed").RequireStatus(200)

	assert.Equal(t, []api.CoachLinkState{"requested", "active"}, listLinkStates(coach))
}

func TestCoachSearchFindsOnlyPublicCoaches(t *testing.T) {
	server := startServer(t)
	server.SignUpCoach()
	signUpPrivateCoach(server)
	server.SignUp(object{"role": "coach", "nickname": "Morgan", "isPublicProfile": true})
	server.SignUp(object{"role": "learner", "nickname": "Casey Learner"})

	page := decode[api.CoachSearchPage](server.NewVisitor().Get("/coaches?query=cas"))

	assert.Equal(t, []string{"Casey"}, mapItems(page.Items, func(coach api.Coach) string { return coach.Nickname }))
}

func TestCoachPageListsTeachingVideosAndPublicReviews(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	coach.CreateVideo(nil)
	coach.CreateVideo(object{"isPublic": true})
	learner.SubmitReview(coach, object{"isPublic": true})
	createPublicReview(learner, coach)

	kinds := mapItems(getCoachPage(server.NewVisitor(), coach).Items, func(item api.CoachPageItem) api.CoachPageItemKind { return item.Kind })

	assert.Equal(t, []api.CoachPageItemKind{"review", "teaching"}, kinds)
}

func TestPrivateCoachPageIsVisibleOnlyToLinkedLearners(t *testing.T) {
	server := startServer(t)
	student, coach := server.SignUpLearner(), signUpPrivateCoach(server)
	link := addStudent(coach, student)

	assert.Equal(t, link.ID, getCoachPage(student, coach).Link.ID)
	server.SignUpLearner().Get("/coaches/"+coach.User.ID.String()).RequireProblem(404, "not_found")
}

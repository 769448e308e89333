package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"throughline/server/api"
	"throughline/server/internal/testserver"
)

func startWithLearnerAndCoach(t *testing.T) (server *testserver.Server, learner, coach *testserver.Client) {
	t.Helper()
	server = startServer(t)
	return server, server.SignUpLearner(), server.SignUpCoach()
}

func getReview(client *testserver.Client, id uuid.UUID) api.Review {
	return decode[api.Review](client.Get("/reviews/" + id.String()))
}

func submitFixture(learner, coach *testserver.Client, name string) testserver.Response {
	return learner.SendJSON("POST", "/reviews", learner.PrepareReview(coach, object{"uploadId": learner.UploadFixture(name)}))
}

func TestCoachReceivesTheLearnersSnapshot(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	id := learner.SubmitReview(coach, object{
		"note": "Is it the top?", "annotations": []object{testserver.NewDrawing(4)},
		"analysis": object{"tempo": 3}, "shot": testserver.NewShot("iron7"),
	}).ID

	review := getReview(coach, id)

	assert.Equal(t, api.ReviewStatePending, review.State)
	assert.Equal(t, "Is it the top?", review.Note)
	assert.Equal(t, 4, review.LearnerAnnotations[0].FrameIndex)
	assert.JSONEq(t, `{"tempo":3}`, string(*review.Analysis))
	assert.Equal(t, "iron7", review.Shot.Club)
	coach.Get(*review.VideoURL).RequireStatus(200)
}

func TestTwentyConcurrentSubmissionsLeaveFivePending(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	devices := []*testserver.Client{learner, learner.UseServer(server.StartInstance())}
	var bodies []object
	for range 20 {
		bodies = append(bodies, learner.PrepareReview(coach, nil))
	}

	counts := sendConcurrently(20, func(index int) testserver.Response {
		return devices[index%2].SendJSON("POST", "/reviews", bodies[index])
	})

	assert.Equal(t, map[int]int{200: 5, 409: 15}, counts)
	assert.Equal(t, 5, server.CountRows("reviews WHERE state = 'pending'"))
}

func TestCancellingFreesAPendingSlot(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	var latest api.Review
	for range 5 {
		latest = learner.SubmitReview(coach, nil)
	}
	sixth := learner.PrepareReview(coach, nil)
	learner.SendJSON("POST", "/reviews", sixth).RequireProblem(409, "pending_review_limit_reached")

	learner.CancelReview(latest.ID).RequireStatus(200)

	learner.SendJSON("POST", "/reviews", sixth).RequireStatus(200)
}

func TestRepeatedSubmissionCreatesOneReview(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	body := learner.PrepareReview(coach, nil)

	counts := sendConcurrently(6, func(int) testserver.Response { return learner.SendJSON("POST", "/reviews", body) })

	assert.Equal(t, map[int]int{200: 6}, counts)
	assert.Equal(t, 1, server.CountRows("reviews"))
}

func TestAnotherLearnersReviewIDIsAConflict(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	takenID := server.SignUpLearner().SubmitReview(coach, nil).ID

	learner.SendJSON("POST", "/reviews", learner.PrepareReview(coach, object{"id": takenID})).RequireProblem(409, "id_conflict")
}

func TestReviewLastsAtMost60Seconds(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)

	submitFixture(learner, coach, "60-seconds.mp4").RequireStatus(200)
	submitFixture(learner, coach, "61-seconds.mp4").RequireProblem(422, "video_too_long")
}

func TestShorterSideOfAReviewIsAtMost1080(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)

	submitFixture(learner, coach, "1080x1920.mp4").RequireStatus(200)
	submitFixture(learner, coach, "1920x1082.mp4").RequireProblem(422, "video_resolution_too_high")
}

func TestLibraryVideoCannotBeSubmitted(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	body := learner.PrepareReview(coach, object{"videoId": coach.CreateVideo(object{"isPublic": true}).ID})

	learner.SendJSON("POST", "/reviews", body).RequireProblem(403, "not_video_owner")
}

func TestPrivateCoachAcceptsReviewsOnlyWhileLinked(t *testing.T) {
	server := startServer(t)
	learner, coach := server.SignUpLearner(), signUpPrivateCoach(server)
	submitFixture(learner, coach, "swing.mp4").RequireProblem(403, "coach_not_available")

	link := addStudent(coach, learner)
	submitFixture(learner, coach, "swing.mp4").RequireStatus(200)

	setLinkState(learner, link, "removed").RequireStatus(200)
	submitFixture(learner, coach, "swing.mp4").RequireProblem(403, "coach_not_available")
}

func TestReviewCannotBeAddressedToALearner(t *testing.T) {
	server := startServer(t)

	submitFixture(server.SignUpLearner(), server.SignUpLearner(), "swing.mp4").RequireProblem(403, "coach_not_available")
}

func TestReviewListCountsEveryStateWhileFilteringByOne(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	learner.SubmitReview(coach, object{"title": "First"})
	learner.SubmitReview(coach, object{"title": "Second"})
	learner.CancelReview(learner.SubmitReview(coach, nil).ID).RequireStatus(200)

	page := decode[api.ReviewPage](coach.Get("/reviews?state=pending"))

	assert.Equal(t, api.ReviewCounts{Pending: 2, Cancelled: 1}, page.Counts)
	assert.Equal(t, []string{"Second", "First"}, mapItems(page.Items, func(item api.ReviewSummary) string { return item.Title }))
}

func TestReviewListFiltersByLearnerAndByVideo(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	review := learner.SubmitReview(coach, nil)
	server.SignUpLearner().SubmitReview(coach, nil)

	for _, query := range []string{"learnerId=" + learner.User.ID.String(), "videoId=" + review.VideoID.String()} {
		page := decode[api.ReviewPage](coach.Get("/reviews?" + query))

		assert.Equal(t, []uuid.UUID{review.ID}, mapItems(page.Items, func(item api.ReviewSummary) uuid.UUID { return item.ID }), query)
	}
}

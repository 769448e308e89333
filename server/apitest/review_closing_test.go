package apitest

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"throughline/server/api"
	"throughline/server/internal/testserver"
)

func TestLearnerReadsTheCoachsFeedback(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	id := learner.SubmitReview(coach, nil).ID
	coach.CompleteReview(id, object{
		"audioUploadId": coach.UploadFixture("voice.m4a"), "audioDurationMs": 1000, "walkthrough": []object{{"atMs": 0}},
		"annotations": []object{testserver.NewDrawing(30), testserver.NewDrawing(5)},
	}).RequireStatus(200)

	review := getReview(learner, id)

	assert.Equal(t, api.ReviewStateReviewed, review.State)
	assert.Equal(t, new("Good posture."), review.CoachComment)
	assert.Equal(t, new(1000), review.AudioDurationMs)
	assert.JSONEq(t, `[{"atMs":0}]`, string(*review.Walkthrough))
	assert.Equal(t, []int{5, 30}, mapItems(review.CoachAnnotations, func(item api.ReviewAnnotation) int { return item.FrameIndex }))
	assert.Equal(t, &review.CoachAnnotations[0].ID, review.AnnotationID)
	assert.Equal(t, "audio/mp4", learner.Get(*review.AudioURL).Header.Get("Content-Type"))
}

func TestCompletionNeedsFeedback(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)

	coach.CompleteReview(learner.SubmitReview(coach, nil).ID, object{"comment": "  "}).RequireProblem(422, "review_feedback_required")
}

func TestRefusedCompletionStoresNothing(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	pending := learner.SubmitReview(coach, nil)

	coach.CompleteReview(pending.ID, object{"comment": "a\x00", "annotations": []object{testserver.NewDrawing(1)}}).RequireStatus(400)

	review := getReview(learner, pending.ID)
	assert.Equal(t, api.ReviewStatePending, review.State)
	assert.Empty(t, review.CoachAnnotations)
}

func TestOversizedWalkthroughIsRefused(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)

	response := coach.CompleteReview(learner.SubmitReview(coach, nil).ID, object{"walkthrough": strings.Repeat("a", 2<<20)})

	response.RequireProblem(413, "body_too_large")
}

func TestRepeatedCompletionHasOneEffect(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	id := learner.SubmitReview(coach, nil).ID
	completion := object{"mutationId": uuid.New(), "audioUploadId": coach.UploadFixture("voice.webm"), "annotations": []object{testserver.NewDrawing(1)}}

	counts := sendConcurrently(3, func(int) testserver.Response { return coach.CompleteReview(id, completion) })

	assert.Equal(t, map[int]int{200: 3}, counts)
	assert.Len(t, getReview(learner, id).CoachAnnotations, 1)
}

func TestReviewedReviewIsReadOnly(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	id := learner.SubmitReview(coach, nil).ID
	coach.CompleteReview(id, nil).RequireStatus(200)

	coach.CompleteReview(id, object{"comment": "On second thought"}).RequireProblem(409, "review_closed")
	learner.CancelReview(id).RequireProblem(409, "review_closed")
}

func TestCloseReasonTellsWhoCancelledFirst(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)

	for reason, order := range map[api.CloseReason][2]*testserver.Client{"cancelled": {learner, coach}, "declined": {coach, learner}} {
		id := learner.SubmitReview(coach, nil).ID
		order[0].CancelReview(id).RequireStatus(200)

		assert.Equal(t, &reason, decode[api.Review](order[1].CancelReview(id)).CloseReason)
	}
}

func TestCoachLosesAccessToACancelledReviewsContent(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)
	id := learner.SubmitReview(coach, object{"annotations": []object{testserver.NewDrawing(1)}, "analysis": object{}}).ID

	learner.CancelReview(id).RequireStatus(200)

	review := getReview(coach, id)
	assert.Nil(t, review.VideoURL)
	assert.Nil(t, review.Analysis)
	assert.Empty(t, review.LearnerAnnotations)
	assert.Nil(t, decode[api.ReviewPage](coach.Get("/reviews")).Items[0].ThumbURL)
}

func TestCancelRacingCompleteHasOneWinner(t *testing.T) {
	_, learner, coach := startWithLearnerAndCoach(t)

	for range 10 {
		id := learner.SubmitReview(coach, nil).ID
		counts := sendConcurrently(2, func(index int) testserver.Response {
			if index == 0 {
				return learner.CancelReview(id)
			}
			return coach.CompleteReview(id, nil)
		})

		review := getReview(learner, id)
		assert.Equal(t, map[int]int{200: 1, 409: 1}, counts)
		assert.Equal(t, review.State == api.ReviewStateReviewed, review.CoachComment != nil)
	}
}

func createPublicReview(learner, coach *testserver.Client) api.Review {
	return decode[api.Review](coach.CompleteReview(learner.SubmitReview(coach, object{"isPublic": true, "note": privateText}).ID, nil))
}

func TestVisitorPlaysAPublicReviewWithoutItsNote(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)

	review := getReview(server.NewVisitor(), createPublicReview(learner, coach).ID)

	assert.Empty(t, review.Note)
	server.NewVisitor().Get(*review.VideoURL).RequireStatus(200)
}

func TestReviewIsPrivateByDefault(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	id := learner.SubmitReview(coach, nil).ID

	coach.CompleteReview(id, nil).RequireStatus(200)

	server.NewVisitor().Get("/reviews/"+id.String()).RequireProblem(404, "not_found")
}

func TestPublicShowingEnds(t *testing.T) {
	t.Parallel()
	for name, endShowing := range map[string]func(learner, coach *testserver.Client, review api.Review){
		"when the learner withdraws it": func(learner, _ *testserver.Client, review api.Review) {
			learner.SendJSON("PATCH", "/reviews/"+review.ID.String(), object{"isPublic": false}).RequireStatus(200)
		},
		"when the learner deletes the video": func(learner, _ *testserver.Client, review api.Review) {
			learner.Delete("/videos/" + review.VideoID.String()).RequireStatus(204)
		},
		"when the coach's profile becomes private": func(_, coach *testserver.Client, _ api.Review) {
			coach.SendJSON("PATCH", "/me", object{"isPublicProfile": false}).RequireStatus(200)
		},
	} {
		t.Run(name, func(t *testing.T) {
			server, learner, coach := startWithLearnerAndCoach(t)
			review := createPublicReview(learner, coach)

			endShowing(learner, coach, review)

			server.NewVisitor().Get("/reviews/"+review.ID.String()).RequireProblem(404, "not_found")
			assert.Empty(t, getCoachPage(coach, coach).Items)
		})
	}
}

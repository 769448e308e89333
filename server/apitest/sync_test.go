package apitest

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"throughline/server/api"
	"throughline/server/internal/testserver"
)

const (
	earlierTime = "2026-01-01T10:00:00Z"
	laterTime   = "2026-01-01T11:00:00Z"
)

func TestAnnotationRoundTripsWithoutAVideoRow(t *testing.T) {
	learner, videoID := startServer(t).SignUpLearner(), uuid.New()
	dial := testserver.NewLine(object{"type": "dial", "angleDeg": -14.3})
	learner.PutAnnotation(uuid.New(), object{"videoId": videoID, "timestampMs": 4.1667, "shapes": []object{dial}}).RequireStatus(200)

	page := decode[api.AnnotationPage](learner.Get("/annotations?videoId=" + videoID.String()))

	require.Len(t, page.Items, 1)
	assert.InDelta(t, 4.1667, page.Items[0].TimestampMs, 0)
	assert.Equal(t, []api.Shape{{
		ID: "line-1", Type: "dial", Points: []api.Point{{X: 0.25, Y: 0.5}, {X: 0.75, Y: 1}}, Color: "#FF3B3F", StrokeWidth: 3, AngleDeg: new(-14.3),
	}}, page.Items[0].Shapes)
}

func TestStaleWriteReturnsTheStoredWinner(t *testing.T) {
	learner, id := startServer(t).SignUpLearner(), uuid.New()
	winner := decode[api.Annotation](learner.PutAnnotation(id, object{"frameIndex": 2, "updatedAt": laterTime}))

	returned := decode[api.Annotation](learner.PutAnnotation(id, object{"frameIndex": 1, "updatedAt": earlierTime}))

	assert.Equal(t, winner, returned)
}

func TestIncomingWriteWinsATie(t *testing.T) {
	learner, id := startServer(t).SignUpLearner(), uuid.New()
	learner.PutAnnotation(id, object{"frameIndex": 1, "updatedAt": laterTime}).RequireStatus(200)

	returned := decode[api.Annotation](learner.PutAnnotation(id, object{"frameIndex": 2, "updatedAt": laterTime}))

	assert.Equal(t, 2, returned.FrameIndex)
}

func TestFutureTimestampIsCappedAtTheServerClock(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	stored := decode[api.Annotation](learner.PutAnnotation(uuid.New(), lateEdit))

	assert.False(t, stored.UpdatedAt.After(time.Now()))
}

func TestRetryFromAFastClockDoesNotOverwriteANewerEdit(t *testing.T) {
	learner, id := startServer(t).SignUpLearner(), uuid.New()
	fastClockEdit := testserver.Merge(lateEdit, object{"mutationId": uuid.New(), "frameIndex": 1})
	learner.PutAnnotation(id, fastClockEdit).RequireStatus(200)
	learner.PutAnnotation(id, object{"frameIndex": 2}).RequireStatus(200)

	returned := decode[api.Annotation](learner.PutAnnotation(id, fastClockEdit))

	assert.Equal(t, 2, returned.FrameIndex)
}

func TestDeletedRecordCannotBeWrittenAgain(t *testing.T) {
	learner, id := startServer(t).SignUpLearner(), uuid.New()
	learner.PutAnnotation(id, nil).RequireStatus(200)

	learner.Delete("/annotations/" + id.String()).RequireStatus(204)

	learner.PutAnnotation(id, lateEdit).RequireProblem(410, "record_deleted")
}

func TestDeletionThatArrivesBeforeTheRecordStillWins(t *testing.T) {
	learner, path := startServer(t).SignUpLearner(), "/shot-sessions/"+uuid.NewString()

	learner.Delete(path).RequireStatus(204)

	learner.SendJSON("PUT", path, testserver.NewSessionUpdate(earlierTime)).RequireProblem(410, "record_deleted")
}

func TestRepeatedDeletionIsOneChange(t *testing.T) {
	learner, id := startServer(t).SignUpLearner(), uuid.New()

	sendConcurrently(3, func(int) testserver.Response { return learner.Delete("/annotations/" + id.String()) })

	assert.Equal(t, []api.Deletion{{Kind: "annotation", ID: id, Revision: 1}}, learner.ListChanges(0).Deletions)
}

func TestInvalidAnnotationsAreRefused(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	for _, overrides := range []object{
		{"frameIndex": -1},
		{"frameIndex": 1.5},
		{"videoId": "not-a-uuid"},
		{"updatedAt": "9999-12-31T23:00:00-12:00"},
		{"shapes": nil},
		{"shapes": []object{testserver.NewLine(object{"points": []object{{"x": 0, "y": 0}, {"x": 1.01, "y": 0}}})}},
		{"shapes": []object{testserver.NewLine(object{"color": "red"})}},
		{"shapes": slices.Repeat([]object{testserver.NewLine(nil)}, 501)},
	} {
		learner.PutAnnotation(uuid.New(), overrides).RequireProblem(400, "invalid_request")
	}
}

func TestAnalysisDocumentIsStoredUninterpreted(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	document := object{"text": "a\x00<b>", "trace": []any{0.125, nil, object{"frameIndex": 9007199254740991}}}

	learner.SendJSON("PUT", "/video-analyses/"+uuid.NewString(), testserver.NewMutation(object{"document": document})).RequireStatus(200)

	assert.JSONEq(t, `{"text":"a\u0000<b>","trace":[0.125,null,{"frameIndex":9007199254740991}]}`, string(learner.ListChanges(0).Analyses[0].Document))
}

func putAnalysis(client *testserver.Client, videoID uuid.UUID, textBytes int) testserver.Response {
	document := object{"text": strings.Repeat("a", textBytes)}
	return client.SendJSON("PUT", "/video-analyses/"+videoID.String(), testserver.NewMutation(object{"document": document}))
}

func TestOversizedAnalysisIsRefused(t *testing.T) {
	putAnalysis(startServer(t).SignUpLearner(), uuid.New(), 1<<20).RequireProblem(413, "body_too_large")
}

func TestRecordLimitRefusesGrowth(t *testing.T) {
	learner := startServer(t, "RECORD_LIMIT_BYTES=1500").SignUpLearner()
	putAnalysis(learner, uuid.New(), 1000).RequireStatus(200)

	putAnalysis(learner, uuid.New(), 1000).RequireProblem(413, "record_limit_reached")
}

func TestDeletionFreesSpaceUnderTheRecordLimit(t *testing.T) {
	learner, videoID := startServer(t, "RECORD_LIMIT_BYTES=1500").SignUpLearner(), uuid.New()
	putAnalysis(learner, videoID, 1000).RequireStatus(200)

	learner.Delete("/videos/" + videoID.String()).RequireStatus(204)

	putAnalysis(learner, uuid.New(), 1000).RequireStatus(200)
}

func TestSavedImageTakesItsSizeFromTheFile(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	image := decode[api.SavedImage](learner.SendJSON("PUT", "/saved-images/"+uuid.NewString(), learner.PrepareImage()))

	assert.Equal(t, [2]int{320, 240}, [2]int{image.Width, image.Height})
}

func TestRepeatedSavedImageRequestHasOneEffect(t *testing.T) {
	learner, path := startServer(t).SignUpLearner(), "/saved-images/"+uuid.NewString()
	body := learner.PrepareImage()

	counts := sendConcurrently(3, func(int) testserver.Response { return learner.SendJSON("PUT", path, body) })

	assert.Equal(t, map[int]int{200: 3}, counts)
	assert.Len(t, decode[api.SavedImagePage](learner.Get("/saved-images")).Items, 1)
}

func TestDeletingASavedImageDeletesItsFile(t *testing.T) {
	server, path := startServer(t), "/saved-images/"+uuid.NewString()
	learner := server.SignUpLearner()
	learner.SendJSON("PUT", path, learner.PrepareImage()).RequireStatus(200)

	learner.Delete(path).RequireStatus(204)

	assert.Empty(t, server.ListStoredFiles())
}

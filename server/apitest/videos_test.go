package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"throughline/server/api"
	"throughline/server/internal/testmedia"
	"throughline/server/internal/testserver"
)

func updateVideo(client *testserver.Client, id uuid.UUID, overrides object) testserver.Response {
	return client.SendJSON("PUT", "/videos/"+id.String(), testserver.NewVideoUpdate(overrides))
}

func TestVideoPropertiesComeFromTheFile(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	video := learner.CreateVideo(object{"uploadId": learner.UploadFixture("rotated.mp4"), "durationMs": 1, "width": 1})

	assert.Equal(t, []int{2000, 240, 320}, []int{video.DurationMs, video.Width, video.Height})
}

func TestVideoKeepsItsClipAndShot(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	shotClip := object{"startMs": 500, "endMs": 4000, "detectedAt": earlierTime}
	id := learner.CreateVideo(object{"shotClip": shotClip, "shot": testserver.NewShot("driver")}).ID

	video := decode[api.Video](learner.Get("/me/videos/" + id.String()))

	assert.InDelta(t, 4000, video.ShotClip.EndMs, 0)
	assert.Equal(t, new(140.5), video.Shot.CarryM)
}

func TestVideoUpdateClearsAbsentFields(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	id := learner.CreateVideo(object{"captureFps": 240, "isRetimed": true, "shot": testserver.NewShot("driver")}).ID

	updateVideo(learner, id, nil).RequireStatus(200)

	video := decode[api.Video](learner.Get("/me/videos/" + id.String()))
	assert.Nil(t, video.CaptureFps)
	assert.Nil(t, video.Shot)
	assert.False(t, video.IsRetimed)
}

func TestVideoKeepsTheClientsTimestamps(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	id := learner.CreateVideo(object{"updatedAt": earlierTime}).ID

	updateVideo(learner, id, object{"createdAt": earlierTime, "updatedAt": laterTime}).RequireStatus(200)

	video := decode[object](learner.Get("/me/videos/" + id.String()))
	assert.Equal(t, []any{earlierTime, laterTime}, []any{video["createdAt"], video["updatedAt"]})
}

func TestRepeatedVideoRegistrationHasOneEffect(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	body := learner.PrepareVideo(nil)

	counts := sendConcurrently(4, func(int) testserver.Response { return learner.SendJSON("POST", "/videos", body) })

	assert.Equal(t, map[int]int{200: 4}, counts)
	assert.Len(t, decode[api.VideoPage](learner.Get("/me/videos")).Items, 1)
}

func TestRegistrationRepeatedAfterDeletionReportsTheDeletion(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	body := learner.PrepareVideo(nil)
	video := decode[api.Video](learner.SendJSON("POST", "/videos", body))
	learner.Delete("/videos/" + video.ID.String()).RequireStatus(204)

	learner.SendJSON("POST", "/videos", body).RequireProblem(410, "record_deleted")
}

func TestRefusedRegistrationCanBeRetriedWithTheSameMutation(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	body := learner.PrepareVideo(nil)
	learner.SendJSON("POST", "/videos", testserver.Merge(body, object{"thumbnailUploadId": "expired"})).RequireProblem(422, "upload_not_found")

	learner.SendJSON("POST", "/videos", body).RequireStatus(200)
}

func TestAnotherUsersVideoIDCannotBeRegistered(t *testing.T) {
	server := startServer(t)
	scene := createScene(server)

	for _, id := range []uuid.UUID{scene.video.ID, scene.review.VideoID} {
		scene.coach.SendJSON("POST", "/videos", scene.coach.PrepareVideo(object{"id": id})).RequireProblem(403, "not_video_owner")
	}
}

func TestRefusedVideoUploadGivesItsReason(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	swing := testmedia.ReadFile(t, "swing.mp4")

	for code, uploadID := range map[api.ProblemCode]string{
		"truncated_media":   learner.UploadBytes(swing[:len(swing)-10]),
		"unsupported_media": learner.UploadBytes([]byte("<html><script>alert(1)</script></html>")),
		"upload_incomplete": learner.CreateUpload(100),
		"upload_not_found":  uuid.NewString(),
	} {
		learner.SendJSON("POST", "/videos", learner.PrepareVideo(object{"uploadId": uploadID})).RequireProblem(422, code)
	}
}

func TestUploadBelongsToOneRecord(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	sharedUpload := object{"uploadId": learner.UploadFixture("swing.mp4")}
	learner.CreateVideo(sharedUpload)

	learner.SendJSON("POST", "/videos", learner.PrepareVideo(sharedUpload)).RequireProblem(409, "upload_in_use")
}

func TestDeletingAVideoDeletesItsFiles(t *testing.T) {
	server := startServer(t)
	learner := server.SignUpLearner()
	video := learner.CreateVideo(nil)

	learner.Delete("/videos/" + video.ID.String()).RequireStatus(204)

	assert.Empty(t, server.ListStoredFiles())
	learner.Get(video.RemoteURL).RequireProblem(404, "not_found")
}

func TestDeletingAVideoDeletesItsAnnotationsAndAnalysis(t *testing.T) {
	scene := createScene(startServer(t))

	scene.owner.Delete("/videos/" + scene.video.ID.String()).RequireStatus(204)

	kinds := mapItems(scene.owner.ListChanges(0).Deletions, func(deletion api.Deletion) api.RecordKind { return deletion.Kind })
	assert.ElementsMatch(t, []api.RecordKind{"video", "annotation", "videoAnalysis"}, kinds)
}

func TestDeletedVideoAcceptsNoNewAnnotation(t *testing.T) {
	learner, videoID := startServer(t).SignUpLearner(), uuid.New()

	learner.Delete("/videos/" + videoID.String()).RequireStatus(204)

	learner.PutAnnotation(uuid.New(), object{"videoId": videoID}).RequireProblem(410, "record_deleted")
}

func TestVideoWithAPendingReviewCannotBeDeleted(t *testing.T) {
	server := startServer(t)
	learner := server.SignUpLearner()
	review := learner.SubmitReview(server.SignUpCoach(), nil)

	learner.Delete("/videos/"+review.VideoID.String()).RequireProblem(409, "video_has_pending_review")

	assert.Empty(t, learner.ListChanges(0).Deletions)
}

func TestClosedReviewKeepsItsRenditionAfterTheVideoIsDeleted(t *testing.T) {
	server := startServer(t)
	learner := server.SignUpLearner()
	review := learner.SubmitReview(server.SignUpCoach(), object{"videoId": learner.CreateVideo(nil).ID})
	learner.CancelReview(review.ID).RequireStatus(200)

	learner.Delete("/videos/" + review.VideoID.String()).RequireStatus(204)

	learner.Get(*getReview(learner, review.ID).VideoURL).RequireStatus(200)
}

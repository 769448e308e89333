package apitest

import (
	"github.com/google/uuid"

	"throughline/server/api"
	"throughline/server/internal/testserver"
)

// privateText marks the content that only the scene's owner and coach may read.
const privateText = "confidential"

// scene is a learner with one record of each kind, and a pending review addressed to a linked coach.
type scene struct {
	owner, coach *testserver.Client
	video        api.Video
	review       api.Review
	link         api.CoachLink
	// recordID identifies the annotation, the saved image and the shot session.
	recordID uuid.UUID
	uploadID string
}

func createScene(server *testserver.Server) *scene {
	owner, coach := server.SignUpLearner(), server.SignUpCoach()
	created := &scene{owner: owner, coach: coach, recordID: uuid.New(), uploadID: owner.CreateUpload(10)}
	created.video = owner.CreateVideo(object{"title": privateText})
	created.review = owner.SubmitReview(coach, object{"note": privateText, "isPublic": true, "annotations": []object{testserver.NewDrawing(3)}})
	created.link = decode[api.CoachLink](coach.SendJSON("POST", "/coach-links", object{"learnerCode": owner.User.LearnerCode}))

	id := created.recordID.String()
	shapes := []object{testserver.NewLine(object{"id": privateText})}
	for path, body := range map[string]object{
		"/annotations/" + id:                           testserver.NewAnnotationUpdate(object{"videoId": created.video.ID, "shapes": shapes}),
		"/video-analyses/" + created.video.ID.String(): testserver.NewMutation(object{"document": object{"label": privateText}}),
		"/saved-images/" + id:                          owner.PrepareImage(),
		"/shot-sessions/" + id:                         testserver.NewSessionUpdate("2026-05-01T10:00:00Z", testserver.NewShot(privateText)),
		"/monitor-settings":                            testserver.NewSettingsUpdate(object{"club": privateText}),
	} {
		owner.SendJSON("PUT", path, body).RequireStatus(200)
	}
	return created
}

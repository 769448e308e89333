package apitest

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"throughline/server/api"
	"throughline/server/internal/testserver"
)

func TestLearnerGetsALearnerCode(t *testing.T) {
	assert.Regexp(t, `^[2-9A-HJ-NP-Z]{8}$`, *startServer(t).SignUpLearner().User.LearnerCode)
}

func TestLearnerHasNoCoachFields(t *testing.T) {
	profile := startServer(t).SignUp(object{"role": "learner", "nickname": "Lee", "yearsCoaching": 3, "isPublicProfile": true}).User

	assert.Nil(t, profile.YearsCoaching)
	assert.False(t, profile.IsPublicProfile)
}

func TestProfileUpdateKeepsAbsentFields(t *testing.T) {
	coach := startServer(t).SignUp(object{"role": "coach", "nickname": "Casey", "yearsCoaching": 12, "bio": "PGA"})

	profile := decode[api.Profile](coach.SendJSON("PATCH", "/me", object{"bio": ""}))

	assert.Equal(t, "Casey", profile.Nickname)
	assert.Equal(t, new(12), profile.YearsCoaching)
	assert.Empty(t, profile.Bio)
}

func TestRoleCannotChange(t *testing.T) {
	startServer(t).SignUpLearner().SendJSON("PATCH", "/me", object{"role": "coach"}).RequireProblem(409, "role_already_set")
}

func TestNicknameLengthCountsCharacters(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	for _, character := range []string{"高", "🏌"} {
		nickname := strings.Repeat(character, 20)
		assert.Equal(t, nickname, decode[api.Profile](learner.SendJSON("PATCH", "/me", object{"nickname": nickname})).Nickname)
		learner.SendJSON("PATCH", "/me", object{"nickname": nickname + character}).RequireProblem(400, "invalid_request")
	}
}

func TestInvalidProfileFieldsAreRefused(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	for _, update := range []object{
		{"nickname": "   "}, {"nickname": "\u200b\u2060\u3164"}, {"nickname": "a\x00b"}, {"yearsPlaying": 81}, {"yearsPlaying": -1},
		{"yearsPlaying": "3"}, {"gender": "x"}, {"bio": strings.Repeat("a", 301)},
	} {
		learner.SendJSON("PATCH", "/me", update).RequireProblem(400, "invalid_request")
	}
}

func TestFieldNameInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	profile := decode[api.Profile](learner.SendJSON("PATCH", "/me", object{"YearsPlaying": 999}))

	assert.Zero(t, profile.YearsPlaying)
}

func setAvatar(client *testserver.Client, uploadID string) string {
	return *decode[api.Profile](client.SendJSON("PUT", "/me/avatar", object{"uploadId": uploadID})).AvatarURL
}

func TestReplacingTheAvatarDeletesThePreviousFile(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	previousURL := setAvatar(learner, learner.UploadFixture("thumbnail.jpg"))

	currentURL := setAvatar(learner, learner.UploadFixture("screenshot.png"))

	learner.Get(previousURL).RequireStatus(404)
	assert.Equal(t, "image/png", learner.Get(currentURL).Header.Get("Content-Type"))
}

func TestRepeatingAnAvatarRequestKeepsTheFile(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	uploadID := learner.UploadFixture("thumbnail.jpg")
	setAvatar(learner, uploadID)

	learner.Get(setAvatar(learner, uploadID)).RequireStatus(200)
}

func TestDeletingTheAvatarDeletesItsFile(t *testing.T) {
	server := startServer(t)
	learner := server.SignUpLearner()
	setAvatar(learner, learner.UploadFixture("thumbnail.jpg"))

	assert.Nil(t, decode[api.Profile](learner.Delete("/me/avatar")).AvatarURL)

	assert.Empty(t, server.ListStoredFiles())
}

func TestProfileReportsStorageUse(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	learner.CreateUpload(1000)
	learner.CreateUpload(234)

	assert.EqualValues(t, 1234, decode[api.Profile](learner.Get("/me")).StorageUsedBytes)
}

func TestDeletingAnAccountRemovesAllItsRowsAndFiles(t *testing.T) {
	server := startServer(t)
	scene := createScene(server)
	setAvatar(scene.owner, scene.owner.UploadFixture("thumbnail.jpg"))
	scene.coach.CompleteReview(scene.review.ID, object{"audioUploadId": scene.coach.UploadFixture("voice.m4a")}).RequireStatus(200)

	scene.owner.Delete("/me").RequireStatus(204)

	for _, table := range []string{
		"files", "videos", "annotations", "video_analyses", "saved_images", "shot_sessions", "shots",
		"monitor_settings", "reviews", "review_annotations", "coach_links", "sync_records", "seen_mutations",
	} {
		assert.Zero(t, server.CountRows(table), table)
	}
	assert.Empty(t, server.ListStoredFiles())
}

func TestDeletingACoachKeepsTheLearnersOwnVideo(t *testing.T) {
	scene := createScene(startServer(t))

	scene.coach.Delete("/me").RequireStatus(204)

	scene.owner.Get(scene.video.RemoteURL).RequireStatus(200)
	assert.Empty(t, decode[api.ReviewPage](scene.owner.Get("/reviews")).Items)
}

func TestTokensOfADeletedAccountAreRefused(t *testing.T) {
	server := startServer(t)
	learner := server.SignUpLearner()

	learner.Delete("/me").RequireStatus(204)

	learner.PutAnnotation(uuid.New(), nil).RequireProblem(401, "unauthorized")
	refreshTokens(server, learner.RefreshToken).RequireProblem(401, "invalid_refresh_token")
}

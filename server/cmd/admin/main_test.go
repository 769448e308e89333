package main

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"throughline/server/api"
	"throughline/server/internal/testmedia"
	"throughline/server/internal/testserver"
)

type object = testserver.Object

var isPublic = object{"isPublic": true}

func runAdmin(t *testing.T, server *testserver.Server, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	environment := []string{"DATABASE_URL=" + server.DatabaseURL, "STORAGE_DIRECTORY=" + server.StorageDirectory}
	err := newRootCommand(environment, &output).Run(t.Context(), append([]string{"admin"}, arguments...))
	return strings.TrimSpace(output.String()), err
}

func requireAdmin(t *testing.T, server *testserver.Server, arguments ...string) string {
	t.Helper()
	output, err := runAdmin(t, server, arguments...)
	require.NoError(t, err)
	return output
}

func buildImportArguments(fixtureName string) []string {
	directory := filepath.Join("..", "..", "internal", "testmedia", "testdata")
	return []string{
		"import-video", "--title", "Tour driver", "--credit", "A. Player", "--license", "Contract 7",
		"--thumbnail", filepath.Join(directory, "thumbnail.jpg"), filepath.Join(directory, fixtureName),
	}
}

func listLibrary(server *testserver.Server, query string) []api.LibraryVideo {
	return testserver.Decode[api.LibraryVideoPage](server.NewVisitor().Get("/videos" + query)).Items
}

func reportVideo(server *testserver.Server, id uuid.UUID, details string) {
	server.SignUpLearner().SendJSON("POST", "/reports", object{"videoId": id, "reason": "spam", "details": details}).RequireStatus(204)
}

func TestImportedVideoPlaysInProSwings(t *testing.T) {
	server := testserver.Start(t)

	id := requireAdmin(t, server, buildImportArguments("swing.mp4")...)

	video := listLibrary(server, "?category=proSwings")[0]
	assert.Equal(t, id, video.ID.String())
	assert.Equal(t, new("A. Player"), video.Credit)
	assert.Equal(t, testmedia.ReadFile(t, "swing.mp4"), server.NewVisitor().Get(video.RemoteURL).Body)
}

func TestImportRefusesAFileThatIsNotAVideo(t *testing.T) {
	_, err := runAdmin(t, testserver.Start(t), buildImportArguments("voice.m4a")...)

	assert.ErrorContains(t, err, "unsupported_media")
}

func TestImportedVideoCanBeUnpublished(t *testing.T) {
	server := testserver.Start(t)

	requireAdmin(t, server, "unpublish-video", requireAdmin(t, server, buildImportArguments("swing.mp4")...))

	assert.Empty(t, listLibrary(server, ""))
}

func TestReportListEscapesControlCharacters(t *testing.T) {
	server := testserver.Start(t)
	reportVideo(server, server.SignUpCoach().CreateVideo(isPublic).ID, "line\n\x1b[2J")

	assert.Contains(t, requireAdmin(t, server, "list-reports"), `"line\n\x1b[2J"`)
}

func TestReportListOmitsUnpublishedVideos(t *testing.T) {
	server := testserver.Start(t)
	coach := server.SignUpCoach()
	keptID, removedID := coach.CreateVideo(isPublic).ID, coach.CreateVideo(isPublic).ID
	reportVideo(server, keptID, "")
	reportVideo(server, removedID, "")

	requireAdmin(t, server, "unpublish-video", removedID.String())

	output := requireAdmin(t, server, "list-reports")
	assert.Contains(t, output, keptID.String())
	assert.NotContains(t, output, removedID.String())
}

func TestUnpublishingReachesTheOwnersDevices(t *testing.T) {
	server := testserver.Start(t)
	coach := server.SignUpCoach()
	video := coach.CreateVideo(isPublic)

	requireAdmin(t, server, "unpublish-video", video.ID.String())

	changed := coach.ListChanges(video.Revision).Videos[0]
	assert.False(t, changed.IsPublic)
	assert.Greater(t, changed.Revision, video.Revision)
}

func TestUnpublishedVideoCannotBePublishedAgain(t *testing.T) {
	server := testserver.Start(t)
	coach := server.SignUpCoach()
	id := coach.CreateVideo(isPublic).ID.String()

	requireAdmin(t, server, "unpublish-video", id)

	coach.SendJSON("PUT", "/videos/"+id, testserver.NewVideoUpdate(isPublic)).RequireProblem(403, "publishing_blocked")
}

func TestUnpublishedCoachDisappearsWithAllVideos(t *testing.T) {
	server := testserver.Start(t)
	coach := server.SignUpCoach()
	coach.CreateVideo(isPublic)

	requireAdmin(t, server, "unpublish-coach", coach.User.ID.String())

	assert.Empty(t, listLibrary(server, ""))
	server.NewVisitor().Get("/coaches/" + coach.User.ID.String()).RequireStatus(404)
}

func TestUnpublishedCoachCannotPublish(t *testing.T) {
	server := testserver.Start(t)
	coach := server.SignUpCoach()

	requireAdmin(t, server, "unpublish-coach", coach.User.ID.String())

	coach.SendJSON("PATCH", "/me", object{"isPublicProfile": true}).RequireProblem(403, "publishing_blocked")
	coach.SendJSON("POST", "/videos", coach.PrepareVideo(isPublic)).RequireProblem(403, "publishing_blocked")
}

func TestUnpublishedReviewStaysHidden(t *testing.T) {
	server := testserver.Start(t)
	learner, coach := server.SignUpLearner(), server.SignUpCoach()
	id := learner.SubmitReview(coach, isPublic).ID
	coach.CompleteReview(id, nil).RequireStatus(200)

	requireAdmin(t, server, "unpublish-review", id.String())

	learner.SendJSON("PATCH", "/reviews/"+id.String(), isPublic).RequireProblem(403, "publishing_blocked")
	server.NewVisitor().Get("/reviews/" + id.String()).RequireStatus(404)
}

func TestUnknownIDIsAnError(t *testing.T) {
	server := testserver.Start(t)

	for _, command := range []string{"unpublish-video", "unpublish-review", "unpublish-coach"} {
		_, err := runAdmin(t, server, command, uuid.NewString())

		assert.ErrorContains(t, err, "does not exist")
	}
}

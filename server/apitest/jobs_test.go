package apitest

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"throughline/server/api"
)

func TestPendingReviewExpiresAfter14Days(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	overdue, recent := learner.SubmitReview(coach, nil), learner.SubmitReview(coach, nil)
	server.ExecuteSQL("UPDATE reviews SET created_at = now() - interval '337 hours' WHERE id = ?", overdue.ID)
	server.ExecuteSQL("UPDATE reviews SET created_at = now() - interval '335 hours' WHERE id = ?", recent.ID)

	server.RunJob("expire-reviews")

	assert.Equal(t, new(api.CloseReasonExpired), getReview(learner, overdue.ID).CloseReason)
	assert.Equal(t, api.ReviewStatePending, getReview(learner, recent.ID).State)
}

func TestReviewExpirySendsAnEvent(t *testing.T) {
	server, learner, coach := startWithLearnerAndCoach(t)
	socket := learner.OpenSocket()
	id := learner.SubmitReview(coach, nil).ID
	socket.ReadEvent()
	server.ExecuteSQL("UPDATE reviews SET created_at = now() - interval '15 days'")

	server.RunJob("expire-reviews")

	assert.Equal(t, api.Event{Type: "review.updated", ID: id}, socket.ReadEvent())
}

func TestOnlyExpiredCodesAndSessionsAreDeleted(t *testing.T) {
	server := startServer(t)
	server.SignUpLearner()
	server.RequestCode("expired@throughline.test")
	server.ExecuteSQL("UPDATE sessions SET expires_at = now()")
	server.ExecuteSQL("UPDATE sign_in_codes SET expires_at = now()")
	server.SignUpLearner()
	server.RequestCode(email)

	server.RunJob("delete-expired-credentials")

	assert.Equal(t, []int{1, 1}, []int{server.CountRows("sessions"), server.CountRows("sign_in_codes")})
}

func TestOnlyExpiredRateLimitsAreDeleted(t *testing.T) {
	server := startServer(t)
	server.RequestCode(email)
	server.ExecuteSQL("UPDATE rate_limits SET expires_at = now() WHERE key LIKE 'email:%'")

	server.RunJob("delete-expired-rate-limits")

	assert.Equal(t, 1, server.CountRows("rate_limits"))
}

func TestOnlyOldMutationIDsAreForgotten(t *testing.T) {
	server := startServer(t)
	learner := server.SignUpLearner()
	learner.PutAnnotation(uuid.New(), nil).RequireStatus(200)
	server.ExecuteSQL("UPDATE seen_mutations SET created_at = now() - interval '91 days'")
	learner.PutAnnotation(uuid.New(), nil).RequireStatus(200)

	server.RunJob("delete-old-mutations")

	assert.Equal(t, 1, server.CountRows("seen_mutations"))
}

func TestOnlyAbandonedUploadsExpire(t *testing.T) {
	server := startServer(t)
	learner := server.SignUpLearner()
	abandonedID, video := learner.CreateUpload(10), learner.CreateVideo(nil)
	server.ExecuteSQL("UPDATE files SET created_at = now() - interval '25 hours'")
	recentID := learner.CreateUpload(10)

	server.RunJob("purge-files")

	assert.NoFileExists(t, filepath.Join(server.StorageDirectory, abandonedID))
	learner.AppendChunk(abandonedID, 0, []byte("a")).RequireProblem(404, "upload_not_found")
	learner.AppendChunk(recentID, 0, []byte("a")).RequireStatus(204)
	learner.Get(video.RemoteURL).RequireStatus(200)
}

func TestJobFinishesAFailedPurge(t *testing.T) {
	server := startServer(t)
	learner := server.SignUpLearner()
	uploadID := learner.UploadFixture("swing.mp4")
	video := learner.CreateVideo(object{"uploadId": uploadID})
	// A non-empty directory with the name of one of the file's objects cannot be removed.
	obstaclePath := filepath.Join(server.StorageDirectory, uploadID+".part", "obstacle")
	require.NoError(t, os.MkdirAll(obstaclePath, 0o700))
	learner.Delete("/videos/" + video.ID.String()).RequireStatus(204)
	require.NoError(t, os.Remove(obstaclePath))
	require.Equal(t, 1, server.CountRows("files"))

	server.RunJob("purge-files")

	assert.Zero(t, server.CountRows("files"))
	assert.Empty(t, server.ListStoredFiles())
}

func TestOnlyOldFilesWithoutARowAreDeletedAsOrphans(t *testing.T) {
	server := startServer(t)
	server.SignUpLearner().CreateVideo(nil)
	writeFile := func(name string) string {
		path := filepath.Join(server.StorageDirectory, name)
		require.NoError(t, os.WriteFile(path, nil, 0o600))
		return path
	}
	writeFile("operator-notes.txt")
	expectedPaths := server.ListStoredFiles()
	writeFile(uuid.NewString())
	for _, path := range server.ListStoredFiles() {
		require.NoError(t, os.Chtimes(path, time.Time{}, time.Now().Add(-25*time.Hour)))
	}
	expectedPaths = append(expectedPaths, writeFile(uuid.NewString()))

	server.RunJob("delete-orphaned-files")

	assert.ElementsMatch(t, expectedPaths, server.ListStoredFiles())
}

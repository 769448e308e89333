package apitest

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/binary"
	"io"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"throughline/server/internal/media"
	"throughline/server/internal/testinfra"
	"throughline/server/internal/testmedia"
	"throughline/server/internal/testserver"
)

// createLargeVideo appends a "free" box of random bytes to a valid video.
func createLargeVideo(t *testing.T, paddingBytes int) []byte {
	t.Helper()
	box := make([]byte, paddingBytes)
	rand.Read(box)
	binary.BigEndian.PutUint32(box, uint32(paddingBytes))
	copy(box[4:], "free")
	return slices.Concat(testmedia.ReadFile(t, "swing.mp4"), box)
}

// startStalledChunk sends prefix in a PATCH that stays open, and waits until the prefix is on disk.
func startStalledChunk(t *testing.T, server *testserver.Server, client *testserver.Client, uploadID string, prefix []byte) *io.PipeWriter {
	t.Helper()
	reader, writer := io.Pipe()
	isDone := make(chan struct{})
	go func() {
		defer close(isDone)
		_, _ = client.Stream("PATCH", "/uploads/"+uploadID, testserver.BuildChunkHeaders(0), reader)
	}()
	t.Cleanup(func() {
		_ = writer.Close()
		<-isDone
	})
	_, err := writer.Write(prefix)
	require.NoError(t, err)
	testserver.WaitUntil(t, func() bool {
		stat, err := os.Stat(filepath.Join(server.StorageDirectory, uploadID))
		return err == nil && stat.Size() == int64(len(prefix))
	})
	return writer
}

func finishAndDownload(client *testserver.Client, uploadID string, content []byte) []byte {
	offset := client.GetUploadOffset(uploadID)
	client.AppendChunk(uploadID, offset, content[offset:]).RequireStatus(204)
	return client.Get(client.CreateVideo(object{"uploadId": uploadID}).RemoteURL).Body
}

func TestUploadSurvivesAKilledServer(t *testing.T) {
	t.Parallel()
	executablePath := testserver.BuildCommand(t, "throughline/server/cmd/server")
	deployment := testserver.NewDeployment(t, testinfra.CreateDatabase(t))
	server, process := deployment.StartProcess(executablePath)
	learner, content := server.SignUpLearner(), createLargeVideo(t, 3<<20)
	uploadID := learner.CreateUpload(len(content))
	startStalledChunk(t, server, learner, uploadID, content[:1<<20])

	require.NoError(t, process.Kill())
	restarted, _ := deployment.StartProcess(executablePath)

	learner = learner.UseServer(restarted)
	assert.Equal(t, 1<<20, learner.GetUploadOffset(uploadID))
	assert.Equal(t, sha256.Sum256(content), sha256.Sum256(finishAndDownload(learner, uploadID, content)))
}

func TestResumingInterruptsAStalledRequestOnAnotherInstance(t *testing.T) {
	t.Parallel()
	deployment := testserver.NewDeployment(t, testinfra.CreateDatabase(t))
	stalledServer, _ := deployment.StartProcess(testserver.BuildCommand(t, "throughline/server/cmd/server"))
	learner, content := stalledServer.SignUpLearner(), createLargeVideo(t, 1<<20)
	uploadID := learner.CreateUpload(len(content))
	stalledBody := startStalledChunk(t, stalledServer, learner, uploadID, content[:1<<16])
	resumer := learner.UseServer(deployment.StartInstance())

	resumer.GetUploadOffset(uploadID)
	_, _ = stalledBody.Write([]byte("bytes that arrive after the interruption"))

	assert.Equal(t, sha256.Sum256(content), sha256.Sum256(finishAndDownload(resumer, uploadID, content)))
	testserver.WaitUntil(t, func() bool { return strings.Contains(stalledServer.GetLog(), "ERR_UPLOAD_INTERRUPTED") })
}

func TestVideoOnS3IsUploadedInChunksServedAndDeleted(t *testing.T) {
	t.Parallel()
	deployment := testserver.NewDeployment(t, testinfra.CreateDatabase(t))
	deployment.Storage = testinfra.StartS3(t)
	learner, content := deployment.StartInstance().SignUpLearner(), createLargeVideo(t, 6<<20)
	uploadID := learner.CreateUpload(len(content))
	learner.AppendChunk(uploadID, 0, content[:1<<20]).RequireStatus(204)

	assert.Equal(t, sha256.Sum256(content), sha256.Sum256(finishAndDownload(learner, uploadID, content)))

	learner.Delete("/me").RequireStatus(204)
	require.NoError(t, deployment.Storage.WalkFiles(t.Context(), time.Now().Add(time.Hour), func(fileIDs []uuid.UUID) error {
		assert.Empty(t, fileIDs)
		return nil
	}))
}

func TestAnotherUserCannotContinueAnUploadInProgress(t *testing.T) {
	server := startServer(t)
	owner := server.SignUpLearner()
	uploadID := owner.CreateUpload(10)
	owner.AppendChunk(uploadID, 0, []byte("a")).RequireStatus(204)

	server.SignUpLearner().AppendChunk(uploadID, 1, []byte("b")).RequireProblem(404, "upload_not_found")
}

func TestDiscardedUploadCannotBeResumed(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	uploadID := learner.CreateUpload(10)
	learner.AppendChunk(uploadID, 0, []byte("a")).RequireStatus(204)

	learner.Delete("/uploads/" + uploadID).RequireStatus(204)

	learner.AppendChunk(uploadID, 1, []byte("b")).RequireProblem(404, "upload_not_found")
}

func TestChunkAtTheWrongOffsetIsAConflict(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	learner.AppendChunk(learner.CreateUpload(10), 5, []byte("abc")).RequireProblem(409, "upload_offset_mismatch")
}

func TestChunkBeyondTheDeclaredLengthIsRefused(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	learner.AppendChunk(learner.CreateUpload(2), 0, []byte("abc")).RequireProblem(413, "upload_too_large")
}

func TestRegisteredFileCannotBeChangedOrDiscarded(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	uploadID := learner.UploadFixture("swing.mp4")
	video := learner.CreateVideo(object{"uploadId": uploadID})

	learner.AppendChunk(uploadID, int(video.SizeBytes), []byte("abc"))
	learner.Delete("/uploads/"+uploadID).RequireProblem(409, "upload_in_use")

	assert.Equal(t, testmedia.ReadFile(t, "swing.mp4"), learner.Get(video.RemoteURL).Body)
}

func TestEmptyUploadIsRefused(t *testing.T) {
	startServer(t).SignUpLearner().RequestUpload(0).RequireProblem(400, "invalid_request")
}

func TestUploadAboveTheSizeLimitIsRefused(t *testing.T) {
	startServer(t, "UPLOAD_LIMIT_BYTES=100").SignUpLearner().RequestUpload(101).RequireProblem(413, "upload_too_large")
}

func TestConcurrentUploadsCannotExceedTheStorageLimit(t *testing.T) {
	server := startServer(t, "STORAGE_LIMIT_BYTES=300")
	learner := server.SignUpLearner()

	counts := sendConcurrently(8, func(int) testserver.Response { return learner.RequestUpload(100) })

	assert.Equal(t, map[int]int{201: 3, 413: 5}, counts)
	assert.Len(t, server.ListStoredFiles(), 6, "three files and their .info files")
}

func TestDiscardingAnUploadFreesItsStorage(t *testing.T) {
	learner := startServer(t, "STORAGE_LIMIT_BYTES=100").SignUpLearner()
	uploadID := learner.CreateUpload(100)
	learner.RequestUpload(1).RequireProblem(413, "storage_limit_reached")

	learner.Delete("/uploads/" + uploadID).RequireStatus(204)

	learner.RequestUpload(100).RequireStatus(201)
}

func TestMediaSupportsRange(t *testing.T) {
	server := startServer(t)
	mediaURL := server.SignUpLearner().CreateVideo(nil).RemoteURL

	response := server.NewVisitor().SendBytes("GET", mediaURL, headers{"Range": "bytes=4-7"}, nil)

	response.RequireStatus(206)
	assert.Equal(t, "ftyp", string(response.Body))
}

func TestMediaHasAFixedContentTypeWithNosniff(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	header := learner.Get(learner.CreateVideo(nil).ThumbURL).Header

	assert.Equal(t, []string{"image/jpeg", "nosniff"}, []string{header.Get("Content-Type"), header.Get("X-Content-Type-Options")})
}

func TestExpiredMediaURLIsRefused(t *testing.T) {
	server := startServer(t)
	learner := server.SignUpLearner()
	uploadID := learner.UploadFixture("swing.mp4")
	learner.CreateVideo(object{"uploadId": uploadID})
	signer, fileID := media.NewSigner(testserver.SigningKey, server.URL), uuid.MustParse(uploadID)

	learner.Get(signer.SignURLUntil(fileID, time.Now().Add(time.Hour))).RequireStatus(200)
	learner.Get(signer.SignURLUntil(fileID, time.Now().Add(-time.Second))).RequireProblem(403, "invalid_signature")
}

func TestAlteredMediaURLIsRefused(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	video := learner.CreateVideo(nil)
	videoPath, _, _ := strings.Cut(video.RemoteURL, "?")
	_, thumbnailQuery, _ := strings.Cut(video.ThumbURL, "?")

	for _, altered := range []string{videoPath + "?" + thumbnailQuery, strings.Replace(video.RemoteURL, "expires=", "expires=9", 1)} {
		learner.Get(altered).RequireProblem(403, "invalid_signature")
	}
}

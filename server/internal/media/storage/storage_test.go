package storage_test

import (
	"bytes"
	"io"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	tusd "github.com/tus/tusd/v2/pkg/handler"

	"throughline/server/internal/config"
	"throughline/server/internal/media/storage"
	"throughline/server/internal/testinfra"
)

const content = "0123456789"

// runOnEachStorage runs test once on disk and once on S3.
func runOnEachStorage(t *testing.T, test func(t *testing.T, store storage.Storage)) {
	t.Helper()
	t.Run("disk", func(t *testing.T) {
		store, err := storage.NewDisk(t.TempDir())
		require.NoError(t, err)
		test(t, store)
	})
	t.Run("s3", func(t *testing.T) { test(t, testinfra.StartS3(t)) })
}

func createUpload(t *testing.T, store storage.Storage) (fileID uuid.UUID, uploadID string) {
	t.Helper()
	fileID = uuid.New()
	upload, err := store.NewUpload(t.Context(), tusd.FileInfo{ID: fileID.String(), Size: int64(len(content))})
	require.NoError(t, err)
	info, err := upload.GetInfo(t.Context())
	require.NoError(t, err)
	return fileID, info.ID
}

func reopenUpload(t *testing.T, store storage.Storage, uploadID string) (upload tusd.Upload, offset int64) {
	t.Helper()
	upload, err := store.GetUpload(t.Context(), uploadID)
	require.NoError(t, err)
	info, err := upload.GetInfo(t.Context())
	require.NoError(t, err)
	return upload, info.Offset
}

func appendChunk(t *testing.T, store storage.Storage, uploadID, chunk string) tusd.Upload {
	t.Helper()
	upload, offset := reopenUpload(t, store, uploadID)
	_, err := upload.WriteChunk(t.Context(), offset, bytes.NewBufferString(chunk))
	require.NoError(t, err)
	return upload
}

func storeFile(t *testing.T, store storage.Storage) (fileID uuid.UUID, upload tusd.Upload) {
	t.Helper()
	fileID, uploadID := createUpload(t, store)
	appendChunk(t, store, uploadID, content[:4])
	upload = appendChunk(t, store, uploadID, content[4:])
	require.NoError(t, store.FinalizeUpload(t.Context(), fileID, upload))
	return fileID, upload
}

func openFile(t *testing.T, store storage.Storage, fileID uuid.UUID) io.ReadSeeker {
	t.Helper()
	file, err := store.OpenFile(t.Context(), fileID, int64(len(content)))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, file.Close()) })
	return file
}

func readText(t *testing.T, reader io.Reader, byteCount int64) string {
	t.Helper()
	text, err := io.ReadAll(io.LimitReader(reader, byteCount))
	require.NoError(t, err)
	return string(text)
}

func listFiles(t *testing.T, store storage.Storage, cutoff time.Time) (fileIDs []uuid.UUID) {
	t.Helper()
	require.NoError(t, store.WalkFiles(t.Context(), cutoff, func(batch []uuid.UUID) error {
		fileIDs = append(fileIDs, batch...)
		return nil
	}))
	return fileIDs
}

func TestS3IsConfiguredFromTheEnvironment(t *testing.T) {
	for name, value := range map[string]string{
		"AWS_REGION": "eu-west-1", "AWS_ACCESS_KEY_ID": "test", "AWS_SECRET_ACCESS_KEY": "test",
		"AWS_PROFILE": "", "AWS_EC2_METADATA_DISABLED": "true",
	} {
		t.Setenv(name, value)
	}

	store, err := storage.Open(t.Context(), config.Storage{S3Bucket: testinfra.S3Bucket, S3Endpoint: testinfra.StartS3Server(t)})

	require.NoError(t, err)
	fileID, _ := storeFile(t, store)
	assert.Equal(t, content, readText(t, openFile(t, store, fileID), 100))
}

func TestPartialUploadReportsItsOffset(t *testing.T) {
	runOnEachStorage(t, func(t *testing.T, store storage.Storage) {
		_, uploadID := createUpload(t, store)
		appendChunk(t, store, uploadID, content[:4])

		_, offset := reopenUpload(t, store, uploadID)

		assert.EqualValues(t, 4, offset)
	})
}

func TestChunksAreReadBackInOrder(t *testing.T) {
	runOnEachStorage(t, func(t *testing.T, store storage.Storage) {
		fileID, _ := storeFile(t, store)

		assert.Equal(t, content, readText(t, openFile(t, store, fileID), 100))
	})
}

func TestFinalizingTwiceIsHarmless(t *testing.T) {
	runOnEachStorage(t, func(t *testing.T, store storage.Storage) {
		fileID, upload := storeFile(t, store)

		require.NoError(t, store.FinalizeUpload(t.Context(), fileID, upload))

		assert.Equal(t, content, readText(t, openFile(t, store, fileID), 100))
	})
}

func TestFileSeeksFromEachOrigin(t *testing.T) {
	runOnEachStorage(t, func(t *testing.T, store storage.Storage) {
		fileID, _ := storeFile(t, store)
		file := openFile(t, store, fileID)

		for _, step := range []struct {
			offset   int64
			whence   int
			expected string
		}{{2, io.SeekStart, "23"}, {1, io.SeekCurrent, "56"}, {-1, io.SeekEnd, "9"}, {0, io.SeekEnd, ""}, {0, io.SeekStart, "01"}} {
			_, err := file.Seek(step.offset, step.whence)
			require.NoError(t, err)

			assert.Equal(t, step.expected, readText(t, file, 2))
		}
	})
}

func TestDeletingAFileLeavesNoObject(t *testing.T) {
	runOnEachStorage(t, func(t *testing.T, store storage.Storage) {
		fileID, _ := storeFile(t, store)

		require.NoError(t, store.DeleteFile(t.Context(), fileID))

		assert.Empty(t, listFiles(t, store, time.Now().Add(time.Hour)))
	})
}

func TestDeletingAMissingFileSucceeds(t *testing.T) {
	runOnEachStorage(t, func(t *testing.T, store storage.Storage) {
		assert.NoError(t, store.DeleteFile(t.Context(), uuid.New()))
	})
}

func TestTerminatingAPartialUploadLeavesNoObject(t *testing.T) {
	runOnEachStorage(t, func(t *testing.T, store storage.Storage) {
		_, uploadID := createUpload(t, store)
		upload := appendChunk(t, store, uploadID, content[:4])

		require.NoError(t, store.AsTerminatableUpload(upload).Terminate(t.Context()))

		assert.Empty(t, listFiles(t, store, time.Now().Add(time.Hour)))
	})
}

func TestWalkVisitsOnlyFilesOlderThanTheCutoff(t *testing.T) {
	runOnEachStorage(t, func(t *testing.T, store storage.Storage) {
		fileID, _ := storeFile(t, store)

		assert.Contains(t, listFiles(t, store, time.Now().Add(time.Hour)), fileID)
		assert.Empty(t, listFiles(t, store, time.Now().Add(-time.Hour)))
	})
}

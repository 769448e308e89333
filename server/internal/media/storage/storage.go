// Package storage keeps media files on disk or in S3, behind one interface.
package storage

import (
	"context"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"
	tusd "github.com/tus/tusd/v2/pkg/handler"

	"throughline/server/internal/config"
)

// Storage is a tus data store whose completed uploads stay in place. An upload
// that is created with a file ID as its FileInfo.ID is read back by that ID.
type Storage interface {
	tusd.DataStore
	tusd.TerminaterDataStore

	// FinalizeUpload makes a fully received upload durable and readable. It is idempotent.
	FinalizeUpload(ctx context.Context, fileID uuid.UUID, upload tusd.Upload) error
	// OpenFile opens a finalized file.
	OpenFile(ctx context.Context, fileID uuid.UUID, sizeBytes int64) (io.ReadSeekCloser, error)
	// DeleteFile removes a file and its tus metadata. A missing file is not an error.
	DeleteFile(ctx context.Context, fileID uuid.UUID) error
	// WalkFiles passes batches of the IDs of files modified before cutoff to visit. IDs can repeat.
	WalkFiles(ctx context.Context, cutoff time.Time, visit func(fileIDs []uuid.UUID) error) error
}

// Open returns the storage that settings select.
func Open(ctx context.Context, settings config.Storage) (Storage, error) {
	if settings.S3Bucket != "" {
		return openS3(ctx, settings)
	}
	return NewDisk(settings.Directory)
}

// objectSuffixes lists the objects that tusd keeps for one upload.
var objectSuffixes = []string{"", ".info", ".part"}

// parseObjectName returns the file that an object belongs to. Other names are never deleted.
func parseObjectName(name string) (fileID uuid.UUID, isOwnObject bool) {
	for _, suffix := range objectSuffixes {
		stem := strings.TrimSuffix(name, suffix)
		if fileID, err := uuid.Parse(stem); err == nil && fileID.String() == stem {
			return fileID, true
		}
	}
	return uuid.Nil, false
}

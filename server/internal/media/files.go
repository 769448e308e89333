// Package media tracks uploaded files from their first byte to their deletion.
//
// A file is unattached while it is uploaded, attached once a record refers to
// it, and deleted from the commit that removes that record until it is purged.
package media

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/internal/database"
	"throughline/server/internal/media/storage"
)

type fileState string

const (
	stateUnattached fileState = "unattached"
	stateAttached   fileState = "attached"
	stateDeleted    fileState = "deleted"
)

// File is a row of files.
type File struct {
	ID          uuid.UUID
	OwnerID     *uuid.UUID
	UploadID    string
	State       fileState
	SizeBytes   int64
	ContentType string
	CreatedAt   time.Time
}

// Files joins the files table and the storage.
type Files struct {
	db      *gorm.DB
	storage storage.Storage
	logger  *slog.Logger
}

// NewFiles returns Files.
func NewFiles(db *gorm.DB, store storage.Storage, logger *slog.Logger) *Files {
	return &Files{db: db, storage: store, logger: logger}
}

// OpenFile opens an attached file.
func (f *Files) OpenFile(ctx context.Context, fileID uuid.UUID) (File, io.ReadSeekCloser, error) {
	var file File
	if err := f.db.WithContext(ctx).Take(&file, "id = ? AND state = ?", fileID, stateAttached).Error; err != nil {
		return File{}, nil, database.MapNotFound(err, "file", fileID)
	}
	content, err := f.storage.OpenFile(ctx, fileID, file.SizeBytes)
	if err != nil {
		return File{}, nil, fmt.Errorf("open file %s: %w", fileID, err)
	}
	return file, content, nil
}

// Usage is what an account stores. Uploads count in full from their creation.
type Usage struct {
	UsedBytes       int64
	UnattachedCount int
}

// GetUsage sums the files of ownerID.
func GetUsage(db *gorm.DB, ownerID uuid.UUID) (usage Usage, err error) {
	err = db.Model(&File{}).
		Select("coalesce(sum(size_bytes), 0) AS used_bytes, count(*) FILTER (WHERE state = ?) AS unattached_count", stateUnattached).
		Where("owner_id = ? AND state <> ?", ownerID, stateDeleted).Scan(&usage).Error
	if err != nil {
		return usage, fmt.Errorf("sum files of user %s: %w", ownerID, err)
	}
	return usage, nil
}

package media

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	tusd "github.com/tus/tusd/v2/pkg/handler"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/media/probe"
	"throughline/server/internal/problem"
)

// Upload is a complete upload whose content has been accepted.
type Upload struct {
	FileID    uuid.UUID
	SizeBytes int64
	probe.Info
}

// VideoFiles holds the columns that describe a stored video and its thumbnail.
type VideoFiles struct {
	FileID          uuid.UUID
	ThumbnailFileID uuid.UUID
	DurationMs      int
	Fps             float64
	Width           int
	Height          int
	SizeBytes       int64
}

// VideoUpload is an inspected video with its thumbnail.
type VideoUpload struct {
	Video     Upload
	Thumbnail Upload
}

// InspectUpload checks that ownerID has completed the upload, and probes its
// content. It reads from storage, so call it outside a transaction.
func (f *Files) InspectUpload(ctx context.Context, ownerID uuid.UUID, uploadID string, probeContent probe.Func) (Upload, error) {
	file, err := f.findUpload(ctx, ownerID, uploadID)
	if err != nil {
		return Upload{}, err
	}
	return f.inspectFile(ctx, file, probeContent)
}

// InspectVideoUpload is InspectUpload for a video and its thumbnail.
func (f *Files) InspectVideoUpload(ctx context.Context, ownerID uuid.UUID, uploadID, thumbnailUploadID string) (VideoUpload, error) {
	video, err := f.InspectUpload(ctx, ownerID, uploadID, probe.ReadVideo)
	if err != nil {
		return VideoUpload{}, err
	}
	thumbnail, err := f.InspectUpload(ctx, ownerID, thumbnailUploadID, probe.ReadImage)
	return VideoUpload{Video: video, Thumbnail: thumbnail}, err
}

// AttachUpload reserves an upload for the record that tx writes.
func AttachUpload(tx *gorm.DB, upload Upload) error {
	result := tx.Model(&File{}).Where("id = ? AND state = ?", upload.FileID, stateUnattached).
		Updates(File{State: stateAttached, ContentType: upload.ContentType})
	if result.Error != nil {
		return fmt.Errorf("attach file %s: %w", upload.FileID, result.Error)
	}
	if result.RowsAffected == 0 {
		return problem.New(api.ProblemCodeUploadInUse, "the upload of file %s belongs to another record", upload.FileID)
	}
	return nil
}

// AttachVideoUpload is AttachUpload for a video and its thumbnail.
func AttachVideoUpload(tx *gorm.DB, upload VideoUpload) (VideoFiles, error) {
	if err := AttachUpload(tx, upload.Video); err != nil {
		return VideoFiles{}, err
	}
	return VideoFiles{
		FileID:          upload.Video.FileID,
		ThumbnailFileID: upload.Thumbnail.FileID,
		DurationMs:      upload.Video.DurationMs,
		Fps:             upload.Video.Fps,
		Width:           upload.Video.Width,
		Height:          upload.Video.Height,
		SizeBytes:       upload.Video.SizeBytes,
	}, AttachUpload(tx, upload.Thumbnail)
}

// findUpload treats another user's upload as absent.
func (f *Files) findUpload(ctx context.Context, ownerID uuid.UUID, uploadID string) (File, error) {
	var file File
	err := f.db.WithContext(ctx).Take(&file, "upload_id = ? AND owner_id = ? AND state <> ?", uploadID, ownerID, stateDeleted).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return File{}, newUploadNotFoundError(uploadID)
	}
	return file, err
}

func (f *Files) inspectFile(ctx context.Context, file File, probeContent probe.Func) (Upload, error) {
	if file.State == stateUnattached {
		if err := f.finalizeUpload(ctx, file); err != nil {
			return Upload{}, err
		}
	}
	content, err := f.storage.OpenFile(ctx, file.ID, file.SizeBytes)
	if err != nil {
		return Upload{}, fmt.Errorf("open file %s: %w", file.ID, err)
	}
	defer content.Close()
	info, err := probeContent(content, file.SizeBytes)
	return Upload{FileID: file.ID, SizeBytes: file.SizeBytes, Info: info}, err
}

func (f *Files) finalizeUpload(ctx context.Context, file File) error {
	var progress tusd.FileInfo
	upload, err := f.storage.GetUpload(ctx, file.UploadID)
	if err == nil {
		progress, err = upload.GetInfo(ctx)
	}
	if errors.Is(err, tusd.ErrNotFound) {
		return newUploadNotFoundError(file.UploadID)
	}
	if err != nil {
		return fmt.Errorf("read progress of file %s: %w", file.ID, err)
	}
	if progress.Offset != file.SizeBytes {
		return problem.New(api.ProblemCodeUploadIncomplete, "upload %s has %d of %d bytes", file.UploadID, progress.Offset, file.SizeBytes)
	}
	if err := f.storage.FinalizeUpload(ctx, file.ID, upload); err != nil {
		return fmt.Errorf("finalize file %s: %w", file.ID, err)
	}
	return nil
}

func newUploadNotFoundError(uploadID string) *problem.Error {
	return problem.New(api.ProblemCodeUploadNotFound, "upload %q is unknown or has expired", uploadID)
}

package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"
	tusd "github.com/tus/tusd/v2/pkg/handler"

	"throughline/server/internal/media/probe"
)

// ImportFile probes a local file and copies it to storage as an upload without an owner.
func (f *Files) ImportFile(ctx context.Context, path string, probeContent probe.Func) (Upload, error) {
	source, err := os.Open(path) //nolint:gosec // The path is the operator's own argument.
	if err != nil {
		return Upload{}, err
	}
	defer source.Close()
	stat, err := source.Stat()
	if err != nil {
		return Upload{}, err
	}
	info, err := probeContent(source, stat.Size())
	if err != nil {
		return Upload{}, fmt.Errorf("probe %s: %w", path, err)
	}
	if _, err := source.Seek(0, io.SeekStart); err != nil {
		return Upload{}, err
	}

	file, upload, err := f.createStorageUpload(ctx, nil, stat.Size())
	if err != nil {
		return Upload{}, err
	}
	if err := f.db.WithContext(ctx).Create(&file).Error; err != nil {
		return Upload{}, errors.Join(err, f.removeContent(ctx, file))
	}
	// From here on, a failure leaves an unattached upload, which expires.
	if _, err := upload.WriteChunk(ctx, 0, source); err != nil {
		return Upload{}, fmt.Errorf("copy %s: %w", path, err)
	}
	return Upload{FileID: file.ID, SizeBytes: file.SizeBytes, Info: info}, f.finalizeUpload(ctx, file)
}

// createStorageUpload starts an upload in storage and returns the row that the caller must insert.
func (f *Files) createStorageUpload(ctx context.Context, ownerID *uuid.UUID, sizeBytes int64) (File, tusd.Upload, error) {
	fileID := uuid.New()
	upload, err := f.storage.NewUpload(ctx, tusd.FileInfo{ID: fileID.String(), Size: sizeBytes})
	if err != nil {
		return File{}, nil, fmt.Errorf("create upload of %d bytes: %w", sizeBytes, err)
	}
	info, err := upload.GetInfo(ctx)
	if err != nil {
		return File{}, nil, fmt.Errorf("read ID of upload %s: %w", fileID, err)
	}
	return File{ID: fileID, OwnerID: ownerID, UploadID: info.ID, State: stateUnattached, SizeBytes: sizeBytes}, upload, nil
}

package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	tusd "github.com/tus/tusd/v2/pkg/handler"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/internal/database"
)

const (
	uploadLifetime      = 24 * time.Hour
	requestPurgeTimeout = 3 * time.Second
	purgeBatchSize      = 500
)

// DeleteFunc removes records in tx and returns the files that they referred to.
type DeleteFunc func(tx *gorm.DB) (fileIDs []uuid.UUID, err error)

// DeleteWithFiles runs deleteRecords in a transaction that also marks its files
// as deleted, then purges them. PurgeDeletedFiles finishes a purge that fails.
func (f *Files) DeleteWithFiles(ctx context.Context, deleteRecords DeleteFunc) error {
	var files []File
	err := f.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		fileIDs, err := deleteRecords(tx)
		if err != nil || len(fileIDs) == 0 {
			return err
		}
		return tx.Model(&files).Clauses(clause.Returning{}).
			Where("id = ANY(?)", database.UUIDArray(fileIDs)).Update("state", stateDeleted).Error
	})
	if err != nil {
		return err
	}
	purgeCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestPurgeTimeout)
	defer cancel()
	if err := f.purgeFiles(purgeCtx, files); err != nil {
		f.logger.Warn("file purge deferred to the cleanup job", "error", err)
	}
	return nil
}

// ListFileIDs returns every file of ownerID.
func ListFileIDs(tx *gorm.DB, ownerID uuid.UUID) (fileIDs []uuid.UUID, err error) {
	err = tx.Model(&File{}).Where("owner_id = ?", ownerID).Pluck("id", &fileIDs).Error
	return fileIDs, err
}

// PurgeDeletedFiles expires abandoned uploads and removes every deleted file from storage.
func (f *Files) PurgeDeletedFiles(ctx context.Context) error {
	db := f.db.WithContext(ctx)
	err := db.Model(&File{}).Where("state = ? AND created_at < ?", stateUnattached, time.Now().Add(-uploadLifetime)).
		Update("state", stateDeleted).Error
	if err != nil {
		return fmt.Errorf("expire uploads: %w", err)
	}
	var batch []File
	var purgeErr error
	err = db.Where("state = ?", stateDeleted).FindInBatches(&batch, purgeBatchSize, func(*gorm.DB, int) error {
		// Continue after a failure, so that one bad file does not block the others.
		if err := f.purgeFiles(ctx, batch); err != nil {
			purgeErr = err
		}
		return nil
	}).Error
	return errors.Join(err, purgeErr)
}

// DeleteOrphanedFiles removes stored files that have no row, such as those of a crash during creation.
func (f *Files) DeleteOrphanedFiles(ctx context.Context) error {
	return f.storage.WalkFiles(ctx, time.Now().Add(-uploadLifetime), func(fileIDs []uuid.UUID) error {
		var orphans []File
		err := f.db.WithContext(ctx).
			Raw("SELECT unnest(CAST(? AS uuid[])) AS id EXCEPT SELECT id FROM files WHERE id = ANY(?)",
				database.UUIDArray(fileIDs), database.UUIDArray(fileIDs)).Scan(&orphans).Error
		if err != nil {
			return fmt.Errorf("find orphans among %d files: %w", len(fileIDs), err)
		}
		for _, orphan := range orphans {
			if err := f.storage.DeleteFile(ctx, orphan.ID); err != nil {
				return fmt.Errorf("delete orphaned file %s: %w", orphan.ID, err)
			}
		}
		return nil
	})
}

// purgeFiles tries every file until ctx ends, and returns the last failure.
func (f *Files) purgeFiles(ctx context.Context, files []File) (lastErr error) {
	for _, file := range files {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		err := f.removeContent(ctx, file)
		if err == nil {
			err = f.db.WithContext(ctx).Delete(&file).Error
		}
		if err != nil {
			lastErr = fmt.Errorf("purge file %s: %w", file.ID, err)
		}
	}
	return lastErr
}

func (f *Files) removeContent(ctx context.Context, file File) error {
	// A file that was never attached has no content type, and can still be an open multipart upload.
	if file.ContentType == "" {
		upload, err := f.storage.GetUpload(ctx, file.UploadID)
		if err == nil {
			err = f.storage.AsTerminatableUpload(upload).Terminate(ctx)
		}
		if err != nil && !errors.Is(err, tusd.ErrNotFound) {
			return err
		}
	}
	return f.storage.DeleteFile(ctx, file.ID)
}

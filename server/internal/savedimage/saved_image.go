// Package savedimage backs up screenshots of video frames.
package savedimage

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/media"
	"throughline/server/internal/media/probe"
	"throughline/server/internal/record"
	"throughline/server/internal/user"
)

type savedImage struct {
	OwnerID    uuid.UUID `gorm:"primaryKey"`
	ID         uuid.UUID `gorm:"primaryKey"`
	VideoID    *uuid.UUID
	FrameIndex int
	FileID     uuid.UUID
	Width      int
	Height     int
	CreatedAt  time.Time `gorm:"autoCreateTime:false"`
	record.Version
}

// Service implements the /saved-images routes.
type Service struct {
	db     *gorm.DB
	ledger *record.Ledger
	files  *media.Files
	signer *media.Signer
}

// NewService returns a Service.
func NewService(db *gorm.DB, ledger *record.Ledger, files *media.Files, signer *media.Signer) *Service {
	return &Service{db: db, ledger: ledger, files: files, signer: signer}
}

// PutImage writes a saved image if update wins, and returns the stored one.
func (s *Service) PutImage(ctx context.Context, ownerID, id uuid.UUID, update api.SavedImageUpdate) (api.SavedImage, error) {
	// The upload matters only for a new image, so inspectErr must not fail a repeated request.
	upload, inspectErr := s.files.InspectUpload(ctx, ownerID, update.UploadID, probe.ReadImage)
	mutation := record.Mutation{
		OwnerID: ownerID, Kind: api.RecordKindSavedImage, RecordID: id,
		MutationID: update.MutationID, UpdatedAt: update.UpdatedAt, Payload: update,
	}
	stored, err := record.ApplyMutation(ctx, s.ledger, mutation, func(tx *gorm.DB, _ user.User, version record.Version) (savedImage, error) {
		var image savedImage
		err := record.FilterByIDs(tx, ownerID, id).Take(&image).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			if inspectErr != nil {
				return image, inspectErr
			}
			image = savedImage{OwnerID: ownerID, ID: id, FileID: upload.FileID, Width: upload.Width, Height: upload.Height}
			err = media.AttachUpload(tx, upload)
		}
		if err != nil {
			return image, err
		}
		image.VideoID, image.FrameIndex, image.CreatedAt, image.Version = update.VideoID, update.FrameIndex, update.CreatedAt, version
		return record.UpsertRow(tx, image)
	})
	return s.convertImage(stored), err
}

// GetImage returns one of the owner's images.
func (s *Service) GetImage(ctx context.Context, ownerID, id uuid.UUID) (api.SavedImage, error) {
	var image savedImage
	err := record.FilterByIDs(s.db.WithContext(ctx), ownerID, id).Take(&image).Error
	return s.convertImage(image), database.MapNotFound(err, "saved image", id)
}

// ListImages returns one page of the owner's images.
func (s *Service) ListImages(ctx context.Context, ownerID uuid.UUID, page *int) (api.SavedImagePage, error) {
	query := s.db.WithContext(ctx).Where("owner_id = ?", ownerID).Order("created_at DESC, id")
	items, nextPage, err := database.FindPage(query, page, s.convertImage)
	return api.SavedImagePage{Items: items, NextPage: nextPage}, err
}

// FindImages returns the owner's images with these IDs.
func (s *Service) FindImages(tx *gorm.DB, ownerID uuid.UUID, ids []uuid.UUID) ([]api.SavedImage, error) {
	return database.FindAll(record.FilterByIDs(tx, ownerID, ids...), s.convertImage)
}

// DeleteImage deletes an image and its file for good.
func (s *Service) DeleteImage(ctx context.Context, ownerID, id uuid.UUID) error {
	return s.files.DeleteWithFiles(ctx, func(tx *gorm.DB) ([]uuid.UUID, error) {
		if err := record.WriteTombstones(tx, ownerID, api.RecordKindSavedImage, id); err != nil {
			return nil, err
		}
		var images []savedImage
		err := record.FilterByIDs(tx, ownerID, id).Clauses(clause.Returning{}).Delete(&images).Error
		return database.ConvertRows(images, func(image savedImage) uuid.UUID { return image.FileID }), err
	})
}

func (s *Service) convertImage(image savedImage) api.SavedImage {
	return api.SavedImage{
		ID: image.ID, OwnerID: image.OwnerID, VideoID: image.VideoID, FrameIndex: image.FrameIndex,
		ImageURL: s.signer.SignURL(image.FileID), Width: image.Width, Height: image.Height, CreatedAt: image.CreatedAt,
		MutationID: image.MutationID, UpdatedAt: image.UpdatedAt, Revision: image.Revision,
	}
}

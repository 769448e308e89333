package video

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/media"
	"throughline/server/internal/optional"
	"throughline/server/internal/problem"
	"throughline/server/internal/record"
	"throughline/server/internal/review"
	"throughline/server/internal/user"
)

// CreateVideo registers an uploaded video. If it exists, only its metadata is written.
func (s *Service) CreateVideo(ctx context.Context, ownerID uuid.UUID, creation api.VideoCreation) (api.Video, error) {
	// The uploads matter only for a new video, so inspectErr must not fail a repeated request.
	upload, inspectErr := s.files.InspectVideoUpload(ctx, ownerID, creation.UploadID, creation.ThumbnailUploadID)
	return s.writeVideo(ctx, ownerID, creation.ID, extractMetadata(creation), func(tx *gorm.DB) (media.VideoFiles, error) {
		if err := review.CheckVideoOwner(tx, ownerID, creation.ID); err != nil {
			return media.VideoFiles{}, err
		}
		if inspectErr != nil {
			return media.VideoFiles{}, inspectErr
		}
		return media.AttachVideoUpload(tx, upload)
	})
}

// UpdateVideo writes a video's metadata if update wins, and returns the stored video.
func (s *Service) UpdateVideo(ctx context.Context, ownerID, id uuid.UUID, update api.VideoUpdate) (api.Video, error) {
	return s.writeVideo(ctx, ownerID, id, update, func(*gorm.DB) (media.VideoFiles, error) {
		return media.VideoFiles{}, problem.NewNotFound("video", id)
	})
}

// writeVideo calls attachFiles only if the owner has no video with id yet.
func (s *Service) writeVideo(
	ctx context.Context, ownerID, id uuid.UUID, update api.VideoUpdate, attachFiles func(*gorm.DB) (media.VideoFiles, error),
) (api.Video, error) {
	mutation := record.Mutation{
		OwnerID: ownerID, Kind: api.RecordKindVideo, RecordID: id,
		MutationID: update.MutationID, UpdatedAt: update.UpdatedAt, Payload: update,
	}
	stored, err := record.ApplyMutation(ctx, s.ledger, mutation, func(tx *gorm.DB, owner user.User, version record.Version) (video, error) {
		row, err := findOwnVideo(tx, ownerID, id)
		isNew := errors.Is(err, gorm.ErrRecordNotFound)
		if isNew {
			row = video{ID: id, OwnerID: &ownerID}
			row.VideoFiles, err = attachFiles(tx)
		}
		if err != nil {
			return row, err
		}
		if err := row.applyUpdate(owner, update, version); err != nil {
			return row, err
		}
		// IDs are global, so an upsert could overwrite another owner's row.
		if isNew {
			return row, tx.Create(&row).Error
		}
		return row, tx.Save(&row).Error
	})
	if database.IsUniqueViolation(err) {
		err = problem.New(api.ProblemCodeIDConflict, "video %s belongs to another user", id)
	}
	return s.convertVideo(stored), err
}

func (v *video) applyUpdate(owner user.User, update api.VideoUpdate, version record.Version) error {
	v.Title = update.Title
	v.Category = update.Category
	v.Source = update.Source
	v.IsRetimed = optional.GetOrZero(update.IsRetimed)
	v.CaptureFps = update.CaptureFps
	v.ParentVideoID = update.ParentVideoID
	v.PairedVideoID = update.PairedVideoID
	v.ShotClip = update.ShotClip
	v.Shot = update.Shot
	v.CreatedAt = update.CreatedAt
	v.Version = version
	if !update.IsPublic {
		v.PublishedAt = nil
		return nil
	}
	if v.PublishedAt == nil {
		v.PublishedAt = new(database.GetCurrentTime())
	}
	return v.checkPublishable(owner)
}

func (v *video) checkPublishable(owner user.User) error {
	if err := owner.RequireRole(api.RoleCoach); err != nil {
		return err
	}
	if owner.IsPublishingBlocked || v.IsPublishingBlocked {
		return problem.New(api.ProblemCodePublishingBlocked, "an operator has unpublished video %s or its coach", v.ID)
	}
	if v.Category == api.CategoryProSwings {
		return problem.New(api.ProblemCodeCategoryReserved, "category %s is for licensed videos", v.Category)
	}
	return nil
}

func extractMetadata(creation api.VideoCreation) api.VideoUpdate {
	return api.VideoUpdate{
		Title:         creation.Title,
		Category:      creation.Category,
		Source:        creation.Source,
		IsPublic:      creation.IsPublic,
		IsRetimed:     creation.IsRetimed,
		CaptureFps:    creation.CaptureFps,
		ParentVideoID: creation.ParentVideoID,
		PairedVideoID: creation.PairedVideoID,
		ShotClip:      creation.ShotClip,
		Shot:          creation.Shot,
		CreatedAt:     creation.CreatedAt,
		MutationID:    creation.MutationID,
		UpdatedAt:     creation.UpdatedAt,
	}
}

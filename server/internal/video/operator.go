package video

import (
	"context"
	"errors"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/media"
	"throughline/server/internal/media/probe"
	"throughline/server/internal/record"
)

const maxTitleLength = 60

// LicensedVideo describes local files that an operator adds to the library.
type LicensedVideo struct {
	VideoPath     string
	ThumbnailPath string
	Title         string
	Category      api.Category
	// Credit is shown in place of a coach. License is for the operator's records only.
	Credit     string
	License    string
	IsRetimed  bool
	CaptureFps *float64
}

// ImportLicensedVideo copies the files to storage and publishes a video that has no owner.
func ImportLicensedVideo(ctx context.Context, db *gorm.DB, files *media.Files, licensed LicensedVideo) (id uuid.UUID, err error) {
	if err := licensed.validate(); err != nil {
		return uuid.Nil, err
	}
	var upload media.VideoUpload
	if upload.Thumbnail, err = files.ImportFile(ctx, licensed.ThumbnailPath, probe.ReadImage); err != nil {
		return uuid.Nil, err
	}
	if upload.Video, err = files.ImportFile(ctx, licensed.VideoPath, probe.ReadVideo); err != nil {
		return uuid.Nil, err
	}
	now := database.GetCurrentTime()
	row := video{
		ID: uuid.New(), Credit: &licensed.Credit, License: &licensed.License, Title: licensed.Title,
		Category: licensed.Category, Source: api.VideoSourceLibrary, IsRetimed: licensed.IsRetimed,
		CaptureFps: licensed.CaptureFps, PublishedAt: &now, CreatedAt: now, Version: record.Version{UpdatedAt: now},
	}
	return row.ID, db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if row.VideoFiles, err = media.AttachVideoUpload(tx, upload); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
}

// UnpublishVideo removes a video from the library, and stops its owner from publishing it again.
func UnpublishVideo(tx *gorm.DB, id uuid.UUID) error {
	var stored video
	err := tx.Take(&stored, "id = ?", id).Error
	if err != nil {
		return database.MapNotFound(err, "video", id)
	}
	changes := video{IsPublishingBlocked: true, Version: stored.Version}
	if stored.OwnerID != nil {
		if changes.Version, err = record.AdvanceRevision(tx, *stored.OwnerID, api.RecordKindVideo, id); err != nil {
			return err
		}
	}
	return tx.Model(&stored).Select("published_at", "is_publishing_blocked", "mutation_id", "updated_at", "revision").Updates(changes).Error
}

// UnpublishCoachVideos calls UnpublishVideo for each published video of coachID.
func UnpublishCoachVideos(tx *gorm.DB, coachID uuid.UUID) error {
	var ids []uuid.UUID
	if err := tx.Model(&video{}).Where("owner_id = ? AND published_at IS NOT NULL", coachID).Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("list published videos of coach %s: %w", coachID, err)
	}
	for _, id := range ids {
		if err := UnpublishVideo(tx, id); err != nil {
			return err
		}
	}
	return nil
}

func (l LicensedVideo) validate() error {
	if titleLength := utf8.RuneCountInString(l.Title); titleLength == 0 || titleLength > maxTitleLength {
		return fmt.Errorf("title has %d characters, expected 1 to %d", titleLength, maxTitleLength)
	}
	if !l.Category.Valid() {
		return fmt.Errorf("category %q is unknown", l.Category)
	}
	if l.Credit == "" || l.License == "" {
		return errors.New("credit and license must not be empty")
	}
	return nil
}

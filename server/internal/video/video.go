// Package video implements backed-up videos and the public library.
package video

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/media"
	"throughline/server/internal/optional"
	"throughline/server/internal/record"
)

type video struct {
	ID                  uuid.UUID
	OwnerID             *uuid.UUID
	Credit              *string
	License             *string
	Title               string
	Category            api.Category
	Source              api.VideoSource
	PublishedAt         *time.Time
	IsPublishingBlocked bool
	IsRetimed           bool
	CaptureFps          *float64
	ParentVideoID       *uuid.UUID
	PairedVideoID       *uuid.UUID
	ShotClip            *api.ShotClip `gorm:"serializer:json"`
	Shot                *api.Shot     `gorm:"serializer:json"`
	CreatedAt           time.Time     `gorm:"autoCreateTime:false"`
	media.VideoFiles
	record.Version
}

// Service implements the /videos and /me/videos routes.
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

// GetOwnVideo returns one of the owner's videos.
func (s *Service) GetOwnVideo(ctx context.Context, ownerID, id uuid.UUID) (api.Video, error) {
	stored, err := findOwnVideo(s.db.WithContext(ctx), ownerID, id)
	return s.convertVideo(stored), database.MapNotFound(err, "video", id)
}

// ListOwnVideos returns one page of the owner's videos.
func (s *Service) ListOwnVideos(ctx context.Context, ownerID uuid.UUID, page *int) (api.VideoPage, error) {
	query := s.db.WithContext(ctx).Where("owner_id = ?", ownerID).Order("created_at DESC, id")
	items, nextPage, err := database.FindPage(query, page, s.convertVideo)
	return api.VideoPage{Items: items, NextPage: nextPage}, err
}

// FindVideos returns the owner's videos with these IDs.
func (s *Service) FindVideos(tx *gorm.DB, ownerID uuid.UUID, ids []uuid.UUID) ([]api.Video, error) {
	return database.FindAll(record.FilterByIDs(tx, ownerID, ids...), s.convertVideo)
}

func findOwnVideo(db *gorm.DB, ownerID, id uuid.UUID) (stored video, err error) {
	err = db.Take(&stored, "id = ? AND owner_id = ?", id, ownerID).Error
	return stored, err
}

func (s *Service) convertVideo(stored video) api.Video {
	return api.Video{
		ID:            stored.ID,
		OwnerID:       optional.GetOrZero(stored.OwnerID),
		Title:         stored.Title,
		Category:      stored.Category,
		Source:        stored.Source,
		IsPublic:      stored.PublishedAt != nil,
		IsRetimed:     stored.IsRetimed,
		CaptureFps:    stored.CaptureFps,
		ParentVideoID: stored.ParentVideoID,
		PairedVideoID: stored.PairedVideoID,
		ShotClip:      stored.ShotClip,
		Shot:          stored.Shot,
		CreatedAt:     stored.CreatedAt,
		RemoteURL:     s.signer.SignURL(stored.FileID),
		ThumbURL:      s.signer.SignURL(stored.ThumbnailFileID),
		DurationMs:    stored.DurationMs,
		Fps:           stored.Fps,
		Width:         stored.Width,
		Height:        stored.Height,
		SizeBytes:     stored.SizeBytes,
		MutationID:    stored.MutationID,
		UpdatedAt:     stored.UpdatedAt,
		Revision:      stored.Revision,
	}
}

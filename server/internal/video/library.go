package video

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/media"
	"throughline/server/internal/user"
)

// libraryVideo holds the columns of videos that anyone may see once it is published.
type libraryVideo struct {
	ID          uuid.UUID
	OwnerID     *uuid.UUID
	Owner       *user.Summary
	Credit      *string
	Title       string
	Category    api.Category
	PublishedAt time.Time
	IsRetimed   bool
	CaptureFps  *float64
	media.VideoFiles
}

func (libraryVideo) TableName() string { return "videos" }

// ListLibraryVideos returns one page of published videos.
func (s *Service) ListLibraryVideos(ctx context.Context, params api.ListLibraryVideosParams) (api.LibraryVideoPage, error) {
	query := database.FilterBySearch(s.queryLibrary(ctx), params.Query).Order("published_at DESC, videos.id")
	if params.Category != nil {
		query = query.Where("category = ?", params.Category)
	}
	items, nextPage, err := database.FindPage(query, params.Page, s.convertLibraryVideo)
	return api.LibraryVideoPage{Items: items, NextPage: nextPage}, err
}

// GetLibraryVideo returns a published video.
func (s *Service) GetLibraryVideo(ctx context.Context, id uuid.UUID) (api.LibraryVideo, error) {
	var stored libraryVideo
	err := s.queryLibrary(ctx).Take(&stored, "videos.id = ?", id).Error
	return s.convertLibraryVideo(stored), database.MapNotFound(err, "library video", id)
}

func (s *Service) queryLibrary(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Joins("Owner").Where("published_at IS NOT NULL")
}

func (s *Service) convertLibraryVideo(stored libraryVideo) api.LibraryVideo {
	converted := api.LibraryVideo{
		ID:          stored.ID,
		Title:       stored.Title,
		Category:    stored.Category,
		Credit:      stored.Credit,
		PublishedAt: stored.PublishedAt,
		IsRetimed:   stored.IsRetimed,
		CaptureFps:  stored.CaptureFps,
		RemoteURL:   s.signer.SignURL(stored.FileID),
		ThumbURL:    s.signer.SignURL(stored.ThumbnailFileID),
		DurationMs:  stored.DurationMs,
		Fps:         stored.Fps,
		Width:       stored.Width,
		Height:      stored.Height,
		SizeBytes:   stored.SizeBytes,
	}
	if stored.Owner != nil {
		converted.Coach = new(stored.Owner.ToAPI(s.signer))
	}
	return converted
}

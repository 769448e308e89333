package review

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/problem"
)

// GetReview returns what viewerID may see of a review. A visitor's viewerID is uuid.Nil.
func (s *Service) GetReview(ctx context.Context, viewerID, id uuid.UUID) (detail api.Review, err error) {
	err = database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) error {
		var stored review
		if err := tx.Joins("Learner").Joins("Coach").Take(&stored, "reviews.id = ?", id).Error; err != nil {
			return database.MapNotFound(err, "review", id)
		}
		if !stored.isParticipant(viewerID) && !stored.isOnCoachPage() {
			return problem.NewNotFound("review", id)
		}
		detail = s.convertReview(stored, viewerID)
		if !stored.isMediaVisibleTo(viewerID) {
			return nil
		}
		detail.VideoURL = s.signer.SignOptionalURL(&stored.FileID)
		detail.AudioURL = s.signer.SignOptionalURL(stored.AudioFileID)
		detail.Analysis, detail.Shot, detail.Walkthrough = stored.Analysis, stored.Shot, stored.Walkthrough
		return loadAnnotations(tx, &detail)
	})
	return detail, err
}

func (s *Service) convertSummary(stored Summary, viewerID uuid.UUID) api.ReviewSummary {
	summary := api.ReviewSummary{
		ID:              stored.ID,
		VideoID:         stored.VideoID,
		Title:           stored.Title,
		State:           stored.State,
		CloseReason:     stored.CloseReason,
		Learner:         stored.Learner.ToAPI(s.signer),
		Coach:           stored.Coach.ToAPI(s.signer),
		IsPublic:        stored.IsPublic,
		DurationMs:      stored.DurationMs,
		CoachComment:    stored.CoachComment,
		AudioDurationMs: stored.AudioDurationMs,
		CreatedAt:       stored.CreatedAt,
		ClosedAt:        stored.ClosedAt,
	}
	if stored.isParticipant(viewerID) {
		summary.Note = stored.Note
	}
	if stored.isMediaVisibleTo(viewerID) {
		summary.ThumbURL = s.signer.SignOptionalURL(&stored.ThumbnailFileID)
	}
	return summary
}

// convertReview leaves out the media, drawings, analysis and shot.
func (s *Service) convertReview(stored review, viewerID uuid.UUID) api.Review {
	summary := s.convertSummary(stored.Summary, viewerID)
	return api.Review{
		ID:                 summary.ID,
		VideoID:            summary.VideoID,
		Title:              summary.Title,
		Note:               summary.Note,
		State:              summary.State,
		CloseReason:        summary.CloseReason,
		Learner:            summary.Learner,
		Coach:              summary.Coach,
		IsPublic:           summary.IsPublic,
		ThumbURL:           summary.ThumbURL,
		DurationMs:         summary.DurationMs,
		CoachComment:       summary.CoachComment,
		AudioDurationMs:    summary.AudioDurationMs,
		CreatedAt:          summary.CreatedAt,
		ClosedAt:           summary.ClosedAt,
		Fps:                stored.Fps,
		Width:              stored.Width,
		Height:             stored.Height,
		SizeBytes:          stored.SizeBytes,
		IsRetimed:          stored.IsRetimed,
		CaptureFps:         stored.CaptureFps,
		LearnerAnnotations: []api.ReviewAnnotation{},
		CoachAnnotations:   []api.ReviewAnnotation{},
	}
}

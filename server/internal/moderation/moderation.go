// Package moderation implements users' reports and the operator's responses to them.
package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/optional"
	"throughline/server/internal/problem"
	"throughline/server/internal/review"
	"throughline/server/internal/user"
	"throughline/server/internal/video"
)

type report struct {
	ID         uuid.UUID
	ReporterID uuid.UUID
	VideoID    *uuid.UUID
	ReviewID   *uuid.UUID
	Reason     api.ReportReason
	Details    string
}

// OpenReport is a report whose subject is still public.
type OpenReport struct {
	CreatedAt time.Time
	// Kind is "video" or "review".
	Kind      string
	SubjectID uuid.UUID
	// CoachID is nil for a licensed video.
	CoachID *uuid.UUID
	Title   string
	Reason  api.ReportReason
	Details string
}

const publicSubjectsQuery = `
	SELECT 'video' AS kind, id, owner_id AS coach_id, title FROM videos WHERE published_at IS NOT NULL
	UNION ALL
	SELECT 'review', reviews.id, coach_id, title FROM reviews JOIN users ON users.id = coach_id
	WHERE state = 'reviewed' AND is_public AND is_public_profile`

// Service implements the /reports route and the operator's moderation commands.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// CreateReport reports a public video or review. A user's second report of the same one has no effect.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, creation api.ReportCreation) error {
	if (creation.VideoID == nil) == (creation.ReviewID == nil) {
		return problem.New(api.ProblemCodeInvalidRequest, "exactly one of videoId and reviewId is required")
	}
	kind, subjectID := "video", creation.VideoID
	if creation.ReviewID != nil {
		kind, subjectID = "review", creation.ReviewID
	}
	db := s.db.WithContext(ctx)
	if _, err := user.GetCaller(db, reporterID); err != nil {
		return err
	}
	var subjectCount int64
	if err := db.Table("(?) AS subjects", db.Raw(publicSubjectsQuery)).Where("kind = ? AND id = ?", kind, subjectID).Count(&subjectCount).Error; err != nil {
		return fmt.Errorf("find public %s %s: %w", kind, subjectID, err)
	}
	if subjectCount == 0 {
		return problem.NewNotFound("public "+kind, subjectID)
	}
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&report{
		ID: uuid.New(), ReporterID: reporterID, VideoID: creation.VideoID, ReviewID: creation.ReviewID,
		Reason: creation.Reason, Details: optional.GetOrZero(creation.Details),
	}).Error
}

// ListOpenReports returns up to limit reports, newest first.
func (s *Service) ListOpenReports(ctx context.Context, limit int) (reports []OpenReport, err error) {
	db := s.db.WithContext(ctx)
	err = db.Raw(`
		SELECT reports.created_at, kind, subjects.id AS subject_id, coach_id, title, reason, details
		FROM reports JOIN (?) AS subjects
			ON subjects.id = CASE kind WHEN 'video' THEN reports.video_id ELSE reports.review_id END
		ORDER BY reports.created_at DESC LIMIT ?`, db.Raw(publicSubjectsQuery), limit).Scan(&reports).Error
	return reports, err
}

// UnpublishVideo removes a video from the library for good.
func (s *Service) UnpublishVideo(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return video.UnpublishVideo(tx, id) })
}

// UnpublishReview removes a review from its coach page for good.
func (s *Service) UnpublishReview(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return review.UnpublishReview(tx, id) })
}

// UnpublishCoach hides a coach's profile and videos, and stops the coach from publishing.
// Linked learners can still send the coach reviews.
func (s *Service) UnpublishCoach(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&user.User{}).Where("id = ? AND role = ?", id, api.RoleCoach).
			Updates(map[string]any{"is_public_profile": false, "is_publishing_blocked": true})
		if result.Error != nil {
			return fmt.Errorf("hide coach %s: %w", id, result.Error)
		}
		if result.RowsAffected == 0 {
			return problem.NewNotFound("coach", id)
		}
		return video.UnpublishCoachVideos(tx, id)
	})
}

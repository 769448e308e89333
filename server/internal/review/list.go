package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
)

// ListReviews returns one page of the reviews in which userID takes part, with counts per state.
func (s *Service) ListReviews(ctx context.Context, userID uuid.UUID, params api.ListReviewsParams) (page api.ReviewPage, err error) {
	db := s.db.WithContext(ctx)
	err = filterReviews(db.Table("reviews"), userID, params).Select(`
		count(*) FILTER (WHERE state = 'pending') AS pending,
		count(*) FILTER (WHERE state = 'reviewed') AS reviewed,
		count(*) FILTER (WHERE state = 'cancelled') AS cancelled`).Scan(&page.Counts).Error
	if err != nil {
		return page, fmt.Errorf("count reviews of user %s: %w", userID, err)
	}
	query := filterReviews(db, userID, params).Joins("Learner").Joins("Coach").Order("reviews.created_at DESC, reviews.id")
	if params.State != nil {
		query = query.Where("state = ?", params.State)
	}
	page.Items, page.NextPage, err = database.FindPage(query, params.Page, func(stored Summary) api.ReviewSummary {
		return s.convertSummary(stored, userID)
	})
	return page, err
}

func filterReviews(db *gorm.DB, userID uuid.UUID, params api.ListReviewsParams) *gorm.DB {
	query := db.Where("(learner_id = ? OR coach_id = ?)", userID, userID)
	if params.LearnerID != nil {
		query = query.Where("learner_id = ?", params.LearnerID)
	}
	if params.VideoID != nil {
		query = query.Where("video_id = ?", params.VideoID)
	}
	return query
}

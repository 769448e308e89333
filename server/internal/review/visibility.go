package review

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

// SetReviewPublic records whether the learner allows the coach page to show the review.
func (s *Service) SetReviewPublic(ctx context.Context, learnerID, id uuid.UUID, isPublic bool) (api.Review, error) {
	return s.changeReview(ctx, learnerID, id, func(tx *gorm.DB, stored review) error {
		if stored.LearnerID != learnerID {
			return problem.New(api.ProblemCodeLearnerRoleRequired, "only the learner can set isPublic of review %s", id)
		}
		if isPublic && stored.IsPublishingBlocked {
			return problem.New(api.ProblemCodePublishingBlocked, "an operator has unpublished review %s", id)
		}
		return updateReviews(tx.Where("id = ? AND is_public <> ?", id, isPublic), map[string]any{"is_public": isPublic})
	})
}

// UnpublishReview removes a review from its coach page, and stops the learner from allowing it again.
func UnpublishReview(tx *gorm.DB, id uuid.UUID) error {
	rowCount, err := countReviews(tx, "id = ?", id)
	if err != nil {
		return err
	}
	if rowCount == 0 {
		return problem.NewNotFound("review", id)
	}
	return updateReviews(tx.Where("id = ?", id), map[string]any{"is_public": false, "is_publishing_blocked": true})
}

package review

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/media"
	"throughline/server/internal/media/probe"
	"throughline/server/internal/optional"
	"throughline/server/internal/problem"
)

const (
	pendingLifetime     = 14 * 24 * time.Hour
	maxWalkthroughBytes = 2 << 20
)

// CancelReview cancels a pending review for its learner, or declines it for its coach.
func (s *Service) CancelReview(ctx context.Context, userID, id uuid.UUID) (api.Review, error) {
	return s.changeReview(ctx, userID, id, func(tx *gorm.DB, stored review) error {
		if stored.State == api.ReviewStateCancelled {
			return nil
		}
		if stored.State != api.ReviewStatePending {
			return newClosedError(stored)
		}
		reason := api.CloseReasonCancelled
		if userID == stored.CoachID {
			reason = api.CloseReasonDeclined
		}
		return updateReviews(tx.Where("id = ?", id), newCancellation(reason))
	})
}

// CompleteReview stores the coach's feedback and marks the review as reviewed, atomically.
func (s *Service) CompleteReview(ctx context.Context, coachID, id uuid.UUID, completion api.ReviewCompletion) (api.Review, error) {
	// The feedback matters only for a pending review, so inspectErr must not fail a repeated request.
	audio, inspectErr := s.inspectFeedback(ctx, coachID, completion)
	return s.changeReview(ctx, coachID, id, func(tx *gorm.DB, stored review) error {
		switch {
		case stored.CoachID != coachID:
			return problem.New(api.ProblemCodeCoachRoleRequired, "only the coach can complete review %s", id)
		case stored.CompletionMutationID != nil && *stored.CompletionMutationID == completion.MutationID:
			return nil
		case stored.State != api.ReviewStatePending:
			return newClosedError(stored)
		case inspectErr != nil:
			return inspectErr
		}
		return storeFeedback(tx, stored, completion, audio)
	})
}

// ExpireReviews cancels the reviews that have been pending for longer than pendingLifetime.
func (s *Service) ExpireReviews(ctx context.Context) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		overdue := tx.Where("state = 'pending' AND created_at < ?", time.Now().Add(-pendingLifetime))
		return updateReviews(overdue, newCancellation(api.CloseReasonExpired))
	})
}

// changeReview calls change with the review locked, so that of two racing transitions one wins.
func (s *Service) changeReview(ctx context.Context, userID, id uuid.UUID, change func(*gorm.DB, review) error) (api.Review, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var stored review
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&stored, "id = ? AND ? IN (learner_id, coach_id)", id, userID).Error
		if err != nil {
			return database.MapNotFound(err, "review", id)
		}
		return change(tx, stored)
	})
	if err != nil {
		return api.Review{}, err
	}
	return s.GetReview(ctx, userID, id)
}

// inspectFeedback returns the audio upload, or nil if completion has none.
func (s *Service) inspectFeedback(ctx context.Context, coachID uuid.UUID, completion api.ReviewCompletion) (*media.Upload, error) {
	if err := problem.CheckDocumentSize("walkthrough", completion.Walkthrough, maxWalkthroughBytes); err != nil {
		return nil, err
	}
	if completion.AudioUploadID != nil {
		audio, err := s.files.InspectUpload(ctx, coachID, *completion.AudioUploadID, probe.ReadAudio)
		return &audio, err
	}
	if !hasComment(completion) && len(optional.GetOrZero(completion.Annotations)) == 0 {
		return nil, problem.New(api.ProblemCodeReviewFeedbackRequired, "one of comment, audioUploadId and annotations is required")
	}
	return nil, nil
}

func storeFeedback(tx *gorm.DB, stored review, completion api.ReviewCompletion, audio *media.Upload) error {
	changes := review{
		Summary:     Summary{State: api.ReviewStateReviewed, ClosedAt: new(database.GetCurrentTime())},
		Walkthrough: completion.Walkthrough, CompletionMutationID: &completion.MutationID,
	}
	if hasComment(completion) {
		changes.CoachComment = completion.Comment
	}
	if audio != nil {
		if err := media.AttachUpload(tx, *audio); err != nil {
			return err
		}
		changes.AudioFileID, changes.AudioDurationMs = &audio.FileID, completion.AudioDurationMs
	}
	if err := createAnnotations(tx, stored.ID, stored.CoachID, completion.Annotations); err != nil {
		return err
	}
	return updateReviews(tx.Where("id = ?", stored.ID), changes)
}

// updateReviews applies changes, a review's non-zero fields or a column map, to
// the rows of query, and publishes review.updated for each of them.
func updateReviews(query *gorm.DB, changes any) error {
	var updated []review
	returning := clause.Returning{Columns: []clause.Column{{Name: "id"}, {Name: "learner_id"}, {Name: "coach_id"}}}
	if err := query.Model(&updated).Omit(clause.Associations).Clauses(returning).Updates(changes).Error; err != nil {
		return fmt.Errorf("update reviews: %w", err)
	}
	summaries := database.ConvertRows(updated, func(row review) Summary { return row.Summary })
	return publishEvents(query.Session(&gorm.Session{NewDB: true}), api.EventTypeReviewUpdated, summaries...)
}

func newCancellation(reason api.CloseReason) review {
	return review{Summary: Summary{State: api.ReviewStateCancelled, CloseReason: &reason, ClosedAt: new(database.GetCurrentTime())}}
}

func hasComment(completion api.ReviewCompletion) bool {
	return strings.TrimSpace(optional.GetOrZero(completion.Comment)) != ""
}

func newClosedError(stored review) error {
	return problem.New(api.ProblemCodeReviewClosed, "review %s is already %s", stored.ID, stored.State)
}

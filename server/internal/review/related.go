package review

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

// CheckVideoOwner refuses a videoID that someone else has backed up or submitted.
// An ID that the server has never seen is a video on the caller's own phone.
func CheckVideoOwner(tx *gorm.DB, userID, videoID uuid.UUID) error {
	var hasOtherOwner bool
	err := tx.Raw(`
		SELECT EXISTS (SELECT FROM videos WHERE id = ? AND owner_id IS DISTINCT FROM ?)
			OR EXISTS (SELECT FROM reviews WHERE video_id = ? AND learner_id <> ?)`,
		videoID, userID, videoID, userID).Scan(&hasOtherOwner).Error
	if err != nil {
		return fmt.Errorf("check owner of video %s: %w", videoID, err)
	}
	if hasOtherOwner {
		return problem.New(api.ProblemCodeNotVideoOwner, "video %s belongs to another user", videoID)
	}
	return nil
}

// WithdrawVideoReviews prepares the deletion of a video: it fails if a review
// is pending, and ends the public showing of the others. The learner must be locked.
func WithdrawVideoReviews(tx *gorm.DB, learnerID, videoID uuid.UUID) error {
	pendingCount, err := countReviews(tx, "learner_id = ? AND video_id = ? AND state = ?", learnerID, videoID, api.ReviewStatePending)
	if err != nil {
		return err
	}
	if pendingCount > 0 {
		return problem.New(api.ProblemCodeVideoHasPendingReview, "video %s has %d pending reviews", videoID, pendingCount)
	}
	return updateReviews(tx.Where("learner_id = ? AND video_id = ? AND is_public", learnerID, videoID), map[string]any{"is_public": false})
}

// DeleteUserReviews deletes the reviews in which userID takes part, and returns their files.
func DeleteUserReviews(tx *gorm.DB, userID uuid.UUID) (fileIDs []uuid.UUID, err error) {
	var deleted []Summary
	returning := clause.Returning{Columns: []clause.Column{
		{Name: "id"}, {Name: "learner_id"}, {Name: "coach_id"}, {Name: "file_id"}, {Name: "thumbnail_file_id"}, {Name: "audio_file_id"},
	}}
	if err := tx.Clauses(returning).Delete(&deleted, "learner_id = ? OR coach_id = ?", userID, userID).Error; err != nil {
		return nil, fmt.Errorf("delete reviews of user %s: %w", userID, err)
	}
	for _, row := range deleted {
		fileIDs = append(fileIDs, row.FileID, row.ThumbnailFileID)
		if row.AudioFileID != nil {
			fileIDs = append(fileIDs, *row.AudioFileID)
		}
	}
	return fileIDs, publishEvents(tx, api.EventTypeReviewUpdated, deleted...)
}

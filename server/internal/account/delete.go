package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/internal/media"
	"throughline/server/internal/review"
	"throughline/server/internal/user"
)

// DeleteAccount removes the user, every record and file, and the reviews in
// which the user took part. Deleting a deleted account has no effect.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.files.DeleteWithFiles(ctx, func(tx *gorm.DB) ([]uuid.UUID, error) {
		// FOR UPDATE also blocks other users from addressing a new review to this one.
		var accounts []user.User
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Find(&accounts, "id = ?", userID).Error
		if err != nil || len(accounts) == 0 {
			return nil, err
		}
		reviewFileIDs, err := review.DeleteUserReviews(tx, userID)
		if err != nil {
			return nil, err
		}
		ownFileIDs, err := media.ListFileIDs(tx, userID)
		if err != nil {
			return nil, fmt.Errorf("list files of user %s: %w", userID, err)
		}
		// Foreign keys cascade to the remaining tables.
		return append(ownFileIDs, reviewFileIDs...), tx.Delete(&accounts).Error
	})
}

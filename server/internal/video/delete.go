package video

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/analysis"
	"throughline/server/internal/annotation"
	"throughline/server/internal/record"
	"throughline/server/internal/review"
)

// DeleteVideo deletes the owner's video with its files, annotations and
// analysis, for good. The video need not be backed up.
func (s *Service) DeleteVideo(ctx context.Context, ownerID, id uuid.UUID) error {
	return s.files.DeleteWithFiles(ctx, func(tx *gorm.DB) ([]uuid.UUID, error) {
		// This locks the owner, so no review can be submitted after the check below.
		if err := record.WriteTombstones(tx, ownerID, api.RecordKindVideo, id); err != nil {
			return nil, err
		}
		if err := review.CheckVideoOwner(tx, ownerID, id); err != nil {
			return nil, err
		}
		if err := review.WithdrawVideoReviews(tx, ownerID, id); err != nil {
			return nil, err
		}
		if err := annotation.DeleteVideoAnnotations(tx, ownerID, id); err != nil {
			return nil, err
		}
		if err := analysis.DeleteVideoAnalysis(tx, ownerID, id); err != nil {
			return nil, err
		}
		var deleted video
		result := tx.Clauses(clause.Returning{}).Delete(&deleted, "id = ? AND owner_id = ?", id, ownerID)
		if result.Error != nil {
			return nil, fmt.Errorf("delete video %s: %w", id, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil, nil
		}
		return []uuid.UUID{deleted.FileID, deleted.ThumbnailFileID}, nil
	})
}

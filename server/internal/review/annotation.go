package review

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/optional"
)

type reviewAnnotation struct {
	ID          uuid.UUID
	ReviewID    uuid.UUID
	AuthorID    uuid.UUID
	FrameIndex  int
	TimestampMs float64
	Shapes      []api.Shape `gorm:"serializer:json"`
}

func createAnnotations(tx *gorm.DB, reviewID, authorID uuid.UUID, drawings *[]api.FrameDrawing) error {
	rows := database.ConvertRows(optional.GetOrZero(drawings), func(drawing api.FrameDrawing) reviewAnnotation {
		return reviewAnnotation{
			ID: uuid.New(), ReviewID: reviewID, AuthorID: authorID,
			FrameIndex: drawing.FrameIndex, TimestampMs: drawing.TimestampMs, Shapes: drawing.Shapes,
		}
	})
	if err := database.InsertRows(tx, rows); err != nil {
		return fmt.Errorf("store %d annotations of review %s: %w", len(rows), reviewID, err)
	}
	return nil
}

// loadAnnotations adds the stored annotations to detail, in frame order.
func loadAnnotations(tx *gorm.DB, detail *api.Review) error {
	var rows []reviewAnnotation
	if err := tx.Where("review_id = ?", detail.ID).Order("frame_index, id").Find(&rows).Error; err != nil {
		return fmt.Errorf("load annotations of review %s: %w", detail.ID, err)
	}
	for _, row := range rows {
		converted := api.ReviewAnnotation{
			ID: row.ID, ReviewID: row.ReviewID, AuthorID: row.AuthorID,
			FrameIndex: row.FrameIndex, TimestampMs: row.TimestampMs, Shapes: row.Shapes,
		}
		if row.AuthorID == detail.Coach.ID {
			detail.CoachAnnotations = append(detail.CoachAnnotations, converted)
		} else {
			detail.LearnerAnnotations = append(detail.LearnerAnnotations, converted)
		}
	}
	if len(detail.CoachAnnotations) > 0 {
		detail.AnnotationID = &detail.CoachAnnotations[0].ID
	}
	return nil
}

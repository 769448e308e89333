// Package annotation stores a user's private drawings, one record per frame.
package annotation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/record"
	"throughline/server/internal/user"
)

type annotation struct {
	OwnerID     uuid.UUID `gorm:"primaryKey"`
	ID          uuid.UUID `gorm:"primaryKey"`
	VideoID     uuid.UUID
	ReviewID    *uuid.UUID
	FrameIndex  int
	TimestampMs float64
	Shapes      []api.Shape `gorm:"serializer:json"`
	record.Version
}

// Service implements the /annotations routes.
type Service struct {
	db     *gorm.DB
	ledger *record.Ledger
}

// NewService returns a Service.
func NewService(db *gorm.DB, ledger *record.Ledger) *Service {
	return &Service{db: db, ledger: ledger}
}

// PutAnnotation writes an annotation if update wins, and returns the stored one.
func (s *Service) PutAnnotation(ctx context.Context, ownerID, id uuid.UUID, update api.AnnotationUpdate) (api.Annotation, error) {
	mutation := record.Mutation{
		OwnerID: ownerID, Kind: api.RecordKindAnnotation, RecordID: id,
		MutationID: update.MutationID, UpdatedAt: update.UpdatedAt, VideoID: &update.VideoID, Payload: update,
	}
	stored, err := record.ApplyMutation(ctx, s.ledger, mutation, func(tx *gorm.DB, _ user.User, version record.Version) (annotation, error) {
		return record.UpsertRow(tx, annotation{
			OwnerID: ownerID, ID: id, VideoID: update.VideoID, ReviewID: update.ReviewID,
			FrameIndex: update.FrameIndex, TimestampMs: update.TimestampMs, Shapes: update.Shapes, Version: version,
		})
	})
	return stored.toAPI(), err
}

// ListAnnotations returns one page of the owner's annotations of a video.
func (s *Service) ListAnnotations(ctx context.Context, ownerID uuid.UUID, params api.ListAnnotationsParams) (api.AnnotationPage, error) {
	query := filterByVideo(s.db.WithContext(ctx), ownerID, params.VideoID).Order("frame_index, id")
	items, nextPage, err := database.FindPage(query, params.Page, annotation.toAPI)
	return api.AnnotationPage{Items: items, NextPage: nextPage}, err
}

// FindAnnotations returns the owner's annotations with these IDs.
func (s *Service) FindAnnotations(tx *gorm.DB, ownerID uuid.UUID, ids []uuid.UUID) ([]api.Annotation, error) {
	return database.FindAll(record.FilterByIDs(tx, ownerID, ids...), annotation.toAPI)
}

// DeleteAnnotation deletes an annotation for good.
func (s *Service) DeleteAnnotation(ctx context.Context, ownerID, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return deleteAnnotations(tx, ownerID, id)
	})
}

// DeleteVideoAnnotations deletes the owner's annotations of a video. The owner must be locked.
func DeleteVideoAnnotations(tx *gorm.DB, ownerID, videoID uuid.UUID) error {
	var ids []uuid.UUID
	if err := filterByVideo(tx.Model(&annotation{}), ownerID, videoID).Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("list annotations of video %s: %w", videoID, err)
	}
	return deleteAnnotations(tx, ownerID, ids...)
}

func deleteAnnotations(tx *gorm.DB, ownerID uuid.UUID, ids ...uuid.UUID) error {
	if err := record.WriteTombstones(tx, ownerID, api.RecordKindAnnotation, ids...); err != nil {
		return err
	}
	return record.FilterByIDs(tx, ownerID, ids...).Delete(&annotation{}).Error
}

func filterByVideo(db *gorm.DB, ownerID, videoID uuid.UUID) *gorm.DB {
	return db.Where("owner_id = ? AND video_id = ?", ownerID, videoID)
}

func (a annotation) toAPI() api.Annotation {
	return api.Annotation{
		ID: a.ID, AuthorID: a.OwnerID, VideoID: a.VideoID, ReviewID: a.ReviewID,
		FrameIndex: a.FrameIndex, TimestampMs: a.TimestampMs, Shapes: a.Shapes,
		MutationID: a.MutationID, UpdatedAt: a.UpdatedAt, Revision: a.Revision,
	}
}

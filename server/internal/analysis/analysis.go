// Package analysis stores the app's analysis of a video as an opaque JSON document.
package analysis

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/problem"
	"throughline/server/internal/record"
	"throughline/server/internal/user"
)

// MaxDocumentBytes limits an analysis document, here and in a review.
const MaxDocumentBytes = 1 << 20

type videoAnalysis struct {
	OwnerID uuid.UUID `gorm:"primaryKey"`
	// ID is the video's ID.
	ID       uuid.UUID       `gorm:"primaryKey"`
	Document json.RawMessage `gorm:"serializer:json"`
	record.Version
}

// Service implements the /video-analyses route.
type Service struct {
	ledger *record.Ledger
}

// NewService returns a Service.
func NewService(ledger *record.Ledger) *Service {
	return &Service{ledger: ledger}
}

// PutAnalysis writes a video's analysis if update wins, and returns the stored one.
func (s *Service) PutAnalysis(ctx context.Context, ownerID, videoID uuid.UUID, update api.VideoAnalysisUpdate) (api.VideoAnalysis, error) {
	if err := problem.CheckDocumentSize("document", &update.Document, MaxDocumentBytes); err != nil {
		return api.VideoAnalysis{}, err
	}
	mutation := record.Mutation{
		OwnerID: ownerID, Kind: api.RecordKindVideoAnalysis, RecordID: videoID,
		MutationID: update.MutationID, UpdatedAt: update.UpdatedAt, VideoID: &videoID, Payload: update,
	}
	stored, err := record.ApplyMutation(ctx, s.ledger, mutation, func(tx *gorm.DB, _ user.User, version record.Version) (videoAnalysis, error) {
		return record.UpsertRow(tx, videoAnalysis{OwnerID: ownerID, ID: videoID, Document: update.Document, Version: version})
	})
	return stored.toAPI(), err
}

// FindAnalyses returns the owner's analyses of these videos.
func (s *Service) FindAnalyses(tx *gorm.DB, ownerID uuid.UUID, videoIDs []uuid.UUID) ([]api.VideoAnalysis, error) {
	return database.FindAll(record.FilterByIDs(tx, ownerID, videoIDs...), videoAnalysis.toAPI)
}

// DeleteVideoAnalysis deletes the owner's analysis of a video, if it has one. The owner must be locked.
func DeleteVideoAnalysis(tx *gorm.DB, ownerID, videoID uuid.UUID) error {
	result := record.FilterByIDs(tx, ownerID, videoID).Delete(&videoAnalysis{})
	if result.RowsAffected == 0 {
		return result.Error
	}
	return record.WriteTombstones(tx, ownerID, api.RecordKindVideoAnalysis, videoID)
}

func (a videoAnalysis) toAPI() api.VideoAnalysis {
	return api.VideoAnalysis{VideoID: a.ID, Document: a.Document, MutationID: a.MutationID, UpdatedAt: a.UpdatedAt, Revision: a.Revision}
}

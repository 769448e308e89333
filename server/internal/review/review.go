// Package review implements the submission of a video to a coach and the coach's response.
//
// A review is a snapshot: it has its own rendition, drawings, analysis and
// shot, so later edits to the video do not change it.
package review

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/events"
	"throughline/server/internal/media"
	"throughline/server/internal/user"
)

// Summary holds the columns of reviews that lists show.
type Summary struct {
	ID              uuid.UUID
	VideoID         uuid.UUID
	LearnerID       uuid.UUID
	Learner         user.Summary
	CoachID         uuid.UUID
	Coach           user.Summary
	Title           string
	Note            string
	State           api.ReviewState
	CloseReason     *api.CloseReason
	IsPublic        bool
	CoachComment    *string
	AudioFileID     *uuid.UUID
	AudioDurationMs *int
	CreatedAt       time.Time
	ClosedAt        *time.Time
	media.VideoFiles
}

// TableName implements gorm's Tabler.
func (Summary) TableName() string { return "reviews" }

type review struct {
	Summary
	IsPublishingBlocked  bool
	IsRetimed            bool
	CaptureFps           *float64
	Analysis             *json.RawMessage `gorm:"serializer:json"`
	Shot                 *api.Shot        `gorm:"serializer:json"`
	Walkthrough          *json.RawMessage `gorm:"serializer:json"`
	CompletionMutationID *uuid.UUID
}

// Service implements the /reviews routes.
type Service struct {
	db     *gorm.DB
	files  *media.Files
	signer *media.Signer
}

// NewService returns a Service.
func NewService(db *gorm.DB, files *media.Files, signer *media.Signer) *Service {
	return &Service{db: db, files: files, signer: signer}
}

func (s Summary) isParticipant(userID uuid.UUID) bool {
	return userID == s.LearnerID || userID == s.CoachID
}

// isOnCoachPage needs Coach to be loaded.
func (s Summary) isOnCoachPage() bool {
	return s.IsPublic && s.State == api.ReviewStateReviewed && s.Coach.IsPublicProfile
}

// isMediaVisibleTo is false for the coach after a cancellation.
func (s Summary) isMediaVisibleTo(viewerID uuid.UUID) bool {
	return s.State != api.ReviewStateCancelled || viewerID == s.LearnerID
}

func publishEvents(tx *gorm.DB, eventType api.EventType, reviews ...Summary) error {
	for _, changed := range reviews {
		if err := events.PublishEvent(tx, eventType, changed.ID, changed.LearnerID, changed.CoachID); err != nil {
			return err
		}
	}
	return nil
}

package coaching

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/events"
	"throughline/server/internal/problem"
	"throughline/server/internal/user"
)

type coachLink struct {
	ID        uuid.UUID
	CoachID   uuid.UUID
	Coach     user.Summary
	LearnerID uuid.UUID
	Learner   user.Summary
	State     api.CoachLinkState
	CreatedAt time.Time
}

// ListLinks returns one page of the user's links that have not been removed.
func (s *Service) ListLinks(ctx context.Context, userID uuid.UUID, params api.ListCoachLinksParams) (api.CoachLinkPage, error) {
	query := joinUsers(s.db.WithContext(ctx)).
		Where("(coach_id = ? OR learner_id = ?) AND state <> ?", userID, userID, api.CoachLinkStateRemoved).
		Order("state = 'requested' DESC, coach_links.created_at DESC, coach_links.id")
	if params.State != nil {
		query = query.Where("state = ?", params.State)
	}
	items, nextPage, err := database.FindPage(query, params.Page, s.convertLink)
	return api.CoachLinkPage{Items: items, NextPage: nextPage}, err
}

// UpdateLink accepts a request (the coach only) or removes a link (either side).
func (s *Service) UpdateLink(ctx context.Context, userID, id uuid.UUID, state api.CoachLinkState) (link api.CoachLink, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var stored coachLink
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&stored, "id = ? AND ? IN (coach_id, learner_id)", id, userID).Error
		if err != nil {
			return database.MapNotFound(err, "coach link", id)
		}
		if stored.State != state {
			if err := changeLinkState(tx, stored, userID, state); err != nil {
				return err
			}
		}
		link, err = s.getLink(tx, stored.CoachID, stored.LearnerID)
		return err
	})
	return link, err
}

func changeLinkState(tx *gorm.DB, stored coachLink, userID uuid.UUID, state api.CoachLinkState) error {
	isAcceptance := stored.State == api.CoachLinkStateRequested && state == api.CoachLinkStateActive && userID == stored.CoachID
	if !isAcceptance && state != api.CoachLinkStateRemoved {
		return problem.New(api.ProblemCodeInvalidLinkTransition, "user %s cannot change link %s from %s to %s", userID, stored.ID, stored.State, state)
	}
	if err := tx.Model(&coachLink{ID: stored.ID}).Update("state", state).Error; err != nil {
		return fmt.Errorf("set state of link %s to %s: %w", stored.ID, state, err)
	}
	return events.PublishEvent(tx, api.EventTypeCoachlinkUpdated, stored.ID, stored.CoachID, stored.LearnerID)
}

func (s *Service) getLink(tx *gorm.DB, coachID, learnerID uuid.UUID) (api.CoachLink, error) {
	var stored coachLink
	err := joinUsers(tx).Take(&stored, "coach_id = ? AND learner_id = ?", coachID, learnerID).Error
	return s.convertLink(stored), err
}

func joinUsers(db *gorm.DB) *gorm.DB {
	return db.Joins("Coach").Joins("Learner")
}

func (s *Service) convertLink(link coachLink) api.CoachLink {
	return api.CoachLink{
		ID: link.ID, State: link.State, Coach: link.Coach.ToAPI(s.signer), Learner: link.Learner.ToAPI(s.signer), CreatedAt: link.CreatedAt,
	}
}

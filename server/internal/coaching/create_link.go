package coaching

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/events"
	"throughline/server/internal/problem"
	"throughline/server/internal/user"
)

// CreateLink requests a coach (for a learner) or adds a student by code (for a coach).
func (s *Service) CreateLink(ctx context.Context, userID uuid.UUID, creation api.CoachLinkCreation) (link api.CoachLink, err error) {
	if (creation.CoachID == nil) == (creation.LearnerCode == nil) {
		return link, problem.New(api.ProblemCodeInvalidRequest, "exactly one of coachId and learnerCode is required")
	}
	if err := s.linkLimiter.CountRequest(ctx, userID.String()); err != nil {
		return link, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		caller, err := user.GetCaller(tx, userID)
		if err != nil {
			return err
		}
		var proposed coachLink
		if creation.CoachID != nil {
			proposed, err = proposeRequest(tx, caller, *creation.CoachID)
		} else {
			proposed, err = proposeStudent(tx, caller, *creation.LearnerCode)
		}
		if err != nil {
			return err
		}
		if err := upsertLink(tx, proposed); err != nil {
			return err
		}
		link, err = s.getLink(tx, proposed.CoachID, proposed.LearnerID)
		return err
	})
	return link, err
}

func proposeRequest(tx *gorm.DB, learner user.User, coachID uuid.UUID) (coachLink, error) {
	if err := learner.RequireRole(api.RoleLearner); err != nil {
		return coachLink{}, err
	}
	return coachLink{CoachID: coachID, LearnerID: learner.ID, State: api.CoachLinkStateRequested}, CheckCoachAvailable(tx, learner.ID, coachID)
}

func proposeStudent(tx *gorm.DB, coach user.User, typedCode string) (coachLink, error) {
	if err := coach.RequireRole(api.RoleCoach); err != nil {
		return coachLink{}, err
	}
	var learner user.Summary
	err := tx.Take(&learner, "learner_code = ?", user.NormalizeLearnerCode(typedCode)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = problem.New(api.ProblemCodeLearnerCodeNotFound, "no learner has the code %q", typedCode)
	}
	return coachLink{CoachID: coach.ID, LearnerID: learner.ID, State: api.CoachLinkStateActive}, err
}

// upsertLink keeps one row per pair, never demotes an active link, and publishes only a real change.
func upsertLink(tx *gorm.DB, proposed coachLink) error {
	var changedIDs []uuid.UUID
	err := tx.Raw(`
		INSERT INTO coach_links AS stored (id, coach_id, learner_id, state) VALUES (?, ?, ?, ?)
		ON CONFLICT (coach_id, learner_id) DO UPDATE SET state = excluded.state, created_at = now()
		WHERE stored.state NOT IN ('active', excluded.state)
		RETURNING id`,
		uuid.New(), proposed.CoachID, proposed.LearnerID, proposed.State).Scan(&changedIDs).Error
	if err != nil {
		return fmt.Errorf("link coach %s and learner %s: %w", proposed.CoachID, proposed.LearnerID, err)
	}
	if len(changedIDs) == 0 {
		return nil
	}
	eventType := api.EventTypeCoachlinkUpdated
	if proposed.State == api.CoachLinkStateRequested {
		eventType = api.EventTypeCoachlinkRequested
	}
	return events.PublishEvent(tx, eventType, changedIDs[0], proposed.CoachID, proposed.LearnerID)
}

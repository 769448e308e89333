// Package coaching implements coach search, coach pages and the links between coaches and learners.
package coaching

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/media"
	"throughline/server/internal/optional"
	"throughline/server/internal/problem"
	"throughline/server/internal/ratelimit"
	"throughline/server/internal/user"
)

// Service implements the /coaches and /coach-links routes.
type Service struct {
	db          *gorm.DB
	signer      *media.Signer
	linkLimiter *ratelimit.Limiter
}

// NewService returns a Service. linkRequestsPerUser bounds the guessing of learner codes.
func NewService(db *gorm.DB, signer *media.Signer, linkRequestsPerUser int) *Service {
	return &Service{db: db, signer: signer, linkLimiter: ratelimit.NewLimiter(db, "link", linkRequestsPerUser)}
}

// SearchCoaches returns one page of the coaches with a public profile.
func (s *Service) SearchCoaches(ctx context.Context, params api.SearchCoachesParams) (api.CoachSearchPage, error) {
	query := database.FilterBySearch(s.db.WithContext(ctx), params.Query).Where("is_public_profile").Order("lower(nickname), id")
	items, nextPage, err := database.FindPage(query, params.Page, s.convertCoach)
	return api.CoachSearchPage{Items: items, NextPage: nextPage}, err
}

// GetCoachPage returns a coach and one page of videos. A visitor's viewerID is uuid.Nil.
func (s *Service) GetCoachPage(ctx context.Context, viewerID, coachID uuid.UUID, page *int) (result api.CoachPage, err error) {
	db := s.db.WithContext(ctx)
	var coach user.User
	if err := db.Take(&coach, "id = ? AND role = ?", coachID, api.RoleCoach).Error; err != nil {
		return result, database.MapNotFound(err, "coach", coachID)
	}
	links, err := database.FindAll(
		joinUsers(db).Where("coach_id = ? AND learner_id = ? AND state <> ?", coachID, viewerID, api.CoachLinkStateRemoved), s.convertLink)
	if err != nil {
		return result, fmt.Errorf("load link with coach %s: %w", coachID, err)
	}
	if len(links) > 0 {
		result.Link = &links[0]
	}
	if !coach.IsPublicProfile && viewerID != coachID && result.Link == nil {
		return result, problem.NewNotFound("coach", coachID)
	}
	result.Coach = s.convertCoach(coach)
	result.Items, result.NextPage, err = database.FindPage(queryPageItems(db, coach), page, s.convertPageItem)
	return result, err
}

// CheckCoachAvailable refuses a coach who has neither a public profile nor an active link with the learner.
func CheckCoachAvailable(tx *gorm.DB, learnerID, coachID uuid.UUID) error {
	var isAvailable bool
	err := tx.Raw(`
		SELECT EXISTS (SELECT FROM users WHERE id = ? AND is_public_profile)
			OR EXISTS (SELECT FROM coach_links WHERE coach_id = ? AND learner_id = ? AND state = 'active')`,
		coachID, coachID, learnerID).Scan(&isAvailable).Error
	if err != nil {
		return fmt.Errorf("check availability of coach %s: %w", coachID, err)
	}
	if !isAvailable {
		return problem.New(api.ProblemCodeCoachNotAvailable, "coach %s has no public profile and no active link with learner %s", coachID, learnerID)
	}
	return nil
}

type pageItem struct {
	Kind            api.CoachPageItemKind
	ID              uuid.UUID
	Title           string
	ThumbnailFileID uuid.UUID
	DurationMs      int
	PublishedAt     time.Time
}

// queryPageItems includes reviews only for a public profile, since their learners agreed to a public page.
func queryPageItems(db *gorm.DB, coach user.User) *gorm.DB {
	items := db.Raw(`
		SELECT 'teaching' AS kind, id, title, thumbnail_file_id, duration_ms, published_at
		FROM videos WHERE owner_id = ? AND published_at IS NOT NULL
		UNION ALL
		SELECT 'review', id, title, thumbnail_file_id, duration_ms, closed_at
		FROM reviews WHERE coach_id = ? AND state = 'reviewed' AND is_public AND ?`,
		coach.ID, coach.ID, coach.IsPublicProfile)
	return db.Table("(?) AS page_items", items).Order("published_at DESC, id")
}

func (s *Service) convertPageItem(item pageItem) api.CoachPageItem {
	return api.CoachPageItem{
		Kind: item.Kind, ID: item.ID, Title: item.Title, ThumbURL: s.signer.SignURL(item.ThumbnailFileID),
		DurationMs: item.DurationMs, PublishedAt: item.PublishedAt,
	}
}

func (s *Service) convertCoach(coach user.User) api.Coach {
	return api.Coach{
		ID: coach.ID, Nickname: coach.Nickname, AvatarURL: s.signer.SignOptionalURL(coach.AvatarFileID), Bio: coach.Bio,
		YearsPlaying: coach.YearsPlaying, YearsCoaching: optional.GetOrZero(coach.YearsCoaching), IsPublicProfile: coach.IsPublicProfile,
	}
}

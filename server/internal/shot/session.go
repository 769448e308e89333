// Package shot backs up launch monitor sessions and settings.
package shot

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/record"
	"throughline/server/internal/user"
)

type shotSession struct {
	OwnerID   uuid.UUID `gorm:"primaryKey"`
	ID        uuid.UUID `gorm:"primaryKey"`
	StartedAt time.Time
	EndedAt   *time.Time
	Shots     []shot `gorm:"foreignKey:OwnerID,SessionID;references:OwnerID,ID"`
	record.Version
}

type shot struct {
	OwnerID   uuid.UUID `gorm:"primaryKey"`
	SessionID uuid.UUID `gorm:"primaryKey"`
	ShotIndex int       `gorm:"primaryKey;autoIncrement:false"`
	api.Shot
}

// Service implements the /shot-sessions and /monitor-settings routes.
type Service struct {
	db     *gorm.DB
	ledger *record.Ledger
}

// NewService returns a Service.
func NewService(db *gorm.DB, ledger *record.Ledger) *Service {
	return &Service{db: db, ledger: ledger}
}

// PutSession replaces a session and its shots if update wins, and returns the stored one.
func (s *Service) PutSession(ctx context.Context, ownerID, id uuid.UUID, update api.ShotSessionUpdate) (api.ShotSession, error) {
	mutation := record.Mutation{
		OwnerID: ownerID, Kind: api.RecordKindShotSession, RecordID: id,
		MutationID: update.MutationID, UpdatedAt: update.UpdatedAt, Payload: update,
	}
	stored, err := record.ApplyMutation(ctx, s.ledger, mutation, func(tx *gorm.DB, _ user.User, version record.Version) (shotSession, error) {
		session := shotSession{OwnerID: ownerID, ID: id, StartedAt: update.StartedAt, EndedAt: update.EndedAt, Version: version}
		for index, values := range update.Shots {
			session.Shots = append(session.Shots, shot{OwnerID: ownerID, SessionID: id, ShotIndex: index, Shot: values})
		}
		return session, replaceSession(tx, session)
	})
	return stored.toAPI(), err
}

// ListSessions returns one page of the owner's sessions.
func (s *Service) ListSessions(ctx context.Context, ownerID uuid.UUID, params api.ListShotSessionsParams) (page api.ShotSessionPage, err error) {
	err = database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) error {
		query := tx.Preload("Shots").Where("owner_id = ?", ownerID).Order("started_at DESC, id")
		if params.From != nil {
			query = query.Where("started_at >= ?", params.From)
		}
		if params.To != nil {
			query = query.Where("started_at < ?", params.To)
		}
		if params.Club != nil {
			query = query.Where("id IN (SELECT session_id FROM shots WHERE owner_id = ? AND club = ?)", ownerID, params.Club)
		}
		page.Items, page.NextPage, err = database.FindPage(query, params.Page, shotSession.toAPI)
		return err
	})
	return page, err
}

// FindSessions returns the owner's sessions with these IDs.
func (s *Service) FindSessions(tx *gorm.DB, ownerID uuid.UUID, ids []uuid.UUID) ([]api.ShotSession, error) {
	return database.FindAll(record.FilterByIDs(tx, ownerID, ids...).Preload("Shots"), shotSession.toAPI)
}

// DeleteSession deletes a session and its shots for good.
func (s *Service) DeleteSession(ctx context.Context, ownerID, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := record.WriteTombstones(tx, ownerID, api.RecordKindShotSession, id); err != nil {
			return err
		}
		return record.FilterByIDs(tx, ownerID, id).Delete(&shotSession{}).Error
	})
}

func replaceSession(tx *gorm.DB, session shotSession) error {
	if _, err := record.UpsertRow(tx, session); err != nil {
		return fmt.Errorf("store shot session %s: %w", session.ID, err)
	}
	if err := tx.Delete(&shot{}, "owner_id = ? AND session_id = ?", session.OwnerID, session.ID).Error; err != nil {
		return fmt.Errorf("delete shots of session %s: %w", session.ID, err)
	}
	return database.InsertRows(tx, session.Shots)
}

func (s shotSession) toAPI() api.ShotSession {
	slices.SortFunc(s.Shots, func(first, second shot) int { return cmp.Compare(first.ShotIndex, second.ShotIndex) })
	return api.ShotSession{
		ID: s.ID, UserID: s.OwnerID, StartedAt: s.StartedAt, EndedAt: s.EndedAt,
		Shots:      database.ConvertRows(s.Shots, func(row shot) api.Shot { return row.Shot }),
		MutationID: s.MutationID, UpdatedAt: s.UpdatedAt, Revision: s.Revision,
	}
}

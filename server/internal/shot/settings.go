package shot

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/record"
	"throughline/server/internal/user"
)

// monitorSettings is a singleton record: its ID equals its OwnerID.
type monitorSettings struct {
	OwnerID         uuid.UUID `gorm:"primaryKey"`
	ID              uuid.UUID `gorm:"primaryKey"`
	AltitudeM       int
	Mode            api.MonitorMode
	TargetDistanceM float64
	Club            string
	record.Version
}

// PutSettings writes the settings if update wins, and returns the stored ones.
func (s *Service) PutSettings(ctx context.Context, ownerID uuid.UUID, update api.MonitorSettingsUpdate) (api.MonitorSettings, error) {
	mutation := record.Mutation{
		OwnerID: ownerID, Kind: record.KindMonitorSettings, RecordID: ownerID,
		MutationID: update.MutationID, UpdatedAt: update.UpdatedAt, Payload: update,
	}
	stored, err := record.ApplyMutation(ctx, s.ledger, mutation, func(tx *gorm.DB, _ user.User, version record.Version) (monitorSettings, error) {
		return record.UpsertRow(tx, monitorSettings{
			OwnerID: ownerID, ID: ownerID, AltitudeM: update.AltitudeM, Mode: update.Mode,
			TargetDistanceM: update.TargetDistanceM, Club: update.Club, Version: version,
		})
	})
	return stored.toAPI(), err
}

// GetSettings returns the owner's settings, or a not_found problem if none are stored.
func (s *Service) GetSettings(ctx context.Context, ownerID uuid.UUID) (api.MonitorSettings, error) {
	return s.FindSettings(s.db.WithContext(ctx), ownerID)
}

// FindSettings is GetSettings inside a transaction.
func (s *Service) FindSettings(tx *gorm.DB, ownerID uuid.UUID) (api.MonitorSettings, error) {
	var stored monitorSettings
	err := tx.Take(&stored, "owner_id = ?", ownerID).Error
	return stored.toAPI(), database.MapNotFound(err, "the settings record of user", ownerID)
}

func (m monitorSettings) toAPI() api.MonitorSettings {
	return api.MonitorSettings{
		AltitudeM: m.AltitudeM, Mode: m.Mode, TargetDistanceM: m.TargetDistanceM, Club: m.Club,
		MutationID: m.MutationID, UpdatedAt: m.UpdatedAt, Revision: m.Revision,
	}
}

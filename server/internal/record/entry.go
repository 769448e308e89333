package record

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/user"
)

const (
	maxPageEntries = 500
	maxPageBytes   = 1 << 20
)

// Entry is a row of sync_records.
type Entry struct {
	OwnerID   uuid.UUID      `gorm:"primaryKey"`
	Kind      api.RecordKind `gorm:"primaryKey"`
	ID        uuid.UUID      `gorm:"primaryKey"`
	Revision  int64
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
	SizeBytes int64
	IsDeleted bool
}

// TableName implements gorm's Tabler.
func (Entry) TableName() string { return "sync_records" }

// ListEntries returns the entries after cursor in revision order: at least one
// if any exists, and otherwise within maxPageEntries and maxPageBytes.
func ListEntries(tx *gorm.DB, ownerID uuid.UUID, cursor int64) (entries []Entry, hasMore bool, err error) {
	err = tx.Where("owner_id = ? AND revision > ?", ownerID, cursor).Order("revision").Limit(maxPageEntries + 1).Find(&entries).Error
	if err != nil {
		return nil, false, fmt.Errorf("list changes after revision %d: %w", cursor, err)
	}
	var pageBytes int64
	for index, entry := range entries {
		pageBytes += entry.SizeBytes
		if index == maxPageEntries || (index > 0 && pageBytes > maxPageBytes) {
			return entries[:index], true, nil
		}
	}
	return entries, false, nil
}

// WriteTombstones locks the owner and marks records as deleted, whether or not
// they exist. Call it before deleting the rows themselves.
func WriteTombstones(tx *gorm.DB, ownerID uuid.UUID, kind api.RecordKind, ids ...uuid.UUID) error {
	owner, err := user.LockCaller(tx, ownerID)
	if err != nil {
		return err
	}
	entriesByID, err := findEntries(tx, ownerID, kind, ids)
	if err != nil {
		return err
	}
	var tombstones []Entry
	for _, id := range ids {
		if entriesByID[id].IsDeleted {
			continue
		}
		owner.Revision++
		owner.RecordBytes -= entriesByID[id].SizeBytes
		tombstones = append(tombstones, Entry{
			OwnerID: ownerID, Kind: kind, ID: id, Revision: owner.Revision, UpdatedAt: database.GetCurrentTime(), IsDeleted: true,
		})
	}
	if len(tombstones) == 0 {
		return nil
	}
	if err := database.InsertRows(tx.Clauses(clause.OnConflict{UpdateAll: true}), tombstones); err != nil {
		return fmt.Errorf("write %d %s tombstones: %w", len(tombstones), kind, err)
	}
	return tx.Model(&owner).Select("revision", "record_bytes").Updates(&owner).Error
}

// AdvanceRevision locks the owner and gives a record that the server itself
// changes a new version, so that the owner's devices receive the change.
func AdvanceRevision(tx *gorm.DB, ownerID uuid.UUID, kind api.RecordKind, id uuid.UUID) (Version, error) {
	owner, err := user.LockCaller(tx, ownerID)
	if err != nil {
		return Version{}, err
	}
	version := Version{MutationID: uuid.New(), UpdatedAt: database.GetCurrentTime(), Revision: owner.Revision + 1}
	if err := tx.Model(&owner).Update("revision", version.Revision).Error; err != nil {
		return Version{}, fmt.Errorf("advance revision of user %s: %w", ownerID, err)
	}
	err = tx.Model(&Entry{OwnerID: ownerID, Kind: kind, ID: id}).
		Updates(Entry{Revision: version.Revision, UpdatedAt: version.UpdatedAt}).Error
	return version, err
}

func findEntries(tx *gorm.DB, ownerID uuid.UUID, kind api.RecordKind, ids []uuid.UUID) (map[uuid.UUID]Entry, error) {
	var entries []Entry
	if err := tx.Where("owner_id = ? AND kind = ? AND id = ANY(?)", ownerID, kind, database.UUIDArray(ids)).Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("load %d %s entries: %w", len(ids), kind, err)
	}
	entriesByID := make(map[uuid.UUID]Entry, len(entries))
	for _, entry := range entries {
		entriesByID[entry.ID] = entry
	}
	return entriesByID, nil
}

// FilterByIDs limits a query on a synced table to the owner's rows with these IDs.
func FilterByIDs(tx *gorm.DB, ownerID uuid.UUID, ids ...uuid.UUID) *gorm.DB {
	return tx.Where("owner_id = ? AND id = ANY(?)", ownerID, database.UUIDArray(ids))
}

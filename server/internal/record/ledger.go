// Package record implements last-write-wins, tombstones and revisions for synced records.
//
// Every change locks its owner's row and takes the next revision from it. An
// account's revisions therefore commit in order, and a reader that has seen
// revision N can never later find a new row below N.
package record

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/problem"
	"throughline/server/internal/user"
)

const (
	// KindMonitorSettings is absent from api.RecordKind because settings cannot be deleted.
	KindMonitorSettings api.RecordKind = "monitorSettings"

	mutationRetention = 90 * 24 * time.Hour
)

// Version identifies the write that produced a row. Every synced table embeds it.
type Version struct {
	MutationID uuid.UUID
	UpdatedAt  time.Time `gorm:"autoUpdateTime:false"`
	Revision   int64
}

// Mutation describes one write to a record.
type Mutation struct {
	OwnerID    uuid.UUID
	Kind       api.RecordKind
	RecordID   uuid.UUID
	MutationID uuid.UUID
	UpdatedAt  time.Time
	// VideoID, if set, names a video whose deletion also forbids this record.
	VideoID *uuid.UUID
	// Payload is measured, as JSON, against the account's record limit.
	Payload any
}

// Ledger decides which writes apply.
type Ledger struct {
	db         *gorm.DB
	limitBytes int64
}

// NewLedger returns a Ledger that allows each account limitBytes of records.
func NewLedger(db *gorm.DB, limitBytes int64) *Ledger {
	return &Ledger{db: db, limitBytes: limitBytes}
}

// SaveFunc stores a winning write and returns the stored row. The owner's row is locked.
type SaveFunc[Row any] func(tx *gorm.DB, owner user.User, version Version) (Row, error)

// ApplyMutation calls save if mutation wins, and returns the stored row in either case.
// Row's table must have the columns owner_id and id.
func ApplyMutation[Row any](ctx context.Context, ledger *Ledger, mutation Mutation, save SaveFunc[Row]) (row Row, err error) {
	payload, err := json.Marshal(mutation.Payload)
	if err != nil {
		return row, fmt.Errorf("measure %s %s: %w", mutation.Kind, mutation.RecordID, err)
	}
	err = ledger.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := user.LockCaller(tx, mutation.OwnerID)
		if err != nil {
			return err
		}
		stored, err := registerMutation(tx, mutation)
		if err != nil {
			return err
		}
		if stored.IsDeleted {
			return problem.New(api.ProblemCodeRecordDeleted, "%s %s or its video has been deleted", mutation.Kind, mutation.RecordID)
		}
		updatedAt := capTimestamp(mutation.UpdatedAt)
		if stored.IsRepeated || (stored.UpdatedAt != nil && stored.UpdatedAt.After(updatedAt)) {
			return tx.Preload(clause.Associations).Take(&row, "owner_id = ? AND id = ?", owner.ID, mutation.RecordID).Error
		}
		sizeBytes := int64(len(payload))
		growthBytes := sizeBytes - stored.SizeBytes
		if growthBytes > 0 && owner.RecordBytes+growthBytes > ledger.limitBytes {
			return problem.New(api.ProblemCodeRecordLimitReached, "the account's records would exceed %d bytes", ledger.limitBytes)
		}
		version := Version{MutationID: mutation.MutationID, UpdatedAt: updatedAt, Revision: owner.Revision + 1}
		if err := storeEntry(tx, mutation, version, sizeBytes, growthBytes); err != nil {
			return err
		}
		row, err = save(tx, owner, version)
		return err
	})
	return row, err
}

// UpsertRow inserts row or replaces the row with the same primary key.
func UpsertRow[Row any](tx *gorm.DB, row Row) (Row, error) {
	err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Omit(clause.Associations).Create(&row).Error
	return row, err
}

// DeleteOldMutations forgets the mutation IDs that are older than any plausible retry.
func (l *Ledger) DeleteOldMutations(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec("DELETE FROM seen_mutations WHERE created_at < ?", time.Now().Add(-mutationRetention)).Error
}

// capTimestamp limits a client's timestamp to the server's clock, so that a fast clock cannot win forever.
func capTimestamp(updatedAt time.Time) time.Time {
	if now := database.GetCurrentTime(); updatedAt.After(now) {
		return now
	}
	return updatedAt.UTC().Truncate(time.Millisecond)
}

type storedState struct {
	IsRepeated bool
	IsDeleted  bool
	UpdatedAt  *time.Time
	SizeBytes  int64
}

// registerMutation remembers the mutation ID and reads the record's state, in one round trip.
func registerMutation(tx *gorm.DB, mutation Mutation) (stored storedState, err error) {
	err = tx.Raw(`
		WITH inserted AS (
			INSERT INTO seen_mutations (owner_id, kind, record_id, mutation_id)
			VALUES (@OwnerID, @Kind, @RecordID, @MutationID)
			ON CONFLICT DO NOTHING RETURNING 1
		)
		SELECT
			(SELECT count(*) = 0 FROM inserted) AS is_repeated,
			coalesce(own.is_deleted, false) OR coalesce(video.is_deleted, false) AS is_deleted,
			own.updated_at,
			coalesce(own.size_bytes, 0) AS size_bytes
		FROM (VALUES (1)) AS single_row
		LEFT JOIN sync_records own ON (own.owner_id, own.kind, own.id) = (@OwnerID, @Kind, @RecordID)
		LEFT JOIN sync_records video ON (video.owner_id, video.kind, video.id) = (@OwnerID, 'video', @VideoID)`,
		mutation).Scan(&stored).Error
	if err != nil {
		return stored, fmt.Errorf("register mutation %s: %w", mutation.MutationID, err)
	}
	return stored, nil
}

func storeEntry(tx *gorm.DB, mutation Mutation, version Version, sizeBytes, growthBytes int64) error {
	err := tx.Exec(`
		WITH account AS (UPDATE users SET revision = ?, record_bytes = record_bytes + ? WHERE id = ?)
		INSERT INTO sync_records (owner_id, kind, id, revision, updated_at, size_bytes) VALUES (?, ?, ?, ?, ?, ?)
		ON CONFLICT (owner_id, kind, id) DO UPDATE
		SET revision = excluded.revision, updated_at = excluded.updated_at, size_bytes = excluded.size_bytes`,
		version.Revision, growthBytes, mutation.OwnerID,
		mutation.OwnerID, mutation.Kind, mutation.RecordID, version.Revision, version.UpdatedAt, sizeBytes).Error
	if err != nil {
		return fmt.Errorf("store revision of %s %s: %w", mutation.Kind, mutation.RecordID, err)
	}
	return nil
}

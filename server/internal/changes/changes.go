// Package changes implements the feed from which a device restores and updates an account's records.
package changes

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/analysis"
	"throughline/server/internal/annotation"
	"throughline/server/internal/database"
	"throughline/server/internal/record"
	"throughline/server/internal/savedimage"
	"throughline/server/internal/shot"
	"throughline/server/internal/video"
)

// Feed implements the /changes route.
type Feed struct {
	DB          *gorm.DB
	Videos      *video.Service
	Analyses    *analysis.Service
	Annotations *annotation.Service
	SavedImages *savedimage.Service
	Shots       *shot.Service
}

// ListChanges returns the next page of records whose revision is above cursor.
func (f *Feed) ListChanges(ctx context.Context, ownerID uuid.UUID, cursor int64) (api.Changes, error) {
	page := api.Changes{Cursor: cursor, Deletions: []api.Deletion{}}
	err := database.ReadSnapshot(ctx, f.DB, func(tx *gorm.DB) error {
		entries, hasMore, err := record.ListEntries(tx, ownerID, cursor)
		if err != nil {
			return err
		}
		page.HasMore = hasMore
		idsByKind := map[api.RecordKind][]uuid.UUID{}
		for _, entry := range entries {
			page.Cursor = entry.Revision
			if entry.IsDeleted {
				page.Deletions = append(page.Deletions, api.Deletion{Kind: entry.Kind, ID: entry.ID, Revision: entry.Revision})
			} else {
				idsByKind[entry.Kind] = append(idsByKind[entry.Kind], entry.ID)
			}
		}
		if len(idsByKind[record.KindMonitorSettings]) > 0 {
			settings, err := f.Shots.FindSettings(tx, ownerID)
			if err != nil {
				return err
			}
			page.MonitorSettings = &settings
		}
		return errors.Join(
			loadRecords(&page.Videos, f.Videos.FindVideos, tx, ownerID, idsByKind[api.RecordKindVideo]),
			loadRecords(&page.Analyses, f.Analyses.FindAnalyses, tx, ownerID, idsByKind[api.RecordKindVideoAnalysis]),
			loadRecords(&page.Annotations, f.Annotations.FindAnnotations, tx, ownerID, idsByKind[api.RecordKindAnnotation]),
			loadRecords(&page.SavedImages, f.SavedImages.FindImages, tx, ownerID, idsByKind[api.RecordKindSavedImage]),
			loadRecords(&page.ShotSessions, f.Shots.FindSessions, tx, ownerID, idsByKind[api.RecordKindShotSession]),
		)
	})
	return page, err
}

type findFunc[Record any] func(tx *gorm.DB, ownerID uuid.UUID, ids []uuid.UUID) ([]Record, error)

// loadRecords skips the query if ids is empty, which is the usual case.
func loadRecords[Record any](target *[]Record, find findFunc[Record], tx *gorm.DB, ownerID uuid.UUID, ids []uuid.UUID) (err error) {
	*target = []Record{}
	if len(ids) > 0 {
		*target, err = find(tx, ownerID, ids)
	}
	return err
}

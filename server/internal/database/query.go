package database

import (
	"context"
	"database/sql"
	"strings"

	"gorm.io/gorm"

	"throughline/server/internal/optional"
)

const (
	// PageSize is the number of items on a full page.
	PageSize = 20
	// maxPage equals the maximum of the Page parameter in openapi.yaml.
	maxPage = 500
)

// FindPage runs an ordered query for one page, counted from 1 (nil means 1), and converts its rows.
func FindPage[Row, Item any](query *gorm.DB, page *int, convert func(Row) Item) (items []Item, nextPage *int, err error) {
	pageNumber := max(optional.GetOrZero(page), 1)
	var rows []Row
	// The extra row shows whether another page exists.
	if err := query.Offset((pageNumber - 1) * PageSize).Limit(PageSize + 1).Find(&rows).Error; err != nil {
		return nil, nil, err
	}
	if len(rows) > PageSize && pageNumber < maxPage {
		nextPage = new(pageNumber + 1)
	}
	return ConvertRows(rows[:min(len(rows), PageSize)], convert), nextPage, nil
}

// FindAll runs query and converts its rows.
func FindAll[Row, Item any](query *gorm.DB, convert func(Row) Item) ([]Item, error) {
	var rows []Row
	if err := query.Find(&rows).Error; err != nil {
		return nil, err
	}
	return ConvertRows(rows, convert), nil
}

// ConvertRows applies convert to each row. The result is never nil, so it encodes as a JSON array.
func ConvertRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

// FilterBySearch keeps the rows whose search_vector has a word that starts with each word of text.
func FilterBySearch(query *gorm.DB, text *string) *gorm.DB {
	words := strings.TrimSpace(optional.GetOrZero(text))
	if words == "" {
		return query
	}
	return query.Where("search_vector @@ to_prefix_query(?)", words)
}

// ReadSnapshot runs read in a read-only transaction whose queries all see the same snapshot.
func ReadSnapshot(ctx context.Context, db *gorm.DB, read func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

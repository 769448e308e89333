package database

import (
	"context"
	"database/sql"
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/internal/optional"
)

const (
	// PageSize is the number of items on a full page.
	PageSize = 20
	// maxPage equals the maximum of the Page parameter in openapi.yaml.
	maxPage = 500
	// Keeps a multi-row INSERT below PostgreSQL's limit of 65,535 parameters.
	insertBatchSize = 1000
)

// FindPage runs an ordered query for one page, counted from 1 (nil means 1), and converts its rows.
func FindPage[Row, Item any](query *gorm.DB, page *int, convert func(Row) Item) (items []Item, nextPage *int, err error) {
	pageNumber := max(optional.GetOrZero(page), 1)
	var rows []Row
	// The extra row shows whether another page exists.
	if err := query.Clauses(literalLimit{rowCount: PageSize + 1, offset: (pageNumber - 1) * PageSize}).Find(&rows).Error; err != nil {
		return nil, nil, err
	}
	if len(rows) > PageSize && pageNumber < maxPage {
		nextPage = new(pageNumber + 1)
	}
	return ConvertRows(rows[:min(len(rows), PageSize)], convert), nextPage, nil
}

// literalLimit writes LIMIT and OFFSET into the statement. GORM binds them as
// parameters, which makes PostgreSQL plan the query again at every execution.
type literalLimit struct {
	rowCount, offset int
}

func (literalLimit) Name() string                        { return "LIMIT" }
func (l literalLimit) MergeClause(target *clause.Clause) { target.Expression = l }

func (l literalLimit) Build(builder clause.Builder) {
	_, _ = builder.WriteString(fmt.Sprintf("%d OFFSET %d", l.rowCount, l.offset))
}

// InsertRows inserts any number of rows. Call it inside a transaction.
func InsertRows[Row any](tx *gorm.DB, rows []Row) error {
	return tx.CreateInBatches(rows, insertBatchSize).Error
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
	// The subquery evaluates the function once, where a reused plan would do so for each row.
	return query.Where("? @@ (SELECT to_prefix_query(?))", clause.Column{Table: clause.CurrentTable, Name: "search_vector"}, words)
}

// ReadSnapshot runs read in a read-only transaction whose queries all see the same snapshot.
func ReadSnapshot(ctx context.Context, db *gorm.DB, read func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

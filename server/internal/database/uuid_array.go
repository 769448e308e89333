package database

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
)

// UUIDArray binds IDs as one uuid[] parameter, for "= ANY(?)". GORM expands a
// plain slice to one parameter per element, which fails above 65,535 of them.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(a).Strings(), ",") + "}", nil
}

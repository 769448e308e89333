package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"throughline/server/internal/problem"
)

// SQLSTATE classes: connection exception, transaction rollback, insufficient
// resources, operator intervention.
var transientClasses = []string{"08", "40", "53", "57"}

// IsTransient reports whether err is an outage, a timeout or a deadlock, which a retry can cure.
func IsTransient(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError {
		return slices.Contains(transientClasses, pgError.Code[:2])
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError ||
		errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, context.Canceled) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}

// IsInvalidText reports whether PostgreSQL refused a string, as it does one with a NUL character.
func IsInvalidText(err error) bool {
	return hasSQLState(err, "22021")
}

// IsUniqueViolation reports whether err is a duplicate key.
func IsUniqueViolation(err error) bool {
	return hasSQLState(err, "23505")
}

// MapNotFound turns a missing row into a not_found problem and returns any other error unchanged.
func MapNotFound(err error, resource string, id any) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return problem.NewNotFound(resource, id)
	}
	return err
}

func hasSQLState(err error, code string) bool {
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	return isPgError && pgError.Code == code
}

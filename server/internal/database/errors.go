package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and class prefixes.
const (
	uniqueViolation            = "23505"
	deadlockDetected           = "40P01"
	connectionExceptionClass   = "08"
	insufficientResourcesClass = "53"
	operatorInterventionClass  = "57"
)

// IsUniqueViolation reports whether err is a violation of the unique constraint or index constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	return GetViolatedUniqueKey(err) == constraintName
}

// GetViolatedUniqueKey returns the name of the unique constraint or index that err violates, or "" for any other error.
func GetViolatedUniqueKey(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == uniqueViolation {
		return postgresError.ConstraintName
	}
	return ""
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable, restarting or overloaded,
// so that the same request may succeed later.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.Code == deadlockDetected ||
			strings.HasPrefix(postgresError.Code, connectionExceptionClass) ||
			strings.HasPrefix(postgresError.Code, insufficientResourcesClass) ||
			strings.HasPrefix(postgresError.Code, operatorInterventionClass)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, sql.ErrTxDone) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}

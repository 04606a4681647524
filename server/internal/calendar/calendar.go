// Package calendar converts between instants and calendar dates. A calendar date is represented by its midnight in UTC.
package calendar

import (
	"time"

	"tillbook/server/internal/apperror"
)

// GetDate returns the date of instant in location.
func GetDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetStartOfDay returns the instant at which date begins in location.
func GetStartOfDay(date time.Time, location *time.Location) time.Time {
	year, month, day := date.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, location)
}

// CheckNotInFuture adds an error for field if date is after today.
func CheckNotInFuture(fieldErrors *apperror.FieldErrors, field string, date, today time.Time) {
	if date.After(today) {
		fieldErrors.Add(field, "date_in_future", field+" must not be after "+today.Format(time.DateOnly))
	}
}

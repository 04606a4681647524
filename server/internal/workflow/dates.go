package workflow

import (
	"time"

	"tillbook/server/internal/apperror"
)

// CheckNotInFuture adds an error for field if the calendar date is after today.
func (w *Write) CheckNotInFuture(fieldErrors *apperror.FieldErrors, field string, date time.Time) {
	if date.After(w.GetToday()) {
		fieldErrors.Add(field, "date_in_future", field+" must not be after "+w.GetToday().Format(time.DateOnly))
	}
}

// GetCalendarDate returns the date of instant in location. A calendar date is represented by its midnight in UTC.
func GetCalendarDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetStartOfDay returns the instant at which the calendar date begins in location.
func GetStartOfDay(date time.Time, location *time.Location) time.Time {
	year, month, day := date.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, location)
}

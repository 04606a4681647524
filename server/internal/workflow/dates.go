package workflow

import "time"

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

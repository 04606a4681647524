package exports

import (
	"strings"
	"time"

	"tillbook/server/internal/calendar"
	"tillbook/server/internal/spreadsheet"
)

func buildTextColumn(title string, width float64) spreadsheet.Column {
	return spreadsheet.Column{Title: title, Format: spreadsheet.FormatText, Width: width}
}

func buildAmountColumn(title string) spreadsheet.Column {
	return spreadsheet.Column{Title: title, Format: spreadsheet.FormatAmount, Width: 20}
}

func buildNumberColumn(title string) spreadsheet.Column {
	return spreadsheet.Column{Title: title, Format: spreadsheet.FormatNumber, Width: 14}
}

func buildDateColumn(title string) spreadsheet.Column {
	return spreadsheet.Column{Title: title, Format: spreadsheet.FormatDate, Width: 14}
}

func buildDateTimeColumn(title string) spreadsheet.Column {
	return spreadsheet.Column{Title: title, Format: spreadsheet.FormatDateTime, Width: 20}
}

// formatEnumValue returns the app's label for a value: "In production" for in_production.
func formatEnumValue(value string) string {
	switch value {
	case "":
		return ""
	case "upi_other":
		return "UPI / other"
	default:
		return strings.ToUpper(value[:1]) + strings.ReplaceAll(value[1:], "_", " ")
	}
}

func getDate(instant *time.Time, location *time.Location) *time.Time {
	if instant == nil {
		return nil
	}
	return new(calendar.GetDate(*instant, location))
}

package workflow

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/calendar"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/search"
)

// Filter narrows the records that a user sees. A zero field doesn't filter.
type Filter struct {
	// SearchQuery applies to a type with a dealer and a search_text column.
	SearchQuery string
	Statuses    []Status
	// From and To are inclusive calendar dates.
	From, To  *types.Date
	DealerID  *uuid.UUID
	CreatedBy *uuid.UUID
	// Conditions are particular to a record type.
	Conditions []clause.Expression
}

// QueryFiltered is QueryVisible narrowed by filter. Lists, reports and exports all start from it, so they agree.
func (d *Definition) QueryFiltered(db *gorm.DB, principal auth.Principal, filter Filter) *gorm.DB {
	query := d.QueryVisible(db, principal)
	if term := search.Normalize(filter.SearchQuery); term != "" && d.spansWholeTable(principal, filter) {
		query = query.Where(d.matchByIndex(term))
	} else if term != "" {
		query = query.Where(d.matchByScan(term))
	}
	if len(filter.Statuses) > 0 {
		query = query.Where(d.qualifyColumn("status")+" IN ?", filter.Statuses)
	}
	if filter.From != nil {
		query = query.Where(d.compareDate(">=", filter.From.Time, principal.Company.Location))
	}
	if filter.To != nil {
		query = query.Where(d.compareDate("<", filter.To.AddDate(0, 0, 1), principal.Company.Location))
	}
	if filter.DealerID != nil {
		query = query.Where(d.qualifyColumn("dealer_id")+" = ?", filter.DealerID)
	}
	if filter.CreatedBy != nil {
		query = query.Where(d.qualifyColumn("created_by")+" = ?", filter.CreatedBy)
	}
	for _, condition := range filter.Conditions {
		query = query.Where(condition)
	}
	return query
}

// spansWholeTable reports whether neither the scope nor filter is limited to the records of one user or dealer.
func (d *Definition) spansWholeTable(principal auth.Principal, filter Filter) bool {
	return d.Visibility[principal.Role].Extent == ExtentAll && filter.DealerID == nil && filter.CreatedBy == nil
}

func (d *Definition) compareDate(operator string, date time.Time, location *time.Location) clause.Expr {
	if d.DateColumn != "" {
		return gorm.Expr(d.qualifyColumn(d.DateColumn)+" "+operator+" ?", date.Format(time.DateOnly))
	}
	return gorm.Expr(d.qualifyColumn("created_at")+" "+operator+" ?", calendar.GetStartOfDay(date, location))
}

// RequireEqual adds the condition that column equals value, unless value is nil.
func RequireEqual[T any](filter *Filter, column string, value *T) {
	if value != nil {
		filter.Conditions = append(filter.Conditions, gorm.Expr(column+" = ?", *value))
	}
}

// ConvertStatuses converts the status parameter of a list.
func ConvertStatuses[S ~string](parameter *[]S) []Status {
	var statuses []Status
	for _, status := range optional.GetValue(parameter) {
		statuses = append(statuses, Status(status))
	}
	return statuses
}

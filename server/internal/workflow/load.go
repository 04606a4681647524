package workflow

import (
	"fmt"
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
)

// loadableRow is a Row that points to the struct T.
type loadableRow[T any] interface {
	*T
	Row
	// GetContentColumns returns what LoadRows reads into the fields that are not Record's.
	GetContentColumns() database.Columns
}

// LoadRows reads the records among ids that principal may see, in the order of ids, with their display names,
// status events, allowed actions and approval hints. It is one statement, so all parts of a record have one version.
func LoadRows[T any, R loadableRow[T]](db *gorm.DB, definition *Definition, principal auth.Principal, ids []uuid.UUID) ([]R, error) {
	var row R = new(T)
	record := row.getRecord()
	columns := definition.getDisplayColumns(principal, record)
	maps.Copy(columns, row.GetContentColumns())
	selectList, targets := columns.Split()

	rowsByID := make(map[uuid.UUID]R, len(ids))
	query := db.Raw("SELECT "+selectList+" FROM "+definition.Table+" WHERE ?", database.MatchIDs("id", ids))
	err := database.ScanRows(query, targets, func() {
		if definition.IsVisible(principal, record.Subject) {
			record.StatusEvents = definition.filterVisibleEvents(principal, record.StatusEvents)
			record.AllowedActions = definition.listAllowedActions(principal, record)
			rowsByID[record.ID] = new(*row)
		}
	})
	if err != nil {
		return nil, fmt.Errorf("load %s: %w", definition.Table, err)
	}

	rows := make([]R, 0, len(rowsByID))
	for _, id := range ids {
		if row, ok := rowsByID[id]; ok {
			rows = append(rows, row)
		}
	}
	return rows, nil
}

// getDisplayColumns returns the columns of record, and those that other tables add to its response.
func (d *Definition) getDisplayColumns(principal auth.Principal, record *Record) database.Columns {
	columns := d.getColumns(record)
	columns["(SELECT name FROM users WHERE users.id = created_by)"] = &record.CreatedByName
	if d.HasDealer {
		columns["(SELECT name FROM dealers WHERE dealers.id = dealer_id)"] = &record.DealerName
	}

	statusEvents := database.SelectJSONArray(`
		SELECT from_status AS "from", to_status AS "to", by_user_id AS "byUserId",
			(SELECT name FROM users WHERE users.id = by_user_id) AS "byUserName", at, note
		FROM ` + d.getEventTable() + ` WHERE record_id = ` + d.qualifyColumn("id") + ` ORDER BY version`)
	columns[statusEvents] = database.NewJSONTarget(&record.StatusEvents)

	if principal.IsAdmin() {
		hints := fmt.Sprintf("CASE status WHEN '%s' THEN %s ELSE 'null' END", d.GetPendingStatus(), d.ApprovalHints)
		columns[hints] = database.NewJSONTarget(&record.ApprovalHints)
	}
	return columns
}

// filterVisibleEvents leaves out the events to a status that principal may not see.
func (d *Definition) filterVisibleEvents(principal auth.Principal, events []api.StatusEvent) []api.StatusEvent {
	visibleEvents := events[:0]
	for _, event := range events {
		if d.Visibility[principal.Role].includesStatus(Status(event.To)) {
			// PostgreSQL writes JSON times in the connection's time zone.
			event.At = event.At.UTC()
			visibleEvents = append(visibleEvents, event)
		}
	}
	return visibleEvents
}

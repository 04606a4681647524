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

// rowPointer is the Row that points to the struct T.
type rowPointer[T any] interface {
	*T
	Row
}

// LoadRows reads the records among ids that principal may see, in the order of ids, with their
// display names, status events, allowed actions and approval hints.
func LoadRows[T any, R rowPointer[T]](db *gorm.DB, definition *Definition, principal auth.Principal, ids []uuid.UUID) ([]R, error) {
	rowsByID, err := scanRowsByID[T, R](db, definition, ids)
	if err != nil {
		return nil, fmt.Errorf("load %s: %w", definition.Table, err)
	}

	rows := make([]R, 0, len(ids))
	recordsByID := make(map[uuid.UUID]*Record, len(ids))
	for _, id := range ids {
		row, ok := rowsByID[id]
		if !ok || !definition.IsVisible(principal, row.getRecord().Subject) {
			continue
		}
		record := row.getRecord()
		record.StatusEvents = []api.StatusEvent{}
		record.AllowedActions = definition.listAllowedActions(principal, record)
		rows, recordsByID[id] = append(rows, row), record
	}

	if err := definition.loadStatusEvents(db, principal, ids, recordsByID); err != nil {
		return nil, fmt.Errorf("load %s: %w", definition.getEventTable(), err)
	}
	if err := definition.loadApprovalHints(db, principal, recordsByID); err != nil {
		return nil, fmt.Errorf("load the approval hints of %s: %w", definition.Table, err)
	}
	return rows, nil
}

func scanRowsByID[T any, R rowPointer[T]](db *gorm.DB, definition *Definition, ids []uuid.UUID) (map[uuid.UUID]R, error) {
	var row R = new(T)
	record := row.getRecord()
	columns := definition.getColumns(record)
	maps.Copy(columns, row.GetContentColumns())
	columns["(SELECT name FROM users WHERE users.id = created_by)"] = &record.CreatedByName
	if definition.HasDealer {
		columns["(SELECT name FROM dealers WHERE dealers.id = dealer_id)"] = &record.DealerName
	}

	selectList, targets := columns.Split()
	query := db.Raw("SELECT "+selectList+" FROM "+definition.Table+" WHERE ?", database.MatchIDs("id", ids))
	rowsByID := make(map[uuid.UUID]R, len(ids))
	err := database.ScanRows(query, targets, func() { rowsByID[record.ID] = new(*row) })
	return rowsByID, err
}

// loadApprovalHints gives an admin the hints of the pending records.
func (d *Definition) loadApprovalHints(db *gorm.DB, principal auth.Principal, recordsByID map[uuid.UUID]*Record) error {
	var pendingIDs []uuid.UUID
	for id, record := range recordsByID {
		if principal.IsAdmin() && record.Status == d.GetPendingStatus() {
			pendingIDs = append(pendingIDs, id)
		}
	}
	if len(pendingIDs) == 0 {
		return nil
	}
	hintsByID, err := d.LoadApprovalHints(db, pendingIDs)
	for _, id := range pendingIDs {
		recordsByID[id].ApprovalHints = new(hintsByID[id])
	}
	return err
}

// loadStatusEvents leaves out the events to a status that principal may not see,
// and those committed after their record was read.
func (d *Definition) loadStatusEvents(db *gorm.DB, principal auth.Principal, ids []uuid.UUID, recordsByID map[uuid.UUID]*Record) error {
	scope := d.Visibility[principal.Role]
	query := db.Raw(`
		SELECT record_id, version, from_status, to_status, by_user_id, (SELECT name FROM users WHERE id = by_user_id), at, note
		FROM `+d.getEventTable()+` WHERE ? ORDER BY record_id, version`, database.MatchIDs("record_id", ids))

	var recordID uuid.UUID
	var version int
	var event api.StatusEvent
	targets := []any{&recordID, &version, &event.From, &event.To, &event.ByUserID, &event.ByUserName, &event.At, &event.Note}
	return database.ScanRows(query, targets, func() {
		if record, ok := recordsByID[recordID]; ok && version <= record.Version && scope.includesStatus(Status(event.To)) {
			record.StatusEvents = append(record.StatusEvents, event)
		}
	})
}

package workflow

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
)

// LoadRows reads the records among ids that principal may see, in the order of ids, with their
// display names, status events, allowed actions and approval hints. columns selects the other fields of R.
func LoadRows[R Row](db *gorm.DB, definition *Definition, principal auth.Principal, ids []uuid.UUID, columns string) ([]R, error) {
	columns += ", " + definition.listColumns() + ", (SELECT name FROM users WHERE users.id = created_by) AS created_by_name"
	if definition.HasDealer {
		columns += ", (SELECT name FROM dealers WHERE dealers.id = dealer_id) AS dealer_name"
	}
	var storedRows []R
	err := db.Raw("SELECT "+columns+" FROM "+definition.Table+" WHERE ?", database.MatchIDs("id", ids)).Find(&storedRows).Error
	if err != nil {
		return nil, fmt.Errorf("load %s: %w", definition.Table, err)
	}

	rows := slices.DeleteFunc(storedRows, func(row R) bool {
		return !definition.IsVisible(principal, row.getRecord().Subject)
	})
	recordsByID := make(map[uuid.UUID]*Record, len(rows))
	for _, row := range rows {
		record := row.getRecord()
		record.StatusEvents = []api.StatusEvent{}
		record.AllowedActions = definition.listAllowedActions(principal, record)
		recordsByID[record.ID] = record
	}
	sortRows(rows, ids)

	if err := definition.loadStatusEvents(db, principal, ids, recordsByID); err != nil {
		return nil, fmt.Errorf("load %s: %w", definition.getEventTable(), err)
	}
	if err := definition.loadApprovalHints(db, principal, recordsByID); err != nil {
		return nil, fmt.Errorf("load the approval hints of %s: %w", definition.Table, err)
	}
	return rows, nil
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

func sortRows[R Row](rows []R, ids []uuid.UUID) {
	indexByID := make(map[uuid.UUID]int, len(ids))
	for index, id := range ids {
		indexByID[id] = index
	}
	slices.SortFunc(rows, func(first, second R) int {
		return indexByID[first.getRecord().ID] - indexByID[second.getRecord().ID]
	})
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

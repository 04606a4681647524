package imports

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tillbook/server/api"
	"tillbook/server/internal/logging"
)

const maxListedChanges = 1000

var auditedFields = []api.ImportFieldChangeField{
	api.ImportFieldChangeFieldCreditLimit, api.ImportFieldChangeFieldRep, api.ImportFieldChangeFieldUnitPrice,
}

// report is all that an import keeps of the rows that it has read.
type report struct {
	result         api.ImportResult
	rowNumberByKey map[string]int
	auditedChanges []auditedChange
}

type auditedChange struct {
	entityID uuid.UUID
	api.ImportFieldChange
}

func newResult(rowErrors ...api.ImportError) api.ImportResult {
	return api.ImportResult{
		Errors:  append([]api.ImportError{}, rowErrors...),
		Created: []api.ImportChange{}, Updated: []api.ImportChange{}, IgnoredColumns: []string{},
	}
}

func newReport(ignoredColumns []string) *report {
	result := newResult()
	result.IgnoredColumns = append(result.IgnoredColumns, ignoredColumns...)
	return &report{result: result, rowNumberByKey: map[string]int{}}
}

// addRow counts row, and refuses it if an earlier row has its key.
func (r *report) addRow(row *sourceRow, plan rowPlan) {
	if firstNumber, isRepeated := r.rowNumberByKey[plan.key]; !isRepeated {
		r.rowNumberByKey[plan.key] = row.number
	} else if !row.hasErrors() {
		row.addError("“%s” (%s) is also in row %d. Keep one of the two rows.", plan.change.Name, plan.change.Detail, firstNumber)
	}

	switch {
	case row.hasErrors():
		r.result.Errors = append(r.result.Errors, row.describeErrors())
		return
	case plan.isNew:
		r.result.CreatedCount++
		r.result.Created = appendChange(r.result.Created, plan.change)
	case plan.hasChanges():
		r.result.UpdatedCount++
		r.result.Updated = appendChange(r.result.Updated, plan.change)
	default:
		r.result.UnchangedCount++
	}
	for _, change := range plan.change.Fields {
		if slices.Contains(auditedFields, change.Field) {
			r.auditedChanges = append(r.auditedChanges, auditedChange{plan.id, change})
		}
	}
}

func (r *report) hasErrors() bool {
	return len(r.result.Errors) > 0
}

func (r *report) hasChanges() bool {
	return r.result.CreatedCount+r.result.UpdatedCount > 0
}

// logChanges writes the audit trail, after the commit.
func (r *report) logChanges(ctx context.Context, actorID uuid.UUID, entityType string) {
	for _, change := range r.auditedChanges {
		audit := logging.Audit{ActorID: actorID, EntityType: entityType, EntityID: change.entityID}
		audit.LogChange(ctx, string(change.Field), change.Before, change.After)
	}
}

func appendChange(changes []api.ImportChange, change api.ImportChange) []api.ImportChange {
	if len(changes) == maxListedChanges {
		return changes
	}
	return append(changes, change)
}

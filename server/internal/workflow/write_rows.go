package workflow

import (
	"fmt"

	"gorm.io/gorm"

	"tillbook/server/internal/apperror"
	"tillbook/server/internal/database"
)

// SaveRow copies w.Record into row, and inserts or updates row at the end of the write.
func (w *Write) SaveRow(row Row) (err error) {
	*row.getRecord() = *w.Record
	w.recordStatement, err = database.BuildStatement(w.Tx, func(query *gorm.DB) *gorm.DB {
		query = query.Table(w.definition.Table)
		if !w.definition.HasDealer {
			query = query.Omit("dealer_id")
		}
		if w.IsNew() {
			return query.Create(row)
		}
		return query.Select("*").Updates(row)
	})
	return err
}

// InsertRows inserts a slice of rows that belong to the record, at the end of the write.
func (w *Write) InsertRows(rows any) error {
	statement, err := database.BuildStatement(w.Tx, func(query *gorm.DB) *gorm.DB { return query.Create(rows) })
	w.relatedStatements = append(w.relatedStatements, statement)
	return err
}

// saveRecord is SaveRow for the fields of w.Record that change without a change of content.
func (w *Write) saveRecord() {
	record := w.Record
	w.recordStatement = gorm.Expr(`
		UPDATE `+w.definition.Table+`
		SET status = ?, version = ?, rejection_reason = ?, decided_by = ?, decided_at = ?, submitted_at = ?, updated_at = ?
		WHERE id = ?`,
		record.Status, record.Version, record.RejectionReason, record.DecidedBy, record.DecidedAt, record.SubmittedAt, record.UpdatedAt,
		record.ID)
}

func (w *Write) deleteRecord() {
	w.recordStatement = gorm.Expr("DELETE FROM "+w.definition.Table+" WHERE id = ?", w.previous.ID)
}

// saveTransition adds what follows from a status change.
func (w *Write) saveTransition(observers []Observer) error {
	w.relatedStatements = append(w.relatedStatements, gorm.Expr(`
		INSERT INTO `+w.definition.getEventTable()+` (record_id, version, from_status, to_status, by_user_id, at, note)
		VALUES (?, ?, ?, ?, ?, ?, ?)`,
		w.Record.ID, w.Record.Version, w.transition.From, w.transition.To, w.Principal.UserID, w.Now, w.note))
	for _, observer := range observers {
		w.relatedStatements = append(w.relatedStatements, observer.BuildTransitionStatements(w.describeChange())...)
	}
	if w.transition.Effect == nil {
		return nil
	}
	return w.transition.Effect(w)
}

// execStatements ends the write by storing the record and its related rows in one round trip.
func (w *Write) execStatements() error {
	err := database.ExecTogether(w.Tx, append(w.relatedStatements, w.recordStatement))
	// Each unique key that a new record's rows could violate starts with the record's ID.
	if w.IsNew() && database.GetViolatedUniqueKey(err) != "" {
		return w.newDuplicateError()
	}
	if err != nil {
		return fmt.Errorf("store %s: %w", w.definition.EntityType, err)
	}
	return nil
}

func (w *Write) newDuplicateError() error {
	return apperror.Conflict("already_exists", fmt.Sprintf("%s %s already exists", w.definition.EntityType, w.Record.ID))
}

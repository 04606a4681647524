package workflow

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/calendar"
	"tillbook/server/internal/database"
	"tillbook/server/internal/optional"
)

// Write is one change to one record, inside its transaction.
type Write struct {
	Tx        *gorm.DB
	Principal auth.Principal
	Now       time.Time
	// Record is the state after the change, and nil after a deletion.
	Record *Record

	definition *Definition
	// previous is the state before the change, and nil for a new record.
	previous    *Record
	transition  *Transition
	note        string
	afterCommit []func(ctx context.Context)
}

// IsNew reports whether the write creates its record.
func (w *Write) IsNew() bool {
	return w.previous == nil
}

// IsSubmitting reports whether the write submits its record, so that every rule applies.
func (w *Write) IsSubmitting() bool {
	return w.transition != nil && w.transition.Action == api.ActionSubmit
}

// GetToday returns the current calendar date in the company's time zone.
func (w *Write) GetToday() time.Time {
	return calendar.GetDate(w.Now, w.Principal.Company.Location)
}

// IsDealerChanged reports whether the write gives an existing record another dealer.
func (w *Write) IsDealerChanged() bool {
	return !w.IsNew() && optional.IsChanged(w.previous.DealerID, w.Record.DealerID)
}

// RunAfterCommit defers an effect outside the database until the write is committed.
func (w *Write) RunAfterCommit(effect func(ctx context.Context)) {
	w.afterCommit = append(w.afterCommit, effect)
}

// SaveRow copies w.Record into row, then inserts or updates row.
func (w *Write) SaveRow(row Row) error {
	*row.getRecord() = *w.Record
	query := w.Tx.Table(w.definition.Table)
	if !w.definition.HasDealer {
		query = query.Omit("dealer_id")
	}
	if !w.IsNew() {
		return query.Select("*").Updates(row).Error
	}
	err := query.Create(row).Error
	if database.IsUniqueViolation(err, w.definition.Table+"_pkey") {
		return w.newDuplicateError()
	}
	return err
}

func (w *Write) newDuplicateError() error {
	return apperror.Conflict("already_exists", fmt.Sprintf("%s %s already exists", w.definition.EntityType, w.Record.ID))
}

// saveRecord stores the fields of w.Record that change without a change of content.
func (w *Write) saveRecord() error {
	record := w.Record
	return w.Tx.Exec(`
		UPDATE `+w.definition.Table+`
		SET status = ?, version = ?, rejection_reason = ?, decided_by = ?, decided_at = ?, submitted_at = ?, updated_at = ?
		WHERE id = ?`,
		record.Status, record.Version, record.RejectionReason, record.DecidedBy, record.DecidedAt, record.SubmittedAt, record.UpdatedAt,
		record.ID).Error
}

// beginChange makes w.Record the next version of a locked record.
func (w *Write) beginChange(record *Record) {
	w.previous = record
	w.Record = new(*record)
	w.Record.Version++
	w.Record.UpdatedAt = w.Now
}

func (w *Write) applyTransition(transition Transition, note string) {
	w.transition, w.note = &transition, note
	record := w.Record
	record.Status = transition.To
	switch transition.Action {
	case api.ActionSubmit:
		record.SubmittedAt = &w.Now
		record.DecidedBy, record.DecidedAt, record.RejectionReason = nil, nil, nil
	case api.ActionApprove:
		record.DecidedBy, record.DecidedAt = &w.Principal.UserID, &w.Now
	case api.ActionReject:
		record.DecidedBy, record.DecidedAt, record.RejectionReason = &w.Principal.UserID, &w.Now, &note
	}
}

// finishTransition writes what follows from a status change, once the record is saved.
func (w *Write) finishTransition(observers []Observer) error {
	err := w.Tx.Exec(`
		INSERT INTO `+w.definition.getEventTable()+` (record_id, version, from_status, to_status, by_user_id, at, note)
		VALUES (?, ?, ?, ?, ?, ?, ?)`,
		w.Record.ID, w.Record.Version, w.transition.From, w.transition.To, w.Principal.UserID, w.Now, w.note).Error
	if err != nil {
		return fmt.Errorf("insert status event: %w", err)
	}
	if w.transition.Effect != nil {
		if err := w.transition.Effect(w); err != nil {
			return err
		}
	}
	for _, observer := range observers {
		if err := observer.RecordTransition(w.Tx, w.describeChange()); err != nil {
			return err
		}
	}

	isFirstSubmission := w.transition.From == w.definition.InitialStatus
	if isFirstSubmission && w.definition.NumberPrefix != "" {
		return w.definition.assignNumber(w.Tx, w.Record.ID, w.GetToday().Year())
	}
	return nil
}

func (w *Write) describeChange() Change {
	change := Change{EntityType: w.definition.EntityType, ActorID: w.Principal.UserID, At: w.Now, Note: w.note}
	if w.previous != nil {
		change.RecordID, change.Before = w.previous.ID, &w.previous.Subject
	}
	if w.Record != nil {
		change.RecordID, change.After = w.Record.ID, &w.Record.Subject
		change.SubmittedAt = w.Record.SubmittedAt
	}
	if w.transition != nil {
		change.Action = w.transition.Action
	}
	return change
}

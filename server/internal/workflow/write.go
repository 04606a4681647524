package workflow

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/calendar"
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
	previous   *Record
	transition *Transition
	note       string
	// recordStatement writes the record's own row. It and relatedStatements run after every query on Tx.
	recordStatement   clause.Expr
	relatedStatements []clause.Expr
	afterCommit       []func(ctx context.Context)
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

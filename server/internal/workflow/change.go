package workflow

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tillbook/server/api"
)

// Change describes one write to a record.
type Change struct {
	EntityType api.EntityType
	RecordID   uuid.UUID
	ActorID    uuid.UUID
	At         time.Time
	// Before is nil for a new record, and After is nil for a deleted one.
	Before, After *Subject
	// Action is that of the transition, and is empty if the status didn't change.
	Action api.Action
	// Note is the reason of a rejection, or the note on a stage change.
	Note string
	// SubmittedAt is the time of the record's latest submission, and is nil if it has had none.
	SubmittedAt *time.Time
}

// Observer is told of the writes to records.
type Observer interface {
	// BuildTransitionStatements returns the statements to run in the transaction of a status change.
	BuildTransitionStatements(change Change) []clause.Expr
	// PublishChange runs after the commit of each write, and must not block.
	PublishChange(ctx context.Context, change Change)
}

package workflow

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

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
	// RecordTransition runs in the transaction of each status change, before a first
	// submission has its number. An error rolls the change back.
	RecordTransition(tx *gorm.DB, change Change) error
	// PublishChange runs after the commit of each write, and must not block.
	PublishChange(ctx context.Context, change Change)
}

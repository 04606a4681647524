package workflow

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/internal/auth"
)

// Caller is the origin of a write.
type Caller struct {
	Principal      auth.Principal
	IdempotencyKey *string
}

// operation is one kind of write to one record.
type operation struct {
	recordID uuid.UUID
	// request is hashed to recognize a repeat. Stored keys depend on its JSON encoding.
	request []any
	apply   func(write *Write) error
}

// execute runs op in one transaction, unless the caller's idempotency key is known.
// It returns the record's current state, or nil if the record is deleted or no longer visible.
func (s *Service[Input, Output]) execute(ctx context.Context, caller Caller, op operation) (*Output, error) {
	write := &Write{Principal: caller.Principal, Now: s.Now(), definition: s.Definition}
	var replayedRecordID *uuid.UUID

	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		write.Tx = tx
		replayedRecordID, err = claimKey(write, caller.IdempotencyKey, op)
		if err != nil || replayedRecordID != nil {
			return err
		}
		if err := op.apply(write); err != nil {
			return err
		}
		if write.transition != nil {
			if err := write.saveTransition(s.Observers); err != nil {
				return err
			}
		}
		return write.execStatements()
	})
	if err != nil {
		return nil, err
	}
	if replayedRecordID != nil {
		return s.find(ctx, caller.Principal, *replayedRecordID)
	}

	for _, observer := range s.Observers {
		observer.PublishChange(ctx, write.describeChange())
	}
	for _, effect := range write.afterCommit {
		effect(ctx)
	}
	if write.Record == nil {
		return nil, nil
	}
	return s.find(ctx, caller.Principal, op.recordID)
}

func claimKey(write *Write, key *string, op operation) (replayedRecordID *uuid.UUID, err error) {
	if key == nil {
		return nil, nil
	}
	requestHash, err := hashRequest(write.definition.EntityType, op.request)
	if err != nil {
		return nil, err
	}
	return idempotencyKey{
		UserID:      write.Principal.UserID,
		Key:         *key,
		RequestHash: requestHash,
		RecordID:    op.recordID,
		CreatedAt:   write.Now,
	}.claim(write.Tx)
}

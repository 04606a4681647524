package workflow

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
)

// SaveOptions are the fields of a request body that don't belong to the record's content.
type SaveOptions struct {
	// ID is the client's ID for the record.
	ID           *uuid.UUID
	ShouldSubmit bool
}

// Create stores a new record. Like every write, it returns nil for a
// repeated request whose record is deleted or no longer visible.
func (s *Service[Input, Output]) Create(ctx context.Context, caller Caller, input Input) (*Output, error) {
	options := s.Store.GetOptions(input)
	if options.ID == nil {
		options.ID = new(uuid.Must(uuid.NewV7()))
	}
	if *options.ID == uuid.Nil {
		return nil, apperror.BadRequest("id", "id must not be the nil UUID")
	}
	return s.execute(ctx, caller, operation{*options.ID, []any{"create", input}, func(write *Write) error {
		if !s.Definition.CanCreate(write.Principal) {
			return apperror.Forbidden(fmt.Sprintf("this user may not create %s", s.Definition.Table))
		}
		write.Record = &Record{
			ID:        *options.ID,
			Subject:   Subject{CreatedBy: write.Principal.UserID, Status: s.Definition.InitialStatus},
			Version:   1,
			CreatedAt: write.Now,
			UpdatedAt: write.Now,
		}
		return preferDuplicateError(write, s.saveContent(write, input))
	}})
}

// Update replaces the content of a record that is still editable.
func (s *Service[Input, Output]) Update(ctx context.Context, caller Caller, id uuid.UUID, input Input) (*Output, error) {
	if bodyID := s.Store.GetOptions(input).ID; bodyID != nil && *bodyID != id {
		return nil, apperror.BadRequest("id", "id must equal the ID in the path")
	}
	return s.execute(ctx, caller, operation{id, []any{"update", id, input}, func(write *Write) error {
		record, err := s.lockForAction(write, id, api.ActionEdit)
		if err != nil {
			return err
		}
		write.beginChange(record)
		return s.saveContent(write, input)
	}})
}

// Delete deletes a draft.
func (s *Service[Input, Output]) Delete(ctx context.Context, caller Caller, id uuid.UUID) error {
	_, err := s.execute(ctx, caller, operation{id, []any{"delete", id}, func(write *Write) (err error) {
		if write.previous, err = s.lockForAction(write, id, api.ActionDelete); err != nil {
			return err
		}
		if s.BeforeDelete != nil {
			if err := s.BeforeDelete(write, id); err != nil {
				return err
			}
		}
		write.deleteRecord()
		return nil
	}})
	return err
}

// Amend lets a record's creator change it in any status, and raises its version.
// request identifies the change among those with the same idempotency key.
func (s *Service[Input, Output]) Amend(ctx context.Context, caller Caller, id uuid.UUID, request any, apply func(*Write) error) (*Output, error) {
	return s.execute(ctx, caller, operation{id, []any{"amend", id, request}, func(write *Write) error {
		record, err := s.Definition.lockRecord(write.Tx, write.Principal, id)
		if err != nil {
			return err
		}
		if record.CreatedBy != write.Principal.UserID {
			return apperror.Forbidden(fmt.Sprintf("only its creator may change this %s", s.Definition.EntityType))
		}
		write.beginChange(record)
		write.saveRecord()
		return apply(write)
	}})
}

func (s *Service[Input, Output]) saveContent(write *Write, input Input) error {
	if s.Store.GetOptions(input).ShouldSubmit {
		submission, _ := s.Definition.findSubmission(write.Record.Status)
		write.applyTransition(submission, "")
	}
	return s.Store.Save(write, input)
}

func (s *Service[Input, Output]) lockForAction(write *Write, id uuid.UUID, action api.Action) (*Record, error) {
	record, err := s.Definition.lockRecord(write.Tx, write.Principal, id)
	if err != nil {
		return nil, err
	}
	if err := s.Definition.authorize(write.Principal, record, action); err != nil {
		return nil, err
	}
	if !slices.Contains(s.Definition.listActions(record.Status), action) {
		return nil, NewStaleError(record)
	}
	return record, nil
}

// preferDuplicateError reports a taken ID ahead of a broken business rule.
// Valid content needs no such query, because its insert meets the primary key.
func preferDuplicateError(write *Write, saveErr error) error {
	if refusal, ok := errors.AsType[*apperror.Error](saveErr); !ok || refusal.Kind != apperror.KindUnprocessable {
		return saveErr
	}
	var count int64
	if err := write.Tx.Table(write.definition.Table).Where("id = ?", write.Record.ID).Count(&count).Error; err != nil {
		return err
	}
	if count > 0 {
		return write.newDuplicateError()
	}
	return saveErr
}

package workflow

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/optional"
)

// Store validates, writes and reads the content of one record type.
type Store[Input, Output any] interface {
	// GetOptions returns the fields of input that the workflow handles.
	GetOptions(input Input) SaveOptions
	// Save validates input and stores it through write.SaveRow.
	Save(write *Write, input Input) error
	// PrepareSubmission applies the rules of a submission to the stored content of write.Record, and may complete it.
	PrepareSubmission(write *Write) error
	// Load returns the records among ids that principal may see, in the order of ids.
	Load(db *gorm.DB, principal auth.Principal, ids []uuid.UUID) ([]Output, error)
}

// Dependencies are shared by the services of all record types.
type Dependencies struct {
	DB        *gorm.DB
	Now       func() time.Time
	Observers []Observer
}

// Service reads and writes the records of one type.
type Service[Input, Output any] struct {
	Dependencies
	Definition *Definition
	Store      Store[Input, Output]
	// BeforeDelete, if set, runs in the transaction that deletes the record id.
	BeforeDelete func(write *Write, id uuid.UUID) error
}

// Get returns one record that principal may see.
func (s *Service[Input, Output]) Get(ctx context.Context, principal auth.Principal, id uuid.UUID) (Output, error) {
	record, err := s.find(ctx, principal, id)
	if err == nil && record == nil {
		err = apperror.NotFound(string(s.Definition.EntityType))
	}
	return optional.GetValue(record), err
}

// ListPage returns one page of the records that match filter, and the cursor of the next page.
func (s *Service[Input, Output]) ListPage(ctx context.Context, principal auth.Principal, filter Filter, paging Paging) ([]Output, *string, error) {
	db := s.DB.WithContext(ctx)
	ids, nextCursor, err := s.Definition.findPage(db, principal, filter, paging)
	if err != nil {
		return nil, nil, err
	}
	records, err := s.Load(db, principal, ids)
	return records, nextCursor, err
}

// Load returns the records among ids that principal may see, in the order of ids.
func (s *Service[Input, Output]) Load(db *gorm.DB, principal auth.Principal, ids []uuid.UUID) ([]Output, error) {
	if len(ids) == 0 {
		return []Output{}, nil
	}
	return s.Store.Load(db, principal, ids)
}

// find returns nil if the record doesn't exist or principal may not see it.
func (s *Service[Input, Output]) find(ctx context.Context, principal auth.Principal, id uuid.UUID) (*Output, error) {
	records, err := s.Store.Load(s.DB.WithContext(ctx), principal, []uuid.UUID{id})
	if err != nil || len(records) == 0 {
		return nil, err
	}
	return &records[0], nil
}

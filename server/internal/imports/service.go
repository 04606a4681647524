// Package imports creates and updates dealers and products from a spreadsheet. The
// messages of row errors are shown to the user as they are, so they use the user's words.
package imports

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
)

const insertBatchSize = 1000

// Service imports files.
type Service struct {
	db         *gorm.DB
	now        func() time.Time
	onImported func()
	// slot admits one import at a time, which bounds the memory that unpacked workbooks take.
	slot *semaphore.Weighted
}

// NewService returns a Service that calls onImported after it commits a file that changed something.
func NewService(db *gorm.DB, now func() time.Time, onImported func()) *Service {
	return &Service{db: db, now: now, onImported: onImported, slot: semaphore.NewWeighted(1)}
}

// Request is an uploaded file.
type Request struct {
	// ReadContent is called once the caller is authorized.
	ReadContent func() ([]byte, error)
	IsDryRun    bool
}

// importer holds the changes that one file makes to one table.
type importer interface {
	// loadStored reads the rows to match against. With shouldLock, it locks them until tx ends.
	loadStored(tx *gorm.DB, shouldLock bool) error
	// planRow compares row with what is stored, and adds any error to it. It returns no fields for an unchanged row.
	planRow(row *sourceRow) rowPlan
	save(tx *gorm.DB) error
	// logChanges writes the audit trail after the commit.
	logChanges(ctx context.Context)
}

// ImportDealers applies every row of a dealer file, or none.
func (s *Service) ImportDealers(ctx context.Context, principal auth.Principal, request Request) (api.ImportResult, error) {
	dealers := &dealerImporter{principal: principal, amounts: newAmountParser(principal.Company.Currency), now: s.now()}
	return s.importFile(ctx, principal, request, dealerLayout, dealers)
}

// ImportProducts applies every row of a price list, or none.
func (s *Service) ImportProducts(ctx context.Context, principal auth.Principal, request Request) (api.ImportResult, error) {
	return s.importFile(ctx, principal, request, productLayout, &productImporter{principal: principal, amounts: newAmountParser(principal.Company.Currency)})
}

func (s *Service) importFile(ctx context.Context, principal auth.Principal, request Request, layout layout, target importer) (api.ImportResult, error) {
	result := newResult()
	if err := principal.RequireAdmin(); err != nil {
		return result, err
	}
	content, err := request.ReadContent()
	if err != nil {
		return result, err
	}
	if err := s.slot.Acquire(ctx, 1); err != nil {
		return result, err
	}
	defer s.slot.Release(1)

	table, err := readTable(content, layout)
	if refusal, ok := errors.AsType[*fileError](err); ok {
		result.Errors = append(result.Errors, api.ImportError(*refusal))
		return result, nil
	}
	if err != nil {
		return result, err
	}
	return s.applyTable(ctx, table, layout, target, request.IsDryRun)
}

// applyTable plans the rows of table, and saves them unless isDryRun is set or a row has an error.
func (s *Service) applyTable(ctx context.Context, table table, layout layout, target importer, isDryRun bool) (api.ImportResult, error) {
	var result api.ImportResult
	var shouldSave bool
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if !isDryRun {
			// Row locks don't cover the rows that an import on another server instance is about to create.
			if err := database.AcquireLock(tx, "import "+layout.table); err != nil {
				return err
			}
		}
		if err := target.loadStored(tx, !isDryRun); err != nil {
			return err
		}
		result = planRows(table, target)
		if shouldSave = !isDryRun && len(result.Errors) == 0 && result.CreatedCount+result.UpdatedCount > 0; shouldSave {
			return target.save(tx)
		}
		return nil
	})

	switch {
	case database.IsUniqueViolation(err, layout.uniqueIndex):
		return result, apperror.Conflict("stale_record", fmt.Sprintf("a row of %s that the file names was created or renamed during the import", layout.table))
	case err != nil:
		return result, err
	case shouldSave:
		target.logChanges(ctx)
		s.onImported()
	case !isDryRun && len(result.Errors) > 0:
		rowErrors := result.Errors
		result = newResult()
		result.Errors = rowErrors
	}
	return result, nil
}

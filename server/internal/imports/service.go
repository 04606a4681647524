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
	"tillbook/server/internal/tempfile"
)

// insertBatchSize is small because each connection caches one statement for each batch size that it has run.
const insertBatchSize = 100

// errInvalidRows rolls back the rows that were saved before a row with an error.
var errInvalidRows = errors.New("the file has rows with errors")

// Service imports files.
type Service struct {
	db         *gorm.DB
	now        func() time.Time
	onImported func()
	// slot admits one import at a time, which bounds the memory that imports take.
	slot *semaphore.Weighted
}

// NewService returns a Service that calls onImported after it commits a file that changed something.
func NewService(db *gorm.DB, now func() time.Time, onImported func()) *Service {
	return &Service{db: db, now: now, onImported: onImported, slot: semaphore.NewWeighted(1)}
}

// Request is an uploaded file.
type Request struct {
	// ReceiveFile is called once the caller is authorized.
	ReceiveFile func() (*tempfile.File, error)
	IsDryRun    bool
}

// importer holds the changes that one file makes to one table.
type importer interface {
	// loadStored reads the rows to match against. With shouldLock, no other import or edit changes them until tx ends.
	loadStored(tx *gorm.DB, shouldLock bool) error
	// planRow compares row with what is stored, and adds any error to it. It returns no fields for an unchanged row.
	planRow(row *sourceRow) rowPlan
	// savePlanned writes the changes that were planned since the last clearPlanned.
	savePlanned(tx *gorm.DB) error
	clearPlanned()
}

// ImportDealers applies every row of a dealer file, or none.
func (s *Service) ImportDealers(ctx context.Context, principal auth.Principal, request Request) (api.ImportResult, error) {
	dealers := &dealerImporter{principal: principal, amounts: newAmountParser(principal.Company.Currency), now: s.now()}
	return s.importFile(ctx, principal, request, dealerLayout, dealers)
}

// ImportProducts applies every row of a price list, or none.
func (s *Service) ImportProducts(ctx context.Context, principal auth.Principal, request Request) (api.ImportResult, error) {
	return s.importFile(ctx, principal, request, productLayout, &productImporter{amounts: newAmountParser(principal.Company.Currency)})
}

func (s *Service) importFile(ctx context.Context, principal auth.Principal, request Request, layout layout, target importer) (api.ImportResult, error) {
	if err := principal.RequireAdmin(); err != nil {
		return api.ImportResult{}, err
	}
	file, err := request.ReceiveFile()
	if err != nil {
		return api.ImportResult{}, err
	}
	defer file.Close()
	if err := s.slot.Acquire(ctx, 1); err != nil {
		return api.ImportResult{}, err
	}
	defer s.slot.Release(1)

	var outcome *report
	err = readTable(file, layout, func(table table) error {
		return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			outcome, err = applyTable(tx, table, target, request.IsDryRun)
			return err
		})
	})

	refusal, isFileError := errors.AsType[*fileError](err)
	switch {
	case isFileError:
		return newResult(api.ImportError(*refusal)), nil
	case errors.Is(err, errInvalidRows):
		return newResult(outcome.result.Errors...), nil
	case database.IsUniqueViolation(err, layout.uniqueIndex):
		return api.ImportResult{}, apperror.Conflict("stale_record", fmt.Sprintf("a row of %s that the file names was created or renamed during the import", layout.table))
	case err != nil:
		return api.ImportResult{}, err
	}
	if !request.IsDryRun && outcome.hasChanges() {
		outcome.logChanges(ctx, principal.UserID, layout.entityType)
		s.onImported()
	}
	return outcome.result, nil
}

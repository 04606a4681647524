package workflow

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
)

// Record holds the columns that all record types have. Each type's row embeds it.
type Record struct {
	ID uuid.UUID
	Subject
	Version         int
	RejectionReason *string
	DecidedBy       *uuid.UUID
	DecidedAt       *time.Time
	// SubmittedAt is the time of the latest submission.
	SubmittedAt *time.Time
	CreatedAt   time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`

	// LoadRows fills the remaining fields.
	CreatedByName  string             `gorm:"->"`
	DealerName     string             `gorm:"->"`
	StatusEvents   []api.StatusEvent  `gorm:"-"`
	AllowedActions []api.Action       `gorm:"-"`
	ApprovalHints  *api.ApprovalHints `gorm:"-"`
}

// Row is a pointer to a struct that embeds Record.
type Row interface {
	getRecord() *Record
}

func (r *Record) getRecord() *Record { return r }

// getColumns returns the columns of record, without its display names. It looks the dealer up rather than join it:
// for a page, a join reads every dealer, and under a lock, it drops a row whose dealer changed during the wait.
func (d *Definition) getColumns(record *Record) database.Columns {
	columns := database.Columns{
		"id":               &record.ID,
		"created_by":       &record.CreatedBy,
		"status":           &record.Status,
		"version":          &record.Version,
		"rejection_reason": &record.RejectionReason,
		"decided_by":       &record.DecidedBy,
		"decided_at":       &record.DecidedAt,
		"submitted_at":     &record.SubmittedAt,
		"created_at":       &record.CreatedAt,
		"updated_at":       &record.UpdatedAt,
	}
	if d.HasDealer {
		columns["dealer_id"] = &record.DealerID
		columns["(SELECT rep_id FROM dealers WHERE dealers.id = dealer_id)"] = &record.DealerRepID
	}
	return columns
}

// lockRecord reads a record that principal may see, and locks it until tx ends.
func (d *Definition) lockRecord(tx *gorm.DB, principal auth.Principal, id uuid.UUID) (*Record, error) {
	var record Record
	selectList, targets := d.getColumns(&record).Split()
	err := tx.Raw("SELECT "+selectList+" FROM "+d.Table+" WHERE id = ? FOR NO KEY UPDATE", id).Row().Scan(targets...)
	isMissing := errors.Is(err, sql.ErrNoRows)
	if err != nil && !isMissing {
		return nil, fmt.Errorf("lock %s %s: %w", d.EntityType, id, err)
	}
	if isMissing || !d.IsVisible(principal, record.Subject) {
		return nil, apperror.NotFound(string(d.EntityType))
	}
	return &record, nil
}

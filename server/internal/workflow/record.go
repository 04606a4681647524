package workflow

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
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

// listColumns returns the select list for Record, up to its display names. It looks the dealer up rather than join it:
// for a page, a join reads every dealer, and under a lock, it drops a row whose dealer changed during the wait.
func (d *Definition) listColumns() string {
	const columns = "id, created_by, status, version, rejection_reason, decided_by, decided_at, submitted_at, created_at, updated_at"
	if !d.HasDealer {
		return columns
	}
	return columns + ", dealer_id, (SELECT rep_id FROM dealers WHERE dealers.id = dealer_id) AS dealer_rep_id"
}

// LockRecord reads a record that principal may see, and locks it until tx ends.
func (d *Definition) LockRecord(tx *gorm.DB, principal auth.Principal, id uuid.UUID) (*Record, error) {
	var record Record
	result := tx.Raw("SELECT "+d.listColumns()+" FROM "+d.Table+" WHERE id = ? FOR NO KEY UPDATE", id).Find(&record)
	if result.Error != nil {
		return nil, fmt.Errorf("lock %s %s: %w", d.EntityType, id, result.Error)
	}
	if result.RowsAffected == 0 || !d.IsVisible(principal, record.Subject) {
		return nil, apperror.NotFound(string(d.EntityType))
	}
	return &record, nil
}

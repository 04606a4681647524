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

// listColumns returns the select list for the stored fields of Record, except the dealer's.
func (d *Definition) listColumns() string {
	return fmt.Sprintf(`%[1]s.id, %[1]s.created_by, %[1]s.status, %[1]s.version, %[1]s.rejection_reason, %[1]s.decided_by,
		%[1]s.decided_at, %[1]s.submitted_at, %[1]s.created_at, %[1]s.updated_at`, d.Table)
}

// LockRecord reads a record that principal may see, and locks it until tx ends.
func (d *Definition) LockRecord(tx *gorm.DB, principal auth.Principal, id uuid.UUID) (*Record, error) {
	columns := d.listColumns()
	if d.HasDealer {
		// A join would drop the row if its dealer changed while this statement waited for the lock.
		columns += ", dealer_id, (SELECT rep_id FROM dealers WHERE dealers.id = dealer_id) AS dealer_rep_id"
	}
	var record Record
	result := tx.Raw("SELECT "+columns+" FROM "+d.Table+" WHERE id = ? FOR NO KEY UPDATE", id).Scan(&record)
	if result.Error != nil {
		return nil, fmt.Errorf("lock %s %s: %w", d.EntityType, id, result.Error)
	}
	if result.RowsAffected == 0 || !d.IsVisible(principal, record.Subject) {
		return nil, apperror.NotFound(string(d.EntityType))
	}
	return &record, nil
}

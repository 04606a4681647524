package workflow

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/optional"
)

// Extent tells whose records a role sees. Only ExtentAll includes the drafts of other users.
type Extent int

const (
	// ExtentNone is no record.
	ExtentNone Extent = iota
	// ExtentOwn is the records that the user created.
	ExtentOwn
	// ExtentRep is the user's own records, and those of the dealers that have the user as their rep.
	ExtentRep
	// ExtentDealer is the records of the dealer that the user is linked to.
	ExtentDealer
	// ExtentAll is every record.
	ExtentAll
)

// Scope is the set of records that a role sees.
type Scope struct {
	Extent Extent
	// Statuses, unless empty, are the only visible ones.
	Statuses []Status
}

func (s Scope) includesStatus(status Status) bool {
	return len(s.Statuses) == 0 || slices.Contains(s.Statuses, status)
}

// Subject holds the fields of a record that decide who sees it.
type Subject struct {
	CreatedBy   uuid.UUID
	Status      Status
	DealerID    *uuid.UUID
	DealerRepID *uuid.UUID `gorm:"->"`
}

// IsVisible evaluates principal's Scope for one record, without a query.
func (d *Definition) IsVisible(principal auth.Principal, subject Subject) bool {
	scope := d.Visibility[principal.Role]
	if !scope.includesStatus(subject.Status) {
		return false
	}
	isCreator := subject.CreatedBy == principal.UserID
	isShared := subject.Status != StatusDraft
	switch scope.Extent {
	case ExtentOwn:
		return isCreator
	case ExtentRep:
		return isCreator || (isShared && optional.HasValue(subject.DealerRepID, principal.UserID))
	case ExtentDealer:
		return optional.HasValue(subject.DealerID, *principal.DealerID) && (isCreator || isShared)
	case ExtentAll:
		return true
	default:
		return false
	}
}

// QueryVisible evaluates principal's Scope in SQL. It starts a query on Table with
// qualified columns, so that the caller can join other tables.
func (d *Definition) QueryVisible(db *gorm.DB, principal auth.Principal) *gorm.DB {
	scope := d.Visibility[principal.Role]
	query := db.Table(d.Table)
	if len(scope.Statuses) > 0 {
		query = query.Where(d.qualifyColumn("status")+" IN ?", scope.Statuses)
	}
	isCreator := d.qualifyColumn("created_by") + " = ?"
	isShared := d.qualifyColumn("status") + " <> 'draft'"
	switch scope.Extent {
	case ExtentOwn:
		return query.Where(isCreator, principal.UserID)
	case ExtentRep:
		// Unlike IN (subquery), an array lets PostgreSQL use an index for each side of the OR.
		isRepDealer := d.qualifyColumn("dealer_id") + " = ANY (ARRAY(SELECT id FROM dealers WHERE rep_id = ?))"
		return query.Where(isCreator+" OR ("+isShared+" AND "+isRepDealer+")", principal.UserID, principal.UserID)
	case ExtentDealer:
		return query.Where(d.qualifyColumn("dealer_id")+" = ?", principal.DealerID).Where(isCreator+" OR "+isShared, principal.UserID)
	case ExtentAll:
		return query
	default:
		return query.Where("false")
	}
}

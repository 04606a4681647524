package auth

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/optional"
)

// Principal is the signed-in user, as stored when the request began.
type Principal struct {
	UserID     uuid.UUID
	SessionID  uuid.UUID
	Name       string
	Role       api.Role
	DealerID   *uuid.UUID
	CanOrder   bool
	CanCollect bool
	Company    Company
}

// Company is the one company that the server serves.
type Company struct {
	Name     string
	Currency string
	Location *time.Location
}

// IsAdminRole reports whether role has an admin's powers.
func IsAdminRole(role api.Role) bool {
	return role == api.RoleAdmin || role == api.RoleSuperadmin
}

// IsAdmin reports whether the user is an admin or a superadmin.
func (p Principal) IsAdmin() bool {
	return IsAdminRole(p.Role)
}

// HasSameAccess reports whether p and other may see and do the same.
func (p Principal) HasSameAccess(other Principal) bool {
	return p.Role == other.Role && !optional.IsChanged(p.DealerID, other.DealerID) &&
		p.CanOrder == other.CanOrder && p.CanCollect == other.CanCollect
}

// RequireAdmin returns a forbidden error unless the user is an admin or a superadmin.
func (p Principal) RequireAdmin() error {
	return p.RequireRole(api.RoleAdmin, api.RoleSuperadmin)
}

// RequireRole returns a forbidden error unless the user has one of roles.
func (p Principal) RequireRole(roles ...api.Role) error {
	if !slices.Contains(roles, p.Role) {
		return apperror.Forbidden(fmt.Sprintf("role %s is not one of %v", p.Role, roles))
	}
	return nil
}

package workflow

import (
	"fmt"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
)

// authorize returns a forbidden error unless principal may take action on record, whatever its status.
func (d *Definition) authorize(principal auth.Principal, record *Record, action api.Action) error {
	isCreator := record.CreatedBy == principal.UserID
	var isAllowed bool
	switch action {
	case api.ActionEdit, api.ActionSubmit:
		isAllowed = isCreator && d.CanCreate(principal)
	case api.ActionDelete:
		isAllowed = isCreator
	case api.ActionApprove, api.ActionReject:
		if principal.IsAdmin() && isCreator {
			return &apperror.Error{Kind: apperror.KindForbidden, Code: "own_record", Message: "another admin must decide this record"}
		}
		isAllowed = principal.IsAdmin()
	case api.ActionAdvance:
		isAllowed = principal.Role == api.RoleFactory || principal.Role == api.RoleSuperadmin
	}
	if !isAllowed {
		return apperror.Forbidden(fmt.Sprintf("this user may not %s this %s", action, d.EntityType))
	}
	return nil
}

// listActions returns the actions that exist in status, for any user.
func (d *Definition) listActions(status Status) []api.Action {
	var actions []api.Action
	if _, isEditable := d.findSubmission(status); isEditable {
		actions = append(actions, api.ActionEdit)
	}
	if status == StatusDraft {
		actions = append(actions, api.ActionDelete)
	}
	for _, transition := range d.Transitions {
		if transition.From == status {
			actions = append(actions, transition.Action)
		}
	}
	return actions
}

func (d *Definition) listAllowedActions(principal auth.Principal, record *Record) []api.Action {
	allowedActions := []api.Action{}
	for _, action := range d.listActions(record.Status) {
		if d.authorize(principal, record, action) == nil {
			allowedActions = append(allowedActions, action)
		}
	}
	return allowedActions
}

// resolveTransition checks the caller first and the record's status and version second.
func (d *Definition) resolveTransition(principal auth.Principal, record *Record, request api.TransitionRequest) (Transition, error) {
	to := Status(request.To)
	// All transitions to one status have the same action.
	candidate, ok := d.findTransition(func(transition Transition) bool { return transition.To == to })
	if !ok {
		return Transition{}, apperror.InvalidField("to", apperror.FieldInvalid, fmt.Sprintf("no %s moves to status %q", d.EntityType, to))
	}
	if err := d.authorize(principal, record, candidate.Action); err != nil {
		return Transition{}, err
	}

	transition, ok := d.findTransition(func(transition Transition) bool {
		return transition.From == record.Status && transition.To == to
	})
	if !ok || (request.Version != nil && *request.Version != record.Version) {
		return Transition{}, NewStaleError(record)
	}
	return transition, nil
}

// NewStaleError refuses an action that record's current status or version doesn't permit.
func NewStaleError(record *Record) error {
	return apperror.Conflict("stale_record", fmt.Sprintf("the record has status %s and version %d", record.Status, record.Version))
}

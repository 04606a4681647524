// Package expenses implements reps' expense requests, with their vehicle rules and receipts.
package expenses

import (
	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/workflow"
)

// The statuses of an expense.
const (
	StatusDraft     = workflow.StatusDraft
	StatusSubmitted = workflow.Status(api.ExpenseStatusSubmitted)
	StatusApproved  = workflow.Status(api.ExpenseStatusApproved)
	StatusRejected  = workflow.StatusRejected
)

// Definition declares who sees an expense and how its status changes.
var Definition = &workflow.Definition{
	EntityType:    api.EntityTypeExpense,
	Table:         "expenses",
	AmountColumn:  "amount",
	DateColumn:    "spent_on",
	InitialStatus: StatusDraft,
	OpenStatuses:  []workflow.Status{StatusDraft, StatusSubmitted},
	Transitions: []workflow.Transition{
		{From: StatusDraft, To: StatusSubmitted, Action: api.ActionSubmit},
		{From: StatusSubmitted, To: StatusApproved, Action: api.ActionApprove, Effect: raiseOdometer},
		{From: StatusSubmitted, To: StatusRejected, Action: api.ActionReject},
	},
	Visibility: map[api.Role]workflow.Scope{
		api.RoleSuperadmin: {Extent: workflow.ExtentAll},
		api.RoleAdmin:      {Extent: workflow.ExtentAll},
		api.RoleRep:        {Extent: workflow.ExtentOwn},
	},
	CanCreate:     func(principal auth.Principal) bool { return principal.Role == api.RoleRep },
	ApprovalHints: approvalHints,
}

// Package collections implements the payments that reps and dealers record, and admins confirm.
package collections

import (
	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/workflow"
)

// The statuses of a collection.
const (
	StatusPending   = workflow.Status(api.CollectionStatusPending)
	StatusConfirmed = workflow.Status(api.CollectionStatusConfirmed)
	StatusRejected  = workflow.StatusRejected
)

// Definition declares who sees a collection and how its status changes.
var Definition = &workflow.Definition{
	EntityType:    api.EntityTypeCollection,
	Table:         "collections",
	HasDealer:     true,
	AmountColumn:  "amount",
	DateColumn:    "collected_on",
	InitialStatus: workflow.StatusNone,
	OpenStatuses:  []workflow.Status{StatusPending, StatusRejected},
	Transitions: []workflow.Transition{
		{From: workflow.StatusNone, To: StatusPending, Action: api.ActionSubmit},
		{From: StatusPending, To: StatusConfirmed, Action: api.ActionApprove},
		{From: StatusPending, To: StatusRejected, Action: api.ActionReject},
		{From: StatusRejected, To: StatusPending, Action: api.ActionSubmit},
	},
	Visibility: map[api.Role]workflow.Scope{
		api.RoleSuperadmin: {Extent: workflow.ExtentAll},
		api.RoleAdmin:      {Extent: workflow.ExtentAll},
		api.RoleRep:        {Extent: workflow.ExtentRep},
		api.RoleDealer:     {Extent: workflow.ExtentDealer},
	},
	CanCreate: func(principal auth.Principal) bool {
		return principal.Role == api.RoleRep || (principal.Role == api.RoleDealer && principal.CanCollect)
	},
	ApprovalHints: approvalHints,
}

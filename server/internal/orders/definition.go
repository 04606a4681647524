// Package orders implements orders: their lines, prices and production stages.
package orders

import (
	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/workflow"
)

// The statuses of an order.
const (
	StatusDraft        = workflow.StatusDraft
	StatusSubmitted    = workflow.Status(api.OrderStatusSubmitted)
	StatusRejected     = workflow.StatusRejected
	StatusApproved     = workflow.Status(api.OrderStatusApproved)
	StatusInProduction = workflow.Status(api.OrderStatusInProduction)
	StatusReady        = workflow.Status(api.OrderStatusReady)
	StatusDispatched   = workflow.Status(api.OrderStatusDispatched)
	StatusDelivered    = workflow.Status(api.OrderStatusDelivered)
)

// ApprovedStatuses are the statuses from approval onward.
var ApprovedStatuses = []workflow.Status{StatusApproved, StatusInProduction, StatusReady, StatusDispatched, StatusDelivered}

// Definition declares who sees an order and how its status changes.
var Definition = &workflow.Definition{
	EntityType:    api.EntityTypeOrder,
	Table:         "orders",
	HasDealer:     true,
	AmountColumn:  "subtotal",
	InitialStatus: StatusDraft,
	OpenStatuses: []workflow.Status{
		StatusDraft, StatusSubmitted, StatusApproved, StatusRejected, StatusInProduction, StatusReady, StatusDispatched,
	},
	Transitions: []workflow.Transition{
		{From: StatusDraft, To: StatusSubmitted, Action: api.ActionSubmit},
		{From: StatusSubmitted, To: StatusApproved, Action: api.ActionApprove},
		{From: StatusSubmitted, To: StatusRejected, Action: api.ActionReject},
		{From: StatusRejected, To: StatusSubmitted, Action: api.ActionSubmit},
		{From: StatusApproved, To: StatusInProduction, Action: api.ActionAdvance},
		{From: StatusInProduction, To: StatusReady, Action: api.ActionAdvance},
		{From: StatusReady, To: StatusDispatched, Action: api.ActionAdvance},
		{From: StatusDispatched, To: StatusDelivered, Action: api.ActionAdvance},
	},
	Visibility: map[api.Role]workflow.Scope{
		api.RoleSuperadmin: {Extent: workflow.ExtentAll},
		api.RoleAdmin:      {Extent: workflow.ExtentAll},
		api.RoleFactory:    {Extent: workflow.ExtentAll, Statuses: ApprovedStatuses},
		api.RoleRep:        {Extent: workflow.ExtentRep},
		api.RoleDealer:     {Extent: workflow.ExtentDealer},
	},
	ApprovalHints: approvalHints,
	CanCreate: func(principal auth.Principal) bool {
		return principal.IsAdmin() || principal.Role == api.RoleRep || (principal.Role == api.RoleDealer && principal.CanOrder)
	},
}

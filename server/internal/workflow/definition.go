// Package workflow implements what orders, collections and expenses share:
// visibility, transitions, status events, idempotency and lists.
// Each record type supplies a Definition and a Store.
package workflow

import (
	"slices"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
)

// Status is the state of a record.
type Status string

// The statuses that mean the same for every record type.
const (
	// StatusNone precedes the first status of a type without drafts.
	StatusNone     Status = ""
	StatusDraft    Status = "draft"
	StatusRejected Status = "rejected"
)

// Transition is one permitted status change. Its Action decides who makes it:
// the creator submits, another admin approves or rejects, and the factory advances.
type Transition struct {
	From, To Status
	Action   api.Action
	// Effect, if set, runs in the transition's transaction.
	Effect func(write *Write) error
}

// Definition declares the rules of one record type.
type Definition struct {
	EntityType api.EntityType
	Table      string
	// HasDealer tells whether Table has the column dealer_id.
	HasDealer    bool
	AmountColumn string
	// DateColumn is the calendar date that Filter.From and Filter.To apply to. If empty, they apply to created_at.
	DateColumn string
	// InitialStatus is StatusDraft or StatusNone.
	InitialStatus Status
	// OpenStatuses are those that the dashboard counts.
	OpenStatuses []Status
	Transitions  []Transition
	// Visibility has no entry for a role that sees no record of this type.
	Visibility map[api.Role]Scope
	// CanCreate also governs editing and submitting.
	CanCreate func(principal auth.Principal) bool
	// ApprovalHints is an SQL expression on a pending row of Table, whose value is its api.ApprovalHints as JSON.
	ApprovalHints string
}

// GetPendingStatus returns the status in which a record awaits a decision.
func (d *Definition) GetPendingStatus() Status {
	submission, _ := d.findSubmission(d.InitialStatus)
	return submission.To
}

// findSubmission returns the transition that submits a record in status. A record is editable while it has one.
func (d *Definition) findSubmission(status Status) (Transition, bool) {
	return d.findTransition(func(transition Transition) bool {
		return transition.From == status && transition.Action == api.ActionSubmit
	})
}

func (d *Definition) findTransition(isMatch func(Transition) bool) (Transition, bool) {
	index := slices.IndexFunc(d.Transitions, isMatch)
	if index < 0 {
		return Transition{}, false
	}
	return d.Transitions[index], true
}

func (d *Definition) qualifyColumn(column string) string {
	return d.Table + "." + column
}

func (d *Definition) getEventTable() string {
	return string(d.EntityType) + "_status_events"
}

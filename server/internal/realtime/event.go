package realtime

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/dealers"
	"tillbook/server/internal/products"
	"tillbook/server/internal/vehicles"
	"tillbook/server/internal/workflow"
)

// event is what the instances exchange through Redis. Exactly one field is set.
type event struct {
	Record    *workflow.Change `json:",omitempty"`
	Vehicle   *vehicles.Change `json:",omitempty"`
	DealerID  *uuid.UUID       `json:",omitempty"`
	ProductID *uuid.UUID       `json:",omitempty"`
	// AccessUserID is a user whose sessions, role or permissions changed.
	AccessUserID *uuid.UUID `json:",omitempty"`
	// IsResync tells every client that it may have missed events.
	IsResync bool `json:",omitempty"`
}

// PublishChange tells the users who could see a record, or can see it now, that it changed.
func (h *Hub) PublishChange(_ context.Context, change workflow.Change) {
	// Recipients read the note from their notification, so it stays out of Redis.
	change.Note = ""
	h.publish(&event{Record: &change})
}

// PublishDealerChange tells the users who see a dealer that it, or its balance, changed.
func (h *Hub) PublishDealerChange(dealerID uuid.UUID) {
	h.publish(&event{DealerID: &dealerID})
}

// PublishProductChange tells the users who see products that one changed.
func (h *Hub) PublishProductChange(productID uuid.UUID) {
	h.publish(&event{ProductID: &productID})
}

// PublishVehicleChanges tells admins, and the users of each vehicle, that it changed.
func (h *Hub) PublishVehicleChanges(changes ...vehicles.Change) {
	for _, change := range changes {
		h.publish(&event{Vehicle: &change})
	}
}

// PublishAccessChange closes each connection of userID whose session or permissions no longer hold.
func (h *Hub) PublishAccessChange(userID uuid.UUID) {
	h.publish(&event{AccessUserID: &userID})
}

// PublishResync tells every client to refetch, after a change to many rows.
func (h *Hub) PublishResync() {
	h.publish(&event{IsResync: true})
}

// isVisible reports whether the connections of principal receive e.
func (h *Hub) isVisible(principal auth.Principal, e *event) bool {
	switch {
	case e.Record != nil:
		return h.isRecordVisible(principal, e.Record.EntityType, e.Record.Before) ||
			h.isRecordVisible(principal, e.Record.EntityType, e.Record.After)
	case e.Vehicle != nil:
		return principal.IsAdmin() || slices.Contains(e.Vehicle.UserIDs, principal.UserID)
	case e.DealerID != nil:
		return dealers.IsVisible(principal, *e.DealerID)
	case e.ProductID != nil:
		return products.IsVisible(principal)
	case e.AccessUserID != nil:
		return *e.AccessUserID == principal.UserID
	default:
		return e.IsResync
	}
}

func (h *Hub) isRecordVisible(principal auth.Principal, entityType api.EntityType, subject *workflow.Subject) bool {
	for _, definition := range h.definitions {
		if definition.EntityType == entityType {
			return subject != nil && definition.IsVisible(principal, *subject)
		}
	}
	return false
}

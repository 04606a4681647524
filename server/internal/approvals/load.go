package approvals

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
)

// recordKey includes the type because clients choose IDs, so two types may share one.
type recordKey struct {
	entityType api.EntityType
	id         uuid.UUID
}

// loadApprovals reads the records of entries with one batch per type, and keeps the order of entries.
func (s *Service) loadApprovals(db *gorm.DB, principal auth.Principal, entries []entry) ([]api.Approval, error) {
	idsByType := map[api.EntityType][]uuid.UUID{}
	for _, entry := range entries {
		idsByType[entry.EntityType] = append(idsByType[entry.EntityType], entry.ID)
	}
	orders, err := s.Orders.Load(db, principal, idsByType[api.EntityTypeOrder])
	if err != nil {
		return nil, err
	}
	collections, err := s.Collections.Load(db, principal, idsByType[api.EntityTypeCollection])
	if err != nil {
		return nil, err
	}
	expenses, err := s.Expenses.Load(db, principal, idsByType[api.EntityTypeExpense])
	if err != nil {
		return nil, err
	}

	approvalsByKey := map[recordKey]api.Approval{}
	for _, order := range orders {
		approvalsByKey[recordKey{api.EntityTypeOrder, order.ID}] = api.Approval{Order: &order}
	}
	for _, collection := range collections {
		approvalsByKey[recordKey{api.EntityTypeCollection, collection.ID}] = api.Approval{Collection: &collection}
	}
	for _, expense := range expenses {
		approvalsByKey[recordKey{api.EntityTypeExpense, expense.ID}] = api.Approval{Expense: &expense}
	}

	approvals := make([]api.Approval, len(entries))
	for index, entry := range entries {
		approvals[index] = approvalsByKey[recordKey{entry.EntityType, entry.ID}]
		approvals[index].EntityType = entry.EntityType
	}
	return approvals, nil
}

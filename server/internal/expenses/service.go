package expenses

import (
	"context"

	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/search"
	"tillbook/server/internal/storage"
	"tillbook/server/internal/workflow"
)

// Service reads and writes expenses and their receipts.
type Service struct {
	workflow.Service[api.ExpenseInput, api.Expense]
	bucket *storage.Bucket
}

// NewService returns the expense service, which keeps receipts in bucket.
func NewService(dependencies workflow.Dependencies, bucket *storage.Bucket) *Service {
	service := &Service{bucket: bucket}
	service.Service = workflow.Service[api.ExpenseInput, api.Expense]{
		Dependencies: dependencies,
		Definition:   Definition,
		Store:        store{},
		BeforeDelete: service.discardReceipt,
	}
	return service
}

// List returns one page of the expenses that principal may see, newest first.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListExpensesParams) (api.ExpensePage, error) {
	items, nextCursor, err := s.ListPage(ctx, principal, BuildFilter(params), workflow.Paging{Limit: params.Limit, Cursor: params.Cursor})
	return api.ExpensePage{Items: items, NextCursor: nextCursor}, err
}

// BuildFilter converts the parameters of the expense list.
func BuildFilter(params api.ListExpensesParams) workflow.Filter {
	filter := workflow.Filter{
		Statuses:  workflow.ConvertStatuses(params.Status),
		From:      params.From,
		To:        params.To,
		CreatedBy: params.CreatedBy,
	}
	workflow.RequireEqual(&filter, "expenses.category", params.Category)
	workflow.RequireEqual(&filter, "expenses.vehicle_id", params.VehicleID)
	if query := search.Normalize(optional.GetValue(params.Q)); query != "" {
		filter.Conditions = append(filter.Conditions, gorm.Expr(`(
			strpos(expenses.description_search_text, ?) > 0
			OR expenses.created_by IN (SELECT id FROM users WHERE strpos(lower(normalize(users.name, NFKC)), ?) > 0)
		)`, query, query))
	}
	return filter
}

package orders

import (
	"context"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/workflow"
)

// Service reads and writes orders.
type Service struct {
	workflow.Service[api.OrderInput, api.Order]
}

// NewService returns the order service.
func NewService(dependencies workflow.Dependencies) *Service {
	return &Service{workflow.Service[api.OrderInput, api.Order]{Dependencies: dependencies, Definition: Definition, Store: store{}}}
}

// List returns one page of the orders that principal may see.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListOrdersParams) (api.OrderPage, error) {
	paging := workflow.Paging{
		Limit:         params.Limit,
		Cursor:        params.Cursor,
		IsOldestFirst: optional.GetValue(params.Sort) == api.ListOrdersParamsSortOldest,
	}
	if params.To == nil {
		// No order is approved before it is created, so the list can skip the newer ones.
		params.To = params.ApprovedTo
	}
	items, nextCursor, err := s.ListPage(ctx, principal, BuildFilter(params, principal.Company.Location), paging)
	return api.OrderPage{Items: items, NextCursor: nextCursor}, err
}

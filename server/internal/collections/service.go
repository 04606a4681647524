package collections

import (
	"context"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/workflow"
)

// Service reads and writes collections.
type Service struct {
	workflow.Service[api.CollectionInput, api.Collection]
}

// NewService returns the collection service.
func NewService(dependencies workflow.Dependencies) *Service {
	return &Service{workflow.Service[api.CollectionInput, api.Collection]{Dependencies: dependencies, Definition: Definition, Store: store{}}}
}

// List returns one page of the collections that principal may see, newest first.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListCollectionsParams) (api.CollectionPage, error) {
	items, nextCursor, err := s.ListPage(ctx, principal, BuildFilter(params), workflow.Paging{Limit: params.Limit, Cursor: params.Cursor})
	return api.CollectionPage{Items: items, NextCursor: nextCursor}, err
}

// BuildFilter converts the parameters of the collection list.
func BuildFilter(params api.ListCollectionsParams) workflow.Filter {
	filter := workflow.Filter{
		SearchQuery: optional.GetValue(params.Q),
		Statuses:    workflow.ConvertStatuses(params.Status),
		From:        params.From,
		To:          params.To,
		DealerID:    params.DealerID,
		CreatedBy:   params.CreatedBy,
	}
	workflow.RequireEqual(&filter, "collections.order_id", params.OrderID)
	workflow.RequireEqual(&filter, "collections.mode", params.Mode)
	return filter
}

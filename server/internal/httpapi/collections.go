package httpapi

import (
	"context"
)

func (h *handlers) ListCollections(ctx context.Context, request ListCollectionsRequestObject) (ListCollectionsResponseObject, error) {
	page, err := h.Collections.List(ctx, getPrincipal(ctx), request.Params)
	return ListCollections200JSONResponse(page), err
}

func (h *handlers) GetCollection(ctx context.Context, request GetCollectionRequestObject) (GetCollectionResponseObject, error) {
	collection, err := h.Collections.Get(ctx, getPrincipal(ctx), request.ID)
	return GetCollection200JSONResponse{CollectionJSONResponse(collection)}, err
}

func (h *handlers) CreateCollection(ctx context.Context, request CreateCollectionRequestObject) (CreateCollectionResponseObject, error) {
	collection, err := h.Collections.Create(ctx, getCaller(ctx, request.Params.IdempotencyKey), *request.Body)
	if collection == nil {
		return CreateCollection204Response{}, err
	}
	return CreateCollection201JSONResponse{CollectionJSONResponse(*collection)}, err
}

func (h *handlers) UpdateCollection(ctx context.Context, request UpdateCollectionRequestObject) (UpdateCollectionResponseObject, error) {
	collection, err := h.Collections.Update(ctx, getCaller(ctx, request.Params.IdempotencyKey), request.ID, *request.Body)
	if collection == nil {
		return UpdateCollection204Response{}, err
	}
	return UpdateCollection200JSONResponse{CollectionJSONResponse(*collection)}, err
}

func (h *handlers) TransitionCollection(ctx context.Context, request TransitionCollectionRequestObject) (TransitionCollectionResponseObject, error) {
	collection, err := h.Collections.Transition(ctx, getCaller(ctx, request.Params.IdempotencyKey), request.ID, *request.Body)
	if collection == nil {
		return TransitionCollection204Response{}, err
	}
	return TransitionCollection200JSONResponse{CollectionJSONResponse(*collection)}, err
}

package httpapi

import (
	"context"
)

func (h *handlers) ListDealers(ctx context.Context, request ListDealersRequestObject) (ListDealersResponseObject, error) {
	page, err := h.Dealers.List(ctx, getPrincipal(ctx), request.Params)
	return ListDealers200JSONResponse(page), err
}

func (h *handlers) GetDealer(ctx context.Context, request GetDealerRequestObject) (GetDealerResponseObject, error) {
	dealer, err := h.Dealers.Get(ctx, getPrincipal(ctx), request.ID)
	return GetDealer200JSONResponse{DealerJSONResponse(dealer)}, err
}

func (h *handlers) CreateDealer(ctx context.Context, request CreateDealerRequestObject) (CreateDealerResponseObject, error) {
	dealer, err := h.Dealers.Create(ctx, getPrincipal(ctx), *request.Body)
	return CreateDealer201JSONResponse{DealerJSONResponse(dealer)}, err
}

func (h *handlers) UpdateDealer(ctx context.Context, request UpdateDealerRequestObject) (UpdateDealerResponseObject, error) {
	dealer, err := h.Dealers.Update(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return UpdateDealer200JSONResponse{DealerJSONResponse(dealer)}, err
}

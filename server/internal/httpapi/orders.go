package httpapi

import "context"

func (h *handlers) ListOrders(ctx context.Context, request ListOrdersRequestObject) (ListOrdersResponseObject, error) {
	page, err := h.Orders.List(ctx, getPrincipal(ctx), request.Params)
	return ListOrders200JSONResponse(page), err
}

func (h *handlers) GetOrder(ctx context.Context, request GetOrderRequestObject) (GetOrderResponseObject, error) {
	order, err := h.Orders.Get(ctx, getPrincipal(ctx), request.ID)
	return GetOrder200JSONResponse{OrderJSONResponse(order)}, err
}

func (h *handlers) CreateOrder(ctx context.Context, request CreateOrderRequestObject) (CreateOrderResponseObject, error) {
	order, err := h.Orders.Create(ctx, getCaller(ctx, request.Params.IdempotencyKey), *request.Body)
	if order == nil {
		return CreateOrder204Response{}, err
	}
	return CreateOrder201JSONResponse{OrderJSONResponse(*order)}, err
}

func (h *handlers) UpdateOrder(ctx context.Context, request UpdateOrderRequestObject) (UpdateOrderResponseObject, error) {
	order, err := h.Orders.Update(ctx, getCaller(ctx, request.Params.IdempotencyKey), request.ID, *request.Body)
	if order == nil {
		return UpdateOrder204Response{}, err
	}
	return UpdateOrder200JSONResponse{OrderJSONResponse(*order)}, err
}

func (h *handlers) DeleteOrder(ctx context.Context, request DeleteOrderRequestObject) (DeleteOrderResponseObject, error) {
	return DeleteOrder204Response{}, h.Orders.Delete(ctx, getCaller(ctx, request.Params.IdempotencyKey), request.ID)
}

func (h *handlers) TransitionOrder(ctx context.Context, request TransitionOrderRequestObject) (TransitionOrderResponseObject, error) {
	order, err := h.Orders.Transition(ctx, getCaller(ctx, request.Params.IdempotencyKey), request.ID, *request.Body)
	if order == nil {
		return TransitionOrder204Response{}, err
	}
	return TransitionOrder200JSONResponse{OrderJSONResponse(*order)}, err
}

func (h *handlers) GetProductionTotals(ctx context.Context, _ GetProductionTotalsRequestObject) (GetProductionTotalsResponseObject, error) {
	totals, err := h.Orders.GetProductionTotals(ctx, getPrincipal(ctx))
	return GetProductionTotals200JSONResponse(totals), err
}

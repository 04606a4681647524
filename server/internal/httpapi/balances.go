package httpapi

import (
	"context"
)

func (h *handlers) ListBalances(ctx context.Context, request ListBalancesRequestObject) (ListBalancesResponseObject, error) {
	page, err := h.Balances.List(ctx, getPrincipal(ctx), request.Params)
	return ListBalances200JSONResponse(page), err
}

func (h *handlers) GetBalance(ctx context.Context, request GetBalanceRequestObject) (GetBalanceResponseObject, error) {
	balance, err := h.Balances.Get(ctx, getPrincipal(ctx), request.ID)
	return GetBalance200JSONResponse(balance), err
}

func (h *handlers) GetStatement(ctx context.Context, request GetStatementRequestObject) (GetStatementResponseObject, error) {
	statement, err := h.Balances.GetStatement(ctx, getPrincipal(ctx), request.ID, request.Params)
	return GetStatement200JSONResponse(statement), err
}

func (h *handlers) CreateAdjustment(ctx context.Context, request CreateAdjustmentRequestObject) (CreateAdjustmentResponseObject, error) {
	balance, err := h.Balances.CreateAdjustment(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return CreateAdjustment201JSONResponse(balance), err
}

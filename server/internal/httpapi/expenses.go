package httpapi

import (
	"context"
)

func (h *handlers) ListExpenses(ctx context.Context, request ListExpensesRequestObject) (ListExpensesResponseObject, error) {
	page, err := h.Expenses.List(ctx, getPrincipal(ctx), request.Params)
	return ListExpenses200JSONResponse(page), err
}

func (h *handlers) GetExpense(ctx context.Context, request GetExpenseRequestObject) (GetExpenseResponseObject, error) {
	expense, err := h.Expenses.Get(ctx, getPrincipal(ctx), request.ID)
	return GetExpense200JSONResponse{ExpenseJSONResponse(expense)}, err
}

func (h *handlers) CreateExpense(ctx context.Context, request CreateExpenseRequestObject) (CreateExpenseResponseObject, error) {
	expense, err := h.Expenses.Create(ctx, getCaller(ctx, request.Params.IdempotencyKey), *request.Body)
	if expense == nil {
		return CreateExpense204Response{}, err
	}
	return CreateExpense201JSONResponse{ExpenseJSONResponse(*expense)}, err
}

func (h *handlers) UpdateExpense(ctx context.Context, request UpdateExpenseRequestObject) (UpdateExpenseResponseObject, error) {
	expense, err := h.Expenses.Update(ctx, getCaller(ctx, request.Params.IdempotencyKey), request.ID, *request.Body)
	if expense == nil {
		return UpdateExpense204Response{}, err
	}
	return UpdateExpense200JSONResponse{ExpenseJSONResponse(*expense)}, err
}

func (h *handlers) DeleteExpense(ctx context.Context, request DeleteExpenseRequestObject) (DeleteExpenseResponseObject, error) {
	return DeleteExpense204Response{}, h.Expenses.Delete(ctx, getCaller(ctx, request.Params.IdempotencyKey), request.ID)
}

func (h *handlers) TransitionExpense(ctx context.Context, request TransitionExpenseRequestObject) (TransitionExpenseResponseObject, error) {
	expense, err := h.Expenses.Transition(ctx, getCaller(ctx, request.Params.IdempotencyKey), request.ID, *request.Body)
	if expense == nil {
		return TransitionExpense204Response{}, err
	}
	return TransitionExpense200JSONResponse{ExpenseJSONResponse(*expense)}, err
}

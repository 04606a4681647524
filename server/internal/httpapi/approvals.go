package httpapi

import (
	"context"
)

func (h *handlers) ListApprovals(ctx context.Context, request ListApprovalsRequestObject) (ListApprovalsResponseObject, error) {
	page, err := h.Approvals.List(ctx, getPrincipal(ctx), request.Params)
	return ListApprovals200JSONResponse(page), err
}

package httpapi

import (
	"context"
)

func (h *handlers) GetDashboard(ctx context.Context, _ GetDashboardRequestObject) (GetDashboardResponseObject, error) {
	dashboard, err := h.Dashboard.Get(ctx, getPrincipal(ctx))
	return GetDashboard200JSONResponse(dashboard), err
}

package httpapi

import (
	"context"
	"time"

	"tillbook/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (h *handlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

func (h *handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.Unavailable("the database is unavailable", err)
	}
	return GetReadiness204Response{}, nil
}

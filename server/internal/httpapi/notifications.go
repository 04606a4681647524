package httpapi

import (
	"context"
)

func (h *handlers) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	page, err := h.Notifications.List(ctx, getPrincipal(ctx), request.Params)
	return ListNotifications200JSONResponse(page), err
}

func (h *handlers) MarkNotificationsRead(ctx context.Context, request MarkNotificationsReadRequestObject) (MarkNotificationsReadResponseObject, error) {
	return MarkNotificationsRead204Response{}, h.Notifications.MarkRead(ctx, getPrincipal(ctx), *request.Body)
}

func (h *handlers) SetPushToken(ctx context.Context, request SetPushTokenRequestObject) (SetPushTokenResponseObject, error) {
	return SetPushToken204Response{}, h.Notifications.SetPushToken(ctx, getPrincipal(ctx), request.Body.PushToken)
}

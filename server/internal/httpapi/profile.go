package httpapi

import (
	"context"
)

func (h *handlers) GetProfile(ctx context.Context, _ GetProfileRequestObject) (GetProfileResponseObject, error) {
	profile, err := h.Users.GetProfile(ctx, getPrincipal(ctx))
	return GetProfile200JSONResponse{ProfileJSONResponse(profile)}, err
}

func (h *handlers) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	profile, err := h.Users.UpdateProfile(ctx, getPrincipal(ctx), *request.Body)
	return UpdateProfile200JSONResponse{ProfileJSONResponse(profile)}, err
}

func (h *handlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.Auth.ChangePassword(ctx, getPrincipal(ctx), *request.Body, getIPAddress(ctx))
}

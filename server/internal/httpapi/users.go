package httpapi

import (
	"context"
)

func (h *handlers) ListUsers(ctx context.Context, request ListUsersRequestObject) (ListUsersResponseObject, error) {
	page, err := h.Users.List(ctx, getPrincipal(ctx), request.Params)
	return ListUsers200JSONResponse(page), err
}

func (h *handlers) GetUser(ctx context.Context, request GetUserRequestObject) (GetUserResponseObject, error) {
	user, err := h.Users.Get(ctx, getPrincipal(ctx), request.ID)
	return GetUser200JSONResponse{UserJSONResponse(user)}, err
}

func (h *handlers) CreateUser(ctx context.Context, request CreateUserRequestObject) (CreateUserResponseObject, error) {
	user, err := h.Users.Create(ctx, getPrincipal(ctx), *request.Body)
	return CreateUser201JSONResponse{UserJSONResponse(user)}, err
}

func (h *handlers) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	user, err := h.Users.Update(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return UpdateUser200JSONResponse{UserJSONResponse(user)}, err
}

func (h *handlers) InviteUser(ctx context.Context, request InviteUserRequestObject) (InviteUserResponseObject, error) {
	user, err := h.Users.Invite(ctx, getPrincipal(ctx), request.ID)
	return InviteUser200JSONResponse{UserJSONResponse(user)}, err
}

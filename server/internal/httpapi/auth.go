package httpapi

import (
	"context"

	"tillbook/server/internal/auth"
)

func (h *handlers) GetSetupStatus(ctx context.Context, _ GetSetupStatusRequestObject) (GetSetupStatusResponseObject, error) {
	isRequired, err := h.Auth.IsSetupRequired(ctx)
	return GetSetupStatus200JSONResponse{IsSetupRequired: isRequired}, err
}

func (h *handlers) RunSetup(ctx context.Context, request RunSetupRequestObject) (RunSetupResponseObject, error) {
	signIn, err := h.Auth.RunSetup(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	session, err := h.buildSession(ctx, signIn)
	return RunSetup201JSONResponse{session}, err
}

func (h *handlers) LogIn(ctx context.Context, request LogInRequestObject) (LogInResponseObject, error) {
	signIn, err := h.Auth.LogIn(ctx, *request.Body, getIPAddress(ctx))
	if err != nil {
		return nil, err
	}
	session, err := h.buildSession(ctx, signIn)
	return LogIn200JSONResponse{session}, err
}

func (h *handlers) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset202Response{}, h.Auth.RequestPasswordReset(ctx, request.Body.Email)
}

func (h *handlers) SetPasswordWithCode(ctx context.Context, request SetPasswordWithCodeRequestObject) (SetPasswordWithCodeResponseObject, error) {
	signIn, err := h.Auth.SetPasswordWithCode(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	session, err := h.buildSession(ctx, signIn)
	return SetPasswordWithCode200JSONResponse{session}, err
}

func (h *handlers) LogOut(ctx context.Context, _ LogOutRequestObject) (LogOutResponseObject, error) {
	return LogOut204Response{}, h.Auth.LogOut(ctx, getPrincipal(ctx))
}

func (h *handlers) buildSession(ctx context.Context, signIn auth.SignIn) (SessionJSONResponse, error) {
	profile, err := h.Users.GetProfile(ctx, signIn.Principal)
	return SessionJSONResponse{Token: signIn.Token, User: profile}, err
}

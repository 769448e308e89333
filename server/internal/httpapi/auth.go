package httpapi

import (
	"context"

	"throughline/server/api"
)

func (h *Handlers) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode204Response{}, h.Auth.RequestCode(ctx, request.Body.Email, getClientAddress(ctx))
}

func (h *Handlers) RefreshTokens(ctx context.Context, request api.RefreshTokensRequestObject) (api.RefreshTokensResponseObject, error) {
	tokens, err := h.Auth.RefreshTokens(ctx, request.Body.RefreshToken)
	return api.RefreshTokens200JSONResponse(tokens), err
}

func (h *Handlers) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Auth.RevokeSession(ctx, request.Body.RefreshToken)
}

func (h *Handlers) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	userID, tokens, err := h.Auth.VerifyCode(ctx, *request.Body, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	profile, err := h.Accounts.GetProfile(ctx, userID)
	return api.VerifyCode200JSONResponse{
		AccessToken: tokens.AccessToken, RefreshToken: tokens.RefreshToken, ExpiresInSeconds: tokens.ExpiresInSeconds, User: profile,
	}, err
}

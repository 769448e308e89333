package httpapi

import (
	"context"

	"throughline/server/api"
)

func (h *Handlers) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.Accounts.GetProfile(ctx, getUserID(ctx))
	return api.GetProfile200JSONResponse(profile), err
}

func (h *Handlers) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	profile, err := h.Accounts.UpdateProfile(ctx, getUserID(ctx), *request.Body)
	return api.UpdateProfile200JSONResponse(profile), err
}

func (h *Handlers) SetAvatar(ctx context.Context, request api.SetAvatarRequestObject) (api.SetAvatarResponseObject, error) {
	profile, err := h.Accounts.SetAvatar(ctx, getUserID(ctx), request.Body.UploadID)
	return api.SetAvatar200JSONResponse(profile), err
}

func (h *Handlers) DeleteAvatar(ctx context.Context, _ api.DeleteAvatarRequestObject) (api.DeleteAvatarResponseObject, error) {
	profile, err := h.Accounts.DeleteAvatar(ctx, getUserID(ctx))
	return api.DeleteAvatar200JSONResponse(profile), err
}

func (h *Handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getUserID(ctx))
}

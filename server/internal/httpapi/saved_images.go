package httpapi

import (
	"context"

	"throughline/server/api"
)

func (h *Handlers) ListSavedImages(ctx context.Context, request api.ListSavedImagesRequestObject) (api.ListSavedImagesResponseObject, error) {
	page, err := h.SavedImages.ListImages(ctx, getUserID(ctx), request.Params.Page)
	return api.ListSavedImages200JSONResponse(page), err
}

func (h *Handlers) GetSavedImage(ctx context.Context, request api.GetSavedImageRequestObject) (api.GetSavedImageResponseObject, error) {
	image, err := h.SavedImages.GetImage(ctx, getUserID(ctx), request.ID)
	return api.GetSavedImage200JSONResponse(image), err
}

func (h *Handlers) PutSavedImage(ctx context.Context, request api.PutSavedImageRequestObject) (api.PutSavedImageResponseObject, error) {
	image, err := h.SavedImages.PutImage(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.PutSavedImage200JSONResponse(image), err
}

func (h *Handlers) DeleteSavedImage(ctx context.Context, request api.DeleteSavedImageRequestObject) (api.DeleteSavedImageResponseObject, error) {
	return api.DeleteSavedImage204Response{}, h.SavedImages.DeleteImage(ctx, getUserID(ctx), request.ID)
}

package httpapi

import (
	"context"

	"throughline/server/api"
)

func (h *Handlers) SearchCoaches(ctx context.Context, request api.SearchCoachesRequestObject) (api.SearchCoachesResponseObject, error) {
	page, err := h.Coaching.SearchCoaches(ctx, request.Params)
	return api.SearchCoaches200JSONResponse(page), err
}

func (h *Handlers) GetCoachPage(ctx context.Context, request api.GetCoachPageRequestObject) (api.GetCoachPageResponseObject, error) {
	page, err := h.Coaching.GetCoachPage(ctx, getUserID(ctx), request.ID, request.Params.Page)
	return api.GetCoachPage200JSONResponse(page), err
}

func (h *Handlers) ListCoachLinks(ctx context.Context, request api.ListCoachLinksRequestObject) (api.ListCoachLinksResponseObject, error) {
	page, err := h.Coaching.ListLinks(ctx, getUserID(ctx), request.Params)
	return api.ListCoachLinks200JSONResponse(page), err
}

func (h *Handlers) CreateCoachLink(ctx context.Context, request api.CreateCoachLinkRequestObject) (api.CreateCoachLinkResponseObject, error) {
	link, err := h.Coaching.CreateLink(ctx, getUserID(ctx), *request.Body)
	return api.CreateCoachLink200JSONResponse(link), err
}

func (h *Handlers) UpdateCoachLink(ctx context.Context, request api.UpdateCoachLinkRequestObject) (api.UpdateCoachLinkResponseObject, error) {
	link, err := h.Coaching.UpdateLink(ctx, getUserID(ctx), request.ID, request.Body.State)
	return api.UpdateCoachLink200JSONResponse(link), err
}

package httpapi

import (
	"context"

	"throughline/server/api"
)

func (h *Handlers) ListShotSessions(ctx context.Context, request api.ListShotSessionsRequestObject) (api.ListShotSessionsResponseObject, error) {
	page, err := h.Shots.ListSessions(ctx, getUserID(ctx), request.Params)
	return api.ListShotSessions200JSONResponse(page), err
}

func (h *Handlers) PutShotSession(ctx context.Context, request api.PutShotSessionRequestObject) (api.PutShotSessionResponseObject, error) {
	session, err := h.Shots.PutSession(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.PutShotSession200JSONResponse(session), err
}

func (h *Handlers) DeleteShotSession(ctx context.Context, request api.DeleteShotSessionRequestObject) (api.DeleteShotSessionResponseObject, error) {
	return api.DeleteShotSession204Response{}, h.Shots.DeleteSession(ctx, getUserID(ctx), request.ID)
}

func (h *Handlers) GetMonitorSettings(ctx context.Context, _ api.GetMonitorSettingsRequestObject) (api.GetMonitorSettingsResponseObject, error) {
	settings, err := h.Shots.GetSettings(ctx, getUserID(ctx))
	return api.GetMonitorSettings200JSONResponse(settings), err
}

func (h *Handlers) PutMonitorSettings(ctx context.Context, request api.PutMonitorSettingsRequestObject) (api.PutMonitorSettingsResponseObject, error) {
	settings, err := h.Shots.PutSettings(ctx, getUserID(ctx), *request.Body)
	return api.PutMonitorSettings200JSONResponse(settings), err
}

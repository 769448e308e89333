package httpapi

import (
	"context"

	"throughline/server/api"
	"throughline/server/internal/optional"
)

func (h *Handlers) ListChanges(ctx context.Context, request api.ListChangesRequestObject) (api.ListChangesResponseObject, error) {
	page, err := h.Feed.ListChanges(ctx, getUserID(ctx), optional.GetOrZero(request.Params.Cursor))
	return api.ListChanges200JSONResponse(page), err
}

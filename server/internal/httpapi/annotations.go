package httpapi

import (
	"context"

	"throughline/server/api"
)

func (h *Handlers) ListAnnotations(ctx context.Context, request api.ListAnnotationsRequestObject) (api.ListAnnotationsResponseObject, error) {
	page, err := h.Annotations.ListAnnotations(ctx, getUserID(ctx), request.Params)
	return api.ListAnnotations200JSONResponse(page), err
}

func (h *Handlers) PutAnnotation(ctx context.Context, request api.PutAnnotationRequestObject) (api.PutAnnotationResponseObject, error) {
	annotation, err := h.Annotations.PutAnnotation(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.PutAnnotation200JSONResponse(annotation), err
}

func (h *Handlers) DeleteAnnotation(ctx context.Context, request api.DeleteAnnotationRequestObject) (api.DeleteAnnotationResponseObject, error) {
	return api.DeleteAnnotation204Response{}, h.Annotations.DeleteAnnotation(ctx, getUserID(ctx), request.ID)
}

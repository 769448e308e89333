package httpapi

import (
	"context"

	"throughline/server/api"
)

func (h *Handlers) ListReviews(ctx context.Context, request api.ListReviewsRequestObject) (api.ListReviewsResponseObject, error) {
	page, err := h.Reviews.ListReviews(ctx, getUserID(ctx), request.Params)
	return api.ListReviews200JSONResponse(page), err
}

func (h *Handlers) GetReview(ctx context.Context, request api.GetReviewRequestObject) (api.GetReviewResponseObject, error) {
	review, err := h.Reviews.GetReview(ctx, getUserID(ctx), request.ID)
	return api.GetReview200JSONResponse(review), err
}

func (h *Handlers) SubmitReview(ctx context.Context, request api.SubmitReviewRequestObject) (api.SubmitReviewResponseObject, error) {
	review, err := h.Reviews.SubmitReview(ctx, getUserID(ctx), *request.Body)
	return api.SubmitReview200JSONResponse(review), err
}

func (h *Handlers) UpdateReview(ctx context.Context, request api.UpdateReviewRequestObject) (api.UpdateReviewResponseObject, error) {
	review, err := h.Reviews.SetReviewPublic(ctx, getUserID(ctx), request.ID, request.Body.IsPublic)
	return api.UpdateReview200JSONResponse(review), err
}

func (h *Handlers) CancelReview(ctx context.Context, request api.CancelReviewRequestObject) (api.CancelReviewResponseObject, error) {
	review, err := h.Reviews.CancelReview(ctx, getUserID(ctx), request.ID)
	return api.CancelReview200JSONResponse(review), err
}

func (h *Handlers) CompleteReview(ctx context.Context, request api.CompleteReviewRequestObject) (api.CompleteReviewResponseObject, error) {
	review, err := h.Reviews.CompleteReview(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.CompleteReview200JSONResponse(review), err
}

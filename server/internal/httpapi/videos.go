package httpapi

import (
	"context"

	"throughline/server/api"
)

func (h *Handlers) ListLibraryVideos(ctx context.Context, request api.ListLibraryVideosRequestObject) (api.ListLibraryVideosResponseObject, error) {
	page, err := h.Videos.ListLibraryVideos(ctx, request.Params)
	return api.ListLibraryVideos200JSONResponse(page), err
}

func (h *Handlers) GetLibraryVideo(ctx context.Context, request api.GetLibraryVideoRequestObject) (api.GetLibraryVideoResponseObject, error) {
	video, err := h.Videos.GetLibraryVideo(ctx, request.ID)
	return api.GetLibraryVideo200JSONResponse(video), err
}

func (h *Handlers) ListOwnVideos(ctx context.Context, request api.ListOwnVideosRequestObject) (api.ListOwnVideosResponseObject, error) {
	page, err := h.Videos.ListOwnVideos(ctx, getUserID(ctx), request.Params.Page)
	return api.ListOwnVideos200JSONResponse(page), err
}

func (h *Handlers) GetOwnVideo(ctx context.Context, request api.GetOwnVideoRequestObject) (api.GetOwnVideoResponseObject, error) {
	video, err := h.Videos.GetOwnVideo(ctx, getUserID(ctx), request.ID)
	return api.GetOwnVideo200JSONResponse(video), err
}

func (h *Handlers) CreateVideo(ctx context.Context, request api.CreateVideoRequestObject) (api.CreateVideoResponseObject, error) {
	video, err := h.Videos.CreateVideo(ctx, getUserID(ctx), *request.Body)
	return api.CreateVideo200JSONResponse(video), err
}

func (h *Handlers) UpdateVideo(ctx context.Context, request api.UpdateVideoRequestObject) (api.UpdateVideoResponseObject, error) {
	video, err := h.Videos.UpdateVideo(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.UpdateVideo200JSONResponse(video), err
}

func (h *Handlers) DeleteVideo(ctx context.Context, request api.DeleteVideoRequestObject) (api.DeleteVideoResponseObject, error) {
	return api.DeleteVideo204Response{}, h.Videos.DeleteVideo(ctx, getUserID(ctx), request.ID)
}

func (h *Handlers) PutVideoAnalysis(ctx context.Context, request api.PutVideoAnalysisRequestObject) (api.PutVideoAnalysisResponseObject, error) {
	analysis, err := h.Analyses.PutAnalysis(ctx, getUserID(ctx), request.ID, *request.Body)
	return api.PutVideoAnalysis200JSONResponse(analysis), err
}

func (h *Handlers) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	return api.CreateReport204Response{}, h.Moderation.CreateReport(ctx, getUserID(ctx), *request.Body)
}

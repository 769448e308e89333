package httpapi

import (
	"context"
	"errors"
	"time"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

const readinessTimeout = 2 * time.Second

func (h *Handlers) CheckLiveness(context.Context, api.CheckLivenessRequestObject) (api.CheckLivenessResponseObject, error) {
	return api.CheckLiveness204Response{}, nil
}

func (h *Handlers) CheckReadiness(ctx context.Context, _ api.CheckReadinessRequestObject) (api.CheckReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, errors.Join(problem.New(api.ProblemCodeServiceUnavailable, "PostgreSQL is unreachable"), err)
	}
	return api.CheckReadiness204Response{}, nil
}

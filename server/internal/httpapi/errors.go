package httpapi

import (
	"errors"
	"fmt"
	"net"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/problem"
)

const (
	problemCodeKey        = "problemCode"
	unavailableRetryDelay = 2 * time.Second
	maxDetailLength       = 500
)

// writeError ends the request with a problem. The text of an internal error goes only to the log.
func writeError(c *gin.Context, err error) {
	refusal := classifyError(err)
	c.Set(problemCodeKey, refusal.Code)
	if refusal.Status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	switch refusal.Status {
	case http.StatusUnauthorized:
		c.Header("WWW-Authenticate", "Bearer")
	case http.StatusTooManyRequests, http.StatusServiceUnavailable:
		c.Header("Retry-After", strconv.Itoa(int(max(refusal.RetryAfter, unavailableRetryDelay).Seconds())))
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(refusal.Status, api.Problem{
		Status: refusal.Status,
		Code:   refusal.Code,
		Title:  http.StatusText(refusal.Status),
		Detail: fmt.Sprintf("%.*s", maxDetailLength, refusal.Detail),
	})
}

// writeInvalidRequest keeps an interrupted body retryable, since clients treat 400 as permanent.
func writeInvalidRequest(c *gin.Context, err error) {
	if _, isNetworkError := errors.AsType[*net.OpError](err); !isNetworkError {
		err = problem.New(api.ProblemCodeInvalidRequest, "%v", err)
	}
	writeError(c, err)
}

func classifyError(err error) *problem.Error {
	if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		return refusal
	}
	switch {
	case database.IsInvalidText(err):
		return problem.New(api.ProblemCodeInvalidRequest, "a string contains a NUL character or invalid UTF-8")
	case database.IsTransient(err):
		return problem.New(api.ProblemCodeServiceUnavailable, "a dependency is unavailable or timed out")
	default:
		return problem.New(api.ProblemCodeInternalError, "the request failed; see the server log")
	}
}

func handlePanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

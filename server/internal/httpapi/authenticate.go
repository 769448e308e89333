package httpapi

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"throughline/server/api"
	"throughline/server/internal/auth"
)

const (
	userIDKey = "userID"
	// Below the app's 15 s timeout, so that the app gets a 503 and not silence.
	handlerTimeout = 12 * time.Second
)

// authenticate enforces each operation's security. A route is protected unless openapi.yaml says otherwise.
func (k *contract) authenticate(accessTokens *auth.AccessTokens) gin.HandlerFunc {
	return func(c *gin.Context) {
		requirements := k.spec.Security
		if own := k.getRoute(c).Operation.Security; own != nil {
			requirements = *own
		}
		header := c.GetHeader("Authorization")
		isOptional := slices.ContainsFunc(requirements, func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 })
		if len(requirements) == 0 || (isOptional && header == "") {
			return
		}
		scheme, token, _ := strings.Cut(header, " ")
		if !strings.EqualFold(scheme, "Bearer") {
			token = ""
		}
		identity, err := accessTokens.VerifyToken(token)
		if err != nil {
			writeError(c, err)
			return
		}
		c.Set(userIDKey, identity.UserID)
	}
}

// getUserID returns the authenticated user, or uuid.Nil for a visitor.
func getUserID(ctx context.Context) uuid.UUID {
	userID, _ := ctx.Value(userIDKey).(uuid.UUID)
	return userID
}

func getClientAddress(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}

// limitHandlerTime gives a handler a deadline, on a copy of the Gin context:
// Gin reuses the original while database/sql can still be watching it.
func limitHandlerTime(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), handlerTimeout)
		defer cancel()
		detached := c.Copy()
		detached.Request = c.Request.WithContext(ctx)
		return next(detached, request)
	}
}

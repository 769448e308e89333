// Package httpapi connects the routes of openapi.yaml to the services.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/account"
	"throughline/server/internal/analysis"
	"throughline/server/internal/annotation"
	"throughline/server/internal/auth"
	"throughline/server/internal/changes"
	"throughline/server/internal/coaching"
	"throughline/server/internal/config"
	"throughline/server/internal/events"
	"throughline/server/internal/media"
	"throughline/server/internal/moderation"
	"throughline/server/internal/problem"
	"throughline/server/internal/review"
	"throughline/server/internal/savedimage"
	"throughline/server/internal/shot"
	"throughline/server/internal/video"
)

// Handlers holds the services behind the routes. It implements api.StrictServerInterface.
type Handlers struct {
	DB           *gorm.DB
	AccessTokens *auth.AccessTokens
	Auth         *auth.Service
	Accounts     *account.Service
	Videos       *video.Service
	Analyses     *analysis.Service
	Annotations  *annotation.Service
	SavedImages  *savedimage.Service
	Shots        *shot.Service
	Feed         *changes.Feed
	Reviews      *review.Service
	Coaching     *coaching.Service
	Moderation   *moderation.Service
	Files        *media.Files
	Uploads      *media.Uploads
	Signer       *media.Signer
	Hub          *events.Hub
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of the public port.
func NewRouter(handlers *Handlers, settings config.Server, logger *slog.Logger, registry prometheus.Registerer) (*gin.Engine, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES %v: %w", settings.TrustedProxies, err)
	}
	router.Use(observeRequests(logger, registry), gin.CustomRecoveryWithWriter(nil, handlePanic), setDefaultHeaders)
	if len(settings.CORSOrigins) > 0 {
		router.Use(allowOrigins(settings.CORSOrigins))
	}
	router.NoRoute(func(c *gin.Context) { writeError(c, problem.NewNotFound("route", c.Request.URL.Path)) })
	router.NoMethod(func(c *gin.Context) {
		writeError(c, problem.New(api.ProblemCodeMethodNotAllowed, "the route does not allow %s", c.Request.Method))
	})

	authenticated := router.Group("", contract.authenticate(handlers.AccessTokens))
	handlers.registerTransportRoutes(authenticated, contract)
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{limitHandlerTime}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeInvalidRequest,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(authenticated.Group("", contract.validateRequest), strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeInvalidRequest(c, err) },
	})
	return router, nil
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")
}

func allowOrigins(origins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins: origins,
		AllowMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders: []string{"Authorization", "Content-Type", "Range", "Tus-Resumable", "Upload-Length", "Upload-Metadata", "Upload-Offset"},
		ExposeHeaders: []string{
			"Accept-Ranges", "Content-Range", "Location", "Retry-After", "Tus-Resumable", "Upload-Length", "Upload-Offset",
		},
		MaxAge: time.Hour,
	})
}

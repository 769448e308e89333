package httpapi

import (
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

// registerTransportRoutes adds the routes tagged "transport", which stream or upgrade the connection.
func (h *Handlers) registerTransportRoutes(router gin.IRouter, contract *contract) {
	router.POST("/uploads", contract.validateParameters, reportError(h.createUpload))
	router.HEAD("/uploads/:uploadId", contract.validateParameters, reportError(h.transferUpload))
	router.PATCH("/uploads/:uploadId", contract.validateParameters, reportError(h.transferUpload))
	router.DELETE("/uploads/:uploadId", contract.validateParameters, reportError(h.deleteUpload))
	// Verifying the signature or the token covers every parameter of these two.
	router.GET("/media/:id", reportError(h.getMedia))
	router.GET("/ws", reportError(h.openEventSocket))
}

func reportError(handle func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handle(c); err != nil {
			writeError(c, err)
		}
	}
}

func (h *Handlers) createUpload(c *gin.Context) error {
	return h.Uploads.ServeCreation(c.Writer, c.Request, getUserID(c))
}

func (h *Handlers) transferUpload(c *gin.Context) error {
	return h.Uploads.ServeTransfer(c.Writer, c.Request, getUserID(c), c.Param("uploadId"))
}

func (h *Handlers) deleteUpload(c *gin.Context) error {
	c.Header("Tus-Resumable", "1.0.0")
	c.Status(http.StatusNoContent)
	return h.Uploads.DiscardUpload(c.Request.Context(), getUserID(c), c.Param("uploadId"))
}

func (h *Handlers) getMedia(c *gin.Context) error {
	fileID, err := h.Signer.VerifyURL(c.Param("id"), c.Query("expires"), c.Query("signature"))
	if err != nil {
		return err
	}
	if strings.Contains(c.GetHeader("Range"), ",") {
		// Each range would cost one S3 request, and no player asks for several.
		c.Request.Header.Del("Range")
	}
	file, content, err := h.Files.OpenFile(c.Request.Context(), fileID)
	if err != nil {
		return err
	}
	defer content.Close()
	c.Header("Content-Type", file.ContentType)
	c.Header("Content-Security-Policy", "default-src 'none'; media-src 'self'")
	c.Header("Cache-Control", "private, max-age=3600")
	// A browser caches an image without Origin, and must not reuse that copy for a CORS request.
	c.Header("Vary", "Origin")
	c.Header("ETag", strconv.Quote(file.ID.String()))
	http.ServeContent(c.Writer, c.Request, "", file.CreatedAt, content)
	return nil
}

func (h *Handlers) openEventSocket(c *gin.Context) error {
	identity, err := h.AccessTokens.VerifyToken(c.Query("token"))
	if err != nil {
		return err
	}
	if !c.IsWebsocket() {
		return problem.New(api.ProblemCodeInvalidRequest, "the request is not a WebSocket handshake")
	}
	c.Set(userIDKey, identity.UserID)
	// The upgrade bypasses Gin's writer. This status is for the request log.
	c.Status(http.StatusSwitchingProtocols)
	return h.Hub.ServeSocket(c.Writer, c.Request, identity.UserID, identity.ExpiresAt)
}

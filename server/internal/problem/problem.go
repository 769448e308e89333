// Package problem defines the errors that reach a client as application/problem+json.
package problem

import (
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"throughline/server/api"
)

// Error is a refusal that the client can act on. Any other error is an internal one.
type Error struct {
	Status     int
	Code       api.ProblemCode
	Detail     string
	RetryAfter time.Duration
}

// New returns an Error with the usual HTTP status of code.
func New(code api.ProblemCode, format string, arguments ...any) *Error {
	return &Error{Status: statusByCode[code], Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewNotFound reports a resource that is absent or that the caller may not see.
func NewNotFound(resource string, id any) *Error {
	return New(api.ProblemCodeNotFound, "%s %v does not exist", resource, id)
}

// CheckDocumentSize refuses a JSON document above limitBytes.
func CheckDocumentSize(field string, document *json.RawMessage, limitBytes int) error {
	if document != nil && len(*document) > limitBytes {
		return New(api.ProblemCodeBodyTooLarge, "%s has %d bytes, the limit is %d", field, len(*document), limitBytes)
	}
	return nil
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

var statusByCode = map[api.ProblemCode]int{
	api.ProblemCodeInvalidRequest:            http.StatusBadRequest,
	api.ProblemCodeInvalidCode:               http.StatusBadRequest,
	api.ProblemCodeUnauthorized:              http.StatusUnauthorized,
	api.ProblemCodeInvalidRefreshToken:       http.StatusUnauthorized,
	api.ProblemCodeInvalidSignature:          http.StatusForbidden,
	api.ProblemCodeCoachRoleRequired:         http.StatusForbidden,
	api.ProblemCodeLearnerRoleRequired:       http.StatusForbidden,
	api.ProblemCodeNotVideoOwner:             http.StatusForbidden,
	api.ProblemCodePublishingBlocked:         http.StatusForbidden,
	api.ProblemCodeCategoryReserved:          http.StatusForbidden,
	api.ProblemCodeCoachNotAvailable:         http.StatusForbidden,
	api.ProblemCodeNotFound:                  http.StatusNotFound,
	api.ProblemCodeLearnerCodeNotFound:       http.StatusNotFound,
	api.ProblemCodeMethodNotAllowed:          http.StatusMethodNotAllowed,
	api.ProblemCodeRoleAlreadySet:            http.StatusConflict,
	api.ProblemCodeIDConflict:                http.StatusConflict,
	api.ProblemCodeUploadInUse:               http.StatusConflict,
	api.ProblemCodeUploadOffsetMismatch:      http.StatusConflict,
	api.ProblemCodeVideoHasPendingReview:     http.StatusConflict,
	api.ProblemCodePendingReviewLimitReached: http.StatusConflict,
	api.ProblemCodeReviewClosed:              http.StatusConflict,
	api.ProblemCodeInvalidLinkTransition:     http.StatusConflict,
	api.ProblemCodeRecordDeleted:             http.StatusGone,
	api.ProblemCodeBodyTooLarge:              http.StatusRequestEntityTooLarge,
	api.ProblemCodeUploadTooLarge:            http.StatusRequestEntityTooLarge,
	api.ProblemCodeStorageLimitReached:       http.StatusRequestEntityTooLarge,
	api.ProblemCodeRecordLimitReached:        http.StatusRequestEntityTooLarge,
	api.ProblemCodeUploadNotFound:            http.StatusUnprocessableEntity,
	api.ProblemCodeUploadIncomplete:          http.StatusUnprocessableEntity,
	api.ProblemCodeUnsupportedMedia:          http.StatusUnprocessableEntity,
	api.ProblemCodeTruncatedMedia:            http.StatusUnprocessableEntity,
	api.ProblemCodeVideoTooLong:              http.StatusUnprocessableEntity,
	api.ProblemCodeVideoResolutionTooHigh:    http.StatusUnprocessableEntity,
	api.ProblemCodeReviewFeedbackRequired:    http.StatusUnprocessableEntity,
	api.ProblemCodeRateLimited:               http.StatusTooManyRequests,
	api.ProblemCodeInternalError:             http.StatusInternalServerError,
	api.ProblemCodeMailUnavailable:           http.StatusServiceUnavailable,
	api.ProblemCodeServiceUnavailable:        http.StatusServiceUnavailable,
}

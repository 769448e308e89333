package media

import (
	"errors"
	"net/http"
	"strings"

	tusd "github.com/tus/tusd/v2/pkg/handler"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

// errorInterceptor holds back tusd's plain-text errors, so that they can be sent as problems.
type errorInterceptor struct {
	http.ResponseWriter
	connectionWriter http.ResponseWriter
	errorStatus      int
	message          strings.Builder
}

// newErrorInterceptor unwraps Gin's writer now: tusd can set a deadline after
// the handler has returned, when Gin has given that writer to another request.
func newErrorInterceptor(writer http.ResponseWriter) *errorInterceptor {
	interceptor := &errorInterceptor{ResponseWriter: writer, connectionWriter: writer}
	if wrapper, isWrapper := writer.(interface{ Unwrap() http.ResponseWriter }); isWrapper {
		interceptor.connectionWriter = wrapper.Unwrap()
	}
	return interceptor
}

func (i *errorInterceptor) WriteHeader(status int) {
	if status >= http.StatusBadRequest {
		i.errorStatus = status
		i.Header().Del("Content-Length")
		return
	}
	i.ResponseWriter.WriteHeader(status)
}

func (i *errorInterceptor) Write(body []byte) (int, error) {
	if i.errorStatus != 0 {
		return i.message.Write(body)
	}
	return i.ResponseWriter.Write(body)
}

// Unwrap lets tusd set deadlines through http.ResponseController.
func (i *errorInterceptor) Unwrap() http.ResponseWriter {
	return i.connectionWriter
}

func (i *errorInterceptor) getError() error {
	if i.errorStatus == 0 {
		return nil
	}
	message := strings.TrimSpace(i.message.String())
	// tusd sends 400 for an interrupted request, which clients would treat as permanent.
	if i.errorStatus >= http.StatusInternalServerError || strings.HasPrefix(message, tusd.ErrUploadInterrupted.ErrorCode) {
		return errors.Join(problem.New(api.ProblemCodeServiceUnavailable, "the transfer stopped; resume it"), errors.New(message))
	}
	code, isMapped := problemCodesByTusStatus[i.errorStatus]
	if !isMapped {
		code = api.ProblemCodeInvalidRequest
	}
	return &problem.Error{Status: i.errorStatus, Code: code, Detail: message}
}

var problemCodesByTusStatus = map[int]api.ProblemCode{
	http.StatusNotFound:              api.ProblemCodeUploadNotFound,
	http.StatusConflict:              api.ProblemCodeUploadOffsetMismatch,
	http.StatusRequestEntityTooLarge: api.ProblemCodeUploadTooLarge,
}

package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

const (
	maxBodyBytes          = 4 << 20
	maxAnonymousBodyBytes = 4 << 10
	bodyReadTimeout       = 60 * time.Second
	minTimestampYear      = 1900
	maxTimestampYear      = 9000
)

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// contract applies openapi.yaml to requests, using Gin's own route match.
type contract struct {
	spec *openapi3.T
	// Keys look like "PUT /annotations/:id".
	routesByKey map[string]*routers.Route
	options     *openapi3filter.Options
}

func loadContract() (*contract, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	routesByKey := map[string]*routers.Route{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			key := method + " " + pathParameterPattern.ReplaceAllString(path, ":$1")
			routesByKey[key] = &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	options := &openapi3filter.Options{
		SkipSettingDefaults: true,
		// Handlers bind the validated value. A second decode would also accept "Title" for "title".
		KeepValidatedValue: true,
		SchemaValidationOptions: []openapi3.SchemaValidationOption{
			openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateTimestamp)),
		},
	}
	options.WithCustomSchemaErrorFunc(func(err *openapi3.SchemaError) string {
		return fmt.Sprintf("/%s: %s", strings.Join(err.JSONPointer(), "/"), err.Reason)
	})
	return &contract{spec: spec, routesByKey: routesByKey, options: options}, nil
}

func (k *contract) getRoute(c *gin.Context) *routers.Route {
	return k.routesByKey[c.Request.Method+" "+c.FullPath()]
}

func (k *contract) validateRequest(c *gin.Context) {
	var limitBytes int64 = maxBodyBytes
	if _, isSignedIn := c.Get(userIDKey); !isSignedIn {
		limitBytes = maxAnonymousBodyBytes
	}
	tooLarge := func() {
		writeError(c, problem.New(api.ProblemCodeBodyTooLarge, "the body exceeds %d bytes", limitBytes))
	}
	if c.Request.ContentLength > limitBytes {
		tooLarge()
		return
	}
	if c.Request.ContentLength != 0 {
		// Without deadline support the connection's own timeouts still apply.
		_ = http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(bodyReadTimeout))
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limitBytes)
	}
	err := k.checkRequest(c, *k.options)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		tooLarge()
	} else if err != nil {
		writeInvalidRequest(c, err)
	}
}

// validateParameters leaves the body unread, for the routes that stream it.
func (k *contract) validateParameters(c *gin.Context) {
	options := *k.options
	options.ExcludeRequestBody = true
	if err := k.checkRequest(c, options); err != nil {
		writeInvalidRequest(c, err)
	}
}

// checkRequest validates parameters and body. It avoids openapi3filter.ValidateRequest,
// whose security step reads the whole body into memory.
func (k *contract) checkRequest(c *gin.Context, options openapi3filter.Options) error {
	route := k.getRoute(c)
	input := &openapi3filter.RequestValidationInput{Request: c.Request, Route: route, PathParams: map[string]string{}, Options: &options}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, parameter := range route.Operation.Parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return err
		}
	}
	if route.Operation.RequestBody == nil || options.ExcludeRequestBody {
		return nil
	}
	return openapi3filter.ValidateRequestBody(c.Request.Context(), input, route.Operation.RequestBody.Value)
}

// validateTimestamp also bounds the year, since a stored year above 9999 in UTC could not be encoded again.
func validateTimestamp(value string) error {
	parsed, err := time.Parse(time.RFC3339, value)
	if err != nil || parsed.Year() < minTimestampYear || parsed.Year() > maxTimestampYear {
		return fmt.Errorf("expected an RFC 3339 timestamp in the years %d to %d", minTimestampYear, maxTimestampYear)
	}
	return nil
}

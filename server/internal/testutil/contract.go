package testutil

import (
	"fmt"
	"maps"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"tillsight/internal/openapi"
)

var getOperationRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// contractTransport adds header to each request, and checks each JSON response against openapi.yaml.
type contractTransport struct {
	header http.Header
	next   http.RoundTripper
}

func (c contractTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	router, err := getOperationRouter()
	if err != nil {
		return nil, err
	}
	request = request.Clone(request.Context())
	maps.Copy(request.Header, c.header)
	// route is nil for a path that openapi.yaml does not describe.
	route, _, _ := router.FindRoute(request)

	response, err := c.next.RoundTrip(request)
	if err != nil || route == nil || response.Header.Get("Content-Type") != "application/json" {
		return response, err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   response.Body,
	}
	if err := openapi3filter.ValidateResponse(request.Context(), input); err != nil {
		return nil, fmt.Errorf("response violates openapi.yaml: %w", err)
	}
	// The validator consumed the original body and left a copy.
	response.Body = input.Body
	return response, nil
}

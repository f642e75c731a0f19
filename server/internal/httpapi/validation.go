package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	nethttpmiddleware "github.com/oapi-codegen/nethttp-middleware"

	"tillsight/internal/openapi"
)

const maxBodyBytes = 16 << 10

// The validator checks formats with the parsers that later decode them, because only its errors name the field.
func init() {
	defineFormat("uuid", uuid.Parse)
	defineFormat("date", func(value string) (time.Time, error) { return time.Parse(time.DateOnly, value) })
	defineFormat("date-time", func(value string) (time.Time, error) { return time.Parse(time.RFC3339, value) })
}

func defineFormat[T any](name string, parse func(string) (T, error)) {
	openapi3.DefineStringFormatValidator(name, openapi3.NewCallbackValidator(func(value string) error {
		_, err := parse(value)
		return err
	}))
}

// newValidator returns middleware that checks a request against document, and fills in its default parameter values.
func newValidator(document *openapi3.T) func(http.Handler) http.Handler {
	return nethttpmiddleware.OapiRequestValidatorWithOptions(document, &nethttpmiddleware.Options{
		Options: openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		ErrorHandlerWithOpts: func(_ context.Context, err error, w http.ResponseWriter, r *http.Request, options nethttpmiddleware.ErrorHandlerOpts) {
			// Unlike chi, the validator's router matches no path with an empty parameter.
			if options.MatchedRoute == nil {
				writeError(w, r, errRouteNotFound)
				return
			}
			writeRequestError(w, r, err)
		},
	})
}

// validateQueryEncoding refuses malformed pairs, which net/url would drop along with their filter,
// and invalid UTF-8, which PostgreSQL would refuse.
func validateQueryEncoding(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		for pair := range strings.SplitSeq(r.URL.RawQuery, "&") {
			if decoded, err := url.QueryUnescape(pair); err != nil || !utf8.ValidString(decoded) || strings.Contains(pair, ";") {
				name, _, _ := strings.Cut(pair, "=")
				writeError(w, r, newFieldError(name, "value must be percent-encoded UTF-8"))
				return
			}
		}
		next.ServeHTTP(w, r)
	})
}

func newFieldError(field, reason string) *apiError {
	return newAPIError(openapi.ErrorCodeInvalidRequest, field+": "+reason)
}

// writeRequestError reports an error from the validator or from the generated decoders.
// It never uses the text of err, which can quote a submitted password.
func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		writeError(w, r, newAPIError(openapi.ErrorCodeBodyTooLarge, fmt.Sprintf("body: maximum size is %d bytes", maxBodyBytes)))
		return
	}
	writeError(w, r, newFieldError(getInvalidField(err), getInvalidReason(err)))
}

func getInvalidField(err error) string {
	if cause, ok := errors.AsType[*openapi3filter.RequestError](err); ok && cause.Parameter != nil {
		return cause.Parameter.Name
	}
	if cause, ok := errors.AsType[*openapi3.SchemaError](err); ok && len(cause.JSONPointer()) > 0 {
		return strings.Join(cause.JSONPointer(), ".")
	}
	if cause, ok := errors.AsType[*openapi.InvalidParamFormatError](err); ok {
		return cause.ParamName
	}
	if cause, ok := errors.AsType[*openapi.TooManyValuesForParamError](err); ok {
		return cause.ParamName
	}
	if cause, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return cause.Field
	}
	return "body"
}

func getInvalidReason(err error) string {
	if cause, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return cause.Reason
	}
	if cause, ok := errors.AsType[*openapi3filter.RequestError](err); ok && cause.Reason != "" {
		return cause.Reason
	}
	return "value is missing, repeated or malformed"
}

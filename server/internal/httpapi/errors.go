package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strconv"

	"github.com/jackc/pgx/v5"

	"tillsight/internal/auth"
	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
	"tillsight/internal/stream"
)

// statusClientClosedRequest keeps abandoned requests out of the 5xx logs and metrics, as in nginx.
const statusClientClosedRequest = 499

var statusByErrorCode = map[openapi.ErrorCode]int{
	openapi.ErrorCodeInvalidRequest:     http.StatusBadRequest,
	openapi.ErrorCodeTooManyStores:      http.StatusBadRequest,
	openapi.ErrorCodeInvalidCredentials: http.StatusUnauthorized,
	openapi.ErrorCodeUnauthenticated:    http.StatusUnauthorized,
	openapi.ErrorCodeAccountDisabled:    http.StatusForbidden,
	openapi.ErrorCodeNotFound:           http.StatusNotFound,
	openapi.ErrorCodeMethodNotAllowed:   http.StatusMethodNotAllowed,
	openapi.ErrorCodeClipNotReady:       http.StatusConflict,
	openapi.ErrorCodeIDConflict:         http.StatusConflict,
	openapi.ErrorCodeBodyTooLarge:       http.StatusRequestEntityTooLarge,
	openapi.ErrorCodeTooManyAttempts:    http.StatusTooManyRequests,
	openapi.ErrorCodeTooManyStreams:     http.StatusTooManyRequests,
	openapi.ErrorCodeInternalError:      http.StatusInternalServerError,
	openapi.ErrorCodeArchiveFailed:      http.StatusBadGateway,
	openapi.ErrorCodeUnavailable:        http.StatusServiceUnavailable,
}

var errorCodeBySentinel = map[error]openapi.ErrorCode{
	auth.ErrInvalidCredentials:   openapi.ErrorCodeInvalidCredentials,
	auth.ErrInvalidSession:       openapi.ErrorCodeUnauthenticated,
	auth.ErrAccountDisabled:      openapi.ErrorCodeAccountDisabled,
	stream.ErrTooManyConnections: openapi.ErrorCodeTooManyStreams,
}

var (
	errRouteNotFound    = newAPIError(openapi.ErrorCodeNotFound, "no route matches the path")
	errMethodNotAllowed = newAPIError(openapi.ErrorCodeMethodNotAllowed, "the route does not support the method")
)

// apiError is an error that the client receives as it is.
type apiError openapi.Error

func newAPIError(code openapi.ErrorCode, message string) *apiError {
	return &apiError{Code: code, Message: message}
}

func (e *apiError) Error() string {
	return e.Message
}

// convertError never copies the text of an unexpected error into the response.
func convertError(err error) *apiError {
	if converted, isAPIError := errors.AsType[*apiError](err); isAPIError {
		return converted
	}
	if throttled, isThrottled := errors.AsType[*auth.ThrottledError](err); isThrottled {
		return newAPIError(openapi.ErrorCodeTooManyAttempts, throttled.Error())
	}
	for sentinel, code := range errorCodeBySentinel {
		if errors.Is(err, sentinel) {
			return newAPIError(code, sentinel.Error())
		}
	}
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return newAPIError(openapi.ErrorCodeNotFound, "record does not exist or is outside the caller's stores")
	case postgres.IsUnavailable(err):
		return newAPIError(openapi.ErrorCodeUnavailable, "service is temporarily unavailable")
	default:
		return newAPIError(openapi.ErrorCodeInternalError, "internal server error")
	}
}

// writeError sends err as JSON, unless the response has already started, and logs it if it is a server error.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	body := convertError(err)
	status := statusByErrorCode[body.Code]
	if errors.Is(r.Context().Err(), context.Canceled) {
		status = statusClientClosedRequest
	}
	record := getRequestRecord(r.Context())
	if status >= http.StatusInternalServerError {
		record.err = err
	}
	if record.response.Status() != 0 {
		return
	}
	if throttled, isThrottled := errors.AsType[*auth.ThrottledError](err); isThrottled {
		w.Header().Set("Retry-After", strconv.Itoa(throttled.RetryAfterSeconds))
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}

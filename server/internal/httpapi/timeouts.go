package httpapi

import (
	"context"
	"net/http"
	"slices"
	"time"
)

const (
	requestTimeout = 15 * time.Second
	// responseTimeout also covers sending the response over a slow connection.
	responseTimeout = time.Minute
)

// longRunningRoutes have no timeout and no compression.
var longRunningRoutes = []string{"GET /alerts/stream", "POST /evidence", "GET /evidence/{id}/download"}

func isShortRequest(r *http.Request) bool {
	return !slices.Contains(longRunningRoutes, getRoute(r))
}

func limitDuration(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		setWriteDeadline(w, time.Now().Add(responseTimeout))
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func setWriteDeadline(w http.ResponseWriter, deadline time.Time) {
	// This fails only on a closed connection, which the next write reports.
	_ = http.NewResponseController(w).SetWriteDeadline(deadline)
}

// deadlineWriter fails a write to a stalled client, upon which net/http cancels the request's context.
type deadlineWriter struct {
	http.ResponseWriter
	timeout time.Duration
}

func (w deadlineWriter) Write(data []byte) (int, error) {
	setWriteDeadline(w.ResponseWriter, time.Now().Add(w.timeout))
	return w.ResponseWriter.Write(data)
}

func (w deadlineWriter) Flush() {
	if err := http.NewResponseController(w.ResponseWriter).Flush(); err == nil {
		setWriteDeadline(w.ResponseWriter, time.Time{})
	}
}

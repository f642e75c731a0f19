package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

type metrics struct {
	requestDuration *prometheus.HistogramVec
	openStreams     prometheus.Gauge
}

func newMetrics(registry prometheus.Registerer) metrics {
	factory := promauto.With(registry)
	return metrics{
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "tillsight_http_request_duration_seconds",
			Help: "Duration of HTTP requests, by route pattern and status code.",
		}, []string{"route", "status"}),
		openStreams: factory.NewGauge(prometheus.GaugeOpts{
			Name: "tillsight_open_streams",
			Help: "Number of open event streams.",
		}),
	}
}

// requestRecord collects what inner handlers contribute to a request's log line.
type requestRecord struct {
	id        string
	response  middleware.WrapResponseWriter
	userID    string
	userAgent string
	err       error
}

type requestRecordKey struct{}

func getRequestRecord(ctx context.Context) *requestRecord {
	return ctx.Value(requestRecordKey{}).(*requestRecord)
}

// observeRequests gives each request an id, one log line and one duration sample.
func (s *server) observeRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		record := &requestRecord{id: uuid.NewString(), userAgent: r.UserAgent(), response: middleware.NewWrapResponseWriter(w, r.ProtoMajor)}
		w.Header().Set(middleware.RequestIDHeader, record.id)
		defer s.reportRequest(r, record, time.Now())
		next.ServeHTTP(record.response, r.WithContext(context.WithValue(r.Context(), requestRecordKey{}, record)))
	})
}

func (s *server) reportRequest(r *http.Request, record *requestRecord, startedAt time.Time) {
	route, status, duration := getRoute(r), record.response.Status(), time.Since(startedAt)
	s.metrics.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())

	level := slog.LevelInfo
	attributes := []any{
		"request_id", record.id,
		"route", route,
		"status", status,
		"duration_ms", duration.Milliseconds(),
		"client_ip", middleware.GetClientIP(r.Context()),
		"user_id", record.userID,
	}
	switch {
	case record.err != nil:
		level = slog.LevelError
		attributes = append(attributes, "error", record.err)
	case r.URL.Path == "/healthz" || r.URL.Path == "/readyz":
		level = slog.LevelDebug
	}
	s.Logger.Log(r.Context(), level, "request", attributes...)
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			switch value := recover(); value {
			case nil:
			case http.ErrAbortHandler:
				panic(value)
			default:
				writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

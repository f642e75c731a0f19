// Package httpapi implements openapi.yaml and mounts the public evidence page.
package httpapi

import (
	"compress/gzip"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"

	"tillsight/internal/auth"
	"tillsight/internal/config"
	"tillsight/internal/evidence"
	"tillsight/internal/media"
	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
	"tillsight/internal/stream"
)

// Dependencies are the services that the handlers call.
type Dependencies struct {
	Config   config.Config
	Database *postgres.Database
	Auth     *auth.Service
	EventLog *stream.Log
	Broker   *stream.Broker
	Storage  *media.Storage
	Evidence *evidence.Service
	Logger   *slog.Logger
	Registry prometheus.Registerer
	Now      func() time.Time
}

// server implements openapi.StrictServerInterface, in one file per resource.
type server struct {
	Dependencies
	metrics metrics
}

// NewHandler returns the handler of every public route.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	document, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	s := &server{Dependencies: dependencies, metrics: newMetrics(dependencies.Registry)}

	router := chi.NewRouter()
	router.Use(middleware.ClientIPFromRemoteAddr)
	if len(s.Config.TrustedProxyCIDRs) > 0 {
		router.Use(middleware.ClientIPFromXFF(s.Config.TrustedProxyCIDRs...))
	}
	router.Use(s.observeRequests, recoverPanics)
	router.Use(middleware.SetHeader("Cache-Control", "no-store"), middleware.SetHeader("X-Content-Type-Options", "nosniff"))
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { writeError(w, r, errRouteNotFound) })
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) { writeError(w, r, errMethodNotAllowed) })

	// NetInfo's reachability check sends HEAD by default.
	router.Head("/healthz", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusOK) })
	s.mountEvidencePage(router)
	operations := openapi.NewStrictHandlerWithOptions(s, nil, openapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: writeError,
	})
	openapi.HandlerWithOptions(operations, openapi.ChiServerOptions{
		ErrorHandlerFunc: writeRequestError,
		BaseRouter: router.With(
			middleware.Maybe(limitDuration, isShortRequest),
			middleware.Maybe(middleware.Compress(gzip.BestSpeed, "application/json"), isShortRequest),
			middleware.RequestSize(maxBodyBytes),
			s.newAuthenticator(document),
			validateQueryEncoding,
			newValidator(document),
		),
	})
	return router, nil
}

// getRoute returns the method and pattern that r matched. Unlike the path, it never contains an evidence token.
func getRoute(r *http.Request) string {
	pattern := chi.RouteContext(r.Context()).RoutePattern()
	if pattern == "" {
		return "unmatched"
	}
	return r.Method + " " + pattern
}

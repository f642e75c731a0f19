// Package app assembles one server replica. The production and development entry points and the tests all call New.
package app

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"

	"tillsight/internal/auth"
	"tillsight/internal/config"
	"tillsight/internal/httpapi"
	"tillsight/internal/media"
	"tillsight/internal/postgres"
	"tillsight/internal/stream"
)

const defaultHeartbeatInterval = 15 * time.Second

// Dependencies are what an entry point supplies besides the configuration.
type Dependencies struct {
	Logger *slog.Logger
	Now    func() time.Time
	// HeartbeatInterval is how often an open stream sends a heartbeat and checks its session. Zero means 15 seconds.
	HeartbeatInterval time.Duration
}

// App is one replica.
type App struct {
	// Handler serves every public route. An entry point may wrap it before it calls Serve.
	Handler http.Handler

	config   config.Config
	logger   *slog.Logger
	now      func() time.Time
	registry *prometheus.Registry
	database *postgres.Database
	storage  *media.Storage
	auth     *auth.Service
	eventLog *stream.Log
	broker   *stream.Broker
}

// New connects to PostgreSQL and refuses a schema that is behind. Redis and S3 may be down.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (_ *App, err error) {
	database, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	defer func() {
		if err != nil {
			database.Close()
		}
	}()
	if err := database.CheckSchema(ctx); err != nil {
		return nil, err
	}

	a := &App{
		config:   settings,
		logger:   dependencies.Logger,
		now:      dependencies.Now,
		registry: prometheus.NewRegistry(),
		database: database,
		storage:  media.NewStorage(settings.S3, dependencies.Now),
		auth:     auth.NewService(database, settings.SigningKey, dependencies.Now),
		eventLog: stream.NewLog(database, dependencies.Now),
	}
	a.registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	a.broker, err = stream.NewBroker(ctx, a.eventLog, a.logger, cmp.Or(dependencies.HeartbeatInterval, defaultHeartbeatInterval))
	if err != nil {
		return nil, err
	}
	a.Handler, err = httpapi.NewHandler(httpapi.Dependencies{
		Config:   a.config,
		Database: a.database,
		Auth:     a.auth,
		EventLog: a.eventLog,
		Broker:   a.broker,
		Storage:  a.storage,
		Evidence: a.newEvidenceService(),
		Logger:   a.logger,
		Registry: a.registry,
		Now:      a.now,
	})
	if err != nil {
		return nil, err
	}
	return a, nil
}

// Close releases the database connections. Call it after Serve has returned.
func (a *App) Close() {
	a.database.Close()
}

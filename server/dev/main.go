// Command dev runs the server for development, with demo data and with fakes for every service except PostgreSQL.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/go-chi/cors"

	"tillsight/internal/app"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))

	settings, err := parseSettings()
	if err != nil {
		return err
	}
	// Listening comes first, so that a second instance fails before it can reset the database of the first.
	listener, err := listenOnPort(settings.host, settings.APIPort, "DEV_API_PORT")
	if err != nil {
		return err
	}
	environment, err := startEnvironment(ctx, settings, "http://"+listener.Addr().String())
	defer environment.close()
	if err != nil {
		return err
	}
	serverConfig, err := environment.loadConfig()
	if err != nil {
		return err
	}
	application, err := app.New(ctx, serverConfig, app.Dependencies{Logger: logger, Now: time.Now})
	if err != nil {
		return err
	}
	defer application.Close()

	if !settings.isEmpty {
		stopDemo, err := startDemo(ctx, serverConfig, logger)
		if err != nil {
			return err
		}
		defer stopDemo()
	}
	// Open push streams would delay the graceful shutdown.
	context.AfterFunc(ctx, environment.pushGateway.streams.Close)
	application.Handler = wrapHandler(application.Handler, environment.pushGateway, settings)
	return application.Serve(ctx, listener)
}

// wrapHandler adds the fake push stream to apiHandler, and allows requests from the browser preview's origin.
func wrapHandler(apiHandler http.Handler, pushGateway *fakePushGateway, s settings) http.Handler {
	router := http.NewServeMux()
	router.Handle("/", apiHandler)
	router.HandleFunc("GET /dev/push/{token}", pushGateway.handleSubscribe)

	var origins []string
	for _, host := range []string{"localhost", "127.0.0.1", s.host} {
		origins = append(origins, "http://"+net.JoinHostPort(host, s.AppPort))
	}
	return cors.Handler(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{http.MethodHead, http.MethodGet, http.MethodPost, http.MethodPut},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Content-Disposition", "Date", "Retry-After"},
		MaxAge:         int(time.Hour.Seconds()),
	})(router)
}

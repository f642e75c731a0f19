package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
)

const (
	maxHeaderBytes    = 32 << 10
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// Serve runs the API on listener, the metrics endpoint and the background work. When ctx is cancelled it ends the
// open streams, waits for the requests in progress, and returns nil.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	if a.config.MetricsAddress != "" {
		metricsListener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.config.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		router := http.NewServeMux()
		router.Handle("GET /metrics", promhttp.HandlerFor(a.registry, promhttp.HandlerOpts{}))
		group.Go(func() error { return a.serveHTTP(ctx, "metrics", metricsListener, router) })
	}
	group.Go(func() error { return a.serveHTTP(ctx, "api", listener, a.Handler) })
	group.Go(func() error { return a.runJobs(ctx) })
	group.Go(func() error { a.broker.Run(ctx); return nil })
	group.Go(func() error { a.runCleanup(ctx); return nil })
	return group.Wait()
}

// serveHTTP sets no WriteTimeout, because streams and downloads outlast any. The routes set their own deadlines.
func (a *App) serveHTTP(ctx context.Context, name string, listener net.Listener, handler http.Handler) error {
	logger := a.logger.With("server", name)
	server := &http.Server{
		Handler:           handler,
		MaxHeaderBytes:    maxHeaderBytes,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve %s on %s: %w", name, listener.Addr(), err)
	case <-ctx.Done():
	}
	logger.InfoContext(ctx, "shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		logger.WarnContext(ctx, "closing connections with unfinished requests", "error", err)
		return server.Close()
	}
	return nil
}

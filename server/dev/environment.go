package main

import (
	"context"
	"fmt"
	"maps"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"time"

	"github.com/alicebob/miniredis/v2"

	"tillsight/internal/config"
)

// environment holds the running fakes, and the configuration variables that point the server at them.
type environment struct {
	variables   map[string]string
	pushGateway *fakePushGateway
	cleanups    []func()
}

// startEnvironment prepares the database, and starts a fake for each service whose variable is unset.
// The caller must close the environment, also after an error.
func startEnvironment(ctx context.Context, s settings, apiURL string) (*environment, error) {
	e := &environment{
		variables:   map[string]string{"PUBLIC_BASE_URL": apiURL, "SIGNING_KEY": "signing-key-for-development-only"},
		pushGateway: newFakePushGateway(),
	}
	databaseURL, err := prepareDatabase(ctx, s.ServerURL, s.databaseName, s.isEmpty || s.shouldReset)
	if err != nil {
		return e, err
	}
	e.variables["DATABASE_URL"] = databaseURL
	dataDirectory, err := e.prepareDataDirectory(s)
	if err != nil {
		return e, fmt.Errorf("prepare data directory: %w", err)
	}

	for variable, startFake := range map[string]func() (string, error){
		"S3_ENDPOINT":      func() (string, error) { return e.startStorage(s, filepath.Join(dataDirectory, "media")) },
		"SMTP_URL":         func() (string, error) { return e.startMailServer(filepath.Join(dataDirectory, "mail")) },
		"REDIS_URL":        e.startRedis,
		"PUSH_GATEWAY_URL": e.startPushGateway,
	} {
		if os.Getenv(variable) != "" {
			continue
		}
		if e.variables[variable], err = startFake(); err != nil {
			return e, err
		}
	}
	return e, nil
}

func (e *environment) loadConfig() (config.Config, error) {
	assignments := os.Environ()
	for variable, value := range e.variables {
		assignments = append(assignments, variable+"="+value)
	}
	return config.Load(assignments)
}

func (e *environment) close() {
	for _, cleanup := range slices.Backward(e.cleanups) {
		cleanup()
	}
}

func (e *environment) prepareDataDirectory(s settings) (string, error) {
	if s.isEmpty {
		directory, err := os.MkdirTemp("", "tillsight-")
		e.cleanups = append(e.cleanups, func() { _ = os.RemoveAll(directory) })
		return directory, err
	}
	directory, err := filepath.Abs(filepath.Join(dataRootDirectory, s.databaseName))
	if err != nil || !s.shouldReset {
		return directory, err
	}
	return directory, os.RemoveAll(directory)
}

func (e *environment) startStorage(s settings, directory string) (string, error) {
	handler, err := newFakeStorage(directory)
	if err != nil {
		return "", err
	}
	listener, err := listenOnPort(s.host, s.MediaPort, "DEV_MEDIA_PORT")
	if err != nil {
		return "", err
	}
	e.serveUntilClosed(&http.Server{Handler: handler, ReadHeaderTimeout: time.Minute}, listener)
	maps.Copy(e.variables, map[string]string{
		"S3_PUBLIC_ENDPOINT":   "",
		"S3_BUCKET":            fakeBucket,
		"S3_REGION":            "us-east-1",
		"S3_ACCESS_KEY_ID":     "fake",
		"S3_SECRET_ACCESS_KEY": "fake",
	})
	return "http://" + listener.Addr().String(), nil
}

func (e *environment) startMailServer(directory string) (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", fmt.Errorf("start fake mail server: %w", err)
	}
	e.serveUntilClosed(newFakeMailServer(directory), listener)
	e.variables["MAIL_FROM"] = "tillsight@northline.example"
	return "smtp://" + listener.Addr().String() + "?tls=off", nil
}

func (e *environment) startRedis() (string, error) {
	server, err := miniredis.Run()
	if err != nil {
		return "", fmt.Errorf("start fake Redis: %w", err)
	}
	e.cleanups = append(e.cleanups, server.Close)
	return "redis://" + server.Addr(), nil
}

func (e *environment) startPushGateway() (string, error) {
	router := http.NewServeMux()
	router.HandleFunc("POST /api/push", e.pushGateway.handlePush)
	server := httptest.NewServer(router)
	e.cleanups = append(e.cleanups, server.Close)
	return server.URL + "/api/push", nil
}

type listenerServer interface {
	Serve(net.Listener) error
	Close() error
}

func (e *environment) serveUntilClosed(server listenerServer, listener net.Listener) {
	go func() { _ = server.Serve(listener) }()
	e.cleanups = append(e.cleanups, func() { _ = server.Close() })
}

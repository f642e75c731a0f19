// Package testutil runs the whole server for a test, over real HTTP and on a PostgreSQL database of its own.
// It uses the Redis at REDIS_URL and the S3 server at S3_ENDPOINT when they are set, and in-process fakes otherwise.
package testutil

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/app"
	"tillsight/internal/config"
	"tillsight/internal/postgres/postgrestest"
)

// Options are the arguments of app.New.
type Options struct {
	Config       config.Config
	Dependencies app.Dependencies
}

// Server is a running replica, with the fixtures of its database.
type Server struct {
	*Fixtures
	*Bucket
	URL    string
	Config config.Config
	Logs   *LogBuffer
	// Stop shuts the replica down and waits for it. It also runs when the test ends.
	Stop func()
}

// StartServer starts a replica on a new database and bucket.
func StartServer(t testing.TB, overrides ...func(*Options)) *Server {
	t.Helper()
	databaseURL := postgrestest.CreateDatabase(t)
	bucket := CreateBucket(t, GetS3Config(t))
	t.Cleanup(func() { bucket.deleteBucket(t) })
	backends := &Server{
		Fixtures: NewFixtures(t, postgrestest.OpenURL(t, databaseURL)),
		Bucket:   bucket,
		Config: config.Config{
			DatabaseURL: databaseURL,
			RedisURL:    GetRedisURL(t),
			SigningKey:  rand.Text() + rand.Text(),
			S3:          bucket.S3Config,
		},
	}
	return backends.StartReplica(t, overrides...)
}

// StartReplica starts another replica on the database, Redis, bucket and clock of s.
func (s *Server) StartReplica(t testing.TB, overrides ...func(*Options)) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	baseURL := "http://" + listener.Addr().String()
	logs := NewLogBuffer(t)
	options := Options{
		Config:       s.Config,
		Dependencies: app.Dependencies{Logger: slog.New(slog.NewJSONHandler(logs, nil)), Now: s.Clock.Now},
	}
	options.Config.PublicBaseURL = baseURL
	options = applyOverrides(options, overrides)

	replica, err := app.New(t.Context(), options.Config, options.Dependencies)
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- replica.Serve(ctx, listener) }()
	stop := sync.OnceFunc(func() {
		cancel()
		defer replica.Close()
		require.NoError(t, <-serveErrors)
	})
	t.Cleanup(stop)
	return &Server{Fixtures: s.Fixtures, Bucket: s.Bucket, URL: baseURL, Config: options.Config, Logs: logs, Stop: stop}
}

// SignIn starts a new session for user.
func (s *Server) SignIn(t testing.TB, user User) *Client {
	t.Helper()
	return SignIn(t, s.URL, user)
}

// SignInReviewer creates a reviewer who is assigned to stores, and signs in.
func (s *Server) SignInReviewer(t testing.TB, stores ...Store) *Client {
	t.Helper()
	return s.SignIn(t, s.CreateReviewer(t, stores...))
}

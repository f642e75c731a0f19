package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillsight/internal/jobs"
	"tillsight/internal/testutil"
)

// fakeRow is one row that stays due until process returns nil.
type fakeRow struct {
	process      func(attemptNumber int32) error
	pollCount    atomic.Int32
	attemptCount atomic.Int32
	isDone       atomic.Bool
}

func startRunner(t *testing.T, redisAddress string, row *fakeRow) {
	t.Helper()
	runner, err := jobs.NewRunner("redis://"+redisAddress, "test", slog.New(slog.DiscardHandler), jobs.Job{
		Type:         "test:row",
		PollInterval: 5 * time.Millisecond,
		ListDueIDs: func(context.Context) ([]uuid.UUID, error) {
			row.pollCount.Add(1)
			if row.isDone.Load() {
				return nil, nil
			}
			return []uuid.UUID{uuid.Max}, nil
		},
		Process: func(context.Context, uuid.UUID) error {
			err := row.process(row.attemptCount.Add(1))
			row.isDone.Store(err == nil)
			return err
		},
	})
	require.NoError(t, err)
	runError := make(chan error)
	go func() { runError <- runner.Run(t.Context()) }()
	t.Cleanup(func() { require.NoError(t, <-runError) })
}

func TestRunnerProcessesRowAgainAfterError(t *testing.T) {
	t.Parallel()
	row := &fakeRow{process: func(attemptNumber int32) error {
		if attemptNumber == 1 {
			return errors.New("connection refused")
		}
		return nil
	}}

	startRunner(t, miniredis.RunT(t).Addr(), row)

	testutil.WaitUntil(t, "the row is processed", row.isDone.Load)
}

func TestReplicasDoNotProcessOneRowConcurrently(t *testing.T) {
	t.Parallel()
	redisAddress := miniredis.RunT(t).Addr()
	row := &fakeRow{process: func(int32) error {
		<-t.Context().Done()
		return nil
	}}

	startRunner(t, redisAddress, row)
	startRunner(t, redisAddress, row)

	testutil.WaitUntil(t, "the row is in progress after 100 polls", func() bool {
		return row.attemptCount.Load() > 0 && row.pollCount.Load() > 100
	})
	require.EqualValues(t, 1, row.attemptCount.Load())
}

func TestRunnerProcessesRowAfterRedisReturns(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	redisServer.SetError("ERR Redis is unavailable")
	row := &fakeRow{process: func(int32) error { return nil }}
	startRunner(t, redisServer.Addr(), row)
	testutil.WaitUntil(t, "a poll has failed", func() bool { return row.pollCount.Load() > 1 })

	redisServer.SetError("")

	testutil.WaitUntil(t, "the row is processed", row.isDone.Load)
}

func TestRunnerPausesBetweenCommandsThatRedisRefuses(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	redisServer.RequireAuth("password")
	row := &fakeRow{}

	startRunner(t, redisServer.Addr(), row)

	testutil.WaitUntil(t, "a poll has failed", func() bool { return row.pollCount.Load() > 1 })
	require.Less(t, redisServer.CommandCount(), 1000)
}

func TestNewRunnerOmitsPasswordFromURLError(t *testing.T) {
	t.Parallel()

	_, err := jobs.NewRunner("redis://user:secret@host:port", "test", slog.New(slog.DiscardHandler))

	require.ErrorContains(t, err, "REDIS_URL")
	require.NotContains(t, err.Error(), "secret")
}

// Package jobs runs background work on asynq. The work and its retry state are rows in PostgreSQL,
// and a task carries only a row's id, so losing Redis delays work but loses none.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount       = 16
	taskCheckInterval = 100 * time.Millisecond
	taskTimeout       = 2 * time.Minute
	pollTimeout       = 5 * time.Second
	pollErrorDelay    = 2 * time.Second
)

// Job is one kind of background work.
type Job struct {
	// Type is the asynq task type, such as "push:send".
	Type string
	// PollInterval is the pause between two calls of ListDueIDs on one replica.
	PollInterval time.Duration
	// ListDueIDs returns a bounded batch of the rows that need processing now.
	ListDueIDs func(ctx context.Context) ([]uuid.UUID, error)
	// Process handles one row. It can receive an id that is no longer due, and must then do nothing.
	// After an error, the row is processed again when ListDueIDs next returns it.
	Process func(ctx context.Context, id uuid.UUID) error
}

// Runner enqueues the due rows of its jobs and processes the tasks that any replica enqueued.
type Runner struct {
	redisOptions *redis.Options
	queueName    string
	logger       *slog.Logger
	jobs         []Job
}

// NewRunner returns a Runner without connecting to Redis. Replicas of one database share queueName.
func NewRunner(redisURL, queueName string, logger *slog.Logger, jobs ...Job) (*Runner, error) {
	redisOptions, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's message can quote the URL's password.
		return nil, errors.New("REDIS_URL must have the form redis://[user:password@]host:port[/database]")
	}
	redisOptions.ContextTimeoutEnabled = true
	return &Runner{redisOptions: redisOptions, queueName: queueName, logger: logger, jobs: jobs}, nil
}

// Run blocks until ctx is cancelled and the running tasks have ended. It outlasts Redis outages.
func (r *Runner) Run(ctx context.Context) error {
	redisClient := redis.NewClient(r.redisOptions)
	redisClient.AddHook(errorDelayHook{})
	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{r.queueName: 1},
		TaskCheckInterval: taskCheckInterval,
		// asynq retries only the tasks of a killed worker, which have already waited for their lease.
		RetryDelayFunc: func(int, error, *asynq.Task) time.Duration { return 0 },
		Logger:         asynqLogger{r.logger},
		LogLevel:       asynq.ErrorLevel,
	})
	mux := asynq.NewServeMux()
	for _, job := range r.jobs {
		mux.Handle(job.Type, r.newHandler(job))
	}
	if err := server.Start(mux); err != nil {
		return errors.Join(fmt.Errorf("start asynq server: %w", err), redisClient.Close())
	}

	client := asynq.NewClientFromRedisClient(redisClient)
	var pollers sync.WaitGroup
	for _, job := range r.jobs {
		pollers.Go(func() { r.pollJob(ctx, client, job) })
	}
	<-ctx.Done()
	pollers.Wait()
	server.Shutdown()
	return redisClient.Close()
}

// newHandler never fails a task: asynq would keep it, and its task id would block the row's next attempt.
func (r *Runner) newHandler(job Job) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		id, err := uuid.ParseBytes(task.Payload())
		if err == nil {
			err = job.Process(ctx, id)
		}
		if err != nil {
			r.logger.ErrorContext(ctx, "job failed", "job", job.Type, "id", id, "error", err)
		}
		return nil
	}
}

func (r *Runner) pollJob(ctx context.Context, client *asynq.Client, job Job) {
	for {
		delay := job.PollInterval
		if err := r.enqueueDueRows(ctx, client, job); err != nil && ctx.Err() == nil {
			r.logger.WarnContext(ctx, "job polling failed", "job", job.Type, "error", err)
			delay = max(delay, pollErrorDelay)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(delay):
		}
	}
}

func (r *Runner) enqueueDueRows(ctx context.Context, client *asynq.Client, job Job) error {
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()

	ids, err := job.ListDueIDs(ctx)
	if err != nil {
		return fmt.Errorf("list due rows: %w", err)
	}
	for _, id := range ids {
		task := asynq.NewTask(job.Type, []byte(id.String()),
			asynq.TaskID(job.Type+":"+id.String()), asynq.Queue(r.queueName), asynq.Timeout(taskTimeout))
		if _, err := client.EnqueueContext(ctx, task); err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue row %s: %w", id, err)
		}
	}
	return nil
}

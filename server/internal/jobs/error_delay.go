package jobs

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/redis/go-redis/v9"
)

// errorDelayHook pauses after a failed Lua script. asynq repeats a failed dequeue at once, so it would use a whole
// core for as long as Redis answers with an error, such as a wrong password.
type errorDelayHook struct{}

func (errorDelayHook) ProcessHook(next redis.ProcessHook) redis.ProcessHook {
	return func(ctx context.Context, command redis.Cmder) error {
		err := next(ctx, command)
		isFailure := err != nil && !errors.Is(err, redis.Nil) && !redis.HasErrorPrefix(err, "NOSCRIPT")
		if isFailure && strings.HasPrefix(command.Name(), "eval") {
			select {
			case <-ctx.Done():
			case <-time.After(taskCheckInterval):
			}
		}
		return err
	}
}

func (errorDelayHook) DialHook(next redis.DialHook) redis.DialHook {
	return next
}

func (errorDelayHook) ProcessPipelineHook(next redis.ProcessPipelineHook) redis.ProcessPipelineHook {
	return next
}

package auth

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/go-chi/httprate"

	"tillsight/internal/postgres"
)

// Only failures count, and one phone number can use a tenth of an address's limit, so neither a shift change nor
// one forgotten password locks out a store that shares an IP address.
const (
	throttleWindow      = 15 * time.Minute
	maxFailuresPerPhone = 10
	maxFailuresPerIP    = 100
)

// ThrottledError refuses a sign-in attempt without checking its password.
type ThrottledError struct {
	RetryAfterSeconds int
}

func (e *ThrottledError) Error() string {
	return fmt.Sprintf("too many failed sign-in attempts: retry in %d seconds", e.RetryAfterSeconds)
}

// reserveAttempt counts an attempt as failed before its password is checked, so that concurrent attempts cannot
// exceed a limit. A throttled attempt is rolled back, and counts against neither limit.
func (s *Service) reserveAttempt(ctx context.Context, phone, clientIP string) error {
	return s.database.RunInTransaction(ctx, func(queries *postgres.Queries) error {
		if err := s.incrementAttempts(ctx, queries, phone, maxFailuresPerPhone); err != nil {
			return err
		}
		return s.incrementAttempts(ctx, queries, httprate.CanonicalizeIP(clientIP), maxFailuresPerIP)
	})
}

// releaseAttempt undoes reserveAttempt after a correct password, and clears the earlier failures of phone.
func (s *Service) releaseAttempt(ctx context.Context, phone, clientIP string) error {
	if err := s.database.ResetSignInAttempts(ctx, phone); err != nil {
		return fmt.Errorf("reset sign-in attempts: %w", err)
	}
	if err := s.database.DecrementSignInAttempts(ctx, httprate.CanonicalizeIP(clientIP)); err != nil {
		return fmt.Errorf("decrement sign-in attempts: %w", err)
	}
	return nil
}

func (s *Service) incrementAttempts(ctx context.Context, queries *postgres.Queries, throttleKey string, limit int32) error {
	now := s.now()
	window, err := queries.IncrementSignInAttempts(ctx, postgres.IncrementSignInAttemptsParams{
		ThrottleKey: throttleKey,
		Now:         now,
		ExpiresAt:   now.Add(throttleWindow),
	})
	if err != nil {
		return fmt.Errorf("increment sign-in attempts: %w", err)
	}
	if window.AttemptCount > limit {
		return &ThrottledError{RetryAfterSeconds: int(math.Ceil(window.ExpiresAt.Sub(now).Seconds()))}
	}
	return nil
}

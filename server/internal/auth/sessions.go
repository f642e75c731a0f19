// Package auth signs users in, and resolves a session token to a user and the stores that the user may see.
package auth

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tillsight/internal/postgres"
)

const (
	sessionIdleTimeout = 30 * 24 * time.Hour
	sessionMaxAge      = 365 * 24 * time.Hour
	// minSessionExtension spares most requests a write.
	minSessionExtension = 10 * time.Minute
)

// The reasons for which a sign-in or a token is refused.
var (
	ErrInvalidCredentials = errors.New("phone or password is incorrect")
	ErrInvalidSession     = errors.New("bearer token is missing, invalid or expired")
	ErrAccountDisabled    = errors.New("account is disabled")
)

// Principal is an authenticated caller.
type Principal struct {
	User      postgres.UserProfile
	SessionID uuid.UUID
	// StoreIDs are the stores that the caller may see. An empty list means none.
	StoreIDs []uuid.UUID
}

// Service keeps all of its state in PostgreSQL, so every replica gives the same answer.
type Service struct {
	database   *postgres.Database
	signingKey []byte
	now        func() time.Time
}

// NewService returns a Service that signs session tokens with signingKey.
func NewService(database *postgres.Database, signingKey string, now func() time.Time) *Service {
	return &Service{database: database, signingKey: []byte(signingKey), now: now}
}

// SignIn starts a session and returns its token. It returns ErrAccountDisabled only after a correct password.
func (s *Service) SignIn(ctx context.Context, phone, password, clientIP string) (string, *postgres.UserProfile, error) {
	if err := s.reserveAttempt(ctx, phone, clientIP); err != nil {
		return "", nil, err
	}
	user, err := s.database.GetSignInUser(ctx, phone)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return "", nil, fmt.Errorf("load user by phone: %w", err)
	}
	if !VerifyPassword(user.PasswordHash, password) {
		return "", nil, ErrInvalidCredentials
	}
	if err := s.releaseAttempt(ctx, phone, clientIP); err != nil {
		return "", nil, err
	}
	if !user.Active {
		return "", nil, ErrAccountDisabled
	}
	token, err := s.createSession(ctx, user)
	return token, &user, err
}

// Authenticate verifies token and loads its principal.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	claims, err := s.parseToken(token)
	if err != nil {
		return Principal{}, ErrInvalidSession
	}
	return s.LoadPrincipal(ctx, claims.Subject, claims.SessionID)
}

// LoadPrincipal reads the current state of a session, its user and the user's stores, and extends the session.
// A disabled user gets ErrAccountDisabled even after the session has ended, so that the app erases its cache.
func (s *Service) LoadPrincipal(ctx context.Context, userID string, sessionID uuid.UUID) (Principal, error) {
	now := s.now()
	row, err := s.database.GetSessionUser(ctx, postgres.GetSessionUserParams{UserID: userID, SessionID: sessionID})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return Principal{}, ErrInvalidSession
	case err != nil:
		return Principal{}, fmt.Errorf("load session of user %s: %w", userID, err)
	case !row.UserProfile.Active:
		return Principal{}, ErrAccountDisabled
	case row.SessionExpiresAt == nil || !row.SessionExpiresAt.After(now):
		return Principal{}, ErrInvalidSession
	}

	expiresAt := computeSessionExpiry(*row.SessionCreatedAt, now)
	if expiresAt.Sub(*row.SessionExpiresAt) >= minSessionExtension {
		if err := s.database.ExtendSession(ctx, postgres.ExtendSessionParams{ID: sessionID, ExpiresAt: expiresAt}); err != nil {
			return Principal{}, fmt.Errorf("extend session of user %s: %w", userID, err)
		}
	}
	return Principal{User: row.UserProfile, SessionID: sessionID, StoreIDs: row.PermittedStoreIDs}, nil
}

// DeleteExpired removes expired sessions, with their device tokens, and expired throttling windows.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return errors.Join(s.database.DeleteExpiredSessions(ctx, s.now()), s.database.DeleteExpiredSignInAttempts(ctx, s.now()))
}

func (s *Service) createSession(ctx context.Context, user postgres.UserProfile) (string, error) {
	now := s.now()
	sessionID, err := s.database.CreateSession(ctx, postgres.CreateSessionParams{
		UserID:       user.ID,
		PasswordHash: user.PasswordHash,
		CreatedAt:    now,
		ExpiresAt:    computeSessionExpiry(now, now),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return "", ErrInvalidCredentials
	}
	if err != nil {
		return "", fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	return s.signToken(user.ID, sessionID, now.Add(sessionMaxAge))
}

func computeSessionExpiry(createdAt, lastUsedAt time.Time) time.Time {
	return slices.MinFunc([]time.Time{createdAt.Add(sessionMaxAge), lastUsedAt.Add(sessionIdleTimeout)}, time.Time.Compare)
}

package provisioning

import (
	"context"
	"fmt"

	"tillsight/internal/postgres"
)

// SetUserActive enables or disables user. Disabling also ends the user's sessions and pushes.
func SetUserActive(ctx context.Context, database *postgres.Database, user User, isActive bool) error {
	return database.RunInTransaction(ctx, func(queries *postgres.Queries) error {
		if err := queries.SetUserActive(ctx, postgres.SetUserActiveParams{ID: user.ID, Active: isActive}); err != nil {
			return fmt.Errorf("set active of user %s to %t: %w", user.ID, isActive, err)
		}
		if isActive {
			return nil
		}
		return endSessions(ctx, queries, user.ID)
	})
}

// ResetPassword gives user a new password, lifts the sign-in throttle on their phone number, and ends their sessions and pushes.
func ResetPassword(ctx context.Context, database *postgres.Database, user User, options PasswordOptions) error {
	return assignPasswords(ctx, database, []User{user}, options, func(queries *postgres.Queries, passwordHashes []string) error {
		params := postgres.SetUserPasswordHashParams{ID: user.ID, PasswordHash: passwordHashes[0]}
		if err := queries.SetUserPasswordHash(ctx, params); err != nil {
			return fmt.Errorf("set password of user %s: %w", user.ID, err)
		}
		if err := queries.ResetSignInAttempts(ctx, user.Phone); err != nil {
			return fmt.Errorf("reset sign-in attempts of user %s: %w", user.ID, err)
		}
		return endSessions(ctx, queries, user.ID)
	})
}

func endSessions(ctx context.Context, queries *postgres.Queries, userID string) error {
	if err := queries.DeleteUserSessions(ctx, userID); err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	return queries.DeleteUserDeviceTokens(ctx, userID)
}

package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"tillsight/migrations"
)

// CheckSchema returns an error if a migration is pending or has failed.
// A newer schema is accepted, so that old replicas can restart during a rolling upgrade.
func (d *Database) CheckSchema(ctx context.Context) error {
	requiredVersion, err := getLatestMigrationVersion()
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	var version uint
	var isDirty bool
	err = d.Pool.QueryRow(ctx, "SELECT version, dirty FROM schema_migrations").Scan(&version, &isDirty)
	switch {
	case err != nil && !isUnmigrated(err):
		return fmt.Errorf("read schema version: %w", err)
	case isDirty && version <= requiredVersion:
		return fmt.Errorf("migration %d is still running or has failed: schema_migrations.dirty is true", version)
	case version < requiredVersion:
		return fmt.Errorf("schema version %d is behind required version %d: run `tillsight migrate`", version, requiredVersion)
	}
	return nil
}

func isUnmigrated(err error) bool {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	return errors.Is(err, pgx.ErrNoRows) || isServerError && serverError.Code == pgerrcode.UndefinedTable
}

func getLatestMigrationVersion() (uint, error) {
	entries, err := migrations.Files.ReadDir(".")
	if err != nil {
		return 0, err
	}
	migration, err := source.Parse(entries[len(entries)-1].Name())
	if err != nil {
		return 0, err
	}
	return migration.Version, nil
}

package postgres

import (
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/database"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"

	"tillsight/migrations"
)

// Migrate applies the pending migrations to the database at databaseURL. Concurrent calls are serialized.
func Migrate(databaseURL string) error {
	poolConfig, err := parsePoolConfig(databaseURL)
	if err != nil {
		return err
	}
	files, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	connections := stdlib.OpenDB(*poolConfig.ConnConfig)
	defer connections.Close()
	driver, err := migratepgx.WithInstance(connections, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", files, "pgx", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	return applyMigrations(migrator, files)
}

// applyMigrations accepts a newer schema, as CheckSchema does.
func applyMigrations(migrator *migrate.Migrate, files source.Driver) error {
	latestVersion, err := getLatestMigrationVersion()
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if version, _, err := migrator.Version(); err == nil && version > latestVersion {
		return nil
	}
	err = migrator.Up()
	if failure, isFailure := errors.AsType[database.Error](err); isFailure {
		if serverError, isServerError := errors.AsType[*pgconn.PgError](failure.OrigErr); isServerError {
			return errors.Join(fmt.Errorf("a migration failed and was rolled back: %w", serverError), restorePreviousVersion(migrator, files))
		}
	}
	if err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// restorePreviousVersion clears the dirty flag of a migration that PostgreSQL refused, so that it can run again.
// Each file runs as one transaction, so none of its statements was applied.
func restorePreviousVersion(migrator *migrate.Migrate, files source.Driver) error {
	failedVersion, _, err := migrator.Version()
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	previousVersion, err := files.Prev(failedVersion)
	if errors.Is(err, fs.ErrNotExist) {
		return migrator.Force(database.NilVersion)
	}
	if err != nil {
		return fmt.Errorf("find migration before version %d: %w", failedVersion, err)
	}
	return migrator.Force(int(previousVersion))
}

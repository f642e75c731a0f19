package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"tillsight/migrations"
)

// Migrate applies the pending migrations to the database at databaseURL. Concurrent calls are serialized.
func Migrate(databaseURL string) error {
	// Unlike pgx.ParseConfig, this accepts the pool_* parameters in databaseURL.
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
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
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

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

package main

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"github.com/jackc/pgx/v5"

	"tillsight/internal/postgres"
)

// prepareDatabase creates and migrates the database databaseName on the server at serverURL, and returns its URL.
func prepareDatabase(ctx context.Context, serverURL, databaseName string, shouldDrop bool) (string, error) {
	databaseURL, err := url.Parse(serverURL)
	if err != nil || databaseURL.Scheme == "" {
		return "", errors.New("DATABASE_URL must be a postgres:// URL")
	}
	if err := createDatabase(ctx, serverURL, databaseName, shouldDrop); err != nil {
		return "", err
	}
	// The dbname parameter takes precedence over the path.
	query := databaseURL.Query()
	query.Set("dbname", databaseName)
	databaseURL.Path, databaseURL.RawQuery = "/", query.Encode()
	return databaseURL.String(), postgres.Migrate(databaseURL.String())
}

func createDatabase(ctx context.Context, serverURL, databaseName string, shouldDrop bool) error {
	server, err := postgres.Open(ctx, serverURL)
	if err != nil {
		return fmt.Errorf("PostgreSQL is unreachable or refused the login: start it, or set DATABASE_URL "+
			"(postgres://user:password@127.0.0.1:5432/postgres)\n%w", err)
	}
	defer server.Close()

	identifier := pgx.Identifier{databaseName}.Sanitize()
	if shouldDrop {
		if _, err := server.Pool.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", identifier, err)
		}
	}
	var exists bool
	err = server.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", databaseName).Scan(&exists)
	if err != nil || exists {
		return err
	}
	if _, err := server.Pool.Exec(ctx, "CREATE DATABASE "+identifier+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return fmt.Errorf("create database %s: set DATABASE_URL to a role that can create databases: %w", identifier, err)
	}
	return nil
}

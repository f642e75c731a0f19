package postgrestest

import (
	"context"
	"crypto/sha256"
	"fmt"
	"sync"

	"tillsight/internal/postgres"
	"tillsight/migrations"
)

var getTemplateName = sync.OnceValues(func() (string, error) {
	hash, err := hashMigrations()
	if err != nil {
		return "", fmt.Errorf("hash migrations: %w", err)
	}
	name := fmt.Sprintf("tillsight_template_%x", hash[:8])
	if err := createTemplate(context.Background(), name); err != nil {
		return "", fmt.Errorf("create template database %s: %w", name, err)
	}
	return name, nil
})

// createTemplate migrates under a temporary name, so that an interrupted run leaves no partial template.
func createTemplate(ctx context.Context, name string) error {
	connection, err := connectToServer(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	// The lock serializes the test processes of different packages, and is released with the connection.
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}

	temporaryName := name + "_partial"
	temporaryURL, err := BuildDatabaseURL(temporaryName)
	if err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+temporaryName); err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+temporaryName); err != nil {
		return err
	}
	if err := postgres.Migrate(temporaryURL); err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "ALTER DATABASE "+temporaryName+" RENAME TO "+name)
	return err
}

func hashMigrations() ([]byte, error) {
	entries, err := migrations.Files.ReadDir(".")
	if err != nil {
		return nil, err
	}
	hash := sha256.New()
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		if err != nil {
			return nil, err
		}
		hash.Write([]byte(entry.Name()))
		hash.Write(content)
	}
	return hash.Sum(nil), nil
}

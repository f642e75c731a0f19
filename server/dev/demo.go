package main

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"time"

	"tillsight/dev/demo"
	"tillsight/internal/config"
	"tillsight/internal/postgres"
)

// startDemo seeds the database and starts the store platform simulator. The returned function stops it.
func startDemo(ctx context.Context, serverConfig config.Config, logger *slog.Logger) (func(), error) {
	database, err := postgres.Open(ctx, serverConfig.DatabaseURL)
	if err != nil {
		return nil, err
	}
	platform, err := seedDatabase(ctx, database, serverConfig)
	if err != nil {
		database.Close()
		return nil, err
	}

	ctx, cancel := context.WithCancel(ctx)
	var simulator sync.WaitGroup
	simulator.Go(func() {
		defer database.Close()
		for ctx.Err() == nil {
			if err := platform.Simulate(ctx); err != nil {
				logger.Error("store platform simulator failed and restarts", "error", err)
			}
		}
	})
	return func() {
		cancel()
		simulator.Wait()
	}, nil
}

func seedDatabase(ctx context.Context, database *postgres.Database, serverConfig config.Config) (*demo.Platform, error) {
	content, err := os.ReadFile(testLoginsPath)
	if err != nil {
		return nil, fmt.Errorf("read test logins: %w", err)
	}
	var logins []demo.Login
	if err := json.Unmarshal(content, &logins); err != nil {
		return nil, fmt.Errorf("parse %s: %w", testLoginsPath, err)
	}
	platform, err := demo.NewPlatform(database, serverConfig.S3)
	if err != nil {
		return nil, err
	}
	return platform, platform.Seed(ctx, logins, time.Now())
}

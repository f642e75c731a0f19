package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/aws/aws-sdk-go-v2/service/s3"

	"tillsight/internal/config"
	"tillsight/internal/media"
	"tillsight/internal/postgres"
)

// Platform writes the demo chain's data as a store platform does: with plain SQL and S3 uploads.
type Platform struct {
	database *postgres.Database
	s3Config config.S3
	s3Client *s3.Client
	scenes   map[sceneKey]*scene
}

// NewPlatform returns a Platform that writes to database and to the bucket in s3Config.
func NewPlatform(database *postgres.Database, s3Config config.S3) (*Platform, error) {
	scenes, err := loadScenes()
	if err != nil {
		return nil, err
	}
	return &Platform{database: database, s3Config: s3Config, s3Client: media.NewClient(s3Config), scenes: scenes}, nil
}

// Seed creates the chain, and evidence packages for logins[0], on its first call.
// Every call fills the history between the latest transaction and now.
func (p *Platform) Seed(ctx context.Context, logins []Login, now time.Time) error {
	if err := p.createChain(ctx, logins); err != nil {
		return fmt.Errorf("create demo chain: %w", err)
	}
	for _, scene := range p.scenes {
		if err := p.uploadScene(ctx, scene, historyKeyPrefix); err != nil {
			return err
		}
	}
	if err := p.backfillHistory(ctx, now); err != nil {
		return fmt.Errorf("backfill demo history: %w", err)
	}
	if err := p.createEvidencePackages(ctx, logins[0], now); err != nil {
		return fmt.Errorf("create demo evidence packages: %w", err)
	}
	return nil
}

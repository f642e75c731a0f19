package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Platform writes the demo chain's data as a store platform does: with plain SQL and S3 uploads.
type Platform struct {
	pool     *pgxpool.Pool
	s3Client *s3.Client
	bucket   string
	scenes   map[sceneKey]*scene
}

// NewPlatform returns a Platform that writes to pool and bucket.
func NewPlatform(pool *pgxpool.Pool, s3Client *s3.Client, bucket string) (*Platform, error) {
	scenes, err := loadScenes()
	if err != nil {
		return nil, err
	}
	return &Platform{pool: pool, s3Client: s3Client, bucket: bucket, scenes: scenes}, nil
}

// Seed creates the chain on its first call. Every call fills the history between the latest transaction and now.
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
	return nil
}

package evidence

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tillsight/internal/postgres"
)

// linkQueryTimeout bounds the query that precedes a download or a video, whose requests have no timeout.
const linkQueryTimeout = 15 * time.Second

// ErrLinkUnavailable means that a link or media URL is unknown, expired or revoked. It does not say which.
var ErrLinkUnavailable = errors.New("evidence link is unknown, expired or revoked")

var tokenPattern = regexp.MustCompile(`^[\w-]{1,128}$`)

// GetActiveArchive returns ErrLinkUnavailable unless the link of packageID is active.
func (s *Service) GetActiveArchive(ctx context.Context, packageID uuid.UUID) (*Archive, error) {
	return s.loadActiveArchive(ctx, func(ctx context.Context) (postgres.EvidencePackage, error) {
		return s.Database.GetEvidencePackage(ctx, packageID)
	})
}

// GetActiveArchiveByToken returns ErrLinkUnavailable unless token belongs to an active link.
func (s *Service) GetActiveArchiveByToken(ctx context.Context, token string) (*Archive, error) {
	if !tokenPattern.MatchString(token) {
		return nil, ErrLinkUnavailable
	}
	return s.loadActiveArchive(ctx, func(ctx context.Context) (postgres.EvidencePackage, error) {
		return s.Database.GetEvidencePackageByToken(ctx, token)
	})
}

func (s *Service) loadActiveArchive(ctx context.Context, getPackage func(context.Context) (postgres.EvidencePackage, error)) (*Archive, error) {
	queryCtx, cancel := context.WithTimeout(ctx, linkQueryTimeout)
	defer cancel()
	row, err := getPackage(queryCtx)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil, ErrLinkUnavailable
	case err != nil:
		return nil, fmt.Errorf("load evidence package: %w", err)
	case ComputeStatus(row.Status, row.ExpiresAt, s.Now()) != StatusActive:
		return nil, ErrLinkUnavailable
	}
	return s.loadArchive(ctx, row)
}

package evidence

import (
	"context"
	"encoding/json"
	"fmt"
	"io"

	"github.com/google/uuid"

	"tillsight/internal/evidence/bundle"
	"tillsight/internal/evidence/manifest"
	"tillsight/internal/postgres"
)

// Archive is the stored contents of a package.
type Archive struct {
	manifest.Manifest
	// StoragePrefix, followed by a file's name, is the file's key.
	StoragePrefix string
}

// GetArchive returns the archive of packageID in any status. The caller checks access.
func (s *Service) GetArchive(ctx context.Context, packageID uuid.UUID) (*Archive, error) {
	row, err := s.Database.GetEvidencePackage(ctx, packageID)
	if err != nil {
		return nil, fmt.Errorf("load evidence package %s: %w", packageID, err)
	}
	return s.loadArchive(ctx, row)
}

// NewBundle prepares the ZIP of archive. It fails before any output if a file is unreachable.
func (s *Service) NewBundle(ctx context.Context, archive *Archive) (*bundle.Bundle, error) {
	for _, clip := range archive.Clips {
		if _, err := s.Storage.GetObjectSize(ctx, archive.StoragePrefix+clip.Video.Name); err != nil {
			return nil, err
		}
	}
	return bundle.New(archive.Manifest, func(file manifest.File) (io.ReadCloser, error) {
		return s.Storage.OpenObject(ctx, archive.StoragePrefix+file.Name, 0)
	})
}

func (s *Service) loadArchive(ctx context.Context, row postgres.EvidencePackage) (*Archive, error) {
	if row.Snapshot == nil {
		if err := s.archiveInsertedRow(ctx, row); err != nil {
			return nil, fmt.Errorf("archive evidence package %s: %w", row.ID, err)
		}
		return s.GetArchive(ctx, row.ID)
	}
	contents := manifest.Manifest{PackageID: row.ID, Title: row.Title, Note: row.Note, CreatedAt: row.CreatedAt, ExpiresAt: row.ExpiresAt}
	if err := json.Unmarshal(row.Snapshot, &contents.Snapshot); err != nil {
		return nil, fmt.Errorf("decode snapshot of evidence package %s: %w", row.ID, err)
	}
	return &Archive{Manifest: contents, StoragePrefix: *row.StoragePrefix}, nil
}

// archiveInsertedRow gives an archive to a row that was inserted by SQL.
func (s *Service) archiveInsertedRow(ctx context.Context, row postgres.EvidencePackage) error {
	record, err := s.Database.GetTransactionRecord(ctx, row.TransactionID, []uuid.UUID{row.StoreID})
	if err != nil {
		return err
	}
	columns, err := s.archiveTransaction(ctx, record, row.ClipIDs, row.CreatedBy)
	if err != nil {
		return err
	}
	rowCount, err := s.Database.SetEvidenceArchive(ctx, postgres.SetEvidenceArchiveParams{
		ID: row.ID, Snapshot: columns.snapshot, StoragePrefix: &columns.storagePrefix, ThumbnailKey: columns.thumbnailKey,
	})
	if err == nil && rowCount == 0 {
		s.deleteCopies(ctx, columns.storagePrefix)
	}
	return err
}

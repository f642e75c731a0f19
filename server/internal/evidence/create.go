package evidence

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tillsight/internal/postgres"
)

const creationTimeout = 10 * time.Minute

// CreatePackage archives the transaction of draft, which must be in storeIDs, and creates its link.
// The row is inserted last, so no link exists after an error. Repeating a successful draft does nothing.
func (s *Service) CreatePackage(ctx context.Context, draft Draft, creator Actor, storeIDs []uuid.UUID) error {
	// A proxy or a phone can time out on a large clip. The work continues, so that a retry finds the package.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), creationTimeout)
	defer cancel()

	if err := draft.normalize(); err != nil {
		return err
	}
	if err := s.checkExistingPackage(ctx, draft, creator.UserID); !errors.Is(err, pgx.ErrNoRows) {
		return err
	}
	record, err := s.Database.GetTransactionRecord(ctx, draft.TransactionID, storeIDs)
	if err != nil {
		return err
	}
	columns, err := s.archiveTransaction(ctx, record, draft.ClipIDs, creator.UserID)
	if err != nil {
		return err
	}

	createdAt := s.Now()
	var rowCount int64
	err = s.Database.RunInTransaction(ctx, func(queries *postgres.Queries) error {
		rowCount, err = queries.CreateEvidencePackage(ctx, postgres.CreateEvidencePackageParams{
			ID:            draft.ID,
			TransactionID: record.ID,
			StoreID:       record.StoreID,
			CreatedBy:     creator.UserID,
			Title:         draft.Title,
			Note:          draft.Note,
			ClipIDs:       draft.ClipIDs,
			Token:         rand.Text(), // 130 random bits.
			CreatedAt:     createdAt,
			ExpiresAt:     draft.computeExpiry(createdAt),
			Snapshot:      columns.snapshot,
			StoragePrefix: &columns.storagePrefix,
			ThumbnailKey:  columns.thumbnailKey,
		})
		if err != nil || rowCount == 0 {
			return err
		}
		return RecordAccess(ctx, queries, draft.ID, ActionCreated, creator, createdAt)
	})
	if err != nil {
		// The copies are kept: a commit whose acknowledgement was lost may have succeeded.
		return fmt.Errorf("insert evidence package %s: %w", draft.ID, err)
	}
	if rowCount == 0 {
		// A concurrent request with the same id committed first.
		s.deleteCopies(ctx, columns.storagePrefix)
		return s.checkExistingPackage(ctx, draft, creator.UserID)
	}
	return nil
}

// checkExistingPackage returns pgx.ErrNoRows if draft.ID is unused, and ErrIDConflict if another draft used it.
func (s *Service) checkExistingPackage(ctx context.Context, draft Draft, userID string) error {
	row, err := s.Database.GetEvidencePackage(ctx, draft.ID)
	if err != nil {
		return err
	}
	if !draft.matchesPackage(row, userID) {
		return ErrIDConflict
	}
	return nil
}

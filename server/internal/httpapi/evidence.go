package httpapi

import (
	"context"
	"errors"
	"fmt"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"tillsight/internal/evidence"
	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
)

func (s *server) CreateEvidencePackage(
	ctx context.Context, request openapi.CreateEvidencePackageRequestObject,
) (openapi.CreateEvidencePackageResponseObject, error) {
	input := request.Body
	draft := evidence.Draft{
		ID:            input.ID,
		TransactionID: input.TransactionID,
		Title:         input.Title,
		Note:          input.Note,
		ClipIDs:       input.ClipIDs,
		ExpiresInDays: int(input.ExpiresInDays),
	}
	if err := s.Evidence.CreatePackage(ctx, draft, getActor(ctx), getPrincipal(ctx).StoreIDs); err != nil {
		return nil, convertCreationError(err)
	}
	created, err := s.getOwnEvidencePackage(ctx, input.ID)
	return openapi.CreateEvidencePackage200JSONResponse(created), err
}

func (s *server) ListEvidencePackages(
	ctx context.Context, request openapi.ListEvidencePackagesRequestObject,
) (openapi.ListEvidencePackagesResponseObject, error) {
	principal, pageSize := getPrincipal(ctx), *request.Params.Limit
	cursor, err := decodeTimeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	rows, err := s.Database.ListCreatorEvidencePackages(ctx, postgres.ListCreatorEvidencePackagesParams{
		CreatedBy:       principal.User.ID,
		StoreIDs:        principal.StoreIDs,
		CursorCreatedAt: cursor.Time,
		CursorID:        cursor.ID,
		RowLimit:        getRowLimit(pageSize),
	})
	if err != nil {
		return nil, fmt.Errorf("list evidence packages: %w", err)
	}
	rows, nextCursor, err := paginate(rows, pageSize, func(row postgres.EvidencePackageDetail) timeCursor {
		return timeCursor{Time: row.CreatedAt, ID: row.ID}
	})
	if err != nil {
		return nil, err
	}
	items := convertAll(rows, func(row postgres.EvidencePackageDetail) openapi.EvidencePackage {
		return s.convertEvidencePackage(ctx, row)
	})
	return openapi.ListEvidencePackages200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (s *server) RevokeEvidencePackage(
	ctx context.Context, request openapi.RevokeEvidencePackageRequestObject,
) (openapi.RevokeEvidencePackageResponseObject, error) {
	if _, err := s.getOwnEvidencePackage(ctx, request.ID); err != nil {
		return nil, err
	}
	if err := evidence.RevokePackage(ctx, s.Database, request.ID, getActor(ctx), s.Now()); err != nil {
		return nil, fmt.Errorf("revoke evidence package %s: %w", request.ID, err)
	}
	revoked, err := s.getOwnEvidencePackage(ctx, request.ID)
	return openapi.RevokeEvidencePackage200JSONResponse(revoked), err
}

// getOwnEvidencePackage returns pgx.ErrNoRows unless the caller created the package and has access to its store.
func (s *server) getOwnEvidencePackage(ctx context.Context, packageID uuid.UUID) (openapi.EvidencePackage, error) {
	principal := getPrincipal(ctx)
	row, err := s.Database.GetCreatorEvidencePackage(ctx, postgres.GetCreatorEvidencePackageParams{
		ID:        packageID,
		CreatedBy: principal.User.ID,
		StoreIDs:  principal.StoreIDs,
	})
	if err != nil {
		return openapi.EvidencePackage{}, fmt.Errorf("load evidence package %s: %w", packageID, err)
	}
	return s.convertEvidencePackage(ctx, row), nil
}

func getActor(ctx context.Context) evidence.Actor {
	record := getRequestRecord(ctx)
	return evidence.Actor{UserID: record.userID, IPAddress: middleware.GetClientIP(ctx), UserAgent: record.userAgent}
}

func convertCreationError(err error) error {
	clipError, isClipError := errors.AsType[*evidence.ClipError](err)
	switch {
	case errors.Is(err, evidence.ErrTitleTooShort):
		return newFieldError("title", err.Error())
	case errors.Is(err, evidence.ErrClipNotInTransaction):
		return newFieldError("clip_ids", fmt.Sprintf("clip %s does not belong to transaction_id", clipError.ClipID))
	case errors.Is(err, evidence.ErrIDConflict):
		return newAPIError(openapi.ErrorCodeIDConflict, err.Error())
	case errors.Is(err, evidence.ErrClipNotReady):
		return &apiError{Code: openapi.ErrorCodeClipNotReady, Message: err.Error(), ClipID: &clipError.ClipID}
	case isClipError:
		// The cause contains storage keys, so only the log receives it.
		message := fmt.Sprintf("clip %s (camera %q) could not be copied from storage", clipError.ClipID, clipError.CameraLabel)
		return errors.Join(&apiError{Code: openapi.ErrorCodeArchiveFailed, Message: message, ClipID: &clipError.ClipID}, clipError.Cause)
	default:
		return err
	}
}

func (s *server) convertEvidencePackage(ctx context.Context, row postgres.EvidencePackageDetail) openapi.EvidencePackage {
	item := openapi.EvidencePackage{
		ID:                 row.ID,
		TransactionID:      row.TransactionID,
		TransactionDeleted: row.TransactionDeleted,
		StoreID:            row.StoreID,
		StoreName:          row.StoreName,
		CreatedBy:          row.CreatedBy,
		Title:              row.Title,
		Note:               row.Note,
		ClipIDs:            row.ClipIDs,
		URL:                s.Config.PublicBaseURL + "/e/" + row.Token,
		Status:             openapi.EvidencePackageStatus(evidence.ComputeStatus(row.Status, row.ExpiresAt, s.Now())),
		CreatedAt:          row.CreatedAt,
		CreatedAtZone:      getZone(row.CreatedAt, row.Timezone),
		ExpiresAt:          row.ExpiresAt,
		ExpiresAtZone:      getZone(row.ExpiresAt, row.Timezone),
		RevokedAt:          row.RevokedAt,
		OpenCount:          int(row.OpenCount),
		LastDownloadedAt:   row.LastDownloadedAt,
		ThumbnailURL:       s.signThumbnailURL(ctx, row.ThumbnailKey),
	}
	if row.RevokedAt != nil {
		item.RevokedAtZone = new(getZone(*row.RevokedAt, row.Timezone))
	}
	if row.LastDownloadedAt != nil {
		item.LastDownloadedAtZone = new(getZone(*row.LastDownloadedAt, row.Timezone))
	}
	return item
}

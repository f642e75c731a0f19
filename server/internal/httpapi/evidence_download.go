package httpapi

import (
	"context"
	"fmt"
	"net/http"

	"tillsight/internal/evidence"
	"tillsight/internal/evidence/bundle"
	"tillsight/internal/openapi"
)

// DownloadEvidencePackage is not logged, because the access log reports what recipients did.
func (s *server) DownloadEvidencePackage(
	ctx context.Context, request openapi.DownloadEvidencePackageRequestObject,
) (openapi.DownloadEvidencePackageResponseObject, error) {
	if _, err := s.getOwnEvidencePackage(ctx, request.ID); err != nil {
		return nil, err
	}
	archive, err := s.Evidence.GetArchive(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	zipBundle, err := s.Evidence.NewBundle(ctx, archive)
	return zipResponse{bundle: zipBundle, record: getRequestRecord(ctx)}, err
}

func (s *server) serveRecipientZIP(w http.ResponseWriter, r *http.Request, archive *evidence.Archive) error {
	if r.Method == http.MethodHead {
		writeContent(w, http.StatusOK, bundle.ContentType, nil)
		return nil
	}
	ctx := r.Context()
	zipBundle, err := s.Evidence.NewBundle(ctx, archive)
	if err != nil {
		return err
	}
	// Logged before the first byte, because an interrupted download also discloses footage.
	err = evidence.RecordAccess(ctx, s.Database.Queries, archive.PackageID, evidence.ActionDownloaded, getActor(ctx), s.Now())
	if err != nil {
		return err
	}
	return zipResponse{bundle: zipBundle, record: getRequestRecord(ctx)}.VisitDownloadEvidencePackageResponse(w)
}

type zipResponse struct {
	bundle *bundle.Bundle
	record *requestRecord
}

func (z zipResponse) VisitDownloadEvidencePackageResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", bundle.ContentType)
	w.Header().Set("Content-Disposition", fmt.Sprintf("attachment; filename=%q", z.bundle.FileName()))
	if z.record.err = z.bundle.WriteZIP(deadlineWriter{ResponseWriter: w, timeout: stalledTransferTimeout}); z.record.err != nil {
		// Returning would end the response normally, and the client would keep a truncated file as a success.
		panic(http.ErrAbortHandler)
	}
	return nil
}

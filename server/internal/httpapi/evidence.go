package httpapi

import (
	"context"
	"errors"

	"github.com/go-chi/chi/v5"

	"tillsight/internal/openapi"
)

// EvidenceDependencies are the services behind the evidence operations and the public page.
type EvidenceDependencies struct{}

func (s *server) mountEvidencePage(chi.Router) {}

func (s *server) ListEvidencePackages(context.Context, openapi.ListEvidencePackagesRequestObject) (openapi.ListEvidencePackagesResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (s *server) CreateEvidencePackage(context.Context, openapi.CreateEvidencePackageRequestObject) (openapi.CreateEvidencePackageResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (s *server) RevokeEvidencePackage(context.Context, openapi.RevokeEvidencePackageRequestObject) (openapi.RevokeEvidencePackageResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (s *server) DownloadEvidencePackage(context.Context, openapi.DownloadEvidencePackageRequestObject) (openapi.DownloadEvidencePackageResponseObject, error) {
	return nil, errors.ErrUnsupported
}

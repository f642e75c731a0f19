package evidence

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tillsight/internal/evidence/bundle"
	"tillsight/internal/evidence/manifest"
	"tillsight/internal/spreadsheet"
)

// NewBundleWithAccessLog prepares the ZIP for the organization's own records. Recipients never receive the log.
func (s *Service) NewBundleWithAccessLog(ctx context.Context, packageID uuid.UUID) (*bundle.Bundle, error) {
	archive, err := s.GetArchive(ctx, packageID)
	if err != nil {
		return nil, err
	}
	accessLog, err := s.encodeAccessLog(ctx, packageID)
	if err != nil {
		return nil, fmt.Errorf("export access log of evidence package %s: %w", packageID, err)
	}
	zipBundle, err := s.NewBundle(ctx, archive)
	if err != nil {
		return nil, err
	}
	zipBundle.AddDocument(manifest.NewDocument("access-log.csv", accessLog))
	return zipBundle, nil
}

func (s *Service) encodeAccessLog(ctx context.Context, packageID uuid.UUID) ([]byte, error) {
	accesses, err := s.Database.ListEvidenceAccesses(ctx, packageID)
	if err != nil {
		return nil, err
	}
	records := [][]string{{"occurred_at", "action", "user", "ip_address", "user_agent"}}
	for _, access := range accesses {
		records = append(records, []string{
			access.OccurredAt.Format(time.RFC3339),
			access.Action,
			spreadsheet.EscapeFormula(access.UserName),
			access.IPAddress,
			spreadsheet.EscapeFormula(access.UserAgent),
		})
	}
	var output bytes.Buffer
	err = spreadsheet.WriteRows(&output, records)
	return output.Bytes(), err
}

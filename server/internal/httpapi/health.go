package httpapi

import (
	"context"
	"fmt"
	"time"

	"tillsight/internal/openapi"
)

const readinessTimeout = 2 * time.Second

func (s *server) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness ignores Redis and S3, because the API keeps working without them.
func (s *server) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.Database.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("ping PostgreSQL: %w", err)
	}
	return openapi.GetReadiness200JSONResponse{Status: "ok"}, nil
}

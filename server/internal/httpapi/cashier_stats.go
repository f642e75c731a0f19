package httpapi

import (
	"context"
	"errors"

	"tillsight/internal/openapi"
)

func (s *server) ListCashierStats(context.Context, openapi.ListCashierStatsRequestObject) (openapi.ListCashierStatsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

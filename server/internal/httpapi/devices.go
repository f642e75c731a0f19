package httpapi

import (
	"context"
	"fmt"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
	"tillsight/internal/push"
)

func (s *server) PutDevice(ctx context.Context, request openapi.PutDeviceRequestObject) (openapi.PutDeviceResponseObject, error) {
	err := push.RegisterDevice(ctx, s.Database, postgres.UpsertDeviceTokenParams{
		SessionID:  getPrincipal(ctx).SessionID,
		Token:      request.Body.Token,
		Platform:   string(request.Body.Platform),
		MutedTypes: convertAlertTypes(request.Body.MutedTypes),
	})
	if err != nil {
		return nil, fmt.Errorf("register device: %w", err)
	}
	return openapi.PutDevice204Response{}, nil
}

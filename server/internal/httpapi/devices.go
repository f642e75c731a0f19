package httpapi

import (
	"context"
	"errors"

	"tillsight/internal/openapi"
)

func (s *server) PutDevice(context.Context, openapi.PutDeviceRequestObject) (openapi.PutDeviceResponseObject, error) {
	return nil, errors.ErrUnsupported
}

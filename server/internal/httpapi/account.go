package httpapi

import (
	"context"
	"fmt"

	"github.com/go-chi/chi/v5/middleware"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
)

func (s *server) SignIn(ctx context.Context, request openapi.SignInRequestObject) (openapi.SignInResponseObject, error) {
	token, user, err := s.Auth.SignIn(ctx, request.Body.Phone, request.Body.Password, middleware.GetClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.SignIn200JSONResponse{Token: token, User: convertUserProfile(*user)}, nil
}

func (s *server) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	if err := s.Database.DeleteSession(ctx, getPrincipal(ctx).SessionID); err != nil {
		return nil, fmt.Errorf("delete session: %w", err)
	}
	return openapi.SignOut204Response{}, nil
}

func (s *server) GetAccount(ctx context.Context, _ openapi.GetAccountRequestObject) (openapi.GetAccountResponseObject, error) {
	principal := getPrincipal(ctx)
	organizationName, err := s.Database.GetOrganizationName(ctx, principal.User.OrgID)
	if err != nil {
		return nil, fmt.Errorf("load organization %s: %w", principal.User.OrgID, err)
	}
	stores, err := s.Database.ListAccountStores(ctx, principal.StoreIDs)
	if err != nil {
		return nil, fmt.Errorf("list stores: %w", err)
	}
	return openapi.GetAccount200JSONResponse{
		User:         convertUserProfile(principal.User),
		Organization: openapi.Organization{ID: principal.User.OrgID, Name: organizationName},
		Stores:       convertAll(stores, s.convertStore),
		PushEnabled:  s.Config.PushGatewayURL != "",
	}, nil
}

func convertUserProfile(user postgres.UserProfile) openapi.UserProfile {
	return openapi.UserProfile{
		ID:          user.ID,
		OrgID:       user.OrgID,
		Phone:       user.Phone,
		DisplayName: user.DisplayName,
		Role:        openapi.UserProfileRole(user.Role),
		StoreIDs:    user.StoreIDs,
		Active:      user.Active,
	}
}

func (s *server) convertStore(row postgres.ListAccountStoresRow) openapi.Store {
	store := openapi.Store{
		ID:          row.ID,
		Name:        row.Name,
		Code:        row.Code,
		Timezone:    row.Timezone,
		CurrentZone: getZone(s.Now(), row.Timezone),
	}
	if row.Currency != "" {
		store.Currency = &row.Currency
	}
	return store
}

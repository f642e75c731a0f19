package httpapi

import (
	"context"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	jwtrequest "github.com/golang-jwt/jwt/v5/request"

	"tillsight/internal/auth"
)

type principalKey struct{}

// newAuthenticator returns middleware that requires a session, unless document gives the operation `security: []`.
func (s *server) newAuthenticator(document *openapi3.T) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			ctx := r.Context()
			operation := document.Paths.Value(chi.RouteContext(ctx).RoutePattern()).GetOperation(r.Method)
			if operation.Security != nil && len(*operation.Security) == 0 {
				next.ServeHTTP(w, r)
				return
			}
			principal, err := s.authenticateRequest(r)
			if err != nil {
				writeError(w, r, err)
				return
			}
			getRequestRecord(ctx).userID = principal.User.ID
			next.ServeHTTP(w, r.WithContext(context.WithValue(ctx, principalKey{}, principal)))
		})
	}
}

// authenticateRequest has a timeout of its own, because longRunningRoutes have none.
func (s *server) authenticateRequest(r *http.Request) (auth.Principal, error) {
	token, err := jwtrequest.BearerExtractor{}.ExtractToken(r)
	if err != nil {
		return auth.Principal{}, auth.ErrInvalidSession
	}
	ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
	defer cancel()
	return s.Auth.Authenticate(ctx, token)
}

// getPrincipal returns the caller of an authenticated operation.
func getPrincipal(ctx context.Context) auth.Principal {
	return ctx.Value(principalKey{}).(auth.Principal)
}

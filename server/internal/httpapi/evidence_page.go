package httpapi

import (
	"compress/gzip"
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"tillsight/internal/evidence"
	"tillsight/internal/evidence/page"
)

// maxLoggedRequestsPerMinute bounds, per IP address and replica, how fast a link's holder can grow the access log.
const maxLoggedRequestsPerMinute = 60

// mountEvidencePage adds the recipient's routes. They need no session: the token or signature is the credential.
func (s *server) mountEvidencePage(root chi.Router) {
	root.Route("/e", func(router chi.Router) {
		router.Use(
			middleware.GetHead,
			middleware.SetHeader("Content-Security-Policy", page.ContentSecurityPolicy),
			middleware.SetHeader("Referrer-Policy", "no-referrer"),
			middleware.SetHeader("X-Robots-Tag", "noindex, nofollow"),
		)
		limitRate := httprate.LimitBy(maxLoggedRequestsPerMinute, time.Minute, func(r *http.Request) (string, error) {
			return middleware.GetClientIP(r.Context()), nil
		})
		router.NotFound(newPageHandler(func(http.ResponseWriter, *http.Request) error { return evidence.ErrLinkUnavailable }))
		router.Get("/logo.png", func(w http.ResponseWriter, _ *http.Request) {
			writeContent(w, http.StatusOK, "image/png", page.LogoPNG)
		})
		router.Get("/media/{packageID}/{fileName}", newPageHandler(s.serveEvidenceMedia))
		router.With(limitRate).Get("/{token}/download", s.newLinkHandler(s.serveRecipientZIP))

		shortRoutes := router.With(limitDuration, middleware.Compress(gzip.BestSpeed, "text/html"))
		shortRoutes.Get("/{token}", s.newLinkHandler(s.serveEvidencePage))
		shortRoutes.Get("/{token}/", s.newLinkHandler(redirectToEvidencePage))
		shortRoutes.Get("/{token}/media-urls", s.newLinkHandler(s.serveMediaURLs))
		shortRoutes.With(limitRate).Post("/{token}/opens", s.newLinkHandler(s.recordOpen))
	})
}

func (s *server) serveEvidencePage(w http.ResponseWriter, r *http.Request, archive *evidence.Archive) error {
	token := chi.URLParam(r, "token")
	// URLs are relative to /e/{token}, so that they work under any host name and path prefix.
	document, err := page.RenderEvidence(archive.Manifest, page.URLs{
		Logo:       s.Config.PublicBaseURL + "/e/logo.png",
		Download:   token + "/download",
		ReportOpen: token + "/opens",
		RenewMedia: token + "/media-urls",
		Media:      s.signMediaURLs(archive),
	})
	if err != nil {
		return err
	}
	writeContent(w, http.StatusOK, page.ContentType, document)
	return nil
}

// redirectToEvidencePage removes a trailing slash, which would break the page's relative URLs.
func redirectToEvidencePage(w http.ResponseWriter, r *http.Request, _ *evidence.Archive) error {
	w.Header().Set("Location", "../"+chi.URLParam(r, "token"))
	w.WriteHeader(http.StatusFound)
	return nil
}

// recordOpen is called by the page's script, which link previews do not run.
func (s *server) recordOpen(w http.ResponseWriter, r *http.Request, archive *evidence.Archive) error {
	ctx := r.Context()
	if err := evidence.RecordAccess(ctx, s.Database.Queries, archive.PackageID, evidence.ActionOpened, getActor(ctx), s.Now()); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

// newLinkHandler calls serve only while the link in the token parameter is active.
func (s *server) newLinkHandler(serve func(http.ResponseWriter, *http.Request, *evidence.Archive) error) http.HandlerFunc {
	return newPageHandler(func(w http.ResponseWriter, r *http.Request) error {
		archive, err := s.Evidence.GetActiveArchiveByToken(r.Context(), chi.URLParam(r, "token"))
		if err != nil {
			return err
		}
		return serve(w, r, archive)
	})
}

// newPageHandler reports an error of serve as a page, because the client is a recipient's browser.
func newPageHandler(serve func(http.ResponseWriter, *http.Request) error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		switch err := serve(w, r); {
		case err == nil:
		case errors.Is(err, evidence.ErrLinkUnavailable):
			writeContent(w, http.StatusNotFound, page.ContentType, page.LinkUnavailableHTML)
		case errors.Is(err, context.Canceled):
			w.WriteHeader(statusClientClosedRequest)
		default:
			getRequestRecord(r.Context()).err = err
			writeContent(w, http.StatusServiceUnavailable, page.ContentType, page.ServerErrorHTML)
		}
	}
}

func writeContent(w http.ResponseWriter, status int, contentType string, content []byte) {
	w.Header().Set("Content-Type", contentType)
	w.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_, _ = w.Write(content)
}

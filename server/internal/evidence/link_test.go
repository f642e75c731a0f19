package evidence_test

import (
	"net/http"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillsight/internal/testutil"
)

func TestEndedLinkIsIndistinguishableFromUnknownLink(t *testing.T) {
	t.Parallel()
	for name, endLink := range map[string]func(*testing.T, *scenario){
		"revoked": func(t *testing.T, s *scenario) { s.revokePackage(t) },
		"expired": func(_ *testing.T, s *scenario) { s.Clock.Advance(time.Second) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := startScenario(t)
			linkPath := s.createLink(t)
			s.Clock.Advance(7 * 24 * time.Hour)
			videoPath := s.getVideoPath(t, linkPath)
			expected := s.recipient.Get(t, "/e/UNKNOWN").Body

			endLink(t, s)

			for _, requestPath := range []string{linkPath, linkPath + "/download", linkPath + "/media-urls", videoPath} {
				response := s.recipient.Get(t, requestPath)
				require.Equal(t, http.StatusNotFound, response.StatusCode, requestPath)
				require.Equal(t, expected, response.Body, requestPath)
			}
		})
	}
}

func TestMalformedLinkShowsUnavailablePage(t *testing.T) {
	t.Parallel()
	recipient := testutil.NewClient(t, testutil.StartServer(t).URL, "")

	for _, requestPath := range []string{"/e/UNKNOWN", "/e/", "/e/%00", "/e/%FF", "/e/a/b/c", "/e/media/x/y"} {
		response := recipient.Get(t, requestPath)

		require.Equal(t, http.StatusNotFound, response.StatusCode, requestPath)
		require.Contains(t, response.Body, "This link is no longer available.", requestPath)
	}
}

func TestLinkWithTrailingSlashOpensPage(t *testing.T) {
	t.Parallel()
	s := startScenario(t)

	response := s.recipient.Get(t, s.createLink(t)+"/")

	require.Equal(t, http.StatusOK, response.StatusCode)
	require.Contains(t, response.Body, "Download everything")
}

func TestEveryPublicResponseHasPrivacyHeaders(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	linkPath := s.createLink(t)

	for _, requestPath := range []string{linkPath, linkPath + "/download", s.getVideoPath(t, linkPath), "/e/UNKNOWN"} {
		header := s.recipient.Get(t, requestPath).Header

		require.Equal(t, "no-store", header.Get("Cache-Control"))
		require.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
		require.Equal(t, "noindex, nofollow", header.Get("X-Robots-Tag"))
		require.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'")
		require.NotRegexp(t, `unsafe-|https?:|\*`, header.Get("Content-Security-Policy"))
	}
}

func TestLogContainsNoTokenOrSignature(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	linkPath := s.createLink(t)
	s.Exec(t, "UPDATE evidence_packages SET storage_prefix = 'evidence/missing/'")

	for _, requestPath := range []string{linkPath, linkPath + "/download", linkPath + "/unknown", s.getVideoPath(t, linkPath)} {
		s.recipient.Get(t, requestPath)
		s.recipient.Send(t, http.MethodDelete, requestPath, "")
	}
	s.Stop()

	require.Contains(t, s.Logs.String(), "GET /e/{token}/download")
	require.NotContains(t, s.Logs.String(), path.Base(linkPath))
	require.NotContains(t, s.Logs.String(), "signature=")
}

func TestVideoServesByteRanges(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	videoPath := s.getVideoPath(t, s.createLink(t))
	type result struct {
		status             int
		contentRange, body string
	}
	for name, testCase := range map[string]struct {
		method, byteRange string
		expected          result
	}{
		"no range":        {http.MethodGet, "", result{http.StatusOK, "", videoContent}},
		"Safari probe":    {http.MethodGet, "bytes=0-1", result{http.StatusPartialContent, "bytes 0-1/10", "01"}},
		"suffix":          {http.MethodGet, "bytes=-3", result{http.StatusPartialContent, "bytes 7-9/10", "789"}},
		"open-ended":      {http.MethodGet, "bytes=4-", result{http.StatusPartialContent, "bytes 4-9/10", "456789"}},
		"end past size":   {http.MethodGet, "bytes=8-99", result{http.StatusPartialContent, "bytes 8-9/10", "89"}},
		"several ranges":  {http.MethodGet, "bytes=0-1,4-5", result{http.StatusOK, "", videoContent}},
		"HEAD":            {http.MethodHead, "", result{http.StatusOK, "", ""}},
		"HEAD with range": {http.MethodHead, "bytes=0-1", result{http.StatusPartialContent, "bytes 0-1/10", ""}},
		"unsatisfiable": {
			http.MethodGet, "bytes=10-",
			result{http.StatusRequestedRangeNotSatisfiable, "bytes */10", "invalid range: failed to overlap\n"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			client := testutil.NewClient(t, s.URL, "")
			client.Header.Set("Range", testCase.byteRange)

			response := client.Send(t, testCase.method, videoPath, "")

			require.Equal(t, testCase.expected, result{response.StatusCode, response.Header.Get("Content-Range"), response.Body})
		})
	}
}

func TestMediaURLLastsOneHour(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	linkPath := s.createLink(t)
	videoPath := s.getVideoPath(t, linkPath)

	s.Clock.Advance(time.Hour)
	require.Equal(t, http.StatusOK, s.recipient.Get(t, videoPath).StatusCode)

	s.Clock.Advance(time.Second)
	require.Equal(t, http.StatusNotFound, s.recipient.Get(t, videoPath).StatusCode)
	require.Equal(t, http.StatusOK, s.recipient.Get(t, s.getVideoPath(t, linkPath)).StatusCode)
}

func TestEditedMediaURLIsRefused(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	videoPath := s.getVideoPath(t, s.createLink(t))

	for original, replacement := range map[string]string{"expires=": "expires=9", ".mp4": ".jpg", "signature=": "other="} {
		response := s.recipient.Get(t, strings.Replace(videoPath, original, replacement, 1))

		require.Equal(t, http.StatusNotFound, response.StatusCode, replacement)
	}
}

package evidence_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillsight/internal/postgres"
	"tillsight/internal/testutil"
)

func TestAccessLogRecordsEachAction(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.creator.Header.Set("User-Agent", "Tillsight")
	s.recipient.Header.Set("User-Agent", "Browser \xff")
	linkPath := s.createLink(t)
	s.recipient.Send(t, http.MethodPost, linkPath+"/opens", "")
	s.recipient.Get(t, linkPath+"/download")
	s.revokePackage(t)

	actual, err := s.Database.ListEvidenceAccesses(t.Context(), s.input.ID)

	require.NoError(t, err)
	now, creatorName := s.Clock.Now(), s.creator.User.DisplayName
	require.Equal(t, []postgres.ListEvidenceAccessesRow{
		{Action: "created", OccurredAt: now, IPAddress: "127.0.0.1", UserAgent: "Tillsight", UserName: creatorName},
		{Action: "opened", OccurredAt: now, IPAddress: "127.0.0.1", UserAgent: "Browser \uFFFD"},
		{Action: "downloaded", OccurredAt: now, IPAddress: "127.0.0.1", UserAgent: "Browser \uFFFD"},
		{Action: "revoked", OccurredAt: now, IPAddress: "127.0.0.1", UserAgent: "Tillsight", UserName: creatorName},
	}, actual)
}

func TestListReportsOpensAndLastDownload(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	linkPath := s.createLink(t)
	for range 2 {
		s.Clock.Advance(time.Hour)
		s.recipient.Send(t, http.MethodPost, linkPath+"/opens", "")
		s.recipient.Get(t, linkPath+"/download")
	}

	actual := listPackages(t, s.creator)[0]

	require.Equal(t, 2, actual.OpenCount)
	require.Equal(t, s.Clock.Now(), *actual.LastDownloadedAt)
}

func TestAccessLogIgnoresPreviewsMediaAndCreatorDownloads(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	linkPath := s.createLink(t)

	for _, response := range []testutil.Response{
		s.recipient.Get(t, linkPath),
		s.recipient.Send(t, http.MethodHead, linkPath+"/download", ""),
		s.recipient.Get(t, s.getVideoPath(t, linkPath)),
		s.getOwnZIP(t, s.creator),
	} {
		require.Equal(t, http.StatusOK, response.StatusCode)
	}

	require.Zero(t, s.CountRows(t, "evidence_accesses WHERE action <> 'created'"))
}

func TestAccessLogIsAppendOnly(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.createPackage(t)

	for _, statement := range []string{
		"UPDATE evidence_accesses SET ip_address = ''",
		"DELETE FROM evidence_accesses",
		"TRUNCATE evidence_accesses CASCADE",
	} {
		_, err := s.Database.Pool.Exec(t.Context(), statement)

		require.ErrorContains(t, err, "append-only", statement)
	}
}

func TestRepeatedOpensAreRateLimited(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	linkPath := s.createLink(t)

	testutil.WaitUntil(t, "an open is refused", func() bool {
		return s.recipient.Send(t, http.MethodPost, linkPath+"/opens", "").StatusCode == http.StatusTooManyRequests
	})

	require.Equal(t, http.StatusOK, s.recipient.Get(t, linkPath).StatusCode)
}

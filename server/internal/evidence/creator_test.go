package evidence_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillsight/internal/openapi"
	"tillsight/internal/testutil"
)

func TestListPagesNewestFirst(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	olderPackage := s.createPackage(t)
	s.Clock.Advance(time.Minute)
	s.input.ID = uuid.New()
	newerPackage := s.createPackage(t)

	firstPage := testutil.DecodeOK[openapi.EvidencePackagePage](t, s.creator.Get(t, "/evidence?limit=1"))
	secondPage := testutil.DecodeOK[openapi.EvidencePackagePage](t, s.creator.Get(t, "/evidence?limit=1&cursor="+*firstPage.NextCursor))

	require.Equal(t, newerPackage.ID, firstPage.Items[0].ID)
	require.Equal(t, olderPackage.ID, secondPage.Items[0].ID)
	require.Nil(t, secondPage.NextCursor)
}

func TestPackageExpiresOnlyAfterExpiresAt(t *testing.T) {
	t.Parallel()
	s := startScenario(t)

	s.Clock.Set(s.createPackage(t).ExpiresAt)
	require.Equal(t, openapi.EvidencePackageStatusActive, listPackages(t, s.creator)[0].Status)

	s.Clock.Advance(time.Microsecond)
	require.Equal(t, openapi.EvidencePackageStatusExpired, listPackages(t, s.creator)[0].Status)
}

func TestSecondRevocationChangesNothing(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.createPackage(t)
	expectedRevokedAt := s.Clock.Now()
	s.revokePackage(t)
	s.Clock.Advance(time.Minute)

	actual := s.revokePackage(t)

	require.Equal(t, openapi.EvidencePackageStatusRevoked, actual.Status)
	require.Equal(t, &expectedRevokedAt, actual.RevokedAt)
	require.Equal(t, 1, s.CountRows(t, "evidence_accesses WHERE action = 'revoked'"))
}

func TestPackageIsHiddenWithoutOwnershipAndStoreAccess(t *testing.T) {
	t.Parallel()
	for name, getClient := range map[string]func(*testing.T, *scenario) *testutil.Client{
		"another reviewer of the store": func(t *testing.T, s *scenario) *testutil.Client { return s.SignInReviewer(t, s.store) },
		"creator removed from the store": func(t *testing.T, s *scenario) *testutil.Client {
			s.Exec(t, "UPDATE user_profiles SET store_ids = '{}'")
			return s.creator
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := startScenario(t)
			linkPath := s.createLink(t)

			client := getClient(t, s)

			require.Empty(t, listPackages(t, client))
			testutil.RequireError(t, s.getOwnZIP(t, client), http.StatusNotFound, openapi.ErrorCodeNotFound)
			testutil.RequireError(t, s.postRevocation(t, client), http.StatusNotFound, openapi.ErrorCodeNotFound)
			require.Equal(t, http.StatusOK, s.recipient.Get(t, linkPath).StatusCode)
		})
	}
}

func TestCreatorDownloadsZIPAfterRevocation(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	expected := readZIP(t, s.recipient.Get(t, s.createLink(t)+"/download"))
	s.revokePackage(t)

	actual := readZIP(t, s.getOwnZIP(t, s.creator))

	require.Equal(t, expected, actual)
}

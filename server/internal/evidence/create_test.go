package evidence_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
	"tillsight/internal/testutil"
)

func TestCreateReturnsActivePackage(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.input.Title, s.input.Note, s.input.ExpiresInDays = " Carton\r\nvoided ", new(" "), 30

	actual := s.createPackage(t)

	require.Equal(t, openapi.EvidencePackageStatusActive, actual.Status)
	require.Equal(t, "Carton voided", actual.Title)
	require.Nil(t, actual.Note)
	require.Equal(t, s.Clock.Now().AddDate(0, 0, 30), actual.ExpiresAt)
	require.Contains(t, *actual.ThumbnailURL, "/evidence/")
}

func TestEachLinkHasDistinctTokenOf26Base32Characters(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	firstPath := s.createLink(t)
	s.input.ID = uuid.New()

	secondPath := s.createLink(t)

	require.Regexp(t, `^/e/[A-Z2-7]{26,}$`, secondPath)
	require.NotEqual(t, firstPath, secondPath)
}

func TestCreateCountsLengthsInCodePoints(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.input.Title, s.input.Note = strings.Repeat("🧾", 80), new(strings.Repeat("é", 500))

	actual := s.createPackage(t)

	require.Equal(t, s.input.Title, actual.Title)
	require.Equal(t, s.input.Note, actual.Note)
}

func TestCreateNamesInvalidFieldOfDraft(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	otherClip := s.CreateClip(t, s.CreateTransaction(t, s.store).ID)
	type draft = openapi.EvidencePackageInput
	for name, testCase := range map[string]struct {
		expectedField string
		update        func(*draft)
	}{
		"short title":                 {"title", func(input *draft) { input.Title = "ab" }},
		"title padded with spaces":    {"title", func(input *draft) { input.Title = " ab " }},
		"long title":                  {"title", func(input *draft) { input.Title = strings.Repeat("a", 81) }},
		"long note":                   {"note", func(input *draft) { input.Note = new(strings.Repeat("a", 501)) }},
		"unlisted expiry":             {"expires_in_days", func(input *draft) { input.ExpiresInDays = 365 }},
		"no clips":                    {"clip_ids", func(input *draft) { input.ClipIDs = []uuid.UUID{} }},
		"repeated clip":               {"clip_ids", func(input *draft) { input.ClipIDs = []uuid.UUID{s.clip.ID, s.clip.ID} }},
		"clip of another transaction": {"clip_ids", func(input *draft) { input.ClipIDs = []uuid.UUID{otherClip.ID} }},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			input := s.input
			testCase.update(&input)

			response := s.creator.Post(t, "/evidence", input)

			testutil.RequireFieldError(t, response, testCase.expectedField)
		})
	}
}

func TestCreateReturns404ForUnassignedStore(t *testing.T) {
	t.Parallel()
	s := startScenario(t)

	response := s.SignInReviewer(t, s.CreateStore(t)).Post(t, "/evidence", s.input)

	testutil.RequireError(t, response, http.StatusNotFound, openapi.ErrorCodeNotFound)
	require.Zero(t, s.CountRows(t, "evidence_packages"))
}

func TestCreateNamesProcessingClip(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.addClip(t, func(clip *postgres.Clip) { clip.CameraLabel, clip.Status = "Entrance", "processing" })

	message := testutil.RequireError(t, s.postDraft(t), http.StatusConflict, openapi.ErrorCodeClipNotReady)

	require.Contains(t, message, "Entrance")
}

func TestCreateLeavesNothingWhenClipCannotBeCopied(t *testing.T) {
	t.Parallel()
	for name, breakObject := range map[string]func(*testing.T, *scenario, string){
		"missing video": func(t *testing.T, s *scenario, key string) { s.DeleteObject(t, key) },
		"empty video":   func(t *testing.T, s *scenario, key string) { s.PutObject(t, key, nil) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := startScenario(t)
			brokenClip := s.addClip(t, func(clip *postgres.Clip) { clip.CameraLabel = "Entrance" })
			breakObject(t, s, *brokenClip.VideoKey)

			response := s.postDraft(t)

			require.Contains(t, testutil.RequireError(t, response, http.StatusBadGateway, openapi.ErrorCodeArchiveFailed), "Entrance")
			require.Contains(t, response.Body, `"clip_id":"`+brokenClip.ID.String())
			require.Zero(t, s.CountRows(t, "evidence_packages"))
			require.Zero(t, s.countArchivedObjects(t))
		})
	}
}

func TestCreateSucceedsWithMissingThumbnail(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.DeleteObject(t, *s.clip.ThumbKey)

	actual := s.createPackage(t)

	require.Nil(t, actual.ThumbnailURL)
	require.Equal(t, videoContent, readZIP(t, s.getOwnZIP(t, s.creator))[videoFileName])
}

func TestCreateOmitsThumbnailOver2MB(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.PutObject(t, *s.clip.ThumbKey, make([]byte, 2_000_001))

	actual := s.createPackage(t)

	require.Nil(t, actual.ThumbnailURL)
	require.Equal(t, 1, s.countArchivedObjects(t))
}

func TestCreateCopiesKeyWithReservedCharacters(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.addClip(t, func(clip *postgres.Clip) { clip.VideoKey = new("store #1/14:41+01 é 100%?.mp4") })

	s.createPackage(t)

	require.Equal(t, videoContent, readZIP(t, s.getOwnZIP(t, s.creator))["02-register-overhead.mp4"])
}

func TestRetryReturnsExistingPackage(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.input.Note = new("Watch the left hand. ")
	expected := s.createPackage(t)

	actual := s.createPackage(t)

	require.Equal(t, expected, actual)
}

func TestConcurrentSubmissionsCreateOnePackage(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	responses := make([]*openapi.CreateEvidencePackageResult, 4)

	var requests errgroup.Group
	for index := range responses {
		requests.Go(func() (err error) {
			responses[index], err = s.creator.API.CreateEvidencePackageWithResponse(t.Context(), s.input)
			return err
		})
	}

	require.NoError(t, requests.Wait())
	for _, response := range responses {
		require.Equal(t, &listPackages(t, s.creator)[0], response.JSON200)
	}
	require.Equal(t, 1, s.CountRows(t, "evidence_accesses"))
	require.Equal(t, 2, s.countArchivedObjects(t))
}

func TestCreateRejectsIDOfPackageWithOtherTitle(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.createPackage(t)
	s.input.Title = "Edited title"

	testutil.RequireError(t, s.postDraft(t), http.StatusConflict, openapi.ErrorCodeIDConflict)
}

func TestCreateRejectsIDOfAnotherReviewersPackage(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.createPackage(t)

	response := s.SignInReviewer(t, s.store).Post(t, "/evidence", s.input)

	testutil.RequireError(t, response, http.StatusConflict, openapi.ErrorCodeIDConflict)
}

func TestRowInsertedBySQLIsArchivedOnFirstUse(t *testing.T) {
	t.Parallel()
	s := startScenario(t)
	s.Exec(t, `INSERT INTO evidence_packages (transaction_id, created_by, title, clip_ids, token, expires_at)
		VALUES ($1, $2, 'Imported', $3, 'imported-token', now() + interval '1 day')`,
		s.input.TransactionID, s.creator.User.ID, s.input.ClipIDs)

	files := readZIP(t, s.recipient.Get(t, "/e/imported-token/download"))

	require.Equal(t, videoContent, files[videoFileName])
}

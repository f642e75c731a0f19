package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillsight/internal/openapi"
	"tillsight/internal/testutil"
)

func TestCreateReviewMarksAlertReviewed(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	alert := server.CreateAlert(t, store)

	createReview(t, client, alert.ID)

	require.Equal(t, openapi.AlertStatusReviewed, getAlert(t, client, alert.ID).Status)
}

func TestReviewHasEveryLogEntryField(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	reviewedAt := parseTime(t, "2026-01-09T10:00:00-06:00")
	alert := server.CreateAlert(t, store, withRaisedAt(reviewedAt))

	actual := createReviewAt(t, client, alert, reviewedAt)

	require.Equal(t, openapi.Review{
		ID: actual.ID, AlertID: alert.ID, AlertType: "void", TransactionID: alert.TransactionID,
		StoreID: store.ID, StoreName: store.Name, UserID: client.User.ID, UserDisplayName: client.User.DisplayName,
		ReviewedAt: reviewedAt, ReviewedAtZone: openapi.Zone{Abbreviation: "CST", UTCOffsetMinutes: -360}, Source: "clip_watch",
	}, actual)
}

func TestDuplicateReviewReturnsExistingOne(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	original := createReview(t, client, server.CreateAlert(t, store).ID)
	server.Clock.Advance(time.Minute)

	duplicate := createReview(t, client, original.AlertID)

	require.Equal(t, original, duplicate)
}

func TestReviewedAtIsClampedBetweenRaisedAtAndNow(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	now := server.Clock.Now()
	testCases := map[string]struct{ raisedAt, reviewedAt, expected time.Time }{
		"in range":            {now.Add(-time.Hour), now.Add(-time.Minute), now.Add(-time.Minute)},
		"before raised_at":    {now.Add(-time.Hour), now.Add(-2 * time.Hour), now.Add(-time.Hour)},
		"after now":           {now.Add(-time.Hour), now.Add(time.Hour), now},
		"raised_at after now": {now.Add(time.Hour), now, now},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			alert := server.CreateAlert(t, store, withRaisedAt(testCase.raisedAt))

			require.Equal(t, testCase.expected, createReviewAt(t, client, alert, testCase.reviewedAt).ReviewedAt)
		})
	}
}

func TestReviewLogScopeSelectsOwnOrAllReviews(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	ownReview := createReview(t, client, server.CreateAlert(t, store).ID)
	server.Clock.Advance(time.Minute)
	colleagueReview := createReview(t, server.SignInReviewer(t, store), ownReview.AlertID)

	require.Equal(t, []openapi.Review{ownReview}, listReviews(t, client, "scope=mine").Items)
	require.Equal(t, []openapi.Review{colleagueReview, ownReview}, listReviews(t, client, "scope=team").Items)
}

func TestReviewLogFiltersByStoreLocalDate(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	var reviews []openapi.Review
	for _, localTime := range []string{"2026-01-06T00:00:00", "2026-01-05T23:59:59", "2026-01-05T00:00:00", "2026-01-04T23:59:59"} {
		reviewedAt := parseTime(t, localTime+"-06:00")
		reviews = append(reviews, createReviewAt(t, client, server.CreateAlert(t, store, withRaisedAt(reviewedAt)), reviewedAt))
	}

	require.Equal(t, reviews[1:3], listReviews(t, client, "from=2026-01-05&to=2026-01-05").Items)
}

func TestReviewLogPagesThroughTiedTimestamps(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	var expected []openapi.Review
	for range 4 {
		expected = append(expected, createReview(t, client, server.CreateAlert(t, store).ID))
	}

	firstPage := listReviews(t, client, "limit=2")
	lastPage := listReviews(t, client, "limit=2&cursor="+*firstPage.NextCursor)

	require.ElementsMatch(t, expected, append(firstPage.Items, lastPage.Items...))
	require.Nil(t, lastPage.NextCursor)
}

func TestReviewOutlivesDeletedTransaction(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	expected := createReview(t, client, server.CreateAlert(t, store).ID)
	expected.TransactionDeleted = true

	server.Exec(t, "DELETE FROM transactions")

	require.Equal(t, []openapi.Review{expected}, listReviews(t, client, "").Items)
}

func TestUpdatedAlertStaysReviewed(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	review := createReview(t, client, server.CreateAlert(t, store).ID)

	server.Exec(t, "UPDATE alerts SET status = 'new'")

	require.Equal(t, openapi.AlertStatusReviewed, getAlert(t, client, review.AlertID).Status)
}

func TestReinsertedAlertStaysReviewed(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	original := server.CreateAlert(t, store)
	createReview(t, client, original.ID)

	server.Exec(t, "DELETE FROM alerts")
	server.CreateAlert(t, store, func(alert *testutil.Alert) { *alert = original })

	require.Equal(t, openapi.AlertStatusReviewed, getAlert(t, client, original.ID).Status)
}

func createReviewAt(t *testing.T, client *testutil.Client, alert testutil.Alert, reviewedAt time.Time) openapi.Review {
	t.Helper()
	return testutil.DecodeOK[openapi.Review](t, client.Post(t, "/reviews", openapi.ReviewInput{AlertID: alert.ID, ReviewedAt: &reviewedAt}))
}

func listReviews(t *testing.T, client *testutil.Client, query string) openapi.ReviewPage {
	t.Helper()
	return testutil.DecodeOK[openapi.ReviewPage](t, client.Get(t, "/reviews?"+query))
}

package httpapi_test

import (
	"fmt"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillsight/internal/openapi"
	"tillsight/internal/testutil"
)

func TestStreamSendsInsertedAlert(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	events := client.OpenLiveStream(t)

	alert := server.CreateAlert(t, store, withRaisedAt(parseTime(t, "2026-01-09T10:00:00-06:00")))

	require.Equal(t, testutil.StreamMessage{ID: 1, Type: "alert_created", Data: openapi.StreamEvent{
		ID: 1, Type: "alert_created", StoreID: store.ID, TransactionID: alert.TransactionID,
		Alert: &openapi.StreamAlert{
			ID: alert.ID, Type: "void", Status: "new", AmountCents: 179,
			RaisedAt: alert.RaisedAt, RaisedAtZone: openapi.Zone{Abbreviation: "CST", UTCOffsetMinutes: -360},
		},
	}}, events.RequireEvent(t))
}

func TestStreamSendsColleagueReviewFromAnotherReplica(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	alert := server.CreateAlert(t, store)
	waitUntilOutboxIsEmpty(t, server)
	events := client.OpenLiveStream(t)

	createReview(t, server.StartReplica(t).SignInReviewer(t, store), alert.ID)

	actual := events.RequireEvent(t)
	require.Equal(t, "alert_reviewed", actual.Type)
	require.Equal(t, alert.ID, actual.Data.Alert.ID)
	require.Equal(t, openapi.AlertStatusReviewed, actual.Data.Alert.Status)
}

func TestStreamSendsClipThatBecomesReady(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	clip := server.CreateClip(t, server.CreateAlert(t, store).TransactionID, withClipStatus("processing"))
	waitUntilOutboxIsEmpty(t, server)
	events := client.OpenLiveStream(t)

	server.Exec(t, "UPDATE clips SET status = 'ready'")

	expected := openapi.StreamEvent{ID: 3, Type: "clip_updated", StoreID: store.ID, TransactionID: clip.TransactionID}
	require.Equal(t, expected, events.RequireEvent(t).Data)
}

func TestStreamCatchesUpAcrossPagesBeforeFirstHeartbeat(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	server.CreateAlertBatch(t, store, 1200)
	waitUntilOutboxIsEmpty(t, server)

	events := client.OpenStream(t, "?after_event_id=0")

	for index := range int64(1200) {
		require.Equal(t, index+1, events.RequireMessage(t).Data.ID)
	}
	require.Equal(t, testutil.StreamMessage{ID: 1200, Type: "heartbeat"}, events.RequireMessage(t))
}

func TestLastEventIDHeaderTakesPrecedenceOverQuery(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	server.CreateAlertBatch(t, store, 3)
	waitUntilOutboxIsEmpty(t, server)

	client.Header.Set("Last-Event-ID", "2")

	require.EqualValues(t, 3, client.OpenStream(t, "?after_event_id=0").RequireEvent(t).ID)
}

func TestStreamRequestsRefetchForUnknownCursorAndContinues(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)

	events := client.OpenStream(t, "?after_event_id=99")

	require.Equal(t, testutil.StreamMessage{ID: 0, Type: "refetch_required"}, events.RequireMessage(t))
	require.Equal(t, server.CreateAlert(t, store).ID, events.RequireEvent(t).Data.Alert.ID)
}

func TestStreamEndsWhenAccessEnds(t *testing.T) {
	t.Parallel()
	for name, statement := range map[string]string{
		"signed out": "DELETE FROM sessions",
		"disabled":   "UPDATE user_profiles SET active = false",
	} {
		t.Run(name, func(t *testing.T) {
			server, _, client := startWithReviewer(t, func(options *testutil.Options) {
				options.Dependencies.HeartbeatInterval = 10 * time.Millisecond
			})
			events := client.OpenLiveStream(t)

			server.Exec(t, statement)

			require.ErrorIs(t, events.ReadUntilError(), io.EOF)
		})
	}
}

func TestEleventhStreamOfUserIsRefusedUntilOneCloses(t *testing.T) {
	t.Parallel()
	_, _, client := startWithReviewer(t)
	var events *testutil.EventStream
	for range 10 {
		events = client.OpenLiveStream(t)
	}

	testutil.RequireError(t, client.Get(t, "/alerts/stream"), http.StatusTooManyRequests, "too_many_streams")

	events.Close()
	testutil.WaitUntil(t, "a stream is accepted", func() bool {
		response, err := client.API.StreamEvents(t.Context(), nil)
		require.NoError(t, err)
		defer response.Body.Close()
		return response.StatusCode == http.StatusOK
	})
}

func TestPollingFromFeedCursorReturnsOnlyLaterAlerts(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	server.CreateAlert(t, store)
	waitUntilOutboxIsEmpty(t, server)
	feed := listAlerts(t, client, "")
	lateUpload := server.CreateAlert(t, store, withRaisedAt(server.Clock.Now().Add(-12*time.Hour)))
	waitUntilOutboxIsEmpty(t, server)

	page := testutil.DecodeOK[openapi.StreamEventPage](t, client.Get(t, fmt.Sprint("/alerts/events?after_event_id=", feed.LastEventID)))

	require.Len(t, page.Items, 1)
	require.Equal(t, lateUpload.ID, page.Items[0].Alert.ID)
	require.Equal(t, page.Items[0].ID, page.LastEventID)
}

func waitUntilOutboxIsEmpty(t *testing.T, server *testutil.Server) {
	t.Helper()
	testutil.WaitUntil(t, "stream_outbox is empty", func() bool { return server.CountRows(t, "stream_outbox") == 0 })
}

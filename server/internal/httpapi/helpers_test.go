package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
	"tillsight/internal/testutil"
)

// startWithReviewer starts a server with one store, and signs in a reviewer of that store.
func startWithReviewer(t *testing.T, overrides ...func(*testutil.Options)) (*testutil.Server, testutil.Store, *testutil.Client) {
	t.Helper()
	server := testutil.StartServer(t, overrides...)
	store := server.CreateStore(t)
	return server, store, server.SignInReviewer(t, store)
}

func parseTime(t *testing.T, value string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, value)
	require.NoError(t, err)
	return instant.UTC()
}

func withRaisedAt(raisedAt time.Time) func(*testutil.Alert) {
	return func(alert *testutil.Alert) { alert.RaisedAt = raisedAt }
}

func withTimezone(timezone string) func(*testutil.Store) {
	return func(store *testutil.Store) { store.Timezone = timezone }
}

func withClipStatus(status string) func(*postgres.Clip) {
	return func(clip *postgres.Clip) { clip.Status = status }
}

func getAlert(t *testing.T, client *testutil.Client, id uuid.UUID) openapi.Alert {
	t.Helper()
	return testutil.DecodeOK[openapi.Alert](t, client.Get(t, "/alerts/"+id.String()))
}

func listAlerts(t *testing.T, client *testutil.Client, query string) openapi.AlertPage {
	t.Helper()
	return testutil.DecodeOK[openapi.AlertPage](t, client.Get(t, "/alerts?"+query))
}

func getAlertIDs(alerts []openapi.Alert) []uuid.UUID {
	var ids []uuid.UUID
	for _, alert := range alerts {
		ids = append(ids, alert.ID)
	}
	return ids
}

func listAlertIDs(t *testing.T, client *testutil.Client, query string) []uuid.UUID {
	t.Helper()
	return getAlertIDs(listAlerts(t, client, query).Items)
}

func createReview(t *testing.T, client *testutil.Client, alertID uuid.UUID) openapi.Review {
	t.Helper()
	return testutil.DecodeOK[openapi.Review](t, client.Post(t, "/reviews", openapi.ReviewInput{AlertID: alertID}))
}

func countAlerts(t *testing.T, client *testutil.Client, query string) openapi.AlertCount {
	t.Helper()
	return testutil.DecodeOK[openapi.AlertCount](t, client.Get(t, "/alerts/count?"+query))
}

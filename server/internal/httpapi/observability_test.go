package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/testutil"
)

func TestProbesNeedNoToken(t *testing.T) {
	t.Parallel()
	client := testutil.NewClient(t, testutil.StartServer(t).URL, "")

	require.Equal(t, http.StatusOK, client.Get(t, "/healthz").StatusCode)
	require.Equal(t, http.StatusOK, client.Send(t, http.MethodHead, "/healthz", "").StatusCode)
	require.Equal(t, http.StatusOK, client.Get(t, "/readyz").StatusCode)
}

func TestRequestIDInResponseIdentifiesLogLine(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)

	response := client.Get(t, "/alerts/"+server.CreateAlert(t, store).ID.String())
	server.Stop()

	require.Contains(t, server.Logs.String(), `"request_id":"`+response.Header.Get("X-Request-Id")+`","route":"GET /alerts/{id}","status":200`)
}

func TestLogContainsNoSecretOrReceiptText(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	line := server.CreateReceiptLine(t, server.CreateTransaction(t, store).ID)

	getTransaction(t, client, line.TransactionID)
	client.PostCredentials(t, "malformed phone", client.User.Password)
	client.Get(t, "/e/evidence-token")
	client.Get(t, "/e/evidence-token/unknown/path")
	server.Stop()

	for _, secret := range []string{client.Token, client.User.Password, client.User.Phone, line.Description, "evidence-token"} {
		require.NotContains(t, server.Logs.String(), secret)
	}
}

func TestUnexpectedErrorIsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	server, _, client := startWithReviewer(t)
	server.Exec(t, "DROP VIEW review_details")

	response := client.Get(t, "/reviews")
	server.Stop()

	require.Equal(t, "internal server error", testutil.RequireError(t, response, http.StatusInternalServerError, "internal_error"))
	require.Contains(t, server.Logs.String(), "review_details")
}

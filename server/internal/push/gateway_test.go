package push_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillsight/internal/push"
)

const acceptedResponse = `{"success":"ok","counts":1,"logs":[]}`

func buildFailedResponse(errorText string) string {
	return fmt.Sprintf(`{"success":"ok","counts":1,"logs":[{"type":"failed-push","token":"**vice-tok**","error":%q}]}`, errorText)
}

// fakeGateway serves one fixed response at Gorush's default path.
type fakeGateway struct {
	url           string
	client        *push.Gateway
	requestBodies chan []byte
}

func startGateway(t *testing.T, statusCode int, responseBody string) fakeGateway {
	t.Helper()
	requestBodies := make(chan []byte, 100)
	mux := http.NewServeMux()
	mux.HandleFunc("POST /api/push", func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requestBodies <- body
		writer.WriteHeader(statusCode)
		_, _ = io.WriteString(writer, responseBody)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	client, err := push.NewGateway(server.URL, "com.example.tillsight")
	require.NoError(t, err)
	return fakeGateway{url: server.URL, client: client, requestBodies: requestBodies}
}

func buildNotification(platform string) push.Notification {
	return push.Notification{
		DeviceToken:  "device-token",
		Platform:     platform,
		CurrencyCode: "USD",
		Payload:      push.Payload{AlertID: uuid.Max, Type: "void", StoreName: "Elm Street", AmountCents: 1250},
	}
}

func TestSendNotificationPostsPayloadAsObjectForIOS(t *testing.T) {
	t.Parallel()
	gateway := startGateway(t, http.StatusOK, acceptedResponse)

	require.NoError(t, gateway.client.SendNotification(t.Context(), buildNotification("ios")))

	require.JSONEq(t, `{"notifications": [{
		"tokens": ["device-token"], "platform": 1, "title": "Void · $12.50", "message": "Elm Street",
		"topic": "com.example.tillsight", "push_type": "alert", "priority": "high", "sound": "default",
		"collapse_id": "ffffffff-ffff-ffff-ffff-ffffffffffff",
		"data": {"body": {"alertId": "ffffffff-ffff-ffff-ffff-ffffffffffff", "type": "void", "storeName": "Elm Street", "amountCents": 1250}}
	}]}`, string(<-gateway.requestBodies))
}

func TestSendNotificationPostsPayloadAsJSONStringForAndroid(t *testing.T) {
	t.Parallel()
	gateway := startGateway(t, http.StatusOK, acceptedResponse)

	require.NoError(t, gateway.client.SendNotification(t.Context(), buildNotification("android")))

	require.JSONEq(t, `{"notifications": [{
		"tokens": ["device-token"], "platform": 2, "title": "Void · $12.50", "message": "Elm Street",
		"android": {"priority": "high", "notification": {"channel_id": "alerts", "tag": "ffffffff-ffff-ffff-ffff-ffffffffffff"}},
		"data": {"body": "{\"alertId\":\"ffffffff-ffff-ffff-ffff-ffffffffffff\",\"type\":\"void\",\"storeName\":\"Elm Street\",\"amountCents\":1250}"}
	}]}`, string(<-gateway.requestBodies))
}

func TestSendNotificationOmitsZeroAmountFromTitle(t *testing.T) {
	t.Parallel()
	gateway := startGateway(t, http.StatusOK, acceptedResponse)
	notification := buildNotification("ios")
	notification.Payload.Type, notification.Payload.AmountCents = "no_sale", 0

	require.NoError(t, gateway.client.SendNotification(t.Context(), notification))

	require.Contains(t, string(<-gateway.requestBodies), `"title":"No sale"`)
}

func TestSendNotificationRecognizesUnregisteredToken(t *testing.T) {
	t.Parallel()
	for _, errorText := range []string{"Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found."} {
		gateway := startGateway(t, http.StatusOK, buildFailedResponse(errorText))

		err := gateway.client.SendNotification(t.Context(), buildNotification("ios"))

		require.ErrorIs(t, err, push.ErrUnregisteredToken, errorText)
	}
}

func TestSendNotificationReportsGatewayFailure(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		statusCode    int
		responseBody  string
		expectedError string
	}{
		{http.StatusBadGateway, "", "status 502"},
		{http.StatusOK, "<html>", "decode push gateway response"},
		{http.StatusOK, `{"success":"ok","counts":0,"logs":[]}`, `platform "ios" is disabled`},
		{http.StatusOK, buildFailedResponse("BadDeviceToken"), "reported: BadDeviceToken"},
		{http.StatusOK, buildFailedResponse("Post /3/device/device-token: EOF"), "Post /3/device/[token]: EOF"},
	}
	for _, testCase := range testCases {
		gateway := startGateway(t, testCase.statusCode, testCase.responseBody)

		err := gateway.client.SendNotification(t.Context(), buildNotification("ios"))

		require.ErrorContains(t, err, testCase.expectedError)
	}
}

package main

import (
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"

	"github.com/r3labs/sse/v2"
	"github.com/stretchr/testify/require"
)

func TestFakePushGatewayRelaysThePayloadOfEitherPlatform(t *testing.T) {
	t.Parallel()
	const payload = `{"alertId":"a","type":"void","storeName":"Lakeview","amountCents":179}`
	gateway := newFakePushGateway()
	server := httptest.NewServer(wrapHandler(http.NotFoundHandler(), gateway, settings{}))
	defer server.Close()
	response, err := server.Client().Get(server.URL + "/dev/push/device-token")
	require.NoError(t, err)
	defer response.Body.Close()
	events := sse.NewEventStreamReader(response.Body, 4096)

	for _, body := range []string{payload, strconv.Quote(payload)} {
		request := `{"notifications":[{"tokens":["device-token"],"data":{"body":` + body + `}}]}`
		gateway.handlePush(httptest.NewRecorder(), httptest.NewRequest(http.MethodPost, "/", strings.NewReader(request)))

		event, err := events.ReadEvent()
		require.NoError(t, err)
		require.Contains(t, string(event), "data: "+payload)
	}
}

func TestFakeStorageKeepsObjectsAcrossARestart(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	firstStorage, err := newFakeStorage(directory)
	require.NoError(t, err)
	upload := httptest.NewRequest(http.MethodPut, "/tillsight/clips/a.mp4", strings.NewReader("video"))
	upload.Header.Set("Content-Length", "5")
	firstStorage.ServeHTTP(httptest.NewRecorder(), upload)

	secondStorage, err := newFakeStorage(directory)
	require.NoError(t, err)

	require.HTTPBodyContains(t, secondStorage.ServeHTTP, http.MethodGet, "/tillsight/clips/a.mp4", nil, "video")
}

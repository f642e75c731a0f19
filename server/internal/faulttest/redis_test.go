//go:build faults

package faulttest

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillsight/internal/openapi"
	"tillsight/internal/testutil"
)

func TestAPIWorksWhileRedisIsDown(t *testing.T) {
	cluster := startCluster(t)

	cluster.redis.Kill(t)

	client := testutil.SignIn(t, cluster.replicas[0].client.BaseURL, cluster.CreateReviewer(t, cluster.store))
	events := client.OpenLiveStream(t)
	alert, clip := cluster.createAlertWithClip(t)
	require.Equal(t, alert.ID, events.RequireEvent(t).Data.Alert.ID)
	require.Len(t, testutil.DecodeOK[openapi.AlertPage](t, client.Get(t, "/alerts")).Items, 1)
	require.Equal(t, http.StatusOK, client.Post(t, "/reviews", openapi.ReviewInput{AlertID: alert.ID}).StatusCode)
	evidencePackage := testutil.DecodeOK[openapi.EvidencePackage](t, client.PostEvidence(t, clip))
	require.Equal(t, http.StatusOK, cluster.replicas[1].client.Get(t, strings.TrimPrefix(evidencePackage.URL, testutil.ProcessPublicBaseURL)).StatusCode)
}

func TestEveryPushIsDeliveredAfterRedisReturnsEmpty(t *testing.T) {
	var requestBodies testutil.LogBuffer
	fakeGateway := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, err := io.ReadAll(r.Body)
		assert.NoError(t, err)
		fmt.Fprintf(&requestBodies, "%s\n", body)
		fmt.Fprint(w, `{"counts":1,"logs":[],"success":"ok"}`)
	}))
	t.Cleanup(fakeGateway.Close)
	cluster := startCluster(t, "PUSH_GATEWAY_URL="+fakeGateway.URL)
	registration := cluster.replicas[0].client.Send(t, http.MethodPut, "/devices", `{"token":"a","platform":"ios","muted_types":[]}`)
	require.Equal(t, http.StatusNoContent, registration.StatusCode)
	var alertIDs []uuid.UUID
	createAlerts := func() {
		for range 50 {
			alertIDs = append(alertIDs, cluster.CreateAlert(t, cluster.store).ID)
		}
	}

	createAlerts()
	cluster.redis.Kill(t)
	createAlerts()
	cluster.replicas[0].WaitForOutput(t, "job polling failed")
	startRedis(t, cluster.redisPort)

	for _, alertID := range alertIDs {
		testutil.WaitUntil(t, "the gateway receives alert "+alertID.String(), func() bool {
			return strings.Contains(requestBodies.String(), alertID.String())
		})
	}
}

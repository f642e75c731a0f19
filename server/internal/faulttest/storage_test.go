//go:build faults

package faulttest

import (
	"net/http"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillsight/internal/media"
	"tillsight/internal/openapi"
	"tillsight/internal/testutil"
)

func TestFeedAndReceiptsWorkWhileStorageIsDown(t *testing.T) {
	cluster := startCluster(t)
	alert, _ := cluster.createAlertWithClip(t)
	cluster.CreateReceiptLine(t, alert.TransactionID)

	cluster.minIO.Kill(t)

	for _, replica := range cluster.replicas {
		require.Equal(t, http.StatusOK, replica.client.Get(t, "/readyz").StatusCode)
		require.Len(t, testutil.DecodeOK[openapi.AlertPage](t, replica.client.Get(t, "/alerts")).Items, 1)
		require.Len(t, testutil.DecodeOK[openapi.Transaction](t, replica.client.Get(t, "/transactions/"+alert.TransactionID.String())).Lines, 1)
	}
}

func TestNoEvidenceLinkIsCreatedWhileStorageIsDown(t *testing.T) {
	cluster := startCluster(t)
	client := cluster.replicas[0].client
	_, clip := cluster.createAlertWithClip(t)

	cluster.minIO.Kill(t)

	testutil.RequireError(t, client.PostEvidence(t, clip), http.StatusBadGateway, "archive_failed")
	require.Empty(t, testutil.DecodeOK[openapi.EvidencePackagePage](t, client.Get(t, "/evidence")).Items)
}

func TestEvidenceDownloadReturns503WhileStorageIsFrozen(t *testing.T) {
	cluster := startCluster(t)
	client := cluster.replicas[0].client
	_, clip := cluster.createAlertWithClip(t)
	created := testutil.DecodeOK[openapi.EvidencePackage](t, client.PostEvidence(t, clip))

	require.NoError(t, cluster.minIO.Command.Process.Signal(syscall.SIGSTOP))

	testutil.RequireError(t, client.Get(t, "/evidence/"+created.ID.String()+"/download"), http.StatusServiceUnavailable, "unavailable")
}

// The S3 fake of the other packages checks neither signatures nor expiry.
func TestStorageAcceptsSignedURLForOneKeyAndOneHour(t *testing.T) {
	const key = "café 1/10:00+05 #2?100%.mp4"
	cluster := startCluster(t)
	cluster.PutObject(t, key, []byte("video"))
	client := testutil.NewClient(t, "", "")
	signURL := func(age time.Duration) string {
		signedURL, err := media.NewStorage(cluster.S3Config, func() time.Time { return time.Now().Add(-age) }).SignURL(t.Context(), key)
		require.NoError(t, err)
		return signedURL.URL
	}

	require.Equal(t, "video", client.Get(t, signURL(59*time.Minute)).Body)
	require.Equal(t, http.StatusForbidden, client.Get(t, signURL(61*time.Minute)).StatusCode)
	require.Equal(t, http.StatusForbidden, client.Get(t, strings.Replace(signURL(0), ".mp4", ".jpg", 1)).StatusCode)
}

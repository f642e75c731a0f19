package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
	"tillsight/internal/testutil"
)

func TestSignedURLsServeVideoAndThumbnail(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	alert := server.CreateAlert(t, store)
	clip := server.CreateClip(t, alert.TransactionID, func(clip *postgres.Clip) { clip.VideoKey = new("café 1/10:00+05 #2?100%.mp4") })
	server.PutClipObjects(t, clip)
	storageClient := testutil.NewClient(t, "", "")

	require.Equal(t, "video", storageClient.Get(t, getSignedURL(t, client, clip, "playback").URL).Body)
	require.Equal(t, "thumbnail", storageClient.Get(t, getSignedURL(t, client, clip, "thumbnail").URL).Body)
	require.Equal(t, "thumbnail", storageClient.Get(t, *getAlert(t, client, alert.ID).ThumbnailURL).Body)
	require.Equal(t, "thumbnail", storageClient.Get(t, *getTransaction(t, client, alert.TransactionID).Clips[0].ThumbnailURL).Body)
}

func TestPlaybackURLRenewsForOneHourAfterExpiry(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	clip := server.CreateClip(t, server.CreateTransaction(t, store).ID)
	expired := getSignedURL(t, client, clip, "playback")
	server.Clock.Advance(61 * time.Minute)

	renewed := getSignedURL(t, client, clip, "playback")

	require.NotEqual(t, expired.URL, renewed.URL)
	require.Equal(t, server.Clock.Now().Add(time.Hour), renewed.ExpiresAt)
}

func TestSignedURLUsesPublicEndpoint(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t, func(options *testutil.Options) {
		options.Config.S3.PublicEndpoint = "https://media.example.com/"
	})
	clip := server.CreateClip(t, server.CreateTransaction(t, store).ID)

	actual := getSignedURL(t, client, clip, "playback")

	require.Contains(t, actual.URL, "https://media.example.com/"+server.Config.S3.Bucket+"/"+*clip.VideoKey+"?")
}

func TestPlaybackReturns409UnlessClipIsReady(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)

	for _, status := range []string{"processing", "failed"} {
		clip := server.CreateClip(t, server.CreateTransaction(t, store).ID, withClipStatus(status))

		testutil.RequireError(t, client.Get(t, "/clips/"+clip.ID.String()+"/playback"), http.StatusConflict, "clip_not_ready")
	}
}

func TestThumbnailReturns409WithoutThumbKey(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	clip := server.CreateClip(t, server.CreateTransaction(t, store).ID, func(clip *postgres.Clip) { clip.ThumbKey = nil })

	testutil.RequireError(t, client.Get(t, "/clips/"+clip.ID.String()+"/thumbnail"), http.StatusConflict, "clip_not_ready")
}

func getSignedURL(t *testing.T, client *testutil.Client, clip postgres.Clip, resource string) openapi.SignedURL {
	t.Helper()
	return testutil.DecodeOK[openapi.SignedURL](t, client.Get(t, "/clips/"+clip.ID.String()+"/"+resource))
}

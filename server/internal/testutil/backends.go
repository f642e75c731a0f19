package testutil

import (
	"bytes"
	"cmp"
	"context"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"tillsight/internal/config"
	"tillsight/internal/media"
	"tillsight/internal/postgres"
)

// GetRedisURL returns REDIS_URL, or the URL of a fake that runs until the test ends.
func GetRedisURL(t testing.TB) string {
	t.Helper()
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		return redisURL
	}
	return "redis://" + miniredis.RunT(t).Addr()
}

// GetS3Config returns the server that the S3_* variables name, or a fake that runs until the test ends.
func GetS3Config(t testing.TB) config.S3 {
	t.Helper()
	settings := config.S3{
		Endpoint:        os.Getenv("S3_ENDPOINT"),
		Region:          cmp.Or(os.Getenv("S3_REGION"), "us-east-1"),
		AccessKeyID:     cmp.Or(os.Getenv("S3_ACCESS_KEY_ID"), "test"),
		SecretAccessKey: cmp.Or(os.Getenv("S3_SECRET_ACCESS_KEY"), "test"),
	}
	if settings.Endpoint == "" {
		fakeServer := httptest.NewServer(gofakes3.New(s3mem.New()).Server())
		t.Cleanup(fakeServer.Close)
		settings.Endpoint = fakeServer.URL
	}
	return settings
}

// Bucket is a test's own S3 bucket.
type Bucket struct {
	S3       *s3.Client
	S3Config config.S3
}

// CreateBucket creates a bucket with a random name on the server in settings.
func CreateBucket(t testing.TB, settings config.S3) *Bucket {
	t.Helper()
	settings.Bucket = "test-" + uuid.NewString()
	// The idle connections of the SDK's own HTTP client cannot be closed, and would count as leaked goroutines.
	httpClient := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(httpClient.CloseIdleConnections)
	client := s3.New(media.NewClient(settings).Options(), func(options *s3.Options) { options.HTTPClient = httpClient })
	bucket := &Bucket{S3: client, S3Config: settings}
	_, err := bucket.S3.CreateBucket(t.Context(), &s3.CreateBucketInput{Bucket: &settings.Bucket})
	require.NoError(t, err)
	return bucket
}

func (b *Bucket) deleteBucket(t testing.TB) {
	t.Helper()
	for _, key := range b.ListObjectKeys(t) {
		b.DeleteObject(t, key)
	}
	_, err := b.S3.DeleteBucket(context.WithoutCancel(t.Context()), &s3.DeleteBucketInput{Bucket: &b.S3Config.Bucket})
	require.NoError(t, err)
}

// PutClipObjects uploads the texts "video" and "thumbnail" to the keys of clip.
func (b *Bucket) PutClipObjects(t testing.TB, clip postgres.Clip) {
	t.Helper()
	b.PutObject(t, *clip.VideoKey, []byte("video"))
	b.PutObject(t, *clip.ThumbKey, []byte("thumbnail"))
}

// PutObject uploads content, as the store platform does.
func (b *Bucket) PutObject(t testing.TB, key string, content []byte) {
	t.Helper()
	_, err := b.S3.PutObject(t.Context(), &s3.PutObjectInput{Bucket: &b.S3Config.Bucket, Key: &key, Body: bytes.NewReader(content)})
	require.NoError(t, err)
}

// DeleteObject deletes the object at key.
func (b *Bucket) DeleteObject(t testing.TB, key string) {
	t.Helper()
	_, err := b.S3.DeleteObject(context.WithoutCancel(t.Context()), &s3.DeleteObjectInput{Bucket: &b.S3Config.Bucket, Key: &key})
	require.NoError(t, err)
}

// ListObjectKeys returns the first 1,000 keys of the bucket.
func (b *Bucket) ListObjectKeys(t testing.TB) []string {
	t.Helper()
	listing, err := b.S3.ListObjectsV2(context.WithoutCancel(t.Context()), &s3.ListObjectsV2Input{Bucket: &b.S3Config.Bucket})
	require.NoError(t, err)
	var keys []string
	for _, object := range listing.Contents {
		keys = append(keys, *object.Key)
	}
	return keys
}

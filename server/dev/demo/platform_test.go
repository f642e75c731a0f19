package demo

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tillsight/internal/postgres/postgrestest"
	"tillsight/internal/testutil"
)

var adminLogins = []Login{{Name: "Admin", Phone: "+13125550199", Password: "test-password", Role: "admin", Active: true}}

func newTestPlatform(t *testing.T) (*Platform, *testutil.Fixtures, *testutil.Bucket) {
	t.Helper()
	fixtures := testutil.NewFixtures(t, postgrestest.OpenDatabase(t))
	bucket := testutil.CreateBucket(t, testutil.GetS3Config(t))
	platform, err := NewPlatform(fixtures.Database, bucket.S3Config)
	require.NoError(t, err)
	return platform, fixtures, bucket
}

// The subtests share one seeded database, because seeding takes seconds.
func TestSeed(t *testing.T) {
	t.Parallel()
	platform, fixtures, bucket := newTestPlatform(t)
	now := fixtures.Clock.Now()
	require.NoError(t, platform.Seed(t.Context(), adminLogins, now))

	t.Run("writes every alert type in every store", func(t *testing.T) {
		require.Equal(t, 4*len(stores), fixtures.CountRows(t, "(SELECT DISTINCT store_id, type FROM alerts) pairs"))
	})

	t.Run("writes clips in every status", func(t *testing.T) {
		require.Equal(t, 3, fixtures.CountRows(t, "(SELECT DISTINCT status FROM clips) statuses"))
	})

	t.Run("uploads the files of every ready clip", func(t *testing.T) {
		require.Zero(t, fixtures.CountRows(t,
			"clips WHERE status = 'ready' AND NOT ARRAY[video_key, thumb_key] <@ $1", bucket.ListObjectKeys(t)))
	})

	t.Run("writes tenders that add up to the total", func(t *testing.T) {
		require.Zero(t, fixtures.CountRows(t, `transactions JOIN (
			SELECT transaction_id AS id, sum(amount_cents) AS tendered_cents FROM tenders GROUP BY 1
		) sums USING (id) WHERE tendered_cents <> total_cents`))
	})

	t.Run("adds nothing on an immediate restart", func(t *testing.T) {
		expectedCount := fixtures.CountRows(t, "transactions")

		require.NoError(t, platform.Seed(t.Context(), adminLogins, now.Add(time.Minute)))

		require.Equal(t, expectedCount, fixtures.CountRows(t, "transactions"))
	})

	t.Run("raises recent alerts after idle days", func(t *testing.T) {
		restartedAt := now.AddDate(0, 0, 3)

		require.NoError(t, platform.Seed(t.Context(), adminLogins, restartedAt))

		require.Positive(t, fixtures.CountRows(t, "alerts WHERE raised_at BETWEEN $1 AND $2", restartedAt.Add(-5*time.Minute), restartedAt))
	})
}

func TestSimulatedClipsTurnFromProcessingToReady(t *testing.T) {
	t.Parallel()
	platform, fixtures, bucket := newTestPlatform(t)
	require.NoError(t, platform.createChain(t.Context(), nil))
	flagged, err := platform.writeUntilFlagged(t.Context(), fixtures.Clock.Now())
	require.NoError(t, err)
	expectedCount := len(flagged.scene.Clips)
	require.Equal(t, expectedCount, fixtures.CountRows(t, "clips WHERE status = 'processing'"))

	require.NoError(t, platform.finalizeClips(t.Context(), flagged))

	require.Equal(t, expectedCount, fixtures.CountRows(t, "clips WHERE status = 'ready' AND video_key = ANY($1)", bucket.ListObjectKeys(t)))
}

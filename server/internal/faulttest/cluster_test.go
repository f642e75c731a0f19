//go:build faults

package faulttest

import (
	"crypto/rand"
	"regexp"
	"strconv"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/config"
	"tillsight/internal/postgres"
	"tillsight/internal/postgres/postgrestest"
	"tillsight/internal/testutil"
)

const publicBaseURL = "http://127.0.0.1"

// cluster is two replicas with a database, Redis and MinIO of their own, and one store.
type cluster struct {
	*testutil.Fixtures
	*testutil.Bucket
	store          testutil.Store
	replicas       []*replica
	databaseURL    string
	redis          *process
	redisPort      string
	minIO          *process
	minIODirectory string
}

// replica is a `tillsight serve` process, with a client that is signed in as a reviewer of the cluster's store.
type replica struct {
	*process
	client        *testutil.Client
	metricsClient *testutil.Client
}

func startCluster(t testing.TB, extraEnvironment ...string) *cluster {
	t.Helper()
	c := &cluster{databaseURL: postgrestest.CreateDatabase(t), redisPort: findFreePort(t), minIODirectory: t.TempDir()}
	c.Fixtures = testutil.NewFixtures(t, postgrestest.OpenURL(t, c.databaseURL))
	c.store = c.CreateStore(t)
	c.redis = startRedis(t, c.redisPort)
	s3Config := config.S3{Endpoint: "http://127.0.0.1:" + findFreePort(t), Region: "us-east-1", AccessKeyID: "test", SecretAccessKey: rand.Text()}
	c.minIO = startMinIO(t, s3Config, c.minIODirectory)
	c.Bucket = testutil.CreateBucket(t, s3Config)

	environment := append([]string{
		"DATABASE_URL=" + c.databaseURL,
		"PGAPPNAME=replica",
		"REDIS_URL=redis://127.0.0.1:" + c.redisPort,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"PUBLIC_BASE_URL=" + publicBaseURL,
		"SIGNING_KEY=" + rand.Text() + rand.Text(),
		"S3_ENDPOINT=" + c.S3Config.Endpoint,
		"S3_BUCKET=" + c.S3Config.Bucket,
		"S3_REGION=" + c.S3Config.Region,
		"S3_ACCESS_KEY_ID=" + c.S3Config.AccessKeyID,
		"S3_SECRET_ACCESS_KEY=" + c.S3Config.SecretAccessKey,
	}, extraEnvironment...)
	for range 2 {
		c.replicas = append(c.replicas, startReplica(t, environment, c.CreateReviewer(t, c.store)))
	}
	return c
}

// startReplica fails the test if the process reports a data race, or does not exit cleanly on SIGTERM.
func startReplica(t testing.TB, environment []string, user testutil.User) *replica {
	t.Helper()
	server := startProcess(t, environment, serverBinaryPath, "serve")
	t.Cleanup(func() {
		if !server.hasExited() {
			require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
			require.NoError(t, server.command.Wait())
		}
		require.NotContains(t, server.output.String(), "DATA RACE")
	})
	getBaseURL := func(name string) string {
		return "http://" + server.waitForOutput(t, `"server":"`+name+`","address":"([^"]+)"`)[1]
	}
	return &replica{
		process:       server,
		client:        testutil.SignIn(t, getBaseURL("api"), user),
		metricsClient: testutil.NewClient(t, getBaseURL("metrics"), ""),
	}
}

func (r *replica) getGauge(t testing.TB, name string) int {
	t.Helper()
	match := regexp.MustCompile(`(?m)^` + name + ` (\d+)$`).FindStringSubmatch(r.metricsClient.Get(t, "/metrics").Body)
	require.NotNil(t, match, "metric %s is missing", name)
	value, err := strconv.Atoi(match[1])
	require.NoError(t, err)
	return value
}

func (c *cluster) createAlertWithClip(t testing.TB) (testutil.Alert, postgres.Clip) {
	t.Helper()
	alert := c.CreateAlert(t, c.store)
	clip := c.CreateClip(t, alert.TransactionID)
	c.PutClipObjects(t, clip)
	return alert, clip
}

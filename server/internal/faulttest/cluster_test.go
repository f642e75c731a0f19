//go:build faults

package faulttest

import (
	"crypto/rand"
	"testing"

	"tillsight/internal/config"
	"tillsight/internal/postgres"
	"tillsight/internal/postgres/postgrestest"
	"tillsight/internal/testutil"
)

// cluster is two replicas with a database, Redis and MinIO of their own, and one store.
type cluster struct {
	*testutil.Fixtures
	*testutil.Bucket
	store          testutil.Store
	replicas       []*replica
	databaseURL    string
	redis          *testutil.Process
	redisPort      string
	minIO          *testutil.Process
	minIODirectory string
}

// replica is a `tillsight serve` process, with a client that is signed in as a reviewer of the cluster's store.
type replica struct {
	*testutil.ServerProcess
	client *testutil.Client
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

	environment := append(testutil.BuildServerEnvironment(c.databaseURL, "redis://127.0.0.1:"+c.redisPort, c.S3Config), extraEnvironment...)
	for range 2 {
		server := testutil.StartServerProcess(t, serverBinaryPath, environment)
		client := testutil.SignIn(t, server.URL, c.CreateReviewer(t, c.store))
		c.replicas = append(c.replicas, &replica{ServerProcess: server, client: client})
	}
	return c
}

func (c *cluster) createAlertWithClip(t testing.TB) (testutil.Alert, postgres.Clip) {
	t.Helper()
	alert := c.CreateAlert(t, c.store)
	clip := c.CreateClip(t, alert.TransactionID)
	c.PutClipObjects(t, clip)
	return alert, clip
}

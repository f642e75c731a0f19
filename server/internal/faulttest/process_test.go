//go:build faults

package faulttest

import (
	"net"
	"net/http"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/config"
	"tillsight/internal/testutil"
)

// startRedis starts an empty server, because persistence is off.
func startRedis(t testing.TB, port string) *testutil.Process {
	t.Helper()
	redis := testutil.StartProcess(t, nil, "redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", t.TempDir())
	redis.WaitForOutput(t, "Ready to accept connections")
	return redis
}

func startMinIO(t testing.TB, settings config.S3, homeDirectory string) *testutil.Process {
	t.Helper()
	minIO := testutil.StartProcess(t, []string{
		"HOME=" + homeDirectory,
		"MINIO_ROOT_USER=" + settings.AccessKeyID,
		"MINIO_ROOT_PASSWORD=" + settings.SecretAccessKey,
		"MINIO_UPDATE=off",
		"MINIO_BROWSER=off",
	}, "minio", "server", "--quiet", "--address", strings.TrimPrefix(settings.Endpoint, "http://"), filepath.Join(homeDirectory, "data"))
	testutil.WaitUntil(t, "MinIO is ready", func() bool {
		response, err := http.Get(settings.Endpoint + "/minio/health/cluster")
		if err != nil {
			return false
		}
		defer response.Body.Close()
		return response.StatusCode == http.StatusOK
	})
	return minIO
}

func findFreePort(t testing.TB) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

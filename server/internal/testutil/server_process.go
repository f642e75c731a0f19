package testutil

import (
	"crypto/rand"
	"fmt"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/config"
)

// ProcessPublicBaseURL is the prefix of the evidence links that a ServerProcess creates.
const ProcessPublicBaseURL = "http://127.0.0.1"

// ServerProcess is a `tillsight serve` process.
type ServerProcess struct {
	*Process
	URL           string
	metricsClient *Client
}

// BuildServerBinary builds the production binary in outputDirectory, and returns its path.
func BuildServerBinary(outputDirectory string, buildFlags ...string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "tillsight")
	arguments := slices.Concat([]string{"build", "-o", binaryPath}, buildFlags, []string{"tillsight/cmd/tillsight"})
	if output, err := exec.Command("go", arguments...).CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/tillsight: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// BuildServerEnvironment returns the variables that the replicas of one deployment share. Each listens on free ports.
func BuildServerEnvironment(databaseURL, redisURL string, storage config.S3) []string {
	return []string{
		"DATABASE_URL=" + databaseURL,
		"PGAPPNAME=replica",
		"REDIS_URL=" + redisURL,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"PUBLIC_BASE_URL=" + ProcessPublicBaseURL,
		"SIGNING_KEY=" + rand.Text() + rand.Text(),
		"S3_ENDPOINT=" + storage.Endpoint,
		"S3_BUCKET=" + storage.Bucket,
		"S3_REGION=" + storage.Region,
		"S3_ACCESS_KEY_ID=" + storage.AccessKeyID,
		"S3_SECRET_ACCESS_KEY=" + storage.SecretAccessKey,
	}
}

// StartServerProcess fails the test if the process reports a data race, or does not exit cleanly on SIGTERM.
func StartServerProcess(t testing.TB, binaryPath string, environment []string) *ServerProcess {
	t.Helper()
	process := StartProcess(t, environment, binaryPath, "serve")
	t.Cleanup(func() {
		if !process.hasExited() {
			require.NoError(t, process.Command.Process.Signal(syscall.SIGTERM))
			require.NoError(t, process.Command.Wait())
		}
		require.NotContains(t, process.output.String(), "DATA RACE")
	})
	getBaseURL := func(name string) string {
		return "http://" + process.WaitForOutput(t, `"server":"`+name+`","address":"([^"]+)"`)[1]
	}
	return &ServerProcess{Process: process, URL: getBaseURL("api"), metricsClient: NewClient(t, getBaseURL("metrics"), "")}
}

// GetGauge returns the value of a metric that has no labels.
func (s *ServerProcess) GetGauge(t testing.TB, name string) int {
	t.Helper()
	match := regexp.MustCompile(`(?m)^` + name + ` (\S+)$`).FindStringSubmatch(s.metricsClient.Get(t, "/metrics").Body)
	require.NotNil(t, match, "metric %s is missing", name)
	value, err := strconv.ParseFloat(match[1], 64)
	require.NoError(t, err)
	return int(value)
}

//go:build faults

package faulttest

import (
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/config"
	"tillsight/internal/testutil"
)

// process is a child process that is killed when the test ends.
type process struct {
	command *exec.Cmd
	output  *testutil.LogBuffer
}

// startProcess passes on none of the test's own environment, except the variables that locate PostgreSQL.
func startProcess(t testing.TB, environment []string, name string, arguments ...string) *process {
	t.Helper()
	p := &process{command: exec.Command(name, arguments...), output: testutil.NewLogBuffer(t)}
	p.command.Stdout, p.command.Stderr = p.output, p.output
	for _, assignment := range os.Environ() {
		if strings.HasPrefix(assignment, "PG") || strings.HasPrefix(assignment, "HOME=") {
			p.command.Env = append(p.command.Env, assignment)
		}
	}
	p.command.Env = append(p.command.Env, environment...)
	require.NoError(t, p.command.Start())
	t.Cleanup(func() { p.kill(t) })
	return p
}

func (p *process) hasExited() bool {
	return p.command.ProcessState != nil
}

func (p *process) kill(t testing.TB) {
	t.Helper()
	if !p.hasExited() {
		require.NoError(t, p.command.Process.Kill())
		require.EqualError(t, p.command.Wait(), "signal: killed")
	}
}

// waitForOutput returns the submatches of pattern.
func (p *process) waitForOutput(t testing.TB, pattern string) []string {
	t.Helper()
	expression := regexp.MustCompile(pattern)
	testutil.WaitUntil(t, p.command.Path+" prints "+pattern, func() bool { return expression.MatchString(p.output.String()) })
	return expression.FindStringSubmatch(p.output.String())
}

// startRedis starts an empty server, because persistence is off.
func startRedis(t testing.TB, port string) *process {
	t.Helper()
	redis := startProcess(t, nil, "redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", t.TempDir())
	redis.waitForOutput(t, "Ready to accept connections")
	return redis
}

func startMinIO(t testing.TB, settings config.S3, homeDirectory string) *process {
	t.Helper()
	minIO := startProcess(t, []string{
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

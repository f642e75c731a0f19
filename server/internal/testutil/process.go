package testutil

import (
	"os"
	"os/exec"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// Process is a child process that is killed when the test ends.
type Process struct {
	Command *exec.Cmd
	output  *LogBuffer
}

// StartProcess passes on none of the test's own environment, except the variables that locate PostgreSQL.
func StartProcess(t testing.TB, environment []string, name string, arguments ...string) *Process {
	t.Helper()
	p := &Process{Command: exec.Command(name, arguments...), output: NewLogBuffer(t)}
	p.Command.Stdout, p.Command.Stderr = p.output, p.output
	for _, assignment := range os.Environ() {
		if strings.HasPrefix(assignment, "PG") || strings.HasPrefix(assignment, "HOME=") {
			p.Command.Env = append(p.Command.Env, assignment)
		}
	}
	p.Command.Env = append(p.Command.Env, environment...)
	require.NoError(t, p.Command.Start())
	t.Cleanup(func() { p.Kill(t) })
	return p
}

// Kill does nothing if the process has exited.
func (p *Process) Kill(t testing.TB) {
	t.Helper()
	if !p.hasExited() {
		require.NoError(t, p.Command.Process.Kill())
		require.EqualError(t, p.Command.Wait(), "signal: killed")
	}
}

// WaitForOutput returns the submatches of pattern.
func (p *Process) WaitForOutput(t testing.TB, pattern string) []string {
	t.Helper()
	expression := regexp.MustCompile(pattern)
	WaitUntil(t, p.Command.Path+" prints "+pattern, func() bool { return expression.MatchString(p.output.String()) })
	return expression.FindStringSubmatch(p.output.String())
}

func (p *Process) hasExited() bool {
	return p.Command.ProcessState != nil
}

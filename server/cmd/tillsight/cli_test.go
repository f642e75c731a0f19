package main

import (
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/postgres/postgrestest"
)

// testCLI runs commands in this process, on a database that holds one organization.
type testCLI struct {
	environment environment
	stdin       string
	orgID       string
}

type commandResult struct {
	stdout string
	stderr string
	err    error
}

func startCLI(t *testing.T) testCLI {
	t.Helper()
	return newTestCLI(postgrestest.CreateDatabase(t)).withNewOrganization(t)
}

func newTestCLI(databaseURL string) testCLI {
	return testCLI{environment: environment{"DATABASE_URL=" + databaseURL}}
}

func (c testCLI) withNewOrganization(t *testing.T) testCLI {
	t.Helper()
	c.orgID = c.mustRun(t, "organizations", "create", "--name", "Prairie Fuel")
	return c
}

func (c testCLI) withStdin(stdin string) testCLI {
	c.stdin = stdin
	return c
}

func (c testCLI) run(t *testing.T, args ...string) commandResult {
	t.Helper()
	var stdout, stderr strings.Builder
	root := newRootCommand(c.environment)
	root.SetArgs(args)
	root.SetIn(strings.NewReader(c.stdin))
	root.SetOut(&stdout)
	root.SetErr(&stderr)
	err := root.ExecuteContext(t.Context())
	return commandResult{stdout: strings.TrimSpace(stdout.String()), stderr: stderr.String(), err: err}
}

// mustRun returns the standard output of a command that has to succeed.
func (c testCLI) mustRun(t *testing.T, args ...string) string {
	t.Helper()
	result := c.run(t, args...)
	require.NoError(t, result.err)
	return result.stdout
}

// listRows returns the rows that `tillsight <resource> list` prints below its header.
func (c testCLI) listRows(t *testing.T, resource string) []string {
	t.Helper()
	return splitRows(c.mustRun(t, resource, "list", "--org", c.orgID))[1:]
}

var (
	columnGapPattern  = regexp.MustCompile(` {2,}`)
	trailingIDPattern = regexp.MustCompile(`(?m) +[0-9a-f-]{36}$`)
)

// splitRows returns the lines of a table, with "|" between the cells and without a trailing id.
func splitRows(table string) []string {
	return strings.Split(columnGapPattern.ReplaceAllString(trailingIDPattern.ReplaceAllString(table, ""), "|"), "\n")
}

func writeFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "input.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestCommandRefusesUnmigratedDatabase(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(postgrestest.CreateEmptyDatabase(t))

	require.ErrorContains(t, cli.run(t, "organizations", "list").err, "run `tillsight migrate`")
}

func TestMigratePreparesEmptyDatabase(t *testing.T) {
	t.Parallel()
	cli := newTestCLI(postgrestest.CreateEmptyDatabase(t))

	cli.mustRun(t, "migrate")

	require.NoError(t, cli.run(t, "organizations", "list").err)
}

func TestCommandNamesMissingDatabaseURL(t *testing.T) {
	t.Parallel()
	require.ErrorContains(t, testCLI{}.run(t, "migrate").err, "DATABASE_URL is not set")
}

func TestServeNamesMissingVariables(t *testing.T) {
	t.Parallel()

	result := testCLI{}.run(t, "serve")

	require.ErrorContains(t, result.err, "REDIS_URL")
	require.ErrorContains(t, result.err, "SIGNING_KEY")
}

func TestCommandNamesMissingArgument(t *testing.T) {
	t.Parallel()
	require.ErrorContains(t, testCLI{}.run(t, "users", "disable").err, "usage: tillsight users disable PHONE_OR_ID")
}

func TestUnknownSubcommandFails(t *testing.T) {
	t.Parallel()
	require.ErrorContains(t, testCLI{}.run(t, "users", "delete").err, `unknown command "delete"`)
}

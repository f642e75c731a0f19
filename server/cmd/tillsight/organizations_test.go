package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func (c testCLI) updateOrganization(t *testing.T, flag, value string) commandResult {
	t.Helper()
	return c.run(t, "organizations", "update", "--org", c.orgID, flag, value)
}

func TestUpdateOrganizationKeepsOmittedField(t *testing.T) {
	t.Parallel()
	cli := startCLI(t)

	require.NoError(t, cli.updateOrganization(t, "--records-email", "Records <records@example.com>").err)
	require.NoError(t, cli.updateOrganization(t, "--name", "Lakeside Markets").err)

	require.Contains(t, splitRows(cli.mustRun(t, "organizations", "list")), cli.orgID+"|Lakeside Markets|records@example.com")
}

func TestUpdateOrganizationRemovesRecordsEmail(t *testing.T) {
	t.Parallel()
	cli := startCLI(t)
	require.NoError(t, cli.updateOrganization(t, "--records-email", "records@example.com").err)

	require.NoError(t, cli.updateOrganization(t, "--records-email", "").err)

	require.NotContains(t, cli.mustRun(t, "organizations", "list"), "records@example.com")
}

func TestUpdateOrganizationRefusesInvalidRecordsEmail(t *testing.T) {
	t.Parallel()

	result := startCLI(t).updateOrganization(t, "--records-email", "a@example.com, b@example.com")

	require.ErrorContains(t, result.err, "is not one email address")
}

func TestCommandsRefuseUnknownOrganization(t *testing.T) {
	t.Parallel()
	cli := startCLI(t)
	cli.orgID = uuid.NewString()

	require.ErrorContains(t, cli.updateOrganization(t, "--name", "Lakeside Markets").err, "no organization has id "+cli.orgID)
	for _, resource := range []string{"stores", "users", "evidence"} {
		require.ErrorContains(t, cli.run(t, resource, "list", "--org", cli.orgID).err, "no organization has id "+cli.orgID, resource)
	}
}

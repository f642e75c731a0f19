package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/postgres"
	"tillsight/internal/postgres/postgrestest"
)

func TestMigrateIsIdempotent(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateEmptyDatabase(t)

	require.NoError(t, postgres.Migrate(databaseURL))
	require.NoError(t, postgres.Migrate(databaseURL))

	require.NoError(t, postgrestest.OpenURL(t, databaseURL).CheckSchema(t.Context()))
}

func TestCheckSchemaRejectsEmptyDatabase(t *testing.T) {
	t.Parallel()
	database := postgrestest.OpenURL(t, postgrestest.CreateEmptyDatabase(t))

	require.ErrorContains(t, database.CheckSchema(t.Context()), "run `tillsight migrate`")
}

func TestCheckSchemaRejectsOlderVersion(t *testing.T) {
	t.Parallel()

	require.ErrorContains(t, checkSchemaAfterUpdate(t, "version = 1"), "schema version 1 is behind")
}

func TestCheckSchemaRejectsFailedMigration(t *testing.T) {
	t.Parallel()

	require.ErrorContains(t, checkSchemaAfterUpdate(t, "dirty = true"), "dirty")
}

func TestCheckSchemaAcceptsNewerVersion(t *testing.T) {
	t.Parallel()

	require.NoError(t, checkSchemaAfterUpdate(t, "version = version + 1"))
}

func checkSchemaAfterUpdate(t *testing.T, assignment string) error {
	t.Helper()
	database := postgrestest.OpenDatabase(t)
	_, err := database.Pool.Exec(t.Context(), "UPDATE schema_migrations SET "+assignment)
	require.NoError(t, err)
	return database.CheckSchema(t.Context())
}

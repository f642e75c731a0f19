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

func TestMigrateSucceedsOnceCauseOfFailureIsRemoved(t *testing.T) {
	t.Parallel()
	for name, conflictingTable := range map[string]string{"first migration": "sessions", "later migration": "reviews"} {
		t.Run(name, func(t *testing.T) {
			databaseURL := postgrestest.CreateEmptyDatabase(t)
			database := postgrestest.OpenURL(t, databaseURL)
			execStatement(t, database, "CREATE TABLE "+conflictingTable+" ()")
			require.ErrorContains(t, postgres.Migrate(databaseURL), `rolled back: ERROR: relation "`+conflictingTable+`" already exists`)

			execStatement(t, database, "DROP TABLE "+conflictingTable)

			require.NoError(t, postgres.Migrate(databaseURL))
			require.NoError(t, database.CheckSchema(t.Context()))
		})
	}
}

func TestMigrateAcceptsNewerVersion(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	execStatement(t, postgrestest.OpenURL(t, databaseURL), "UPDATE schema_migrations SET version = version + 1")

	require.NoError(t, postgres.Migrate(databaseURL))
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
	execStatement(t, database, "UPDATE schema_migrations SET "+assignment)
	return database.CheckSchema(t.Context())
}

func execStatement(t *testing.T, database *postgres.Database, statement string) {
	t.Helper()
	_, err := database.Pool.Exec(t.Context(), statement)
	require.NoError(t, err)
}

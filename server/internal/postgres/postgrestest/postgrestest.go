// Package postgrestest gives each test a database of its own on the PostgreSQL server at DATABASE_URL.
// Without that variable it uses the local server, as psql finds it.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"tillsight/internal/postgres"
)

// poolSize keeps parallel tests under PostgreSQL's default limit of 100 connections.
const poolSize = "4"

// OpenDatabase returns a pool on a new, migrated database.
func OpenDatabase(t testing.TB) *postgres.Database {
	t.Helper()
	return OpenURL(t, CreateDatabase(t))
}

// OpenURL returns a pool on databaseURL that is closed when the test ends.
func OpenURL(t testing.TB, databaseURL string) *postgres.Database {
	t.Helper()
	database, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(database.Close)
	return database
}

// CreateDatabase returns the URL of a new, migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := getTemplateName()
	require.NoError(t, err)
	return cloneDatabase(t, templateName)
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, "template0")
}

// ExecOnServer runs statement outside any test's database. It also works in a cleanup function.
func ExecOnServer(t testing.TB, statement string) {
	t.Helper()
	ctx := context.WithoutCancel(t.Context())
	connection, err := connectToServer(ctx)
	require.NoError(t, err)
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}

func cloneDatabase(t testing.TB, templateName string) string {
	t.Helper()
	name := "tillsight_test_" + strings.ToLower(rand.Text())
	databaseURL, err := BuildDatabaseURL(name)
	require.NoError(t, err)
	ExecOnServer(t, "CREATE DATABASE "+name+" TEMPLATE "+templateName)
	t.Cleanup(func() { ExecOnServer(t, "DROP DATABASE "+name+" WITH (FORCE)") })
	return databaseURL
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres")
}

func connectToServer(ctx context.Context) (*pgx.Conn, error) {
	poolConfig, err := pgxpool.ParseConfig(getServerURL())
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return nil, fmt.Errorf("start PostgreSQL, or set DATABASE_URL to a role that can create databases: %w", err)
	}
	return connection, nil
}

// BuildDatabaseURL returns the URL of the database called name on the test server.
func BuildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(getServerURL())
	if err != nil || databaseURL.Scheme == "" {
		return "", errors.New("DATABASE_URL must be a postgres:// URL")
	}
	query := databaseURL.Query()
	query.Del("dbname")
	query.Set("pool_max_conns", poolSize)
	databaseURL.Path = "/" + name
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String(), nil
}

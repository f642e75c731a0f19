package stream_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillsight/internal/postgres/postgrestest"
	"tillsight/internal/stream"
	"tillsight/internal/testutil"
)

func TestAlertThatCommitsLateIsNumberedAfterCursor(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)
	transaction := fixture.CreateTransaction(t, fixture.store)
	slowWriter, err := fixture.Database.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = slowWriter.Exec(t.Context(), `INSERT INTO alerts (transaction_id, store_id, type, raised_at, amount_cents)
		VALUES ($1, $2, 'void', now(), 179)`, transaction.ID, fixture.store.ID)
	require.NoError(t, err)
	fixture.CreateAlert(t, fixture.store)
	cursor := fixture.readPage(t, 0).LastEventID

	require.NoError(t, slowWriter.Commit(t.Context()))

	page := fixture.readPage(t, cursor)
	require.Len(t, page.Events, 1)
	require.Equal(t, transaction.ID, page.Events[0].TransactionID)
}

func TestReadPageStopsAt500Events(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)
	fixture.CreateAlertBatch(t, fixture.store, 501)

	firstPage := fixture.readPage(t, 0)
	lastPage := fixture.readPage(t, firstPage.LastEventID)

	require.Len(t, firstPage.Events, 500)
	require.True(t, firstPage.HasMore)
	require.Len(t, lastPage.Events, 1)
	require.False(t, lastPage.HasMore)
}

func TestReadPageAdvancesCursorPastOtherStores(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)
	fixture.CreateAlertBatch(t, fixture.CreateStore(t), 3)

	require.Equal(t, stream.Page{Events: []stream.Event{}, LastEventID: 3}, fixture.readPage(t, 0))
}

func TestReadPageOmitsDeletedAlert(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)
	fixture.CreateAlert(t, fixture.store)
	require.Len(t, fixture.readPage(t, 0).Events, 1)

	fixture.Exec(t, "DELETE FROM transactions")

	require.Empty(t, fixture.readPage(t, 0).Events)
}

func TestClipOfUnflaggedTransactionCreatesNoEvent(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)

	fixture.CreateClip(t, fixture.CreateTransaction(t, fixture.store).ID)

	require.Empty(t, fixture.readPage(t, 0).Events)
}

func TestUpdateThatChangesNothingCreatesNoEvent(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)
	fixture.CreateClip(t, fixture.CreateAlert(t, fixture.store).TransactionID)
	cursor := fixture.readPage(t, 0).LastEventID

	fixture.Exec(t, "UPDATE clips SET status = status; UPDATE alerts SET status = status")

	require.Empty(t, fixture.readPage(t, cursor).Events)
}

func TestCursorBeforePrunedEventRequiresRefetch(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)
	for range 2 {
		fixture.CreateAlertBatch(t, fixture.store, 2)
		require.NoError(t, fixture.log.DrainOutbox(t.Context()))
		fixture.Clock.Advance(24 * time.Hour)
	}

	require.NoError(t, fixture.log.DeleteExpired(t.Context()))

	require.Equal(t, stream.Page{LastEventID: 4, RefetchRequired: true}, fixture.readPage(t, 1))
	require.Len(t, fixture.readPage(t, 2).Events, 2)
}

func TestNumberingContinuesAfterEveryEventHasExpired(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)
	fixture.CreateAlertBatch(t, fixture.store, 2)
	cursor := fixture.readPage(t, 0).LastEventID
	fixture.Clock.Advance(48 * time.Hour)
	require.NoError(t, fixture.log.DeleteExpired(t.Context()))

	fixture.CreateAlert(t, fixture.store)

	require.Len(t, fixture.readPage(t, cursor).Events, 1)
}

type logFixture struct {
	*testutil.Fixtures
	log   *stream.Log
	store testutil.Store
}

func newLogFixture(t *testing.T) logFixture {
	t.Helper()
	fixtures := testutil.NewFixtures(t, postgrestest.OpenDatabase(t))
	return logFixture{Fixtures: fixtures, log: stream.NewLog(fixtures.Database, fixtures.Clock.Now), store: fixtures.CreateStore(t)}
}

// readPage drains the outbox first.
func (f logFixture) readPage(t *testing.T, afterEventID int64) stream.Page {
	t.Helper()
	require.NoError(t, f.log.DrainOutbox(t.Context()))
	page, err := f.log.ReadPage(t.Context(), afterEventID, []uuid.UUID{f.store.ID})
	require.NoError(t, err)
	return page
}

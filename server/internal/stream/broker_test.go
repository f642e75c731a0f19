package stream_test

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillsight/internal/stream"
	"tillsight/internal/testutil"
)

func TestLiveEventsOfOtherStoresAreNotSent(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)
	client := connectClient(t, startBroker(t, fixture, time.Hour), fixture.store)

	fixture.CreateAlert(t, fixture.CreateStore(t))
	alert := fixture.CreateAlert(t, fixture.store)

	require.Equal(t, &alert.ID, client.receiveMessage(t).Event.AlertID)
}

func TestStalledClientDelaysNoOtherAndLosesNoEvent(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)
	broker := startBroker(t, fixture, time.Hour)
	activeClient, stalledClient := connectClient(t, broker, fixture.store), connectClient(t, broker, fixture.store)

	fixture.CreateAlertBatch(t, fixture.store, 2000)

	for _, client := range []*fakeClient{activeClient, stalledClient} {
		for index := range int64(2000) {
			require.Equal(t, index+1, client.receiveEvent(t).ID)
		}
	}
}

func TestReassignmentAppliesAtHeartbeat(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)
	newStore := fixture.CreateStore(t)
	client := connectClient(t, startBroker(t, fixture, 10*time.Millisecond), fixture.store)

	client.storeID.Store(&newStore.ID)
	// The first heartbeat may have been waiting since before the reassignment.
	for range 2 {
		require.Equal(t, stream.TypeHeartbeat, client.receiveMessage(t).Type)
	}
	fixture.CreateAlert(t, fixture.store)
	alert := fixture.CreateAlert(t, newStore)

	require.Equal(t, &alert.ID, client.receiveEvent(t).AlertID)
}

func TestClientRefetchesAndContinuesAfterDatabaseRestore(t *testing.T) {
	t.Parallel()
	fixture := newLogFixture(t)
	client := connectClient(t, startBroker(t, fixture, time.Hour), fixture.store)
	fixture.CreateAlert(t, fixture.store)
	client.receiveEvent(t)

	fixture.Exec(t, "DELETE FROM stream_events")

	require.Equal(t, stream.TypeRefetchRequired, client.receiveMessage(t).Type)
	require.Equal(t, fixture.CreateAlert(t, fixture.store).ID, *client.receiveEvent(t).AlertID)
}

func startBroker(t *testing.T, fixture logFixture, heartbeatInterval time.Duration) *stream.Broker {
	t.Helper()
	broker, err := stream.NewBroker(t.Context(), fixture.log, slog.New(slog.NewTextHandler(t.Output(), nil)), heartbeatInterval)
	require.NoError(t, err)
	runInBackground(t, func() { broker.Run(t.Context()) })
	return broker
}

// fakeClient blocks its connection until the test receives each message.
type fakeClient struct {
	storeID  atomic.Pointer[uuid.UUID]
	messages chan stream.Message
}

// connectClient returns once the broker forwards live events.
func connectClient(t *testing.T, broker *stream.Broker, store testutil.Store) *fakeClient {
	t.Helper()
	client := &fakeClient{messages: make(chan stream.Message)}
	client.storeID.Store(&store.ID)
	connection := &stream.Connection{
		LoadStoreIDs: func(context.Context) ([]uuid.UUID, error) { return []uuid.UUID{*client.storeID.Load()}, nil },
		Send: func(message stream.Message) {
			select {
			case client.messages <- message:
			case <-t.Context().Done():
			}
		},
	}
	runInBackground(t, func() { assert.NoError(t, broker.Serve(context.WithoutCancel(t.Context()), connection)) })
	require.Equal(t, stream.TypeHeartbeat, client.receiveMessage(t).Type)
	return client
}

func (c *fakeClient) receiveMessage(t *testing.T) stream.Message {
	t.Helper()
	return c.receiveFirstMatch(t, func(stream.Message) bool { return true })
}

func (c *fakeClient) receiveEvent(t *testing.T) *stream.Event {
	t.Helper()
	return c.receiveFirstMatch(t, func(message stream.Message) bool { return message.Event != nil }).Event
}

func (c *fakeClient) receiveFirstMatch(t *testing.T, isMatch func(stream.Message) bool) stream.Message {
	t.Helper()
	timeout := time.After(testutil.WaitTimeout)
	for {
		select {
		case message := <-c.messages:
			if isMatch(message) {
				return message
			}
		case <-timeout:
			t.Fatalf("no matching message within %s", testutil.WaitTimeout)
		}
	}
}

// runInBackground waits for run to return when the test ends.
func runInBackground(t *testing.T, run func()) {
	t.Helper()
	var group sync.WaitGroup
	group.Go(run)
	t.Cleanup(group.Wait)
}

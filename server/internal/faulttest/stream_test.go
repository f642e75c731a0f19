//go:build faults

package faulttest

import (
	"fmt"
	"maps"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tillsight/internal/postgres/postgrestest"
	"tillsight/internal/testutil"
)

func TestReconnectingClientReceivesEveryAlertAfterReplicaIsKilled(t *testing.T) {
	cluster := startCluster(t)
	events := cluster.replicas[0].client.OpenLiveStream(t)
	receivedIDs := map[uuid.UUID]bool{}
	var lastEventID int64
	receiveAlerts := func(totalCount int) {
		for len(receivedIDs) < totalCount {
			message := events.RequireEvent(t)
			require.False(t, receivedIDs[message.Data.Alert.ID], "event %d is a duplicate", message.ID)
			receivedIDs[message.Data.Alert.ID], lastEventID = true, message.ID
		}
	}
	stopWriters := startAlertWriters(t, cluster, 16)

	receiveAlerts(1000)
	cluster.replicas[0].Kill(t)
	events = cluster.replicas[1].client.OpenStream(t, fmt.Sprint("?after_event_id=", lastEventID))
	receiveAlerts(3000)
	stopWriters()

	alertCount := cluster.CountRows(t, "alerts")
	receiveAlerts(alertCount)
	require.Equal(t, alertCount, cluster.CountRows(t, "alerts WHERE id = ANY($1)", slices.Collect(maps.Keys(receivedIDs))))
	t.Logf("received %d alerts", alertCount)
}

func TestStalledReaderIsDisconnectedWhileOtherReceivesEveryEvent(t *testing.T) {
	cluster := startCluster(t)
	replica := cluster.replicas[0]
	stalledResponse, err := replica.client.API.StreamEvents(t.Context(), nil)
	require.NoError(t, err)
	defer stalledResponse.Body.Close()
	activeEvents := replica.client.OpenLiveStream(t)

	// The server's write blocks only once the events have filled the socket buffers, which hold a few megabytes.
	for alertCount := 0; replica.GetGauge(t, "tillsight_open_streams") == 2; alertCount += 500 {
		require.Less(t, alertCount, 1_000_000, "the stalled stream is still open")
		cluster.CreateAlertBatch(t, cluster.store, 500)
		for range 500 {
			require.Equal(t, "alert_created", activeEvents.RequireEvent(t).Type)
		}
	}

	require.Equal(t, cluster.CreateAlert(t, cluster.store).ID, activeEvents.RequireEvent(t).Data.Alert.ID)
}

func TestClosedStreamsLeaveNoGoroutines(t *testing.T) {
	const maxUnrelatedGoroutineCount = 10
	cluster := startCluster(t)
	replica := cluster.replicas[0]
	initialCount := replica.GetGauge(t, "go_goroutines")

	for range 20 {
		client := testutil.SignIn(t, replica.client.BaseURL, cluster.CreateReviewer(t, cluster.store))
		for range 10 {
			events := client.OpenStream(t, "?after_event_id=0")
			cluster.CreateAlert(t, cluster.store)
			events.Close()
		}
	}

	testutil.WaitUntil(t, "the goroutines of 200 streams have ended", func() bool {
		return replica.GetGauge(t, "go_goroutines") <= initialCount+maxUnrelatedGoroutineCount
	})
}

// startAlertWriters inserts alerts on writerCount connections until stop is called.
func startAlertWriters(t *testing.T, cluster *cluster, writerCount int) (stop func()) {
	t.Helper()
	var isStopped atomic.Bool
	var writers errgroup.Group
	for range writerCount {
		pool := postgrestest.OpenURL(t, cluster.databaseURL).Pool
		transactionID := cluster.CreateTransaction(t, cluster.store).ID
		writers.Go(func() (err error) {
			for err == nil && !isStopped.Load() {
				// The random pause before the commit makes commit order differ from insertion order.
				_, err = pool.Exec(t.Context(), `INSERT INTO alerts (transaction_id, store_id, type, raised_at, amount_cents)
					VALUES ($1, $2, 'void', now(), 179); SELECT pg_sleep(random() * 0.04)`,
					pgx.QueryExecModeSimpleProtocol, transactionID, cluster.store.ID)
			}
			return err
		})
	}
	return func() {
		isStopped.Store(true)
		require.NoError(t, writers.Wait())
	}
}

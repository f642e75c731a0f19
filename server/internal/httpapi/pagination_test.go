package httpapi_test

import (
	"bytes"
	"cmp"
	"fmt"
	"math/rand/v2"
	"net/url"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillsight/internal/storetime"
	"tillsight/internal/testutil"
)

func TestPagingReturnsEachMatchingAlertExactlyOnce(t *testing.T) {
	t.Parallel()
	for seed := range byte(3) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			model := newFeedModel(t, seed)
			for range 25 {
				filter := model.generateFilter()
				idsBeforePaging := model.listMatchingIDs(filter)

				actual := model.readAllPagesWhileInserting(t, filter)

				// An alert that was inserted during paging is returned only if it sorts after the cursor.
				expected := slices.DeleteFunc(model.listMatchingIDs(filter), func(id uuid.UUID) bool {
					return !slices.Contains(idsBeforePaging, id) && !slices.Contains(actual, id)
				})
				require.Equal(t, expected, actual, filter.query.Encode())
			}
		})
	}
}

func TestCountAlertsAppliesSameFiltersAsFeed(t *testing.T) {
	t.Parallel()
	model := newFeedModel(t, 0)

	for range 100 {
		filter := model.generateFilter()

		actual := countAlerts(t, model.client, filter.query.Encode())

		require.Len(t, model.listMatchingIDs(filter), actual.Count, filter.query.Encode())
	}
}

// feedModel inserts random alerts, and keeps a copy from which it computes the expected feed.
type feedModel struct {
	source     *rand.ChaCha8
	random     *rand.Rand
	server     *testutil.Server
	client     *testutil.Client
	stores     []testutil.Store // The reviewer is assigned to all but the first.
	cashierIDs []*uuid.UUID     // The first is nil.
	alerts     []modelAlert
}

type modelAlert struct {
	testutil.Alert
	storeID   uuid.UUID
	localDate string
}

type feedFilter struct {
	query      url.Values
	predicates []func(modelAlert) bool
}

var (
	modelTypes    = []string{"no_sale", "void", "refund", "price_override"}
	modelStatuses = []string{"new", "reviewed"}
	modelDates    = []string{"2026-10-31", "2026-11-01", "2026-11-02"}
)

func newFeedModel(t *testing.T, seed byte) *feedModel {
	t.Helper()
	source := rand.NewChaCha8([32]byte{seed})
	m := &feedModel{source: source, random: rand.New(source), server: testutil.StartServer(t), cashierIDs: []*uuid.UUID{nil}}
	for range 8 {
		timezone := pickRandom(m.random, []string{"America/Chicago", "Pacific/Honolulu", "Asia/Tokyo"})
		m.stores = append(m.stores, m.server.CreateStore(t, withTimezone(timezone)))
	}
	for _, store := range m.stores[:2] {
		m.cashierIDs = append(m.cashierIDs, new(m.server.CreateCashier(t, store, "Cashier").ID))
	}
	for range 120 {
		m.insertAlert(t)
	}
	m.client = m.server.SignInReviewer(t, m.stores[1:]...)
	return m
}

// insertAlert draws raised_at from 24 values, so that most timestamps are tied.
func (m *feedModel) insertAlert(t *testing.T) {
	t.Helper()
	store := pickRandom(m.random, m.stores)
	alert := m.server.CreateAlert(t, store, func(alert *testutil.Alert) {
		alert.ID = uuid.Must(uuid.NewRandomFromReader(m.source))
		alert.RaisedAt = time.Date(2026, time.October, 31, 3*m.random.IntN(24), 0, 0, 123456000, time.UTC)
		alert.Type = pickRandom(m.random, modelTypes)
		alert.Status = pickRandom(m.random, modelStatuses)
		alert.CashierID = pickRandom(m.random, m.cashierIDs)
		alert.AmountCents = 100 * (m.random.Int32N(11) - 5)
	})
	localDate := storetime.Convert(alert.RaisedAt, store.Timezone).Format(time.DateOnly)
	m.alerts = append(m.alerts, modelAlert{Alert: alert, storeID: store.ID, localDate: localDate})
}

func (m *feedModel) generateFilter() feedFilter {
	filter := feedFilter{query: url.Values{}}
	addRandomly := func(parameter, value string, predicate func(modelAlert) bool) {
		if m.random.IntN(3) == 0 {
			filter.query.Set(parameter, value)
			filter.predicates = append(filter.predicates, predicate)
		}
	}
	typeA, typeB := pickRandom(m.random, modelTypes), pickRandom(m.random, modelTypes)
	storeA, storeB := pickRandom(m.random, m.stores).ID, pickRandom(m.random, m.stores).ID
	from, to := pickRandom(m.random, modelDates), pickRandom(m.random, modelDates)
	cashierID, status := pickRandom(m.random, m.cashierIDs[1:]), pickRandom(m.random, modelStatuses)
	minAmountCents := 100 * m.random.IntN(5)

	addRandomly("types", typeA+","+typeB, func(a modelAlert) bool { return a.Type == typeA || a.Type == typeB })
	addRandomly("stores", storeA.String()+","+storeB.String(), func(a modelAlert) bool { return a.storeID == storeA || a.storeID == storeB })
	addRandomly("from", from, func(a modelAlert) bool { return a.localDate >= from })
	addRandomly("to", to, func(a modelAlert) bool { return a.localDate <= to })
	addRandomly("cashier", cashierID.String(), func(a modelAlert) bool { return a.CashierID == cashierID })
	addRandomly("status", status, func(a modelAlert) bool { return a.Status == status })
	addRandomly("min_amount_cents", strconv.Itoa(minAmountCents), func(a modelAlert) bool {
		return int(max(a.AmountCents, -a.AmountCents)) >= minAmountCents
	})
	return filter
}

func (m *feedModel) listMatchingIDs(filter feedFilter) []uuid.UUID {
	slices.SortFunc(m.alerts, func(a, b modelAlert) int {
		return cmp.Or(b.RaisedAt.Compare(a.RaisedAt), bytes.Compare(b.ID[:], a.ID[:]))
	})
	ids := []uuid.UUID{}
	for _, alert := range m.alerts {
		isMatch := alert.storeID != m.stores[0].ID
		for _, predicate := range filter.predicates {
			isMatch = isMatch && predicate(alert)
		}
		if isMatch {
			ids = append(ids, alert.ID)
		}
	}
	return ids
}

func (m *feedModel) readAllPagesWhileInserting(t *testing.T, filter feedFilter) []uuid.UUID {
	t.Helper()
	ids := []uuid.UUID{}
	var writer sync.WaitGroup
	defer writer.Wait()
	for {
		filter.query.Set("limit", strconv.Itoa(1+m.random.IntN(20)))
		writer.Go(func() { m.insertAlert(t) })
		page := listAlerts(t, m.client, filter.query.Encode())
		writer.Wait()
		ids = append(ids, getAlertIDs(page.Items)...)
		if page.NextCursor == nil {
			return ids
		}
		filter.query.Set("cursor", *page.NextCursor)
	}
}

func pickRandom[T any](random *rand.Rand, values []T) T {
	return values[random.IntN(len(values))]
}

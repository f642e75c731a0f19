package cashierstats

import (
	"context"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"tillsight/internal/postgres"
	"tillsight/internal/storetime"
)

// maxConcurrentQueries bounds the pool connections that one report holds.
const maxConcurrentQueries = 4

// Filter selects the data of a Report.
type Filter struct {
	StoreIDs []uuid.UUID
	// DayCount is the number of store-local days in the period, including the current one.
	DayCount  int
	AlertType *string // Nil for all types.
}

// Report has one row for each cashier and store, most unusual first.
type Report struct {
	Rows []*Row
	// Alerts includes the alerts of transactions with no cashier, which belong to no row.
	Alerts AlertTotals
}

// Row holds one cashier's figures at one store.
type Row struct {
	CashierID   uuid.UUID
	CashierName string
	PosCode     string
	StoreID     uuid.UUID
	StoreName   string
	FromDate    time.Time
	Comparison  Comparison
	Alerts      AlertTotals
	SortKey     SortKey
}

// AlertTotals counts alerts, and sums their absolute amounts.
type AlertTotals struct {
	Count           int
	CentsByCurrency map[string]int64
}

// BuildReport aggregates each store in a query of its own, since no figure compares two stores.
func BuildReport(ctx context.Context, database *postgres.Database, filter Filter, now time.Time) (*Report, error) {
	stores, err := database.ListStatsStores(ctx, filter.StoreIDs)
	if err != nil {
		return nil, fmt.Errorf("list stores: %w", err)
	}
	var report Report
	var reportMutex sync.Mutex
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentQueries)
	for _, store := range stores {
		group.Go(func() error {
			year, month, day := storetime.Convert(now, store.Timezone).Date()
			fromDate := time.Date(year, month, day-filter.DayCount+1, 0, 0, 0, 0, time.UTC)
			counts, err := database.ListCashierCounts(ctx, postgres.ListCashierCountsParams{
				StoreID: store.ID, Timezone: store.Timezone, FromDate: fromDate, AlertType: filter.AlertType,
			})
			if err != nil {
				return fmt.Errorf("count transactions of store %s: %w", store.ID, err)
			}
			reportMutex.Lock()
			defer reportMutex.Unlock()
			report.addStore(store, fromDate, counts)
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	slices.SortFunc(report.Rows, func(a, b *Row) int { return a.SortKey.Compare(b.SortKey) })
	return &report, nil
}

func (r *Report) addStore(store postgres.ListStatsStoresRow, fromDate time.Time, countRows []postgres.ListCashierCountsRow) {
	var storeSample Sample
	rowsByCashierID := map[uuid.UUID]*Row{}
	for _, counts := range countRows {
		r.Alerts.addCounts(counts)
		if counts.CashierID == nil {
			continue
		}
		row, exists := rowsByCashierID[*counts.CashierID]
		if !exists {
			row = &Row{
				CashierID: *counts.CashierID, CashierName: counts.Name, PosCode: counts.PosCode,
				StoreID: store.ID, StoreName: store.Name, FromDate: fromDate,
			}
			rowsByCashierID[row.CashierID] = row
			row.Comparison.Cashier.TransactionCount = int(counts.TransactionCount)
			storeSample.TransactionCount += int(counts.TransactionCount)
		}
		row.Alerts.addCounts(counts)
		row.Comparison.Cashier.FlaggedCount += int(counts.FlaggedTransactionCount)
		storeSample.FlaggedCount += int(counts.FlaggedTransactionCount)
	}
	for _, row := range rowsByCashierID {
		row.Comparison.Others = Sample{
			TransactionCount: storeSample.TransactionCount - row.Comparison.Cashier.TransactionCount,
			FlaggedCount:     storeSample.FlaggedCount - row.Comparison.Cashier.FlaggedCount,
		}
		row.SortKey = computeSortKey(row)
		r.Rows = append(r.Rows, row)
	}
}

func (t *AlertTotals) addCounts(counts postgres.ListCashierCountsRow) {
	if counts.AlertCount == 0 {
		return
	}
	if t.CentsByCurrency == nil {
		t.CentsByCurrency = map[string]int64{}
	}
	t.Count += int(counts.AlertCount)
	t.CentsByCurrency[counts.Currency] += counts.AmountCents
}

package cashierstats

import (
	"bytes"
	"cmp"

	"github.com/google/uuid"
)

// SortKey orders a report's rows, most unusual first, and is its page cursor.
type SortKey struct {
	Priority  int       `json:"priority"`
	Score     float64   `json:"score"`
	StoreID   uuid.UUID `json:"store_id"`
	CashierID uuid.UUID `json:"cashier_id"`
}

// Compare returns a negative number if k precedes other.
func (k SortKey) Compare(other SortKey) int {
	return cmp.Or(
		cmp.Compare(other.Priority, k.Priority),
		cmp.Compare(other.Score, k.Score),
		bytes.Compare(k.StoreID[:], other.StoreID[:]),
		bytes.Compare(k.CashierID[:], other.CashierID[:]),
	)
}

// computeSortKey puts unusually high rows before typical ones, each by rate ratio, then the rest by alert count.
func computeSortKey(row *Row) SortKey {
	key := SortKey{Score: float64(row.Alerts.Count), StoreID: row.StoreID, CashierID: row.CashierID}
	if row.Comparison.hasEnoughTransactions() {
		// A divisor of at least 1 keeps the score finite, which JSON requires.
		key.Priority, key.Score = 1, row.Comparison.divideRates(max(row.Comparison.Others.FlaggedCount, 1))
	}
	if row.Comparison.Assess() == UnusuallyHigh {
		key.Priority = 2
	}
	return key
}

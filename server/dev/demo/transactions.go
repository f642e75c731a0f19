package demo

import (
	"cmp"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
)

const payAtPumpProbability = 0.15

// baseAlertRates holds the fraction of a typical cashier's transactions that raise each alert type.
var baseAlertRates = map[string]float64{"void": 0.011, "no_sale": 0.007, "price_override": 0.008, "refund": 0.006}

// rateMultipliers makes two cashiers stand out in the cashier patterns.
var rateMultipliers = map[string]map[string]float64{
	"Dana R.": {"void": 6},
	"Omar K.": {"refund": 6.5, "no_sale": 4},
}

type transaction struct {
	id        uuid.UUID
	store     store
	cashierID *uuid.UUID // Nil for a pay-at-pump sale.
	startedAt time.Time
	scene     *scene // Nil when the transaction raises no alert.
	// clipStatus applies to every clip of scene.
	clipStatus string
}

func pickRandom[T any](elements []T) T {
	return elements[rand.IntN(len(elements))]
}

func (p *Platform) newTransaction(store store, cashierName, alertType string, startedAt time.Time) transaction {
	return transaction{
		id:         uuid.New(),
		store:      store,
		cashierID:  new(deriveID(cashierName)),
		startedAt:  startedAt.Truncate(time.Second),
		scene:      p.scenes[sceneKey{store.code, alertType}],
		clipStatus: "ready",
	}
}

// generateTransaction returns a transaction at a random store, flagged at the rates of its cashier.
func (p *Platform) generateTransaction(startedAt time.Time) transaction {
	store := pickRandom(stores)
	if store.sellsFuel && rand.Float64() < payAtPumpProbability {
		return transaction{id: uuid.New(), store: store, startedAt: startedAt}
	}
	cashierName := pickRandom(store.cashierNames)
	return p.newTransaction(store, cashierName, sampleAlertType(cashierName), startedAt)
}

// sampleAlertType returns "" for a transaction that raises no alert.
func sampleAlertType(cashierName string) string {
	remainder := rand.Float64()
	for alertType, rate := range baseAlertRates {
		remainder -= rate * cmp.Or(rateMultipliers[cashierName][alertType], 1)
		if remainder < 0 {
			return alertType
		}
	}
	return ""
}

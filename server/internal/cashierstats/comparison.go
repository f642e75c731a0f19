// Package cashierstats compares each cashier's rate of flagged transactions with that of the store's other cashiers.
package cashierstats

import "gonum.org/v1/gonum/stat/distuv"

const (
	// minTransactionCount applies to the cashier, and to the other cashiers together.
	minTransactionCount = 100
	minUnusualRateRatio = 2
	significanceLevel   = 0.01
)

// Assessment is the result of a Comparison.
type Assessment string

// The values of CashierStats.assessment in the API.
const (
	UnusuallyHigh      Assessment = "unusually_high"
	Typical            Assessment = "typical"
	TooFewTransactions Assessment = "too_few_transactions"
	NoOtherCashiers    Assessment = "no_other_cashiers"
)

// Sample counts transactions, and those among them that have at least one matching alert.
type Sample struct {
	TransactionCount int
	FlaggedCount     int
}

// Comparison holds the sample of one cashier, and the pooled sample of the same store's other cashiers.
type Comparison struct {
	Cashier Sample
	Others  Sample
}

// Assess returns UnusuallyHigh only for a difference that is both large and statistically significant.
func (c Comparison) Assess() Assessment {
	switch {
	case c.Others.TransactionCount == 0:
		return NoOtherCashiers
	case !c.hasEnoughTransactions():
		return TooFewTransactions
	case c.divideRates(c.Others.FlaggedCount) >= minUnusualRateRatio && c.computePValue() < significanceLevel:
		return UnusuallyHigh
	default:
		return Typical
	}
}

// ComputeRateRatio returns the cashier's rate divided by the others' rate.
// It returns nil if either sample is too small, or if the others' rate is 0.
func (c Comparison) ComputeRateRatio() *float64 {
	if !c.hasEnoughTransactions() || c.Others.FlaggedCount == 0 {
		return nil
	}
	return new(c.divideRates(c.Others.FlaggedCount))
}

func (c Comparison) hasEnoughTransactions() bool {
	return min(c.Cashier.TransactionCount, c.Others.TransactionCount) >= minTransactionCount
}

// divideRates multiplies before it divides, so that a ratio of exactly 2 has no rounding error.
func (c Comparison) divideRates(otherFlaggedCount int) float64 {
	return float64(c.Cashier.FlaggedCount*c.Others.TransactionCount) / float64(otherFlaggedCount*c.Cashier.TransactionCount)
}

// computePValue runs the one-sided exact conditional test of two rates. Under equal rates, each flagged transaction
// of the store is the cashier's with a probability equal to the cashier's share of all transactions.
func (c Comparison) computePValue() float64 {
	distribution := distuv.Binomial{
		N: float64(c.Cashier.FlaggedCount + c.Others.FlaggedCount),
		P: float64(c.Cashier.TransactionCount) / float64(c.Cashier.TransactionCount+c.Others.TransactionCount),
	}
	return distribution.Survival(float64(c.Cashier.FlaggedCount - 1))
}

package cashierstats

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/stat/distuv"
)

func TestComparisonAssessesRates(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		cashier, others    Sample
		expectedAssessment Assessment
		expectedRatio      *float64
	}{
		"exactly twice the rate":                {Sample{3000, 60}, Sample{9000, 90}, UnusuallyHigh, new(2.0)},
		"significant but under twice the rate":  {Sample{10000, 190}, Sample{30000, 300}, Typical, new(1.9)},
		"three times the rate on a small count": {Sample{100, 3}, Sample{1000, 10}, Typical, new(3.0)},
		"p of 1/64 with no flags for others":    {Sample{500, 6}, Sample{500, 0}, Typical, nil},
		"p of 1/128 with no flags for others":   {Sample{500, 7}, Sample{500, 0}, UnusuallyHigh, nil},
		"a rate far below the others":           {Sample{3000, 0}, Sample{9000, 900}, Typical, new(0.0)},
		"no flagged transaction in the store":   {Sample{500, 0}, Sample{500, 0}, Typical, nil},
		"too few transactions for the cashier":  {Sample{99, 50}, Sample{9000, 90}, TooFewTransactions, nil},
		"too few transactions for the others":   {Sample{3000, 900}, Sample{99, 1}, TooFewTransactions, nil},
		"no other cashier":                      {Sample{3000, 900}, Sample{}, NoOtherCashiers, nil},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			comparison := Comparison{Cashier: testCase.cashier, Others: testCase.others}

			require.Equal(t, testCase.expectedAssessment, comparison.Assess())
			require.Equal(t, testCase.expectedRatio, comparison.ComputeRateRatio())
		})
	}
}

func TestSimulationLabelsAtMostOnePercentOfCashiersWithEqualRates(t *testing.T) {
	t.Parallel()
	for _, transactionCount := range []int{100, 300, 1000, 3000} {
		for _, rate := range []float64{0.002, 0.01, 0.05, 0.2} {
			for _, otherCashierCount := range []int{1, 4, 20} {
				scenario := fmt.Sprintf("%d transactions at rate %v, %d other cashiers", transactionCount, rate, otherCashierCount)

				labelledFraction := simulateLabelledFraction(transactionCount, otherCashierCount, rate, rate)

				t.Logf("%.2f%% labelled: %s", 100*labelledFraction, scenario)
				require.LessOrEqual(t, labelledFraction, 0.01, scenario)
			}
		}
	}
}

func TestSimulationLabelsAtLeastNinetyPercentOfCashiersAtThreeTimesTheRate(t *testing.T) {
	t.Parallel()
	for _, otherCashierCount := range []int{1, 4, 20} {
		labelledFraction := simulateLabelledFraction(3000, otherCashierCount, 0.03, 0.01)

		t.Logf("%.2f%% labelled: %d other cashiers", 100*labelledFraction, otherCashierCount)
		require.GreaterOrEqual(t, labelledFraction, 0.9, "%d other cashiers", otherCashierCount)
	}
}

// simulateLabelledFraction returns how often a cashier is labelled when every cashier has transactionCount transactions.
func simulateLabelledFraction(transactionCount, otherCashierCount int, cashierRate, otherRate float64) float64 {
	const trialCount = 10_000
	source := rand.NewPCG(1, 2)
	drawSample := func(size int, rate float64) Sample {
		return Sample{size, int(distuv.Binomial{N: float64(size), P: rate, Src: source}.Rand())}
	}
	labelledCount := 0
	for range trialCount {
		comparison := Comparison{drawSample(transactionCount, cashierRate), drawSample(transactionCount*otherCashierCount, otherRate)}
		if comparison.Assess() == UnusuallyHigh {
			labelledCount++
		}
	}
	return float64(labelledCount) / trialCount
}

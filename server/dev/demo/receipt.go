package demo

import (
	"fmt"
	"math"
	"math/rand/v2"

	"github.com/google/uuid"
)

const salesTaxPercent = 7

type receiptLine struct {
	id                 uuid.UUID
	description        string
	quantity           float64
	unitPriceCents     int
	unitPriceMills     *int // Set only for fuel.
	originalPriceCents *int
	totalCents         int
	flag               string
	alertAmountCents   int
}

type receipt struct {
	lines      []receiptLine
	taxCents   int
	totalCents int
}

// generateReceipt picks a product for each line of scene, and applies the scene's voids, overrides and refunds.
func generateReceipt(scene *scene) receipt {
	var result receipt
	for _, shape := range scene.Lines {
		result.lines = append(result.lines, generateLine(shape))
	}
	for _, event := range scene.Events {
		if event.LineIndex != nil && event.Kind != "scan" {
			result.lines[*event.LineIndex].applyFlag(event.Kind)
		}
	}
	for _, line := range result.lines {
		if line.flag == "void" {
			continue
		}
		result.totalCents += line.totalCents
		// A fuel price includes its taxes.
		if line.unitPriceMills == nil {
			result.taxCents += line.totalCents * salesTaxPercent / 100
		}
	}
	result.totalCents += result.taxCents
	return result
}

func generateLine(shape string) receiptLine {
	line := receiptLine{id: uuid.New(), quantity: 1, flag: "none"}
	if shape != "fuel" {
		product := pickRandom(productsByShape[shape])
		line.description, line.unitPriceCents, line.totalCents = product.description, product.priceCents, product.priceCents
		return line
	}
	grade := pickRandom(fuelGrades)
	line.description = fmt.Sprintf("%s, pump %d", grade.name, 1+rand.IntN(8))
	line.quantity = float64(5000+rand.IntN(11000)) / 1000
	line.unitPriceMills = &grade.priceMills
	line.unitPriceCents = (grade.priceMills + 5) / 10
	line.totalCents = int(math.Round(line.quantity * float64(grade.priceMills) / 10))
	return line
}

func (l *receiptLine) applyFlag(flag string) {
	l.flag = flag
	l.alertAmountCents = l.totalCents
	switch flag {
	case "refund":
		l.quantity, l.totalCents = -l.quantity, -l.totalCents
	case "override":
		l.originalPriceCents = new(l.unitPriceCents)
		// 40% of the price, rounded down to a multiple of 50 cents.
		l.unitPriceCents = l.unitPriceCents * 40 / 100 / 50 * 50
		l.totalCents = l.unitPriceCents
		l.alertAmountCents -= l.totalCents
	}
}

// getTenderAmounts returns the payment, followed for cash by the change as a negative amount.
func (r receipt) getTenderAmounts(tenderKind string) []int {
	const banknoteCents = 1000
	switch {
	case tenderKind == "":
		return nil
	case tenderKind != "cash" || r.totalCents%banknoteCents <= 0:
		return []int{r.totalCents}
	}
	changeCents := banknoteCents - r.totalCents%banknoteCents
	return []int{r.totalCents + changeCents, -changeCents}
}

package httpapi_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
	"tillsight/internal/testutil"
)

func TestTransactionWithoutCashierOrLinesHasNullsAndEmptyLists(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	startedAt := parseTime(t, "2026-07-01T10:00:00-05:00")
	transaction := server.CreateTransaction(t, store, func(transaction *testutil.Transaction) {
		transaction.StartedAt, transaction.TotalCents, transaction.Currency = startedAt, -1200, "JPY"
	})

	actual := getTransaction(t, client, transaction.ID)

	require.Equal(t, openapi.Transaction{
		ID: transaction.ID, StoreID: store.ID, StoreName: store.Name, RegisterID: store.RegisterID, RegisterLabel: "Register 1",
		StartedAt: startedAt, StartedAtZone: openapi.Zone{Abbreviation: "CDT", UTCOffsetMinutes: -300},
		EndedAt: startedAt.Add(30 * time.Second), TotalCents: -1200, Currency: "JPY",
		Lines: []openapi.ReceiptLine{}, Tenders: []openapi.Tender{}, JournalEvents: []openapi.JournalEvent{},
		Alerts: []openapi.Alert{}, Clips: []openapi.Clip{}, Reviews: []openapi.Review{},
	}, actual)
}

func TestReceiptLinesAreReturnedAsSentInSeqOrder(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	transaction := server.CreateTransaction(t, store)
	reversal := server.CreateReceiptLine(t, transaction.ID, func(line *postgres.ReceiptLine) {
		line.Seq, line.Description, line.Qty, line.LineTotalCents, line.Flag = 2, "", "-80995", -179, "void"
	})
	fuel := server.CreateReceiptLine(t, transaction.ID, func(line *postgres.ReceiptLine) {
		line.Seq, line.Description, line.Qty, line.LineTotalCents = 1, "Unleaded", "12.345", 4320
		line.UnitPriceCents, line.UnitPriceMills = 350, new(int32(3499))
	})

	actual := getTransaction(t, client, transaction.ID)

	require.Equal(t, []openapi.ReceiptLine{
		{
			ID: fuel.ID, Seq: 1, Description: "Unleaded", Qty: "12.345",
			UnitPriceCents: 350, UnitPriceMills: new(int32(3499)), LineTotalCents: 4320, Flag: "none",
		},
		{ID: reversal.ID, Seq: 2, Qty: "-80995", UnitPriceCents: 179, LineTotalCents: -179, Flag: "void"},
	}, actual.Lines)
}

func TestTendersAreReturnedAsSentInInsertionOrder(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	transaction := server.CreateTransaction(t, store)
	expected := []openapi.Tender{
		{ID: server.CreateTender(t, transaction.ID, "card", 100), Kind: "card", AmountCents: 100},
		{ID: server.CreateTender(t, transaction.ID, "cash", 2000), Kind: "cash", AmountCents: 2000},
		{ID: server.CreateTender(t, transaction.ID, "cash", -510), Kind: "cash", AmountCents: -510},
	}

	require.Equal(t, expected, getTransaction(t, client, transaction.ID).Tenders)
}

func TestJournalEventsAreOrderedByTimeThenInsertion(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	transaction := server.CreateTransaction(t, store)
	line := server.CreateReceiptLine(t, transaction.ID)
	scannedAt, paidAt := transaction.StartedAt, transaction.StartedAt.Add(time.Second)
	tenderID := server.CreateJournalEvent(t, transaction.ID, "tender", paidAt, nil)
	drawerID := server.CreateJournalEvent(t, transaction.ID, "drawer_open", paidAt, nil)
	scanID := server.CreateJournalEvent(t, transaction.ID, "scan", scannedAt, &line.ID)

	actual := getTransaction(t, client, transaction.ID)

	require.Equal(t, []openapi.JournalEvent{
		{ID: scanID, At: scannedAt, Kind: "scan", ReceiptLineID: &line.ID},
		{ID: tenderID, At: paidAt, Kind: "tender"},
		{ID: drawerID, At: paidAt, Kind: "drawer_open"},
	}, actual.JournalEvents)
}

func TestTransactionListsItsAlertsAndReviews(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	later := server.CreateAlert(t, store)
	earlier := server.CreateAlert(t, store, func(alert *testutil.Alert) {
		alert.TransactionID, alert.RaisedAt = later.TransactionID, later.RaisedAt.Add(-time.Second)
	})
	review := createReview(t, server.SignInReviewer(t, store), later.ID)

	actual := getTransaction(t, client, later.TransactionID)

	require.Equal(t, []uuid.UUID{earlier.ID, later.ID}, getAlertIDs(actual.Alerts))
	require.Equal(t, []openapi.Review{review}, actual.Reviews)
}

func TestListTransactionsMatchesGetTransactionAndOmitsMissingIDs(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	var expected []openapi.Transaction
	for range 2 {
		transactionID := server.CreateAlert(t, store).TransactionID
		server.CreateReceiptLine(t, transactionID)
		server.CreateClip(t, transactionID)
		expected = append(expected, getTransaction(t, client, transactionID))
	}

	response := client.Get(t, fmt.Sprintf("/transactions?ids=%s,%s,%s", expected[0].ID, uuid.New(), expected[1].ID))

	require.ElementsMatch(t, expected, testutil.DecodeOK[openapi.TransactionPage](t, response).Items)
}

func getTransaction(t *testing.T, client *testutil.Client, id uuid.UUID) openapi.Transaction {
	t.Helper()
	return testutil.DecodeOK[openapi.Transaction](t, client.Get(t, "/transactions/"+id.String()))
}

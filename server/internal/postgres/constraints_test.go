package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tillsight/internal/postgres/postgrestest"
	"tillsight/internal/testutil"
)

func TestSchemaRefusesInconsistentRows(t *testing.T) {
	t.Parallel()
	fixtures := testutil.NewFixtures(t, postgrestest.OpenDatabase(t))
	otherOrgID := fixtures.CreateOrganization(t, "Other Chain")
	createCompleteTransaction(t, fixtures, fixtures.CreateStore(t))
	createCompleteTransaction(t, fixtures, fixtures.CreateStore(t, func(store *testutil.Store) { store.OrgID = otherOrgID }))
	testCases := []struct{ statement, expectedError string }{
		{"UPDATE alerts a SET store_id = s.id FROM stores s WHERE s.id <> a.store_id", "alerts_transaction_in_same_store"},
		{"UPDATE alerts SET type = 'override'", "alerts_type_check"},
		{"UPDATE alerts SET raised_at = 'infinity'", "alerts_raised_at_check"},
		{"UPDATE alerts SET raised_at = to_timestamp(1800000000000)", "alerts_raised_at_check"},
		{"UPDATE stores SET timezone = 'Mars/Olympus'", "stores_timezone_fkey"},
		{"UPDATE stores SET timezone = 'america/chicago'", "stores_timezone_fkey"},
		{"UPDATE stores SET timezone = 'CET'", "stores_timezone_fkey"},
		{"UPDATE transactions t SET register_id = r.id FROM registers r WHERE r.id <> t.register_id", "transactions_register_in_same_store"},
		{"UPDATE transactions t SET cashier_id = c.id FROM cashiers c WHERE c.id <> t.cashier_id", "belong to different organizations"},
		{"UPDATE transactions SET ended_at = started_at - interval '1 second'", "transactions_end_not_before_start"},
		{"UPDATE transactions SET currency = '$'", "transactions_currency_check"},
		{"UPDATE receipt_lines SET qty = 'NaN'", "receipt_lines_qty_check"},
		{"UPDATE journal_events e SET receipt_line_id = l.id FROM receipt_lines l WHERE l.id <> e.receipt_line_id", "line_in_same_transaction"},
		{"UPDATE clips SET video_key = NULL", "clips_ready_has_video_key"},
		{"UPDATE clips SET duration_s = -1", "clips_duration_s_check"},
		{"INSERT INTO reviews (alert_id, user_id) VALUES (gen_random_uuid(), 'user')", `is not present in table "alerts"`},
	}

	for _, testCase := range testCases {
		t.Run(testCase.statement, func(t *testing.T) {
			_, err := fixtures.Database.Pool.Exec(t.Context(), testCase.statement)

			require.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestDeletingTransactionDeletesItsPlatformRows(t *testing.T) {
	t.Parallel()
	fixtures := testutil.NewFixtures(t, postgrestest.OpenDatabase(t))
	createCompleteTransaction(t, fixtures, fixtures.CreateStore(t))

	fixtures.Exec(t, "DELETE FROM transactions")

	for _, table := range []string{"receipt_lines", "tenders", "journal_events", "clips", "alerts"} {
		require.Zero(t, fixtures.CountRows(t, table), table)
	}
}

func createCompleteTransaction(t *testing.T, fixtures *testutil.Fixtures, store testutil.Store) {
	t.Helper()
	cashier := fixtures.CreateCashier(t, store, "Dana Ortiz")
	alert := fixtures.CreateAlert(t, store, func(alert *testutil.Alert) { alert.CashierID = &cashier.ID })
	line := fixtures.CreateReceiptLine(t, alert.TransactionID)
	fixtures.CreateJournalEvent(t, alert.TransactionID, "void", alert.RaisedAt, &line.ID)
	fixtures.CreateTender(t, alert.TransactionID, "cash", 179)
	fixtures.CreateClip(t, alert.TransactionID)
}

package push_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillsight/internal/testutil"
)

func (f fixture) startReplicaWithGateway(t *testing.T) *testutil.Server {
	t.Helper()
	return f.StartReplica(t, func(options *testutil.Options) { options.Config.PushGatewayURL = f.gateway.url })
}

func TestReplicasPushInsertedAlertOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	f.startReplicaWithGateway(t)
	f.startReplicaWithGateway(t)

	alert := f.raiseVoid(t)

	f.waitForRowCount(t, "push_deliveries WHERE status = 'sent'", 1)
	require.Len(t, f.gateway.requestBodies, 1)
	expectedData := fmt.Sprintf(`"data":{"body":{"alertId":%q,"type":"void","storeName":%q,"amountCents":179}}`, alert.ID, f.store.Name)
	require.Contains(t, string(<-f.gateway.requestBodies), expectedData)
}

func TestRestartDoesNotRepeatDeliveredPush(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	replica := f.startReplicaWithGateway(t)
	firstAlert := f.raiseVoid(t)
	f.waitForRowCount(t, "push_deliveries WHERE status = 'sent'", 1)

	replica.Stop()
	secondAlert := f.raiseVoid(t)
	f.Exec(t, "UPDATE push_deliveries SET next_attempt_at = created_at")
	f.startReplicaWithGateway(t)

	f.waitForRowCount(t, "push_deliveries WHERE status = 'sent'", 2)
	require.Equal(t, []sentPush{{deviceToken, firstAlert.ID}, {deviceToken, secondAlert.ID}}, f.gateway.drainPushes(t))
}

func TestAlertsUploadedAfterOutageReachFeedWithoutPush(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	for index := range 500 {
		raisedAt := time.Now().Add(-time.Hour - time.Duration(index+1)*time.Minute)
		f.CreateAlert(t, f.store, func(alert *testutil.Alert) { alert.RaisedAt = raisedAt })
	}

	currentAlert := f.raiseVoid(t)

	require.Equal(t, 501, testutil.DecodeOK[struct{ Count int }](t, f.client.Get(t, "/alerts/count")).Count)
	require.Equal(t, []sentPush{{deviceToken, currentAlert.ID}}, f.sendDueDeliveries(t))
}

func TestPushReachesOnlyUsersWithStoreAccess(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	registerDevice(t, f.SignInReviewer(t, f.CreateStore(t)), "other-store")
	for token, orgID := range map[string]uuid.UUID{"admin": f.OrgID, "other-admin": f.CreateOrganization(t, "Lakeside Markets")} {
		admin := f.CreateUser(t, func(user *testutil.User) { user.OrgID, user.Role = orgID, "admin" })
		registerDevice(t, f.SignIn(t, admin), token)
	}

	alert := f.raiseVoid(t)

	require.ElementsMatch(t, []sentPush{{deviceToken, alert.ID}, {"admin", alert.ID}}, f.sendDueDeliveries(t))
}

func TestSecondAlertOnTransactionGetsNoPush(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	void := f.raiseVoid(t)
	require.Len(t, f.sendDueDeliveries(t), 1)

	f.raiseAlert(t, "refund", void.TransactionID)

	require.Empty(t, f.sendDueDeliveries(t))
}

func TestRefundAfterMutedNoSaleGetsOnePush(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	registerDevice(t, f.client, deviceToken, "no_sale")

	noSale := f.raiseAlert(t, "no_sale", uuid.Nil)
	refund := f.raiseAlert(t, "refund", noSale.TransactionID)

	require.Equal(t, []sentPush{{deviceToken, refund.ID}}, f.sendDueDeliveries(t))
}

func TestAlertMutedWhilePendingDoesNotSuppressLaterAlert(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	void := f.raiseVoid(t)
	registerDevice(t, f.client, deviceToken, "void")
	require.Empty(t, f.sendDueDeliveries(t))

	refund := f.raiseAlert(t, "refund", void.TransactionID)

	require.Equal(t, []sentPush{{deviceToken, refund.ID}}, f.sendDueDeliveries(t))
}

func TestPendingDeliveryIsCheckedAgainAtSendTime(t *testing.T) {
	t.Parallel()
	statementByChange := map[string]string{
		"store unassigned":    "UPDATE user_profiles SET store_ids = '{}'",
		"user disabled":       "UPDATE user_profiles SET active = false",
		"session expired":     "UPDATE sessions SET expires_at = now()",
		"alert too old":       "UPDATE alerts SET raised_at = now() - interval '61 minutes'",
		"transaction deleted": "DELETE FROM transactions",
	}
	for change, statement := range statementByChange {
		t.Run(change, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t, acceptedResponse)
			f.raiseVoid(t)

			f.Exec(t, statement)

			require.Empty(t, f.sendDueDeliveries(t))
			require.Zero(t, f.CountRows(t, "push_deliveries"))
		})
	}
}

func TestFailedAttemptIsNotRetriedBeforeItsDelay(t *testing.T) {
	t.Parallel()
	f := startFixture(t, buildFailedResponse("ServiceUnavailable"))
	f.raiseVoid(t)

	require.Len(t, f.sendDueDeliveries(t), 1)
	require.Empty(t, f.sendDueDeliveries(t))
}

func TestDeliveryFailsAfterFiveAttempts(t *testing.T) {
	t.Parallel()
	f := startFixture(t, buildFailedResponse("ServiceUnavailable"))
	f.raiseVoid(t)

	attemptCount := 0
	for range 10 {
		attemptCount += len(f.sendDueDeliveries(t))
		f.Exec(t, "UPDATE push_deliveries SET next_attempt_at = created_at")
	}

	require.Equal(t, 5, attemptCount)
	require.Equal(t, 1, f.CountRows(t, "push_deliveries WHERE status = 'failed'"))
}

func TestDeliveriesAreDeletedAfter24Hours(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	oldAlert := f.raiseVoid(t)
	f.Exec(t, "UPDATE push_deliveries SET created_at = now() - interval '25 hours'")

	f.raiseVoid(t)

	require.Zero(t, f.CountRows(t, "push_deliveries WHERE transaction_id = $1", oldAlert.TransactionID))
	require.Equal(t, 1, f.CountRows(t, "push_deliveries"))
}

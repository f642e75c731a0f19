package push_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func TestMutesSurviveRelaunchAndTokenRotation(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	registerDevice(t, f.client, deviceToken, "void")

	for _, token := range []string{deviceToken, "rotated-token"} {
		registerDevice(t, f.client, token, "void")
		f.raiseVoid(t)
		refund := f.raiseAlert(t, "refund", uuid.Nil)

		require.Equal(t, []sentPush{{token, refund.ID}}, f.sendDueDeliveries(t))
	}
}

func TestPendingDeliveryFollowsRotatedToken(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	alert := f.raiseVoid(t)

	registerDevice(t, f.client, "rotated-token")

	require.Equal(t, []sentPush{{"rotated-token", alert.ID}}, f.sendDueDeliveries(t))
}

func TestTokenMovesToLastUserWhoSignedIn(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	f.raiseVoid(t)
	nextUserStore := f.CreateStore(t)

	registerDevice(t, f.SignInReviewer(t, nextUserStore), deviceToken)
	nextUserAlert := f.CreateAlert(t, nextUserStore)
	f.raiseVoid(t)

	require.Equal(t, []sentPush{{deviceToken, nextUserAlert.ID}}, f.sendDueDeliveries(t))
}

func TestSignOutStopsPushesToThatDeviceOnly(t *testing.T) {
	t.Parallel()
	f := startFixture(t, acceptedResponse)
	registerDevice(t, f.SignIn(t, f.client.User), "second-device")

	require.Equal(t, http.StatusNoContent, f.client.Send(t, http.MethodPost, "/auth/logout", "").StatusCode)
	alert := f.raiseVoid(t)

	require.Equal(t, []sentPush{{"second-device", alert.ID}}, f.sendDueDeliveries(t))
}

func TestUnregisteredTokenIsDeleted(t *testing.T) {
	t.Parallel()
	f := startFixture(t, buildFailedResponse("Unregistered"))
	f.raiseVoid(t)

	f.sendDueDeliveries(t)

	require.Zero(t, f.CountRows(t, "device_tokens"))
}

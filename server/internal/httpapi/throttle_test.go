package httpapi_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillsight/internal/openapi"
	"tillsight/internal/testutil"
)

func TestTenFailuresThrottlePhoneOnEveryReplica(t *testing.T) {
	t.Parallel()
	server, _, client := startWithReviewer(t)
	replicaClient := testutil.NewClient(t, server.StartReplica(t).URL, "")
	failSignIn(t, client, 10)

	response := replicaClient.PostCredentials(t, client.User.Phone, client.User.Password)

	testutil.RequireError(t, response, http.StatusTooManyRequests, "too_many_attempts")
	require.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestThrottleEndsAfter15Minutes(t *testing.T) {
	t.Parallel()
	server, _, client := startWithReviewer(t)
	failSignIn(t, client, 11)

	server.Clock.Advance(15 * time.Minute)

	require.Equal(t, http.StatusOK, getSignInStatus(t, client, client.User))
}

func TestSuccessfulSignInClearsFailuresOfPhone(t *testing.T) {
	t.Parallel()
	_, _, client := startWithReviewer(t)

	for range 2 {
		failSignIn(t, client, 9)
		require.Equal(t, http.StatusOK, getSignInStatus(t, client, client.User))
	}
}

func TestConcurrentAttemptsCannotExceedPhoneLimit(t *testing.T) {
	t.Parallel()
	_, _, client := startWithReviewer(t)
	var checkedCount atomic.Int32
	var attempts sync.WaitGroup

	for range 30 {
		attempts.Go(func() {
			response, err := client.API.SignInWithResponse(t.Context(), openapi.Credentials{Phone: client.User.Phone, Password: "wrong"})
			if assert.NoError(t, err) && response.StatusCode() != http.StatusTooManyRequests {
				checkedCount.Add(1)
			}
		})
	}
	attempts.Wait()

	require.EqualValues(t, 10, checkedCount.Load())
}

func TestOneThrottledPhoneDoesNotThrottleItsAddress(t *testing.T) {
	t.Parallel()
	server, _, client := startWithReviewer(t)

	failSignIn(t, client, 110)

	require.Equal(t, http.StatusOK, getSignInStatus(t, client, server.CreateUser(t)))
}

func TestHundredFailuresThrottleAddress(t *testing.T) {
	t.Parallel()
	server, _, client := startWithReviewer(t)
	setAddressFailureCount(t, server, "127.0.0.1", 99)

	failSignIn(t, client, 1)

	require.Equal(t, http.StatusTooManyRequests, getSignInStatus(t, client, server.CreateUser(t)))
}

func TestSuccessfulSignInsDoNotCountAgainstAddress(t *testing.T) {
	t.Parallel()
	server, _, client := startWithReviewer(t)
	setAddressFailureCount(t, server, "127.0.0.1", 99)

	for range 3 {
		require.Equal(t, http.StatusOK, getSignInStatus(t, client, client.User))
	}
}

func TestThrottleIgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	server, _, client := startWithReviewer(t)
	setAddressFailureCount(t, server, "127.0.0.1", 100)

	client.Header.Set("X-Forwarded-For", "203.0.113.7")

	require.Equal(t, http.StatusTooManyRequests, getSignInStatus(t, client, client.User))
}

func TestThrottleUsesForwardedAddressFromTrustedProxy(t *testing.T) {
	t.Parallel()
	server, _, client := startWithReviewer(t, func(options *testutil.Options) {
		options.Config.TrustedProxyCIDRs = []string{"127.0.0.0/8"}
	})
	setAddressFailureCount(t, server, "203.0.113.7", 100)

	client.Header.Set("X-Forwarded-For", "203.0.113.7")
	require.Equal(t, http.StatusTooManyRequests, getSignInStatus(t, client, client.User))
	client.Header.Set("X-Forwarded-For", "203.0.113.8")
	require.Equal(t, http.StatusOK, getSignInStatus(t, client, client.User))
}

func failSignIn(t *testing.T, client *testutil.Client, attemptCount int) {
	t.Helper()
	for range attemptCount {
		require.NotEqual(t, http.StatusOK, client.PostCredentials(t, client.User.Phone, "wrong password").StatusCode)
	}
}

func getSignInStatus(t *testing.T, client *testutil.Client, user testutil.User) int {
	t.Helper()
	return client.PostCredentials(t, user.Phone, user.Password).StatusCode
}

// setAddressFailureCount saves the time of failureCount bcrypt comparisons.
func setAddressFailureCount(t *testing.T, server *testutil.Server, address string, failureCount int) {
	t.Helper()
	server.Exec(t, "DELETE FROM sign_in_attempts")
	server.Exec(t, "INSERT INTO sign_in_attempts VALUES ($1, $2, $3)", address, failureCount, server.Clock.Now().Add(time.Minute))
}

package httpapi_test

import (
	"encoding/base64"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillsight/internal/testutil"
)

func TestMalformedParameterReturns400ThatNamesIt(t *testing.T) {
	t.Parallel()
	_, _, client := startWithReviewer(t)
	joinIDs := func(idCount int) string { return strings.Join(slices.Repeat([]string{uuid.NewString()}, idCount), ",") }
	encodeCursor := func(cursorJSON string) string { return base64.RawURLEncoding.EncodeToString([]byte(cursorJSON)) }
	pathsByParameter := map[string][]string{
		"id":               {"/alerts/42", "/transactions/%00", "/clips/%FF/playback"},
		"ids":              {"/transactions", "/transactions?ids=", "/transactions?ids=" + joinIDs(51)},
		"types":            {"/alerts?types=theft", "/alerts?types=", "/alerts?types=void&types=refund"},
		"stores":           {"/alerts?stores=14", "/alerts?stores=", "/alerts/count?stores=" + joinIDs(101)},
		"cashier":          {"/alerts?cashier=dana", "/alerts?cashier=", "/alerts?cashier=%zz"},
		"from":             {"/alerts?from=2026-02-30", "/alerts?from=", "/reviews?from=2026-01-09T10:00:00Z"},
		"status":           {"/alerts?status=open", "/alerts?status=", "/alerts?status=new;types=void"},
		"min_amount_cents": {"/alerts?min_amount_cents=-1", "/alerts?min_amount_cents=1.5", "/alerts?min_amount_cents=2147483648"},
		"limit":            {"/alerts?limit=0", "/alerts?limit=101", "/alerts?limit=1&limit=500", "/alerts?limit=0144"},
		"scope":            {"/reviews?scope=all", "/reviews?scope="},
		"query":            {"/cashiers?query=%00", "/cashiers?query=Jos%E9", "/cashiers?query=" + strings.Repeat("a", 81)},
		"after_event_id":   {"/alerts/events", "/alerts/events?after_event_id=-1", "/alerts/stream?after_event_id=9223372036854775808"},
		"cursor": {
			"/alerts?cursor=!",
			"/alerts?cursor=" + encodeCursor(`{"time":"today"}`),
			"/reviews?cursor=" + encodeCursor(`{"sort_name":"dana"}`),
			"/cashiers?cursor=" + encodeCursor(`{"sort_name":"\u0000"}`),
		},
	}

	for parameter, paths := range pathsByParameter {
		for _, path := range paths {
			t.Run(path[:min(len(path), 60)], func(t *testing.T) {
				testutil.RequireFieldError(t, client.Get(t, path), parameter)
			})
		}
	}
}

func TestMalformedBodyReturns400ThatNamesField(t *testing.T) {
	t.Parallel()
	_, _, client := startWithReviewer(t)
	testCases := []struct{ path, body, expectedField string }{
		{"/auth/login", ``, "body"},
		{"/auth/login", `{"phone":`, "body"},
		{"/auth/login", `null`, "body"},
		{"/auth/login", `{"phone":"312 555 0100","password":"secret"}`, "phone"},
		{"/auth/login", `{"phone":"+13125550100"}`, "password"},
		{"/reviews", `{"alert_id":42}`, "alert_id"},
		{"/reviews", `{"alert_id":"42"}`, "alert_id"},
		{"/reviews", `{"alert_id":"` + uuid.Nil.String() + `","reviewed_at":"2026-02-30T10:00:00Z"}`, "reviewed_at"},
	}

	for _, testCase := range testCases {
		t.Run(testCase.body, func(t *testing.T) {
			testutil.RequireFieldError(t, client.Send(t, http.MethodPost, testCase.path, testCase.body), testCase.expectedField)
		})
	}
}

func TestValidationErrorOmitsSubmittedPassword(t *testing.T) {
	t.Parallel()
	_, _, client := startWithReviewer(t)

	for _, body := range []string{`{"password":"hunter2"}`, `{"phone":"+13125550100","password":["hunter2"]}`, `"hunter2"`} {
		response := client.Send(t, http.MethodPost, "/auth/login", body)

		require.NotContains(t, testutil.RequireError(t, response, http.StatusBadRequest, "invalid_request"), "hunter2")
	}
}

func TestEarliestAndLatestDatesAreAccepted(t *testing.T) {
	t.Parallel()
	server, store, client := startWithReviewer(t)
	alert := server.CreateAlert(t, store)

	require.Equal(t, []uuid.UUID{alert.ID}, listAlertIDs(t, client, "from=0000-01-01&to=9999-12-31"))
}

func TestBodyOver16KiBReturns413(t *testing.T) {
	t.Parallel()
	_, _, client := startWithReviewer(t)

	response := client.PostCredentials(t, client.User.Phone, strings.Repeat("a", 16<<10))

	testutil.RequireError(t, response, http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestUnknownRouteAndMethodReturnJSONErrors(t *testing.T) {
	t.Parallel()
	_, _, client := startWithReviewer(t)

	testutil.RequireError(t, client.Get(t, "/stores"), http.StatusNotFound, "not_found")
	testutil.RequireError(t, client.Send(t, http.MethodDelete, "/reviews", ""), http.StatusMethodNotAllowed, "method_not_allowed")
}

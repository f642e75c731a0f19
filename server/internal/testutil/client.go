package testutil

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillsight/internal/openapi"
	"tillsight/internal/postgres"
)

// Client calls the API with one session's token. A JSON response that violates openapi.yaml is an error.
type Client struct {
	// API is the generated client, for typed requests.
	API     *openapi.ClientWithResponses
	HTTP    *http.Client
	BaseURL string
	Token   string
	User    User
	// Header is added to every request.
	Header http.Header
}

// Response is a complete HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       string
}

// NewClient returns a client for the server at baseURL. With an empty token it sends no Authorization header.
func NewClient(t testing.TB, baseURL, token string) *Client {
	t.Helper()
	header := http.Header{}
	if token != "" {
		header.Set("Authorization", "Bearer "+token)
	}
	transport := &http.Transport{}
	t.Cleanup(transport.CloseIdleConnections)
	httpClient := &http.Client{Transport: contractTransport{header: header, next: transport}}
	api, err := openapi.NewClientWithResponses(baseURL, openapi.WithHTTPClient(httpClient))
	require.NoError(t, err)
	return &Client{API: api, HTTP: httpClient, BaseURL: baseURL, Token: token, Header: header}
}

// SignIn starts a session for user on the server at baseURL.
func SignIn(t testing.TB, baseURL string, user User) *Client {
	t.Helper()
	anonymousClient := NewClient(t, baseURL, "")
	anonymousClient.Header.Set("Connection", "close")
	session := DecodeOK[openapi.Session](t, anonymousClient.PostCredentials(t, user.Phone, user.Password))
	client := NewClient(t, baseURL, session.Token)
	client.User = user
	return client
}

// NewRequest builds a request to path. A body that is not empty is declared as JSON.
func (c *Client) NewRequest(t testing.TB, method, path, body string) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.BaseURL+path, strings.NewReader(body))
	require.NoError(t, err)
	if body != "" {
		request.Header.Set("Content-Type", "application/json")
	}
	return request
}

// Send makes the request that NewRequest builds, and reads the whole response within WaitTimeout.
func (c *Client) Send(t testing.TB, method, path, body string) Response {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), WaitTimeout)
	defer cancel()
	response, err := c.HTTP.Do(c.NewRequest(t, method, path, body).WithContext(ctx))
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: string(responseBody)}
}

// Get makes a GET request to path.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, "")
}

// Post makes a POST request to path, with body encoded as JSON.
func (c *Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	bodyJSON, err := json.Marshal(body)
	require.NoError(t, err)
	return c.Send(t, http.MethodPost, path, string(bodyJSON))
}

// PostCredentials makes a sign-in attempt.
func (c *Client) PostCredentials(t testing.TB, phone, password string) Response {
	t.Helper()
	return c.Post(t, "/auth/login", openapi.Credentials{Phone: phone, Password: password})
}

// PostEvidence requests a new evidence package that contains clip.
func (c *Client) PostEvidence(t testing.TB, clip postgres.Clip) Response {
	t.Helper()
	return c.Post(t, "/evidence", openapi.EvidencePackageInput{
		ID: uuid.New(), TransactionID: clip.TransactionID, Title: "Void", ClipIDs: []uuid.UUID{clip.ID}, ExpiresInDays: 7,
	})
}

// DecodeOK requires status 200, and returns the decoded body.
func DecodeOK[Body any](t testing.TB, response Response) Body {
	t.Helper()
	return decodeBody[Body](t, response, http.StatusOK)
}

// RequireError requires an error response with expectedStatus and expectedCode, and returns its message.
func RequireError(t testing.TB, response Response, expectedStatus int, expectedCode openapi.ErrorCode) string {
	t.Helper()
	actual := decodeBody[openapi.Error](t, response, expectedStatus)
	require.Equal(t, expectedCode, actual.Code)
	return actual.Message
}

// RequireFieldError requires a 400 response whose message starts with expectedField.
func RequireFieldError(t testing.TB, response Response, expectedField string) {
	t.Helper()
	require.Regexp(t, "^"+expectedField+": .+", RequireError(t, response, http.StatusBadRequest, openapi.ErrorCodeInvalidRequest))
}

func decodeBody[Body any](t testing.TB, response Response, expectedStatus int) Body {
	t.Helper()
	require.Equal(t, expectedStatus, response.StatusCode, response.Body)
	var body Body
	require.NoError(t, json.Unmarshal([]byte(response.Body), &body))
	return body
}

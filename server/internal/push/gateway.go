package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"time"
)

const (
	gatewayTimeout   = 10 * time.Second
	maxResponseBytes = 64 << 10
	defaultPushPath  = "/api/push"
)

// ErrUnregisteredToken means that Apple or Google no longer knows the device token.
var ErrUnregisteredToken = errors.New("device token is unregistered")

// Gorush passes on only the text of an APNs or FCM error. APNs's BadDeviceToken is left out:
// it is also the answer for every valid token when the gateway uses the wrong APNs environment.
var unregisteredTokenPattern = regexp.MustCompile(`(?i)unregistered|expiredtoken|not-?registered|requested entity was not found`)

// Gateway is a client of a Gorush server.
type Gateway struct {
	pushURL     string
	iosBundleID string
	httpClient  *http.Client
}

type gorushResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// NewGateway returns a client that posts to gatewayURL, or to Gorush's default path if gatewayURL has none.
func NewGateway(gatewayURL, iosBundleID string) (*Gateway, error) {
	pushURL, err := url.Parse(gatewayURL)
	if err != nil {
		return nil, fmt.Errorf("parse push gateway URL: %w", err)
	}
	if strings.Trim(pushURL.Path, "/") == "" {
		pushURL.Path = defaultPushPath
	}
	return &Gateway{pushURL: pushURL.String(), iosBundleID: iosBundleID, httpClient: &http.Client{Timeout: gatewayTimeout}}, nil
}

// SendNotification posts one notification per request, because Gorush masks the tokens in its failure logs.
func (g *Gateway) SendNotification(ctx context.Context, notification Notification) error {
	body, err := encodeRequest(notification, g.iosBundleID)
	if err != nil {
		return err
	}
	response, err := g.postRequest(ctx, body)
	if err != nil {
		return err
	}
	if response.Counts == 0 {
		return fmt.Errorf("platform %q is disabled in the push gateway", notification.Platform)
	}
	for _, entry := range response.Logs {
		if entry.Type != "failed-push" {
			continue
		}
		if unregisteredTokenPattern.MatchString(entry.Error) {
			return ErrUnregisteredToken
		}
		// An APNs network error quotes the request URL, which contains the device token.
		return fmt.Errorf("push gateway reported: %s", strings.ReplaceAll(entry.Error, notification.DeviceToken, "[token]"))
	}
	return nil
}

func (g *Gateway) postRequest(ctx context.Context, body []byte) (gorushResponse, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.pushURL, bytes.NewReader(body))
	if err != nil {
		return gorushResponse{}, fmt.Errorf("build push gateway request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := g.httpClient.Do(request)
	if err != nil {
		return gorushResponse{}, fmt.Errorf("post to push gateway: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return gorushResponse{}, fmt.Errorf("push gateway returned status %d", response.StatusCode)
	}
	var decoded gorushResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&decoded); err != nil {
		return gorushResponse{}, fmt.Errorf("decode push gateway response: %w", err)
	}
	return decoded, nil
}

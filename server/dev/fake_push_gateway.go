package main

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"

	"github.com/r3labs/sse/v2"
)

// fakePushGateway accepts Gorush requests, and relays each payload to the event stream that dev/fakePush.ts reads.
type fakePushGateway struct {
	streams *sse.Server
}

type gorushRequest struct {
	Notifications []struct {
		Tokens []string `json:"tokens"`
		Data   struct {
			Body json.RawMessage `json:"body"`
		} `json:"data"`
	} `json:"notifications"`
}

func newFakePushGateway() *fakePushGateway {
	streams := sse.New()
	streams.AutoReplay = false
	return &fakePushGateway{streams: streams}
}

func (g *fakePushGateway) handlePush(w http.ResponseWriter, r *http.Request) {
	var request gorushRequest
	if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	tokenCount := 0
	for _, notification := range request.Notifications {
		payload := []byte(notification.Data.Body)
		// data.body is an object for iOS, and that object as a JSON string for Android.
		var androidPayload string
		if json.Unmarshal(payload, &androidPayload) == nil {
			payload = []byte(androidPayload)
		}
		for _, token := range notification.Tokens {
			g.streams.Publish(token, &sse.Event{Data: payload})
			tokenCount++
		}
	}
	w.Header().Set("Content-Type", "application/json")
	_, _ = fmt.Fprintf(w, `{"success":"ok","counts":%d,"logs":[]}`, tokenCount)
}

func (g *fakePushGateway) handleSubscribe(w http.ResponseWriter, r *http.Request) {
	token := r.PathValue("token")
	g.streams.CreateStream(token)
	r.URL.RawQuery = url.Values{"stream": {token}}.Encode()
	g.streams.ServeHTTP(w, r)
}

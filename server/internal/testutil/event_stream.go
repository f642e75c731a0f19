package testutil

import (
	"context"
	"encoding/json"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/r3labs/sse/v2"
	"github.com/stretchr/testify/require"

	"tillsight/internal/openapi"
	"tillsight/internal/stream"
)

// EventStream is an open GET /alerts/stream response. A read that waits longer than WaitTimeout fails.
type EventStream struct {
	// Close disconnects. It also runs when the test ends.
	Close  func()
	reader *sse.EventStreamReader
}

// StreamMessage is one server-sent event.
type StreamMessage struct {
	ID   int64
	Type string
	Data openapi.StreamEvent
}

// OpenStream connects with query, which is empty or starts with "?".
func (c *Client) OpenStream(t testing.TB, query string) *EventStream {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	t.Cleanup(cancel)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.BaseURL+"/alerts/stream"+query, nil)
	require.NoError(t, err)
	response, err := c.HTTP.Do(request) //nolint:bodyclose // Cancelling ctx closes the connection.
	require.NoError(t, err)
	require.Equal(t, http.StatusOK, response.StatusCode)
	require.Equal(t, "text/event-stream", response.Header.Get("Content-Type"))
	return &EventStream{Close: cancel, reader: sse.NewEventStreamReader(response.Body, 1<<16)}
}

// OpenLiveStream connects without a cursor, and returns once the server forwards live events.
func (c *Client) OpenLiveStream(t testing.TB) *EventStream {
	t.Helper()
	events := c.OpenStream(t, "")
	require.Equal(t, stream.TypeHeartbeat, events.RequireMessage(t).Type)
	return events
}

// ReadMessage returns the next message, or io.EOF once the server has ended the stream.
func (s *EventStream) ReadMessage() (StreamMessage, error) {
	defer time.AfterFunc(WaitTimeout, s.Close).Stop()
	var message StreamMessage
	block, err := s.reader.ReadEvent()
	if err != nil {
		return message, err
	}
	fields := map[string]string{}
	for line := range strings.Lines(string(block)) {
		name, value, _ := strings.Cut(strings.TrimSpace(line), ": ")
		fields[name] = value
	}
	message.Type = fields["event"]
	if message.ID, err = strconv.ParseInt(fields["id"], 10, 64); err != nil {
		return message, err
	}
	err = json.Unmarshal([]byte(fields["data"]), &message.Data)
	return message, err
}

// ReadUntilError discards messages, and returns the error that ends the stream.
func (s *EventStream) ReadUntilError() error {
	defer time.AfterFunc(WaitTimeout, s.Close).Stop()
	for {
		if _, err := s.ReadMessage(); err != nil {
			return err
		}
	}
}

// RequireMessage returns the next message, which must exist.
func (s *EventStream) RequireMessage(t testing.TB) StreamMessage {
	t.Helper()
	message, err := s.ReadMessage()
	require.NoError(t, err)
	return message
}

// RequireEvent returns the next message that is not a heartbeat.
func (s *EventStream) RequireEvent(t testing.TB) StreamMessage {
	t.Helper()
	defer time.AfterFunc(WaitTimeout, s.Close).Stop()
	for {
		if message := s.RequireMessage(t); message.Type != stream.TypeHeartbeat {
			return message
		}
	}
}

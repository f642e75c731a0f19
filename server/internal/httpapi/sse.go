package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"sync"
	"time"

	"github.com/r3labs/sse/v2"
)

const (
	sseStreamID     = "events"
	sseWriteTimeout = 10 * time.Second
)

// sseWriter sends server-sent events on one response. Each has its own sse.Server, because a shared one
// blocks every subscriber on the slowest, and replaces event ids when it replays.
type sseWriter struct {
	server  *sse.Server
	cancel  context.CancelFunc
	serving sync.WaitGroup
}

// startSSEWriter returns once the response is subscribed: sse.Server discards an event that is published earlier.
func startSSEWriter(ctx context.Context, w http.ResponseWriter) *sseWriter {
	subscribed := make(chan struct{})
	server := sse.NewWithCallback(func(string, *sse.Subscriber) { close(subscribed) }, nil)
	server.AutoReplay = false
	server.BufferSize = 0
	server.Headers = map[string]string{"Cache-Control": "no-store", "X-Accel-Buffering": "no"}
	server.CreateStream(sseStreamID)

	ctx, cancel := context.WithCancel(ctx)
	request := &http.Request{URL: &url.URL{RawQuery: "stream=" + sseStreamID}}
	writer := &sseWriter{server: server, cancel: cancel}
	writer.serving.Go(func() { server.ServeHTTP(deadlineWriter{w, sseWriteTimeout}, request.WithContext(ctx)) })
	<-subscribed
	return writer
}

// send blocks while the client is not reading, for at most sseWriteTimeout. data must be encodable as JSON.
func (w *sseWriter) send(id int64, eventType string, data any) {
	dataJSON, err := json.Marshal(data)
	if err != nil {
		panic(fmt.Errorf("encode %s event %d: %w", eventType, id, err))
	}
	w.server.Publish(sseStreamID, &sse.Event{ID: strconv.AppendInt(nil, id, 10), Event: []byte(eventType), Data: dataJSON})
}

// close unsubscribes before it closes the server. The opposite order leaks a goroutine.
func (w *sseWriter) close() {
	w.cancel()
	w.serving.Wait()
	w.server.Close()
}

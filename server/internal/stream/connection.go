package stream

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
)

const maxConnectionsPerUser = 10

// The message types that carry no event.
const (
	TypeHeartbeat       = "heartbeat"
	TypeRefetchRequired = "refetch_required"
)

// ErrTooManyConnections refuses a connection above the limit, which each replica applies separately.
var ErrTooManyConnections = fmt.Errorf("user already has the maximum of %d open streams", maxConnectionsPerUser)

// Message is one item on a connection. Event is nil for TypeHeartbeat and TypeRefetchRequired.
type Message struct {
	Type        string
	LastEventID int64
	Event       *Event
}

// Connection is one client's stream.
type Connection struct {
	// LastEventID is the client's cursor. Serve advances it.
	LastEventID int64
	// LoadStoreIDs returns the stores that the client may currently see, in a stable order. An error ends the stream.
	LoadStoreIDs func(context.Context) ([]uuid.UUID, error)
	// Send may block, which delays only this connection.
	Send func(Message)
}

// ReserveConnection counts a connection against the limit of userID until release is called.
func (b *Broker) ReserveConnection(userID string) (release func(), err error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.connectionCountByUserID[userID] == maxConnectionsPerUser {
		return nil, ErrTooManyConnections
	}
	b.connectionCountByUserID[userID]++
	return func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.connectionCountByUserID[userID]--
	}, nil
}

// Serve sends each event after connection.LastEventID once and in order, until ctx is cancelled or the broker stops.
func (b *Broker) Serve(ctx context.Context, connection *Connection) error {
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-b.stopped:
			return nil
		default:
			if err := b.serveSubscription(ctx, connection); err != nil {
				return err
			}
		}
	}
}

// serveSubscription sends one page from the log and, if that is the last, continues with live events.
func (b *Broker) serveSubscription(ctx context.Context, connection *Connection) error {
	storeIDs, err := connection.LoadStoreIDs(ctx)
	if err != nil {
		return err
	}
	// Subscribing before the read leaves no gap between the page and the live events.
	liveEvents := b.subscriptions.add(storeIDs)
	defer b.subscriptions.remove(liveEvents)
	page, err := b.log.ReadPage(ctx, connection.LastEventID, storeIDs)
	if err != nil {
		return err
	}
	connection.sendPage(page)
	if page.HasMore {
		return nil
	}
	connection.sendMessage(TypeHeartbeat, nil)
	return b.forwardLiveEvents(ctx, connection, liveEvents, storeIDs)
}

// forwardLiveEvents returns when the stream ends, when liveEvents overflows, or when the client's stores change.
func (b *Broker) forwardLiveEvents(ctx context.Context, connection *Connection, liveEvents subscription, storeIDs []uuid.UUID) error {
	heartbeats := time.Tick(b.heartbeatInterval)
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-b.stopped:
			return nil
		case event, isOpen := <-liveEvents:
			if !isOpen {
				return nil
			}
			connection.sendEvent(event)
		case <-heartbeats:
			currentStoreIDs, err := connection.LoadStoreIDs(ctx)
			if err != nil || !slices.Equal(currentStoreIDs, storeIDs) {
				return err
			}
			connection.sendMessage(TypeHeartbeat, nil)
		}
	}
}

func (c *Connection) sendPage(page Page) {
	for _, event := range page.Events {
		c.sendEvent(&event)
	}
	c.LastEventID = page.LastEventID
	if page.RefetchRequired {
		c.sendMessage(TypeRefetchRequired, nil)
	}
}

// sendEvent skips an event that arrived both in a page and live.
func (c *Connection) sendEvent(event *Event) {
	if event.ID > c.LastEventID {
		c.LastEventID = event.ID
		c.sendMessage(event.Type, event)
	}
}

func (c *Connection) sendMessage(messageType string, event *Event) {
	c.Send(Message{Type: messageType, LastEventID: c.LastEventID, Event: event})
}

package stream

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"tillsight/internal/postgres"
)

const (
	pollInterval = 100 * time.Millisecond
	pollTimeout  = 15 * time.Second
)

// Broker reads the log once per replica, and fans its events out to the replica's connections.
type Broker struct {
	log               *Log
	logger            *slog.Logger
	heartbeatInterval time.Duration
	subscriptions     *subscriptionIndex
	stopped           chan struct{}
	// lastEventID is the last event that Run has published.
	lastEventID int64

	mutex                   sync.Mutex
	connectionCountByUserID map[string]int
}

// NewBroker returns a Broker that publishes the events after the current end of log.
func NewBroker(ctx context.Context, log *Log, logger *slog.Logger, heartbeatInterval time.Duration) (*Broker, error) {
	lastEventID, err := log.GetLastEventID(ctx)
	if err != nil {
		return nil, err
	}
	return &Broker{
		log:                     log,
		logger:                  logger,
		heartbeatInterval:       heartbeatInterval,
		subscriptions:           newSubscriptionIndex(),
		stopped:                 make(chan struct{}),
		lastEventID:             lastEventID,
		connectionCountByUserID: map[string]int{},
	}, nil
}

// Run polls until ctx is cancelled, and then ends every connection. It outlasts a database outage.
func (b *Broker) Run(ctx context.Context) {
	defer close(b.stopped)
	ticks := time.Tick(pollInterval)
	var previousErr error
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
		err := b.poll(ctx)
		if err != nil && previousErr == nil && ctx.Err() == nil {
			b.logger.ErrorContext(ctx, "stream polling failed", "error", err)
		} else if err == nil && previousErr != nil {
			b.logger.InfoContext(ctx, "stream polling recovered")
		}
		previousErr = err
	}
}

func (b *Broker) poll(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	return errors.Join(b.log.DrainOutbox(ctx), b.publishNewEvents(ctx))
}

func (b *Broker) publishNewEvents(ctx context.Context) error {
	for {
		page, err := b.log.readPage(ctx, postgres.ListStreamEventsParams{AfterEventID: b.lastEventID, AllStores: true})
		if err != nil {
			return err
		}
		// The log has moved backwards, as after a restore. Each connection checks its own cursor when it resubscribes.
		if page.RefetchRequired {
			b.subscriptions.removeAll()
		}
		b.subscriptions.publish(page.Events)
		b.lastEventID = page.LastEventID
		if !page.HasMore {
			return nil
		}
	}
}

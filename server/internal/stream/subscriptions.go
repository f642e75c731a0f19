package stream

import (
	"sync"

	"github.com/google/uuid"
)

const subscriptionBufferSize = 256

// subscription receives the live events of some stores. It is closed when it is removed from its index.
type subscription chan *Event

type subscriptionIndex struct {
	mutex     sync.Mutex
	storeIDs  map[subscription][]uuid.UUID
	byStoreID map[uuid.UUID]map[subscription]struct{}
}

func newSubscriptionIndex() *subscriptionIndex {
	return &subscriptionIndex{
		storeIDs:  map[subscription][]uuid.UUID{},
		byStoreID: map[uuid.UUID]map[subscription]struct{}{},
	}
}

func (i *subscriptionIndex) add(storeIDs []uuid.UUID) subscription {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	events := make(subscription, subscriptionBufferSize)
	i.storeIDs[events] = storeIDs
	for _, storeID := range storeIDs {
		if i.byStoreID[storeID] == nil {
			i.byStoreID[storeID] = map[subscription]struct{}{}
		}
		i.byStoreID[storeID][events] = struct{}{}
	}
	return events
}

// publish never blocks: a subscription whose buffer is full is removed, and its connection catches up from the log.
func (i *subscriptionIndex) publish(events []Event) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	for _, event := range events {
		for subscriber := range i.byStoreID[event.StoreID] {
			select {
			case subscriber <- &event:
			default:
				i.removeLocked(subscriber)
			}
		}
	}
}

func (i *subscriptionIndex) remove(subscriber subscription) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.removeLocked(subscriber)
}

func (i *subscriptionIndex) removeAll() {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	for subscriber := range i.storeIDs {
		i.removeLocked(subscriber)
	}
}

func (i *subscriptionIndex) removeLocked(subscriber subscription) {
	storeIDs, isPresent := i.storeIDs[subscriber]
	if !isPresent {
		return
	}
	for _, storeID := range storeIDs {
		delete(i.byStoreID[storeID], subscriber)
	}
	delete(i.storeIDs, subscriber)
	close(subscriber)
}

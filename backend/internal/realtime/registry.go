package realtime

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"sync"
)

// registry holds the subscriptions of this process. It is open only while the relay listens, so
// a connected client never misses an event.
type registry struct {
	mutex sync.Mutex
	// subscriptions maps each member of a channel to its sequence number, which tells its age.
	subscriptions      map[channel]map[*subscription]int
	lastSequenceNumber int
	isOpen             bool
	// opened is closed when the registry next opens.
	opened chan struct{}
}

func newRegistry() *registry {
	return &registry{
		subscriptions: map[channel]map[*subscription]int{},
		opened:        make(chan struct{}),
	}
}

func (r *registry) open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = true
	close(r.opened)
	r.opened = make(chan struct{})
}

func (r *registry) close() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = false
	for _, members := range r.subscriptions {
		for member := range members {
			member.close()
		}
	}
}

// subscribe waits until the registry is open.
func (r *registry) subscribe(ctx context.Context, channels []channel) (*subscription, error) {
	r.mutex.Lock()
	for !r.isOpen {
		opened := r.opened
		r.mutex.Unlock()
		select {
		case <-opened:
		case <-ctx.Done():
			return nil, fmt.Errorf("wait for the live event relay: %w", ctx.Err())
		}
		r.mutex.Lock()
	}
	defer r.mutex.Unlock()

	member := newSubscription(channels)
	r.lastSequenceNumber++
	for _, name := range channels {
		if r.subscriptions[name] == nil {
			r.subscriptions[name] = map[*subscription]int{}
		}
		r.subscriptions[name][member] = r.lastSequenceNumber
	}
	return member, nil
}

// closeOldestMembers closes all but the newest maxCount members of the channel name.
func (r *registry) closeOldestMembers(name channel, maxCount int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	sequenceNumbers := r.subscriptions[name]
	members := slices.SortedFunc(maps.Keys(sequenceNumbers), func(a, b *subscription) int {
		return sequenceNumbers[a] - sequenceNumbers[b]
	})
	for index := range len(members) - maxCount {
		members[index].close()
	}
}

func (r *registry) unsubscribe(member *subscription) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, name := range member.channels {
		delete(r.subscriptions[name], member)
		if len(r.subscriptions[name]) == 0 {
			delete(r.subscriptions, name)
		}
	}
}

func (r *registry) deliverEvents(events []event) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	// Merging first gives a member of several channels one message, not one now and one later.
	topicsByMember := map[*subscription][]Topic{}
	for _, delivered := range events {
		for member := range r.subscriptions[delivered.Channel] {
			if delivered.Disconnect {
				member.close()
			}
			topicsByMember[member] = mergeTopics(topicsByMember[member], delivered.Topics)
		}
	}
	for member, topics := range topicsByMember {
		member.addTopics(topics)
	}
}

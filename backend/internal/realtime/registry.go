package realtime

import (
	"context"
	"fmt"
	"sync"
)

// subscription accumulates the topics of one client, so delivery never waits for its socket.
type subscription struct {
	channels []channel
	// hasTopics holds one value while topics is not empty.
	hasTopics chan struct{}
	closed    chan struct{}
	close     func()

	mutex  sync.Mutex
	topics []Topic
}

func newSubscription(channels []channel) *subscription {
	closed := make(chan struct{})
	return &subscription{
		channels:  channels,
		hasTopics: make(chan struct{}, 1),
		closed:    closed,
		close:     sync.OnceFunc(func() { close(closed) }),
	}
}

func (s *subscription) addTopics(topics []Topic) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	wasEmpty := len(s.topics) == 0
	s.topics = mergeTopics(s.topics, topics)
	if wasEmpty && len(s.topics) > 0 {
		s.hasTopics <- struct{}{}
	}
}

// takeTopics must follow a receive from hasTopics.
func (s *subscription) takeTopics() []Topic {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	topics := s.topics
	s.topics = nil
	return topics
}

// registry holds the subscriptions of this process. It is open only while the relay listens, so
// a connected client never misses an event.
type registry struct {
	mutex         sync.Mutex
	subscriptions map[channel]map[*subscription]struct{}
	isOpen        bool
	// opened is closed when the registry next opens.
	opened chan struct{}
}

func newRegistry() *registry {
	return &registry{
		subscriptions: map[channel]map[*subscription]struct{}{},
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
	for _, name := range channels {
		if r.subscriptions[name] == nil {
			r.subscriptions[name] = map[*subscription]struct{}{}
		}
		r.subscriptions[name][member] = struct{}{}
	}
	return member, nil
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

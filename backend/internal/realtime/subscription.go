package realtime

import (
	"sync"
	"time"
)

const (
	minEventInterval  = time.Second
	heartbeatInterval = 25 * time.Second
	// reauthenticationInterval bounds how long an expired session keeps its connection.
	reauthenticationInterval = 5 * time.Minute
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

// streamMessages returns when the subscription is closed or either function fails.
func (s *subscription) streamMessages(writeMessage func(Message) error, verifySession func() error) error {
	heartbeats := time.Tick(heartbeatInterval)
	reauthentications := time.Tick(reauthenticationInterval)
	// hasTopics is nil for minEventInterval after each event, which coalesces a burst.
	hasTopics := s.hasTopics
	var intervalElapsed <-chan time.Time

	err := writeMessage(Message{Type: "ready"})
	for err == nil {
		select {
		case <-s.closed:
			return nil
		case <-hasTopics:
			err = writeMessage(Message{Type: "refetch", Topics: s.takeTopics()})
			hasTopics, intervalElapsed = nil, time.After(minEventInterval)
		case <-intervalElapsed:
			hasTopics = s.hasTopics
		case <-heartbeats:
			err = writeMessage(Message{Type: "heartbeat"})
		case <-reauthentications:
			err = verifySession()
		}
	}
	return err
}

package realtime

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
)

// maxEventsPerPayload keeps a payload under NOTIFY's limit of 8,000 bytes when each event carries
// every topic.
const maxEventsPerPayload = 25

// event is what the relay carries between server processes for one channel.
type event struct {
	Channel    channel `json:"channel"`
	Topics     []Topic `json:"topics,omitempty"`
	Disconnect bool    `json:"disconnect,omitempty"`
}

// batch merges the events that wait for the relay, so its size is bounded by the number of
// channels however long the database is unreachable.
type batch struct {
	events map[channel]event
	// reportingHeadTopics is keyed by the ID of the direct report.
	reportingHeadTopics map[uuid.UUID][]Topic
}

func newBatch() batch {
	return batch{events: map[channel]event{}, reportingHeadTopics: map[uuid.UUID][]Topic{}}
}

func (b batch) isEmpty() bool {
	return len(b.events) == 0 && len(b.reportingHeadTopics) == 0
}

func (b batch) addEvent(added event) {
	current := b.events[added.Channel]
	b.events[added.Channel] = event{
		Channel:    added.Channel,
		Topics:     mergeTopics(current.Topics, added.Topics),
		Disconnect: current.Disconnect || added.Disconnect,
	}
}

func (b batch) addReportingHeadTopics(userID uuid.UUID, topics []Topic) {
	b.reportingHeadTopics[userID] = mergeTopics(b.reportingHeadTopics[userID], topics)
}

func (b batch) addBatch(other batch) {
	for _, added := range other.events {
		b.addEvent(added)
	}
	for userID, topics := range other.reportingHeadTopics {
		b.addReportingHeadTopics(userID, topics)
	}
}

func encodePayloads(events []event) ([]string, error) {
	var payloads []string
	for chunk := range slices.Chunk(events, maxEventsPerPayload) {
		payload, err := json.Marshal(chunk)
		if err != nil {
			return nil, fmt.Errorf("encode %d live events: %w", len(chunk), err)
		}
		payloads = append(payloads, string(payload))
	}
	return payloads, nil
}

func mergeTopics(topics, added []Topic) []Topic {
	for _, topic := range added {
		if !slices.Contains(topics, topic) {
			topics = append(topics, topic)
		}
	}
	return topics
}

package realtime

import (
	"errors"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// recordMessages returns the times of each message type that a client receives during scenario.
// It runs on a synthetic clock, so sleeping takes no real time.
func recordMessages(t *testing.T, scenario func(member *subscription)) map[string][]time.Duration {
	t.Helper()
	timesByType := map[string][]time.Duration{}
	synctest.Test(t, func(t *testing.T) {
		member := newSubscription(nil)
		start := time.Now()
		go func() {
			defer member.close()
			scenario(member)
		}()
		require.NoError(t, member.streamMessages(func(message Message) error {
			timesByType[message.Type] = append(timesByType[message.Type], time.Since(start))
			return nil
		}, func() error { return nil }))
	})
	return timesByType
}

func TestBurstCausesOneEventASecondAndLosesNoChange(t *testing.T) {
	timesByType := recordMessages(t, func(member *subscription) {
		for range 250 {
			member.addTopics([]Topic{TopicDashboard})
			time.Sleep(10 * time.Millisecond)
		}
		time.Sleep(10 * time.Second)
	})

	assert.Equal(t, []time.Duration{0, time.Second, 2 * time.Second, 3 * time.Second}, timesByType["refetch"])
}

func TestIdleClientReceivesHeartbeats(t *testing.T) {
	timesByType := recordMessages(t, func(*subscription) { time.Sleep(time.Minute) })

	assert.Equal(t, []time.Duration{25 * time.Second, 50 * time.Second}, timesByType["heartbeat"])
}

func TestStreamEndsWhenItsSessionExpires(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		errExpired := errors.New("session expired")

		err := newSubscription(nil).streamMessages(func(Message) error { return nil }, func() error { return errExpired })

		assert.ErrorIs(t, err, errExpired)
	})
}

func TestDeliveryToAClientThatNeverReadsNeitherBlocksNorGrows(t *testing.T) {
	subscribers := newRegistry()
	subscribers.open()
	member, err := subscribers.subscribe(t.Context(), []channel{"admins"})
	require.NoError(t, err)

	for range 10_000 {
		subscribers.deliverEvents([]event{{Channel: "admins", Topics: []Topic{TopicDashboard, TopicActivity}}})
	}

	assert.Equal(t, []Topic{TopicDashboard, TopicActivity}, member.takeTopics())
}

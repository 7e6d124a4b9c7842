package servertest

import (
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"lintel/internal/postgres"
	"lintel/internal/realtime"
)

const (
	// liveReadTimeout is shorter than the heartbeat interval, so a wait for a missing message ends.
	liveReadTimeout = 20 * time.Second
	// barrierTopic follows the events under test, so a test can prove that a topic did not arrive
	// without waiting for a timeout.
	barrierTopic realtime.Topic = "barrier"
)

// LiveConnection is a client of /live-events.
type LiveConnection struct {
	server *Server
	socket *websocket.Conn
	userID uuid.UUID
}

// DialLiveEvents connects and sends token, without waiting for the answer.
func (s *Server) DialLiveEvents(token string) *LiveConnection {
	s.t.Helper()
	url := strings.Replace(s.URL, "http", "ws", 1) + "/live-events"
	socket, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), url, nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = socket.Close() })
	require.NoError(s.t, socket.WriteJSON(JSON{"token": token}))
	return &LiveConnection{server: s, socket: socket}
}

// OpenLiveConnection returns a connection that receives only events published from now on.
func (u *User) OpenLiveConnection() *LiveConnection {
	u.server.t.Helper()
	connection := u.server.DialLiveEvents(u.Token)
	connection.userID = u.ID
	require.Equal(u.server.t, "ready", connection.ReadMessage().Type)
	connection.ReadTopics()
	return connection
}

// ReadMessage returns the next message.
func (c *LiveConnection) ReadMessage() realtime.Message {
	c.server.t.Helper()
	message, err := c.receiveMessage()
	require.NoError(c.server.t, err)
	return message
}

// WaitForTopic reads until expected arrives, and returns every topic that it has read.
func (c *LiveConnection) WaitForTopic(expected realtime.Topic) []realtime.Topic {
	c.server.t.Helper()
	var topics []realtime.Topic
	for !slices.Contains(topics, expected) {
		topics = append(topics, c.ReadMessage().Topics...)
	}
	return topics
}

// ReadTopics returns each topic that was published to this user since the last call, sorted.
func (c *LiveConnection) ReadTopics() []realtime.Topic {
	c.server.t.Helper()
	require.NoError(c.server.t, c.server.App.DB.InTransaction(c.server.t.Context(), func(tx *postgres.Tx) error {
		c.server.App.Hub.Publish(tx, realtime.Audience{UserIDs: []uuid.UUID{c.userID}}, barrierTopic)
		return nil
	}))
	topics := c.WaitForTopic(barrierTopic)
	slices.Sort(topics)
	return slices.DeleteFunc(slices.Compact(topics), func(topic realtime.Topic) bool { return topic == barrierTopic })
}

// ReadCloseCode discards messages until the server closes the connection.
func (c *LiveConnection) ReadCloseCode() int {
	c.server.t.Helper()
	for {
		if _, err := c.receiveMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(c.server.t, err, &closeError)
			return closeError.Code
		}
	}
}

func (c *LiveConnection) receiveMessage() (realtime.Message, error) {
	var message realtime.Message
	if err := c.socket.SetReadDeadline(time.Now().Add(liveReadTimeout)); err != nil {
		return message, err
	}
	err := c.socket.ReadJSON(&message)
	return message, err
}

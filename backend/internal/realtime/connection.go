package realtime

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/gorilla/websocket"

	"lintel/internal/identity"
	"lintel/internal/problem"
)

// CloseUnauthorized is the WebSocket close code for an invalid session token.
const CloseUnauthorized = 4401

// MaxUserConnections limits one user's connections to one process. A further one replaces the
// oldest, which is most likely half-open after a change of network.
const MaxUserConnections = 16

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	maxClientMessageBytes = 4096
)

// Authenticator returns the caller that a session token identifies.
type Authenticator func(ctx context.Context, token string) (identity.Caller, error)

// Message is what the server sends on a connection.
type Message struct {
	// Type is ready, refetch or heartbeat.
	Type   string  `json:"type"`
	Topics []Topic `json:"topics,omitempty"`
}

var upgrader = websocket.Upgrader{
	ReadBufferSize:  512,
	WriteBufferSize: 512,
	// The token arrives in a message, so a foreign origin has no ambient credentials to use.
	CheckOrigin: func(*http.Request) bool { return true },
}

// NewHandler returns the WebSocket endpoint. A client's first message is {"token": "..."}.
func (h *Hub) NewHandler(authenticate Authenticator) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		socket, err := upgrader.Upgrade(w, r, nil)
		if err != nil {
			return // Upgrade has written the HTTP error.
		}
		defer func() { _ = socket.Close() }()

		client := &connection{hub: h, socket: socket, authenticate: authenticate}
		// The connection outlives the timeout of the request that opened it.
		closeCode := client.serve(context.WithoutCancel(r.Context()))
		closeMessage := websocket.FormatCloseMessage(closeCode, "")
		_ = socket.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
	})
}

type connection struct {
	hub          *Hub
	socket       *websocket.Conn
	authenticate Authenticator
}

// serve returns the close code that ends the connection.
func (c *connection) serve(ctx context.Context) int {
	token, err := c.readToken()
	if err != nil {
		return websocket.ClosePolicyViolation
	}
	member, err := c.subscribe(ctx, token)
	if err != nil {
		return getCloseCode(err)
	}
	defer c.hub.subscribers.unsubscribe(member)

	// A Disconnect between authenticating and subscribing would otherwise be missed.
	verifySession := func() error { return c.verifyChannels(ctx, token, member.channels) }
	if err := verifySession(); err != nil {
		return getCloseCode(err)
	}

	go func() {
		defer member.close()
		c.discardMessages()
	}()
	return getCloseCode(member.streamMessages(c.writeMessage, verifySession))
}

func (c *connection) readToken() (string, error) {
	c.socket.SetReadLimit(maxClientMessageBytes)
	if err := c.socket.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	var first struct {
		Token string `json:"token"`
	}
	if err := c.socket.ReadJSON(&first); err != nil {
		return "", err
	}
	return first.Token, c.socket.SetReadDeadline(time.Time{})
}

func (c *connection) subscribe(ctx context.Context, token string) (*subscription, error) {
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	caller, err := c.authenticate(ctx, token)
	if err != nil {
		return nil, err
	}
	member, err := c.hub.subscribers.subscribe(ctx, listCallerChannels(caller))
	if err != nil {
		return nil, err
	}
	c.hub.subscribers.closeOldestMembers(getUserChannel(caller.UserID), MaxUserConnections)
	return member, nil
}

// verifyChannels fails unless token is valid and still grants exactly channels.
func (c *connection) verifyChannels(ctx context.Context, token string, channels []channel) error {
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	caller, err := c.authenticate(ctx, token)
	if err != nil {
		return err
	}
	if !slices.Equal(listCallerChannels(caller), channels) {
		return fmt.Errorf("roles or sites of userId=%s have changed", caller.UserID)
	}
	return nil
}

// discardMessages returns when the peer closes. Reading is what processes its control frames.
func (c *connection) discardMessages() {
	for {
		if _, _, err := c.socket.NextReader(); err != nil {
			return
		}
	}
}

func (c *connection) writeMessage(message Message) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteJSON(message)
}

func getCloseCode(err error) int {
	if problem.HasKind(err, problem.Unauthenticated) {
		return CloseUnauthorized
	}
	return websocket.CloseTryAgainLater
}

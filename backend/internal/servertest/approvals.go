package servertest

import (
	"net/http"

	"github.com/google/uuid"

	"lintel/internal/httpapi/generated"
)

// ListApprovals returns the requests of every kind that wait for the client, newest first.
func (c *Client) ListApprovals() []generated.ApprovalItem {
	c.server.t.Helper()
	return Decode[generated.ApprovalPage](c.Get("/approvals")).Items
}

// Approve sends an approval of the request with id.
func (c *Client) Approve(kind generated.ApprovalKind, id uuid.UUID) *Response {
	c.server.t.Helper()
	return c.Decide(id, generated.ApprovalDecision{Kind: kind, Decision: generated.DecisionApproved})
}

// Reject sends a rejection of the request with id.
func (c *Client) Reject(kind generated.ApprovalKind, id uuid.UUID, comment string) *Response {
	c.server.t.Helper()
	return c.Decide(id, generated.ApprovalDecision{Kind: kind, Decision: generated.DecisionRejected, Comment: &comment})
}

// Decide sends any decision on the request with id.
func (c *Client) Decide(id uuid.UUID, decision generated.ApprovalDecision) *Response {
	c.server.t.Helper()
	return c.Post("/approvals/"+id.String()+"/decision", decision)
}

// ListNotifications returns the client's inbox, newest first.
func (c *Client) ListNotifications() []generated.Notification {
	c.server.t.Helper()
	return Decode[generated.NotificationPage](c.Get("/notifications")).Items
}

// RegisterPushToken registers an Android device for the client's session.
func (c *Client) RegisterPushToken(token string) {
	c.server.t.Helper()
	body := generated.PushToken{Token: token, Platform: generated.PushPlatformAndroid}
	c.SendJSON(http.MethodPut, "/me/push-token", body).RequireSuccess()
}

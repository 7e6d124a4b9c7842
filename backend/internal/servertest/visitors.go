package servertest

import (
	"time"

	"github.com/google/uuid"

	"lintel/internal/httpapi/generated"
)

// BuildVisit returns a valid POST /visitors body for a visit to o.Site, from now for two hours.
func (o *Organization) BuildVisit() generated.VisitorInput {
	now := o.server.Clock.Now()
	return generated.VisitorInput{
		ID:          uuid.New(),
		Name:        "Yuki Mori",
		Phone:       new("+81 90 5550 0142"),
		Company:     new("Mori Design"),
		Purpose:     new("Meeting"),
		SiteID:      o.Site.ID,
		WindowStart: now,
		WindowEnd:   now.Add(2 * time.Hour),
	}
}

// CreateVisit sends request and returns the visit.
func (c *Client) CreateVisit(request generated.VisitorInput) generated.Visitor {
	c.server.t.Helper()
	return Decode[generated.Visitor](c.Post("/visitors", request))
}

// CreateApprovedVisit books and approves a visit with the client as its host.
func (c *Client) CreateApprovedVisit(request generated.VisitorInput) generated.Visitor {
	c.server.t.Helper()
	request.Approve = new(true)
	return c.CreateVisit(request)
}

// GetVisit returns the visit with id.
func (c *Client) GetVisit(id uuid.UUID) generated.Visitor {
	c.server.t.Helper()
	return Decode[generated.Visitor](c.Get("/visitors/" + id.String()))
}

// ScanPass scans an approved visit's pass with the scanner set to Auto.
func (c *Client) ScanPass(visit generated.Visitor, gate generated.Gate) *Response {
	c.server.t.Helper()
	return c.Post("/visitors/scan", generated.VisitorScanInput{ID: uuid.New(), PassCode: *visit.PassCode, GateID: gate.ID})
}

package servertest

import (
	"github.com/google/uuid"

	"lintel/internal/httpapi/generated"
)

// AddLeaveType adds a leave type as the organization's admin.
func (o *Organization) AddLeaveType(name string, annualDays float64) generated.LeaveType {
	request := generated.LeaveTypeCreate{ID: uuid.New(), Name: name, AnnualDays: annualDays}
	return Decode[generated.LeaveType](o.Admin.Post("/leave-types", request))
}

// BuildLeaveRequest returns a POST /leave body for whole days. The dates are YYYY-MM-DD.
func BuildLeaveRequest(leaveType generated.LeaveType, startDate, endDate string) JSON {
	return JSON{"id": uuid.New(), "typeId": leaveType.ID, "startDate": startDate, "endDate": endDate}
}

// ApplyForLeave sends a request for whole days.
func (c *Client) ApplyForLeave(leaveType generated.LeaveType, startDate, endDate string) *Response {
	c.server.t.Helper()
	return c.Post("/leave", BuildLeaveRequest(leaveType, startDate, endDate))
}

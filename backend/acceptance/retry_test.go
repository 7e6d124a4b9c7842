package acceptance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

// buildCreateBodies returns a body that an admin may post to each path that creates a record.
func buildCreateBodies(org *servertest.Organization) map[string]any {
	employee, leaveType := org.AddUser(identity.RoleEmployee), org.AddLeaveType("Annual", 20)
	yesterday := servertest.StartTime.AddDate(0, 0, -1)
	return map[string]any{
		"/attendance/corrections": servertest.BuildCorrection(yesterday, "09:00", "17:00"),
		"/attendance/marks":       servertest.BuildMark(employee, yesterday),
		"/cards":                  servertest.JSON{"id": uuid.New(), "userId": employee.ID},
		"/gates":                  generated.GateCreate{ID: uuid.New(), SiteID: org.Site.ID, Name: "Loading dock"},
		"/holidays":               servertest.JSON{"id": uuid.New(), "date": "2027-12-31", "name": "Founders' Day"},
		"/leave":                  servertest.BuildLeaveRequest(leaveType, "2027-03-15", "2027-03-16"),
		"/leave-types":            generated.LeaveTypeCreate{ID: uuid.New(), Name: "Study", AnnualDays: 5},
		"/leave/adjustments": generated.LeaveAdjustmentCreate{
			ID: uuid.New(), UserID: employee.ID, TypeID: leaveType.ID, Year: 2027, Days: 2, Reason: "Carried over",
		},
		"/registered-vehicles": generated.RegisteredVehicleCreate{ID: uuid.New(), Plate: "AA 1", Type: generated.VehicleTypeCar},
		"/sites":               generated.SiteCreate{ID: uuid.New(), Name: "Depot"},
		"/users":               org.BuildUserRequest(identity.RoleEmployee),
		"/vehicles":            org.BuildVehicleEntry(),
		"/visitors":            org.BuildVisit(),
	}
}

func TestConcurrentIdenticalCreatesReturnTheSameRecord(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()

	for path, body := range buildCreateBodies(org) {
		responses := servertest.SendConcurrently(2, func(int) *servertest.Response { return org.Admin.Post(path, body) })

		assert.Equal(t, servertest.Decode[servertest.JSON](responses[0]), servertest.Decode[servertest.JSON](responses[1]), path)
	}
}

func TestOneOfTwoConcurrentCreatorsOfAnIDGetsAConflict(t *testing.T) {
	t.Parallel()
	org := servertest.Start(t).CreateOrganization()
	admins := []*servertest.User{org.Admin, org.AddUser(identity.RoleAdmin)}

	for path, body := range buildCreateBodies(org) {
		responses := servertest.SendConcurrently(2, func(index int) *servertest.Response { return admins[index].Post(path, body) })

		assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, servertest.CountStatuses(responses), path)
	}
}

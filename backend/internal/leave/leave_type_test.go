package leave_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/realtime"
	"lintel/internal/servertest"
)

func listTypes(user *servertest.User) []generated.LeaveType {
	return servertest.Decode[generated.LeaveTypeList](user.Get("/leave-types")).Items
}

func TestDefaultTypesAreAddedOnce(t *testing.T) {
	admin := servertest.Start(t).CreateEmptyOrganization().Admin

	admin.Post("/leave-types/defaults", nil).RequireSuccess()
	admin.Post("/leave-types/defaults", nil).RequireSuccess()

	assert.Len(t, listTypes(admin), 3)
}

func TestRetriedTypeIsReturnedUnchanged(t *testing.T) {
	f := newFixture(t, 20)

	response := f.Admin.Post("/leave-types", generated.LeaveTypeCreate{
		ID: f.annual.ID, Name: f.annual.Name, AnnualDays: f.annual.AnnualDays,
	})

	assert.Equal(t, f.annual, servertest.Decode[generated.LeaveType](response))
}

func TestTypeNameIsUniqueIgnoringCase(t *testing.T) {
	f := newFixture(t, 20)

	response := f.Admin.Post("/leave-types", generated.LeaveTypeCreate{ID: uuid.New(), Name: " ANNUAL ", AnnualDays: 5})

	response.RequireProblem(http.StatusConflict, "leaveTypeNameTaken")
}

func TestFiftyFirstTypeIsRejected(t *testing.T) {
	f := newFixture(t, 20)
	for index := range 49 {
		f.AddLeaveType(fmt.Sprintf("Type %d", index), 1)
	}

	response := f.Admin.Post("/leave-types", generated.LeaveTypeCreate{ID: uuid.New(), Name: "Study"})

	response.RequireProblem(http.StatusUnprocessableEntity, "tooManyLeaveTypes")
}

func TestAllowanceChangeIsAudited(t *testing.T) {
	f := newFixture(t, 20)

	f.Admin.Patch(f.getTypePath(), servertest.JSON{"annualDays": 22.5}).RequireSuccess()

	assert.Equal(t, "Changed the leave type Annual: days a year from 20 to 22.5", f.getAuditSummary("leaveTypeChanged"))
}

func TestArchivedTypeTakesNoNewRequest(t *testing.T) {
	f := newFixture(t, 20)

	f.Admin.Post(f.getTypePath()+"/archive", nil).RequireSuccess()

	assert.Empty(t, listTypes(f.employee))
	f.sendRequest("2027-03-15", "2027-03-16").RequireProblem(http.StatusUnprocessableEntity, "leaveTypeArchived")
}

func TestArchivedTypeHasABalanceOnlyInYearsInWhichItWasUsed(t *testing.T) {
	f := newFixture(t, 20)
	f.createApproved("2027-03-15", "2027-03-16")

	f.Admin.Post(f.getTypePath()+"/archive", nil).RequireSuccess()

	assert.Equal(t, 18.0, f.getAvailableDays(2027))
	assert.Empty(t, servertest.Decode[generated.LeaveBalanceList](f.employee.Get("/leave/balances?year=2028")).Items)
}

func TestNewTypeUpdatesTheSetupGuideLive(t *testing.T) {
	admin := servertest.Start(t).CreateEmptyOrganization().Admin
	connection := admin.OpenLiveConnection()

	admin.Post("/leave-types/defaults", nil).RequireSuccess()

	assert.Contains(t, connection.ReadTopics(), realtime.TopicDashboard)
}

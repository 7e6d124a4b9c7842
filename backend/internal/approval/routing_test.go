package approval_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/approval"
	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
	"lintel/internal/servertest"
)

const kind = generated.ApprovalKindVehicle

// fixture has a guard, whose unknown vehicles are the requests under test, and their reporting head.
type fixture struct {
	*servertest.Organization
	server    *servertest.Server
	head      *servertest.User
	requester *servertest.User
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	head := org.AddUser(identity.RoleSupervisor, servertest.WithName("Sam Ortega"))
	return fixture{org, server, head, org.AddUser(identity.RoleGuard, servertest.ReportsTo(head), servertest.WithName("Gita Nair"))}
}

func (f fixture) openRequest() uuid.UUID {
	return f.requester.LogVehicle(f.BuildVehicleEntry()).ID
}

func TestRequestGoesOnlyToTheReportingHead(t *testing.T) {
	f := newFixture(t)
	otherSupervisor := f.AddUser(identity.RoleSupervisor)

	log := f.requester.LogVehicle(f.BuildVehicleEntry())

	assert.Equal(t, []string{"Sam Ortega"}, log.Approval.WaitingOn)
	assert.Len(t, f.head.ListApprovals(), 1)
	assert.Empty(t, f.Admin.ListApprovals())
	assert.Empty(t, otherSupervisor.ListApprovals())
}

func TestRequestWithoutAReportingHeadGoesToEveryAdmin(t *testing.T) {
	f := newFixture(t)
	secondAdmin := f.AddUser(identity.RoleAdmin)

	f.AddUser(identity.RoleGuard).LogVehicle(f.BuildVehicleEntry())

	assert.Len(t, f.Admin.ListApprovals(), 1)
	assert.Len(t, secondAdmin.ListApprovals(), 1)
	assert.Empty(t, f.head.ListApprovals())
}

func TestPendingRequestMovesToANewHead(t *testing.T) {
	f := newFixture(t)
	newHead := f.AddUser(identity.RoleSupervisor)
	id := f.openRequest()

	f.UpdateUser(f.requester, servertest.JSON{"reportingHeadId": newHead.ID})

	assert.Len(t, newHead.ListApprovals(), 1)
	assert.Empty(t, f.head.ListApprovals())
	assert.Empty(t, f.Admin.ListApprovals())
	f.head.Approve(kind, id).RequireProblem(http.StatusForbidden, "notApprover")
}

func TestPendingRequestMovesToTheAdminsWhenItsNewHeadIsDeactivated(t *testing.T) {
	f := newFixture(t)
	newHead := f.AddUser(identity.RoleSupervisor)
	id := f.openRequest()
	f.UpdateUser(f.requester, servertest.JSON{"reportingHeadId": newHead.ID})

	f.DeactivateUser(newHead)

	assert.Len(t, f.Admin.ListApprovals(), 1)
	f.head.Approve(kind, id).RequireProblem(http.StatusForbidden, "notApprover")
}

func TestNewHeadIsNotifiedOfAPendingRequestOnce(t *testing.T) {
	f := newFixture(t)
	newHead := f.AddUser(identity.RoleSupervisor)
	f.openRequest()
	f.UpdateUser(f.requester, servertest.JSON{"reportingHeadId": newHead.ID})

	f.server.RunJobs()
	f.server.RunJobs()

	assert.Len(t, newHead.ListNotifications(), 1)
	assert.Len(t, f.head.ListNotifications(), 1)
}

func TestSoleAdminsRequestStaysPendingWithNoApprover(t *testing.T) {
	f := newFixture(t)

	log := f.Admin.LogVehicle(f.BuildVehicleEntry())

	assert.Equal(t, generated.ApprovalStatusPending, log.Status)
	assert.Empty(t, log.Approval.WaitingOn)
	assert.Empty(t, f.Admin.ListApprovals())
	f.Admin.Approve(kind, log.ID).RequireProblem(http.StatusForbidden, "ownRequest")
}

func TestSoleAdminCanNameASupervisorToDecideTheirRequest(t *testing.T) {
	f := newFixture(t)
	log := f.Admin.LogVehicle(f.BuildVehicleEntry())

	f.UpdateUser(f.Admin, servertest.JSON{"reportingHeadId": f.head.ID})

	f.head.Approve(kind, log.ID).RequireSuccess()
}

func TestRequestSkipsAReportingHeadWhoIsItsRequester(t *testing.T) {
	f := newFixture(t)
	headAtGate := f.AddUser(identity.RoleSupervisor, servertest.WithExtraRole(identity.RoleGuard))
	entry := f.BuildVehicleEntry()
	entry.LinkedUserID = &f.AddUser(identity.RoleEmployee, servertest.ReportsTo(headAtGate)).ID

	headAtGate.LogVehicle(entry)

	assert.Empty(t, headAtGate.ListApprovals())
	assert.Len(t, f.Admin.ListApprovals(), 1)
}

func TestAdminCannotDecideBeforeEscalation(t *testing.T) {
	f := newFixture(t)
	id := f.openRequest()

	f.server.Clock.Advance(5*time.Minute - time.Second)

	f.Admin.Approve(kind, id).RequireProblem(http.StatusForbidden, "notApprover")
}

func TestUrgentRequestAlsoReachesTheAdminsAfterFiveMinutes(t *testing.T) {
	f := newFixture(t)
	f.openRequest()

	f.server.Clock.Advance(5 * time.Minute)
	f.server.RunJobs()

	assert.Len(t, f.Admin.ListApprovals(), 1)
	assert.Len(t, f.Admin.ListNotifications(), 1)
	assert.Len(t, f.head.ListApprovals(), 1)
}

func TestEscalationRefreshesTheRequestersListOnce(t *testing.T) {
	f := newFixture(t)
	f.openRequest()
	connection := f.requester.OpenLiveConnection()
	f.server.Clock.Advance(5 * time.Minute)

	f.server.RunJobs()
	firstRunTopics := connection.ReadTopics()
	f.server.RunJobs()

	assert.Equal(t, []realtime.Topic{realtime.TopicVehicles}, firstRunTopics)
	assert.Empty(t, connection.ReadTopics())
}

func TestEscalationRefreshesTheTopicOfTheRequestsKind(t *testing.T) {
	f := newFixture(t)
	f.requester.ApplyForLeave(f.AddLeaveType("Annual", 20), "2027-03-15", "2027-03-16").RequireSuccess()
	f.requester.CreateCorrection(servertest.BuildCorrection(f.server.Clock.Now().AddDate(0, 0, -1), "09:00", "17:00"))
	visit := f.BuildVisit()
	visit.WindowEnd = visit.WindowEnd.AddDate(0, 0, 4)
	f.requester.CreateVisit(visit)
	connection := f.requester.OpenLiveConnection()
	f.server.Clock.Advance(72 * time.Hour)

	f.server.RunJobs()

	assert.Equal(t, []realtime.Topic{realtime.TopicAttendance, realtime.TopicLeave, realtime.TopicVisitors}, connection.ReadTopics())
}

func TestEscalatedRequestIsListedOnceForAHeadWhoIsAnAdmin(t *testing.T) {
	f := newFixture(t)
	f.UpdateUser(f.requester, servertest.JSON{"reportingHeadId": f.Admin.ID})
	f.openRequest()

	f.server.Clock.Advance(time.Hour)

	assert.Len(t, f.Admin.ListApprovals(), 1)
}

func TestOrdinaryRequestEscalatesAfterThreeDays(t *testing.T) {
	f := newFixture(t)
	app := f.server.App
	require.NoError(t, app.DB.InTransaction(t.Context(), func(tx *postgres.Tx) error {
		return app.Approvals.Open(t.Context(), tx, approval.Request{
			ID: uuid.New(), OrganizationID: f.ID, Kind: approval.KindLeave, RequesterID: f.requester.ID, RoutingUserID: f.requester.ID,
		})
	}))

	f.server.Clock.Advance(72*time.Hour - time.Second)
	before := servertest.Decode[generated.ApprovalCounts](f.Admin.Get("/approvals/counts"))
	f.server.Clock.Advance(time.Second)
	after := servertest.Decode[generated.ApprovalCounts](f.Admin.Get("/approvals/counts"))

	assert.Equal(t, generated.ApprovalCounts{}, before)
	assert.Equal(t, generated.ApprovalCounts{Leave: 1, Total: 1}, after)
}

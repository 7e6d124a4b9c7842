package dashboard_test

import (
	"net/http"
	"testing"
	"time"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

// department is a site with its guard, and a supervisor whose reports work there.
type department struct {
	site       generated.Site
	gate       generated.Gate
	guard      *servertest.User
	supervisor *servertest.User
	employee   *servertest.User
}

type fixture struct {
	*servertest.Server
	org          *servertest.Organization
	plant, depot department
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateEmptyOrganization()
	return fixture{Server: server, org: org, plant: addDepartment(org, "Plant"), depot: addDepartment(org, "Depot")}
}

func addDepartment(org *servertest.Organization, name string) department {
	site := org.AddSite(name)
	supervisor := org.AddUser(identity.RoleSupervisor)
	return department{
		site: site, gate: org.AddGate(site, "Main gate"), supervisor: supervisor,
		guard:    org.AddUser(identity.RoleGuard, servertest.AtSites(site)),
		employee: org.AddUser(identity.RoleEmployee, servertest.ReportsTo(supervisor)),
	}
}

// newPopulatedFixture gives the plant, and then the depot, a colleague on leave and these events a
// minute apart: a punch, a visitor's check-in, an approved and a pending vehicle, a denied card and
// a denied pass.
func newPopulatedFixture(t *testing.T) fixture {
	t.Helper()
	f := newFixture(t)
	leaveType := f.org.AddLeaveType("Annual", 20)
	for _, d := range []department{f.plant, f.depot} {
		colleague := f.org.AddUser(identity.RoleEmployee, servertest.ReportsTo(d.supervisor))
		request := servertest.Decode[generated.LeaveRequest](colleague.ApplyForLeave(leaveType, "2027-03-08", "2027-03-08"))
		d.supervisor.Approve(generated.ApprovalKindLeave, request.ID).RequireSuccess()

		for _, addEvent := range []func(){
			func() { d.employee.Punch(d.gate, generated.DirectionIn) },
			func() { d.guard.ScanPass(d.employee.CreateApprovedVisit(f.buildVisit(d, 0)), d.gate).RequireSuccess() },
			func() { d.supervisor.Approve(generated.ApprovalKindVehicle, f.logVehicle(d).ID).RequireSuccess() },
			func() { f.logVehicle(d) },
			func() { f.scanWrongCardCode(d) },
			func() { d.guard.ScanPass(d.employee.CreateApprovedVisit(f.buildVisit(d, time.Hour)), d.gate) },
		} {
			f.Clock.Advance(time.Minute)
			addEvent()
		}
	}
	return f
}

func (f fixture) buildVisit(d department, startDelay time.Duration) generated.VisitorInput {
	visit := f.org.BuildVisit()
	visit.SiteID, visit.WindowStart, visit.WindowEnd = d.site.ID, visit.WindowStart.Add(startDelay), visit.WindowEnd.Add(startDelay)
	return visit
}

func (f fixture) logVehicle(d department) generated.VehicleLog {
	entry := f.org.BuildVehicleEntry()
	entry.GateID, entry.LinkedUserID = d.gate.ID, &d.employee.ID
	return d.guard.LogVehicle(entry)
}

func (f fixture) scanWrongCardCode(d department) {
	scan := f.org.BuildCardScan(f.org.IssueCard(d.employee))
	scan.GateID, scan.TotpCode = d.gate.ID, "00000000"
	d.guard.Post("/cards/scan", scan).RequireProblem(http.StatusUnprocessableEntity, "cardCodeInvalid")
}

func getDashboard(user *servertest.User, query string) generated.Dashboard {
	return servertest.Decode[generated.Dashboard](user.Get("/dashboard?" + query))
}

package vehicle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestEntryFollowsTheReportingLineOfTheLinkedVisitorsHost(t *testing.T) {
	f := newFixture(t)
	head := f.AddUser(identity.RoleSupervisor)
	visit := f.AddUser(identity.RoleEmployee, servertest.ReportsTo(head)).CreateApprovedVisit(f.BuildVisit())
	entry := f.BuildVehicleEntry()
	entry.LinkedVisitorID = &visit.ID

	log := f.guard.LogVehicle(entry)

	assert.Equal(t, visit.Name, log.LinkedName)
	assert.Equal(t, []string{head.FullName}, log.Approval.WaitingOn)
}

func TestVisitorOfAnotherSiteOrOrganizationCannotBeLinked(t *testing.T) {
	f := newFixture(t)
	other := f.server.CreateOrganization()
	atDepot := f.BuildVisit()
	atDepot.SiteID = f.AddSite("Depot").ID

	for _, visit := range []generated.Visitor{f.Admin.CreateVisit(atDepot), other.Admin.CreateVisit(other.BuildVisit())} {
		entry := f.BuildVehicleEntry()
		entry.LinkedVisitorID = &visit.ID

		f.guard.Post("/vehicles", entry).RequireProblem(http.StatusUnprocessableEntity, "linkedVisitorUnavailable")
	}
}

func TestEntryCannotLinkACancelledVisit(t *testing.T) {
	f := newFixture(t)
	visit := f.Admin.CreateApprovedVisit(f.BuildVisit())
	f.Admin.Post("/visitors/"+visit.ID.String()+"/cancel", nil).RequireSuccess()
	entry := f.BuildVehicleEntry()
	entry.LinkedVisitorID = &visit.ID

	f.guard.Post("/vehicles", entry).RequireProblem(http.StatusUnprocessableEntity, "linkedVisitorUnavailable")
}

func TestLogCannotLinkBothAnEmployeeAndAVisitor(t *testing.T) {
	f := newFixture(t)
	entry := f.BuildVehicleEntry()
	entry.LinkedUserID, entry.LinkedVisitorID = &f.Admin.ID, new(f.Admin.CreateVisit(f.BuildVisit()).ID)

	f.guard.Post("/vehicles", entry).RequireProblem(http.StatusUnprocessableEntity, "ambiguousLink")
}

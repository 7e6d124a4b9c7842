package user_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func setReportingHead(org *servertest.Organization, user, head *servertest.User) *servertest.Response {
	return updateUser(org, user, servertest.JSON{"reportingHeadId": head.ID})
}

func TestReportingHeadMustBeAnotherActiveSupervisorOrAdmin(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateEmptyOrganization()
	user, deactivated := org.AddUser(identity.RoleSupervisor), org.AddUser(identity.RoleSupervisor)
	updateUser(org, deactivated, servertest.JSON{"active": false}).RequireSuccess()
	foreignAdmin := server.CreateEmptyOrganization().Admin

	for _, head := range []*servertest.User{user, deactivated, foreignAdmin, org.AddUser(identity.RoleGuard)} {
		setReportingHead(org, user, head).RequireProblem(http.StatusUnprocessableEntity, "invalidReportingHead")
	}
}

func TestReportingCycleIsRejected(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	top := org.AddUser(identity.RoleSupervisor)
	middle := org.AddUser(identity.RoleSupervisor, servertest.ReportsTo(top))
	bottom := org.AddUser(identity.RoleSupervisor, servertest.ReportsTo(middle))

	setReportingHead(org, top, bottom).RequireProblem(http.StatusUnprocessableEntity, "reportingCycle")
}

func TestSoleAdminMayReportToTheirOwnReport(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	supervisor := org.AddUser(identity.RoleSupervisor, servertest.ReportsTo(org.Admin))

	setReportingHead(org, org.Admin, supervisor).RequireSuccess()

	setReportingHead(org, supervisor, org.Admin).RequireSuccess()
}

func TestDemotionThatClosesReportingCycleIsRejected(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	secondAdmin := org.AddUser(identity.RoleAdmin)
	supervisor := org.AddUser(identity.RoleSupervisor, servertest.ReportsTo(secondAdmin))
	setReportingHead(org, secondAdmin, supervisor).RequireSuccess()

	response := updateUser(org, secondAdmin, servertest.JSON{"roles": []string{"supervisor"}})

	response.RequireProblem(http.StatusUnprocessableEntity, "reportingCycle")
}

func TestNullRemovesReportingHead(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	employee := org.AddUser(identity.RoleEmployee, servertest.ReportsTo(org.Admin))

	updateUser(org, employee, servertest.JSON{"reportingHeadId": nil}).RequireSuccess()

	assert.True(t, getUser(org, employee).ReportingHeadID.IsNull())
}

func TestDeactivatedHeadIsHiddenUntilReactivated(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	head := org.AddUser(identity.RoleSupervisor)
	employee := org.AddUser(identity.RoleEmployee, servertest.ReportsTo(head))

	updateUser(org, head, servertest.JSON{"active": false}).RequireSuccess()
	assert.Nil(t, getUser(org, employee).ReportingHeadName)

	updateUser(org, head, servertest.JSON{"active": true}).RequireSuccess()
	assert.Equal(t, &head.FullName, getUser(org, employee).ReportingHeadName)
}

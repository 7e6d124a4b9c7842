package organization_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func getAuditPage(org *servertest.Organization, query string) generated.AuditEntryPage {
	return servertest.Decode[generated.AuditEntryPage](org.Admin.Get("/audit-entries?" + query))
}

func listSummaries(org *servertest.Organization, query string) []string {
	var summaries []string
	for _, entry := range getAuditPage(org, query).Items {
		summaries = append(summaries, entry.Summary)
	}
	return summaries
}

func TestAuditLogDescribesAdministrationNewestFirst(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	asha := org.AddUser(identity.RoleEmployee, servertest.WithName("Asha Rao"))
	org.UpdateUser(asha, servertest.JSON{"roles": []string{"admin", "employee"}})
	org.Admin.Post("/gates/"+org.Gate.ID.String()+"/rotate-secret", nil).RequireSuccess()
	org.UpdatePolicy(generated.OrganizationUpdate{AutoPunchOutHours: new(10), GeofenceRequired: new(false)})

	expected := []string{
		"Changed the policy: auto punch-out hours from 12 to 10; geofence from required to optional",
		"Replaced the QR code of Main gate at Riverside Plant",
		"Changed Asha Rao: roles from employee to employee and admin",
		"Invited Asha Rao as employee",
		"Added Main gate at Riverside Plant",
		"Added the site Riverside Plant",
		"Created Northfield Works with Mira Okafor as its admin",
	}
	assert.Equal(t, expected, listSummaries(org, ""))
}

func TestAuditEntryNamesItsActor(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()

	assert.Equal(t, new("Mira Okafor"), getAuditPage(org, "").Items[0].ActorName)
}

func TestUnchangedPolicyIsNotAudited(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	expected := listSummaries(org, "")

	org.UpdatePolicy(generated.OrganizationUpdate{AutoPunchOutHours: new(12), WorkWeek: &[]int16{5, 4, 3, 2, 1}})

	assert.Equal(t, expected, listSummaries(org, ""))
}

func TestAuditLogIsFiltered(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateEmptyOrganization()
	secondAdmin := org.AddUser(identity.RoleAdmin)
	server.Clock.Advance(24 * time.Hour)
	depot := servertest.Decode[generated.Site](secondAdmin.Post("/sites", generated.SiteCreate{ID: uuid.New(), Name: "Depot"}))
	server.Clock.Advance(24 * time.Hour)
	org.AddGate(depot, "Main gate")
	queries := []string{
		"category=sites",
		"actorId=" + secondAdmin.ID.String(),
		"subjectId=" + depot.ID.String(),
		"from=2027-03-09&to=2027-03-09",
	}

	for _, query := range queries {
		assert.Equal(t, []string{"Added the site Depot"}, listSummaries(org, query), "query=%q", query)
	}
}

func TestAuditPagesContinueWithinOneInstant(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	cursor := getAuditPage(org, "limit=1").NextCursor
	require.NotNil(t, cursor)

	assert.Equal(t, listSummaries(org, "")[1:], listSummaries(org, "cursor="+*cursor))
}

func TestAuditLogIsIsolatedFromOtherOrganizations(t *testing.T) {
	server := servertest.Start(t)
	org, otherOrg := server.CreateOrganization(), server.CreateEmptyOrganization()

	assert.Empty(t, listSummaries(otherOrg, "subjectId="+org.Site.ID.String()))
	assert.Empty(t, listSummaries(otherOrg, "actorId="+org.Admin.ID.String()))
}

package site_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func listSites(user *servertest.User) []generated.Site {
	return servertest.Decode[generated.SiteList](user.Get("/sites")).Items
}

func TestSiteAtZeroCoordinatesGetsDefaultRadius(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	request := generated.SiteCreate{ID: uuid.New(), Name: "  Null   Island "}

	actual := servertest.Decode[generated.Site](org.Admin.Post("/sites", request))

	expected := generated.Site{ID: request.ID, OrgID: org.ID, Name: "Null Island", RadiusM: 150, Gates: []generated.SiteGate{}}
	assert.Equal(t, expected, actual)
}

func TestConcurrentRetriesCreateOneSite(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()
	request := generated.SiteCreate{ID: uuid.New(), Name: "Depot"}

	responses := servertest.SendConcurrently(5, func(int) *servertest.Response { return org.Admin.Post("/sites", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, servertest.CountStatuses(responses))
	assert.Len(t, listSites(org.Admin), 1)
}

func TestSiteIDOfAnotherCreatorConflicts(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()

	response := org.AddUser(identity.RoleAdmin).Post("/sites", generated.SiteCreate{ID: org.Site.ID, Name: "Depot"})

	response.RequireProblem(http.StatusConflict, "idConflict")
}

func TestSiteNameIsUniqueIgnoringCase(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()

	response := org.Admin.Post("/sites", generated.SiteCreate{ID: uuid.New(), Name: "riverside PLANT"})

	assert.Equal(t, new("name"), response.RequireProblem(http.StatusConflict, "siteNameTaken").Field)
}

func TestBlankSiteNameIsRejected(t *testing.T) {
	org := servertest.Start(t).CreateEmptyOrganization()

	response := org.Admin.Post("/sites", generated.SiteCreate{ID: uuid.New(), Name: " \n "})

	response.RequireProblem(http.StatusUnprocessableEntity, "fieldRequired")
}

func TestEmployeeSeesGateNamesWithoutProofs(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()

	response := org.AddUser(identity.RoleEmployee).Get("/sites")

	sites := servertest.Decode[generated.SiteList](response).Items
	require.Len(t, sites, 1)
	assert.Equal(t, []generated.SiteGate{{ID: org.Gate.ID, Name: "Main gate"}}, sites[0].Gates)
	assert.NotContains(t, string(response.Body), *org.Gate.NfcTagID)
	assert.NotContains(t, string(response.Body), org.Gate.QrPayload)
}

func TestSiteUpdateKeepsOmittedFields(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	expected := listSites(org.Admin)
	expected[0].RadiusM = 300

	org.Admin.Patch("/sites/"+org.Site.ID.String(), generated.SiteUpdate{RadiusM: new(300)}).RequireSuccess()

	assert.Equal(t, expected, listSites(org.Admin))
}

func TestArchivingSiteRetiresItsGatesAndGuardAssignments(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	guard := org.AddUser(identity.RoleGuard)

	org.Admin.Post("/sites/"+org.Site.ID.String()+"/archive", nil).RequireSuccess()

	assert.Empty(t, listSites(org.Admin))
	assert.True(t, servertest.Decode[generated.Gate](org.Admin.Get("/gates/"+org.Gate.ID.String())).Archived)
	assert.Empty(t, guard.LoadCaller().SiteIDs)
}

func TestArchivedSiteCannotBeEdited(t *testing.T) {
	org := servertest.Start(t).CreateOrganization()
	path := "/sites/" + org.Site.ID.String()
	org.Admin.Post(path+"/archive", nil).RequireSuccess()

	response := org.Admin.Patch(path, generated.SiteUpdate{RadiusM: new(300)})

	response.RequireProblem(http.StatusConflict, "siteArchived")
}

func TestSiteIsIsolatedFromOtherOrganizations(t *testing.T) {
	server := servertest.Start(t)
	org, outsider := server.CreateOrganization(), server.CreateEmptyOrganization().Admin
	path := "/sites/" + org.Site.ID.String()
	expected := listSites(org.Admin)

	outsider.Get(path).RequireProblem(http.StatusNotFound, "siteNotFound")
	outsider.Patch(path, generated.SiteUpdate{Name: new("Depot")}).RequireProblem(http.StatusNotFound, "siteNotFound")
	outsider.Post(path+"/archive", nil).RequireProblem(http.StatusNotFound, "siteNotFound")
	outsider.Post("/sites", generated.SiteCreate{ID: org.Site.ID, Name: "Depot"}).
		RequireProblem(http.StatusConflict, "idConflict")

	assert.Empty(t, listSites(outsider))
	assert.Equal(t, expected, listSites(org.Admin))
}

package gate_test

import (
	"net/http"
	"net/http/httptest"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func createPosterURL(admin *servertest.User, gate generated.Gate) string {
	return servertest.Decode[generated.SignedLink](admin.Post(getGatePath(gate)+"/poster-link", nil)).URL
}

func TestPosterShowsEscapedNameAndQRCode(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateOrganization()
	gate := org.AddGate(org.Site, "R&D <west>")

	response := server.Anonymous.Get(createPosterURL(org.Admin, gate))

	response.RequireSuccess()
	assert.Contains(t, string(response.Body), "<h1>R&amp;D &lt;west&gt;</h1>")
	assert.Contains(t, string(response.Body), `aria-label="QR code"`)
}

func TestPosterIsNeitherCachedNorSentAsReferrer(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateOrganization()

	header := server.Anonymous.Get(createPosterURL(org.Admin, org.Gate)).Header

	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
}

func TestBrowserSeesExpiryPageAfterFiveMinutes(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateOrganization()
	request := httptest.NewRequest(http.MethodGet, createPosterURL(org.Admin, org.Gate), nil)
	request.Header.Set("Accept", "text/html,*/*")
	server.Clock.Advance(5 * time.Minute)

	response := server.Anonymous.SendRequest(request)

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Contains(t, string(response.Body), "<h1>This link has expired.")
}

func TestPosterLinkRechecksIssuerRole(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateOrganization()
	issuer := org.AddUser(identity.RoleAdmin)
	posterURL := createPosterURL(issuer, org.Gate)

	org.UpdateUser(issuer, servertest.JSON{"roles": []string{"guard"}})

	server.Anonymous.Get(posterURL).RequireProblem(http.StatusNotFound, "linkExpired")
}

func TestLinkAndSessionTokensAreNotInterchangeable(t *testing.T) {
	server := servertest.Start(t)
	org := server.CreateOrganization()
	linkToken := path.Base(createPosterURL(org.Admin, org.Gate))

	server.NewClient(linkToken).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	server.Anonymous.Get("/posters/"+org.Admin.Token).RequireProblem(http.StatusNotFound, "linkExpired")
}

package visitor_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
)

func TestPassPageShowsPassWithoutSignIn(t *testing.T) {
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{Timezone: new("Europe/Berlin")})
	visit := f.createApprovedVisit()

	actual := string(f.server.Anonymous.Get(*visit.PassURL).Body)

	for _, expected := range []string{"Yuki Mori", *visit.PassCode, "QR code", "10:00\u00a0AM – 12:00\u00a0PM CET", "Riverside Plant", "Asha Rao"} {
		assert.Contains(t, actual, expected)
	}
}

func TestPassPageShowsBothDatesOfOvernightVisit(t *testing.T) {
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{Timezone: new("Pacific/Kiritimati")})

	actual := string(f.server.Anonymous.Get(*f.createApprovedVisit().PassURL).Body)

	assert.Contains(t, actual, "Mon, 8 Mar, 11:00\u00a0PM UTC&#43;14:00")
	assert.Contains(t, actual, "Tue, 9 Mar, 1:00\u00a0AM UTC&#43;14:00")
}

func TestPassPageLeaksNeitherPhoneNorItsLink(t *testing.T) {
	f := newFixture(t)

	actual := f.server.Anonymous.Get(*f.createApprovedVisit().PassURL)

	actual.RequireSuccess()
	assert.NotContains(t, string(actual.Body), "5550")
	assert.Equal(t, "no-store", actual.Header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", actual.Header.Get("Referrer-Policy"))
}

func TestMarkupInNameStaysTextOnPassPage(t *testing.T) {
	f := newFixture(t)
	request := f.org.BuildVisit()
	request.Name = "<script>"

	actual := string(f.server.Anonymous.Get(*f.host.CreateApprovedVisit(request).PassURL).Body)

	assert.Contains(t, actual, "&lt;script&gt;")
	assert.NotContains(t, actual, "<script>")
}

func TestPassLinkEndsWithWindow(t *testing.T) {
	f := newFixture(t)
	visit := f.createApprovedVisit()
	f.server.Clock.Set(visit.WindowEnd.Add(time.Second))

	actual := f.server.Anonymous.Get(*visit.PassURL)

	assert.Equal(t, http.StatusNotFound, actual.Status)
	assert.Equal(t, f.server.Anonymous.Get("/passes/unknown").Body, actual.Body)
}

func TestPassLinkEndsOnCancellation(t *testing.T) {
	f := newFixture(t)
	visit := f.createApprovedVisit()

	cancelVisit(f.host, visit).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, f.server.Anonymous.Get(*visit.PassURL).Status)
}

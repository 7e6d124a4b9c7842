package visitor_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func (f fixture) bookVisit(name string, startDelay time.Duration) generated.Visitor {
	request := f.org.BuildVisit()
	request.Name = name
	request.WindowStart, request.WindowEnd = request.WindowStart.Add(startDelay), request.WindowEnd.Add(startDelay)
	return f.host.CreateApprovedVisit(request)
}

func TestTodayListsInsideThenExpectedThenFinished(t *testing.T) {
	f := newFixture(t)
	cancelVisit(f.host, f.bookVisit("Cancelled", -time.Hour)).RequireSuccess()
	f.bookVisit("Later", 3*time.Hour)
	f.bookVisit("Sooner", -time.Minute)
	f.scanPass(f.bookVisit("Inside", 0))

	assert.Equal(t, []string{"Inside", "Sooner", "Later", "Cancelled"}, listVisitorNames(f.host, "view=today"))
}

func TestViewsSplitAtMidnightOfOrganizationsZone(t *testing.T) {
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{Timezone: new("Asia/Tokyo")}) // It is 18:00 there.
	f.bookVisit("Monday 21:00", 3*time.Hour)
	f.bookVisit("Monday 23:00", 5*time.Hour)
	f.bookVisit("Tuesday 23:00", 29*time.Hour)
	f.bookVisit("Wednesday 00:00", 30*time.Hour)

	f.server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, []string{"Monday 21:00"}, listVisitorNames(f.host, "view=past"))
	assert.Equal(t, []string{"Monday 23:00", "Tuesday 23:00"}, listVisitorNames(f.host, "view=today"))
	assert.Equal(t, []string{"Wednesday 00:00"}, listVisitorNames(f.host, "view=upcoming"))
}

func TestPastListsNewestFirst(t *testing.T) {
	f := newFixture(t)
	for index, name := range []string{"First", "Second", "Third"} {
		f.bookVisit(name, time.Duration(index)*time.Hour)
	}

	f.server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, []string{"Third", "Second", "First"}, listVisitorNames(f.host, "view=past"))
}

func TestVisitorStillInsideStaysInTodayAfterMidnight(t *testing.T) {
	f := newFixture(t)
	f.createCheckedInVisit()

	f.server.Clock.Advance(48 * time.Hour)

	assert.Len(t, listVisitorNames(f.guard, "view=today"), 1)
	assert.Empty(t, listVisitorNames(f.guard, "view=past"))
}

func TestFiltersMatchNameCompanyHostAndSite(t *testing.T) {
	f := newFixture(t)
	f.createApprovedVisit()
	expectedCountsByFilter := map[string]int{
		"search=YŪKI": 1, "search=design": 1, "search=asha+rao": 1, "search=tom": 0, "search=%25": 0,
		"siteId=" + f.org.Site.ID.String(): 1, "siteId=" + f.org.AddSite("Harbor Depot").ID.String(): 0,
	}
	for _, view := range []string{"view=today&", "view=past&"} {
		for filter, expectedCount := range expectedCountsByFilter {
			assert.Len(t, listVisitorNames(f.org.Admin, view+filter), expectedCount, view+filter)
		}
		f.server.Clock.Advance(24 * time.Hour)
	}
}

func TestShortSearchOfPastVisitsMatchesOnlyTheStartOfAWord(t *testing.T) {
	f := newFixture(t)
	f.createApprovedVisit()

	f.server.Clock.Advance(24 * time.Hour)

	for search, expectedCount := range map[string]int{"y": 1, "mo": 1, "de": 1, "-+yu": 1, "uki": 1, "ki": 0, "-": 0} {
		assert.Len(t, listVisitorNames(f.guard, "view=past&search="+search), expectedCount, search)
	}
}

func TestShortSearchOfTodaysVisitsMatchesAnyPartOfAName(t *testing.T) {
	f := newFixture(t)
	f.createApprovedVisit()

	assert.Len(t, listVisitorNames(f.guard, "view=today&search=ki"), 1)
}

func TestVisitIsReadableByHostHeadSiteGuardAndAdmin(t *testing.T) {
	f := newFixture(t)
	visit := f.createApprovedVisit()
	for _, view := range []string{"view=today", "view=past"} {
		for _, reader := range []*servertest.User{f.host, f.head, f.guard, f.org.Admin} {
			assert.Len(t, listVisitorNames(reader, view), 1, reader.FullName)
			reader.Get(buildPath(visit, "")).RequireSuccess()
		}
		f.server.Clock.Advance(24 * time.Hour)
	}
}

func TestVisitIsHiddenFromEveryoneElse(t *testing.T) {
	f := newFixture(t)
	visit := f.createApprovedVisit()
	otherGuard, _ := f.addGuardAtOtherSite()
	users := []*servertest.User{otherGuard, f.org.AddUser(identity.RoleEmployee), f.org.AddUser(identity.RoleSupervisor)}
	for _, view := range []string{"view=today", "view=past"} {
		for _, user := range users {
			assert.Empty(t, listVisitorNames(user, view), user.FullName)
			user.Get(buildPath(visit, "")).RequireProblem(http.StatusForbidden, "forbidden")
		}
		f.server.Clock.Advance(24 * time.Hour)
	}
}

func TestAnotherOrganizationNeitherReadsNorChangesVisit(t *testing.T) {
	f := newFixture(t)
	expected := f.createApprovedVisit()
	other := f.server.CreateOrganization()

	for _, response := range []*servertest.Response{
		other.Admin.Get(buildPath(expected, "")), other.Admin.Get(buildPath(expected, "/photo")),
		approveVisit(other.Admin, expected), cancelVisit(other.Admin, expected), recordEvent(other.Admin, expected, "in"),
	} {
		response.RequireProblem(http.StatusNotFound, "visitorNotFound")
	}
	other.Admin.ScanPass(expected, other.Gate).RequireProblem(http.StatusUnprocessableEntity, "unknownPass")
	other.Admin.Post("/visitors", f.org.BuildVisit()).RequireProblem(http.StatusNotFound, "siteNotFound")

	assert.Empty(t, listVisitorNames(other.Admin, ""))
	assert.Equal(t, expected, f.host.GetVisit(expected.ID))
}

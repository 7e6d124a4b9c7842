package dashboard_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

var (
	plantFeed = []string{"Plant denial", "Plant denial", "Plant vehicle", "Plant vehicle", "Plant visitor", "Plant punch"}
	depotFeed = []string{"Depot denial", "Depot denial", "Depot vehicle", "Depot vehicle", "Depot visitor", "Depot punch"}
)

func listActivity(user *servertest.User, query string) generated.ActivityPage {
	return servertest.Decode[generated.ActivityPage](user.Get("/activity?" + query))
}

func formatFeed(user *servertest.User, query string) []string {
	var lines []string
	for _, item := range listActivity(user, query).Items {
		lines = append(lines, fmt.Sprintf("%s %s", item.SiteName, item.Kind))
	}
	return lines
}

func TestFeedIsLimitedToWhatEachRoleMayRead(t *testing.T) {
	f := newPopulatedFixture(t)

	for user, expected := range map[*servertest.User][]string{
		f.org.Admin:                  slices.Concat(depotFeed, plantFeed),
		f.plant.supervisor:           plantFeed,
		f.plant.guard:                {"Plant denial", "Plant denial", "Plant vehicle", "Plant vehicle", "Plant visitor"},
		f.plant.employee:             {"Plant denial", "Plant denial", "Plant visitor", "Plant punch"},
		f.CreateOrganization().Admin: nil,
	} {
		assert.Equal(t, expected, formatFeed(user, ""), user.Email)
	}
}

func TestSiteFilterNarrowsTheFeedAndNeverWidensIt(t *testing.T) {
	f := newPopulatedFixture(t)
	depotQuery := "siteId=" + f.depot.site.ID.String()

	assert.Equal(t, depotFeed, formatFeed(f.org.Admin, depotQuery))
	assert.Empty(t, formatFeed(f.plant.supervisor, depotQuery))
	assert.Empty(t, formatFeed(f.plant.guard, depotQuery))
}

func TestKindFilterSelectsOneKind(t *testing.T) {
	f := newPopulatedFixture(t)

	for kind, count := range map[string]int{"punch": 1, "visitor": 1, "vehicle": 2, "denial": 2} {
		assert.Equal(t, slices.Repeat([]string{"Plant " + kind}, count), formatFeed(f.plant.supervisor, "kind="+kind))
	}
}

func TestPagesListEachItemOnceAlsoWithinOneInstant(t *testing.T) {
	f := newPopulatedFixture(t)
	for _, d := range []department{f.plant, f.depot} {
		d.guard.Punch(d.gate, generated.DirectionIn)
		d.supervisor.Punch(d.gate, generated.DirectionIn)
		f.logVehicle(d)
	}

	for _, user := range []*servertest.User{f.org.Admin, f.plant.supervisor} {
		var actual []generated.ActivityItem
		for cursor := new(""); cursor != nil; {
			page := listActivity(user, "limit=1&cursor="+*cursor)
			actual, cursor = append(actual, page.Items...), page.NextCursor
		}

		assert.Equal(t, listActivity(user, "").Items, actual)
	}
}

func TestDuplicatePunchIsNotInTheFeed(t *testing.T) {
	f := newFixture(t)
	first := f.plant.employee.Punch(f.plant.gate, generated.DirectionIn)
	f.plant.employee.Punch(f.plant.gate, generated.DirectionIn)

	for _, user := range []*servertest.User{f.org.Admin, f.plant.supervisor} {
		items := listActivity(user, "").Items

		require.Len(t, items, 1)
		assert.Equal(t, first.Event.ID, items[0].ID)
	}
}

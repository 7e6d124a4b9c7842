package card_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

func listHolderNames(cards []generated.Card) []string {
	var names []string
	for _, card := range cards {
		names = append(names, card.UserName)
	}
	return names
}

func TestUserWhoNeverHadACardGetsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.guard.Get("/me/card").RequireProblem(http.StatusNotFound, "cardNotFound")
}

func TestCardsArePagedByHolderName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.org.IssueCard(f.guard)
	f.org.IssueCard(f.holder)

	first := servertest.Decode[generated.CardPage](f.org.Admin.Get("/cards?limit=1"))
	rest := f.listCards("cursor=" + *first.NextCursor)

	assert.Equal(t, []string{"Daniel Kim", "Daniel Kim", "Omar Haddad"}, listHolderNames(append(first.Items, rest...)))
}

func TestSearchMatchesANameOrANumber(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.org.IssueCard(f.guard)
	groupedNumber := f.card.CardNumber[4:8] + " " + f.card.CardNumber[8:]

	for search, expected := range map[string][]string{
		"dán KIM":     {"Daniel Kim"},
		groupedNumber: {"Daniel Kim"},
		"%":           nil,
	} {
		actual := listHolderNames(f.listCards("search=" + url.QueryEscape(search)))

		assert.Equal(t, expected, actual, "search=%q", search)
	}
}

func TestEachCountEqualsTheLengthOfItsList(t *testing.T) {
	t.Parallel()
	f := newExpiringFixture(t)
	f.org.IssueCard(f.guard)
	f.server.Clock.Set(endOfMarch.Add(time.Second))
	f.server.RunJobs()

	listLengths := generated.CardCounts{
		ActiveCount:  len(f.listCards("status=active")),
		RevokedCount: len(f.listCards("status=revoked")),
		ExpiredCount: len(f.listCards("status=expired")),
		MissingCount: len(servertest.Decode[generated.UserWithoutCardPage](f.org.Admin.Get("/cards/missing")).Items),
	}

	expected := generated.CardCounts{ActiveCount: 1, RevokedCount: 1, ExpiredCount: 1, MissingCount: 2}
	assert.Equal(t, expected, listLengths)
	assert.Equal(t, expected, f.getCounts())
}

func TestHistoryIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.requireGrant(f.buildScan())
	f.server.Clock.Advance(time.Hour)
	f.requireGrant(f.buildScan())

	first := servertest.Decode[generated.CardScanPage](f.org.Admin.Get(f.getCardPath() + "/scans?limit=1"))
	second := servertest.Decode[generated.CardScanPage](f.org.Admin.Get(f.getCardPath() + "/scans?cursor=" + *first.NextCursor))

	assert.EqualValues(t, "out", *first.Items[0].Direction)
	assert.EqualValues(t, "in", *second.Items[0].Direction)
}

func TestAnotherOrganizationsIDsRevealAndChangeNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.getCard()
	outsider := f.server.CreateOrganization().Admin

	outsider.Get(f.getCardPath()).RequireProblem(http.StatusNotFound, "cardNotFound")
	outsider.Get(f.getCardPath()+"/scans").RequireProblem(http.StatusNotFound, "cardNotFound")
	outsider.Post(f.getCardPath()+"/revoke", servertest.JSON{"reason": "other"}).RequireProblem(http.StatusNotFound, "cardNotFound")
	outsider.Post("/cards", servertest.JSON{"id": uuid.New(), "userId": f.holder.ID}).RequireProblem(http.StatusNotFound, "userNotFound")
	outsider.Post("/cards", servertest.JSON{"id": f.card.ID, "userId": outsider.ID}).RequireProblem(http.StatusConflict, "idConflict")
	outsider.Post("/cards/scan", f.buildScan()).RequireProblem(http.StatusNotFound, "gateNotFound")

	assert.Empty(t, servertest.Decode[generated.CardPage](outsider.Get("/cards?userId="+f.holder.ID.String())).Items)
	assert.Equal(t, expected, f.getCard())
}

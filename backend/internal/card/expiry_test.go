package card_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/servertest"
)

var endOfMarch = time.Date(2027, time.March, 31, 23, 59, 59, 0, time.UTC)

// newExpiringFixture returns a fixture whose card expires at endOfMarch.
func newExpiringFixture(t *testing.T) fixture {
	t.Helper()
	f := newFixture(t)
	f.issueCard(servertest.JSON{"expiryDate": "2027-03-31"}).RequireSuccess()
	f.card = f.getOwnCard()
	return f
}

func (f fixture) countNotifications(title string) int {
	return servertest.QueryValue[int](f.server, "SELECT count(*) FROM notifications WHERE user_id = $1 AND title = $2", f.holder.ID, title)
}

func TestCardExpiresAfterAYearByDefault(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, time.Date(2028, time.March, 8, 23, 59, 59, 0, time.UTC), f.card.ExpiresAt)
}

func TestExpiryDateEndsInTheOrganizationsZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{Timezone: new("Asia/Kolkata")})

	issued := servertest.Decode[generated.Card](f.issueCard(servertest.JSON{"expiryDate": "2027-03-08"}))

	assert.Equal(t, time.Date(2027, time.March, 8, 18, 29, 59, 0, time.UTC), issued.ExpiresAt)
}

func TestExpiryDateOutOfRangeKeepsTheActiveCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, expiryDate := range []string{"2027-03-07", "2037-03-09"} {
		f.issueCard(servertest.JSON{"expiryDate": expiryDate}).RequireProblem(http.StatusUnprocessableEntity, "invalidExpiryDate")
	}

	assert.EqualValues(t, "active", f.getCard().Status)
}

func TestCardIsDeniedAfterAnExactExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.issueCard(servertest.JSON{"expiresAt": servertest.StartTime.Add(time.Hour)}).RequireSuccess()
	f.card = f.getOwnCard()

	f.server.Clock.Advance(time.Hour + time.Second)

	f.requireDenial(f.buildScan(), "cardExpired")
}

func TestExactExpiryOutOfRangeIsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, expiresAt := range []time.Time{servertest.StartTime, servertest.StartTime.AddDate(10, 0, 1)} {
		f.issueCard(servertest.JSON{"expiresAt": expiresAt}).RequireProblem(http.StatusUnprocessableEntity, "invalidExpiresAt")
	}
}

func TestCardWorksInItsLastSecond(t *testing.T) {
	t.Parallel()
	f := newExpiringFixture(t)
	f.server.Clock.Set(endOfMarch)
	f.server.RunJobs()

	f.requireGrant(f.buildScan())
}

func TestExpiredCardIsDeniedBeforeTheJobRuns(t *testing.T) {
	t.Parallel()
	f := newExpiringFixture(t)
	f.server.Clock.Set(endOfMarch.Add(time.Second))

	f.requireDenial(f.buildScan(), "cardExpired")
}

func TestExpiredCardReachesItsHolderWithoutTheSecret(t *testing.T) {
	t.Parallel()
	f := newExpiringFixture(t)
	f.server.Clock.Set(endOfMarch.Add(time.Second))

	actual := f.getOwnCard()

	assert.EqualValues(t, "expired", actual.Status)
	assert.Nil(t, actual.TotpSecret)
}

func TestJobExpiresACardOnce(t *testing.T) {
	t.Parallel()
	f := newExpiringFixture(t)
	f.server.Clock.Set(endOfMarch.Add(time.Second))

	f.server.RunJobs()
	f.server.RunJobs()

	assert.Len(t, f.listCards("status=expired"), 1)
	assert.Equal(t, 1, f.countNotifications("Your access card has expired"))
}

func TestHolderIsWarnedOnceFourteenDaysBeforeExpiry(t *testing.T) {
	t.Parallel()
	f := newExpiringFixture(t)
	warningTime := endOfMarch.AddDate(0, 0, -14)
	var actual []int

	for _, offset := range []time.Duration{-time.Minute, time.Minute, time.Hour} {
		f.server.Clock.Set(warningTime.Add(offset))
		f.server.RunJobs()
		actual = append(actual, f.countNotifications("Your access card expires soon"))
	}

	assert.Equal(t, []int{0, 1, 1}, actual)
}

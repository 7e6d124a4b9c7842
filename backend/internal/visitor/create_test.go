package visitor_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestNewVisitIsPendingAndHasNoPass(t *testing.T) {
	f := newFixture(t)

	actual := f.host.CreateVisit(f.org.BuildVisit())

	assert.Equal(t, generated.VisitorStatusPending, actual.Status)
	assert.Nil(t, actual.PassCode)
	assert.Nil(t, actual.PassURL)
	assert.Equal(t, []string{"Asha Rao", "Daniel Kim"}, actual.Approval.WaitingOn)
}

func TestHostCreatesAndApprovesWithoutInvolvingTheirHead(t *testing.T) {
	f := newFixture(t)

	actual := f.createApprovedVisit()

	assert.Equal(t, generated.VisitorStatusApproved, actual.Status)
	assert.NotNil(t, actual.PassCode)
	assert.Empty(t, f.head.ListApprovals())
	assert.Empty(t, f.head.ListNotifications())
}

func TestOnlyHostApprovesOnCreation(t *testing.T) {
	f := newFixture(t)
	request := f.org.BuildVisit()
	request.HostID, request.Approve = &f.host.ID, new(true)

	f.guard.Post("/visitors", request).RequireProblem(http.StatusForbidden, "notHost")
}

func TestInvalidVisitNamesItsField(t *testing.T) {
	f := newFixture(t)
	now := f.server.Clock.Now()
	testCases := []struct {
		name, phone                 string
		start, end                  time.Time
		expectedCode, expectedField string
	}{
		{" ", "", now, now.Add(time.Hour), "fieldRequired", "name"},
		{"Yuki", "call me", now, now.Add(time.Hour), "invalidPhone", "phone"},
		{"Yuki", "", now.Add(2 * time.Hour), now.Add(time.Hour), "invalidWindow", "windowEnd"},
		{"Yuki", "", now, now.Add(time.Nanosecond), "invalidWindow", "windowEnd"},
		{"Yuki", "", now.Add(-2 * time.Hour), now.Add(-time.Hour), "windowInPast", "windowEnd"},
		{"Yuki", "", now, now.AddDate(0, 0, 32), "windowTooLong", "windowEnd"},
		{"Yuki", "", now.AddDate(3, 0, 0), now.AddDate(3, 0, 1), "windowTooFarAhead", "windowStart"},
	}
	for _, testCase := range testCases {
		request := f.org.BuildVisit()
		request.Name, request.Phone = testCase.name, &testCase.phone
		request.WindowStart, request.WindowEnd = testCase.start, testCase.end

		actual := f.host.Post("/visitors", request).RequireProblem(http.StatusUnprocessableEntity, testCase.expectedCode)

		assert.Equal(t, &testCase.expectedField, actual.Field)
	}
}

func TestConcurrentRetriesCreateOneVisit(t *testing.T) {
	f := newFixture(t)
	request := f.org.BuildVisit()

	responses := servertest.SendConcurrently(4, func(int) *servertest.Response { return f.host.Post("/visitors", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, servertest.CountStatuses(responses))
	assert.Len(t, listVisitorNames(f.host, ""), 1)
	assert.Len(t, f.head.ListNotifications(), 1)
}

func TestIDOfAnotherCreatorsVisitConflicts(t *testing.T) {
	f := newFixture(t)
	request := f.org.BuildVisit()
	f.host.CreateVisit(request)

	f.guard.Post("/visitors", request).RequireProblem(http.StatusConflict, "idConflict")
}

func TestDeactivatedUserCannotBeHost(t *testing.T) {
	f := newFixture(t)
	f.org.DeactivateUser(f.host)
	request := f.org.BuildVisit()
	request.HostID = &f.host.ID

	f.guard.Post("/visitors", request).RequireProblem(http.StatusNotFound, "hostNotFound")
}

func TestGuardRegistersWalkInsOnlyAtAssignedSites(t *testing.T) {
	f := newFixture(t)
	otherGuard, _ := f.addGuardAtOtherSite()
	request := f.org.BuildVisit()
	request.HostID = &f.host.ID

	otherGuard.Post("/visitors", request).RequireProblem(http.StatusForbidden, "siteNotAssigned")
}

func TestVisitBookedByColleagueAsksHostAndIsNoWalkIn(t *testing.T) {
	f := newFixture(t)
	request := f.org.BuildVisit()
	request.HostID = &f.host.ID

	actual := f.org.AddUser(identity.RoleEmployee).CreateVisit(request)

	assert.False(t, actual.WalkIn)
	assert.Equal(t, []string{"A visit needs your approval"}, listNotificationTitles(f.host))
}

func TestUnreadWalkInIsEmailedAfterTwoMinutes(t *testing.T) {
	f := newFixture(t)
	earlierMailCount := len(f.server.ListMail(f.host.Email))
	f.createWalkIn()

	f.server.Clock.Advance(2 * time.Minute)
	f.server.RunJobs()

	actual := f.server.ListMail(f.host.Email)[earlierMailCount:]
	require.Len(t, actual, 1)
	assert.Equal(t, "A visitor is waiting for you", actual[0].Subject)
}

func TestPhoneAndPassCodeAreEncryptedAtRest(t *testing.T) {
	f := newFixture(t)
	visit := f.createApprovedVisit()

	stored := servertest.QueryValue[[]byte](f.server, "SELECT phone_encrypted || pass_code_encrypted FROM visitors")

	assert.NotContains(t, string(stored), visit.Phone)
	assert.NotContains(t, string(stored), *visit.PassCode)
}

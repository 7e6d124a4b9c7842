package user_test

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/peoplecsv"
	"lintel/internal/servertest"
)

const peopleList = "Name\tEmail\tRoles\tReporting head\tGuard sites\n" +
	"José Núñez\tJose@Example.com\tguard, employee\travi@example.com\triverside plant\n" +
	"Ravi Menon\travi@example.com\tsupervisor\n"

func sendList(admin *servertest.User, list string) *servertest.Response {
	return admin.SendBytes(http.MethodPost, "/users/import", "text/csv", []byte(list))
}

func importList(admin *servertest.User, list string) generated.UserImportReport {
	return servertest.Decode[generated.UserImportReport](sendList(admin, list))
}

func countImportedUsers(server *servertest.Server) int {
	return servertest.QueryValue[int](server, "SELECT count(*) FROM users WHERE created_by IS NOT NULL")
}

// createAnalyzedOrganization leaves the statistics and cached plans that a new server has.
func createAnalyzedOrganization(t testing.TB, server *servertest.Server) *servertest.Organization {
	t.Helper()
	org := server.CreateOrganization()
	org.AddLeaveType("Annual", 12)
	_, err := server.App.DB.Pool.Exec(t.Context(), "ANALYZE")
	require.NoError(t, err)
	for range 20 {
		org.AddUser(identity.RoleGuard, servertest.ReportsTo(org.Admin))
	}
	return org
}

// buildLargestList has one reporting line through every row, with each head after their report.
func buildLargestList(domain string) string {
	var list strings.Builder
	list.WriteString("Name,Email,Roles,Reporting head,Guard sites,Annual\n")
	for index := 1; index < peoplecsv.MaxRowCount; index++ {
		fmt.Fprintf(&list, "Person %d,%d@%s,supervisor/guard,%d@%s,Riverside Plant,7.5\n", index, index, domain, index+1, domain)
	}
	fmt.Fprintf(&list, "Last Person,%d@%s,admin\n", peoplecsv.MaxRowCount, domain)
	return list.String()
}

func TestImportStoresRolesSitesAndHeadListedAfterReport(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()

	importList(org.Admin, peopleList)

	actual := server.SignIn("jose@example.com").LoadCaller()
	assert.Equal(t, "José Núñez", actual.FullName)
	assert.ElementsMatch(t, []identity.Role{identity.RoleEmployee, identity.RoleGuard}, actual.Roles)
	assert.Equal(t, []uuid.UUID{org.Site.ID}, actual.SiteIDs)
	assert.Equal(t, &server.SignIn("ravi@example.com").ID, actual.ReportingHeadID)
}

func TestImportDryRunSavesNothingAndPredictsReport(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	admin := server.CreateOrganization().Admin

	response := admin.SendBytes(http.MethodPost, "/users/import?dryRun=true", "text/csv", []byte(peopleList))

	assert.Zero(t, countImportedUsers(server))
	assert.Empty(t, server.ListMail("ravi@example.com"))
	assert.Equal(t, importList(admin, peopleList), servertest.Decode[generated.UserImportReport](response))
}

func TestImportingTwiceAddsAndInvitesNobodyAgain(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	admin := server.CreateOrganization().Admin

	responses := servertest.SendConcurrently(2, func(int) *servertest.Response { return sendList(admin, peopleList) })

	var unchangedCounts []int
	for _, response := range responses {
		unchangedCounts = append(unchangedCounts, servertest.Decode[generated.UserImportReport](response).UnchangedCount)
	}
	assert.ElementsMatch(t, []int{0, 2}, unchangedCounts)
	assert.Equal(t, 2, countImportedUsers(server))
	assert.Len(t, server.ListMail("ravi@example.com"), 1)
}

func TestImportSkipsFaultyRowAndNamesItsLineAndCause(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	report := importList(server.CreateOrganization().Admin, peopleList+"\nIvy Chen\tivy.example.com\n")

	assert.Equal(t, generated.UserImportRow{
		Line: 5, Status: generated.UserImportStatusFaulty, FullName: "Ivy Chen", Email: "ivy.example.com",
		ErrorCode: new("invalidEmail"), UserMessage: new("“ivy.example.com” is not a valid email address."),
	}, report.Rows[2])
	assert.Equal(t, 2, countImportedUsers(server))
}

func TestImportedOpeningBalanceIsAvailableBalance(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	org.AddLeaveType("Annual", 12)

	importList(org.Admin, "Name;Email;Annual leave\nA;a@x.org;7,5\nB;b@x.org;12\nC;c@x.org;0\nD;d@x.org;\n")

	for email, expectedDays := range map[string]float64{"a@x.org": 7.5, "b@x.org": 12, "c@x.org": 0, "d@x.org": 12} {
		actual := servertest.Decode[generated.LeaveBalanceList](server.SignIn(email).Get("/leave/balances"))
		assert.InDelta(t, expectedDays, actual.Items[0].AvailableDays, 0, email)
	}
}

func TestImportedInviteIsRetriedAfterMailFailure(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.Mailer.SetError(errors.New("connection refused"))
	importList(server.CreateOrganization().Admin, peopleList)
	require.Empty(t, server.ListMail("ravi@example.com"))

	server.Mailer.SetError(nil)
	server.Clock.Advance(time.Minute)

	assert.Len(t, server.ListMail("ravi@example.com"), 1)
}

func TestImportedInvitesAreSentAfterOtherMail(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	org := server.CreateOrganization()
	importList(org.Admin, peopleList)
	walkIn := org.BuildVisit()
	walkIn.HostID = &server.SignIn("ravi@example.com").ID
	org.Admin.CreateVisit(walkIn)
	server.Clock.Advance(2 * time.Minute)
	server.RunJobs()

	actual := server.ListMail("ravi@example.com")

	require.Len(t, actual, 2)
	assert.Contains(t, actual[1].Subject, "You're invited")
}

func TestImportIsAuditedWithCountOfEachRole(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	importList(server.CreateOrganization().Admin, peopleList)

	actual := servertest.QueryValue[string](server, "SELECT summary FROM audit_entries WHERE action = 'usersImported'")
	assert.Equal(t, "Invited 2 people from a list: 1 as employee, 1 as guard, 1 as supervisor", actual)
}

func TestImportCannotUseAnotherOrganizationsPeopleOrSites(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	otherAdmin := server.CreateOrganization().Admin
	list := fmt.Sprintf("Name,Email,Roles,Head,Sites\nA,%[1]s\nB,b@x.org,,%[1]s\nC,c@x.org,guard,,Riverside Plant", otherAdmin.Email)

	response := sendList(server.CreateEmptyOrganization().Admin, list)

	assert.Equal(t, 3, servertest.Decode[generated.UserImportReport](response).FaultyCount)
	assert.NotContains(t, string(response.Body), otherAdmin.FullName)
}

func TestImportAcceptsTenThousandRows(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	org := createAnalyzedOrganization(t, server)
	earlierCount := countImportedUsers(server)

	// The service is called directly, so that a slow test machine cannot hit the request timeout.
	_, err := server.App.Users.ImportUsers(t.Context(), org.Admin.LoadCaller(), []byte(buildLargestList("x.org")), false)

	require.NoError(t, err)
	assert.Equal(t, peoplecsv.MaxRowCount, countImportedUsers(server)-earlierCount)
}

func TestImportOverRowLimitSavesNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	response := sendList(server.CreateOrganization().Admin, buildLargestList("x.org")+"One More,more@x.org")

	response.RequireProblem(http.StatusRequestEntityTooLarge, "importTooManyRows")
	assert.Zero(t, countImportedUsers(server))
}

func BenchmarkImportTenThousandRows(b *testing.B) {
	server := servertest.Start(b)
	org := createAnalyzedOrganization(b, server)
	caller := org.Admin.LoadCaller()

	for b.Loop() {
		_, err := server.App.Users.ImportUsers(b.Context(), caller, []byte(buildLargestList(uuid.NewString()[:8]+".org")), false)
		require.NoError(b, err)
	}
}

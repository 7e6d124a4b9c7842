package timesheet_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func TestExportIsAnAttachmentThatIsNotCached(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	header := f.openLink(createMarchLink(f.supervisor, "day")).header

	assert.Equal(t, "attachment; filename=timesheet-by-day-2027-03-01-to-2027-03-31.csv", header.Get("Content-Disposition"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
}

func TestExportHasTheByteOrderMarkAndLineEndingsThatExcelExpects(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	text := f.openLink(createMarchLink(f.supervisor, "person")).text

	assert.True(t, strings.HasPrefix(text, "\xef\xbb\xbfName,Email,"))
	assert.Equal(t, 2, strings.Count(text, "\r\n"))
}

func TestDecimalCommaExportSeparatesCellsWithSemicolons(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.workShift("03-09 09:00", "03-09 16:30")
	request := servertest.JSON{"from": "2027-03-09", "to": "2027-03-09", "layout": "person", "decimalComma": true}
	link := servertest.Decode[generated.SignedLink](f.supervisor.Post("/timesheets/export-link", request))

	_, actual, _ := strings.Cut(f.openLink(link.URL).text, "\r\n")

	assert.Equal(t, "Asha Rao;"+f.employee.Email+";450;7,50;1;0;0;0;0;\r\n", actual)
}

func TestExportKeepsNamesInAnyScript(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	names := []string{"李明", "محمد علي", "आशा राव", `O'Neill, Seán "Jack"`}
	for _, name := range names {
		f.addReport(name)
	}

	actual := selectColumns(f.exportMarch(f.supervisor, "person"), "Name")

	assert.ElementsMatch(t, append(names, "Asha Rao"), actual)
}

func TestNoTextOfAUserBecomesAFormula(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	leaveType := f.org.AddLeaveType("@SUM(A1)", 20)
	leave := servertest.Decode[generated.LeaveRequest](f.employee.ApplyForLeave(leaveType, "2027-03-09", "2027-03-09"))
	f.supervisor.Approve("leave", leave.ID).RequireSuccess()
	f.updateEmployee(servertest.JSON{"fullName": "=1+1", "email": "+1@example.com"})

	byDay := selectColumns(f.exportMarch(f.supervisor, "day"), "Name", "Email", "Leave type")
	byPerson := selectColumns(f.exportMarch(f.supervisor, "person"), "Name", "Email")

	assert.Equal(t, []string{"'=1+1|'+1@example.com|'@SUM(A1)"}, byDay)
	assert.Equal(t, []string{"'=1+1|'+1@example.com"}, byPerson)
}

func TestExportTimesAreInTheOrganizationsZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.org.UpdatePolicy(generated.OrganizationUpdate{Timezone: new("Europe/Berlin")})
	f.workShift("03-27 21:00", "03-28 04:00")

	actual := selectColumns(f.exportMarch(f.supervisor, "day"), "First in", "Last out", "Worked minutes")

	assert.Equal(t, []string{"2027-03-27 22:00|2027-03-28 06:00|420"}, actual)
}

func TestExportHasEachOfManyNamesakesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, err := f.server.App.DB.Pool.Exec(t.Context(), `
		INSERT INTO users (id, organization_id, full_name, email, roles, created_at)
		SELECT gen_random_uuid(), $1, 'Wei Wang', number || '@example.com', '{employee}', now()
		FROM generate_series(1, 120) AS number`, f.org.ID)
	require.NoError(t, err)

	emails := selectColumns(f.exportMarch(f.org.Admin, "person"), "Email")

	assert.Len(t, emails, 123)
	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(emails))), 123)
}

func TestDatabaseFailureAbortsTheDownload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, err := f.server.App.DB.Pool.Exec(t.Context(), "DROP VIEW pending_request_days")
	require.NoError(t, err)

	file := f.openLink(createMarchLink(f.supervisor, "person"))

	assert.Error(t, file.readError)
}

func TestLinkExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	link := createMarchLink(f.supervisor, "day")

	f.server.Clock.Advance(5*time.Minute + time.Second)

	f.server.Anonymous.Get(link).RequireProblem(http.StatusNotFound, "linkExpired")
}

func TestLinkStopsWorkingWhenItsIssuerLosesTheRole(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	issuer := f.org.AddUser(identity.RoleAdmin)
	link := createMarchLink(issuer, "day")

	f.org.UpdateUser(issuer, servertest.JSON{"roles": []string{"employee"}})

	f.server.Anonymous.Get(link).RequireProblem(http.StatusNotFound, "linkExpired")
}

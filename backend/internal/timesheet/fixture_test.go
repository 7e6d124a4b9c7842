package timesheet_test

import (
	"encoding/csv"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/calendar"
	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

const marchQuery = "?from=2027-03-01&to=2027-03-31"

// csvRow maps a column's name to its cell.
type csvRow = map[string]string

// fixture is an organization on Monday, 1 March 2027, with a supervisor and one direct report.
type fixture struct {
	t          *testing.T
	server     *servertest.Server
	org        *servertest.Organization
	supervisor *servertest.User
	employee   *servertest.User
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{t: t, server: servertest.Start(t)}
	f.setTime("03-01 00:00")
	f.org = f.server.CreateOrganization()
	f.supervisor = f.org.AddUser(identity.RoleSupervisor, servertest.WithName("Ravi Menon"))
	f.employee = f.addReport("Asha Rao")
	return f
}

func (f fixture) addReport(fullName string) *servertest.User {
	return f.org.AddUser(identity.RoleEmployee, servertest.WithName(fullName), servertest.ReportsTo(f.supervisor))
}

// setTime sets the clock to "MM-DD HH:MM" of 2027 in UTC.
func (f fixture) setTime(text string) {
	f.t.Helper()
	now, err := time.Parse("2006-01-02 15:04", "2027-"+text)
	require.NoError(f.t, err)
	f.server.Clock.Set(now)
}

func (f fixture) workShift(inAt, outAt string) {
	f.setTime(inAt)
	f.employee.Punch(f.org.Gate, "in")
	f.setTime(outAt)
	f.employee.Punch(f.org.Gate, "out")
}

func (f fixture) requestCorrection(dayOfMarch int, inTime, outTime string) generated.AttendanceRequest {
	return f.employee.CreateCorrection(servertest.BuildCorrection(getMarchDate(dayOfMarch), inTime, outTime))
}

func (f fixture) updateEmployee(changes servertest.JSON) {
	f.org.UpdateUser(f.employee, changes)
}

func getMarchDate(day int) time.Time {
	return calendar.NewDate(2027, time.March, day)
}

func listTimesheets(reader *servertest.User, query string) []generated.Timesheet {
	return servertest.Decode[generated.TimesheetPage](reader.Get("/timesheets" + query)).Items
}

func getSummary(reader *servertest.User) generated.TimesheetSummary {
	return servertest.Decode[generated.TimesheetSummary](reader.Get("/timesheets/summary" + marchQuery))
}

func createMarchLink(issuer *servertest.User, layout string) string {
	request := servertest.JSON{"from": "2027-03-01", "to": "2027-03-31", "layout": layout}
	return servertest.Decode[generated.SignedLink](issuer.Post("/timesheets/export-link", request)).URL
}

// download is a response that was read over a real connection, as streaming requires.
type download struct {
	header    http.Header
	text      string
	readError error
}

func (f fixture) openLink(link string) download {
	f.t.Helper()
	request, err := http.NewRequestWithContext(f.t.Context(), http.MethodGet, f.server.URL+strings.TrimPrefix(link, servertest.PublicURL), nil)
	require.NoError(f.t, err)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return download{readError: err}
	}
	defer func() { assert.NoError(f.t, response.Body.Close()) }()
	require.Equal(f.t, http.StatusOK, response.StatusCode)
	body, err := io.ReadAll(response.Body)
	return download{header: response.Header, text: string(body), readError: err}
}

func (f fixture) exportMarch(issuer *servertest.User, layout string) []csvRow {
	f.t.Helper()
	file := f.openLink(createMarchLink(issuer, layout))
	require.NoError(f.t, file.readError)
	records, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(file.text, "\ufeff"))).ReadAll()
	require.NoError(f.t, err)

	var rows []csvRow
	for _, record := range records[1:] {
		row := csvRow{}
		for index, columnName := range records[0] {
			row[columnName] = record[index]
		}
		rows = append(rows, row)
	}
	return rows
}

// selectColumns returns each row's cells of the named columns, joined by "|".
func selectColumns(rows []csvRow, columnNames ...string) []string {
	var lines []string
	for _, row := range rows {
		var cells []string
		for _, columnName := range columnNames {
			cells = append(cells, row[columnName])
		}
		lines = append(lines, strings.Join(cells, "|"))
	}
	return lines
}

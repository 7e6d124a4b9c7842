package user

import (
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/identity"
	"lintel/internal/peoplecsv"
	"lintel/internal/postgres"
)

// planLines returns each line's fault code, or its status when it has no fault.
func planLines(t *testing.T, lines []string) []string {
	t.Helper()
	organizationID, supervisor := uuid.New(), []identity.Role{identity.RoleSupervisor}
	storedUsers := []postgres.User{
		{Email: "head@x.org", OrganizationID: organizationID, Active: true, Roles: supervisor},
		{Email: "staff@x.org", OrganizationID: organizationID, Active: true, Roles: []identity.Role{identity.RoleEmployee}},
		{Email: "left@x.org", OrganizationID: organizationID, Roles: supervisor},
		{Email: "other@x.org", OrganizationID: uuid.New(), Active: true, Roles: supervisor},
	}
	table, err := peoplecsv.Parse([]byte("name,email,roles,head,sites\n"+strings.Join(lines, "\n")),
		peoplecsv.Catalog{Sites: []peoplecsv.Entry{{Name: "Plant"}}})
	require.NoError(t, err)

	var results []string
	for _, row := range planImport(table.Rows, organizationID, storedUsers) {
		if row.Status == ImportFaulty {
			results = append(results, row.Fault.Code)
		} else {
			results = append(results, string(row.Status))
		}
	}
	return results
}

func TestPlanDecidesSingleRow(t *testing.T) {
	expectedByLine := map[string]string{
		"A,a@x.org":                           "new",
		"A,a@x.org,guard,HEAD@x.org,Plant":    "new",
		"Renamed,STAFF@x.org,boss":            "unchanged",
		",a@x.org":                            "missingName",
		strings.Repeat("é", 121) + ",a@x.org": "nameTooLong",
		"A,":                                  "missingEmail",
		"A,a@x":                               "invalidEmail",
		"A,other@x.org":                       "emailTaken",
		"A,left@x.org":                        "userDeactivated",
		"A,a@x.org,boss":                      "unknownRole",
		"Rao,Asha,a@x.org,guard,,Plant":       "tooManyCells",
		"A,a@x.org,employee,,Plant":           "sitesWithoutGuardRole",
		"A,a@x.org,,nobody@x.org":             "unknownReportingHead",
		"A,a@x.org,,other@x.org":              "unknownReportingHead",
		"A,a@x.org,,Mira Okafor":              "unknownReportingHead",
		"A,a@x.org,,staff@x.org":              "invalidReportingHead",
		"A,a@x.org,,left@x.org":               "invalidReportingHead",
		"A,a@x.org,admin,A@x.org":             "invalidReportingHead",
	}
	for line, expected := range expectedByLine {
		assert.Equal(t, []string{expected}, planLines(t, []string{line}), line)
	}
}

func TestPlanKeepsFirstOfTwoRowsWithOneEmail(t *testing.T) {
	assert.Equal(t, []string{"new", "duplicateEmail"}, planLines(t, []string{"A,a@x.org", "B,A@X.org"}))
}

func TestPlanResolvesReportingLinesInEitherOrder(t *testing.T) {
	testCases := map[string]struct{ lines, expected []string }{
		"head in the list": {
			[]string{"A,a@x.org,,b@x.org", "B,b@x.org,supervisor"},
			[]string{"new", "new"},
		},
		"head without the role": {
			[]string{"A,a@x.org,,b@x.org", "B,b@x.org"},
			[]string{"invalidReportingHead", "new"},
		},
		"stored role overrides the list": {
			[]string{"A,a@x.org,,staff@x.org", "B,staff@x.org,supervisor"},
			[]string{"invalidReportingHead", "unchanged"},
		},
		"fault at the top of a line": {
			[]string{"A,a@x.org,,b@x.org", "B,b@x.org,supervisor,c@x.org", "C,c@x.org,boss"},
			[]string{"faultyReportingHead", "faultyReportingHead", "unknownRole"},
		},
		"cycle of supervisors": {
			[]string{"A,a@x.org,,b@x.org", "B,b@x.org,supervisor,c@x.org", "C,c@x.org,supervisor,b@x.org"},
			[]string{"faultyReportingHead", "reportingCycle", "reportingCycle"},
		},
		"line that turns back at an admin": {
			[]string{"A,a@x.org,admin,b@x.org", "B,b@x.org,supervisor,a@x.org"},
			[]string{"new", "new"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, planLines(t, testCase.lines))

			slices.Reverse(testCase.lines)
			slices.Reverse(testCase.expected)
			assert.Equal(t, testCase.expected, planLines(t, testCase.lines))
		})
	}
}

package peoplecsv

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/identity"
)

func parseCell(t *testing.T, heading, cell string) Row {
	t.Helper()
	table, err := Parse([]byte("Name\tEmail\t"+heading+"\nAsha\tasha@example.com\t"+cell), catalog)
	require.NoError(t, err)
	require.Len(t, table.Rows, 1)
	return table.Rows[0]
}

func TestRolesAreReadInAnyCaseAndWithAnySeparator(t *testing.T) {
	expected := []identity.Role{identity.RoleGuard, identity.RoleAdmin}
	for _, cell := range []string{"guard,admin", "GUARD; Admin; guard", "Security guard and administrator", "guard / admin"} {
		assert.Equal(t, expected, parseCell(t, "Roles", cell).Roles, cell)
	}
}

func TestEmptyRolesMeanEmployee(t *testing.T) {
	assert.Equal(t, []identity.Role{identity.RoleEmployee}, parseCell(t, "Roles", "").Roles)
}

func TestSiteNameMayContainSeparator(t *testing.T) {
	actual := parseCell(t, "Guard sites", "plant 2, pune, RIVERSIDE PLANT")

	assert.Equal(t, []Entry{pune, riverside}, actual.Sites)
}

func TestBalanceIsReadAsPeopleWriteIt(t *testing.T) {
	for cell, expectedDays := range map[string]float64{"0": 0, "12": 12, "12.50": 12.5, "12,5": 12.5, ".5": 0.5, "3 days": 3} {
		assert.Equal(t, []Balance{{sickLeave, expectedDays}}, parseCell(t, "Sick", cell).Balances, cell)
	}
}

func TestUnquotedNameMayContainQuotes(t *testing.T) {
	actual, err := Parse([]byte("Name\tEmail\nRobert \"Bob\" Lee\tbob@example.com"), catalog)

	require.NoError(t, err)
	assert.Equal(t, `Robert "Bob" Lee`, actual.Rows[0].FullName)
}

func TestInvalidCellIsFaultOfItsRow(t *testing.T) {
	testCases := []struct{ heading, cell, expectedCode, expectedText string }{
		{"Roles", "employee, boss", "unknownRole", "“boss”"},
		{"Guard sites", "Riverside Plant; Harbor", "unknownSite", "“Harbor”"},
		{"Annual", "ten", "invalidBalance", "Annual balance “ten”"},
		{"Annual", "-1", "invalidBalance", "“-1”"},
		{"Annual", "1.25", "invalidBalance", "“1.25”"},
		{"Annual", "367", "invalidBalance", "“367”"},
		{"Roles", "guard\tadmin", "tooManyCells", "4 cells but the list has 3 columns"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.cell, func(t *testing.T) {
			actual := parseCell(t, testCase.heading, testCase.cell).Fault

			require.NotNil(t, actual)
			assert.Equal(t, testCase.expectedCode, actual.Code)
			assert.Contains(t, actual.Message, testCase.expectedText)
		})
	}
}

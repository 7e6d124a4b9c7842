package peoplecsv

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"lintel/internal/identity"
	"lintel/internal/problem"
)

var (
	riverside   = Entry{uuid.New(), "Riverside Plant"}
	pune        = Entry{uuid.New(), "Plant 2, Pune"}
	annualLeave = Entry{uuid.New(), "Annual"}
	sickLeave   = Entry{uuid.New(), "Sick leave"}
	catalog     = Catalog{Sites: []Entry{riverside, pune}, LeaveTypes: []Entry{annualLeave, sickLeave}}
)

const referenceList = `Name,Email,Roles,Reporting head,Guard sites,Annual
Mira Okafor,mira@example.com,supervisor,,,12
José Núñez,jose@example.com,guard,mira@example.com,Riverside Plant,7.5
`

func requireProblem(t *testing.T, err error) *problem.Error {
	t.Helper()
	actual, isProblem := problem.From(err)
	require.True(t, isProblem, "expected a problem, got %v", err)
	return actual
}

func TestParseGivesSameRowsForEveryInputForm(t *testing.T) {
	expected := []Row{
		{
			FullName: "Mira Okafor", Email: "mira@example.com", Roles: []identity.Role{identity.RoleSupervisor},
			Balances: []Balance{{annualLeave, 12}},
		},
		{
			FullName: "José Núñez", Email: "jose@example.com", Roles: []identity.Role{identity.RoleGuard},
			ReportingHeadEmail: "mira@example.com", Sites: []Entry{riverside}, Balances: []Balance{{annualLeave, 7.5}},
		},
	}
	replaceAll := func(pairs ...string) string { return strings.NewReplacer(pairs...).Replace(referenceList) }
	header, _, _ := strings.Cut(referenceList, "\n")
	utf16List, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(referenceList)
	require.NoError(t, err)
	inputsByForm := map[string]string{
		"commas":                    referenceList,
		"tabs":                      replaceAll(",", "\t"),
		"semicolons":                replaceAll(",", ";"),
		"decimal comma":             replaceAll(",", ";", "7.5", "7,5"),
		"UTF-8 BOM":                 "\uFEFF" + referenceList,
		"UTF-16 BOM":                utf16List,
		"CRLF":                      replaceAll("\n", "\r\n"),
		"CR":                        replaceAll("\n", "\r"),
		"no final line break":       strings.TrimSpace(referenceList),
		"upper-case header":         replaceAll(header, strings.ToUpper(header)),
		"API names in header":       replaceAll(header, "fullName,email,roles,reporting_head_email,guardSites,annual"),
		"synonyms in header":        replaceAll(header, "Full name*,E-mail address,Role(s),Manager's email,Sites,Annual leave (days)"),
		"wrapped heading":           replaceAll("Reporting head", "\"Reporting\nhead\""),
		"empty rows":                "\n" + replaceAll("\n", "\n\n,,,,,\n  \n"),
		"title rows":                "\"Staff list; March, 2027\nSent by hr@example.com,Name\n\n" + referenceList,
		"total row":                 referenceList + "Total,,,,,19.5\n",
		"units row":                 replaceAll(header, header+"\n,,,,,days"),
		"code fence":                "```csv\n" + referenceList + "```",
		"full-width digits":         replaceAll("7.5", "７．５"),
		"scientific notation":       replaceAll("12", "1.20E+01"),
		"separator hint":            "sep=;\n" + replaceAll(",", ";"),
		"repeated header":           replaceAll("José", header+"\nJosé"),
		"trailing delimiters":       replaceAll("\n", ",,\n"),
		"empty first column":        "," + replaceAll("\n", "\n,"),
		"padded cells":              replaceAll(",", " ,\u00A0", "Mira Okafor", "Mira   Okafor\u200B"),
		"quoted cells":              replaceAll("Mira Okafor", `"Mira Okafor"`, "Email", ` "Email"`),
		"markers in optional cells": replaceAll(",,,", ",N/A,-,"),
		"decomposed accents":        replaceAll("é", "e\u0301"),
		"split name":                replaceAll("Name", "First name,Last name", "Mira ", "Mira,", "José ", "José,"),
		"reordered columns": "Annual,Guard sites,Reporting head,Roles,Email,Name\n" +
			"12,,,supervisor,mira@example.com,Mira Okafor\n" +
			"7.5,Riverside Plant,mira@example.com,guard,jose@example.com,José Núñez\n",
	}
	for form, input := range inputsByForm {
		t.Run(form, func(t *testing.T) {
			actual, err := Parse([]byte(input), catalog)

			require.NoError(t, err)
			for index := range actual.Rows {
				actual.Rows[index].Line = 0
			}
			assert.Equal(t, expected, actual.Rows)
		})
	}
}

func TestParseReportsLinesOfTheOriginalText(t *testing.T) {
	input := "Staff\r\n\r\nName,Email,Notes\r\nAsha,asha@example.com,\"two\r\nlines\"\r\n\r\nIvy,ivy@example.com\r\n"

	actual, err := Parse([]byte(input), catalog)

	require.NoError(t, err)
	require.Len(t, actual.Rows, 2)
	assert.Equal(t, []int{4, 7}, []int{actual.Rows[0].Line, actual.Rows[1].Line})
}

func TestParseReadsNameAndEmailWithoutHeader(t *testing.T) {
	expected := []Row{{Line: 1, FullName: "Asha Rao", Email: "asha@example.com", Roles: []identity.Role{identity.RoleEmployee}}}
	for _, input := range []string{"Asha Rao\tasha@example.com", "asha@example.com, Asha Rao"} {
		actual, err := Parse([]byte(input), catalog)

		require.NoError(t, err)
		assert.Equal(t, expected, actual.Rows)
	}
}

func TestParseListsIgnoredColumns(t *testing.T) {
	actual, err := Parse([]byte("Name,Department,,Email,Study leave\nAsha,Sales,7,asha@example.com,3"), catalog)

	require.NoError(t, err)
	assert.Equal(t, []string{"Department", "Column 3", "Study leave"}, actual.IgnoredColumns)
}

func TestParseAcceptsMaxRowCount(t *testing.T) {
	actual, err := Parse([]byte("Name,Email\n"+strings.Repeat("Asha,asha@example.com\n", MaxRowCount)), catalog)

	require.NoError(t, err)
	assert.Len(t, actual.Rows, MaxRowCount)
}

func TestParseRejectsUnreadableList(t *testing.T) {
	testCases := map[string]struct{ input, expectedCode, expectedText string }{
		"empty text":      {" \n", "importEmpty", "no people"},
		"only a header":   {"Name,Email\n", "importEmpty", "no people"},
		"no header":       {"Asha,asha@example.com,mira@example.com", "importHeaderMissing", "Name and Email"},
		"no name column":  {"Team,Email\nSales,asha@example.com", "importHeaderMissing", "Name and Email"},
		"repeated column": {"Name,Email,Work email\nA,a@example.com,b@example.com", "importColumnDuplicated", "“Work email”"},
		"repeated type":   {"Name,Email,Sick,Sick leave\nA,a@example.com,1,2", "importColumnDuplicated", "“Sick leave”"},
		"Latin-1 bytes":   {"Name,Email\nJos\xe9,jose@example.com", "importEncodingInvalid", "Line 2"},
		"NUL":             {"Name,Email\n\nA\x00,a@example.com", "importEncodingInvalid", "Line 3"},
		"unclosed quote":  {"Name,Email\n\"Asha,a@example.com\nIvy,i@example.com", "importQuoteUnclosed", "line 2"},
		"too many columns": {
			"Name,Email" + strings.Repeat(",x", MaxColumnCount), "importTooManyColumns", "200 columns",
		},
		"too many rows": {
			"Name,Email\n" + strings.Repeat("A,a@example.com\n", MaxRowCount+1), "importTooManyRows", "10,000",
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := Parse([]byte(testCase.input), catalog)

			actual := requireProblem(t, err)
			assert.Equal(t, testCase.expectedCode, actual.Code)
			assert.Contains(t, actual.UserMessage, testCase.expectedText)
		})
	}
}

func FuzzParse(f *testing.F) {
	f.Add([]byte(referenceList))
	f.Add([]byte("\uFEFFTitle\r\nemail;name;sites\r\n\"a@b.c\";\"A \"\"B\"\"\";Plant 2, Pune\r\n"))
	f.Add([]byte("Asha\tasha@example.com\n\"\t\t"))
	f.Fuzz(func(t *testing.T, content []byte) {
		table, err := Parse(content, catalog)
		if err != nil {
			assert.NotEmpty(t, requireProblem(t, err).UserMessage)
			return
		}
		previousLine := 0
		for _, row := range table.Rows {
			storedText := row.FullName + row.Email + row.ReportingHeadEmail
			assert.True(t, utf8.ValidString(storedText))
			assert.NotContains(t, storedText, "\x00")
			assert.True(t, row.Fault != nil || len(row.Roles) > 0)
			assert.Greater(t, row.Line, previousLine)
			previousLine = row.Line
		}
	})
}

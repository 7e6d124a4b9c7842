package peoplecsv

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
)

type field int

const (
	fieldUnknown field = iota
	fieldFullName
	fieldFirstName
	fieldLastName
	fieldEmail
	fieldRoles
	fieldReportingHead
	fieldSites
)

var fieldsByHeading = indexHeadings(map[field][]string{
	fieldFullName:  {"name", "full name", "employee name", "display name"},
	fieldFirstName: {"first name", "given name", "forename"},
	fieldLastName:  {"last name", "family name", "surname"},
	fieldEmail:     {"email", "mail", "work email", "employee email"},
	fieldRoles:     {"role", "roles"},
	fieldSites:     {"guard site", "guard sites", "sites"},
	fieldReportingHead: {
		"reporting head", "reporting head email", "head", "head email", "reports to", "reports to email",
		"manager", "manager email", "supervisor", "supervisor email",
	},
})

type balanceColumn struct {
	index     int
	leaveType Entry
}

// columnMap says what each column of the table holds.
type columnMap struct {
	columnCount     int
	indexesByField  map[field]int
	balanceColumns  []balanceColumn
	ignoredHeadings []string
}

func mapColumns(header []string, leaveTypes []Entry) (columnMap, error) {
	if len(header) > MaxColumnCount {
		return columnMap{}, newTooManyColumnsError(len(header))
	}
	columns := columnMap{columnCount: len(header), indexesByField: map[field]int{}}
	for index, heading := range header {
		if columnField := fieldsByHeading[normalizeHeading(heading)]; columnField != fieldUnknown {
			if earlierIndex, isMapped := columns.indexesByField[columnField]; isMapped {
				return columnMap{}, newDuplicateColumnError(header[earlierIndex], heading)
			}
			columns.indexesByField[columnField] = index
		} else if leaveType, isFound := findLeaveType(heading, leaveTypes); isFound {
			for _, earlier := range columns.balanceColumns {
				if earlier.leaveType == leaveType {
					return columnMap{}, newDuplicateColumnError(header[earlier.index], heading)
				}
			}
			columns.balanceColumns = append(columns.balanceColumns, balanceColumn{index, leaveType})
		} else if heading == "" {
			columns.ignoredHeadings = append(columns.ignoredHeadings, fmt.Sprintf("Column %d", index+1))
		} else {
			columns.ignoredHeadings = append(columns.ignoredHeadings, TruncateCell(heading))
		}
	}
	return columns, nil
}

// findLeaveType matches "Annual", "Annual leave" and "Opening balance: annual (days)" alike.
func findLeaveType(heading string, leaveTypes []Entry) (Entry, bool) {
	for _, getKey := range []func(string) string{normalizeKey, normalizeLeaveHeading} {
		if matches := indexEntries(leaveTypes, getKey)[getKey(heading)]; len(matches) == 1 {
			return matches[0], true
		}
	}
	return Entry{}, false
}

func indexHeadings(headingsByField map[field][]string) map[string]field {
	index := map[string]field{}
	for columnField, headings := range headingsByField {
		for _, heading := range headings {
			index[normalizeHeading(heading)] = columnField
		}
	}
	return index
}

func indexEntries(entries []Entry, getKey func(string) string) map[string][]Entry {
	index := map[string][]Entry{}
	for _, entry := range entries {
		if key := getKey(entry.Name); key != "" {
			index[key] = append(index[key], entry)
		}
	}
	return index
}

// normalizeKey drops case, spaces and punctuation.
func normalizeKey(text string) string {
	return joinWords(text)
}

// normalizeHeading also drops the "s" of "Role(s)" and "Manager's email".
func normalizeHeading(heading string) string {
	return strings.TrimSuffix(joinWords(heading, "s", "optional", "required"), "address")
}

func normalizeLeaveHeading(heading string) string {
	return joinWords(heading, "opening", "balance", "leave", "days", "optional")
}

func joinWords(text string, omittedWords ...string) string {
	words := strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Number)
	})
	return strings.Join(slices.DeleteFunc(words, func(word string) bool {
		return slices.Contains(omittedWords, word)
	}), "")
}

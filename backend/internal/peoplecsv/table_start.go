package peoplecsv

import (
	"slices"
	"strings"
)

// maxTitleLineCount bounds the search for the header, in lines that are not blank.
const maxTitleLineCount = 100

var delimiters = []rune{'\t', ';', ',', '|'}

// tableStart locates the first line of the table, below any title.
type tableStart struct {
	offset    int
	line      int
	delimiter rune
	// impliedHeader is set when that line is already a person.
	impliedHeader []string
}

// findTableStart prefers a header. Without one, only two columns of name and email are unambiguous.
func findTableStart(text string) (tableStart, error) {
	if strings.TrimSpace(text) == "" {
		return tableStart{}, newEmptyListError()
	}
	if start, cells := findLine(text, isHeader); cells != nil {
		return start, nil
	}
	start, cells := findLine(text, func(cells []string) bool {
		return len(cells) > 1 && slices.ContainsFunc(cells, resemblesEmail)
	})
	isFirstLine := strings.TrimSpace(text[:start.offset]) == ""
	if !isFirstLine || len(cells) != 2 || resemblesEmail(cells[0]) == resemblesEmail(cells[1]) {
		return tableStart{}, newMissingHeaderError()
	}
	start.impliedHeader = []string{"Name", "Email"}
	if resemblesEmail(cells[0]) {
		slices.Reverse(start.impliedHeader)
	}
	return start, nil
}

// findLine returns the first line whose cells match under some delimiter, or nil cells. Each line
// is parsed alone, so a stray quote in a title cannot absorb the header.
func findLine(text string, isMatch func(cells []string) bool) (tableStart, []string) {
	start := tableStart{line: 1}
	titleLineCount := 0
	for lineText := range strings.Lines(text) {
		if strings.TrimSpace(lineText) != "" {
			for _, start.delimiter = range delimiters {
				cells, err := readCells(newReader(lineText, start.delimiter))
				if err == nil && isMatch(cells) {
					return start, cells
				}
			}
			titleLineCount++
		}
		if titleLineCount > maxTitleLineCount {
			break
		}
		start.offset += len(lineText)
		start.line++
	}
	return tableStart{}, nil
}

func isHeader(cells []string) bool {
	hasField := map[field]bool{}
	for _, heading := range cells[:min(len(cells), MaxColumnCount)] {
		hasField[fieldsByHeading[normalizeHeading(heading)]] = true
	}
	return hasField[fieldEmail] && (hasField[fieldFullName] || hasField[fieldFirstName])
}

func resemblesEmail(cell string) bool {
	return strings.Contains(cell, "@")
}

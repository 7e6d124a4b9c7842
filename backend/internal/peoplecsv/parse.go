// Package peoplecsv reads a list of people as it is pasted or exported from a spreadsheet.
package peoplecsv

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"
	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"lintel/internal/identity"
)

// Limits of one import.
const (
	MaxRowCount    = 10_000
	MaxColumnCount = 200
)

// Entry is a record that a list can refer to by name.
type Entry struct {
	ID   uuid.UUID
	Name string
}

// Catalog holds the organization's records that a list can refer to.
type Catalog struct {
	Sites      []Entry
	LeaveTypes []Entry
}

// Balance is an opening leave balance.
type Balance struct {
	LeaveType Entry
	Days      float64
}

// Fault says why a row cannot be imported. Message is shown to the admin.
type Fault struct {
	Code    string
	Message string
}

// Row is one person. The caller validates FullName, Email and ReportingHeadEmail.
type Row struct {
	Line               int
	FullName           string
	Email              string
	Roles              []identity.Role
	ReportingHeadEmail string
	Sites              []Entry
	Balances           []Balance
	Fault              *Fault
}

// Table is a parsed list.
type Table struct {
	Rows           []Row
	IgnoredColumns []string
}

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// Parse returns an error only when no row can be trusted. A fault in one row is set on that row.
func Parse(content []byte, catalog Catalog) (Table, error) {
	text, err := decodeText(content)
	if err != nil {
		return Table{}, err
	}
	start, err := findTableStart(text)
	if err != nil {
		return Table{}, err
	}
	reader := newReader(text[start.offset:], start.delimiter)
	header := start.impliedHeader
	if header == nil {
		if header, err = readCells(reader); err != nil {
			return Table{}, fmt.Errorf("read header on line %d: %w", start.line, err)
		}
	}
	columns, err := mapColumns(header, catalog.LeaveTypes)
	if err != nil {
		return Table{}, err
	}

	parser := rowParser{columns: columns, sitesByKey: indexEntries(catalog.Sites, normalizeKey)}
	table := Table{IgnoredColumns: columns.ignoredHeadings}
	for {
		cells, err := readCells(reader)
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return Table{}, fmt.Errorf("read row %d: %w", len(table.Rows)+1, err)
		}
		if len(cells) == 0 || slices.Equal(cells, header) {
			continue
		}
		relativeLine, _ := reader.FieldPos(0)
		line := start.line + relativeLine - 1
		if hasUnclosedQuote(cells, start.delimiter) {
			return Table{}, newUnclosedQuoteError(line)
		}
		row := parser.parseRow(line, cells)
		if isAnnotationRow(row, cells) {
			continue
		}
		if len(table.Rows) == MaxRowCount {
			return Table{}, newTooManyRowsError(line)
		}
		table.Rows = append(table.Rows, row)
	}
	if len(table.Rows) == 0 {
		return Table{}, newEmptyListError()
	}
	return table, nil
}

func decodeText(content []byte) (string, error) {
	decoded, _, err := transform.Bytes(unicodeencoding.BOMOverride(unicodeencoding.UTF8.NewDecoder()), content)
	if err != nil {
		return "", fmt.Errorf("decode %d bytes as text: %w", len(content), err)
	}
	text := lineEndingReplacer.Replace(string(decoded))
	// The decoder substitutes U+FFFD for invalid bytes, which would silently damage a name.
	if index := strings.IndexAny(text, "\uFFFD\x00"); index >= 0 {
		return "", newInvalidEncodingError(1 + strings.Count(text[:index], "\n"))
	}
	return norm.NFC.String(text), nil
}

func newReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// Spreadsheets copy a cell such as Robert "Bob" Lee to the clipboard without quoting it.
	reader.LazyQuotes = true
	// Trimming would also consume the tabs that delimit empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// readCells returns the next record with its cells trimmed and its trailing empty cells removed.
func readCells(reader *csv.Reader) ([]string, error) {
	cells, err := reader.Read()
	cellCount := 0
	for index, cell := range cells {
		cells[index] = strings.TrimFunc(cell, isInvisible)
		if cells[index] != "" {
			cellCount = index + 1
		}
	}
	return cells[:cellCount], err
}

func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}

// isAnnotationRow detects a row of totals, units or punctuation, which describes nobody.
func isAnnotationRow(row Row, cells []string) bool {
	return row.Email == "" && !slices.ContainsFunc(cells, resemblesEmail) &&
		slices.Contains([]string{"", "total", "totals", "grandtotal"}, normalizeKey(row.FullName))
}

// hasUnclosedQuote detects a cell that has absorbed other people's rows, which LazyQuotes permits.
func hasUnclosedQuote(cells []string, delimiter rune) bool {
	return slices.ContainsFunc(cells, func(cell string) bool {
		_, laterLines, _ := strings.Cut(cell, "\n")
		return strings.ContainsRune(laterLines, delimiter) && strings.Contains(laterLines, "@")
	})
}

package peoplecsv

import (
	"cmp"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"

	"lintel/internal/identity"
	"lintel/internal/textinput"
)

const (
	maxBalanceDays      = 366
	maxQuotedCellLength = 80
)

var (
	rolesByKey = map[string]identity.Role{
		"employee":      identity.RoleEmployee,
		"supervisor":    identity.RoleSupervisor,
		"guard":         identity.RoleGuard,
		"securityguard": identity.RoleGuard,
		"admin":         identity.RoleAdmin,
		"administrator": identity.RoleAdmin,
	}
	// emptyMarkers are what people and exports write in an optional cell that has no value.
	emptyMarkers = []string{"-", "–", "—", "n/a", "#n/a", "na", "none", "null"}

	roleSeparatorPattern = regexp.MustCompile(`(?i)[,;|/+&\n]|\band\b`)
	siteSeparatorPattern = regexp.MustCompile(`[,;|/\n]`)
	balancePattern       = regexp.MustCompile(`(?i)^\+?(\d*[.,]?\d+(?:e[+-]?\d+)?)\s*(?:d|days?)?$`)
)

type rowParser struct {
	columns    columnMap
	sitesByKey map[string][]Entry
}

func (parser rowParser) parseRow(line int, cells []string) Row {
	getField := func(columnField field) string {
		index, isMapped := parser.columns.indexesByField[columnField]
		if !isMapped {
			return ""
		}
		return getCell(cells, index)
	}
	fullName := cmp.Or(getField(fieldFullName), getField(fieldFirstName)+" "+getField(fieldLastName))
	roles, rolesFault := parseRoles(clearEmptyMarker(getField(fieldRoles)))
	sites, sitesFault := parser.parseSites(clearEmptyMarker(getField(fieldSites)))
	balances, balancesFault := parser.parseBalances(cells)
	return Row{
		Line:               line,
		FullName:           textinput.NormalizeLine(fullName),
		Email:              getField(fieldEmail),
		Roles:              roles,
		ReportingHeadEmail: clearEmptyMarker(getField(fieldReportingHead)),
		Sites:              sites,
		Balances:           balances,
		Fault:              cmp.Or(parser.checkCellCount(cells), rolesFault, sitesFault, balancesFault),
	}
}

// checkCellCount catches an unquoted delimiter, which shifts every later cell.
func (parser rowParser) checkCellCount(cells []string) *Fault {
	if len(cells) <= parser.columns.columnCount {
		return nil
	}
	return &Fault{"tooManyCells", fmt.Sprintf(
		"This row has %d cells but the list has %d columns. Put quotes around a cell that contains the separator.",
		len(cells), parser.columns.columnCount)}
}

func parseRoles(cell string) ([]identity.Role, *Fault) {
	var roles []identity.Role
	for _, name := range splitList(cell, roleSeparatorPattern) {
		role, isKnown := rolesByKey[normalizeKey(name)]
		if !isKnown {
			return nil, &Fault{"unknownRole", fmt.Sprintf(
				"“%s” is not a role. Use employee, supervisor, guard or admin, with commas between several.",
				TruncateCell(name))}
		}
		if !slices.Contains(roles, role) {
			roles = append(roles, role)
		}
	}
	if len(roles) == 0 {
		return []identity.Role{identity.RoleEmployee}, nil
	}
	return roles, nil
}

func (parser rowParser) parseSites(cell string) ([]Entry, *Fault) {
	var sites []Entry
	for names := splitList(cell, siteSeparatorPattern); len(names) > 0; {
		matches, nameCount := parser.matchSite(names)
		if len(matches) == 0 {
			return nil, &Fault{"unknownSite", fmt.Sprintf("There is no site named “%s”.", TruncateCell(names[0]))}
		}
		if len(matches) > 1 {
			return nil, &Fault{"ambiguousSite", fmt.Sprintf(
				"Several sites are named “%s”. Rename one of them first.", matches[0].Name)}
		}
		if !slices.Contains(sites, matches[0]) {
			sites = append(sites, matches[0])
		}
		names = names[nameCount:]
	}
	return sites, nil
}

// matchSite takes the longest prefix of names that is a site, as in "Plant 2, Pune".
func (parser rowParser) matchSite(names []string) (matches []Entry, nameCount int) {
	const maxPartCount = 5
	for nameCount = min(len(names), maxPartCount); nameCount > 0; nameCount-- {
		if matches = parser.sitesByKey[normalizeKey(strings.Join(names[:nameCount], " "))]; matches != nil {
			break
		}
	}
	return matches, nameCount
}

func (parser rowParser) parseBalances(cells []string) ([]Balance, *Fault) {
	var balances []Balance
	for _, column := range parser.columns.balanceColumns {
		cell := clearEmptyMarker(getCell(cells, column.index))
		if cell == "" {
			continue
		}
		days, isValid := parseDays(cell)
		if !isValid {
			return nil, &Fault{"invalidBalance", fmt.Sprintf(
				"The %s balance “%s” must be 0 to %d days, in whole or half days.",
				column.leaveType.Name, TruncateCell(cell), maxBalanceDays)}
		}
		balances = append(balances, Balance{column.leaveType, days})
	}
	return balances, nil
}

// parseDays reads a comma as a decimal separator, since no valid balance has a thousands separator.
func parseDays(cell string) (days float64, isValid bool) {
	match := balancePattern.FindStringSubmatch(norm.NFKC.String(cell))
	if match == nil {
		return 0, false
	}
	days, err := strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64)
	return days, err == nil && days <= maxBalanceDays && math.Mod(days, 0.5) == 0
}

func getCell(cells []string, index int) string {
	if index >= len(cells) {
		return ""
	}
	return cells[index]
}

func clearEmptyMarker(cell string) string {
	if slices.Contains(emptyMarkers, strings.ToLower(cell)) {
		return ""
	}
	return cell
}

func splitList(cell string, separatorPattern *regexp.Regexp) []string {
	var items []string
	for _, item := range separatorPattern.Split(cell, -1) {
		if item = strings.TrimSpace(item); item != "" {
			items = append(items, item)
		}
	}
	return items
}

// TruncateCell shortens a cell that is quoted back to the admin.
func TruncateCell(cell string) string {
	if characters := []rune(cell); len(characters) > maxQuotedCellLength {
		return string(characters[:maxQuotedCellLength]) + "…"
	}
	return cell
}

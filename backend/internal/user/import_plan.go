package user

import (
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/peoplecsv"
	"lintel/internal/postgres"
	"lintel/internal/textinput"
)

// The limits that the API schema sets on a single invite.
const (
	maxFullNameLength = 120
	maxEmailLength    = 254
)

// ImportStatus says what an import does with a row.
type ImportStatus string

// The statuses of a row. Only a new row is stored.
const (
	ImportNew       ImportStatus = "new"
	ImportUnchanged ImportStatus = "unchanged"
	ImportFaulty    ImportStatus = "faulty"
)

// ImportRow is a parsed row with its result. Fault is set when Status is ImportFaulty.
type ImportRow struct {
	peoplecsv.Row
	Status            ImportStatus
	ReportingHeadName string

	userID          uuid.UUID
	reportingHeadID uuid.UUID
	// headRow is set when the reporting head is in the same list and not yet stored.
	headRow *ImportRow
}

func (row *ImportRow) setFault(code, messageFormat string, args ...any) {
	row.Status = ImportFaulty
	row.Fault = &peoplecsv.Fault{Code: code, Message: fmt.Sprintf(messageFormat, args...)}
}

type importPlanner struct {
	organizationID uuid.UUID
	// storedByEmail spans all organizations, because an email is unique per server.
	storedByEmail map[string]postgres.User
	rowsByEmail   map[string]*ImportRow
}

// planImport decides every row. The result does not depend on the order of the rows, except that
// the first of two rows with one email wins.
func planImport(parsedRows []peoplecsv.Row, organizationID uuid.UUID, storedUsers []postgres.User) []*ImportRow {
	planner := importPlanner{organizationID, map[string]postgres.User{}, map[string]*ImportRow{}}
	for _, stored := range storedUsers {
		planner.storedByEmail[stored.Email] = stored
	}
	rows := make([]*ImportRow, len(parsedRows))
	for index, parsedRow := range parsedRows {
		rows[index] = &ImportRow{Row: parsedRow, Status: ImportNew, userID: uuid.New()}
	}
	for _, checkRow := range []func(*ImportRow){planner.checkEmail, checkImportedDetails, planner.resolveHead} {
		for _, row := range rows {
			if row.Status == ImportNew {
				checkRow(row)
			}
		}
	}
	rejectReportingCycles(rows)
	rejectReportsOfFaultyHeads(rows)
	return rows
}

func (planner importPlanner) checkEmail(row *ImportRow) {
	email, err := textinput.NormalizeEmail(row.Email)
	switch {
	case err != nil && row.Fault != nil:
		// Shifted cells are the likelier cause than a mistyped address.
		row.Status = ImportFaulty
	case row.Email == "":
		row.setFault("missingEmail", "The email address is missing.")
	case err != nil || len(email) > maxEmailLength:
		row.setFault("invalidEmail", "“%s” is not a valid email address.", peoplecsv.TruncateCell(row.Email))
	case planner.rowsByEmail[email] != nil:
		row.setFault("duplicateEmail", "This email address is already on line %d.", planner.rowsByEmail[email].Line)
	default:
		row.Email = email
		planner.rowsByEmail[email] = row
		planner.compareWithStoredUser(row)
	}
}

func (planner importPlanner) compareWithStoredUser(row *ImportRow) {
	stored, isStored := planner.storedByEmail[row.Email]
	switch {
	case !isStored:
	case stored.OrganizationID != planner.organizationID:
		row.setFault("emailTaken", "Someone already uses this email address.")
	case !stored.Active:
		row.setFault("userDeactivated", "This person was deactivated. Reactivate them under People.")
	default:
		row.Status = ImportUnchanged
	}
}

func checkImportedDetails(row *ImportRow) {
	row.Roles = identity.SortRoles(row.Roles)
	switch {
	case row.Fault != nil:
		row.Status = ImportFaulty
	case row.FullName == "":
		row.setFault("missingName", "The name is missing.")
	case utf8.RuneCountInString(row.FullName) > maxFullNameLength:
		row.setFault("nameTooLong", "The name is longer than %d characters.", maxFullNameLength)
	case len(row.Sites) > 0 && !slices.Contains(row.Roles, identity.RoleGuard):
		row.setFault("sitesWithoutGuardRole", "Only guards have sites. Add the guard role, or empty that cell.")
	}
}

func (planner importPlanner) resolveHead(row *ImportRow) {
	email := strings.ToLower(row.ReportingHeadEmail)
	head, headRow := planner.findHead(email)
	switch {
	case email == "":
	case email == row.Email:
		row.setFault("invalidReportingHead", "A person can't be their own reporting head.")
	case head == nil && !strings.Contains(email, "@"):
		row.setFault("unknownReportingHead", "Give the reporting head's email address instead of “%s”.",
			peoplecsv.TruncateCell(row.ReportingHeadEmail))
	case head == nil:
		row.setFault("unknownReportingHead", "The reporting head %s is neither in this list nor in your organization.",
			peoplecsv.TruncateCell(email))
	case headRow != nil && headRow.Status == ImportFaulty:
		row.headRow = headRow
	case !head.Active || !canBeReportingHead(head.Roles):
		row.setFault("invalidReportingHead", "The reporting head %s must be an active supervisor or admin.", head.FullName)
	default:
		row.reportingHeadID, row.ReportingHeadName, row.headRow = head.ID, head.FullName, headRow
	}
}

// findHead returns the stored user with an email, or else the one that a row of the list describes.
func (planner importPlanner) findHead(email string) (*postgres.User, *ImportRow) {
	if stored := planner.storedByEmail[email]; stored.OrganizationID == planner.organizationID {
		return &stored, nil
	}
	if row := planner.rowsByEmail[email]; row != nil {
		return &postgres.User{ID: row.userID, FullName: row.FullName, Roles: row.Roles, Active: true}, row
	}
	return nil, nil
}

// rejectReportingCycles follows each reporting line until an admin, where a line may turn back.
// A stored user never reports to a new one, so only rows can form a cycle.
func rejectReportingCycles(rows []*ImportRow) {
	startsByVisitedRow := map[*ImportRow]*ImportRow{}
	for _, start := range rows {
		row := start
		for row != nil && startsByVisitedRow[row] == nil && !slices.Contains(row.Roles, identity.RoleAdmin) {
			startsByVisitedRow[row] = start
			row = row.headRow
		}
		for ; startsByVisitedRow[row] == start && row.Status == ImportNew; row = row.headRow {
			row.setFault("reportingCycle", "The reporting head on line %d reports back to this person.", row.headRow.Line)
		}
	}
}

func rejectReportsOfFaultyHeads(rows []*ImportRow) {
	reportsByHead := map[*ImportRow][]*ImportRow{}
	var faultyRows []*ImportRow
	for _, row := range rows {
		if row.Status == ImportFaulty {
			faultyRows = append(faultyRows, row)
		} else if row.headRow != nil {
			reportsByHead[row.headRow] = append(reportsByHead[row.headRow], row)
		}
	}
	for index := 0; index < len(faultyRows); index++ {
		for _, report := range reportsByHead[faultyRows[index]] {
			report.setFault("faultyReportingHead", "Fix the reporting head's row on line %d first.", report.headRow.Line)
			faultyRows = append(faultyRows, report)
		}
	}
}

package user

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/peoplecsv"
	"lintel/internal/postgres"
)

// ImportReport holds the result of every row of a list.
type ImportReport struct {
	Rows           []*ImportRow
	IgnoredColumns []string
}

// ListRows returns the rows that have status.
func (report ImportReport) ListRows(status ImportStatus) []*ImportRow {
	return slices.DeleteFunc(slices.Clone(report.Rows), func(row *ImportRow) bool { return row.Status != status })
}

// ImportUsers invites the new people of a list in one transaction. It never changes a stored user,
// so sending a list again is safe. With isDryRun it only reports.
func (s *Service) ImportUsers(ctx context.Context, caller identity.Caller, content []byte, isDryRun bool) (ImportReport, error) {
	return withAdminLock(ctx, s.db, caller, func(tx *postgres.Tx) (ImportReport, error) {
		report, err := buildImportReport(ctx, tx, caller.Organization.ID, content)
		newRows := report.ListRows(ImportNew)
		if err != nil || isDryRun || len(newRows) == 0 {
			return report, err
		}
		return report, s.storeImport(ctx, tx, caller, newRows)
	})
}

func buildImportReport(ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, content []byte) (ImportReport, error) {
	catalog, err := loadImportCatalog(ctx, tx, organizationID)
	if err != nil {
		return ImportReport{}, err
	}
	table, err := peoplecsv.Parse(content, catalog)
	if err != nil {
		return ImportReport{}, err
	}
	var emails []string
	for _, row := range table.Rows {
		emails = append(emails, strings.ToLower(row.Email), strings.ToLower(row.ReportingHeadEmail))
	}
	storedUsers, err := tx.ListUsersByEmail(ctx, emails)
	if err != nil {
		return ImportReport{}, fmt.Errorf("list users for %d emails: %w", len(emails), err)
	}
	return ImportReport{Rows: planImport(table.Rows, organizationID, storedUsers), IgnoredColumns: table.IgnoredColumns}, nil
}

func loadImportCatalog(ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID) (peoplecsv.Catalog, error) {
	var catalog peoplecsv.Catalog
	sites, err := tx.ListSites(ctx, organizationID)
	if err != nil {
		return catalog, fmt.Errorf("list sites: %w", err)
	}
	for _, site := range sites {
		catalog.Sites = append(catalog.Sites, peoplecsv.Entry{ID: site.ID, Name: site.Name})
	}
	leaveTypes, err := tx.ListLeaveTypes(ctx, organizationID)
	if err != nil {
		return catalog, fmt.Errorf("list leave types: %w", err)
	}
	for _, leaveType := range leaveTypes {
		catalog.LeaveTypes = append(catalog.LeaveTypes, peoplecsv.Entry{ID: leaveType.ID, Name: leaveType.Name})
	}
	return catalog, nil
}

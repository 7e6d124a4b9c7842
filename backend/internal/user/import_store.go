package user

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/identity"
	"lintel/internal/mail"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/realtime"
)

// storeImport writes each table with one statement, so its round trips do not grow with the rows.
func (s *Service) storeImport(ctx context.Context, tx *postgres.Tx, caller identity.Caller, rows []*ImportRow) error {
	// With the statistics of a small users table, each foreign key check scans every user, which
	// makes a first import quadratic. The checks therefore wait until the new rows are analyzed.
	if err := tx.DeferUserReferenceChecks(ctx); err != nil {
		return fmt.Errorf("defer foreign key checks: %w", err)
	}
	if err := insertImportedUsers(ctx, tx, caller, rows); err != nil {
		return err
	}
	if err := tx.AnalyzeUserKeys(ctx); err != nil {
		return fmt.Errorf("analyze users: %w", err)
	}
	if err := insertImportedSites(ctx, tx, caller, rows); err != nil {
		return fmt.Errorf("insert guard sites: %w", err)
	}
	if err := s.insertOpeningBalances(ctx, tx, caller, rows); err != nil {
		return err
	}
	invites := make([]mail.Message, len(rows))
	for index, row := range rows {
		invites[index] = s.buildInviteMessage(caller, row.FullName, row.Email)
	}
	if err := s.outbox.EnqueueBulk(ctx, tx, invites); err != nil {
		return err
	}
	audience := realtime.Audience{OrganizationID: caller.Organization.ID, Admins: true, UserIDs: listStoredHeadIDs(rows)}
	s.publishTeamChange(tx, audience)
	return audit.Record(ctx, tx, audit.Entry{
		OrganizationID: caller.Organization.ID, ActorID: caller.UserID, Category: audit.CategoryPeople,
		Action: "usersImported", Summary: summarizeImport(rows),
	})
}

func insertImportedUsers(ctx context.Context, tx *postgres.Tx, caller identity.Caller, rows []*ImportRow) error {
	params := postgres.InsertImportedUsersParams{OrganizationID: caller.Organization.ID, CreatedBy: caller.UserID, Now: tx.Now}
	for _, row := range rows {
		params.IDs = append(params.IDs, row.userID)
		params.FullNames = append(params.FullNames, row.FullName)
		params.Emails = append(params.Emails, row.Email)
		params.RoleLists = append(params.RoleLists, joinRoles(row.Roles, ","))
		params.ReportingHeads = append(params.ReportingHeads, row.reportingHeadID)
	}
	err := tx.InsertImportedUsers(ctx, params)
	if postgres.IsConstraintViolation(err, "users_email_key") {
		return problem.New(problem.Conflict, "emailTaken", "One of these email addresses has just been taken. Try again.",
			"another organization stored one of the emails during the import")
	}
	if err != nil {
		return fmt.Errorf("insert %d users: %w", len(rows), err)
	}
	return nil
}

func insertImportedSites(ctx context.Context, tx *postgres.Tx, caller identity.Caller, rows []*ImportRow) error {
	params := postgres.InsertImportedUserSitesParams{OrganizationID: caller.Organization.ID}
	for _, row := range rows {
		for _, site := range row.Sites {
			params.UserIDs = append(params.UserIDs, row.userID)
			params.SiteIDs = append(params.SiteIDs, site.ID)
		}
	}
	return tx.InsertImportedUserSites(ctx, params)
}

func (s *Service) insertOpeningBalances(ctx context.Context, tx *postgres.Tx, caller identity.Caller, rows []*ImportRow) error {
	userIDsByType, daysByType := map[uuid.UUID][]uuid.UUID{}, map[uuid.UUID][]float64{}
	for _, row := range rows {
		for _, balance := range row.Balances {
			typeID := balance.LeaveType.ID
			userIDsByType[typeID] = append(userIDsByType[typeID], row.userID)
			daysByType[typeID] = append(daysByType[typeID], balance.Days)
		}
	}
	for typeID, userIDs := range userIDsByType {
		err := tx.InsertOpeningBalances(ctx, postgres.InsertOpeningBalancesParams{
			OrganizationID: caller.Organization.ID, TypeID: typeID, UserIDs: userIDs, Days: daysByType[typeID],
			Year: tx.Now.In(caller.Organization.Location).Year(), ReasonEncrypted: s.keyring.EncryptString("Opening balance"),
			CreatedBy: caller.UserID, Now: tx.Now,
		})
		if err != nil {
			return fmt.Errorf("insert opening balances of leave typeId=%s: %w", typeID, err)
		}
	}
	return nil
}

// listStoredHeadIDs returns the heads who existed before the import, and so may be connected.
func listStoredHeadIDs(rows []*ImportRow) []uuid.UUID {
	isStoredHead := map[uuid.UUID]bool{}
	for _, row := range rows {
		if row.headRow == nil && row.reportingHeadID != uuid.Nil {
			isStoredHead[row.reportingHeadID] = true
		}
	}
	return slices.Collect(maps.Keys(isStoredHead))
}

// summarizeImport counts each role, so that the audit log shows when a list has added admins.
func summarizeImport(rows []*ImportRow) string {
	if len(rows) == 1 {
		return fmt.Sprintf("Invited %s as %s from a list", rows[0].FullName, describeRoles(rows[0].Roles))
	}
	countsByRole := map[identity.Role]int{}
	for _, row := range rows {
		for _, role := range row.Roles {
			countsByRole[role]++
		}
	}
	var parts []string
	for _, role := range slices.Sorted(maps.Keys(countsByRole)) {
		parts = append(parts, fmt.Sprintf("%d as %s", countsByRole[role], role))
	}
	return fmt.Sprintf("Invited %d people from a list: %s", len(rows), strings.Join(parts, ", "))
}

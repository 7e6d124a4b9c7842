package user

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/textinput"
)

// normalizeUser validates the fields that an admin types, and rewrites them in their stored form.
func normalizeUser(user *postgres.User) error {
	var nameErr, emailErr error
	user.FullName, nameErr = textinput.RequireLine(user.FullName, "fullName", "Enter the person's name.")
	user.Email, emailErr = textinput.NormalizeEmail(user.Email)
	user.Roles = identity.SortRoles(user.Roles)
	user.WorkWeek = slices.Sorted(slices.Values(user.WorkWeek))
	return errors.Join(nameErr, emailErr)
}

func canBeReportingHead(roles []identity.Role) bool {
	return slices.Contains(roles, identity.RoleSupervisor) || slices.Contains(roles, identity.RoleAdmin)
}

// checkReportingHead requires the user's head, if any, to be another active supervisor or admin.
func checkReportingHead(ctx context.Context, tx *postgres.Tx, user postgres.User) error {
	if user.ReportingHeadID == nil {
		return nil
	}
	head, err := tx.GetUser(ctx, postgres.GetUserParams{OrganizationID: user.OrganizationID, ID: *user.ReportingHeadID})
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("get reporting head: %w", err)
	}
	if head.ID == user.ID || !head.Active || !canBeReportingHead(head.Roles) {
		return problem.New(problem.Invalid, "invalidReportingHead", "Choose another active supervisor or admin.",
			"reportingHeadId=%s is not another active supervisor or admin", user.ReportingHeadID,
		).WithField("reportingHeadId")
	}
	return nil
}

// checkOrganizationRules checks the rules that span several users, once user's row is written.
func checkOrganizationRules(ctx context.Context, tx *postgres.Tx, user postgres.User) error {
	hasAdmin, err := tx.HasActiveAdmin(ctx, user.OrganizationID)
	if err != nil {
		return fmt.Errorf("check for an active admin: %w", err)
	}
	if !hasAdmin {
		return problem.New(problem.Invalid, "lastAdmin", "This is the only admin. Make someone else an admin first.",
			"user with id=%s is the last active admin", user.ID).WithField("roles")
	}

	hasCycle, err := tx.HasReportingCycle(ctx, postgres.HasReportingCycleParams{
		OrganizationID: user.OrganizationID, ID: user.ID,
	})
	if err != nil {
		return fmt.Errorf("check for a reporting cycle: %w", err)
	}
	if hasCycle {
		return problem.New(problem.Invalid, "reportingCycle",
			fmt.Sprintf("This reporting head already reports to %s. Choose someone else.", user.FullName),
			"reportingHeadId=%s leads back to id=%s without passing an admin", user.ReportingHeadID, user.ID,
		).WithField("reportingHeadId")
	}
	return nil
}

// replaceGuardSites assigns exactly siteIDs to a guard, and no site to anyone else.
func replaceGuardSites(ctx context.Context, tx *postgres.Tx, user postgres.User, siteIDs []uuid.UUID) error {
	err := tx.DeleteUserSites(ctx, postgres.DeleteUserSitesParams{OrganizationID: user.OrganizationID, UserID: user.ID})
	if err != nil {
		return fmt.Errorf("delete guard sites: %w", err)
	}
	if !slices.Contains(user.Roles, identity.RoleGuard) {
		return nil
	}
	assignedIDs, err := tx.InsertUserSites(ctx, postgres.InsertUserSitesParams{
		OrganizationID: user.OrganizationID, UserID: user.ID, SiteIDs: siteIDs,
	})
	if err != nil {
		return fmt.Errorf("insert guard sites: %w", err)
	}
	for _, siteID := range siteIDs {
		if !slices.Contains(assignedIDs, siteID) {
			return problem.New(problem.Invalid, "invalidSite", "One of these sites is no longer available.",
				"siteIds contains %s, which is unknown or archived", siteID).WithField("siteIds")
		}
	}
	return nil
}

func translateWriteError(err error, user postgres.User) error {
	switch {
	case postgres.IsConstraintViolation(err, "users_pkey"):
		return problem.NewIDConflict(user.ID)
	case postgres.IsConstraintViolation(err, "users_email_key"):
		return problem.New(problem.Conflict, "emailTaken", "Someone already uses this email address.",
			"email=%q belongs to another user", user.Email).WithField("email")
	default:
		return fmt.Errorf("write user id=%s: %w", user.ID, err)
	}
}

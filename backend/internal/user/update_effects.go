package user

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
)

// revokeStaleAccess ends whatever the user could do before an update and must not do after it.
func (s *Service) revokeStaleAccess(ctx context.Context, tx *postgres.Tx, caller identity.Caller, before, after Profile) error {
	isDeactivation := before.Active && !after.Active
	// Whoever owns a mistyped address may have signed in with it. Admins who edit their own address
	// stay signed in, so that they can correct a typo.
	isReassignment := before.Email != after.Email && after.ID != caller.UserID

	if isDeactivation || isReassignment {
		if err := s.revokeCredentials(ctx, tx, after.OrganizationID, after.ID); err != nil {
			return err
		}
	}
	if !slices.Equal(before.Roles, after.Roles) || !slices.Equal(before.SiteIDs, after.SiteIDs) {
		s.hub.Disconnect(tx, after.ID)
	}

	if isDeactivation {
		for _, hook := range s.deactivationHooks {
			if err := hook(ctx, tx, caller, after.ID); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *Service) recordUpdate(ctx context.Context, tx *postgres.Tx, caller identity.Caller, before, after Profile) error {
	if changes := listChanges(before, after); len(changes) > 0 {
		if before.ReportingHeadID != nil {
			s.publishTeamChange(tx, realtime.Audience{
				OrganizationID: before.OrganizationID, UserIDs: []uuid.UUID{*before.ReportingHeadID},
			})
		}
		summary := fmt.Sprintf("Changed %s: %s", after.FullName, changes.JoinText())
		if err := s.recordChange(ctx, tx, caller, after.ID, "userChanged", summary); err != nil {
			return err
		}
	}

	switch {
	case before.Active && !after.Active:
		return s.recordChange(ctx, tx, caller, after.ID, "userDeactivated", "Deactivated "+after.FullName)
	case !before.Active && after.Active:
		return s.recordChange(ctx, tx, caller, after.ID, "userReactivated", "Reactivated "+after.FullName)
	default:
		return nil
	}
}

func listChanges(before, after Profile) audit.Changes {
	headName := "nobody"
	if after.ReportingHeadName != nil {
		headName = *after.ReportingHeadName
	}
	var changes audit.Changes
	changes.AddValues("name", before.FullName, after.FullName)
	changes.AddValues("email", before.Email, after.Email)
	changes.AddValues("roles", describeRoles(before.Roles), describeRoles(after.Roles))
	changes.AddLabel("reports to "+headName, before.ReportingHeadID, after.ReportingHeadID)
	changes.AddLabel("guard sites", before.SiteIDs, after.SiteIDs)
	changes.AddLabel("work week", before.WorkWeek, after.WorkWeek)
	return changes
}

func describeRoles(roles []identity.Role) string {
	return joinRoles(roles, " and ")
}

func joinRoles(roles []identity.Role, separator string) string {
	names := make([]string, len(roles))
	for index, role := range roles {
		names[index] = string(role)
	}
	return strings.Join(names, separator)
}

package organization

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"lintel/internal/audit"
	"lintel/internal/identity"
	"lintel/internal/patch"
	"lintel/internal/postgres"
	"lintel/internal/realtime"
)

// UpdateInput holds the settings to change. Nil fields keep their values.
type UpdateInput struct {
	Name               *string
	Timezone           *string
	AutoPunchOutHours  *int
	GeofenceRequired   *bool
	StandardDayMinutes *int
	RetentionDays      *int
	WorkWeek           *[]int16
}

var geofenceLabels = map[bool]string{true: "required", false: "optional"}

// Update changes the name or policy of the caller's organization.
func (s *Service) Update(ctx context.Context, caller identity.Caller, input UpdateInput) (identity.Organization, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (identity.Organization, error) {
		before, err := tx.LockOrganization(ctx, caller.Organization.ID)
		if err != nil {
			return identity.Organization{}, fmt.Errorf("lock organization: %w", err)
		}
		after, err := applyUpdate(before, input)
		if err != nil {
			return identity.Organization{}, err
		}
		if changes := listChanges(before, after); len(changes) > 0 {
			if err := s.saveChanges(ctx, tx, caller, after, changes); err != nil {
				return identity.Organization{}, err
			}
		}
		return after.LoadPolicy()
	})
}

func applyUpdate(organization postgres.Organization, input UpdateInput) (postgres.Organization, error) {
	patch.Apply(&organization.Name, input.Name)
	patch.Apply(&organization.Timezone, input.Timezone)
	patch.Apply(&organization.AutoPunchOutHours, input.AutoPunchOutHours)
	patch.Apply(&organization.GeofenceRequired, input.GeofenceRequired)
	patch.Apply(&organization.StandardDayMinutes, input.StandardDayMinutes)
	patch.Apply(&organization.RetentionDays, input.RetentionDays)
	patch.Apply(&organization.WorkWeek, input.WorkWeek)

	var nameErr, timezoneErr error
	organization.Name, nameErr = normalizeName(organization.Name)
	organization.Timezone, timezoneErr = normalizeTimezone(organization.Timezone)
	organization.WorkWeek = slices.Sorted(slices.Values(organization.WorkWeek))
	return organization, errors.Join(nameErr, timezoneErr)
}

func listChanges(before, after postgres.Organization) audit.Changes {
	var changes audit.Changes
	changes.AddValues("name", before.Name, after.Name)
	changes.AddValues("time zone", before.Timezone, after.Timezone)
	changes.AddValues("auto punch-out hours", before.AutoPunchOutHours, after.AutoPunchOutHours)
	changes.AddValues("geofence", geofenceLabels[before.GeofenceRequired], geofenceLabels[after.GeofenceRequired])
	changes.AddValues("standard day minutes", before.StandardDayMinutes, after.StandardDayMinutes)
	changes.AddValues("retention days", before.RetentionDays, after.RetentionDays)
	changes.AddLabel("work week", before.WorkWeek, after.WorkWeek)
	return changes
}

func (s *Service) saveChanges(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, organization postgres.Organization, changes audit.Changes,
) error {
	err := tx.UpdateOrganization(ctx, postgres.UpdateOrganizationParams{
		ID:                 organization.ID,
		Name:               organization.Name,
		Timezone:           organization.Timezone,
		AutoPunchOutHours:  organization.AutoPunchOutHours,
		GeofenceRequired:   organization.GeofenceRequired,
		StandardDayMinutes: organization.StandardDayMinutes,
		RetentionDays:      organization.RetentionDays,
		WorkWeek:           organization.WorkWeek,
	})
	if err != nil {
		return fmt.Errorf("update organization: %w", err)
	}
	s.hub.Publish(tx, realtime.Audience{OrganizationID: organization.ID, Everyone: true},
		realtime.TopicMe, realtime.TopicAttendance)
	return audit.Record(ctx, tx, audit.Entry{
		OrganizationID: organization.ID,
		ActorID:        caller.UserID,
		Category:       audit.CategoryPolicy,
		Action:         "policyChanged",
		SubjectID:      organization.ID,
		Summary:        "Changed the policy: " + changes.JoinText(),
	})
}

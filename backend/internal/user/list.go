package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

// DirectoryEntry is what every role may know about a colleague.
type DirectoryEntry = postgres.ListDirectoryEntriesRow

// Filter narrows the list of people. Its zero value matches everyone who is not deactivated.
type Filter struct {
	Search string
	Roles  []identity.Role
	// Status is invited, active or deactivated.
	Status string
}

// Get returns the caller, one of their direct reports or, for an admin, anyone.
func (s *Service) Get(ctx context.Context, caller identity.Caller, id uuid.UUID) (Profile, error) {
	profile, err := loadProfile(ctx, s.db.Queries, caller, id)
	if err != nil {
		return Profile{}, err
	}
	if id != caller.UserID && !caller.CanSupervise(profile.ReportingHeadID) {
		return Profile{}, problem.NewForbidden("user with id=%s is neither the caller nor their direct report", id)
	}
	return profile, nil
}

// List returns a page of people by name.
func (s *Service) List(
	ctx context.Context, caller identity.Caller, filter Filter, page pagination.Request,
) (pagination.Page[Profile], error) {
	cursor, err := pagination.DecodeCursor(page, pagination.NameKey{})
	if err != nil {
		return pagination.Page[Profile]{}, err
	}
	profiles, err := s.db.WithCustomPlans().ListUserProfiles(ctx, postgres.ListUserProfilesParams{
		OrganizationID: caller.Organization.ID,
		Status:         filter.Status,
		AnyRole:        len(filter.Roles) == 0,
		Roles:          filter.Roles,
		SearchPattern:  postgres.BuildSearchPattern(filter.Search),
		CursorName:     cursor.Name,
		CursorID:       cursor.ID,
		RowLimit:       page.GetQueryLimit(),
	})
	if err != nil {
		return pagination.Page[Profile]{}, fmt.Errorf("list user profiles: %w", err)
	}
	return pagination.NewPage(page, profiles, func(profile Profile) pagination.NameKey {
		return pagination.NameKey{Name: profile.FullName, ID: profile.ID}
	})
}

// ListDirectory returns a page of the active people whose names match search.
func (s *Service) ListDirectory(
	ctx context.Context, caller identity.Caller, search string, page pagination.Request,
) (pagination.Page[DirectoryEntry], error) {
	cursor, err := pagination.DecodeCursor(page, pagination.NameKey{})
	if err != nil {
		return pagination.Page[DirectoryEntry]{}, err
	}
	entries, err := s.db.WithCustomPlans().ListDirectoryEntries(ctx, postgres.ListDirectoryEntriesParams{
		OrganizationID: caller.Organization.ID,
		SearchPattern:  postgres.BuildSearchPattern(search),
		CursorName:     cursor.Name,
		CursorID:       cursor.ID,
		RowLimit:       page.GetQueryLimit(),
	})
	if err != nil {
		return pagination.Page[DirectoryEntry]{}, fmt.Errorf("list directory entries: %w", err)
	}
	return pagination.NewPage(page, entries, func(entry DirectoryEntry) pagination.NameKey {
		return pagination.NameKey{Name: entry.FullName, ID: entry.ID}
	})
}

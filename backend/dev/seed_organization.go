package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/internal/organization"
	"lintel/internal/user"
)

// setUpStepDuration separates the set-up's records, so that they have a stable order.
const setUpStepDuration = 3 * time.Minute

func (s *seeder) setUpOrganization(ctx context.Context, seed organizationSeed) error {
	if len(seed.Users) == 0 {
		return errors.New("users is empty, expected the admin as its first entry")
	}
	admin := seed.Users[0]
	_, err := organization.Create(ctx, s.app.DB, organization.CreateInput{
		OrganizationName: seed.Name, Timezone: seed.Timezone, AdminName: admin.FullName, AdminEmail: admin.Email,
	})
	if err != nil {
		return err
	}
	if err := s.signInUser(ctx, admin.Email); err != nil {
		return err
	}
	s.admin = s.users[0]
	s.organization = s.admin.Organization

	for _, site := range seed.Sites {
		if err := s.addSite(ctx, site); err != nil {
			return fmt.Errorf("add site %q: %w", site.Name, err)
		}
	}
	for _, person := range seed.Users[1:] {
		if err := s.addUser(ctx, person); err != nil {
			return fmt.Errorf("add user %q: %w", person.FullName, err)
		}
	}
	return nil
}

func (s *seeder) addSite(ctx context.Context, seed siteSeed) error {
	seed.ID = uuid.New()
	created, err := s.app.Sites.Create(ctx, s.admin, seed.CreateInput)
	if err != nil {
		return err
	}
	s.sitesByName[created.Name] = created

	for _, input := range seed.Gates {
		s.setTime(s.clockTime.Add(setUpStepDuration))
		input.ID, input.SiteID = uuid.New(), created.ID
		if s.gatesByName[input.Name], err = s.app.Gates.Create(ctx, s.admin, input); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) addUser(ctx context.Context, seed userSeed) error {
	s.setTime(s.clockTime.Add(setUpStepDuration))
	input := user.CreateInput{ID: uuid.New(), FullName: seed.FullName, Email: seed.Email, Roles: seed.Roles}
	if seed.ReportsTo != "" {
		input.ReportingHeadID = new(s.usersByName[seed.ReportsTo].UserID)
	}
	for _, siteName := range seed.Sites {
		input.SiteIDs = append(input.SiteIDs, s.sitesByName[siteName].ID)
	}
	created, err := s.app.Users.Create(ctx, s.admin, input)
	if err != nil {
		return err
	}

	switch seed.Status {
	case "invited":
		return nil
	case "deactivated":
		_, err := s.app.Users.Update(ctx, s.admin, created.ID, user.UpdateInput{Active: new(false)})
		return err
	default:
		return s.signInUser(ctx, created.Email)
	}
}

func (s *seeder) signInUser(ctx context.Context, email string) error {
	session, err := s.app.Auth.StartSession(ctx, email)
	if err != nil {
		return err
	}
	caller, err := s.app.Auth.Authenticate(ctx, session.Token)
	if err != nil {
		return err
	}
	s.users = append(s.users, caller)
	s.usersByName[caller.FullName] = caller
	return nil
}

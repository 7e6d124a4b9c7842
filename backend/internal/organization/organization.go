// Package organization creates organizations and manages their policy and audit log.
package organization

import (
	"context"

	"lintel/internal/calendar"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/realtime"
	"lintel/internal/textinput"
)

// Service manages organizations.
type Service struct {
	db  *postgres.DB
	hub *realtime.Hub
}

// NewService returns a Service.
func NewService(db *postgres.DB, hub *realtime.Hub) *Service {
	return &Service{db: db, hub: hub}
}

// GetSummary counts the active sites, gates, users, cards and leave types of the caller's organization.
func (s *Service) GetSummary(ctx context.Context, caller identity.Caller) (postgres.GetOrganizationSummaryRow, error) {
	return s.db.GetOrganizationSummary(ctx, caller.Organization.ID)
}

func normalizeName(name string) (string, error) {
	return textinput.RequireLine(name, "name", "Enter the organization's name.")
}

func normalizeTimezone(typedName string) (string, error) {
	name := textinput.NormalizeLine(typedName)
	if _, err := calendar.LoadLocation(name); err != nil {
		return "", problem.New(problem.Invalid, "invalidTimezone", "Choose a time zone such as Europe/Berlin.",
			"%v", err).WithField("timezone")
	}
	return name, nil
}

// Package site manages an organization's sites and their geofences.
package site

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/realtime"
)

// Site is a site with its gates that are not archived.
type Site struct {
	postgres.Site
	Gates []postgres.ListSiteGatesRow
}

// Service manages sites.
type Service struct {
	db  *postgres.DB
	hub *realtime.Hub
}

// NewService returns a Service.
func NewService(db *postgres.DB, hub *realtime.Hub) *Service {
	return &Service{db: db, hub: hub}
}

// List returns the sites that are not archived, by name.
func (s *Service) List(ctx context.Context, caller identity.Caller) ([]Site, error) {
	rows, err := s.db.ListSites(ctx, caller.Organization.ID)
	if err != nil {
		return nil, fmt.Errorf("list sites: %w", err)
	}
	return attachGates(ctx, s.db.Queries, caller, rows)
}

// Get returns one site, archived or not.
func (s *Service) Get(ctx context.Context, caller identity.Caller, id uuid.UUID) (Site, error) {
	return loadSite(ctx, s.db.Queries, caller, id)
}

func loadSite(ctx context.Context, queries *postgres.Queries, caller identity.Caller, id uuid.UUID) (Site, error) {
	row, err := queries.GetSite(ctx, postgres.GetSiteParams{OrganizationID: caller.Organization.ID, ID: id})
	if postgres.IsNoRows(err) {
		return Site{}, problem.NewNotFound("site", id)
	}
	if err != nil {
		return Site{}, fmt.Errorf("get site: %w", err)
	}
	sites, err := attachGates(ctx, queries, caller, []postgres.Site{row})
	if err != nil {
		return Site{}, err
	}
	return sites[0], nil
}

func attachGates(
	ctx context.Context, queries *postgres.Queries, caller identity.Caller, rows []postgres.Site,
) ([]Site, error) {
	params := postgres.ListSiteGatesParams{OrganizationID: caller.Organization.ID}
	for _, row := range rows {
		params.SiteIDs = append(params.SiteIDs, row.ID)
	}
	gates, err := queries.ListSiteGates(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list site gates: %w", err)
	}

	gatesBySiteID := map[uuid.UUID][]postgres.ListSiteGatesRow{}
	for _, gate := range gates {
		gatesBySiteID[gate.SiteID] = append(gatesBySiteID[gate.SiteID], gate)
	}
	sites := make([]Site, len(rows))
	for index, row := range rows {
		sites[index] = Site{Site: row, Gates: gatesBySiteID[row.ID]}
	}
	return sites, nil
}

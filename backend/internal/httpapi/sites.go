package httpapi

import (
	"context"

	"lintel/internal/httpapi/generated"
	"lintel/internal/postgres"
	"lintel/internal/site"
)

// ListSites handles GET /sites.
func (s *Server) ListSites(
	ctx context.Context, _ generated.ListSitesRequestObject,
) (generated.ListSitesResponseObject, error) {
	sites, err := s.Sites.List(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return generated.ListSites200JSONResponse{Items: mapItems(sites, toAPISite)}, nil
}

// CreateSite handles POST /sites.
func (s *Server) CreateSite(
	ctx context.Context, request generated.CreateSiteRequestObject,
) (generated.CreateSiteResponseObject, error) {
	body := request.Body
	created, err := s.Sites.Create(ctx, getCaller(ctx), site.CreateInput{
		ID: body.ID, Name: body.Name, Lat: body.Lat, Lng: body.Lng, RadiusM: body.RadiusM,
	})
	if err != nil {
		return nil, err
	}
	return generated.CreateSite201JSONResponse(toAPISite(created)), nil
}

// GetSite handles GET /sites/{id}.
func (s *Server) GetSite(
	ctx context.Context, request generated.GetSiteRequestObject,
) (generated.GetSiteResponseObject, error) {
	found, err := s.Sites.Get(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetSite200JSONResponse(toAPISite(found)), nil
}

// UpdateSite handles PATCH /sites/{id}.
func (s *Server) UpdateSite(
	ctx context.Context, request generated.UpdateSiteRequestObject,
) (generated.UpdateSiteResponseObject, error) {
	body := request.Body
	updated, err := s.Sites.Update(ctx, getCaller(ctx), request.ID, site.UpdateInput{
		Name: body.Name, Lat: body.Lat, Lng: body.Lng, RadiusM: body.RadiusM,
	})
	if err != nil {
		return nil, err
	}
	return generated.UpdateSite200JSONResponse(toAPISite(updated)), nil
}

// ArchiveSite handles POST /sites/{id}/archive.
func (s *Server) ArchiveSite(
	ctx context.Context, request generated.ArchiveSiteRequestObject,
) (generated.ArchiveSiteResponseObject, error) {
	archived, err := s.Sites.Archive(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.ArchiveSite200JSONResponse(toAPISite(archived)), nil
}

func toAPISite(source site.Site) generated.Site {
	return generated.Site{
		ID:       source.ID,
		OrgID:    source.OrganizationID,
		Name:     source.Name,
		Lat:      source.Lat,
		Lng:      source.Lng,
		RadiusM:  source.RadiusM,
		Archived: source.ArchivedAt != nil,
		Gates: mapItems(source.Gates, func(gate postgres.ListSiteGatesRow) generated.SiteGate {
			return generated.SiteGate{ID: gate.ID, Name: gate.Name}
		}),
	}
}

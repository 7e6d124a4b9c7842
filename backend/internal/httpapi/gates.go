package httpapi

import (
	"context"

	"github.com/google/uuid"

	"lintel/internal/auth"
	"lintel/internal/gate"
	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
)

var posterLink = auth.LinkKind{PathPrefix: "/posters/", Roles: []identity.Role{identity.RoleAdmin}}

// ListGates handles GET /gates.
func (s *Server) ListGates(
	ctx context.Context, request generated.ListGatesRequestObject,
) (generated.ListGatesResponseObject, error) {
	gates, err := s.Gates.List(ctx, getCaller(ctx), request.Params.SiteID)
	if err != nil {
		return nil, err
	}
	return generated.ListGates200JSONResponse{Items: mapItems(gates, toAPIGate)}, nil
}

// CreateGate handles POST /gates.
func (s *Server) CreateGate(
	ctx context.Context, request generated.CreateGateRequestObject,
) (generated.CreateGateResponseObject, error) {
	body := request.Body
	created, err := s.Gates.Create(ctx, getCaller(ctx), gate.CreateInput{
		ID:          body.ID,
		SiteID:      body.SiteID,
		Name:        body.Name,
		NFCTagID:    body.NfcTagID,
		BeaconUUID:  body.BeaconUUID,
		BeaconMajor: body.BeaconMajor,
		BeaconMinor: body.BeaconMinor,
	})
	if err != nil {
		return nil, err
	}
	return generated.CreateGate201JSONResponse(toAPIGate(created)), nil
}

// GetGate handles GET /gates/{id}.
func (s *Server) GetGate(
	ctx context.Context, request generated.GetGateRequestObject,
) (generated.GetGateResponseObject, error) {
	found, err := s.Gates.Get(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetGate200JSONResponse(toAPIGate(found)), nil
}

// UpdateGate handles PATCH /gates/{id}.
func (s *Server) UpdateGate(
	ctx context.Context, request generated.UpdateGateRequestObject,
) (generated.UpdateGateResponseObject, error) {
	body := request.Body
	updated, err := s.Gates.Update(ctx, getCaller(ctx), request.ID, gate.UpdateInput{
		Name:        body.Name,
		NFCTagID:    body.NfcTagID,
		BeaconUUID:  body.BeaconUUID,
		BeaconMajor: body.BeaconMajor,
		BeaconMinor: body.BeaconMinor,
	})
	if err != nil {
		return nil, err
	}
	return generated.UpdateGate200JSONResponse(toAPIGate(updated)), nil
}

// RotateGateSecret handles POST /gates/{id}/rotate-secret.
func (s *Server) RotateGateSecret(
	ctx context.Context, request generated.RotateGateSecretRequestObject,
) (generated.RotateGateSecretResponseObject, error) {
	rotated, err := s.Gates.RotateSecret(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.RotateGateSecret200JSONResponse(toAPIGate(rotated)), nil
}

// ArchiveGate handles POST /gates/{id}/archive.
func (s *Server) ArchiveGate(
	ctx context.Context, request generated.ArchiveGateRequestObject,
) (generated.ArchiveGateResponseObject, error) {
	archived, err := s.Gates.Archive(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.ArchiveGate200JSONResponse(toAPIGate(archived)), nil
}

// CreateGatePosterLink handles POST /gates/{id}/poster-link.
func (s *Server) CreateGatePosterLink(
	ctx context.Context, request generated.CreateGatePosterLinkRequestObject,
) (generated.CreateGatePosterLinkResponseObject, error) {
	caller := getCaller(ctx)
	found, err := s.Gates.Get(ctx, caller, request.ID)
	if err != nil {
		return nil, err
	}
	link, err := s.Auth.IssueLink(caller, posterLink, found.ID)
	if err != nil {
		return nil, err
	}
	return generated.CreateGatePosterLink200JSONResponse{URL: link.URL, ExpiresAt: link.ExpiresAt}, nil
}

// GetGatePoster handles GET /posters/{token}.
func (s *Server) GetGatePoster(
	ctx context.Context, request generated.GetGatePosterRequestObject,
) (generated.GetGatePosterResponseObject, error) {
	var gateID uuid.UUID
	issuer, err := s.Auth.AuthenticateLink(ctx, posterLink, request.Token, &gateID)
	if err != nil {
		return nil, err
	}
	html, err := s.Gates.RenderPoster(ctx, issuer, gateID)
	if err != nil {
		return nil, err
	}
	return generated.GetGatePoster200TextHTMLResponse{Body: html}, nil
}

func toAPIGate(source gate.Gate) generated.Gate {
	return generated.Gate{
		ID:          source.ID,
		SiteID:      source.SiteID,
		SiteName:    source.SiteName,
		Name:        source.Name,
		QrPayload:   source.QRPayload,
		QrRotatedAt: source.QrRotatedAt,
		NfcTagID:    source.NfcTagID,
		BeaconUUID:  source.BeaconUuid,
		BeaconMajor: source.BeaconMajor,
		BeaconMinor: source.BeaconMinor,
		Archived:    source.ArchivedAt != nil,
	}
}

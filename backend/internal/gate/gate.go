// Package gate manages a site's gates with their NFC tags, beacons and QR posters.
package gate

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/encryption"
	"lintel/internal/gateproof"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/realtime"
)

// Gate is a gate with its proofs. Only admins may read one.
type Gate struct {
	postgres.Gate
	SiteName  string
	QRPayload string
}

// Service manages gates.
type Service struct {
	db      *postgres.DB
	keyring *encryption.Keyring
	hub     *realtime.Hub
}

// NewService returns a Service.
func NewService(db *postgres.DB, keyring *encryption.Keyring, hub *realtime.Hub) *Service {
	return &Service{db: db, keyring: keyring, hub: hub}
}

// List returns the gates that are not archived, of one site or, when siteID is nil, of all.
func (s *Service) List(ctx context.Context, caller identity.Caller, siteID *uuid.UUID) ([]Gate, error) {
	rows, err := s.db.ListGates(ctx, postgres.ListGatesParams{OrganizationID: caller.Organization.ID, SiteID: siteID})
	if err != nil {
		return nil, fmt.Errorf("list gates: %w", err)
	}
	gates := make([]Gate, len(rows))
	for index, row := range rows {
		if gates[index], err = s.buildGate(row.Gate, row.Site.Name); err != nil {
			return nil, err
		}
	}
	return gates, nil
}

// Get returns one gate, archived or not.
func (s *Service) Get(ctx context.Context, caller identity.Caller, id uuid.UUID) (Gate, error) {
	return s.loadGate(ctx, s.db.Queries, caller, id)
}

func (s *Service) loadGate(
	ctx context.Context, queries *postgres.Queries, caller identity.Caller, id uuid.UUID,
) (Gate, error) {
	row, err := queries.GetGate(ctx, postgres.GetGateParams{OrganizationID: caller.Organization.ID, ID: id})
	if postgres.IsNoRows(err) {
		return Gate{}, problem.NewNotFound("gate", id)
	}
	if err != nil {
		return Gate{}, fmt.Errorf("get gate: %w", err)
	}
	return s.buildGate(row.Gate, row.Site.Name)
}

func (s *Service) loadActiveGate(
	ctx context.Context, queries *postgres.Queries, caller identity.Caller, id uuid.UUID,
) (Gate, error) {
	gate, err := s.loadGate(ctx, queries, caller, id)
	if err == nil && gate.ArchivedAt != nil {
		return Gate{}, problem.New(problem.Conflict, "gateArchived", "This gate is archived.",
			"gate with id=%s is archived", id)
	}
	return gate, err
}

func (s *Service) buildGate(row postgres.Gate, siteName string) (Gate, error) {
	secret, err := s.keyring.Decrypt(row.QrSecretEncrypted)
	if err != nil {
		return Gate{}, fmt.Errorf("decrypt QR secret of gate id=%s: %w", row.ID, err)
	}
	return Gate{Gate: row, SiteName: siteName, QRPayload: gateproof.SignQRPayload(row.ID, secret)}, nil
}

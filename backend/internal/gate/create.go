package gate

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/gateproof"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

const maxGatesPerSite = 100

// CreateInput describes a new gate. The tag and the beacon are optional.
type CreateInput struct {
	ID          uuid.UUID
	SiteID      uuid.UUID
	Name        string
	NFCTagID    *string
	BeaconUUID  *uuid.UUID
	BeaconMajor *int
	BeaconMinor *int
}

// Create adds a gate with a new QR secret. Its creator's retry returns the stored gate.
func (s *Service) Create(ctx context.Context, caller identity.Caller, input CreateInput) (Gate, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (Gate, error) {
		stored, err := s.loadGate(ctx, tx.Queries, caller, input.ID)
		if problem.HasKind(err, problem.NotFound) {
			return s.insertGate(ctx, tx, caller, input)
		}
		if err == nil && !caller.IsUser(stored.CreatedBy) {
			return Gate{}, problem.NewIDConflict(input.ID)
		}
		return stored, err
	})
}

func (s *Service) insertGate(ctx context.Context, tx *postgres.Tx, caller identity.Caller, input CreateInput) (Gate, error) {
	row := postgres.Gate{
		ID:          input.ID,
		SiteID:      input.SiteID,
		Name:        input.Name,
		NfcTagID:    input.NFCTagID,
		BeaconUuid:  input.BeaconUUID,
		BeaconMajor: input.BeaconMajor,
		BeaconMinor: input.BeaconMinor,
	}
	if err := normalizeGate(&row); err != nil {
		return Gate{}, err
	}
	if err := checkSiteAcceptsGate(ctx, tx, caller.Organization.ID, input.SiteID); err != nil {
		return Gate{}, err
	}

	err := tx.InsertGate(ctx, postgres.InsertGateParams{
		ID:                row.ID,
		OrganizationID:    caller.Organization.ID,
		SiteID:            row.SiteID,
		Name:              row.Name,
		NfcTagID:          row.NfcTagID,
		QrSecretEncrypted: s.keyring.Encrypt(gateproof.GenerateSecret()),
		BeaconUuid:        row.BeaconUuid,
		BeaconMajor:       row.BeaconMajor,
		BeaconMinor:       row.BeaconMinor,
		CreatedBy:         &caller.UserID,
		CreatedAt:         tx.Now,
	})
	if err != nil {
		return Gate{}, translateWriteError(err, row)
	}
	created, err := s.loadGate(ctx, tx.Queries, caller, input.ID)
	if err != nil {
		return Gate{}, err
	}
	return created, s.recordChange(ctx, tx, caller, created.ID, "gateCreated", "Added "+describeGate(created))
}

func checkSiteAcceptsGate(ctx context.Context, tx *postgres.Tx, organizationID, siteID uuid.UUID) error {
	if err := tx.RequireActiveSite(ctx, organizationID, siteID); err != nil {
		return err
	}
	gates, err := tx.ListSiteGates(ctx, postgres.ListSiteGatesParams{
		OrganizationID: organizationID, SiteIDs: []uuid.UUID{siteID},
	})
	if err != nil {
		return fmt.Errorf("list site gates: %w", err)
	}
	if len(gates) >= maxGatesPerSite {
		return problem.New(problem.Invalid, "tooManyGates", "Archive a gate of this site before you add another.",
			"siteId=%s has reached the limit of %d gates", siteID, maxGatesPerSite)
	}
	return nil
}

package gate

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"lintel/internal/audit"
	"lintel/internal/gateproof"
	"lintel/internal/identity"
	"lintel/internal/patch"
	"lintel/internal/postgres"
)

// UpdateInput holds the fields to change. Omitted fields keep their values, and null clears one.
type UpdateInput struct {
	Name        *string
	NFCTagID    nullable.Nullable[string]
	BeaconUUID  nullable.Nullable[uuid.UUID]
	BeaconMajor nullable.Nullable[int]
	BeaconMinor nullable.Nullable[int]
}

// Update changes a gate's name, tag or beacon.
func (s *Service) Update(ctx context.Context, caller identity.Caller, id uuid.UUID, input UpdateInput) (Gate, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (Gate, error) {
		before, err := s.loadActiveGate(ctx, tx.Queries, caller, id)
		if err != nil {
			return Gate{}, err
		}
		after := before
		patch.Apply(&after.Name, input.Name)
		patch.ApplyNullable(&after.NfcTagID, input.NFCTagID)
		patch.ApplyNullable(&after.BeaconUuid, input.BeaconUUID)
		patch.ApplyNullable(&after.BeaconMajor, input.BeaconMajor)
		patch.ApplyNullable(&after.BeaconMinor, input.BeaconMinor)
		if err := normalizeGate(&after.Gate); err != nil {
			return Gate{}, err
		}

		changes := listChanges(before, after)
		if len(changes) == 0 {
			return after, nil
		}
		summary := fmt.Sprintf("Changed %s: %s", describeGate(after), changes.JoinText())
		return s.saveGate(ctx, tx, caller, after, "gateChanged", summary)
	})
}

// RotateSecret replaces a gate's QR secret, so that its printed posters stop working.
func (s *Service) RotateSecret(ctx context.Context, caller identity.Caller, id uuid.UUID) (Gate, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (Gate, error) {
		gate, err := s.loadActiveGate(ctx, tx.Queries, caller, id)
		if err != nil {
			return Gate{}, err
		}
		gate.QrSecretEncrypted = s.keyring.Encrypt(gateproof.GenerateSecret())
		gate.QrRotatedAt = &tx.Now
		return s.saveGate(ctx, tx, caller, gate, "gateSecretRotated", "Replaced the QR code of "+describeGate(gate))
	})
}

// Archive retires a gate, and frees its tag and beacon for another. Repeating it changes nothing.
func (s *Service) Archive(ctx context.Context, caller identity.Caller, id uuid.UUID) (Gate, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (Gate, error) {
		gate, err := s.loadGate(ctx, tx.Queries, caller, id)
		if err != nil || gate.ArchivedAt != nil {
			return gate, err
		}
		gate.ArchivedAt = &tx.Now
		return s.saveGate(ctx, tx, caller, gate, "gateArchived", "Archived "+describeGate(gate))
	})
}

func listChanges(before, after Gate) audit.Changes {
	var changes audit.Changes
	changes.AddValues("name", before.Name, after.Name)
	changes.AddLabel("NFC tag", before.NfcTagID, after.NfcTagID)
	changes.AddLabel("beacon",
		[]any{before.BeaconUuid, before.BeaconMajor, before.BeaconMinor},
		[]any{after.BeaconUuid, after.BeaconMajor, after.BeaconMinor})
	return changes
}

func describeGate(gate Gate) string {
	return gate.Name + " at " + gate.SiteName
}

func (s *Service) saveGate(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, gate Gate, action, summary string,
) (Gate, error) {
	err := tx.UpdateGate(ctx, postgres.UpdateGateParams{
		OrganizationID:    gate.OrganizationID,
		ID:                gate.ID,
		Name:              gate.Name,
		NfcTagID:          gate.NfcTagID,
		BeaconUuid:        gate.BeaconUuid,
		BeaconMajor:       gate.BeaconMajor,
		BeaconMinor:       gate.BeaconMinor,
		QrSecretEncrypted: gate.QrSecretEncrypted,
		QrRotatedAt:       gate.QrRotatedAt,
		ArchivedAt:        gate.ArchivedAt,
	})
	if err != nil {
		return Gate{}, translateWriteError(err, gate.Gate)
	}
	if err := s.recordChange(ctx, tx, caller, gate.ID, action, summary); err != nil {
		return Gate{}, err
	}
	return s.buildGate(gate.Gate, gate.SiteName)
}

func (s *Service) recordChange(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, gateID uuid.UUID, action, summary string,
) error {
	s.hub.PublishSiteChange(tx, caller.Organization.ID)
	return audit.Record(ctx, tx, audit.Entry{
		OrganizationID: caller.Organization.ID,
		ActorID:        caller.UserID,
		Category:       audit.CategoryGates,
		Action:         action,
		SubjectID:      gateID,
		Summary:        summary,
	})
}

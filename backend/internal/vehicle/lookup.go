package vehicle

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/identity"
	"lintel/internal/postgres"
)

// Lookup is what a guard may know about a plate.
type Lookup struct {
	// RegisteredVehicle is nil for an unknown plate.
	RegisteredVehicle *postgres.NamedRegisteredVehicle
	// LatestLog is nil unless it is at a site that the caller guards.
	LatestLog *Log
}

// LookUpPlate returns the values that fill the guard's form.
func (s *Service) LookUpPlate(ctx context.Context, caller identity.Caller, plate string) (Lookup, error) {
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Lookup, error) {
		registered, err := findRegisteredVehicle(ctx, tx, caller.Organization.ID, plate)
		if err != nil {
			return Lookup{}, err
		}
		latest, err := findLatestLog(ctx, tx, caller.Organization.ID, plate)
		if err != nil || latest == nil || !caller.CanGuardSite(latest.SiteID) {
			return Lookup{RegisteredVehicle: registered}, err
		}
		log, err := s.buildLog(ctx, tx, *latest)
		return Lookup{RegisteredVehicle: registered, LatestLog: &log}, err
	})
}

// findRegisteredVehicle returns nil for an unknown plate.
func findRegisteredVehicle(
	ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, plate string,
) (*postgres.NamedRegisteredVehicle, error) {
	row, err := tx.GetRegisteredVehicleByPlate(ctx, postgres.GetRegisteredVehicleByPlateParams{
		OrganizationID: organizationID, PlateKey: getPlateKey(plate),
	})
	if postgres.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get registered vehicle with plate=%q: %w", plate, err)
	}
	return &row, nil
}

// findLatestLog returns nil for a plate that was never logged.
func findLatestLog(ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, plate string) (*postgres.NamedVehicleLog, error) {
	row, err := tx.GetLatestVehicleLog(ctx, postgres.GetLatestVehicleLogParams{
		OrganizationID: organizationID, PlateKey: getPlateKey(plate),
	})
	if postgres.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get latest log of plate=%q: %w", plate, err)
	}
	return &row, nil
}

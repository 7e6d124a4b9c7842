package vehicle

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/identity"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/realtime"
)

// RegisteredVehicle is a known vehicle. Its entries need no approval unless its owner is deactivated.
type RegisteredVehicle = postgres.NamedRegisteredVehicle

func hasDeactivatedOwner(vehicle RegisteredVehicle) bool {
	return vehicle.LinkedUserID != nil && !vehicle.LinkedUserActive
}

// ListRegister returns the vehicles whose plate, driver or employee matches search, by plate.
func (s *Service) ListRegister(
	ctx context.Context, caller identity.Caller, search string, request pagination.Request,
) (pagination.Page[RegisteredVehicle], error) {
	cursor, err := pagination.DecodeCursor(request, "")
	if err != nil {
		return pagination.Page[RegisteredVehicle]{}, err
	}
	rows, err := s.db.ListRegisteredVehicles(ctx, postgres.ListRegisteredVehiclesParams{
		OrganizationID: caller.Organization.ID,
		PlatePattern:   buildPlatePattern(search),
		NamePattern:    postgres.BuildSearchPattern(search),
		CursorPlateKey: cursor,
		RowLimit:       request.GetQueryLimit(),
	})
	if err != nil {
		return pagination.Page[RegisteredVehicle]{}, fmt.Errorf("list registered vehicles: %w", err)
	}
	return pagination.NewPage(request, rows, func(row RegisteredVehicle) string { return row.PlateKey })
}

// AddToRegister makes a plate known. Its creator's retry returns the stored vehicle.
func (s *Service) AddToRegister(ctx context.Context, caller identity.Caller, id uuid.UUID, input Details) (RegisteredVehicle, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (RegisteredVehicle, error) {
		stored, err := loadRegisteredVehicle(ctx, tx, caller, id)
		if problem.HasKind(err, problem.NotFound) {
			return s.insertVehicle(ctx, tx, caller, id, input)
		}
		if err == nil && stored.CreatedBy != caller.UserID {
			return RegisteredVehicle{}, problem.NewIDConflict(id)
		}
		return stored, err
	})
}

func loadRegisteredVehicle(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID) (RegisteredVehicle, error) {
	vehicle, err := tx.GetRegisteredVehicle(ctx, postgres.GetRegisteredVehicleParams{OrganizationID: caller.Organization.ID, ID: id})
	if postgres.IsNoRows(err) {
		return RegisteredVehicle{}, problem.NewNotFound("registeredVehicle", id)
	}
	if err != nil {
		return RegisteredVehicle{}, fmt.Errorf("get registered vehicle id=%s: %w", id, err)
	}
	return vehicle, nil
}

func (s *Service) insertVehicle(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID, input Details,
) (RegisteredVehicle, error) {
	details, err := normalizeDetails(input)
	if err != nil {
		return RegisteredVehicle{}, err
	}
	if err := requireActiveLinkedUser(ctx, tx, caller.Organization.ID, details.LinkedUserID); err != nil {
		return RegisteredVehicle{}, err
	}
	if err := s.insertUnlessRegistered(ctx, tx, caller, id, details); err != nil {
		return RegisteredVehicle{}, err
	}
	created, err := loadRegisteredVehicle(ctx, tx, caller, id)
	if problem.HasKind(err, problem.NotFound) {
		return RegisteredVehicle{}, newPlateRegisteredError(details.Plate)
	}
	return created, err
}

// RegisterLoggedVehicle makes the plate of a log known, unless it already is. The log's details
// replace those of a vehicle whose owner is deactivated.
func (s *Service) RegisterLoggedVehicle(ctx context.Context, tx *postgres.Tx, caller identity.Caller, logID uuid.UUID) error {
	log, err := tx.GetVehicleLog(ctx, postgres.GetVehicleLogParams{OrganizationID: caller.Organization.ID, ID: logID})
	if err != nil {
		return fmt.Errorf("get vehicle log id=%s: %w", logID, err)
	}
	details := Details{Plate: log.Plate, Type: log.Type, Driver: log.Driver, LinkedUserID: log.LinkedUserID}
	registered, err := findRegisteredVehicle(ctx, tx, caller.Organization.ID, log.Plate)
	if err != nil {
		return err
	}
	if registered != nil && hasDeactivatedOwner(*registered) {
		return s.updateDetails(ctx, tx, caller, registered.ID, details)
	}
	return s.insertUnlessRegistered(ctx, tx, caller, uuid.New(), details)
}

func (s *Service) insertUnlessRegistered(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID, details Details) error {
	rowCount, err := tx.InsertRegisteredVehicle(ctx, postgres.InsertRegisteredVehicleParams{
		ID:             id,
		OrganizationID: caller.Organization.ID,
		Plate:          details.Plate,
		PlateKey:       getPlateKey(details.Plate),
		Type:           details.Type,
		Driver:         details.Driver,
		LinkedUserID:   details.LinkedUserID,
		CreatedBy:      caller.UserID,
		CreatedAt:      tx.Now,
	})
	if postgres.IsConstraintViolation(err, "registered_vehicles_pkey") {
		return problem.NewIDConflict(id)
	}
	if err != nil {
		return fmt.Errorf("insert registered vehicle id=%s: %w", id, err)
	}
	if rowCount == 0 {
		return nil
	}
	return s.recordRegisterChange(ctx, tx, caller, id, "vehicleRegistered", "Added "+details.Plate+" to the known vehicles")
}

// UpdateInRegister replaces a registered vehicle's details.
func (s *Service) UpdateInRegister(ctx context.Context, caller identity.Caller, id uuid.UUID, input Details) (RegisteredVehicle, error) {
	details, err := normalizeDetails(input)
	if err != nil {
		return RegisteredVehicle{}, err
	}
	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (RegisteredVehicle, error) {
		if err := s.updateDetails(ctx, tx, caller, id, details); err != nil {
			return RegisteredVehicle{}, err
		}
		return loadRegisteredVehicle(ctx, tx, caller, id)
	})
}

func (s *Service) updateDetails(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID, details Details) error {
	if err := requireActiveLinkedUser(ctx, tx, caller.Organization.ID, details.LinkedUserID); err != nil {
		return err
	}
	rowCount, err := tx.UpdateRegisteredVehicle(ctx, postgres.UpdateRegisteredVehicleParams{
		OrganizationID: caller.Organization.ID, ID: id, Plate: details.Plate, PlateKey: getPlateKey(details.Plate),
		Type: details.Type, Driver: details.Driver, LinkedUserID: details.LinkedUserID,
	})
	switch {
	case postgres.IsConstraintViolation(err, "registered_vehicles_plate_key"):
		return newPlateRegisteredError(details.Plate)
	case err != nil:
		return fmt.Errorf("update registered vehicle id=%s: %w", id, err)
	case rowCount == 0:
		return problem.NewNotFound("registeredVehicle", id)
	}
	return s.recordRegisterChange(ctx, tx, caller, id, "vehicleUpdated", "Changed the known vehicle "+details.Plate)
}

// RemoveFromRegister makes a plate unknown again. Its logs stay.
func (s *Service) RemoveFromRegister(ctx context.Context, caller identity.Caller, id uuid.UUID) error {
	return s.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		plate, err := tx.DeleteRegisteredVehicle(ctx, postgres.DeleteRegisteredVehicleParams{OrganizationID: caller.Organization.ID, ID: id})
		if postgres.IsNoRows(err) {
			return problem.NewNotFound("registeredVehicle", id)
		}
		if err != nil {
			return fmt.Errorf("delete registered vehicle id=%s: %w", id, err)
		}
		return s.recordRegisterChange(ctx, tx, caller, id, "vehicleRemoved", "Removed "+plate+" from the known vehicles")
	})
}

func (s *Service) recordRegisterChange(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID, action, summary string) error {
	s.hub.Publish(tx, realtime.Audience{OrganizationID: caller.Organization.ID, Admins: true}, realtime.TopicVehicles)
	return audit.Record(ctx, tx, audit.Entry{
		OrganizationID: caller.Organization.ID, ActorID: caller.UserID,
		Category: audit.CategoryVehicles, Action: action, SubjectID: id, Summary: summary,
	})
}

func newPlateRegisteredError(plate string) error {
	return problem.New(problem.Conflict, "plateAlreadyRegistered", "This plate is already a known vehicle.",
		"plate=%q is already in the register", plate).WithField("plate")
}

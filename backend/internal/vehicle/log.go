package vehicle

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/guardpost"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
)

const directionIn = "in"

// LogInput is what a guard enters.
type LogInput struct {
	Details
	ID              uuid.UUID
	LinkedVisitorID *uuid.UUID
	// Direction is in or out.
	Direction string
	GateID    uuid.UUID
}

// CreateLog logs an entry or exit. The entry of an unknown plate waits for approval.
func (s *Service) CreateLog(ctx context.Context, caller identity.Caller, input LogInput) (Log, error) {
	details, err := normalizeDetails(input.Details)
	if err != nil {
		return Log{}, err
	}
	input.Details = details

	return postgres.InTransactionResult(ctx, s.db, func(tx *postgres.Tx) (Log, error) {
		plate := postgres.LockPlateParams{OrganizationID: caller.Organization.ID, PlateKey: getPlateKey(input.Plate)}
		if err := tx.LockPlate(ctx, plate); err != nil {
			return Log{}, fmt.Errorf("lock plate: %w", err)
		}
		stored, err := s.loadLog(ctx, tx, caller, input.ID)
		if problem.HasKind(err, problem.NotFound) {
			if err := s.insertLog(ctx, tx, caller, input); err != nil {
				return Log{}, err
			}
			return s.loadLog(ctx, tx, caller, input.ID)
		}
		if err == nil && stored.LoggedBy != caller.UserID {
			return Log{}, problem.NewIDConflict(input.ID)
		}
		return stored, err
	})
}

func (s *Service) insertLog(ctx context.Context, tx *postgres.Tx, caller identity.Caller, input LogInput) error {
	gate, err := guardpost.RequireGate(ctx, tx, caller, input.GateID)
	if err != nil {
		return err
	}
	previous, err := s.supersedeLatestLog(ctx, tx, caller.Organization.ID, input.Plate)
	if err != nil {
		return err
	}
	link, err := resolveLink(ctx, tx, caller, input, gate.SiteID, previous)
	if err != nil {
		return err
	}
	status, err := getInitialStatus(ctx, tx, caller.Organization.ID, input)
	if err != nil {
		return err
	}

	log, err := tx.InsertVehicleLog(ctx, postgres.InsertVehicleLogParams{
		ID:                input.ID,
		OrganizationID:    caller.Organization.ID,
		SiteID:            gate.SiteID,
		GateID:            gate.ID,
		Plate:             input.Plate,
		PlateKey:          getPlateKey(input.Plate),
		Type:              input.Type,
		Driver:            input.Driver,
		LinkedUserID:      link.userID,
		LinkedVisitorID:   link.visitorID,
		ResponsibleUserID: link.responsibleUserID,
		Direction:         input.Direction,
		At:                tx.Now,
		Status:            string(status),
		LoggedBy:          caller.UserID,
	})
	if postgres.IsNoRows(err) {
		return problem.NewIDConflict(input.ID)
	}
	if err != nil {
		return fmt.Errorf("insert vehicle log id=%s: %w", input.ID, err)
	}
	s.publishLogChange(tx, log)

	if status != approval.StatusPending {
		return nil
	}
	return s.approvals.Open(ctx, tx, approval.Request{
		ID:             log.ID,
		OrganizationID: log.OrganizationID,
		Kind:           approval.KindVehicle,
		RequesterID:    caller.UserID,
		RoutingUserID:  log.ResponsibleUserID,
		Summary:        formatSummary(input.Details, gate.Name),
		IsUrgent:       true,
	})
}

// supersedeLatestLog returns the plate's latest log, or nil, after cancelling it if it is pending.
func (s *Service) supersedeLatestLog(
	ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, plate string,
) (*postgres.VehicleLog, error) {
	latest, err := findLatestLog(ctx, tx, organizationID, plate)
	if err != nil || latest == nil {
		return nil, err
	}
	if err := s.approvals.Cancel(ctx, tx, organizationID, latest.ID); err != nil {
		return nil, err
	}
	log, err := tx.SupersedeVehicleLog(ctx, postgres.SupersedeVehicleLogParams{OrganizationID: organizationID, ID: latest.ID})
	if err != nil {
		return nil, fmt.Errorf("supersede vehicle log id=%s: %w", latest.ID, err)
	}
	s.publishLogChange(tx, log)
	return &log, nil
}

func getInitialStatus(ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, input LogInput) (approval.Status, error) {
	if input.Direction != directionIn {
		return approval.StatusApproved, nil
	}
	registered, err := findRegisteredVehicle(ctx, tx, organizationID, input.Plate)
	if err != nil || registered == nil || hasDeactivatedOwner(*registered) {
		return approval.StatusPending, err
	}
	return approval.StatusApproved, nil
}

package decision

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/attendance"
	"lintel/internal/identity"
	"lintel/internal/leave"
	"lintel/internal/postgres"
	"lintel/internal/vehicle"
	"lintel/internal/visitor"
)

// Features holds the service that owns each kind of request.
type Features struct {
	Attendance *attendance.Service
	Leave      *leave.Service
	Vehicles   *vehicle.Service
	Visitors   *visitor.Service
}

// Item is a request with the details of its kind. The other details are nil.
type Item struct {
	approval.Progress
	Attendance *attendance.Request
	Leave      *leave.ApprovalDetails
	Vehicle    *vehicle.Log
	Visitor    *visitor.Visit
}

func (s *Service) applyDecision(ctx context.Context, tx *postgres.Tx, caller identity.Caller, input Input) error {
	switch input.Kind {
	case approval.KindAttendance:
		return s.features.Attendance.ApplyDecision(ctx, tx, caller, input.ID, input.Status)
	case approval.KindLeave:
		return s.features.Leave.ApplyDecision(ctx, tx, caller, input.ID, input.Status)
	case approval.KindVisitor:
		return s.features.Visitors.ApplyDecision(ctx, tx, caller, input.ID, input.Status)
	case approval.KindVehicle:
		return s.applyVehicleDecision(ctx, tx, caller, input)
	default:
		return fmt.Errorf("kind=%q has no feature", input.Kind)
	}
}

func (s *Service) applyVehicleDecision(ctx context.Context, tx *postgres.Tx, caller identity.Caller, input Input) error {
	if err := s.features.Vehicles.ApplyDecision(ctx, tx, caller, input.ID, input.Status); err != nil {
		return err
	}
	if input.AddToRegister && input.Status == approval.StatusApproved {
		return s.features.Vehicles.RegisterLoggedVehicle(ctx, tx, caller, input.ID)
	}
	return nil
}

func (s *Service) loadDetails(
	ctx context.Context, tx *postgres.Tx, caller identity.Caller, kind approval.Kind, ids []uuid.UUID, itemsByID map[uuid.UUID]*Item,
) error {
	switch kind {
	case approval.KindAttendance:
		requests, err := s.features.Attendance.ListForApproval(ctx, tx, caller, ids)
		for _, request := range requests {
			itemsByID[request.ID].Attendance = &request
		}
		return err
	case approval.KindLeave:
		requests, err := s.features.Leave.ListForApproval(ctx, tx, caller, ids)
		for _, request := range requests {
			itemsByID[request.ID].Leave = &request
		}
		return err
	case approval.KindVisitor:
		visits, err := s.features.Visitors.LoadVisits(ctx, tx, caller, ids)
		for _, visit := range visits {
			itemsByID[visit.ID].Visitor = &visit
		}
		return err
	case approval.KindVehicle:
		logs, err := s.features.Vehicles.ListForApproval(ctx, tx, caller, ids)
		for _, log := range logs {
			itemsByID[log.ID].Vehicle = &log
		}
		return err
	default:
		return fmt.Errorf("kind=%q has no feature", kind)
	}
}

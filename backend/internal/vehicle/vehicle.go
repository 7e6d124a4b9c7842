// Package vehicle logs entries and exits at the gates, and keeps the register of known vehicles.
package vehicle

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/approval"
	"lintel/internal/identity"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/realtime"
)

// Service logs vehicles and edits the register.
type Service struct {
	db        *postgres.DB
	hub       *realtime.Hub
	approvals *approval.Service
}

// NewService returns a Service.
func NewService(db *postgres.DB, hub *realtime.Hub, approvals *approval.Service) *Service {
	return &Service{db: db, hub: hub, approvals: approvals}
}

// Log is one entry or exit.
type Log struct {
	postgres.NamedVehicleLog
	// Approval is nil when the log needed none.
	Approval *approval.Progress
}

func (s *Service) buildLogs(
	ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, rows []postgres.NamedVehicleLog,
) ([]Log, error) {
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = row.ID
	}
	progressByID, err := s.approvals.GetProgress(ctx, tx, organizationID, ids)
	if err != nil {
		return nil, err
	}
	logs := make([]Log, len(rows))
	for index, row := range rows {
		logs[index].NamedVehicleLog = row
		if progress, ok := progressByID[row.ID]; ok {
			logs[index].Approval = &progress
		}
	}
	return logs, nil
}

func (s *Service) buildLog(ctx context.Context, tx *postgres.Tx, row postgres.NamedVehicleLog) (Log, error) {
	logs, err := s.buildLogs(ctx, tx, row.OrganizationID, []postgres.NamedVehicleLog{row})
	if err != nil {
		return Log{}, err
	}
	return logs[0], nil
}

func (s *Service) loadLog(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID) (Log, error) {
	row, err := tx.GetVehicleLog(ctx, postgres.GetVehicleLogParams{OrganizationID: caller.Organization.ID, ID: id})
	if postgres.IsNoRows(err) {
		return Log{}, problem.NewNotFound("vehicleLog", id)
	}
	if err != nil {
		return Log{}, fmt.Errorf("get vehicle log id=%s: %w", id, err)
	}
	return s.buildLog(ctx, tx, row)
}

// publishLogChange reaches exactly the users who may read log.
func (s *Service) publishLogChange(tx *postgres.Tx, log postgres.VehicleLog) {
	s.hub.Publish(tx, realtime.Audience{
		OrganizationID:   log.OrganizationID,
		UserIDs:          []uuid.UUID{log.ResponsibleUserID},
		ReportingHeadsOf: []uuid.UUID{log.ResponsibleUserID},
		GuardsOfSites:    []uuid.UUID{log.SiteID},
		Admins:           true,
	}, realtime.TopicVehicles, realtime.TopicDashboard, realtime.TopicActivity)
}

func requireActiveLinkedUser(ctx context.Context, tx *postgres.Tx, organizationID uuid.UUID, userID *uuid.UUID) error {
	if userID == nil {
		return nil
	}
	user, err := tx.GetUser(ctx, postgres.GetUserParams{OrganizationID: organizationID, ID: *userID})
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("get linked user: %w", err)
	}
	if !user.Active {
		return problem.New(problem.Invalid, "linkedUserUnavailable", "Choose someone who works here.",
			"linkedUserId=%s is not an active user", *userID).WithField("linkedUserId")
	}
	return nil
}

package leave

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/audit"
	"lintel/internal/identity"
	"lintel/internal/patch"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/realtime"
	"lintel/internal/textinput"
)

// Every type appears in one picker and one balance card, so the list is bounded, not paginated.
const maxTypeCount = 50

var defaultTypes = []TypeInput{
	{Name: "Annual", AnnualDays: 20},
	{Name: "Sick", AnnualDays: 10},
	{Name: "Casual", AnnualDays: 5},
}

// TypeInput describes a new leave type.
type TypeInput struct {
	ID         uuid.UUID
	Name       string
	AnnualDays float64
}

// TypeUpdate holds the fields to change. Nil fields keep their values.
type TypeUpdate struct {
	Name       *string
	AnnualDays *float64
}

// ListTypes returns the types that are not archived, largest allowance first.
func (s *Service) ListTypes(ctx context.Context, caller identity.Caller) ([]postgres.LeaveType, error) {
	return loadTypes(ctx, s.db.Queries, caller)
}

// CreateType adds a leave type. Its creator's retry returns the stored type.
func (s *Service) CreateType(ctx context.Context, caller identity.Caller, input TypeInput) (postgres.LeaveType, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (postgres.LeaveType, error) {
		stored, err := loadType(ctx, tx.Queries, caller, input.ID)
		if problem.HasKind(err, problem.NotFound) {
			return s.insertType(ctx, tx, caller, input)
		}
		if err == nil && !caller.IsUser(stored.CreatedBy) {
			return postgres.LeaveType{}, problem.NewIDConflict(input.ID)
		}
		return stored, err
	})
}

// AddDefaultTypes adds the usual types unless the organization has a type, and returns every type.
func (s *Service) AddDefaultTypes(ctx context.Context, caller identity.Caller) ([]postgres.LeaveType, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) ([]postgres.LeaveType, error) {
		existing, err := loadTypes(ctx, tx.Queries, caller)
		if err != nil || len(existing) > 0 {
			return existing, err
		}
		for _, input := range defaultTypes {
			input.ID = uuid.New()
			if _, err := s.insertType(ctx, tx, caller, input); err != nil {
				return nil, err
			}
		}
		return loadTypes(ctx, tx.Queries, caller)
	})
}

func (s *Service) insertType(ctx context.Context, tx *postgres.Tx, caller identity.Caller, input TypeInput) (postgres.LeaveType, error) {
	name, err := normalizeTypeName(input.Name)
	if err != nil {
		return postgres.LeaveType{}, err
	}
	existing, err := loadTypes(ctx, tx.Queries, caller)
	if err != nil {
		return postgres.LeaveType{}, err
	}
	if len(existing) >= maxTypeCount {
		return postgres.LeaveType{}, problem.New(problem.Invalid, "tooManyLeaveTypes", "Archive a leave type before you add another.",
			"the organization has reached the limit of %d leave types", maxTypeCount)
	}
	created, err := tx.InsertLeaveType(ctx, postgres.InsertLeaveTypeParams{
		ID: input.ID, OrganizationID: caller.Organization.ID, Name: name, AnnualDays: input.AnnualDays,
		CreatedBy: &caller.UserID, CreatedAt: tx.Now,
	})
	if err != nil {
		return postgres.LeaveType{}, translateTypeError(err, input.ID, name)
	}
	summary := fmt.Sprintf("Added the leave type %s, with %s a year", name, formatDays(input.AnnualDays))
	return created, s.recordTypeChange(ctx, tx, caller, created.ID, "leaveTypeCreated", summary)
}

// UpdateType changes a type's name or allowance. The allowance applies to every year.
func (s *Service) UpdateType(ctx context.Context, caller identity.Caller, id uuid.UUID, update TypeUpdate) (postgres.LeaveType, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (postgres.LeaveType, error) {
		before, err := loadActiveType(ctx, tx.Queries, caller, id)
		if err != nil {
			return postgres.LeaveType{}, err
		}
		after := before
		patch.Apply(&after.Name, update.Name)
		patch.Apply(&after.AnnualDays, update.AnnualDays)
		if after.Name, err = normalizeTypeName(after.Name); err != nil {
			return postgres.LeaveType{}, err
		}

		var changes audit.Changes
		changes.AddValues("name", before.Name, after.Name)
		changes.AddValues("days a year", before.AnnualDays, after.AnnualDays)
		if len(changes) == 0 {
			return after, nil
		}
		if err := saveType(ctx, tx, after); err != nil {
			return postgres.LeaveType{}, err
		}
		summary := fmt.Sprintf("Changed the leave type %s: %s", after.Name, changes.JoinText())
		return after, s.recordTypeChange(ctx, tx, caller, id, "leaveTypeChanged", summary)
	})
}

// ArchiveType closes a type to new requests; pending ones can still be decided. Repeating it
// changes nothing.
func (s *Service) ArchiveType(ctx context.Context, caller identity.Caller, id uuid.UUID) (postgres.LeaveType, error) {
	return postgres.WithOrganizationLock(ctx, s.db, caller.Organization.ID, func(tx *postgres.Tx) (postgres.LeaveType, error) {
		leaveType, err := loadType(ctx, tx.Queries, caller, id)
		if err != nil || leaveType.ArchivedAt != nil {
			return leaveType, err
		}
		leaveType.ArchivedAt = &tx.Now
		if err := saveType(ctx, tx, leaveType); err != nil {
			return postgres.LeaveType{}, err
		}
		return leaveType, s.recordTypeChange(ctx, tx, caller, id, "leaveTypeArchived", "Archived the leave type "+leaveType.Name)
	})
}

func (s *Service) recordTypeChange(ctx context.Context, tx *postgres.Tx, caller identity.Caller, id uuid.UUID, action, summary string) error {
	// An approver's card shows the balance, and the admins' set-up guide counts the types.
	s.publishToEveryone(tx, caller, realtime.TopicLeave, realtime.TopicApprovals)
	admins := realtime.Audience{OrganizationID: caller.Organization.ID, Admins: true}
	s.hub.Publish(tx, admins, realtime.TopicDashboard, realtime.TopicOrganization)
	return recordAudit(ctx, tx, caller, id, action, summary)
}

func normalizeTypeName(name string) (string, error) {
	return textinput.RequireLine(name, "name", "Enter a name for this leave type.")
}

func loadTypes(ctx context.Context, queries *postgres.Queries, caller identity.Caller) ([]postgres.LeaveType, error) {
	leaveTypes, err := queries.ListLeaveTypes(ctx, caller.Organization.ID)
	if err != nil {
		return nil, fmt.Errorf("list leave types: %w", err)
	}
	return leaveTypes, nil
}

func loadType(ctx context.Context, queries *postgres.Queries, caller identity.Caller, id uuid.UUID) (postgres.LeaveType, error) {
	leaveType, err := queries.GetLeaveType(ctx, postgres.GetLeaveTypeParams{OrganizationID: caller.Organization.ID, ID: id})
	if postgres.IsNoRows(err) {
		return leaveType, problem.NewNotFound("leaveType", id)
	}
	if err != nil {
		return leaveType, fmt.Errorf("get leave type id=%s: %w", id, err)
	}
	return leaveType, nil
}

func loadActiveType(ctx context.Context, queries *postgres.Queries, caller identity.Caller, id uuid.UUID) (postgres.LeaveType, error) {
	leaveType, err := loadType(ctx, queries, caller, id)
	if err == nil && leaveType.ArchivedAt != nil {
		return leaveType, problem.New(problem.Invalid, "leaveTypeArchived", "This leave type is no longer offered.",
			"leave type id=%s is archived", id).WithField("typeId")
	}
	return leaveType, err
}

func saveType(ctx context.Context, tx *postgres.Tx, leaveType postgres.LeaveType) error {
	err := tx.UpdateLeaveType(ctx, postgres.UpdateLeaveTypeParams{
		OrganizationID: leaveType.OrganizationID, ID: leaveType.ID,
		Name: leaveType.Name, AnnualDays: leaveType.AnnualDays, ArchivedAt: leaveType.ArchivedAt,
	})
	if err != nil {
		return translateTypeError(err, leaveType.ID, leaveType.Name)
	}
	return nil
}

func translateTypeError(err error, id uuid.UUID, name string) error {
	switch {
	case postgres.IsConstraintViolation(err, "leave_types_pkey"):
		return problem.NewIDConflict(id)
	case postgres.IsConstraintViolation(err, "leave_types_name_key"):
		return problem.New(problem.Conflict, "leaveTypeNameTaken", "Another leave type already has this name.",
			"name=%q belongs to another leave type", name).WithField("name")
	default:
		return fmt.Errorf("write leave type id=%s: %w", id, err)
	}
}

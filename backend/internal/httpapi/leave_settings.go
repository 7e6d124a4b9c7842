package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"lintel/internal/httpapi/generated"
	"lintel/internal/leave"
	"lintel/internal/postgres"
)

// ListLeaveTypes handles GET /leave-types.
func (s *Server) ListLeaveTypes(
	ctx context.Context, _ generated.ListLeaveTypesRequestObject,
) (generated.ListLeaveTypesResponseObject, error) {
	leaveTypes, err := s.Leave.ListTypes(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return generated.ListLeaveTypes200JSONResponse{Items: mapItems(leaveTypes, toAPILeaveType)}, nil
}

// CreateLeaveType handles POST /leave-types.
func (s *Server) CreateLeaveType(
	ctx context.Context, request generated.CreateLeaveTypeRequestObject,
) (generated.CreateLeaveTypeResponseObject, error) {
	body := request.Body
	created, err := s.Leave.CreateType(ctx, getCaller(ctx), leave.TypeInput{ID: body.ID, Name: body.Name, AnnualDays: body.AnnualDays})
	if err != nil {
		return nil, err
	}
	return generated.CreateLeaveType201JSONResponse(toAPILeaveType(created)), nil
}

// AddDefaultLeaveTypes handles POST /leave-types/defaults.
func (s *Server) AddDefaultLeaveTypes(
	ctx context.Context, _ generated.AddDefaultLeaveTypesRequestObject,
) (generated.AddDefaultLeaveTypesResponseObject, error) {
	leaveTypes, err := s.Leave.AddDefaultTypes(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return generated.AddDefaultLeaveTypes200JSONResponse{Items: mapItems(leaveTypes, toAPILeaveType)}, nil
}

// UpdateLeaveType handles PATCH /leave-types/{id}.
func (s *Server) UpdateLeaveType(
	ctx context.Context, request generated.UpdateLeaveTypeRequestObject,
) (generated.UpdateLeaveTypeResponseObject, error) {
	update := leave.TypeUpdate{Name: request.Body.Name, AnnualDays: request.Body.AnnualDays}
	updated, err := s.Leave.UpdateType(ctx, getCaller(ctx), request.ID, update)
	if err != nil {
		return nil, err
	}
	return generated.UpdateLeaveType200JSONResponse(toAPILeaveType(updated)), nil
}

// ArchiveLeaveType handles POST /leave-types/{id}/archive.
func (s *Server) ArchiveLeaveType(
	ctx context.Context, request generated.ArchiveLeaveTypeRequestObject,
) (generated.ArchiveLeaveTypeResponseObject, error) {
	if _, err := s.Leave.ArchiveType(ctx, getCaller(ctx), request.ID); err != nil {
		return nil, err
	}
	return generated.ArchiveLeaveType204Response{}, nil
}

// ListHolidays handles GET /holidays.
func (s *Server) ListHolidays(
	ctx context.Context, request generated.ListHolidaysRequestObject,
) (generated.ListHolidaysResponseObject, error) {
	holidays, err := s.Leave.ListHolidays(ctx, getCaller(ctx), request.Params.Year)
	if err != nil {
		return nil, err
	}
	return generated.ListHolidays200JSONResponse{Items: mapItems(holidays, toAPIHoliday)}, nil
}

// CreateHoliday handles POST /holidays.
func (s *Server) CreateHoliday(
	ctx context.Context, request generated.CreateHolidayRequestObject,
) (generated.CreateHolidayResponseObject, error) {
	body := request.Body
	created, err := s.Leave.CreateHoliday(ctx, getCaller(ctx), leave.HolidayInput{ID: body.ID, Date: body.Date.Time, Name: body.Name})
	if err != nil {
		return nil, err
	}
	return generated.CreateHoliday201JSONResponse(toAPIHoliday(created)), nil
}

// DeleteHoliday handles DELETE /holidays/{id}.
func (s *Server) DeleteHoliday(
	ctx context.Context, request generated.DeleteHolidayRequestObject,
) (generated.DeleteHolidayResponseObject, error) {
	if err := s.Leave.DeleteHoliday(ctx, getCaller(ctx), request.ID); err != nil {
		return nil, err
	}
	return generated.DeleteHoliday204Response{}, nil
}

func toAPILeaveType(leaveType postgres.LeaveType) generated.LeaveType {
	return generated.LeaveType{ID: leaveType.ID, OrgID: leaveType.OrganizationID, Name: leaveType.Name, AnnualDays: leaveType.AnnualDays}
}

func toAPIHoliday(holiday postgres.Holiday) generated.Holiday {
	return generated.Holiday{ID: holiday.ID, Date: types.Date{Time: holiday.Date}, Name: holiday.Name}
}

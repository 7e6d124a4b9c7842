package httpapi

import (
	"cmp"
	"context"

	"github.com/oapi-codegen/runtime/types"

	"lintel/internal/httpapi/generated"
	"lintel/internal/leave"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

// ListLeaveRequests handles GET /leave.
func (s *Server) ListLeaveRequests(
	ctx context.Context, request generated.ListLeaveRequestsRequestObject,
) (generated.ListLeaveRequestsResponseObject, error) {
	params := request.Params
	page, err := s.Leave.List(ctx, getCaller(ctx), params.UserID, pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return generated.ListLeaveRequests200JSONResponse{Items: mapItems(page.Items, toAPILeaveRequest), NextCursor: page.NextCursor}, nil
}

// CreateLeaveRequest handles POST /leave.
func (s *Server) CreateLeaveRequest(
	ctx context.Context, request generated.CreateLeaveRequestRequestObject,
) (generated.CreateLeaveRequestResponseObject, error) {
	body := request.Body
	period := leave.Period{StartDate: body.StartDate.Time, EndDate: body.EndDate.Time}
	if optional.GetOrZero(body.HalfDay) {
		period.Half = new(string(cmp.Or(optional.GetOrZero(body.Half), generated.DayHalfFirst)))
	}
	created, err := s.Leave.Create(ctx, getCaller(ctx), leave.CreateInput{
		ID: body.ID, TypeID: body.TypeID, Period: period, Reason: optional.GetOrZero(body.Reason),
	})
	if err != nil {
		return nil, err
	}
	return generated.CreateLeaveRequest201JSONResponse(toAPILeaveRequest(created)), nil
}

// PreviewLeaveRequest handles GET /leave/preview.
func (s *Server) PreviewLeaveRequest(
	ctx context.Context, request generated.PreviewLeaveRequestRequestObject,
) (generated.PreviewLeaveRequestResponseObject, error) {
	params := request.Params
	period := leave.Period{StartDate: params.StartDate.Time, EndDate: params.EndDate.Time, Half: (*string)(params.Half)}
	preview, err := s.Leave.Preview(ctx, getCaller(ctx), params.TypeID, period)
	if err != nil {
		return nil, err
	}
	response := generated.PreviewLeaveRequest200JSONResponse{
		Days: preview.Days, Costs: mapItems(preview.Costs, toAPILeaveYearCost), Holidays: mapItems(preview.Holidays, toAPIHoliday),
	}
	if preview.Violation != nil {
		response.Problem = new(toAPIProblem(preview.Violation))
	}
	return response, nil
}

// GetLeaveRequest handles GET /leave/{id}.
func (s *Server) GetLeaveRequest(
	ctx context.Context, request generated.GetLeaveRequestRequestObject,
) (generated.GetLeaveRequestResponseObject, error) {
	found, err := s.Leave.Get(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetLeaveRequest200JSONResponse(toAPILeaveRequest(found)), nil
}

// CancelLeaveRequest handles POST /leave/{id}/cancel.
func (s *Server) CancelLeaveRequest(
	ctx context.Context, request generated.CancelLeaveRequestRequestObject,
) (generated.CancelLeaveRequestResponseObject, error) {
	body := optional.GetOrZero(request.Body)
	cancelled, err := s.Leave.Cancel(ctx, getCaller(ctx), request.ID, optional.GetOrZero(body.Reason))
	if err != nil {
		return nil, err
	}
	return generated.CancelLeaveRequest200JSONResponse(toAPILeaveRequest(cancelled)), nil
}

func toAPILeaveRequest(source leave.Request) generated.LeaveRequest {
	return generated.LeaveRequest{
		ID:                 source.ID,
		UserID:             source.UserID,
		UserName:           source.UserName,
		TypeID:             source.TypeID,
		TypeName:           source.TypeName,
		StartDate:          types.Date{Time: source.StartDate},
		EndDate:            types.Date{Time: source.EndDate},
		HalfDay:            source.Half != nil,
		Half:               (*generated.DayHalf)(source.Half),
		Days:               source.Days,
		Reason:             optional.OmitZero(source.Reason),
		Status:             generated.ApprovalStatus(source.Status),
		CreatedAt:          source.CreatedAt,
		Approval:           *toAPIApprovalProgress(&source.Approval),
		ApproverID:         source.Approval.ApproverID,
		Comment:            optional.OmitZero(source.Approval.Comment),
		CancelledByName:    source.CancelledByName,
		CancellationReason: optional.OmitZero(source.CancellationReason),
	}
}

func toAPILeaveApproval(details leave.ApprovalDetails) generated.LeaveApproval {
	return generated.LeaveApproval{
		Request: toAPILeaveRequest(details.Request),
		Costs:   mapItems(details.Costs, toAPILeaveYearCost),
		TeammatesAway: mapItems(details.TeammatesAway, func(row postgres.ListTeammateLeaveRow) generated.TeammateLeave {
			return generated.TeammateLeave{
				UserName:  row.UserName,
				StartDate: types.Date{Time: row.StartDate},
				EndDate:   types.Date{Time: row.EndDate},
				Status:    generated.ApprovalStatus(row.Status),
			}
		}),
	}
}

func toAPILeaveYearCost(cost leave.YearCost) generated.LeaveYearCost {
	return generated.LeaveYearCost{Year: cost.Year, Days: cost.Days, RemainingDays: cost.RemainingDays}
}

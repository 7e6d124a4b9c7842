package httpapi

import (
	"context"

	"lintel/internal/httpapi/generated"
	"lintel/internal/leave"
	"lintel/internal/pagination"
)

// ListLeaveBalances handles GET /leave/balances.
func (s *Server) ListLeaveBalances(
	ctx context.Context, request generated.ListLeaveBalancesRequestObject,
) (generated.ListLeaveBalancesResponseObject, error) {
	list, err := s.Leave.ListBalances(ctx, getCaller(ctx), request.Params.UserID, request.Params.Year)
	if err != nil {
		return nil, err
	}
	return generated.ListLeaveBalances200JSONResponse{
		Year: list.Year, UserName: list.UserName, Items: mapItems(list.Items, toAPILeaveBalance),
	}, nil
}

// ListLeaveAdjustments handles GET /leave/adjustments.
func (s *Server) ListLeaveAdjustments(
	ctx context.Context, request generated.ListLeaveAdjustmentsRequestObject,
) (generated.ListLeaveAdjustmentsResponseObject, error) {
	params := request.Params
	page, err := s.Leave.ListAdjustments(ctx, getCaller(ctx), params.UserID, pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return generated.ListLeaveAdjustments200JSONResponse{Items: mapItems(page.Items, toAPILeaveAdjustment), NextCursor: page.NextCursor}, nil
}

// CreateLeaveAdjustment handles POST /leave/adjustments.
func (s *Server) CreateLeaveAdjustment(
	ctx context.Context, request generated.CreateLeaveAdjustmentRequestObject,
) (generated.CreateLeaveAdjustmentResponseObject, error) {
	body := request.Body
	created, err := s.Leave.CreateAdjustment(ctx, getCaller(ctx), leave.AdjustmentInput{
		ID: body.ID, UserID: body.UserID, TypeID: body.TypeID, Year: body.Year, Days: body.Days, Reason: body.Reason,
	})
	if err != nil {
		return nil, err
	}
	return generated.CreateLeaveAdjustment201JSONResponse(toAPILeaveAdjustment(created)), nil
}

func toAPILeaveBalance(balance leave.Balance) generated.LeaveBalance {
	return generated.LeaveBalance{
		TypeID:         balance.TypeID,
		TypeName:       balance.TypeName,
		AnnualDays:     balance.AnnualDays,
		AdjustmentDays: balance.AdjustmentDays,
		ApprovedDays:   balance.ApprovedDays,
		PendingDays:    balance.PendingDays,
		AvailableDays:  balance.GetAvailableDays(),
	}
}

func toAPILeaveAdjustment(adjustment leave.Adjustment) generated.LeaveAdjustment {
	return generated.LeaveAdjustment{
		ID:            adjustment.ID,
		UserID:        adjustment.UserID,
		TypeID:        adjustment.TypeID,
		TypeName:      adjustment.TypeName,
		Year:          adjustment.Year,
		Days:          adjustment.Days,
		Reason:        adjustment.Reason,
		CreatedByName: adjustment.CreatedByName,
		CreatedAt:     adjustment.CreatedAt,
	}
}

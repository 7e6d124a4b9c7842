package httpapi

import (
	"context"

	"lintel/internal/approval"
	"lintel/internal/decision"
	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/problem"
)

// ListApprovals handles GET /approvals.
func (s *Server) ListApprovals(ctx context.Context, request generated.ListApprovalsRequestObject) (generated.ListApprovalsResponseObject, error) {
	params := request.Params
	page, err := s.Decisions.ListItems(ctx, getCaller(ctx), approval.Filter{
		Kind:      approval.Kind(optional.GetOrZero(params.Kind)),
		IsDecided: optional.GetOrZero(params.View) == generated.ApprovalViewDecided,
		Page:      pagination.Request{Cursor: params.Cursor, Limit: params.Limit},
	})
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(item decision.Item) generated.ApprovalItem {
		return toAPIApprovalItem(item, params.ClockFormat)
	})
	return generated.ListApprovals200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// GetApprovalCounts handles GET /approvals/counts.
func (s *Server) GetApprovalCounts(ctx context.Context, _ generated.GetApprovalCountsRequestObject) (generated.GetApprovalCountsResponseObject, error) {
	counts, err := s.Approvals.CountPending(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetApprovalCounts200JSONResponse{
		Attendance: counts[approval.KindAttendance],
		Leave:      counts[approval.KindLeave],
		Visitor:    counts[approval.KindVisitor],
		Vehicle:    counts[approval.KindVehicle],
		Total:      counts.GetTotal(),
	}, nil
}

// DecideApproval handles POST /approvals/{id}/decision.
func (s *Server) DecideApproval(ctx context.Context, request generated.DecideApprovalRequestObject) (generated.DecideApprovalResponseObject, error) {
	body := request.Body
	item, err := s.Decisions.Decide(ctx, getCaller(ctx), decision.Input{
		Decision: approval.Decision{
			ID: request.ID, Kind: approval.Kind(body.Kind), Status: approval.Status(body.Decision), Comment: optional.GetOrZero(body.Comment),
		},
		AddToRegister: optional.GetOrZero(body.AddToRegister),
	})
	if err != nil {
		return nil, err
	}
	return generated.DecideApproval200JSONResponse(toAPIApprovalItem(item, request.Params.ClockFormat)), nil
}

// DecideApprovals handles POST /approvals/decisions. A server failure fails the whole request, and
// a retry then repeats the decisions that were already recorded without effect.
func (s *Server) DecideApprovals(ctx context.Context, request generated.DecideApprovalsRequestObject) (generated.DecideApprovalsResponseObject, error) {
	body := request.Body
	results := make([]generated.DecisionResult, len(body.IDs))
	for index, id := range body.IDs {
		item, err := s.Decisions.Decide(ctx, getCaller(ctx), decision.Input{Decision: approval.Decision{
			ID: id, Kind: approval.Kind(body.Kind), Status: approval.Status(body.Decision), Comment: optional.GetOrZero(body.Comment),
		}})
		switch refusal, isRefused := problem.From(err); {
		case isRefused:
			results[index] = generated.DecisionResult{ID: id, Problem: new(toAPIProblem(refusal))}
		case err != nil:
			return nil, err
		default:
			results[index] = generated.DecisionResult{ID: id, Status: new(generated.ApprovalStatus(item.Status))}
		}
	}
	return generated.DecideApprovals200JSONResponse{Items: results}, nil
}

func toAPIApprovalItem(item decision.Item, format *generated.ClockFormat) generated.ApprovalItem {
	return generated.ApprovalItem{
		ID:            item.ID,
		Kind:          generated.ApprovalKind(item.Kind),
		Status:        generated.ApprovalStatus(item.Status),
		RequesterID:   item.RequesterID,
		RequesterName: item.RequesterName,
		Summary:       renderText(item.Summary, format),
		CreatedAt:     item.CreatedAt,
		Approval:      *toAPIApprovalProgress(&item.Progress),
		Attendance:    mapOptional(item.Attendance, toAPIAttendanceRequest),
		Leave:         mapOptional(item.Leave, toAPILeaveApproval),
		Vehicle:       mapOptional(item.Vehicle, toAPIVehicleLog),
		Visitor:       mapOptional(item.Visitor, toAPIVisitor),
	}
}

func toAPIApprovalProgress(progress *approval.Progress) *generated.ApprovalProgress {
	if progress == nil {
		return nil
	}
	return &generated.ApprovalProgress{
		Status:       generated.ApprovalStatus(progress.Status),
		WaitingOn:    append([]string{}, progress.WaitingOn...),
		ApproverID:   progress.ApproverID,
		ApproverName: optional.OmitZero(progress.ApproverName),
		DecidedAt:    progress.DecidedAt,
		Comment:      optional.OmitZero(progress.Comment),
	}
}

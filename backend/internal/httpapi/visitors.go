package httpapi

import (
	"cmp"
	"context"

	"lintel/internal/approval"
	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/visitor"
)

// ListVisitors handles GET /visitors.
func (s *Server) ListVisitors(
	ctx context.Context, request generated.ListVisitorsRequestObject,
) (generated.ListVisitorsResponseObject, error) {
	params := request.Params
	page, err := s.Visitors.ListVisits(ctx, getCaller(ctx), visitor.Filter{
		View:   string(optional.GetOrZero(params.View)),
		Search: optional.GetOrZero(params.Search),
		SiteID: params.SiteID,
		Page:   pagination.Request{Cursor: params.Cursor, Limit: params.Limit},
	})
	if err != nil {
		return nil, err
	}
	return generated.ListVisitors200JSONResponse{Items: mapItems(page.Items, toAPIVisitor), NextCursor: page.NextCursor}, nil
}

// CreateVisitor handles POST /visitors.
func (s *Server) CreateVisitor(
	ctx context.Context, request generated.CreateVisitorRequestObject,
) (generated.CreateVisitorResponseObject, error) {
	caller, body := getCaller(ctx), request.Body
	visit, err := s.Visitors.CreateVisit(ctx, caller, visitor.Input{
		ID:          body.ID,
		Name:        body.Name,
		Phone:       optional.GetOrZero(body.Phone),
		Company:     optional.GetOrZero(body.Company),
		Purpose:     optional.GetOrZero(body.Purpose),
		HostID:      *cmp.Or(body.HostID, &caller.UserID),
		SiteID:      body.SiteID,
		WindowStart: body.WindowStart,
		WindowEnd:   body.WindowEnd,
		PhotoID:     body.PhotoID,
		Approve:     optional.GetOrZero(body.Approve),
	})
	if err != nil {
		return nil, err
	}
	return generated.CreateVisitor201JSONResponse(toAPIVisitor(visit)), nil
}

// GetVisitor handles GET /visitors/{id}.
func (s *Server) GetVisitor(
	ctx context.Context, request generated.GetVisitorRequestObject,
) (generated.GetVisitorResponseObject, error) {
	visit, err := s.Visitors.GetVisit(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetVisitor200JSONResponse(toAPIVisitor(visit)), nil
}

// DecideVisitor handles POST /visitors/{id}/decision.
func (s *Server) DecideVisitor(
	ctx context.Context, request generated.DecideVisitorRequestObject,
) (generated.DecideVisitorResponseObject, error) {
	body := request.Body
	visit, err := s.Visitors.DecideVisit(ctx, getCaller(ctx), request.ID, approval.Status(body.Decision), optional.GetOrZero(body.Comment))
	if err != nil {
		return nil, err
	}
	return generated.DecideVisitor200JSONResponse(toAPIVisitor(visit)), nil
}

// CancelVisitor handles POST /visitors/{id}/cancel.
func (s *Server) CancelVisitor(
	ctx context.Context, request generated.CancelVisitorRequestObject,
) (generated.CancelVisitorResponseObject, error) {
	visit, err := s.Visitors.CancelVisit(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.CancelVisitor200JSONResponse(toAPIVisitor(visit)), nil
}

// GetVisitorPassPage handles GET /passes/{token}.
func (s *Server) GetVisitorPassPage(
	ctx context.Context, request generated.GetVisitorPassPageRequestObject,
) (generated.GetVisitorPassPageResponseObject, error) {
	html, isAvailable, err := s.Visitors.RenderPassPage(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	if !isAvailable {
		return generated.GetVisitorPassPage404TextHTMLResponse{Body: html}, nil
	}
	return generated.GetVisitorPassPage200TextHTMLResponse{Body: html}, nil
}

func toAPIVisitor(visit visitor.Visit) generated.Visitor {
	return generated.Visitor{
		ID:          visit.ID,
		OrgID:       visit.OrganizationID,
		Name:        visit.Name,
		Phone:       visit.Phone,
		Company:     visit.Company,
		Purpose:     visit.Purpose,
		HostID:      visit.HostID,
		HostName:    visit.HostName,
		SiteID:      visit.SiteID,
		SiteName:    visit.SiteName,
		CreatorID:   visit.CreatedBy,
		CreatorName: visit.CreatorName,
		PhotoURL:    toNullable(visit.PhotoURL),
		WindowStart: visit.WindowStart,
		WindowEnd:   visit.WindowEnd,
		Status:      generated.VisitorStatus(visit.Status),
		PassCode:    visit.PassCode,
		PassURL:     visit.PassURL,
		InAt:        visit.InAt,
		OutAt:       visit.OutAt,
		WalkIn:      visit.WalkIn,
		Overstay:    visit.IsOverstay,
		Approval:    toAPIApprovalProgress(visit.Approval),
		CanDecide:   visit.CanDecide,
		CanCancel:   visit.CanCancel,
		CanCheckIn:  visit.CanCheckIn,
		CanCheckOut: visit.CanCheckOut,
	}
}

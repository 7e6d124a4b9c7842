package httpapi

import (
	"context"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/organization"
	"lintel/internal/postgres"
)

// GetMe handles GET /me.
func (s *Server) GetMe(
	ctx context.Context, _ generated.GetMeRequestObject,
) (generated.GetMeResponseObject, error) {
	me, err := s.buildMe(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetMe200JSONResponse(me), nil
}

// UpdateOrganization handles PATCH /organization.
func (s *Server) UpdateOrganization(
	ctx context.Context, request generated.UpdateOrganizationRequestObject,
) (generated.UpdateOrganizationResponseObject, error) {
	caller, body := getCaller(ctx), request.Body
	updated, err := s.Organizations.Update(ctx, caller, organization.UpdateInput{
		Name:               body.Name,
		Timezone:           body.Timezone,
		AutoPunchOutHours:  body.AutoPunchOutHours,
		GeofenceRequired:   body.GeofenceRequired,
		StandardDayMinutes: body.StandardDayMinutes,
		RetentionDays:      body.RetentionDays,
		WorkWeek:           body.WorkWeek,
	})
	if err != nil {
		return nil, err
	}
	caller.Organization = updated
	me, err := s.buildMe(ctx, caller)
	if err != nil {
		return nil, err
	}
	return generated.UpdateOrganization200JSONResponse(me), nil
}

// GetOrganizationSummary handles GET /organization/summary.
func (s *Server) GetOrganizationSummary(
	ctx context.Context, _ generated.GetOrganizationSummaryRequestObject,
) (generated.GetOrganizationSummaryResponseObject, error) {
	summary, err := s.Organizations.GetSummary(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetOrganizationSummary200JSONResponse(toAPIOrganizationSummary(summary)), nil
}

func toAPIOrganizationSummary(summary postgres.GetOrganizationSummaryRow) generated.OrganizationSummary {
	return generated.OrganizationSummary{
		SiteCount:      summary.SiteCount,
		GateCount:      summary.GateCount,
		UserCount:      summary.UserCount,
		CardCount:      summary.CardCount,
		LeaveTypeCount: summary.LeaveTypeCount,
	}
}

func (s *Server) buildMe(ctx context.Context, caller identity.Caller) (generated.Me, error) {
	profile, err := s.Users.Get(ctx, caller, caller.UserID)
	if err != nil {
		return generated.Me{}, err
	}
	return generated.Me{
		User:         toAPIUser(profile),
		Organization: toAPIOrganization(caller.Organization),
		ServerTime:   s.DB.Now(),
	}, nil
}

func toAPIOrganization(source identity.Organization) generated.Organization {
	return generated.Organization{
		ID:                 source.ID,
		Name:               source.Name,
		Timezone:           source.Location.String(),
		AutoPunchOutHours:  source.AutoPunchOutHours,
		GeofenceRequired:   source.GeofenceRequired,
		StandardDayMinutes: source.StandardDayMinutes,
		RetentionDays:      source.RetentionDays,
		WorkWeek:           source.WorkWeek,
	}
}

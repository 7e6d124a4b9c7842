package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"lintel/internal/dashboard"
	"lintel/internal/httpapi/generated"
	"lintel/internal/postgres"
)

// GetDashboard handles GET /dashboard.
func (s *Server) GetDashboard(
	ctx context.Context, request generated.GetDashboardRequestObject,
) (generated.GetDashboardResponseObject, error) {
	content, err := s.Dashboard.Get(ctx, getCaller(ctx), request.Params.SiteID)
	if err != nil {
		return nil, err
	}
	response := generated.Dashboard{
		Date:                    types.Date{Time: content.Date},
		Personal:                toAPIPersonalSummary(content.Personal),
		UnreadNotificationCount: content.Personal.UnreadNotificationCount,
	}
	if content.Team != nil {
		addTeamSection(&response, content.Team)
	}
	if content.Gate != nil {
		addGateSection(&response, content.Gate)
	}
	if content.Organization != nil {
		addOrganizationSection(&response, content.Organization)
	}
	return generated.GetDashboard200JSONResponse(response), nil
}

func addTeamSection(response *generated.Dashboard, section *dashboard.TeamSection) {
	response.Headcount = &section.Counts.AllCount
	response.PresentCount = &section.Counts.PresentCount
	response.OnSiteCount = &section.Counts.OnSiteCount
	response.OnLeaveCount = &section.Counts.LeaveCount
	response.NotInCount = &section.Counts.NotInCount
	response.PendingApprovalCount = &section.PendingApprovalCount
	if section.NotInYet != nil {
		response.NotInYet = new(mapItems(section.NotInYet, toAPITeamMember))
	}
}

func addGateSection(response *generated.Dashboard, section *dashboard.GateSection) {
	response.VisitorsInsideCount = &section.VisitorsInsideCount
	response.VehiclesInsideCount = &section.Vehicles.InsideCount
	response.PendingVehicleCount = &section.Vehicles.PendingCount
	response.RecentActivity = new(mapItems(section.RecentActivity, toAPIActivityItem))
	if section.ExpectedVisitors != nil {
		response.ExpectedVisitors = new(mapItems(section.ExpectedVisitors, toAPIExpectedVisitor))
	}
}

func addOrganizationSection(response *generated.Dashboard, section *dashboard.OrganizationSection) {
	response.ArrivalsByHour = new(section.ArrivalsByHour[:])
	response.PresenceTrend = new(mapItems(section.PresenceTrend, func(point dashboard.DailyValue) generated.DailyPresence {
		return generated.DailyPresence{Date: types.Date{Time: point.Date}, PresentCount: point.Value}
	}))
	response.Setup = new(toAPIOrganizationSummary(section.Setup))
}

func toAPIPersonalSummary(section dashboard.PersonalSection) generated.PersonalSummary {
	return generated.PersonalSummary{
		PunchState:        toAPIPunchState(section.PunchState),
		WeekWorkedMinutes: section.WeekWorkedMinutes,
		WeekDays: mapItems(section.WeekMinutes, func(point dashboard.DailyValue) generated.DailyMinutes {
			return generated.DailyMinutes{Date: types.Date{Time: point.Date}, WorkedMinutes: point.Value}
		}),
		CardStatus:           (*generated.CardStatus)(section.CardStatus),
		LeaveDaysLeft:        section.LeaveDaysLeft,
		ExpectedVisitorCount: section.ExpectedVisitorCount,
		AttentionItems:       mapItems(section.AttentionItems, toAPIAttentionItem),
	}
}

func toAPIAttentionItem(item dashboard.AttentionItem) generated.AttentionItem {
	return generated.AttentionItem{
		Kind: generated.AttentionKind(item.Kind), Date: types.Date{Time: item.Date},
		InTime: item.InTime, OutTime: item.OutTime, VisitorID: item.VisitorID, VisitorName: item.VisitorName,
	}
}

func toAPIExpectedVisitor(visit postgres.ListExpectedVisitorsRow) generated.ExpectedVisitor {
	return generated.ExpectedVisitor{
		ID: visit.ID, Name: visit.Name, HostName: visit.HostName, WindowStart: visit.WindowStart, Status: generated.VisitorStatus(visit.Status),
	}
}

package httpapi

import (
	"context"
	"slices"

	"github.com/oapi-codegen/runtime/types"

	"lintel/internal/attendance"
	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

// ListAttendanceDays handles GET /attendance.
func (s *Server) ListAttendanceDays(
	ctx context.Context, request generated.ListAttendanceDaysRequestObject,
) (generated.ListAttendanceDaysResponseObject, error) {
	params := request.Params
	history, err := s.Attendance.GetHistory(ctx, getCaller(ctx), attendance.HistoryQuery{
		UserID: params.UserID, From: fromOptionalDate(params.From), To: fromOptionalDate(params.To),
	})
	if err != nil {
		return nil, err
	}
	slices.Reverse(history.Days)
	return generated.ListAttendanceDays200JSONResponse{
		UserName: history.User.FullName,
		Items:    mapItems(history.Days, toAPIAttendanceDay),
		Totals:   toAPIAttendanceTotals(history.Totals),
	}, nil
}

// GetAttendanceTimeline handles GET /attendance/days/{date}.
func (s *Server) GetAttendanceTimeline(
	ctx context.Context, request generated.GetAttendanceTimelineRequestObject,
) (generated.GetAttendanceTimelineResponseObject, error) {
	timeline, err := s.Attendance.GetTimeline(ctx, getCaller(ctx), request.Params.UserID, request.Date.Time)
	if err != nil {
		return nil, err
	}
	return generated.GetAttendanceTimeline200JSONResponse{
		UserID:   timeline.User.ID,
		UserName: timeline.User.FullName,
		Date:     request.Date,
		Day:      mapOptional(timeline.Day, toAPIAttendanceDay),
		Events:   mapItems(timeline.Events, toAPIAccessEvent),
		Requests: mapItems(timeline.Requests, toAPIAttendanceRequest),
		Sites: mapItems(timeline.Sites, func(site postgres.Site) generated.PunchSite {
			return toAPIPunchSite(attendance.PunchSite{Site: site})
		}),
	}, nil
}

// ListTeamAttendance handles GET /attendance/team.
func (s *Server) ListTeamAttendance(
	ctx context.Context, request generated.ListTeamAttendanceRequestObject,
) (generated.ListTeamAttendanceResponseObject, error) {
	params := request.Params
	scope := attendance.TeamScope{Date: fromOptionalDate(params.Date), SiteID: params.SiteID}
	page, err := s.Attendance.ListTeam(ctx, getCaller(ctx), attendance.TeamQuery{
		TeamScope: scope,
		Filter:    (*attendance.TeamFilter)(params.Status),
		Search:    optional.GetOrZero(params.Search),
		Page:      pagination.Request{Cursor: params.Cursor, Limit: params.Limit},
	})
	if err != nil {
		return nil, err
	}
	response := generated.ListTeamAttendance200JSONResponse{
		Date: types.Date{Time: page.Date}, Items: mapItems(page.Items, toAPITeamMember), NextCursor: page.NextCursor,
	}
	if optional.GetOrZero(params.Cursor) == "" {
		counts, err := s.Attendance.CountTeam(ctx, getCaller(ctx), scope)
		if err != nil {
			return nil, err
		}
		response.Counts = new(toAPITeamCounts(counts))
	}
	return response, nil
}

func toAPIAttendanceTotals(totals attendance.Totals) generated.AttendanceTotals {
	return generated.AttendanceTotals{
		PresentDays: totals.PresentDays, AbsentDays: totals.AbsentDays, AutoOutDays: totals.AutoOutDays,
		LeaveDays: totals.LeaveDays, WorkedMinutes: totals.WorkedMinutes,
	}
}

func toAPIAttendanceDay(day attendance.HistoryDay) generated.AttendanceDay {
	return generated.AttendanceDay{
		UserID:             day.UserID,
		Date:               types.Date{Time: day.Date},
		Status:             generated.AttendanceStatus(day.Status),
		Source:             optional.OmitZero(generated.AttendanceSource(day.Source)),
		FirstIn:            toNullable(day.FirstIn),
		LastOut:            toNullable(day.LastOut),
		OpenSince:          day.OpenSince,
		WorkedMinutes:      day.WorkedMinutes,
		LeaveDays:          day.LeaveDays,
		LeaveTypeName:      optional.OmitZero(day.LeaveTypeName),
		EditorName:         day.EditorName,
		PendingRequestKind: (*generated.AttendanceRequestKind)(day.PendingRequestKind),
	}
}

func toAPITeamMember(member attendance.TeamMember) generated.TeamMember {
	return generated.TeamMember{
		UserID:        member.UserID,
		UserName:      member.UserName,
		Status:        generated.TeamStatus(member.Status),
		OnSite:        member.OnSite,
		WorkDate:      types.Date{Time: member.WorkDate},
		Source:        (*generated.AttendanceSource)(member.Source),
		FirstIn:       member.FirstIn,
		LastOut:       member.LastOut,
		OpenSince:     member.OpenSince,
		WorkedMinutes: member.WorkedMinutes,
		LeaveDays:     member.LeaveDays,
		SiteName:      member.SiteName,
	}
}

func toAPITeamCounts(counts attendance.TeamCounts) generated.TeamCounts {
	return generated.TeamCounts{
		All: counts.AllCount, Present: counts.PresentCount, OnSite: counts.OnSiteCount, NotIn: counts.NotInCount,
		Leave: counts.LeaveCount, Absent: counts.AbsentCount, AutoOut: counts.AutoOutCount, Corrected: counts.CorrectedCount,
	}
}

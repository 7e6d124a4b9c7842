package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"lintel/internal/dashboard"
	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/postgres"
)

// ListActivity handles GET /activity.
func (s *Server) ListActivity(
	ctx context.Context, request generated.ListActivityRequestObject,
) (generated.ListActivityResponseObject, error) {
	params := request.Params
	page, err := s.Dashboard.ListActivity(ctx, getCaller(ctx), dashboard.ActivityFilter{
		Kind:   dashboard.ActivityKind(optional.GetOrZero(params.Kind)),
		SiteID: params.SiteID,
		Page:   pagination.Request{Cursor: params.Cursor, Limit: params.Limit},
	})
	if err != nil {
		return nil, err
	}
	return generated.ListActivity200JSONResponse{Items: mapItems(page.Items, toAPIActivityItem), NextCursor: page.NextCursor}, nil
}

func toAPIActivityItem(item dashboard.Activity) generated.ActivityItem {
	return generated.ActivityItem{
		ID:       item.ID,
		Kind:     generated.ActivityKind(item.Kind),
		At:       item.At,
		SiteName: item.SiteName,
		GateName: item.GateName,
		Punch:    mapOptional(item.Punch, toAPIPunchActivity),
		Visitor:  mapOptional(item.Visitor, toAPIVisitorActivity),
		Vehicle:  mapOptional(item.Vehicle, toAPIVehicleActivity),
		Denial:   mapOptional(item.Denial, toAPIDenialActivity),
	}
}

func toAPIPunchActivity(punch postgres.ListPunchActivityRow) generated.PunchActivity {
	return generated.PunchActivity{
		UserID:    punch.UserID,
		UserName:  punch.UserName,
		Direction: generated.Direction(punch.Direction),
		Method:    generated.AccessMethod(punch.Method),
		Source:    generated.AttendanceSource(punch.Source),
		CardScan:  punch.CardScan,
		WorkDate:  types.Date{Time: punch.WorkDate},
	}
}

func toAPIVisitorActivity(event postgres.ListVisitorActivityRow) generated.VisitorActivity {
	direction := generated.DirectionOut
	if generated.VisitorStatus(event.Outcome) == generated.VisitorStatusCheckedIn {
		direction = generated.DirectionIn
	}
	return generated.VisitorActivity{VisitorID: event.VisitorID, Name: event.Name, HostName: event.HostName, Direction: direction}
}

func toAPIVehicleActivity(log postgres.ListVehicleActivityRow) generated.VehicleActivity {
	return generated.VehicleActivity{
		Plate: log.Plate, Type: generated.VehicleType(log.Type),
		Direction: generated.Direction(log.Direction), Status: generated.ApprovalStatus(log.Status),
	}
}

func toAPIDenialActivity(denial dashboard.Denial) generated.DenialActivity {
	return generated.DenialActivity{
		Reason: generated.DenialReason(denial.Reason), Name: denial.Name, CardID: denial.CardID, VisitorID: denial.VisitorID,
	}
}

package httpapi

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"lintel/internal/attendance"
	"lintel/internal/attendance/workday"
	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/postgres"
)

// CreatePunch handles POST /punch.
func (s *Server) CreatePunch(
	ctx context.Context, request generated.CreatePunchRequestObject,
) (generated.CreatePunchResponseObject, error) {
	result, err := s.Attendance.Punch(ctx, getCaller(ctx), fromAPIPunch(*request.Body))
	if err != nil {
		return nil, err
	}
	return generated.CreatePunch200JSONResponse{
		PunchStatus: generated.PunchStatus(result.Status), Event: toAPIAccessEvent(result.Event),
	}, nil
}

// SyncPunches handles POST /punch/sync.
func (s *Server) SyncPunches(
	ctx context.Context, request generated.SyncPunchesRequestObject,
) (generated.SyncPunchesResponseObject, error) {
	results, err := s.Attendance.Sync(ctx, getCaller(ctx), request.Body.SentAt, mapItems(request.Body.Punches, fromAPIQueuedPunch))
	if err != nil {
		return nil, err
	}
	return generated.SyncPunches200JSONResponse{Items: mapItems(results, toAPIPunchSyncItem)}, nil
}

// GetPunchStatus handles GET /punch/status.
func (s *Server) GetPunchStatus(
	ctx context.Context, _ generated.GetPunchStatusRequestObject,
) (generated.GetPunchStatusResponseObject, error) {
	state, err := s.Attendance.GetPunchState(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	sites, err := s.Attendance.ListPunchSites(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetPunchStatus200JSONResponse{State: toAPIPunchState(state), Sites: mapItems(sites, toAPIPunchSite)}, nil
}

func fromAPIPunch(punch generated.PunchInput) attendance.PunchInput {
	input := attendance.PunchInput{
		ID:        punch.ID,
		Proof:     attendance.Proof{Method: attendance.Method(punch.Method), NFCTagID: punch.NfcTagID, QRPayload: punch.QrPayload},
		Direction: workday.Direction(optional.GetOrZero(punch.Direction)),
	}
	if beacon := punch.Beacon; beacon != nil {
		input.Proof.Beacon = &attendance.Beacon{UUID: beacon.UUID, Major: beacon.Major, Minor: beacon.Minor, RSSI: beacon.Rssi}
	}
	if location, err := punch.Location.Get(); err == nil {
		input.Fix = &attendance.Fix{
			Position: attendance.Position{Lat: location.Lat, Lng: location.Lng, AccuracyM: optional.GetOrZero(location.AccuracyM)},
			IsMocked: optional.GetOrZero(location.Mocked),
			Age:      time.Duration(optional.GetOrZero(location.AgeSeconds)) * time.Second,
		}
	}
	return input
}

func fromAPIQueuedPunch(punch generated.QueuedPunchInput) attendance.QueuedPunch {
	return attendance.QueuedPunch{At: punch.At, PunchInput: fromAPIPunch(generated.PunchInput{
		ID: punch.ID, Method: punch.Method, NfcTagID: punch.NfcTagID, QrPayload: punch.QrPayload,
		Beacon: punch.Beacon, Direction: &punch.Direction, Location: punch.Location,
	})}
}

func toAPIPunchSyncItem(result attendance.SyncResult) generated.PunchSyncItem {
	item := generated.PunchSyncItem{ID: result.ID, PunchStatus: generated.PunchStatus(result.Status)}
	if result.Problem != nil {
		item.Problem = new(toAPIProblem(result.Problem))
	} else {
		item.Event = new(toAPIAccessEvent(result.Event))
	}
	return item
}

func toAPIAccessEvent(event attendance.Event) generated.AccessEvent {
	var lat, lng, accuracyM *float64
	if position := event.Position; position != nil {
		lat, lng, accuracyM = &position.Lat, &position.Lng, optional.OmitZero(position.AccuracyM)
	}
	return generated.AccessEvent{
		ID:             event.ID,
		UserID:         event.UserID,
		GateID:         event.GateID,
		GateName:       event.GateName,
		SiteID:         event.SiteID,
		SiteName:       event.SiteName,
		Method:         generated.AccessMethod(event.Method),
		Direction:      generated.Direction(event.Direction),
		At:             event.At,
		WorkDate:       types.Date{Time: event.WorkDate},
		Lat:            toNullable(lat),
		Lng:            toNullable(lng),
		AccuracyM:      accuracyM,
		LocationStatus: (*generated.LocationStatus)(event.LocationStatus),
		Source:         generated.AttendanceSource(event.Source),
		OfflineQueued:  event.OfflineQueued,
		CardScan:       event.CardScan,
		MissingIn:      workday.Outcome(event.Outcome) == workday.OutcomeMissingIn,
		Voided:         attendance.IsVoided(event.AccessEvent),
		ReviewReasons:  mapItems(event.ReviewReasons, toAPIReviewReason),
	}
}

func toAPIReviewReason(reason string) generated.ReviewReason {
	return generated.ReviewReason(reason)
}

func toAPIPunchState(state attendance.PunchState) generated.PunchState {
	return generated.PunchState{
		PunchedIn:          state.IsPunchedIn,
		DirectionRequired:  state.IsDirectionRequired,
		LastEvent:          mapOptional(state.LastEvent, toAPIAccessEvent),
		AutoPunchOutAt:     state.AutoOutAt,
		TodayWorkedMinutes: state.WorkedMinutes,
	}
}

func toAPIPunchSite(site attendance.PunchSite) generated.PunchSite {
	return generated.PunchSite{
		ID: site.ID, Name: site.Name, Lat: site.Lat, Lng: site.Lng, RadiusM: site.RadiusM,
		Gates: mapItems(site.Gates, func(gate postgres.ListPunchGatesRow) generated.PunchGate {
			return generated.PunchGate{
				ID: gate.ID, Name: gate.Name,
				BeaconUUID: gate.BeaconUuid, BeaconMajor: gate.BeaconMajor, BeaconMinor: gate.BeaconMinor,
			}
		}),
	}
}

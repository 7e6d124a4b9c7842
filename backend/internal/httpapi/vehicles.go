package httpapi

import (
	"context"

	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/vehicle"
)

// ListVehicleLogs handles GET /vehicles.
func (s *Server) ListVehicleLogs(ctx context.Context, request generated.ListVehicleLogsRequestObject) (generated.ListVehicleLogsResponseObject, error) {
	params := request.Params
	page, err := s.Vehicles.ListLogs(ctx, getCaller(ctx), vehicle.Filter{
		View:   vehicle.View(optional.GetOrZero(params.View)),
		SiteID: params.SiteID,
		Search: optional.GetOrZero(params.Search),
		Page:   pagination.Request{Cursor: params.Cursor, Limit: params.Limit},
	})
	if err != nil {
		return nil, err
	}
	return generated.ListVehicleLogs200JSONResponse{Items: mapItems(page.Items, toAPIVehicleLog), NextCursor: page.NextCursor}, nil
}

// GetVehicleCounts handles GET /vehicles/counts.
func (s *Server) GetVehicleCounts(ctx context.Context, request generated.GetVehicleCountsRequestObject) (generated.GetVehicleCountsResponseObject, error) {
	counts, err := s.Vehicles.CountLogs(ctx, getCaller(ctx), request.Params.SiteID)
	if err != nil {
		return nil, err
	}
	return generated.GetVehicleCounts200JSONResponse(counts), nil
}

// GetVehicleLog handles GET /vehicles/{id}.
func (s *Server) GetVehicleLog(ctx context.Context, request generated.GetVehicleLogRequestObject) (generated.GetVehicleLogResponseObject, error) {
	log, err := s.Vehicles.GetLog(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return generated.GetVehicleLog200JSONResponse(toAPIVehicleLog(log)), nil
}

// LogVehicle handles POST /vehicles.
func (s *Server) LogVehicle(ctx context.Context, request generated.LogVehicleRequestObject) (generated.LogVehicleResponseObject, error) {
	body := request.Body
	log, err := s.Vehicles.CreateLog(ctx, getCaller(ctx), vehicle.LogInput{
		Details:         vehicle.Details{Plate: body.Plate, Type: string(body.Type), Driver: body.Driver, LinkedUserID: body.LinkedUserID},
		ID:              body.ID,
		LinkedVisitorID: body.LinkedVisitorID,
		Direction:       string(body.Direction),
		GateID:          body.GateID,
	})
	if err != nil {
		return nil, err
	}
	return generated.LogVehicle201JSONResponse(toAPIVehicleLog(log)), nil
}

// LookUpPlate handles GET /vehicles/lookup.
func (s *Server) LookUpPlate(ctx context.Context, request generated.LookUpPlateRequestObject) (generated.LookUpPlateResponseObject, error) {
	lookup, err := s.Vehicles.LookUpPlate(ctx, getCaller(ctx), request.Params.Plate)
	if err != nil {
		return nil, err
	}
	return generated.LookUpPlate200JSONResponse{
		RegisteredVehicle: mapOptional(lookup.RegisteredVehicle, toAPIRegisteredVehicle),
		LatestLog:         mapOptional(lookup.LatestLog, toAPIVehicleLog),
	}, nil
}

func toAPIVehicleLog(log vehicle.Log) generated.VehicleLog {
	return generated.VehicleLog{
		ID:              log.ID,
		Plate:           log.Plate,
		Type:            generated.VehicleType(log.Type),
		Driver:          log.Driver,
		Direction:       generated.Direction(log.Direction),
		At:              log.At,
		Status:          generated.ApprovalStatus(log.Status),
		Inside:          log.IsInside,
		SiteID:          log.SiteID,
		SiteName:        log.SiteName,
		GateID:          log.GateID,
		GateName:        log.GateName,
		LoggedByName:    log.LoggedByName,
		LinkedUserID:    log.LinkedUserID,
		LinkedVisitorID: log.LinkedVisitorID,
		LinkedName:      log.LinkedName,
		ApproverID:      optional.GetOrZero(log.Approval).ApproverID,
		Approval:        toAPIApprovalProgress(log.Approval),
	}
}

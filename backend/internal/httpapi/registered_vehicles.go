package httpapi

import (
	"context"

	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/pagination"
	"lintel/internal/vehicle"
)

// ListRegisteredVehicles handles GET /registered-vehicles.
func (s *Server) ListRegisteredVehicles(
	ctx context.Context, request generated.ListRegisteredVehiclesRequestObject,
) (generated.ListRegisteredVehiclesResponseObject, error) {
	params := request.Params
	page, err := s.Vehicles.ListRegister(ctx, getCaller(ctx), optional.GetOrZero(params.Search),
		pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return generated.ListRegisteredVehicles200JSONResponse{
		Items: mapItems(page.Items, toAPIRegisteredVehicle), NextCursor: page.NextCursor,
	}, nil
}

// CreateRegisteredVehicle handles POST /registered-vehicles.
func (s *Server) CreateRegisteredVehicle(
	ctx context.Context, request generated.CreateRegisteredVehicleRequestObject,
) (generated.CreateRegisteredVehicleResponseObject, error) {
	body := request.Body
	details := vehicle.Details{Plate: body.Plate, Type: string(body.Type), Driver: body.Driver, LinkedUserID: body.LinkedUserID}
	created, err := s.Vehicles.AddToRegister(ctx, getCaller(ctx), body.ID, details)
	if err != nil {
		return nil, err
	}
	return generated.CreateRegisteredVehicle201JSONResponse(toAPIRegisteredVehicle(created)), nil
}

// UpdateRegisteredVehicle handles PUT /registered-vehicles/{id}.
func (s *Server) UpdateRegisteredVehicle(
	ctx context.Context, request generated.UpdateRegisteredVehicleRequestObject,
) (generated.UpdateRegisteredVehicleResponseObject, error) {
	body := request.Body
	details := vehicle.Details{Plate: body.Plate, Type: string(body.Type), Driver: body.Driver, LinkedUserID: body.LinkedUserID}
	updated, err := s.Vehicles.UpdateInRegister(ctx, getCaller(ctx), request.ID, details)
	if err != nil {
		return nil, err
	}
	return generated.UpdateRegisteredVehicle200JSONResponse(toAPIRegisteredVehicle(updated)), nil
}

// DeleteRegisteredVehicle handles DELETE /registered-vehicles/{id}.
func (s *Server) DeleteRegisteredVehicle(
	ctx context.Context, request generated.DeleteRegisteredVehicleRequestObject,
) (generated.DeleteRegisteredVehicleResponseObject, error) {
	return generated.DeleteRegisteredVehicle204Response{}, s.Vehicles.RemoveFromRegister(ctx, getCaller(ctx), request.ID)
}

func toAPIRegisteredVehicle(row vehicle.RegisteredVehicle) generated.RegisteredVehicle {
	result := generated.RegisteredVehicle{ID: row.ID, Plate: row.Plate, Type: generated.VehicleType(row.Type), Driver: row.Driver}
	if row.LinkedUserID != nil {
		result.LinkedUser = &generated.VehicleOwner{ID: *row.LinkedUserID, FullName: row.LinkedUserName, Active: row.LinkedUserActive}
	}
	return result
}

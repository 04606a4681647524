package httpapi

import (
	"context"
)

func (h *handlers) ListVehicles(ctx context.Context, request ListVehiclesRequestObject) (ListVehiclesResponseObject, error) {
	page, err := h.Vehicles.List(ctx, getPrincipal(ctx), request.Params)
	return ListVehicles200JSONResponse(page), err
}

func (h *handlers) GetVehicle(ctx context.Context, request GetVehicleRequestObject) (GetVehicleResponseObject, error) {
	vehicle, err := h.Vehicles.Get(ctx, getPrincipal(ctx), request.ID)
	return GetVehicle200JSONResponse{VehicleJSONResponse(vehicle)}, err
}

func (h *handlers) CreateVehicle(ctx context.Context, request CreateVehicleRequestObject) (CreateVehicleResponseObject, error) {
	vehicle, err := h.Vehicles.Create(ctx, getPrincipal(ctx), *request.Body)
	return CreateVehicle201JSONResponse{VehicleJSONResponse(vehicle)}, err
}

func (h *handlers) UpdateVehicle(ctx context.Context, request UpdateVehicleRequestObject) (UpdateVehicleResponseObject, error) {
	vehicle, err := h.Vehicles.Update(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return UpdateVehicle200JSONResponse{VehicleJSONResponse(vehicle)}, err
}

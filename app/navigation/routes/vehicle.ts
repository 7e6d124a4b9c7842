import type { RouteGroup } from './RouteGroup';

export type VehicleParamList = {
  Vehicles: { view?: string; siteId?: string } | undefined;
  VehicleForm: undefined;
  VehicleRegister: undefined;
};

export const vehicleRoutes: RouteGroup<VehicleParamList> = {};

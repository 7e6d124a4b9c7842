import type { RegisteredVehicle, VehicleView } from '../../api/generated';
import type { RouteGroup } from './RouteGroup';

export type VehicleParamList = {
  Vehicles: { view?: VehicleView; siteId?: string } | undefined;
  VehicleForm: undefined;
  VehicleLog: { logId: string };
  VehicleRegister: undefined;
  RegisteredVehicleForm: { vehicle: RegisteredVehicle } | undefined;
};

export const vehicleRoutes: RouteGroup<VehicleParamList> = {};

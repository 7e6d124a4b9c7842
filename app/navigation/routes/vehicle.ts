import type { RegisteredVehicle, VehicleView } from '../../api/generated';
import { RegisteredVehicleFormScreen } from '../../screens/vehicles/RegisteredVehicleFormScreen';
import { VehicleFormScreen } from '../../screens/vehicles/VehicleFormScreen';
import { VehicleLogScreen } from '../../screens/vehicles/VehicleLogScreen';
import { VehicleRegisterScreen } from '../../screens/vehicles/VehicleRegisterScreen';
import { VehiclesScreen } from '../../screens/vehicles/VehiclesScreen';
import type { RouteGroup } from './RouteGroup';

export type VehicleParamList = {
  Vehicles: { view?: VehicleView; siteId?: string } | undefined;
  VehicleForm: undefined;
  VehicleLog: { logId: string };
  VehicleRegister: undefined;
  RegisteredVehicleForm: { vehicle: RegisteredVehicle } | undefined;
};

export const vehicleRoutes: RouteGroup<VehicleParamList> = {
  Vehicles: VehiclesScreen,
  VehicleForm: VehicleFormScreen,
  VehicleLog: VehicleLogScreen,
  VehicleRegister: VehicleRegisterScreen,
  RegisteredVehicleForm: RegisteredVehicleFormScreen,
};

import type { RouteGroup } from './RouteGroup';

export type LeaveParamList = {
  Leave: undefined;
  LeaveForm: undefined;
  LeaveSettings: undefined;
};

export const leaveRoutes: RouteGroup<LeaveParamList> = {};

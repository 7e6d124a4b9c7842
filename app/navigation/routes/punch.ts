import type { RouteGroup } from './RouteGroup';

export type PunchParamList = {
  PunchQueue: undefined;
};

export const punchRoutes: RouteGroup<PunchParamList> = {};

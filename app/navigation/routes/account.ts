import type { RouteGroup } from './RouteGroup';

export type AccountParamList = {
  Profile: undefined;
  Appearance: undefined;
  Reminders: undefined;
};

export const accountRoutes: RouteGroup<AccountParamList> = {};

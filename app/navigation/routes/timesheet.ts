import { TimesheetsScreen } from '../../screens/timesheets/TimesheetsScreen';
import type { RouteGroup } from './RouteGroup';

export type TimesheetParamList = {
  Timesheets: undefined;
};

export const timesheetRoutes: RouteGroup<TimesheetParamList> = { Timesheets: TimesheetsScreen };

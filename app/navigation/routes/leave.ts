import type { LeaveType } from '../../api/generated';
import { HolidayFormScreen } from '../../screens/leave/HolidayFormScreen';
import { HolidaysScreen } from '../../screens/leave/HolidaysScreen';
import { LeaveAdjustmentFormScreen } from '../../screens/leave/LeaveAdjustmentFormScreen';
import { LeaveAdjustmentsScreen } from '../../screens/leave/LeaveAdjustmentsScreen';
import { LeaveFormScreen } from '../../screens/leave/LeaveFormScreen';
import { LeaveRequestScreen } from '../../screens/leave/LeaveRequestScreen';
import { LeaveScreen } from '../../screens/leave/LeaveScreen';
import { LeaveSettingsScreen } from '../../screens/leave/LeaveSettingsScreen';
import { LeaveTypeFormScreen } from '../../screens/leave/LeaveTypeFormScreen';
import type { RouteGroup } from './RouteGroup';

export type LeaveParamList = {
  Leave: { userId?: string } | undefined;
  LeaveForm: undefined;
  LeaveRequest: { requestId: string };
  LeaveAdjustments: { userId?: string } | undefined;
  LeaveAdjustmentForm: { person: { id: string; fullName: string }; year: number } | undefined;
  LeaveSettings: undefined;
  LeaveTypeForm: { leaveType: LeaveType } | undefined;
  Holidays: { year: number } | undefined;
  HolidayForm: undefined;
};

export const leaveRoutes: RouteGroup<LeaveParamList> = {
  Leave: LeaveScreen,
  LeaveForm: LeaveFormScreen,
  LeaveRequest: LeaveRequestScreen,
  LeaveAdjustments: LeaveAdjustmentsScreen,
  LeaveAdjustmentForm: LeaveAdjustmentFormScreen,
  LeaveSettings: LeaveSettingsScreen,
  LeaveTypeForm: LeaveTypeFormScreen,
  Holidays: HolidaysScreen,
  HolidayForm: HolidayFormScreen,
};

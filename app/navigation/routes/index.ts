import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ApprovalKind } from '../../api/generated';
import { accountRoutes, type AccountParamList } from './account';
import { adminRoutes, type AdminParamList } from './admin';
import { approvalRoutes, type ApprovalParamList } from './approval';
import { attendanceRoutes, type AttendanceParamList } from './attendance';
import { cardRoutes, type CardParamList } from './card';
import { homeRoutes, type HomeParamList } from './home';
import { leaveRoutes, type LeaveParamList } from './leave';
import { notificationRoutes, type NotificationParamList } from './notification';
import { peopleImportRoutes, type PeopleImportParamList } from './peopleImport';
import { punchRoutes, type PunchParamList } from './punch';
import { timesheetRoutes, type TimesheetParamList } from './timesheet';
import { vehicleRoutes, type VehicleParamList } from './vehicle';
import { visitorRoutes, type VisitorParamList } from './visitor';

export type TabParamList = {
  Home: undefined;
  Punch: undefined;
  Approvals: { kind?: ApprovalKind } | undefined;
  Visitors: undefined;
  More: undefined;
};

type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AdminParamList &
  ApprovalParamList &
  AttendanceParamList &
  CardParamList &
  HomeParamList &
  LeaveParamList &
  NotificationParamList &
  PeopleImportParamList &
  PunchParamList &
  TimesheetParamList &
  VehicleParamList &
  VisitorParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList, TabParamList {}
  }
}

export const stackRoutes = {
  ...accountRoutes,
  ...adminRoutes,
  ...approvalRoutes,
  ...attendanceRoutes,
  ...cardRoutes,
  ...homeRoutes,
  ...leaveRoutes,
  ...notificationRoutes,
  ...peopleImportRoutes,
  ...punchRoutes,
  ...timesheetRoutes,
  ...vehicleRoutes,
  ...visitorRoutes,
};

import type { TeamFilter } from '../../api/generated';
import { AttendanceDayScreen } from '../../screens/attendance/AttendanceDayScreen';
import { AttendanceRequestsScreen } from '../../screens/attendance/AttendanceRequestsScreen';
import { AttendanceScreen } from '../../screens/attendance/AttendanceScreen';
import { CorrectionFormScreen } from '../../screens/attendance/CorrectionFormScreen';
import { MarkAttendanceScreen } from '../../screens/attendance/MarkAttendanceScreen';
import { TeamScreen } from '../../screens/attendance/TeamScreen';
import type { RouteGroup } from './RouteGroup';

export type AttendanceParamList = {
  /** `date` selects the month that is shown first. */
  Attendance: { userId?: string; date?: string } | undefined;
  AttendanceDay: { date: string; userId?: string };
  CorrectionForm: { date?: string; inTime?: string; outTime?: string; userId?: string } | undefined;
  AttendanceRequests: { userId?: string } | undefined;
  Team: { status?: TeamFilter; siteId?: string; date?: string } | undefined;
  MarkAttendance: { date?: string } | undefined;
};

export const attendanceRoutes: RouteGroup<AttendanceParamList> = {
  Attendance: AttendanceScreen,
  AttendanceDay: AttendanceDayScreen,
  CorrectionForm: CorrectionFormScreen,
  AttendanceRequests: AttendanceRequestsScreen,
  Team: TeamScreen,
  MarkAttendance: MarkAttendanceScreen,
};

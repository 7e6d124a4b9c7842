import type { RouteGroup } from './RouteGroup';

export type AttendanceParamList = {
  Attendance: { userId?: string } | undefined;
  AttendanceDay: { date: string; userId?: string };
  CorrectionForm: { date?: string; inTime?: string; outTime?: string; userId?: string } | undefined;
  AttendanceRequests: undefined;
  Team: { status?: string; siteId?: string; date?: string } | undefined;
  MarkAttendance: undefined;
};

export const attendanceRoutes: RouteGroup<AttendanceParamList> = {};

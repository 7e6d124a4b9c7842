import type { ReactElement } from 'react';

import type { ApprovalItem } from '../../../api/generated';
import { AttendanceDetails } from './AttendanceDetails';
import { LeaveDetails } from './LeaveDetails';
import { VehicleDetails } from './VehicleDetails';
import { VisitorDetails } from './VisitorDetails';

/** The body of a card, by the kind of its request. */
export function ApprovalDetails({ item }: { item: ApprovalItem }): ReactElement | null {
  if (item.attendance) return <AttendanceDetails request={item.attendance} />;
  if (item.leave) return <LeaveDetails leave={item.leave} />;
  if (item.visitor) return <VisitorDetails visitor={item.visitor} />;
  if (item.vehicle) return <VehicleDetails log={item.vehicle} />;
  return null;
}

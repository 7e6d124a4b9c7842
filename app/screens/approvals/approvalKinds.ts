import type { ApprovalKind } from '../../api/generated';

export const approvalKinds: { value: ApprovalKind; label: string }[] = [
  { value: 'attendance', label: 'Attendance' },
  { value: 'leave', label: 'Leave' },
  { value: 'visitor', label: 'Visitors' },
  { value: 'vehicle', label: 'Vehicles' },
];

/** Completes the sentence "… will appear here". */
export const requestDescriptions: Record<ApprovalKind, string> = {
  attendance: 'Corrections and punches',
  leave: 'Leave requests',
  visitor: 'Visits',
  vehicle: 'Unknown vehicles',
};

/** The OpenAPI tag of the feature that owns each kind. */
export const tagsByKind: Record<ApprovalKind, string> = {
  attendance: 'attendance',
  leave: 'leave',
  visitor: 'visitors',
  vehicle: 'vehicles',
};

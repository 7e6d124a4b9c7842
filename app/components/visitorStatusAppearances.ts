import type { VisitorStatus } from '../api/generated';
import type { StatusAppearance } from './StatusPill';

export const visitorStatusAppearances: Record<VisitorStatus, StatusAppearance> = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'info' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  checkedIn: { label: 'Checked in', tone: 'success' },
  checkedOut: { label: 'Checked out', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
};

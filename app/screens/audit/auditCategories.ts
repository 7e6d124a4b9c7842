import type { AuditCategory } from '../../api/generated';
import type { IconName, Segment } from '../../components';
import type { Tone } from '../../theme';

export const auditCategories: Record<AuditCategory, { label: string; icon: IconName; tone: Tone }> =
  {
    people: { label: 'People', icon: 'person-outline', tone: 'info' },
    cards: { label: 'Cards', icon: 'card-outline', tone: 'info' },
    deniedScans: { label: 'Denied scans', icon: 'ban-outline', tone: 'danger' },
    decisions: { label: 'Decisions', icon: 'checkmark-done-outline', tone: 'success' },
    attendance: { label: 'Attendance', icon: 'calendar-outline', tone: 'success' },
    sites: { label: 'Sites', icon: 'business-outline', tone: 'neutral' },
    gates: { label: 'Gates', icon: 'enter-outline', tone: 'neutral' },
    policy: { label: 'Policy', icon: 'options-outline', tone: 'accent' },
    leave: { label: 'Leave', icon: 'sunny-outline', tone: 'accent' },
    visitors: { label: 'Visitors', icon: 'people-outline', tone: 'warning' },
    vehicles: { label: 'Vehicles', icon: 'car-outline', tone: 'warning' },
  };

export type CategoryFilter = AuditCategory | 'all';

export const categoryFilters: Segment<CategoryFilter>[] = [
  { value: 'all', label: 'All' },
  ...Object.entries(auditCategories).map(([category, { label }]) => ({
    value: category as AuditCategory,
    label,
  })),
];

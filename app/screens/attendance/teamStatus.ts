import type { TeamFilter, TeamMember, TeamStatus } from '../../api/generated';
import type { StatusAppearance } from '../../components';
import { attendanceStatusAppearances } from '../../utils/attendanceLabels';

const teamStatusAppearances: Record<TeamStatus | TeamFilter, StatusAppearance> = {
  ...attendanceStatusAppearances,
  onSite: { label: 'On site', tone: 'success' },
  notIn: { label: 'Not in', tone: 'neutral' },
  dayOff: { label: 'Day off', tone: 'neutral' },
};

export function getMemberAppearance({ onSite, status }: TeamMember): StatusAppearance {
  return teamStatusAppearances[onSite ? 'onSite' : status];
}

/** Nobody is absent before the date has ended, and nobody is on site on a past date. */
export function listTeamFilters(isToday: boolean): { value: TeamFilter | 'all'; label: string }[] {
  const filters: TeamFilter[] = isToday
    ? ['present', 'onSite', 'notIn', 'leave', 'autoOut', 'corrected']
    : ['present', 'absent', 'leave', 'autoOut', 'corrected'];
  return [
    { value: 'all', label: 'All' },
    ...filters.map((value) => ({ value, label: teamStatusAppearances[value].label })),
  ];
}

import type { UserStatus } from '../../api/generated';
import type { StatusAppearance } from '../../components';

export const userStatusAppearances: Record<UserStatus, StatusAppearance> = {
  active: { label: 'Active', tone: 'success' },
  invited: { label: 'Invited', tone: 'warning' },
  deactivated: { label: 'Deactivated', tone: 'neutral' },
};

import type { ReactElement } from 'react';

import type { CardStatus, PersonalSummary } from '../../../api/generated';
import { useAppNavigation } from '../../../hooks/navigation';
import { formatCount, formatDuration } from '../../../utils/format';
import { ActionTile, TilePair } from './Tiles';

const cardDetails: Record<CardStatus, string> = {
  active: 'Show at the gate',
  revoked: 'Revoked',
  expired: 'Expired',
};

interface QuickActionsProps {
  personal: PersonalSummary;
  weekMinutes: number;
}

export function QuickActions({ personal, weekMinutes }: QuickActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { cardStatus, leaveDaysLeft, expectedVisitorCount } = personal;

  return (
    <>
      <TilePair>
        <ActionTile
          icon="id-card-outline"
          tone="info"
          label="My card"
          detail={cardStatus ? cardDetails[cardStatus] : 'Not issued yet'}
          onPress={() => navigation.navigate('MyCard')}
        />
        <ActionTile
          icon="calendar-outline"
          tone="success"
          label="Attendance"
          detail={
            weekMinutes > 0 ? `${formatDuration(weekMinutes)} this week` : 'Your days and hours'
          }
          onPress={() => navigation.navigate('Attendance')}
        />
      </TilePair>
      <TilePair>
        <ActionTile
          icon="sunny-outline"
          tone="accent"
          label="Leave"
          detail={
            leaveDaysLeft === undefined
              ? 'Not set up yet'
              : `${formatCount(leaveDaysLeft, 'day')} left`
          }
          onPress={() => navigation.navigate('Leave')}
        />
        <ActionTile
          icon="person-add-outline"
          tone="warning"
          label="Invite a visitor"
          detail={
            expectedVisitorCount > 0 ? `${expectedVisitorCount} expected today` : 'Send them a pass'
          }
          onPress={() => navigation.navigate('VisitorForm')}
        />
      </TilePair>
    </>
  );
}

import type { ReactElement } from 'react';

import { EmptyState, type EmptyStateProps } from '../../../components';

type InactiveStatus = 'revoked' | 'expired';

const appearances: Record<InactiveStatus, Omit<EmptyStateProps, 'message'>> = {
  revoked: { icon: 'ban-outline', tone: 'danger', title: 'This card was revoked' },
  expired: { icon: 'time-outline', tone: 'warning', title: 'This card has expired' },
};

export function InactiveCardState({ status }: { status: InactiveStatus }): ReactElement {
  return (
    <EmptyState
      {...appearances[status]}
      message="It no longer works at any gate. Ask your admin for a new one."
    />
  );
}

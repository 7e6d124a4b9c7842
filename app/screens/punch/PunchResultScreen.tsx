import { useEffect, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../hooks/navigation';
import { usePermission } from '../../hooks/usePermission';
import { QueuedPunchResult } from './components/QueuedPunchResult';
import { StoredPunchResult } from './components/StoredPunchResult';

export function PunchResultScreen({ route }: ScreenProps<'PunchResult'>): ReactElement {
  const { outcome } = route.params;
  const { status, requestPermission } = usePermission(useServices().localNotifications);

  // A punch is the first thing that schedules a reminder, so the permission is asked here.
  useEffect(() => {
    if (status === 'undetermined') void requestPermission();
  }, [status, requestPermission]);

  if (outcome.status === 'queued') return <QueuedPunchResult punch={outcome.punch} />;
  return <StoredPunchResult event={outcome.event} isDuplicate={outcome.status === 'duplicate'} />;
}

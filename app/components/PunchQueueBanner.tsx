import type { ReactElement } from 'react';

import { useAppNavigation } from '../hooks/navigation';
import { usePunchQueue } from '../hooks/usePunchQueue';
import { formatCount, joinDetails } from '../utils/format';
import { Banner } from './Banner';

/** Counts the waiting and rejected punches on this phone, and is absent when there are none. */
export function PunchQueueBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const { waitingPunches, rejectedPunches } = usePunchQueue();
  const hasWaiting = waitingPunches.length > 0;
  const hasRejected = rejectedPunches.length > 0;
  if (!hasWaiting && !hasRejected) return null;

  return (
    <Banner
      tone={hasRejected ? 'danger' : 'warning'}
      icon={hasRejected ? 'alert-circle-outline' : 'cloud-upload-outline'}
      message={joinDetails(
        hasWaiting && `${formatCount(waitingPunches.length, 'punch', 'punches')} waiting to sync`,
        hasRejected && `${formatCount(rejectedPunches.length, 'punch', 'punches')} not accepted`,
      )}
      action={{ label: 'View', onPress: () => navigation.navigate('PunchQueue') }}
    />
  );
}

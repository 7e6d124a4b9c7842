import type { ReactElement } from 'react';

import { Banner, KeyValueRow, ListCard, StatusPill } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePunchQueue } from '../../../hooks/usePunchQueue';
import type { QueuedPunch } from '../../../offline/punchQueue';
import { accessMethodLabels } from '../../../utils/attendanceLabels';
import { ResultLayout, type ResultSummary } from './ResultLayout';

type QueuedSummary = ResultSummary & { statusLabel: string };

/** Follows the punch through the queue, so a sync while the screen is open changes it. */
export function QueuedPunchResult({ punch }: { punch: QueuedPunch }): ReactElement {
  const navigation = useAppNavigation();
  const { formatTime } = useFormatter();
  const isOnline = useIsOnline();
  const { waitingPunches, rejectedPunches } = usePunchQueue();
  const { id, at, direction, method } = punch.input;
  const isWaiting = waitingPunches.some(({ input }) => input.id === id);
  const rejectionMessage = rejectedPunches.find(({ input }) => input.id === id)?.rejectionMessage;

  const { statusLabel, ...summary } = isWaiting
    ? getWaitingSummary(isOnline)
    : getVerdictSummary(rejectionMessage);
  const queueAction = { label: 'See what to do', onPress: () => navigation.replace('PunchQueue') };

  return (
    <ResultLayout
      {...summary}
      time={formatTime(at)}
      action={rejectionMessage ? queueAction : undefined}
    >
      {isWaiting && method === 'qr' && !punch.gateName && (
        <Banner
          tone="warning"
          message="This phone doesn’t know that code. If it wasn’t the gate’s poster, the punch won’t count."
        />
      )}
      <ListCard>
        <KeyValueRow label="Punch" value={direction === 'in' ? 'In' : 'Out'} />
        {punch.gateName && <KeyValueRow label="Gate" value={punch.gateName} />}
        {punch.siteName && <KeyValueRow label="Site" value={punch.siteName} />}
        <KeyValueRow label="Method" value={accessMethodLabels[method]} />
        <KeyValueRow
          label="Status"
          value={<StatusPill label={statusLabel} tone={summary.tone} />}
        />
      </ListCard>
    </ResultLayout>
  );
}

function getWaitingSummary(isOnline: boolean): QueuedSummary {
  return {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Saved on this phone',
    message: isOnline
      ? 'Your workplace’s server isn’t answering. Lintel will keep trying to send it, with this time.'
      : 'You’re offline. Open Lintel when you have signal and we’ll send it, with this time.',
    statusLabel: 'Waiting to sync',
  };
}

function getVerdictSummary(rejectionMessage: string | undefined): QueuedSummary {
  if (rejectionMessage !== undefined) {
    return {
      icon: 'close',
      tone: 'danger',
      title: 'Punch not accepted',
      message: rejectionMessage,
      statusLabel: 'Not accepted',
    };
  }
  return {
    icon: 'checkmark',
    tone: 'success',
    title: 'Your punch was sent',
    message: 'It reached your workplace, with this time.',
    statusLabel: 'Synced',
  };
}

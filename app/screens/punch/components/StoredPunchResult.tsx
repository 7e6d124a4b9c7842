import type { ReactElement } from 'react';

import type { AccessEvent } from '../../../api/generated';
import { Banner, KeyValueRow, ListCard, StatusPill } from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePunchStatus } from '../../../hooks/usePunchStatus';
import { accessMethodLabels, locationStatusAppearances } from '../../../utils/attendanceLabels';
import { formatDate, formatDuration } from '../../../utils/format';
import { useUnpairedIn } from '../hooks/useUnpairedIn';
import { ResultLayout, type ResultSummary } from './ResultLayout';

interface StoredPunchResultProps {
  /** For a duplicate, the earlier punch that counts. */
  event: AccessEvent;
  isDuplicate: boolean;
}

export function StoredPunchResult({ event, isDuplicate }: StoredPunchResultProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatTime, getDate, getWallTime } = useFormatter();
  const workedMinutes = usePunchStatus().query.data?.state.todayWorkedMinutes ?? 0;
  const autoClosedIn = useUnpairedIn(event.workDate, { enabled: event.missingIn });
  const time = formatTime(event.at);

  const summary: ResultSummary = isDuplicate
    ? {
        icon: 'checkmark-done',
        tone: 'info',
        title: `Already punched ${event.direction} at ${time}`,
        message: 'That punch counts, so nothing has changed.',
      }
    : {
        icon: 'checkmark',
        tone: 'success',
        title: `You’re punched ${event.direction}`,
        time,
        message: formatDate(getDate(event.at), 'long'),
      };

  const correctionAction = {
    label: 'Request correction',
    onPress: () =>
      navigation.replace('CorrectionForm', {
        date: event.workDate,
        inTime: autoClosedIn && getWallTime(autoClosedIn.at),
        outTime: getWallTime(event.at),
      }),
  };

  return (
    <ResultLayout {...summary} action={event.missingIn ? correctionAction : undefined}>
      {autoClosedIn && (
        <Banner
          tone="warning"
          title="Your shift was already closed automatically"
          message="Request correction, so that the time since then counts too."
        />
      )}
      {event.missingIn && !autoClosedIn && (
        <Banner
          tone="warning"
          title="No punch in to match"
          message="Tell us when you started, so that these hours count."
        />
      )}
      <ListCard>
        {event.direction === 'out' && workedMinutes > 0 && (
          <KeyValueRow label="Worked today" value={formatDuration(workedMinutes)} />
        )}
        <KeyValueRow label="Gate" value={event.gateName} />
        <KeyValueRow label="Site" value={event.siteName} />
        <KeyValueRow label="Method" value={accessMethodLabels[event.method]} />
        {event.locationStatus && (
          <KeyValueRow
            label="Location"
            value={<StatusPill {...locationStatusAppearances[event.locationStatus]} />}
          />
        )}
      </ListCard>
      {event.reviewReasons.length > 0 && (
        <Banner message="This punch goes to your approver for review. It counts in the meantime." />
      )}
    </ResultLayout>
  );
}

import type { ReactElement } from 'react';

import { IconCircle, ListRow } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { isWaiting, type QueuedPunch } from '../../../offline/punchQueue';
import { accessMethodLabels } from '../../../utils/attendanceLabels';
import { directionIcons } from '../../../utils/directionIcons';
import { joinDetails } from '../../../utils/format';

export function QueuedPunchRow({ punch }: { punch: QueuedPunch }): ReactElement {
  const { formatRelativeDate, formatTime, getDate } = useFormatter();
  const { at, direction, method } = punch.input;

  return (
    <ListRow
      leading={
        <IconCircle
          icon={directionIcons[direction]}
          tone={isWaiting(punch) ? 'warning' : 'danger'}
        />
      }
      title={`Punch ${direction} at ${formatTime(at)}`}
      subtitle={joinDetails(
        formatRelativeDate(getDate(at)),
        punch.gateName ?? punch.siteName,
        accessMethodLabels[method],
      )}
    />
  );
}

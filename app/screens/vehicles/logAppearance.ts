import type { VehicleLog } from '../../api/generated';
import type { IconName, StatusAppearance } from '../../components';

export interface LogAppearance extends StatusAppearance {
  icon: IconName;
  heading: string;
  /** Precedes the log's time, as in "Entered 11:08 AM". */
  verb: string;
}

const appearances = {
  pending: {
    label: 'Waiting',
    tone: 'warning',
    icon: 'hourglass-outline',
    heading: 'Waiting for approval',
    verb: 'Arrived',
  },
  rejected: {
    label: 'Rejected',
    tone: 'danger',
    icon: 'close',
    heading: 'Entry rejected',
    verb: 'Arrived',
  },
  cancelled: {
    label: 'Cancelled',
    tone: 'neutral',
    icon: 'remove',
    heading: 'Request cancelled',
    verb: 'Arrived',
  },
  inside: {
    label: 'Inside',
    tone: 'success',
    icon: 'checkmark',
    heading: 'Entry approved',
    verb: 'Entered',
  },
  approved: {
    label: 'Entered',
    tone: 'info',
    icon: 'log-in-outline',
    heading: 'Entry approved',
    verb: 'Entered',
  },
  exit: {
    label: 'Left',
    tone: 'neutral',
    icon: 'log-out-outline',
    heading: 'Exit logged',
    verb: 'Left',
  },
} satisfies Record<string, LogAppearance>;

export function getLogAppearance(log: VehicleLog): LogAppearance {
  if (log.direction === 'out') return appearances.exit;
  return appearances[log.inside ? 'inside' : log.status];
}

import type { ReactElement } from 'react';

import { useLiveStatus, type LiveStatus } from '../store/liveStatusStore';
import { StatusPill, type StatusAppearance } from './StatusPill';

const appearances: Record<LiveStatus, StatusAppearance> = {
  connecting: { label: 'Connecting', tone: 'neutral' },
  live: { label: 'Live', tone: 'success' },
  interrupted: { label: 'Not live', tone: 'warning' },
};

/** Says whether the screen updates by itself. */
export function LiveIndicator(): ReactElement {
  return <StatusPill showsDot {...appearances[useLiveStatus()]} />;
}

import { create } from 'zustand';

/** `connecting` lasts until the first attempt succeeds or fails. */
export type LiveStatus = 'connecting' | 'live' | 'interrupted';

export const useLiveStatus = create<LiveStatus>(() => 'connecting');

export function setLiveStatus(status: LiveStatus): void {
  useLiveStatus.setState(status, true);
}

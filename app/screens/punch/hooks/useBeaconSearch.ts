import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useIsForeground } from '../../../hooks/useIsForeground';
import type { Beacon, BeaconScanResult, BluetoothStatus } from '../../../services';

/** A reading that the user has not confirmed by then no longer shows that they are at the gate. */
const CONFIRMATION_TIMEOUT_MS = 30_000;

export type BeaconSearchFailure =
  | Exclude<BluetoothStatus, 'on'>
  | Exclude<BeaconScanResult['status'], 'found' | 'cancelled'>
  | 'expired';

type BeaconSearchState =
  | { status: 'checkingAccess' | 'scanning' }
  | { status: 'found'; beacon: Beacon }
  | { status: 'failed'; failure: BeaconSearchFailure };

interface BeaconSearch {
  state: BeaconSearchState;
  restartSearch: () => void;
}

/** Searches once on mount. The radio is off in the background and after unmount. */
export function useBeaconSearch(uuids: readonly string[]): BeaconSearch {
  const { beacons } = useServices();
  const isForeground = useIsForeground();
  const [state, setState] = useState<BeaconSearchState>({ status: 'checkingAccess' });
  const { status } = state;
  const isBluetoothOff = state.status === 'failed' && state.failure === 'off';

  useEffect(() => {
    if (status !== 'checkingAccess') return;
    void beacons.requestAccess().then((access) => setState(getStateForAccess(access)));
  }, [beacons, status]);

  useEffect(() => {
    if (!isBluetoothOff) return;
    return beacons.onStatusChange((access) => setState(getStateForAccess(access)));
  }, [beacons, isBluetoothOff]);

  useEffect(() => {
    if (status !== 'scanning' || !isForeground) return;
    const controller = new AbortController();
    void beacons.findBeacon({ uuids, signal: controller.signal }).then((result) => {
      if (result.status === 'cancelled') return;
      setState(result.status === 'found' ? result : { status: 'failed', failure: result.status });
    });
    return () => controller.abort();
  }, [beacons, uuids, status, isForeground]);

  useEffect(() => {
    if (status !== 'found') return;
    const delayMs = isForeground ? CONFIRMATION_TIMEOUT_MS : 0;
    const timer = setTimeout(() => setState({ status: 'failed', failure: 'expired' }), delayMs);
    return () => clearTimeout(timer);
  }, [status, isForeground]);

  return { state, restartSearch: () => setState({ status: 'checkingAccess' }) };
}

function getStateForAccess(access: BluetoothStatus): BeaconSearchState {
  return access === 'on' ? { status: 'scanning' } : { status: 'failed', failure: access };
}

import type { PunchMethod, PunchSite } from '../../../api/generated';
import { usePreference } from '../../../context/AccountContext';
import { useIsNfcOn } from '../../../hooks/useNfcRead';
import { listBeaconUuids } from '../utils/gateProof';
import type { PunchLocationState } from './usePunchLocation';

export interface PunchMethodChoice {
  availableMethods: PunchMethod[];
  method: PunchMethod;
  chooseMethod: (method: PunchMethod) => void;
}

/** Returns the remembered method, or QR, which every gate has, while that one is unavailable. */
export function usePunchMethod(
  sites: readonly PunchSite[],
  locationStatus: PunchLocationState['status'],
): PunchMethodChoice {
  const [preferredMethod, chooseMethod] = usePreference('punchMethod');
  const isNfcOn = useIsNfcOn();
  // A beacon is easy to imitate, so the server accepts it only together with a fix.
  const canLocate = locationStatus === 'found' || locationStatus === 'locating';

  const availableMethods: PunchMethod[] = ['qr'];
  if (isNfcOn) availableMethods.unshift('nfc');
  if (canLocate && listBeaconUuids(sites).length > 0) availableMethods.push('ble');

  const method = availableMethods.includes(preferredMethod) ? preferredMethod : 'qr';
  return { availableMethods, method, chooseMethod };
}

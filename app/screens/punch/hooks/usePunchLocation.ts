import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';
import type { LocationFix, LocationPermission, LocationService } from '../../../services';

// The server ignores a fix older than 60 s.
const MAX_FIX_AGE_MS = 30_000;
const QUERY_KEY = ['punchLocation'];

interface LocationReading {
  permission: LocationPermission;
  fix: LocationFix | null;
}

export interface PunchLocationState {
  status: 'locating' | 'found' | 'unavailable' | 'denied';
  /** While locating, the previous fix. */
  fix: LocationFix | null;
  isApproximate: boolean;
  refreshLocation: () => void;
  /** Resolves the fix for a punch: the one on screen while it is recent, or else a new one. */
  getRecentFix: () => Promise<LocationFix | null>;
}

/** Reads one fix each time the screen comes into view. It never tracks. */
export function usePunchLocation(): PunchLocationState {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  const options = queryOptions({
    queryKey: QUERY_KEY,
    queryFn: () => readLocation(location, queryClient.getQueryData<LocationReading>(QUERY_KEY)),
    staleTime: 0,
    refetchOnReconnect: false,
  });
  const { data, isFetching, refetch } = useQuery({ ...options, enabled: isFocused });

  async function getRecentFix(): Promise<LocationFix | null> {
    const state = queryClient.getQueryState(options.queryKey);
    const reading = state?.fetchStatus === 'idle' ? state.data : undefined;
    // A recent failure counts too; another attempt would hold up the punch for its whole timeout.
    const readAtMs = reading?.fix?.timestampMs ?? state?.dataUpdatedAt ?? 0;
    if (reading && Date.now() - readAtMs < MAX_FIX_AGE_MS) return reading.fix;

    const result = await refetch({ cancelRefetch: false });
    return result.isSuccess ? result.data.fix : null;
  }

  return {
    status: getLocationStatus(data, isFetching),
    fix: data?.fix ?? null,
    isApproximate: data?.permission === 'approximate',
    refreshLocation: () => void refetch({ cancelRefetch: false }),
    getRecentFix,
  };
}

async function readLocation(
  location: LocationService,
  previousReading: LocationReading | undefined,
): Promise<LocationReading> {
  // Android reports a first refusal as undetermined, which must not prompt on every read.
  const mayPrompt = previousReading?.permission !== 'denied';
  let permission = await location.getPermission();
  if (permission === 'undetermined' && mayPrompt) permission = await location.requestPermission();

  const isGranted = permission === 'precise' || permission === 'approximate';
  return isGranted
    ? { permission, fix: await location.getFix() }
    : { permission: 'denied', fix: null };
}

function getLocationStatus(
  reading: LocationReading | undefined,
  isFetching: boolean,
): PunchLocationState['status'] {
  if (isFetching) return 'locating';
  if (reading?.permission === 'denied') return 'denied';
  return reading?.fix ? 'found' : 'unavailable';
}

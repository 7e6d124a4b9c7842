import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../common';

/** Uses `canAskAgain`, since Android reports `status: denied` for some unasked permissions. */
export function getPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}

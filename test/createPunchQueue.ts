import { createEncryptedStorage } from '../app/offline/encryptedStorage';
import { PunchQueue } from '../app/offline/punchQueue';
import type { Services } from '../app/services';

/** Opens the queue of `userId` in the storage of `services`, outside a rendered app. */
export function createPunchQueue(services: Services, userId = 'user-asha'): PunchQueue {
  return new PunchQueue({
    storage: createEncryptedStorage(services, userId),
    getOwnerToken: () => `token-of-${userId}`,
    onEventsStored: () => undefined,
  });
}

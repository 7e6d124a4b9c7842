import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PunchMethod } from '../api/generated';
import type { AppearanceSetting, KeyValueStorage } from '../services';

/** Choices that apply to the phone, also before sign-in. */
export interface DevicePreferences {
  appearance: AppearanceSetting;
}

/** Choices that belong to one user of the phone. */
export interface UserPreferences {
  punchMethod: PunchMethod;
  isAutoPunchOutReminderOn: boolean;
  isSiteExitReminderOn: boolean;
  /** The gate at which a guard is working. */
  guardGateId: string | null;
  isSetupGuideHidden: boolean;
  /** What a guard's scan records. */
  scanMode: 'auto' | 'in' | 'out' | 'verifyOnly';
}

export function loadDevicePreferences(
  storage: KeyValueStorage,
): Promise<StoreApi<DevicePreferences>> {
  return loadStore<DevicePreferences>(storage, 'preferences', { appearance: 'system' });
}

export function loadUserPreferences(
  storage: KeyValueStorage,
  userId: string,
): Promise<StoreApi<UserPreferences>> {
  return loadStore<UserPreferences>(storage, `preferences.${userId}`, {
    punchMethod: 'nfc',
    isAutoPunchOutReminderOn: true,
    isSiteExitReminderOn: false,
    guardGateId: null,
    isSetupGuideHidden: false,
    scanMode: 'auto',
  });
}

async function loadStore<State>(
  storage: KeyValueStorage,
  name: string,
  defaults: State,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => defaults, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

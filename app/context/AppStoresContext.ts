import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { AppearanceSetting } from '../services';
import type { DevicePreferences } from '../store/preferencesStore';
import type { RevocationStore } from '../store/revocationStore';
import type { SessionState, SessionStore } from '../store/sessionStore';
import { useRequiredContext } from './useRequiredContext';

/** The stores that exist whether or not a user is signed in. */
export interface AppStores {
  sessionStore: SessionStore;
  revocationStore: RevocationStore;
  devicePreferences: StoreApi<DevicePreferences>;
}

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, 'AppStoresContext');
}

export function useSession(): SessionState {
  return useStore(useAppStores().sessionStore);
}

export function useAppearance(): [AppearanceSetting, (appearance: AppearanceSetting) => void] {
  const { devicePreferences } = useAppStores();
  const { appearance } = useStore(devicePreferences);
  return [appearance, (value) => devicePreferences.setState({ appearance: value })];
}

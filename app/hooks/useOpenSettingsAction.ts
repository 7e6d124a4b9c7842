import { useServices } from '../context/ServicesContext';

/** Returns the action to offer for a denied permission. */
export function useOpenSettingsAction(): { label: string; onPress: () => void } {
  const { system } = useServices();
  return { label: 'Open Settings', onPress: () => void system.openSettings() };
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The iOS state `inactive` counts as foreground, since the NFC sheet and prompts cause it. */
export function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return appState !== 'background';
}

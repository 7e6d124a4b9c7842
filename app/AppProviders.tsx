import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { configureApiClient } from './api/client';
import { ErrorBoundary, ToastHost } from './components';
import { AppStoresContext, useAppearance, type AppStores } from './context/AppStoresContext';
import { ServicesProvider, useServices } from './context/ServicesContext';
import { useLoadedValue } from './hooks/useLoadedValue';
import { useQueryTriggers } from './hooks/useQueryTriggers';
import { useSessionRevocation } from './hooks/useSessionRevocation';
import type { Services } from './services';
import { loadDevicePreferences } from './store/preferencesStore';
import { createRevocationStore } from './store/revocationStore';
import { createSessionStore } from './store/sessionStore';
import { colorsByScheme, fontAssets, ThemeProvider } from './theme';

export interface AppProps {
  services: Services;
  apiUrl: string;
}

/** Renders nothing, which keeps the splash screen up, until fonts and stored state are loaded. */
export function AppProviders({
  services,
  apiUrl,
  children,
}: AppProps & { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const stores = useLoadedValue(() => initializeApp({ services, apiUrl }));
  useQueryTriggers(services.network);

  if (!stores || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesProvider services={services}>
      <AppStoresContext value={stores}>
        <ThemedRoot>{children}</ThemedRoot>
        <AppEffects />
      </AppStoresContext>
    </ServicesProvider>
  );
}

/** Runs the work that continues while nobody is signed in. */
function AppEffects(): null {
  useSessionRevocation();
  return null;
}

function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const [appearance] = useAppearance();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => system.setAppearance(appearance), [system, appearance]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colorsByScheme[scheme].surface }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider scheme={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <ErrorBoundary>{children}</ErrorBoundary>
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

async function initializeApp({ services, apiUrl }: AppProps): Promise<AppStores> {
  const sessionStore = createSessionStore(services.secureStorage);
  const revocationStore = createRevocationStore(services.secureStorage);
  const { restoreSession, endSession, handleUnauthorized } = sessionStore.getState();

  configureApiClient({
    apiUrl,
    getToken: () => sessionStore.getState().session?.token,
    onUnauthorized: handleUnauthorized,
    uses24HourClock: () => services.system.uses24HourClock(),
  });

  const [devicePreferences] = await Promise.all([
    loadDevicePreferences(services.keyValueStorage),
    restoreSession(),
    revocationStore.getState().restoreTokens(),
  ]);

  // Both stores hold the token when the app was killed during a sign-out.
  const { session } = sessionStore.getState();
  if (session && revocationStore.getState().tokens.includes(session.token)) await endSession();

  return { sessionStore, revocationStore, devicePreferences };
}

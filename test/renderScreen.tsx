import {
  createNavigationContainerRef,
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
} from '@react-navigation/native';
import { render, waitFor } from '@testing-library/react-native';
import type { JSXElementConstructor, ReactElement, ReactNode } from 'react';

import { AppProviders } from '../app/AppProviders';
import { SessionGate } from '../app/navigation/SessionGate';
import { preparePhone, TEST_API_URL, type Phone, type PhoneOptions } from './preparePhone';

/** A stack without card transitions, whose timers would update state outside `act`. */
function StaticStack({ children }: { children: ReactNode }): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  return (
    <NavigationContent>
      {state.routes.map(({ key }) => descriptors[key]?.render())}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(StaticStack)();

interface Navigation {
  name: string;
  params?: object;
}

export interface RenderedScreen extends Phone {
  /** The routes that the screen asked to open, in order. */
  navigations: Navigation[];
  /** Whether the screen has gone back. */
  isClosed: () => boolean;
}

/** Renders one screen, signed in and on top of a stack, and resolves once it is mounted. */
export async function renderScreen(
  component: JSXElementConstructor<never>,
  { params, ...options }: PhoneOptions & { params?: object } = {},
): Promise<RenderedScreen> {
  const phone = await preparePhone(options);
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  const navigations: Navigation[] = [];

  render(
    <AppProviders services={phone.services} apiUrl={TEST_API_URL}>
      <SessionGate fallback={null}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Current', params }] }}
          onUnhandledAction={({ type, payload }) => {
            const route = payload as Partial<Navigation> | undefined;
            navigations.push({ name: route?.name ?? type, params: route?.params });
          }}
        >
          <Stack.Navigator>
            <Stack.Screen name="Previous">{() => null}</Stack.Screen>
            <Stack.Screen name="Current" component={component} />
          </Stack.Navigator>
        </NavigationContainer>
      </SessionGate>
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { interval: 5 });

  const isClosed = (): boolean => navigationRef.getCurrentRoute()?.name === 'Previous';
  return { ...phone, navigations, isClosed };
}

import type { ReactElement } from 'react';

import { AppProviders, type AppProps } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { SessionGate } from './navigation/SessionGate';
import { SignInScreen } from './screens/signIn/SignInScreen';

export function App(props: AppProps): ReactElement {
  return (
    <AppProviders {...props}>
      <SessionGate fallback={<SignInScreen />}>
        <RootNavigator />
      </SessionGate>
    </AppProviders>
  );
}

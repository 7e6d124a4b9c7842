import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { Button, Column, IconCircle, Logo } from '../../components';
import { useSignOut } from '../../hooks/useSignOut';
import { useTheme } from '../../theme';
import { SignInLayout } from './SignInLayout';

interface AccountLoadingScreenProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shown between sign-in and the first `GET /me`; later starts use the offline cache. */
export function AccountLoadingScreen({ error, onRetry }: AccountLoadingScreenProps): ReactElement {
  const { colors } = useTheme();
  const signOut = useSignOut();

  if (!error) {
    return (
      <Column fill align="center" justify="center" gap="xl">
        <Logo />
        <ActivityIndicator aria-label="Loading your workplace" color={colors.info} />
      </Column>
    );
  }

  return (
    <SignInLayout
      icon={<IconCircle icon="cloud-offline-outline" tone="warning" size={64} />}
      title="Can’t reach your workplace"
      description={getErrorMessage(error)}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
      <Button label="Sign out" variant="text" onPress={signOut} />
    </SignInLayout>
  );
}

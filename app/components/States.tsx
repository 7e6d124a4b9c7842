import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage, isNetworkError } from '../api/errors';
import { useOpenSettingsAction } from '../hooks/useOpenSettingsAction';
import { spacing, type Tone } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Text } from './Text';
import type { Action } from './TextLink';

export interface EmptyStateProps {
  icon: IconName;
  title?: string;
  /** Says what will appear here, or what to do next. */
  message: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title = 'Nothing yet',
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} size={56} />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button compact {...action} />
        </Column>
      )}
      {children}
    </Card>
  );
}

export function NoMatchesState({ search }: { search: string }): ReactElement {
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message={`Nothing matches “${search}”. Check the spelling or try fewer letters.`}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const appearance: Omit<EmptyStateProps, 'message'> = isNetworkError(error)
    ? { icon: 'cloud-offline-outline', tone: 'warning', title: 'You’re offline' }
    : { icon: 'alert-circle-outline', tone: 'danger', title: 'Couldn’t load this' };
  return (
    <EmptyState
      {...appearance}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

/** Gives the reason for a permission in `message`, with a button that opens the system settings. */
export function PermissionDeniedState(
  props: Omit<EmptyStateProps, 'action' | 'tone'> & { title: string },
): ReactElement {
  const settingsAction = useOpenSettingsAction();
  return <EmptyState {...props} tone="warning" action={settingsAction} />;
}

/** Shows the user's message for a failed request, and nothing while `error` is null. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement | null {
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  text: { maxWidth: 280 },
  action: { minWidth: 140, marginTop: spacing.xs },
});

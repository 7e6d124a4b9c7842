import { type ReactElement, type ReactNode } from 'react';

import {
  Button,
  Column,
  IconCircle,
  Screen,
  Text,
  type Action,
  type IconName,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/navigation';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing, type Tone } from '../../../theme';

export interface ResultSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  time?: string;
  message: string;
}

interface ResultLayoutProps extends ResultSummary {
  /** Becomes the main button, above Done. */
  action?: Action;
  children: ReactNode;
}

export function ResultLayout({
  icon,
  tone,
  title,
  time,
  message,
  action,
  children,
}: ResultLayoutProps): ReactElement {
  const navigation = useAppNavigation();

  useAnnouncement(`${title} ${time ?? ''}`);

  return (
    <Screen
      footer={
        <>
          {action && <Button {...action} />}
          <Button
            label="Done"
            variant={action ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
          />
        </>
      }
    >
      <Column
        align="center"
        gap="sm"
        style={{ paddingTop: spacing.xxl, paddingBottom: spacing.md }}
      >
        <IconCircle icon={icon} tone={tone} size={96} />
        <Text role="heading" variant="title" align="center" style={{ marginTop: spacing.xs }}>
          {title}
        </Text>
        {time && (
          <Text variant="display" align="center">
            {time}
          </Text>
        )}
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}

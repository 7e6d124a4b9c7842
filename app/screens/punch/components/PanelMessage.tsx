import { type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Column, IconCircle, Row, Text, TintedCircle, type IconName } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTheme, type Tone } from '../../../theme';

const ICON_SIZE = 48;

export interface PanelMessageProps {
  /** A spinner is shown when this is omitted. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The icon, title and explanation of one step. Screen readers announce each new title. */
export function PanelMessage({
  icon,
  tone = 'info',
  title,
  message,
}: PanelMessageProps): ReactElement {
  const { colors } = useTheme();

  useAnnouncement(title);

  return (
    <Row>
      {icon ? (
        <IconCircle icon={icon} tone={tone} size={ICON_SIZE} />
      ) : (
        <TintedCircle tone="info" size={ICON_SIZE}>
          <ActivityIndicator color={colors.info} />
        </TintedCircle>
      )}
      <Column fill gap="xxs">
        <Text variant="button">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, tones, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink, type Action } from './TextLink';

/** The most characters that a message and its link can have and still share a row. */
const MAX_SHARED_ROW_LENGTH = 62;

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = defaultIcons[tone],
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isLinkBelow =
    Boolean(title) || message.length + (action?.label.length ?? 0) > MAX_SHARED_ROW_LENGTH;
  const link = action && (
    <TextLink small color={foreground} align={isLinkBelow ? 'flex-start' : 'center'} {...action} />
  );
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? undefined : 'polite'}
        >
          {title ? (
            <Text variant="captionStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        </View>
        {isLinkBelow && link ? <View style={styles.linkBelow}>{link}</View> : null}
      </View>
      {isLinkBelow ? null : link}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
  linkBelow: { alignItems: 'flex-start', marginTop: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorName } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled callback, which a component shows as a link or a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface TextLinkProps extends Action {
  color?: ColorName;
  small?: boolean;
  /** Positions a label that is narrower than its touch target. */
  align?: 'center' | 'flex-start';
  'aria-label'?: string;
}

export function TextLink({
  label,
  onPress,
  color = 'info',
  small = false,
  align = 'center',
  'aria-label': accessibleName = label,
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={[styles.target, { alignItems: align }]}
    >
      <Text variant={small ? 'captionStrong' : 'bodyStrong'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target from making its row taller than the text.
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    justifyContent: 'center',
  },
});

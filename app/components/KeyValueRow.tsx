import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Text } from './Text';

interface KeyValueRowProps {
  label: string;
  /** Text, or an element such as a `StatusPill`. */
  value: ReactNode;
}

export function KeyValueRow({ label, value }: KeyValueRowProps): ReactElement {
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <View style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {isText ? (
        <Text selectable variant="bodyStrong" align="right" style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingVertical: 10,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});

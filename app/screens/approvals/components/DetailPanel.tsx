import type { ReactElement, ReactNode } from 'react';

import { Column, Row, Text } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** The gray panel of an approval card, for `DetailValue`s side by side. */
export function DetailPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" align="flex-start" style={useStyles().panel}>
      {children}
    </Row>
  );
}

interface DetailValueProps {
  label: string;
  value: string;
  note?: string;
  /** For a value that the request would replace. */
  isSuperseded?: boolean;
}

export function DetailValue({ label, value, note, isSuperseded }: DetailValueProps): ReactElement {
  return (
    <Column accessible fill gap="xxs">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text
        variant={isSuperseded ? 'caption' : 'captionStrong'}
        color={isSuperseded ? 'textSecondary' : 'text'}
      >
        {value}
      </Text>
      {note ? (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.muted },
}));

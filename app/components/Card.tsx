import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

/** A padded surface with a gap between its children. */
export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress)
    return <Touchable onPress={() => onPress()} style={[styles.card, style]} {...props} />;
  return <View style={[styles.card, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Puts a divider between its direct children. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of `ListRow` or `KeyValueRow` children with dividers between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={useStyles().listCard}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  listCard: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));

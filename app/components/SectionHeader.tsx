import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { TextLink, type Action } from './TextLink';

interface SectionHeaderProps {
  title: string;
  action?: Action;
  /** Small capitals, for a group of settings rows. */
  small?: boolean;
}

export function SectionHeader({ title, action, small = false }: SectionHeaderProps): ReactElement {
  return (
    <Row style={[styles.header, small && styles.smallHeader]}>
      <Text
        role="heading"
        variant={small ? 'captionStrong' : 'heading'}
        color={small ? 'textSecondary' : 'text'}
        style={[styles.title, small && styles.small]}
      >
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  smallHeader: { marginBottom: -spacing.xs },
  title: { flex: 1 },
  small: { marginLeft: spacing.xs, textTransform: 'uppercase' },
});

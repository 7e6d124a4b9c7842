import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useLeaveYears } from '../hooks/useLeaveYears';

interface YearHeadingProps {
  title: string;
  year: number;
  onChangeYear: (year: number) => void;
}

export function YearHeading({ title, year, onChangeYear }: YearHeadingProps): ReactElement {
  const { years } = useLeaveYears();
  return (
    <Row gap="none" style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label="Previous year"
        disabled={!years.includes(year - 1)}
        onPress={() => onChangeYear(year - 1)}
      />
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label="Next year"
        disabled={!years.includes(year + 1)}
        onPress={() => onChangeYear(year + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets extend into the padding of the card.
  row: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  title: { flex: 1 },
});

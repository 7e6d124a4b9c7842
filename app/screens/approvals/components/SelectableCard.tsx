import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ApprovalItem } from '../../../api/generated';
import { Card, Row, Touchable, SelectionIndicator } from '../../../components';
import { sizes } from '../../../theme';
import { ApprovalDetails } from './ApprovalDetails';
import { ApprovalHeading, getSubjectName } from './ApprovalHeading';

interface SelectableCardProps {
  item: ApprovalItem;
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectableCard({ item, isSelected, onToggle }: SelectableCardProps): ReactElement {
  return (
    <Card>
      <Touchable
        role="checkbox"
        aria-label={`${getSubjectName(item)}, ${item.summary}`}
        aria-checked={isSelected}
        onPress={onToggle}
      >
        <Row style={styles.heading}>
          <ApprovalHeading item={item} />
          <SelectionIndicator role="checkbox" checked={isSelected} />
        </Row>
      </Touchable>
      <ApprovalDetails item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: sizes.touchTarget } });

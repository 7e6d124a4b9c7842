import type { ReactElement, ReactNode } from 'react';

import { Card, Column, Icon, Row, Text } from '../../../components';

interface ChartCardProps {
  title: string;
  headline: string;
  onPress: () => void;
  children: ReactNode;
}

export function ChartCard({ title, headline, onPress, children }: ChartCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row>
        <Column fill gap="none">
          <Text variant="caption" color="textSecondary">
            {title}
          </Text>
          <Text variant="subtitle">{headline}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
      {children}
    </Card>
  );
}

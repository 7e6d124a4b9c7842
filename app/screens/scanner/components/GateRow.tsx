import type { ReactElement } from 'react';

import { IconCircle, ListCard, ListRow, Text } from '../../../components';
import type { GuardGate } from '../../../hooks/useGuardGate';

interface GateRowProps {
  gate: GuardGate;
  onPress: () => void;
}

export function GateRow({ gate, onPress }: GateRowProps): ReactElement {
  return (
    <ListCard>
      <ListRow
        aria-label={`${gate.name}, ${gate.siteName}. Change gate`}
        leading={<IconCircle icon="location-outline" tone="info" />}
        title={gate.name}
        subtitle={gate.siteName}
        trailing={
          <Text variant="captionStrong" color="info">
            Change
          </Text>
        }
        onPress={onPress}
      />
    </ListCard>
  );
}

import type { ReactElement } from 'react';

import type { CardScan } from '../../../api/generated';
import { Column, IconCircle, ListRow, Text, type IconName } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Tone } from '../../../theme';
import { denialLabels } from '../../../utils/denialLabels';
import { joinDetails } from '../../../utils/format';
import { scanMethodLabels } from '../cardLabels';

interface ScanAppearance {
  title: string;
  icon: IconName;
  tone: Tone;
}

function getScanAppearance({ denialReason, direction }: CardScan): ScanAppearance {
  if (denialReason) {
    const title = `Denied: ${denialLabels[denialReason].toLowerCase()}`;
    return { title, icon: 'close', tone: 'danger' };
  }
  if (direction === 'in') return { title: 'Entered', icon: 'log-in-outline', tone: 'success' };
  if (direction === 'out') return { title: 'Left', icon: 'log-out-outline', tone: 'info' };
  return { title: 'Verified', icon: 'shield-checkmark-outline', tone: 'neutral' };
}

export function CardScanRow({ scan }: { scan: CardScan }): ReactElement {
  const { formatRelativeDate, formatTime, getDate } = useFormatter();
  const { title, ...iconProps } = getScanAppearance(scan);
  return (
    <ListRow
      leading={<IconCircle {...iconProps} />}
      title={title}
      subtitle={joinDetails(scan.gateName, scanMethodLabels[scan.method], scan.guardName)}
      trailing={
        <Column align="flex-end" gap="none">
          <Text variant="caption">{formatTime(scan.at)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatRelativeDate(getDate(scan.at))}
          </Text>
        </Column>
      }
    />
  );
}

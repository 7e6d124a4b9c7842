import type { ReactElement } from 'react';

import { useLiveStatus, type LiveStatus } from '../store/liveStatusStore';
import { FIXED_BOX_FONT_SCALE, tones } from '../theme';
import { Row } from './Layout';
import { StatusDot, StatusPill, type StatusAppearance } from './StatusPill';
import { Text } from './Text';

const appearances: Record<LiveStatus, StatusAppearance> = {
  connecting: { label: 'Connecting', tone: 'neutral' },
  live: { label: 'Live', tone: 'success' },
  interrupted: { label: 'Not live', tone: 'warning' },
};

/** Says whether the screen updates by itself. `inline` fits it into a line of caption text. */
export function LiveIndicator({ inline = false }: { inline?: boolean }): ReactElement {
  const { label, tone } = appearances[useLiveStatus()];
  if (!inline) return <StatusPill showsDot label={label} tone={tone} />;

  return (
    <Row gap="xs">
      <StatusDot tone={tone} />
      <Text
        variant="caption"
        color={tones[tone].foreground}
        maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
      >
        {label}
      </Text>
    </Row>
  );
}

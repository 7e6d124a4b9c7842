import type { ReactElement } from 'react';

import { tones, type Tone } from '../theme';
import { getInitials } from '../utils/names';
import { TintedCircle } from './IconCircle';
import { Text } from './Text';

const avatarTones: Tone[] = ['info', 'accent', 'success', 'warning'];

/** A name has the same tone on every screen. */
function getToneOfName(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTones[checksum % avatarTones.length] ?? 'info';
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone = getToneOfName(name) }: AvatarProps): ReactElement {
  return (
    <TintedCircle tone={tone} size={size}>
      <Text
        variant="bodyStrong"
        color={tones[tone].foreground}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5) }}
      >
        {getInitials(name)}
      </Text>
    </TintedCircle>
  );
}

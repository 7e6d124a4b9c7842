import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface TintedCircleProps {
  tone: Tone;
  size: number;
  children: ReactNode;
}

export function TintedCircle({ tone, size, children }: TintedCircleProps): ReactElement {
  const backgroundColor = useTheme().colors[tones[tone].background];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'neutral', size = 40 }: IconCircleProps): ReactElement {
  return (
    <TintedCircle tone={tone} size={size}>
      <Icon name={icon} size={Math.max(18, size / 2)} color={tones[tone].foreground} />
    </TintedCircle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});

import type { IconName } from '../../components';
import type { Tone } from '../../theme';

interface LeaveTypeAppearance {
  icon: IconName;
  tone: Tone;
}

const appearancesByKeyword: [RegExp, LeaveTypeAppearance][] = [
  [/annual|vacation|earned/i, { icon: 'airplane-outline', tone: 'info' }],
  [/sick|medical/i, { icon: 'medkit-outline', tone: 'success' }],
  [/casual|personal/i, { icon: 'cafe-outline', tone: 'accent' }],
];

/** Admins name the types, so only the common names get an icon of their own. */
export function getLeaveTypeAppearance(typeName: string): LeaveTypeAppearance {
  const match = appearancesByKeyword.find(([pattern]) => pattern.test(typeName));
  return match?.[1] ?? { icon: 'sunny-outline', tone: 'warning' };
}

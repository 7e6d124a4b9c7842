import type { ReactElement } from 'react';

import {
  IconCircle,
  ListCard,
  OptionRow,
  Screen,
  type IconName,
  type Option,
} from '../../components';
import { useAppearance } from '../../context/AppStoresContext';
import type { AppearanceSetting } from '../../services';
import type { Tone } from '../../theme';

const options: (Option<AppearanceSetting> & { icon: IconName; tone: Tone })[] = [
  {
    value: 'system',
    label: 'Automatic',
    description: 'Follows your phone’s setting',
    icon: 'phone-portrait-outline',
    tone: 'info',
  },
  {
    value: 'light',
    label: 'Light',
    description: 'Easiest to read outdoors',
    icon: 'sunny-outline',
    tone: 'warning',
  },
  {
    value: 'dark',
    label: 'Dark',
    description: 'Easier on the eyes at night',
    icon: 'moon-outline',
    tone: 'accent',
  },
];

export function AppearanceScreen(): ReactElement {
  const [appearance, setAppearance] = useAppearance();

  return (
    <Screen title="Appearance">
      <ListCard>
        {options.map(({ value, label, description, icon, tone }) => (
          <OptionRow
            key={value}
            role="radio"
            label={label}
            description={description}
            leading={<IconCircle icon={icon} tone={tone} />}
            checked={value === appearance}
            onPress={() => setAppearance(value)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

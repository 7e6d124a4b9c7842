import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shown after the label unless it is zero. */
  count?: number;
}

interface SegmentButtonProps extends Pick<
  ViewProps,
  'role' | 'aria-checked' | 'aria-selected' | 'onLayout' | 'style'
> {
  segment: Segment<string>;
  color: ColorName;
  textVariant?: 'captionStrong' | 'label';
  /** Styles the visible shape, which is smaller than the touch target that `style` styles. */
  shapeStyle: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** One option of `SegmentedControl` or `FilterChips`. */
export function SegmentButton({
  segment: { label, icon, count },
  color,
  textVariant = 'captionStrong',
  shapeStyle,
  ...targetProps
}: SegmentButtonProps): ReactElement {
  const text = count ? `${label} ${count.toLocaleString('en-US')}` : label;
  return (
    <Touchable aria-label={text} {...targetProps}>
      <View style={shapeStyle}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant={textVariant} color={color}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Column, Row, Text } from '../../../components';
import { FIXED_BOX_FONT_SCALE, spacing, useTheme } from '../../../theme';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;
const VALUE_LABEL_HEIGHT = 20;
/** The share of its column that a bar covers. */
const BAR_WIDTH_RATIO = 0.76;
const MUTED_BAR_OPACITY = { light: 0.28, dark: 0.5 };

interface Bar {
  value: number;
  /** Shown above the bar. */
  valueLabel?: string;
  isHighlighted: boolean;
}

interface BarChartProps {
  /** Gives screen readers the content of the chart. */
  description: string;
  bars: Bar[];
  /** One under each bar, or else one at the start of each equal group of bars. */
  axisLabels: string[];
  /** The least value at the top of the scale, so that small values do not fill the chart. */
  minScaleValue?: number;
}

export function BarChart({
  description,
  bars,
  axisLabels,
  minScaleValue = 1,
}: BarChartProps): ReactElement {
  const { colors, scheme } = useTheme();
  const scaleValue = Math.max(minScaleValue, ...bars.map(({ value }) => value));
  const chartHeight =
    MAX_BAR_HEIGHT + (bars.some((bar) => bar.valueLabel) ? VALUE_LABEL_HEIGHT : 0);
  const columnPercent = 100 / bars.length;

  function getBarHeight({ value }: Bar): number {
    return Math.max(MIN_BAR_HEIGHT, (value / scaleValue) * MAX_BAR_HEIGHT);
  }

  return (
    <Column accessible role="img" aria-label={description} gap="xs">
      <View>
        <Svg width="100%" height={chartHeight}>
          {bars.map((bar, index) => (
            <Rect
              key={index}
              x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
              y={chartHeight - getBarHeight(bar)}
              width={`${BAR_WIDTH_RATIO * columnPercent}%`}
              height={getBarHeight(bar)}
              rx={Math.min(5, getBarHeight(bar) / 2)}
              fill={bar.value > 0 ? colors.primary : colors.border}
              fillOpacity={bar.value > 0 && !bar.isHighlighted ? MUTED_BAR_OPACITY[scheme] : 1}
            />
          ))}
        </Svg>
        <Row gap="none" align="flex-end" style={StyleSheet.absoluteFill}>
          {bars.map((bar, index) => (
            <Text
              key={index}
              variant="label"
              align="center"
              color={bar.isHighlighted ? 'info' : 'textSecondary'}
              allowFontScaling={false}
              style={[styles.column, { marginBottom: getBarHeight(bar) + spacing.xxs }]}
            >
              {bar.valueLabel}
            </Text>
          ))}
        </Row>
      </View>
      <Row gap="none">
        {axisLabels.map((label) => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            align={axisLabels.length === bars.length ? 'center' : 'left'}
            maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
            style={styles.column}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });

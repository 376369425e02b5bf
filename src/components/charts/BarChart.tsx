import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {spacing, useTheme} from '../../theme';
import {Text} from '../ui';

export interface Bar {
  /** Below the bar. Unique within a chart. */
  label: string;
  /** Not negative. */
  value: number;
  /** The short form of `value`, above the bar. */
  valueLabel: string;
  isHighlighted: boolean;
}

interface Props {
  bars: readonly Bar[];
  /** States the exact values for screen readers. */
  summary: string;
}

const BAR_WIDTH = 30;
const BAR_RADIUS = 8;
const MAX_BAR_HEIGHT = 72;
/** Keeps a small value distinct from 0 beside a large one. */
const MIN_BAR_HEIGHT = 6;
/** A value of 0 still marks its position. */
const ZERO_BAR_HEIGHT = 3;

function calculateBarHeight(value: number, maxValue: number): number {
  return value === 0
    ? ZERO_BAR_HEIGHT
    : Math.max(MIN_BAR_HEIGHT, Math.round((value / maxValue) * MAX_BAR_HEIGHT));
}

export function BarChart({bars, summary}: Props): ReactNode {
  const {colors, tones} = useTheme();
  const maxValue = Math.max(...bars.map(bar => bar.value));
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {bars.map(({label, value, valueLabel, isHighlighted}) => {
        const height = calculateBarHeight(value, maxValue);
        const textProps = {
          variant: isHighlighted ? 'strongSmallLabel' : 'smallLabel',
          color: isHighlighted ? 'brand' : 'secondary',
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
        } as const;
        return (
          <View key={label} style={styles.column}>
            <Text {...textProps}>{valueLabel}</Text>
            <Svg width={BAR_WIDTH} height={height}>
              <Rect
                width={BAR_WIDTH}
                height={height}
                rx={Math.min(BAR_RADIUS, height / 2)}
                fill={isHighlighted ? tones.brand.fill : colors.chartMuted}
              />
            </Svg>
            <Text {...textProps}>{label}</Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: MAX_BAR_HEIGHT,
  },
  column: {flex: 1, alignItems: 'center', gap: spacing.xs},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {NO_VALUE} from '../../utils/numberFormat';
import type {ForegroundColor} from './foregroundColor';
import {Text} from './Text';

export interface Stat {
  label: string;
  /** An empty value is shown as a dash. */
  value: string;
  color?: ForegroundColor;
}

interface Props {
  stats: readonly Stat[];
  columnCount?: number;
  /** Cuts long values, for use in a list row. */
  maxLineCount?: number;
}

/** Labelled values in equal columns. A value wider than its column moves the next one down. */
export function StatGrid({
  stats,
  columnCount = 3,
  maxLineCount,
}: Props): ReactNode {
  const minWidth = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <View style={styles.grid}>
      {stats.map(({label, value, color}, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value || 'none'}`}
          style={[styles.cell, index < stats.length - 1 && {minWidth}]}>
          <Text variant="caption">{label}</Text>
          <Text variant="strong" color={color} numberOfLines={maxLineCount}>
            {value || NO_VALUE}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginRight: -spacing.md,
  },
  cell: {maxWidth: '100%', paddingRight: spacing.md},
});

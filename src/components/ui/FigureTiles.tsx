import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Card} from './Card';
import type {ForegroundColor} from './foregroundColor';
import {Text} from './Text';

export interface FigureTile {
  label: string;
  value: string;
  valueColor?: ForegroundColor;
  caption: string;
  captionColor?: ForegroundColor;
  onPress?: () => void;
}

interface Props {
  tiles: readonly FigureTile[];
}

const HALF_GAP = 5;

/** A row of equal cards with one figure each. It wraps if a figure needs more width. */
export function FigureTiles({tiles}: Props): ReactNode {
  const minWidth = `${Math.floor(100 / tiles.length)}%` as const;
  return (
    <View style={styles.row}>
      {tiles.map(
        ({label, value, valueColor, caption, captionColor, onPress}) => (
          <View key={label} style={[styles.cell, {minWidth}]}>
            <Card onPress={onPress} style={styles.tile}>
              <View
                accessible={!onPress}
                role="group"
                aria-label={`${label}: ${value}, ${caption}`}>
                <Text variant="caption">{label}</Text>
                <Text variant="figure" color={valueColor} style={styles.value}>
                  {value}
                </Text>
                <Text variant="caption" color={captionColor}>
                  {caption}
                </Text>
              </View>
            </Card>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP},
  cell: {flexGrow: 1, maxWidth: '100%', padding: HALF_GAP},
  tile: {flexGrow: 1, padding: spacing.md, paddingRight: spacing.xxs},
  value: {marginVertical: spacing.xxs},
});

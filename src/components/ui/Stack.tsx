import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps, ViewStyle} from 'react-native';
import {spacing} from '../../theme';
import type {SpacingName} from '../../theme';

interface Props extends ViewProps {
  gap?: SpacingName | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

/** Lays its children out vertically. */
export function Stack({
  gap = 'md',
  align,
  justify,
  fill,
  wrap,
  style,
  ...viewProps
}: Props): ReactNode {
  const gapSize = gap === 'none' ? undefined : spacing[gap];
  return (
    <View
      style={[
        {
          columnGap: gapSize,
          rowGap: gapSize,
          alignItems: align,
          justifyContent: justify,
        },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Lays its children out horizontally. */
export function Row({
  align = 'center',
  style,
  ...stackProps
}: Props): ReactNode {
  return <Stack align={align} style={[styles.row, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  wrap: {flexWrap: 'wrap', rowGap: spacing.xxs},
});

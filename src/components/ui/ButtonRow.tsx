import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

interface Props {
  /** Buttons with `grow` set. They move to a second line if their labels do not fit. */
  children: ReactNode;
}

export function ButtonRow({children}: Props): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

/** A link at the end of a heading. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}>
      <Text variant="strongLabel" color="brand">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The 44 pt target overflows the heading instead of making it taller.
  button: {alignItems: 'flex-end', marginVertical: -spacing.md},
});

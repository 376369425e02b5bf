import type {ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {PRESSED_OPACITY, sizes} from '../../theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a pressed state and a 44 pt target. */
export function Touchable({style, ...pressableProps}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: {opacity: PRESSED_OPACITY},
});

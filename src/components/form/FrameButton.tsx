import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {PressableProps} from 'react-native';
import {Icon, Touchable} from '../ui';
import type {ForegroundColor, IconName} from '../ui';
import {FRAME_PADDING} from './useFrameStyle';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconName;
  label: string;
  side: 'leading' | 'trailing';
  color?: ForegroundColor;
}

/** An icon button at one end of a text field. */
export function FrameButton({
  icon,
  label,
  side,
  color,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[side]]}
      {...pressableProps}>
      <Icon name={icon} size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', alignSelf: 'stretch'},
  leading: {marginLeft: -FRAME_PADDING},
  trailing: {marginRight: -FRAME_PADDING},
});

import {memo, useId} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {Gradient} from '../../theme';

interface Props {
  gradient: Gradient;
  direction: 'vertical' | 'diagonal';
  borderRadius?: number;
}

/** Covers its parent, behind the siblings that follow it. */
export const GradientFill = memo(
  ({gradient, direction, borderRadius}: Props): ReactNode => {
    const id = useId();
    const [start, middle, end] = gradient;
    return (
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.clip, {borderRadius}]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient
              id={id}
              x1="0"
              y1="0"
              x2={direction === 'diagonal' ? '1' : '0'}
              y2="1">
              <Stop offset="0" stopColor={start} />
              <Stop offset="0.4" stopColor={middle} />
              <Stop offset="1" stopColor={end} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${id})`} />
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  clip: {overflow: 'hidden', pointerEvents: 'none'},
});

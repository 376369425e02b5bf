import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../theme';
import type {Tone} from '../../theme';
import {Text} from '../ui';

interface Props {
  /** The filled share, from 0 to 1. */
  ratio: number;
  tone: Tone;
  /** The text in the centre. */
  value: string;
  accessibilityLabel: string;
  isLarge?: boolean;
}

export function ProgressRing({
  ratio,
  tone,
  value,
  accessibilityLabel,
  isLarge = false,
}: Props): ReactNode {
  const {colors, tones} = useTheme();
  const size = isLarge ? 88 : 46;
  const strokeWidth = isLarge ? 8 : 4;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {cx: center, cy: center, r: radius, strokeWidth, fill: 'none'};
  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.track} />
        {ratio > 0 && (
          <Circle
            {...circle}
            stroke={tones[tone].fill}
            strokeLinecap="round"
            strokeDasharray={[ratio * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text
          variant={isLarge ? 'display' : 'heading'}
          maxFontSizeMultiplier={1.1}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center'},
});

import clamp from 'lodash/clamp';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Line, Rect} from 'react-native-svg';
import {sizes, useTheme} from '../../theme';
import type {Tone} from '../../theme';
import {BarCanvas} from './BarCanvas';

interface Props {
  /** The filled share, from 0 to 1. */
  ratio: number;
  tone?: Tone;
  /** The position of a limit mark, from 0 to 1. */
  markerRatio?: number;
}

const MARKER_OVERHANG = 3;
const HEIGHT = sizes.bar + 2 * MARKER_OVERHANG;
/** Keeps a small, non-zero share visible. */
const MIN_VISIBLE_RATIO = 0.025;
/** Keeps the whole width of the marker inside the drawing. */
const MARKER_MARGIN_RATIO = 0.005;

export function ProgressBar({
  ratio,
  tone = 'brand',
  markerRatio,
}: Props): ReactNode {
  const {colors, tones} = useTheme();
  const bar = {y: MARKER_OVERHANG, height: sizes.bar, rx: sizes.bar / 2};
  const markerX = `${clamp(markerRatio ?? 0, MARKER_MARGIN_RATIO, 1 - MARKER_MARGIN_RATIO) * 100}%`;
  return (
    <BarCanvas height={HEIGHT} style={styles.frame}>
      <Rect {...bar} width="100%" fill={colors.track} />
      {ratio > 0 && (
        <Rect
          {...bar}
          width={`${clamp(ratio, MIN_VISIBLE_RATIO, 1) * 100}%`}
          fill={tones[tone].fill}
        />
      )}
      {markerRatio !== undefined && (
        <Line
          x1={markerX}
          x2={markerX}
          y1={1}
          y2={HEIGHT - 1}
          stroke={colors.marker}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </BarCanvas>
  );
}

const styles = StyleSheet.create({
  frame: {height: HEIGHT, marginVertical: -MARKER_OVERHANG},
});

import type {ReactNode} from 'react';
import {Rect} from 'react-native-svg';
import {sizes, useTheme} from '../../theme';
import {BarCanvas} from './BarCanvas';

interface Props {
  labourCostCents?: number;
  materialCostCents?: number;
  /** The amount that fills the bar; at least labour plus material. */
  maxCents: number;
}

/** Keeps a small, non-zero cost visible. */
const MIN_SEGMENT_PCT = 2.5;

/** Returns the width of each segment as a percentage of the bar. */
export function calculateSegmentWidths({
  labourCostCents = 0,
  materialCostCents = 0,
  maxCents,
}: Props): {labourPct: number; materialPct: number} {
  const calculateWidth = (cents: number): number =>
    cents > 0 ? Math.max(MIN_SEGMENT_PCT, (cents / maxCents) * 100) : 0;
  const maxLabourPct = materialCostCents > 0 ? 100 - MIN_SEGMENT_PCT : 100;
  const labourPct = Math.min(calculateWidth(labourCostCents), maxLabourPct);
  return {
    labourPct,
    materialPct: Math.min(calculateWidth(materialCostCents), 100 - labourPct),
  };
}

/** Labour, then material, in one bar. */
export function SpendBar(props: Props): ReactNode {
  const {colors, tones} = useTheme();
  const {labourPct, materialPct} = calculateSegmentWidths(props);
  const roundedBar = {height: sizes.bar, rx: sizes.bar / 2};
  return (
    <BarCanvas height={sizes.bar}>
      <Rect {...roundedBar} width="100%" fill={colors.track} />
      {materialPct > 0 && (
        <Rect
          {...roundedBar}
          width={`${labourPct + materialPct}%`}
          fill={colors.chartMaterial}
        />
      )}
      {labourPct > 0 && (
        <Rect {...roundedBar} width={`${labourPct}%`} fill={tones.brand.fill} />
      )}
      {labourPct > 0 && materialPct > 0 && (
        // Squares the end of the labour segment where the material segment starts.
        <Rect
          x={`${labourPct / 2}%`}
          width={`${labourPct / 2}%`}
          height={sizes.bar}
          fill={tones.brand.fill}
        />
      )}
    </BarCanvas>
  );
}

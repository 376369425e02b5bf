import type {ReactNode} from 'react';
import {ProgressRing} from '../../../components/charts/ProgressRing';
import {getHealthRating, MAX_HEALTH_SCORE} from '../../../domain/tools/health';
import type {HealthRating} from '../../../domain/tools/health';
import type {Tone} from '../../../theme';
import {NO_VALUE} from '../../../utils/numberFormat';

interface Props {
  /** Null shows a dash. */
  score: number | null;
  isLarge?: boolean;
}

const RATING_TONES: Record<HealthRating, Tone> = {
  good: 'success',
  fair: 'warning',
  poor: 'danger',
};

export function HealthRing({score, isLarge}: Props): ReactNode {
  return (
    <ProgressRing
      ratio={(score ?? 0) / MAX_HEALTH_SCORE}
      tone={RATING_TONES[getHealthRating(score ?? 0)]}
      value={String(score ?? NO_VALUE)}
      accessibilityLabel={`Health: ${score ?? 'none'}`}
      isLarge={isLarge}
    />
  );
}

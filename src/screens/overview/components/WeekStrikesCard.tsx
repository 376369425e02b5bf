import sumBy from 'lodash/sumBy';
import type {ReactNode} from 'react';
import {BarChart} from '../../../components/charts/BarChart';
import type {Bar} from '../../../components/charts/BarChart';
import {Card} from '../../../components/ui';
import type {DailyStrikes} from '../../../domain/overview';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {formatWeekday} from '../../../utils/dateFormat';
import {
  formatCompact,
  formatCount,
  formatInteger,
} from '../../../utils/numberFormat';

interface Props {
  dailyStrikes: readonly DailyStrikes[];
}

export function WeekStrikesCard({dailyStrikes}: Props): ReactNode {
  const today = useCurrentDate();
  const bars = dailyStrikes.map(({date, strikes}): Bar => ({
    label: date === today ? 'Today' : formatWeekday(date),
    value: strikes,
    valueLabel: formatCompact(strikes),
    isHighlighted: date === today,
  }));
  const exactValues = bars.map(
    ({label, value}) => `${label} ${formatInteger(value)}`,
  );
  const totalStrikes = sumBy(dailyStrikes, day => day.strikes);
  return (
    <Card title="Last 7 days" caption={formatCount(totalStrikes, 'strike')}>
      <BarChart
        bars={bars}
        summary={`Strikes per day: ${exactValues.join('; ')}`}
      />
    </Card>
  );
}

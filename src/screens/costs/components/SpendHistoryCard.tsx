import type {ReactNode} from 'react';
import {shallowEqual} from 'react-redux';
import {BarChart} from '../../../components/charts/BarChart';
import {Card} from '../../../components/ui';
import type {Month, MonthPeriod} from '../../../domain/dates';
import {selectCostHistory} from '../../../redux/costs/historySelectors';
import {useAppSelector} from '../../../redux/hooks';
import {selectCurrency} from '../../../redux/settings/selectors';
import {formatMonth} from '../../../utils/dateFormat';
import {
  formatCompact,
  formatCompactCurrency,
  formatCurrency,
} from '../../../utils/numberFormat';

interface Props {
  endMonth: Month;
  period: MonthPeriod;
}

export function SpendHistoryCard({endMonth, period}: Props): ReactNode {
  const currency = useAppSelector(selectCurrency);
  const history = useAppSelector(
    state => selectCostHistory(state, endMonth),
    shallowEqual,
  );
  // A longer symbol does not fit above a bar, so the caption states it once.
  const isSymbolShort = currency.length === 1;

  const bars = history.map(({month, spendCents}) => ({
    label: formatMonth(month, 'short'),
    value: spendCents,
    valueLabel: isSymbolShort
      ? formatCompactCurrency(spendCents, currency)
      : formatCompact(spendCents / 100),
    isHighlighted: month === endMonth,
  }));
  const monthSummaries = history.map(
    ({month, spendCents}) =>
      `${formatMonth(month, 'long')} ${formatCurrency(spendCents, currency)}`,
  );

  return (
    <Card
      title={
        period === 'current'
          ? `Last ${history.length} months`
          : `${history.length} months to ${formatMonth(endMonth, 'shortWithYear')}`
      }
      caption={isSymbolShort ? 'Spend' : `Spend in ${currency}`}>
      <BarChart
        bars={bars}
        summary={`Spend by month: ${monthSummaries.join(', ')}`}
      />
    </Card>
  );
}

import type {ReactNode} from 'react';
import {FigureTiles} from '../../../components/ui';
import type {FigureTile} from '../../../components/ui';
import {calculateBudgetVarianceCents} from '../../../domain/costs/budgetStatus';
import type {MonthPeriod} from '../../../domain/dates';
import type {MonthlyCosts} from '../../../domain/costs/monthlyCosts';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {formatMonth} from '../../../utils/dateFormat';
import {formatCount, NO_VALUE} from '../../../utils/numberFormat';

interface Props {
  costs: MonthlyCosts;
  period: MonthPeriod;
}

const CAPTIONS_WITHOUT_VARIANCE: Record<MonthPeriod, string> = {
  past: 'Month ended',
  current: 'At the pace so far',
  future: 'None until it starts',
};

/** The forecast, which for a past month is its total, and the cost per 10,000 strikes. */
export function CostTiles({costs, period}: Props): ReactNode {
  const formatMoney = useFormatMoney();
  const formatFigure = (cents: number | null): string =>
    cents === null ? NO_VALUE : formatMoney(cents);

  function describeForecast(): Pick<FigureTile, 'caption' | 'captionColor'> {
    const varianceCents = calculateBudgetVarianceCents(costs);
    if (varianceCents === null) {
      return {caption: CAPTIONS_WITHOUT_VARIANCE[period]};
    }
    if (varianceCents > 0) {
      return {
        caption: `${formatMoney(varianceCents)} over budget`,
        captionColor: costs.pace?.isOverBudget ? 'danger' : 'warning',
      };
    }
    return {
      caption:
        varianceCents === 0
          ? 'Exactly on budget'
          : `${formatMoney(-varianceCents)} under budget`,
      captionColor: 'success',
    };
  }

  return (
    <FigureTiles
      tiles={[
        {
          label: `${period === 'past' ? 'Total' : 'Forecast'} for ${formatMonth(costs.month, 'long')}`,
          value: formatFigure(costs.forecastCents),
          ...describeForecast(),
        },
        {
          label: 'Per 10,000 strikes',
          value: formatFigure(costs.costPer10kStrikesCents),
          caption:
            costs.strikes > 0
              ? formatCount(costs.strikes, 'strike')
              : 'No strikes',
        },
      ]}
    />
  );
}

import type {ReactNode} from 'react';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {
  Badge,
  HighlightCard,
  HighlightFigure,
  Row,
  Stack,
  Text,
} from '../../../components/ui';
import type {BadgeProps} from '../../../components/ui';
import {getBudgetStatus} from '../../../domain/costs/budgetStatus';
import type {BudgetStatus} from '../../../domain/costs/budgetStatus';
import type {MonthPeriod} from '../../../domain/dates';
import type {MonthlyCosts} from '../../../domain/costs/monthlyCosts';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {formatInteger} from '../../../utils/numberFormat';
import {PACE_STATUS_BADGES} from '../../shared/paceLabels';
import {BudgetButton} from './BudgetButton';

interface Props {
  costs: MonthlyCosts;
  period: MonthPeriod;
}

const BUDGET_STATUS_BADGES: Record<BudgetStatus, BadgeProps> = {
  ...PACE_STATUS_BADGES,
  noBudget: {label: 'No budget', tone: 'neutral'},
  withinBudget: {label: 'Within budget', tone: 'success'},
  notStarted: {label: 'Upcoming', tone: 'neutral'},
};

function describeElapsedShare(period: MonthPeriod, elapsedPct: number): string {
  switch (period) {
    case 'past':
      return 'Month ended';
    case 'current':
      return `${elapsedPct}% of the month gone`;
    case 'future':
      return 'Month not started';
  }
}

/** The month's spend against its budget. */
export function SpendCard({costs, period}: Props): ReactNode {
  const formatMoney = useFormatMoney();
  const {pace} = costs;
  const badge = BUDGET_STATUS_BADGES[getBudgetStatus(pace, period)];
  return (
    <HighlightCard>
      <HighlightFigure
        label="Maintenance spend"
        value={formatMoney(costs.spendCents)}
        accessory={<Badge {...badge} />}
      />
      {pace && (
        <Stack gap="sm">
          <ProgressBar
            ratio={costs.spendCents / pace.budgetCents}
            tone={badge.tone}
            markerRatio={
              period === 'current' ? pace.elapsedPct / 100 : undefined
            }
          />
          <Row gap="sm" justify="space-between" wrap>
            <Text variant="label">{`${formatInteger(pace.spentPct)}% of budget`}</Text>
            <Text variant="label">
              {describeElapsedShare(period, pace.elapsedPct)}
            </Text>
          </Row>
        </Stack>
      )}
      <BudgetButton costs={costs} />
    </HighlightCard>
  );
}

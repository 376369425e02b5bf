import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {FigureTiles} from '../../../components/ui';
import type {FigureTile} from '../../../components/ui';
import type {BudgetPace} from '../../../domain/costs/budget';
import type {Overview} from '../../../domain/overview';
import {selectCurrentMonthCosts} from '../../../redux/costs/selectors';
import {useAppSelector} from '../../../redux/hooks';
import {
  formatCount,
  formatInteger,
  NO_VALUE,
} from '../../../utils/numberFormat';
import {PACE_STATUS_BADGES} from '../../shared/paceLabels';

interface Props {
  overview: Overview;
}

function describeEntryCount(entryCount: number): string {
  return entryCount > 0
    ? formatCount(entryCount, 'entry', 'entries')
    : 'No entries';
}

function describeOpenOrders({
  openOrderCount,
  inProgressOrderCount,
}: Overview): string {
  if (inProgressOrderCount > 0) {
    return `${formatInteger(inProgressOrderCount)} in progress`;
  }
  return openOrderCount > 0 ? 'None started' : 'None planned';
}

function describePace(pace: BudgetPace | null): Omit<FigureTile, 'label'> {
  if (!pace) {
    return {value: NO_VALUE, caption: 'No budget'};
  }
  const {label, tone} = PACE_STATUS_BADGES[pace.status];
  return {
    value: `${formatInteger(pace.spentPct)}%`,
    valueColor: tone,
    caption: label,
    captionColor: tone,
  };
}

export function OverviewTiles({overview}: Props): ReactNode {
  const navigation = useNavigation();
  const {pace} = useAppSelector(selectCurrentMonthCosts);
  return (
    <FigureTiles
      tiles={[
        {
          label: 'Strikes today',
          value: formatInteger(overview.todayTotal.strikes),
          caption: describeEntryCount(overview.todayTotal.entryCount),
          onPress: () => navigation.navigate('Tabs', {screen: 'Journal'}),
        },
        {
          label: 'Open orders',
          value: formatInteger(overview.openOrderCount),
          caption: describeOpenOrders(overview),
          onPress: () => navigation.navigate('Tabs', {screen: 'Orders'}),
        },
        {
          label: 'Budget pace',
          ...describePace(pace),
          onPress: () =>
            navigation.navigate('Tabs', {screen: 'Costs', params: {}}),
        },
      ]}
    />
  );
}

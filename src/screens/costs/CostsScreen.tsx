import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import type {ReactNode} from 'react';
import type {ScrollView} from 'react-native';
import {Screen, ScrollContent, TabHeader} from '../../components/layout';
import {getMonth, getMonthPeriod} from '../../domain/dates';
import type {Month} from '../../domain/dates';
import {useCurrentDate} from '../../hooks/useCurrentDate';
import type {TabParamList} from '../../navigation/types';
import {selectMonthlyCosts} from '../../redux/costs/selectors';
import {useAppSelector} from '../../redux/hooks';
import {CostSplitCard} from './components/CostSplitCard';
import {CostTiles} from './components/CostTiles';
import {MonthPicker} from './components/MonthPicker';
import {PurchasesCard} from './components/PurchasesCard';
import {SpendCard} from './components/SpendCard';
import {SpendHistoryCard} from './components/SpendHistoryCard';
import {ToolRankingCard} from './components/ToolRankingCard';

export function CostsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Costs'>): ReactNode {
  const today = useCurrentDate();
  const currentMonth = getMonth(today);
  const month = route.params?.month ?? currentMonth;
  const period = getMonthPeriod(month, today);
  const costs = useAppSelector(state => selectMonthlyCosts(state, month));
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  function showMonth(nextMonth: Month): void {
    // Without the `month` parameter, the screen follows the clock into the next month.
    navigation.setParams({
      month: nextMonth === currentMonth ? undefined : nextMonth,
    });
  }

  return (
    <Screen
      header={
        <TabHeader title="Costs">
          <MonthPicker month={month} onChange={showMonth} />
        </TabHeader>
      }>
      <ScrollContent ref={scrollRef}>
        <SpendCard costs={costs} period={period} />
        <CostTiles costs={costs} period={period} />
        <CostSplitCard spend={costs} />
        <ToolRankingCard month={month} period={period} />
        <SpendHistoryCard endMonth={month} period={period} />
        <PurchasesCard costs={costs} />
      </ScrollContent>
    </Screen>
  );
}

import type {ReactNode} from 'react';
import {
  List,
  Screen,
  ScrollContent,
  SectionHeading,
  StackHeader,
} from '../../components/layout';
import {Button, CardSegment, MessageCard} from '../../components/ui';
import type {StackScreenProps} from '../../navigation/types';
import {
  selectMonthlyCosts,
  selectToolRanking,
} from '../../redux/costs/selectors';
import {useAppSelector} from '../../redux/hooks';
import {formatMonth} from '../../utils/dateFormat';
import {formatCount} from '../../utils/numberFormat';
import {CostSplitCard} from './components/CostSplitCard';
import {ToolSpendRow} from './components/ToolSpendRow';

export function ToolRankingScreen({
  navigation,
  route,
}: StackScreenProps<'ToolRanking'>): ReactNode {
  const {month} = route.params;
  const costs = useAppSelector(state => selectMonthlyCosts(state, month));
  const ranking = useAppSelector(state => selectToolRanking(state, month));
  const [highestSpend] = ranking;
  const header = (
    <StackHeader
      title="Cost by tool"
      subtitle={formatMonth(month, 'longWithYear')}
    />
  );

  // A screen above this one can reopen or delete the month's last order.
  if (!highestSpend) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <MessageCard
            icon="Wallet"
            title="No costs in this month"
            message="A tool is listed once one of its orders is completed with labour or material.">
            <Button
              label="Back to costs"
              variant="secondary"
              onPress={navigation.goBack}
            />
          </MessageCard>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <List
        data={ranking}
        keyExtractor={({tool}) => tool.id}
        hasGaps={false}
        ListHeaderComponent={
          <>
            <CostSplitCard spend={costs} />
            <SectionHeading
              title={formatCount(ranking.length, 'tool')}
              caption="Highest cost first"
              gaps="aboveAndBelow"
            />
          </>
        }
        renderItem={({item, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === ranking.length - 1}>
            <ToolSpendRow
              {...item}
              rank={index + 1}
              maxCents={highestSpend.spendCents}
              hasBreakdown
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

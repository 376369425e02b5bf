import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button, Card, Stack, Text, TextButton} from '../../../components/ui';
import type {Month, MonthPeriod} from '../../../domain/dates';
import {selectToolRanking} from '../../../redux/costs/selectors';
import {useAppSelector} from '../../../redux/hooks';
import {formatInteger} from '../../../utils/numberFormat';
import {ToolSpendRow} from './ToolSpendRow';

interface Props {
  month: Month;
  period: MonthPeriod;
}

const VISIBLE_TOOL_COUNT = 4;

const EMPTY_MESSAGES: Record<MonthPeriod, string> = {
  past: 'No tool had maintenance costs in this month.',
  current:
    'No costs yet. An order’s labour and material count once you complete it.',
  future: 'Costs appear here once orders are completed in this month.',
};

export function ToolRankingCard({month, period}: Props): ReactNode {
  const navigation = useNavigation();
  const ranking = useAppSelector(state => selectToolRanking(state, month));
  const [highestSpend] = ranking;

  if (!highestSpend) {
    return (
      <Card title="Cost by tool">
        <Text variant="label">{EMPTY_MESSAGES[period]}</Text>
        {period === 'current' && (
          <Button
            label="Go to orders"
            icon="Wrench"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Tabs', {screen: 'Orders'})}
          />
        )}
      </Card>
    );
  }
  return (
    <Card
      title="Cost by tool"
      accessory={
        <TextButton
          label={`All ${formatInteger(ranking.length)}`}
          accessibilityLabel="All tools by cost"
          onPress={() => navigation.navigate('ToolRanking', {month})}
        />
      }>
      <Stack gap="xxs">
        {ranking.slice(0, VISIBLE_TOOL_COUNT).map((toolSpend, index) => (
          <ToolSpendRow
            key={toolSpend.tool.id}
            {...toolSpend}
            rank={index + 1}
            maxCents={highestSpend.spendCents}
          />
        ))}
      </Stack>
    </Card>
  );
}

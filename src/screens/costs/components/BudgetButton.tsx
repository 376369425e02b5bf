import type {ReactNode} from 'react';
import {useFrameStyle} from '../../../components/form';
import {useOpenOverlay} from '../../../components/overlay';
import {Icon, Row, Text, Touchable} from '../../../components/ui';
import type {MonthlyCosts} from '../../../domain/costs/monthlyCosts';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {BudgetSheet} from './BudgetSheet';

interface Props {
  costs: MonthlyCosts;
}

export function BudgetButton({costs: {month, pace}}: Props): ReactNode {
  const frameStyle = useFrameStyle({});
  const openOverlay = useOpenOverlay();
  const formatMoney = useFormatMoney();
  const value = pace ? formatMoney(pace.budgetCents) : 'Set budget';
  return (
    <Touchable
      aria-label={pace ? `Budget: ${value}` : value}
      onPress={() => openOverlay(<BudgetSheet month={month} />)}
      style={frameStyle}>
      <Row gap="sm" fill>
        <Row gap="sm" justify="space-between" fill wrap>
          <Text variant="label">Budget</Text>
          <Text variant="strong">{value}</Text>
        </Row>
        <Icon name="Pencil" size={16} />
      </Row>
    </Touchable>
  );
}

import type {ReactNode} from 'react';
import {SpendBar} from '../../../components/charts/SpendBar';
import {Card, Row, Stack, Text} from '../../../components/ui';
import type {Spend} from '../../../domain/orders/orderCosts';
import {useFormatMoney} from '../../../hooks/useFormatMoney';

interface Props {
  spend: Spend;
}

interface CostRowProps {
  label: string;
  costCents: number;
  /** The bar. */
  children: ReactNode;
}

function CostRow({label, costCents, children}: CostRowProps): ReactNode {
  const formatMoney = useFormatMoney();
  const value = formatMoney(costCents);
  return (
    <Stack accessible role="group" aria-label={`${label}: ${value}`} gap="xs">
      <Row justify="space-between" wrap>
        <Text>{label}</Text>
        <Text variant="strong">{value}</Text>
      </Row>
      {children}
    </Stack>
  );
}

/** Labour and material as shares of the spend. Its colours are the legend of the ranking's bars. */
export function CostSplitCard({
  spend: {labourCostCents, materialCostCents, spendCents},
}: Props): ReactNode {
  return (
    <Card title="Labour and material">
      <CostRow label="Labour" costCents={labourCostCents}>
        <SpendBar labourCostCents={labourCostCents} maxCents={spendCents} />
      </CostRow>
      <CostRow label="Material" costCents={materialCostCents}>
        <SpendBar materialCostCents={materialCostCents} maxCents={spendCents} />
      </CostRow>
    </Card>
  );
}

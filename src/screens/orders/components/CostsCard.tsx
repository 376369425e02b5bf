import type {ReactNode} from 'react';
import {Card, ListRow, ValueRow} from '../../../components/ui';
import {estimateLineCostCents} from '../../../domain/orders/orderCosts';
import {isOpenOrder} from '../../../domain/orders/orderStates';
import {isShortage} from '../../../domain/parts/stock';
import type {Order, OrderState, PartLine} from '../../../domain/records';
import {getReferencedRow} from '../../../domain/tables';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useAppSelector} from '../../../redux/hooks';
import {selectPartsById} from '../../../redux/parts/selectors';
import {formatInteger} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {CostTotals} from './CostTotals';

interface Props {
  order: Order;
  caption?: string;
  onPartPress?: (partId: string) => void;
}

const QUANTITY_LABELS: Record<OrderState, string> = {
  planned: 'needed',
  inProgress: 'needed',
  done: 'used',
  cancelled: 'not used',
};

export function CostsCard({order, caption, onPartPress}: Props): ReactNode {
  const formatMoney = useFormatMoney();
  const partsById = useAppSelector(selectPartsById);
  const {labourCostCents, partLines} = order;

  function renderLine(line: PartLine): ReactNode {
    const part = getReferencedRow(partsById, line.partId);
    const isShort = isOpenOrder(order) && isShortage({part, qty: -line.qty});
    return (
      <ListRow
        key={line.id}
        title={part.name}
        subtitle={joinDetails(
          `${formatInteger(line.qty)} ${QUANTITY_LABELS[order.state]}`,
          `${formatInteger(part.stock)} in stock`,
        )}
        subtitleColor={isShort || part.stock < 0 ? 'danger' : undefined}
        value={formatMoney(estimateLineCostCents(line, part))}
        onPress={onPartPress && (() => onPartPress(part.id))}
      />
    );
  }

  return (
    <Card title="Parts and labour" caption={caption}>
      {partLines.map(renderLine)}
      {partLines.length === 0 && <ValueRow label="Parts" value="None" />}
      <CostTotals labourCostCents={labourCostCents} partLines={partLines} />
    </Card>
  );
}

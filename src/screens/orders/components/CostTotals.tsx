import type {ReactNode} from 'react';
import {Divider, ValueRow} from '../../../components/ui';
import {estimateOrderCostCents} from '../../../domain/orders/orderCosts';
import type {PartLine} from '../../../domain/records';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useAppSelector} from '../../../redux/hooks';
import {selectPartsById} from '../../../redux/parts/selectors';

interface Props {
  labourCostCents: number;
  partLines: readonly PartLine[];
}

/** The labour and total rows below an order's part lines. */
export function CostTotals(costs: Props): ReactNode {
  const formatMoney = useFormatMoney();
  const partsById = useAppSelector(selectPartsById);
  return (
    <>
      <ValueRow label="Labour" value={formatMoney(costs.labourCostCents)} />
      <Divider />
      <ValueRow
        label="Total"
        value={formatMoney(estimateOrderCostCents(costs, partsById))}
        isTotal
      />
    </>
  );
}

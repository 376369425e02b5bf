import type {ReactNode} from 'react';
import type {DoneOrder} from '../../../domain/records';
import {CostsCard} from '../components/CostsCard';
import type {OrderForm} from './orderFormValues';
import {useTypedLabourCost} from './useTypedLabourCost';

interface Props {
  control: OrderForm['control'];
  order: DoneOrder;
}

/** Rendered in place of `PartsSection` for a done order. Its total follows the labour cost. */
export function LockedPartsSection({control, order}: Props): ReactNode {
  const labourCostCents = useTypedLabourCost(control);
  return <CostsCard order={{...order, labourCostCents}} caption="Locked" />;
}

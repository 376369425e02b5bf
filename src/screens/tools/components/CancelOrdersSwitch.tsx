import type {ReactNode} from 'react';
import {SwitchRow} from '../../../components/ui';
import {useAppSelector} from '../../../redux/hooks';
import {selectOpenToolOrders} from '../../../redux/orders/selectors';
import {formatCount} from '../../../utils/numberFormat';

interface Props {
  toolId: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The offer that comes with scrapping a tool. Renders nothing if it has no open order. */
export function CancelOrdersSwitch({
  toolId,
  value,
  onChange,
}: Props): ReactNode {
  const orderCount = useAppSelector(
    state => selectOpenToolOrders(state, toolId).length,
  );
  return orderCount > 0 ? (
    <SwitchRow
      label={`Cancel ${formatCount(orderCount, 'open order')}`}
      hint="A cancelled order is final"
      value={value}
      onChange={onChange}
    />
  ) : null;
}

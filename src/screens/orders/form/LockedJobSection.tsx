import type {ReactNode} from 'react';
import {Card, Notice, ValueRow} from '../../../components/ui';
import type {DoneOrder} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectTool} from '../../../redux/tools/selectors';
import {ORDER_TYPE_LABELS} from '../orderLabels';

interface Props {
  order: DoneOrder;
}

/** Rendered in place of `JobSection` for a done order. */
export function LockedJobSection({order}: Props): ReactNode {
  const tool = useAppSelector(state => selectTool(state, order.toolId));
  return (
    <Card title="Tool and type" caption="Locked">
      <ValueRow label="Tool" value={tool?.number ?? ''} />
      <ValueRow label="Type" value={ORDER_TYPE_LABELS[order.type]} />
      <ValueRow
        label="Restart the count"
        value={order.resetting ? 'Yes' : 'No'}
      />
      <Notice
        tone="neutral"
        title="Reopen the order to change these or its parts."
        message="They set the counter and the stock when it was completed."
      />
    </Card>
  );
}

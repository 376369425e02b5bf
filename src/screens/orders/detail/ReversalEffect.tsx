import type {ReactNode} from 'react';
import type {DoneOrder} from '../../../domain/records';
import {useStateSnapshot} from '../../../hooks/useStateSnapshot';
import {selectReversalEffect} from '../../../redux/orders/effectSelectors';
import {EffectRows} from './EffectRows';
import type {OrderProps} from './orderProps';

/** The sentence that introduces `ReversalEffect`. */
export function describeReversal(order: DoneOrder): string {
  return order.partLines.length > 0
    ? 'Its parts return to stock and its cost no longer counts.'
    : 'Its cost no longer counts.';
}

/** What reopening or deleting a done order changes. */
export function ReversalEffect({
  order,
  tool,
}: OrderProps<DoneOrder>): ReactNode {
  const effect = selectReversalEffect(useStateSnapshot(), order);
  return <EffectRows effect={effect} toolNumber={tool.number} spendSign="−" />;
}

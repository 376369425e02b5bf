import type {ReactNode} from 'react';
import {Stack, ValueRow} from '../../../components/ui';
import {getMonth} from '../../../domain/dates';
import {applyStockChange, isShortage} from '../../../domain/parts/stock';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import type {OrderEffect} from '../../../redux/orders/effectSelectors';
import {formatMonth} from '../../../utils/dateFormat';
import {formatChange, formatInteger} from '../../../utils/numberFormat';

interface Props {
  effect: OrderEffect;
  toolNumber: string;
  /** Whether the month gains or loses the order's cost. */
  spendSign: '+' | '−';
}

/** What a command does to the counter, each part's stock and the month's spend. */
export function EffectRows({effect, toolNumber, spendSign}: Props): ReactNode {
  const formatMoney = useFormatMoney();
  const {sinceServiceBefore, sinceServiceAfter, month} = effect;
  const isCurrentMonth = month === getMonth(useCurrentDate());
  return (
    <Stack gap="sm">
      <ValueRow
        label={`${toolNumber} since service`}
        value={
          sinceServiceAfter === sinceServiceBefore
            ? `Stays at ${formatInteger(sinceServiceBefore)}`
            : formatChange(sinceServiceBefore, sinceServiceAfter)
        }
      />
      {effect.stockChanges.map(change => (
        <ValueRow
          key={change.part.id}
          label={change.part.name}
          value={formatChange(
            change.part.stock,
            applyStockChange(change).stock,
          )}
          valueColor={isShortage(change) ? 'danger' : undefined}
        />
      ))}
      <ValueRow
        label={`${formatMonth(month, isCurrentMonth ? 'long' : 'longWithYear')} spend`}
        value={
          effect.spendCents > 0
            ? `${spendSign} ${formatMoney(effect.spendCents)}`
            : 'No change'
        }
      />
    </Stack>
  );
}

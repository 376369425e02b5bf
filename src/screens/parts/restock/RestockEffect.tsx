import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {INTEGER_FORMAT, readNumberText} from '../../../components/form';
import type {NumberFormat} from '../../../components/form';
import {ValueRow} from '../../../components/ui';
import {calculatePurchaseCostCents} from '../../../domain/parts/purchaseRules';
import {applyStockChange} from '../../../domain/parts/stock';
import type {Part} from '../../../domain/records';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {
  formatChange,
  formatInteger,
  NO_VALUE,
} from '../../../utils/numberFormat';
import type {RestockForm} from './useRestockForm';

interface Props {
  control: RestockForm['control'];
  part: Part;
  moneyFormat: NumberFormat;
}

/** The stock and the total that the typed quantity and price would give. */
export function RestockEffect({control, part, moneyFormat}: Props): ReactNode {
  const formatMoney = useFormatMoney();
  const [qtyText, priceText] = useWatch({
    control,
    name: ['qty', 'unitPriceCents'],
  });
  const qty = readNumberText(INTEGER_FORMAT, qtyText);
  const unitPriceCents = readNumberText(moneyFormat, priceText);

  const stockText = qty
    ? formatChange(part.stock, applyStockChange({part, qty}).stock)
    : formatInteger(part.stock);
  const totalText =
    qty && unitPriceCents !== null
      ? formatMoney(calculatePurchaseCostCents({qty, unitPriceCents}))
      : NO_VALUE;
  return (
    <>
      <ValueRow label="In stock" value={stockText} />
      <ValueRow label="Purchase" value={totalText} isTotal />
    </>
  );
}

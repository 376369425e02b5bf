import type {ReactNode} from 'react';
import {Notice} from '../../../components/ui';
import {calculateShortfallQty} from '../../../domain/parts/shortfall';
import type {Part} from '../../../domain/records';
import {formatInteger} from '../../../utils/numberFormat';

interface Props {
  part: Part;
  demandQty: number;
}

/** Explains a state that the badge alone does not, and names the next step. */
export function StockNotice({part, demandQty}: Props): ReactNode {
  if (part.isDiscontinued) {
    return (
      <Notice
        tone="neutral"
        icon="Archive"
        message="This part raises no stock signals and is not offered for new orders or restocking."
      />
    );
  }
  if (part.stock < 0) {
    return (
      <Notice
        tone="danger"
        title={`The stock is ${formatInteger(part.stock)}`}
        message="More was taken out than was on record. Restock the part, or edit it to correct the count."
      />
    );
  }
  const shortfallQty = calculateShortfallQty(part, demandQty);
  return shortfallQty > 0 ? (
    <Notice
      tone="warning"
      title="Not enough for the open orders"
      message={`Restock at least ${formatInteger(shortfallQty)} to cover them.`}
    />
  ) : null;
}

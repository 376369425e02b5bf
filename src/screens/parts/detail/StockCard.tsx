import type {ReactNode} from 'react';
import {
  Divider,
  HighlightCard,
  HighlightFigure,
  StatGrid,
} from '../../../components/ui';
import type {Part} from '../../../domain/records';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {formatInteger} from '../../../utils/numberFormat';
import {PartStatusBadge} from '../components/PartStatusBadge';

interface Props {
  part: Part;
  demandQty: number;
}

export function StockCard({part, demandQty}: Props): ReactNode {
  const formatMoney = useFormatMoney();
  return (
    <HighlightCard isRetired={part.isDiscontinued}>
      <HighlightFigure
        label="In stock"
        value={formatInteger(part.stock)}
        isNegative={part.stock < 0}
        accessory={<PartStatusBadge part={part} />}
      />
      <Divider />
      <StatGrid
        stats={[
          {label: 'Reorder at', value: formatInteger(part.reorderPoint)},
          {label: 'Open orders need', value: formatInteger(demandQty)},
          {label: 'Unit price', value: formatMoney(part.unitPriceCents)},
        ]}
      />
    </HighlightCard>
  );
}

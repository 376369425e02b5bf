import {memo} from 'react';
import type {ReactNode} from 'react';
import {useOpenOverlay} from '../../../components/overlay';
import {IconTile, ListRow} from '../../../components/ui';
import {calculatePurchaseCostCents} from '../../../domain/parts/purchaseRules';
import type {Purchase} from '../../../domain/records';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {formatRelativeDate} from '../../../utils/dateFormat';
import {formatInteger} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {PurchaseSheet} from '../purchases/PurchaseSheet';

interface Props {
  purchase: Purchase;
}

export const PurchaseActivityRow = memo(({purchase}: Props): ReactNode => {
  const openOverlay = useOpenOverlay();
  const today = useCurrentDate();
  const formatMoney = useFormatMoney();
  return (
    <ListRow
      title="Purchase"
      subtitle={joinDetails(
        formatRelativeDate(purchase.date, today),
        formatMoney(calculatePurchaseCostCents(purchase)),
      )}
      leading={<IconTile icon="PackagePlus" tone="success" />}
      value={`+${formatInteger(purchase.qty)}`}
      valueColor="success"
      hasChevron
      onPress={() => openOverlay(<PurchaseSheet purchase={purchase} />)}
    />
  );
});

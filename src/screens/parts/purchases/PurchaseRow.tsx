import {memo} from 'react';
import type {ReactNode} from 'react';
import {useOpenOverlay} from '../../../components/overlay';
import {IconTile, ListRow} from '../../../components/ui';
import {calculatePurchaseCostCents} from '../../../domain/parts/purchaseRules';
import type {Purchase} from '../../../domain/records';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useAppSelector} from '../../../redux/hooks';
import {selectPurchasedPart} from '../../../redux/parts/purchaseSelectors';
import {formatRelativeDate} from '../../../utils/dateFormat';
import {formatCount} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {PurchaseSheet} from './PurchaseSheet';

interface Props {
  purchase: Purchase;
}

/** A purchase in the list of one month. */
export const PurchaseRow = memo(({purchase}: Props): ReactNode => {
  const openOverlay = useOpenOverlay();
  const today = useCurrentDate();
  const formatMoney = useFormatMoney();
  const part = useAppSelector(state => selectPurchasedPart(state, purchase));
  return (
    <ListRow
      title={part.name}
      subtitle={joinDetails(
        formatRelativeDate(purchase.date, today),
        formatCount(purchase.qty, 'piece'),
      )}
      leading={<IconTile icon="PackagePlus" tone="success" />}
      value={formatMoney(calculatePurchaseCostCents(purchase))}
      onPress={() =>
        openOverlay(<PurchaseSheet purchase={purchase} hasPartLink />)
      }
    />
  );
});

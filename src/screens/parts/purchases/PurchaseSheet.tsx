import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  Sheet,
  SheetContent,
  useCloseOverlay,
  useOpenOverlay,
} from '../../../components/overlay';
import {Button, Divider, ValueRow} from '../../../components/ui';
import {calculatePurchaseCostCents} from '../../../domain/parts/purchaseRules';
import type {Purchase} from '../../../domain/records';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useAppSelector} from '../../../redux/hooks';
import {selectPurchasedPart} from '../../../redux/parts/purchaseSelectors';
import {formatDate} from '../../../utils/dateFormat';
import {formatInteger} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {DeletePurchaseDialog} from './DeletePurchaseDialog';

interface Props {
  purchase: Purchase;
  /** Adds a button that leads to Part detail. */
  hasPartLink?: boolean;
}

/** The record of one purchase. */
export function PurchaseSheet({
  purchase,
  hasPartLink = false,
}: Props): ReactNode {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const closeSheet = useCloseOverlay();
  const formatMoney = useFormatMoney();
  const part = useAppSelector(state => selectPurchasedPart(state, purchase));

  function confirmDeletion(): void {
    closeSheet();
    openOverlay(<DeletePurchaseDialog purchase={purchase} part={part} />);
  }

  function openPart(): void {
    closeSheet();
    navigation.navigate('PartDetail', {partId: part.id});
  }

  return (
    <Sheet
      title="Purchase"
      subtitle={joinDetails(part.name, part.articleNo)}
      footer={
        <>
          <Button
            label="Delete"
            icon="Trash2"
            variant="destructiveSecondary"
            grow={1}
            onPress={confirmDeletion}
          />
          {hasPartLink ? (
            <Button
              label="Open part"
              icon="Package"
              variant="secondary"
              grow={1}
              onPress={openPart}
            />
          ) : (
            <Button
              label="Done"
              variant="neutral"
              grow={1}
              onPress={closeSheet}
            />
          )}
        </>
      }>
      <SheetContent>
        <ValueRow label="Date" value={formatDate(purchase.date)} />
        <ValueRow label="Quantity" value={formatInteger(purchase.qty)} />
        <ValueRow
          label="Unit price"
          value={formatMoney(purchase.unitPriceCents)}
        />
        <Divider />
        <ValueRow
          label="Total"
          value={formatMoney(calculatePurchaseCostCents(purchase))}
          isTotal
        />
      </SheetContent>
    </Sheet>
  );
}

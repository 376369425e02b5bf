import type {ReactNode} from 'react';
import {Notice, ValueRow} from '../../../components/ui';
import {
  applyStockChange,
  validateStockChanges,
} from '../../../domain/parts/stock';
import type {Part, Purchase} from '../../../domain/records';
import {deletePurchase} from '../../../redux/parts/commands';
import {formatChange, formatCount} from '../../../utils/numberFormat';
import {CommandDialog} from '../../shared/CommandDialog';

interface Props {
  purchase: Purchase;
  part: Part;
}

export function DeletePurchaseDialog({purchase, part}: Props): ReactNode {
  const change = {part, qty: -purchase.qty};
  const [shortage] = validateStockChanges([change]);
  return (
    <CommandDialog
      icon="Trash2"
      tone="danger"
      title="Delete this purchase?"
      message={`${formatCount(purchase.qty, 'piece')} will be taken back out of stock. The part’s price stays as it is.`}
      confirmLabel={shortage ? 'Delete anyway' : 'Delete purchase'}
      cancelLabel="Keep purchase"
      isDestructive
      command={deletePurchase(purchase.id, {
        allowNegativeStock: shortage !== undefined,
      })}
      successToast={{title: 'Purchase deleted', message: part.name}}>
      <ValueRow
        label="In stock"
        value={formatChange(part.stock, applyStockChange(change).stock)}
        valueColor={shortage && 'danger'}
      />
      {shortage && (
        <Notice
          tone="danger"
          title="Not enough stock"
          message={shortage.message}
        />
      )}
    </CommandDialog>
  );
}

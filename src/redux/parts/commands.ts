import {hasPartHistory} from '../../domain/parts/partActivity';
import {applyPartChanges, createPart} from '../../domain/parts/partRules';
import type {PartFields} from '../../domain/parts/partRules';
import {applyRestock} from '../../domain/parts/purchaseRules';
import type {RestockFields} from '../../domain/parts/purchaseRules';
import {applyStockChange, validateStockChanges} from '../../domain/parts/stock';
import type {Part} from '../../domain/records';
import {findMonthlyRow} from '../../domain/tables';
import {
  assertNoIssues,
  assertUnusedId,
  rejectChange,
  requireRecord,
} from '../../domain/validation';
import {commitChange} from '../commit';
import type {Command, RootState} from '../types';
import {purchaseDeleted, purchaseSaved} from './purchasesSlice';
import {selectPart, selectPartHistory, selectPurchaseTable} from './selectors';
import {partDeleted, partSaved} from './slice';

function requirePart(state: RootState, id: string): Part {
  return requireRecord(selectPart(state, id), 'part');
}

export function addPart(id: string, input: PartFields): Command {
  return commitChange(state => {
    assertUnusedId(selectPart(state, id));
    return [partSaved(createPart(id, input))];
  });
}

export function updatePart(id: string, changes: Partial<PartFields>): Command {
  return commitChange(state => [
    partSaved(applyPartChanges(requirePart(state, id), changes)),
  ]);
}

export function deletePart(id: string): Command {
  return commitChange(state => {
    const part = requirePart(state, id);
    if (hasPartHistory(selectPartHistory(state, id))) {
      rejectChange(
        'hasHistory',
        'A part with orders or purchases can only be discontinued.',
      );
    }
    return [partDeleted(part)];
  });
}

export function addPurchase(
  id: string,
  input: RestockFields & {partId: string},
): Command {
  return commitChange((state, clock) => {
    assertUnusedId(findMonthlyRow(selectPurchaseTable(state), id));
    const {purchase, restockedPart} = applyRestock(
      id,
      input,
      requirePart(state, input.partId),
      clock.today,
    );
    return [purchaseSaved(purchase), partSaved(restockedPart)];
  });
}

export function deletePurchase(
  id: string,
  {allowNegativeStock = false}: {allowNegativeStock?: boolean} = {},
): Command {
  return commitChange(state => {
    const purchase = requireRecord(
      findMonthlyRow(selectPurchaseTable(state), id),
      'purchase',
    );
    const change = {
      part: requirePart(state, purchase.partId),
      qty: -purchase.qty,
    };
    if (!allowNegativeStock) {
      assertNoIssues(validateStockChanges([change]));
    }
    return [purchaseDeleted(purchase), partSaved(applyStockChange(change))];
  });
}

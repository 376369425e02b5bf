import type {EntryFields} from '../../src/domain/journal/entryRules';
import type {OrderFields} from '../../src/domain/orders/orderFields';
import type {PartFields} from '../../src/domain/parts/partRules';
import type {ToolFields} from '../../src/domain/tools/toolRules';
import {addJournalEntry} from '../../src/redux/journal/commands';
import {addOrder, completeOrder} from '../../src/redux/orders/commands';
import {addPart} from '../../src/redux/parts/commands';
import {addTool} from '../../src/redux/tools/commands';
import {buildEntry, buildOrder, buildPart, buildTool} from './builders';
import {toTimestamp} from './clock';

// Commands that add a record with the builders' defaults.

/** The tool's number is its `id` unless overridden. */
export function addTestTool(id: string, overrides?: Partial<ToolFields>) {
  return addTool(id, buildTool({number: id, ...overrides}));
}

export function addTestEntry(id: string, overrides?: Partial<EntryFields>) {
  return addJournalEntry(id, buildEntry(overrides));
}

export function addTestPart(id: string, overrides?: Partial<PartFields>) {
  return addPart(id, buildPart(overrides));
}

export function addTestOrder(id: string, overrides?: Partial<OrderFields>) {
  return addOrder(id, buildOrder(overrides));
}

/** Returns the commands that add an order and complete it at `localTime`, by default now. */
export function addDoneOrder(
  id: string,
  overrides?: Partial<OrderFields>,
  localTime?: string,
) {
  const completedAt = localTime && toTimestamp(localTime);
  return [addTestOrder(id, overrides), completeOrder(id, {completedAt})];
}

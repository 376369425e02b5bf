import times from 'lodash/times';
import type {Archive} from '../../src/domain/archive';
import {getMonth, toLocalDate} from '../../src/domain/dates';
import {LIMITS} from '../../src/domain/limits';
import type {OrderType} from '../../src/domain/records';
import {setBudget} from '../../src/redux/costs/commands';
import {addJournalEntry} from '../../src/redux/journal/commands';
import {
  addOrder,
  completeOrder,
  startOrder,
} from '../../src/redux/orders/commands';
import {addPart, addPurchase} from '../../src/redux/parts/commands';
import {updateSettings} from '../../src/redux/settings/commands';
import {addTool} from '../../src/redux/tools/commands';
import type {Command} from '../../src/redux/types';
import {createId} from '../../src/utils/id';
import {replayEvents} from './replayEvents';

function createLongText(prefix: string): string {
  return prefix.padEnd(
    LIMITS.textLength,
    ' Folgeverbundwerkzeugunterteil mit Abstreiferplatte',
  );
}

function createToolCommand(id: string, baseSinceService: number): Command {
  return addTool(id, {
    number: createLongText(id),
    pressLine: createLongText('Line'),
    customer: createLongText('Customer'),
    location: createLongText('Rack'),
    steel: createLongText('Steel'),
    cavities: LIMITS.cavities,
    commissionedOn: '1999-12-31',
    status: 'operating',
    baseLifetimeStrikes: LIMITS.counter,
    baseSinceService,
    serviceInterval: LIMITS.counter,
    warningLimit: 9_000_000_000,
  });
}

function createPartCommand(id: string, stock: number): Command {
  return addPart(id, {
    name: createLongText(id),
    articleNo: createLongText('Article'),
    location: createLongText('Shelf'),
    stock,
    reorderPoint: LIMITS.quantity,
    unitPriceCents: LIMITS.moneyCents,
    isDiscontinued: false,
  });
}

/** Builds a small archive with the longest texts and largest figures that the app accepts. */
export function buildExtremeArchive(now: Date): Promise<Archive> {
  const today = toLocalDate(now);

  const createEntryCommand = (): Command =>
    addJournalEntry(createId(), {
      toolId: 'WZ-1042',
      date: today,
      shift: 'A',
      operator: createLongText('Operator'),
      strikes: LIMITS.entryStrikes,
      goodParts: 500_000_000,
      scrap: 140_000_000,
      isBeforeService: false,
    });

  const createOrderCommand = (
    id: string,
    toolId: string,
    type: OrderType,
  ): Command =>
    addOrder(id, {
      toolId,
      type,
      resetting: type === 'grinding',
      plannedOn: '1999-12-31',
      technician: createLongText('Technician'),
      downtimeHours: LIMITS.hours - 0.01,
      labourCostCents: LIMITS.moneyCents,
      checklist: times(3, index => ({
        text: createLongText('Step'),
        done: index === 0,
      })),
      partLines: [{partId: 'Piercing punch', qty: LIMITS.quantity}],
    });

  const commands = [
    updateSettings({currency: 'WWWW'}),
    setBudget(getMonth(today), LIMITS.moneyCents),
    createToolCommand('WZ-1042', LIMITS.counter),
    createToolCommand('WZ-2210', 9_000_000_000),
    createPartCommand('Piercing punch', 0),
    createPartCommand('Die spring', LIMITS.quantity),
    addPurchase(createId(), {
      partId: 'Piercing punch',
      qty: LIMITS.quantity,
      unitPriceCents: LIMITS.moneyCents,
      shouldUpdatePartPrice: false,
    }),
    ...times(123, createEntryCommand),
    createOrderCommand('O1', 'WZ-1042', 'springChange'),
    createOrderCommand('O2', 'WZ-2210', 'punchChange'),
    createOrderCommand('O3', 'WZ-1042', 'grinding'),
    createOrderCommand('O4', 'WZ-2210', 'lubrication'),
    completeOrder('O1'),
    completeOrder('O2', {allowNegativeStock: true}),
    startOrder('O3', {nextToolStatus: 'service'}),
  ];
  return replayEvents([{time: now, createCommands: () => commands}]);
}

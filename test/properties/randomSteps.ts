import fc from 'fast-check';
import {addDays, getMonth} from '../../src/domain/dates';
import {TOOL_STATUSES} from '../../src/domain/records';
import {setBudget} from '../../src/redux/costs/commands';
import {
  deleteJournalEntry,
  updateJournalEntry,
} from '../../src/redux/journal/commands';
import {
  cancelOrder,
  completeOrder,
  deleteOrder,
  reopenOrder,
  startOrder,
  updateOrder,
} from '../../src/redux/orders/commands';
import {selectOpenOrders} from '../../src/redux/orders/selectors';
import {
  addPurchase,
  deletePart,
  deletePurchase,
  updatePart,
} from '../../src/redux/parts/commands';
import {updateSettings} from '../../src/redux/settings/commands';
import {acknowledgeWarning} from '../../src/redux/signals/commands';
import {selectActiveWarningKeys} from '../../src/redux/signals/selectors';
import {deleteTool, updateTool} from '../../src/redux/tools/commands';
import type {RootState} from '../../src/redux/types';
import {setLocalTime, TEST_START_TIME} from '../support/clock';
import {
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../support/setupCommands';
import {createTestStore} from '../support/testStore';

export const INITIAL_STOCK = 4;

const HOUR_MS = 3_600_000;
const TOOL_IDS = ['T1', 'T2', 'T10'];
const PART_IDS = ['P1', 'P2'];

/** Each takes a step and its context. None corrects a stock count. */
const COMMAND_CREATORS = {
  updateTool: ({toolId, tool, isOptionSet}) =>
    updateTool(toolId, tool, {shouldCancelOpenOrders: isOptionSet}),
  deleteTool: ({toolId}) => deleteTool(toolId),
  addEntry: ({toolId, entry}, {newId, date}) =>
    addTestEntry(newId, {...entry, toolId, date}),
  updateEntry: ({toolId, entry}, {entryId, date}) =>
    updateJournalEntry(entryId, {...entry, toolId, date}),
  deleteEntry: (_step, {entryId}) => deleteJournalEntry(entryId),
  addOrder: ({toolId, order}, {newId}) =>
    addTestOrder(newId, {...order, toolId}),
  updateOrder: ({toolId, order}, {orderId}) =>
    updateOrder(orderId, {...order, toolId}),
  updateCompletionTime: (_step, {orderId, completedAt}) =>
    updateOrder(orderId, {completedAt}),
  startOrder: (_step, {orderId}) => startOrder(orderId),
  completeOrder: ({isOptionSet}, {openOrderId, orderId, completedAt}) =>
    completeOrder(openOrderId ?? orderId, {
      completedAt,
      allowNegativeStock: isOptionSet,
    }),
  cancelOrder: (_step, {orderId}) => cancelOrder(orderId),
  reopenOrder: (_step, {orderId}) => reopenOrder(orderId),
  deleteOrder: (_step, {orderId}) => deleteOrder(orderId),
  updatePart: ({line, cents, isDiscontinued}) =>
    updatePart(line.partId, {unitPriceCents: cents, isDiscontinued}),
  deletePart: ({line}) => deletePart(line.partId),
  addPurchase: ({line, cents, isOptionSet}, {newId}) =>
    addPurchase(newId, {
      ...line,
      unitPriceCents: cents,
      shouldUpdatePartPrice: isOptionSet,
    }),
  deletePurchase: ({isOptionSet}, {purchaseId}) =>
    deletePurchase(purchaseId, {allowNegativeStock: isOptionSet}),
  setBudget: ({cents}, {date}) => setBudget(getMonth(date), cents * 3),
  updateSettings: ({settings}) => updateSettings(settings),
  acknowledgeWarning: (_step, {warningKey}) => acknowledgeWarning([warningKey]),
};

const FREQUENT_COMMAND_NAMES = [
  'addEntry',
  'addOrder',
  'completeOrder',
  'acknowledgeWarning',
];

const centsArbitrary = fc.nat(20_000);
const lineArbitrary = fc.record({
  partId: fc.constantFrom(...PART_IDS),
  qty: fc.integer({min: 1, max: 3}),
});

/** A command's name, with values for whichever inputs it takes. */
const stepArbitrary = fc.record({
  commandName: fc.oneof(
    fc.constantFrom(...FREQUENT_COMMAND_NAMES),
    fc.constantFrom(...Object.keys(COMMAND_CREATORS)),
  ),
  delayHours: fc.constantFrom(0, 0, 0, 0, 1, 8, 24, 100),
  backdateDayCount: fc.constantFrom(0, 0, 0, 0, 1, 6, 7, 29, 30),
  recordIndex: fc.nat(100),
  isOptionSet: fc.boolean(),
  isDiscontinued: fc.constantFrom(false, false, true),
  // Most records go to one tool, so that its entries and services share dates.
  toolId: fc.oneof(fc.constant('T1'), fc.constantFrom(...TOOL_IDS)),
  cents: centsArbitrary,
  line: lineArbitrary,
  tool: fc.record({
    status: fc.constantFrom(...TOOL_STATUSES),
    baseSinceService: fc.constantFrom(0, 90_000),
  }),
  entry: fc.record({
    strikes: fc.integer({min: 1000, max: 40_000}),
    goodParts: fc.nat(900),
    scrap: fc.nat(100),
    isBeforeService: fc.boolean(),
  }),
  order: fc.record({
    resetting: fc.boolean(),
    downtimeHours: fc.nat(12),
    labourCostCents: centsArbitrary,
    partLines: fc.array(lineArbitrary, {maxLength: 3}),
  }),
  settings: fc.record({
    highScrapPct: fc.nat(15),
    longDowntimeH: fc.nat(12),
    paceTolerancePct: fc.nat(30),
  }),
});

function buildStepContext(
  {recordIndex, backdateDayCount},
  stepIndex: number,
  state: RootState,
) {
  const pickItem = items => items[recordIndex % items.length];
  const pickId = table => pickItem(Object.values(table).flat())?.id;
  const completionTimeMs = Date.now() - backdateDayCount * 24 * HOUR_MS;
  return {
    newId: `R${stepIndex}`,
    entryId: pickId(state.archive.journal),
    orderId: pickId(state.archive.orders),
    openOrderId: pickItem(selectOpenOrders(state))?.id,
    purchaseId: pickId(state.archive.purchases),
    warningKey: pickItem([...selectActiveWarningKeys(state)]),
    date: addDays(state.clock.today, -backdateDayCount),
    completedAt: new Date(completionTimeMs).toISOString(),
  };
}

/** Runs seeded random sequences of valid and invalid commands, and calls `checkStore` after every tenth command. */
export function assertAfterRandomCommands(checkStore) {
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 60,
    maxLength: 60,
  });

  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      setLocalTime(TEST_START_TIME);
      const store = await createTestStore([
        ...TOOL_IDS.map(id => addTestTool(id, {warningLimit: 50_000})),
        ...PART_IDS.map(id => addTestPart(id, {stock: INITIAL_STOCK})),
      ]);
      for (const [stepIndex, step] of steps.entries()) {
        jest.setSystemTime(Date.now() + step.delayHours * HOUR_MS);
        const context = store.select(state =>
          buildStepContext(step, stepIndex, state),
        );
        const result = await store.tryCommand(
          COMMAND_CREATORS[step.commandName](step, context),
        );
        expect(result).not.toMatchObject({status: 'failed'});
        if (stepIndex % 10 === 9) {
          await checkStore(store);
        }
      }
    }),
    // Shrinking reruns the whole sequence for each value; the seed reproduces a failure.
    {seed: 1, numRuns: 12, endOnFailure: true},
  );
}

import times from 'lodash/times';
import {buildPurchase} from '../../test/support/builders';
import {matchFieldIssue, SAVED} from '../../test/support/commandResults';
import {
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../test/support/setupCommands';
import {createTestStore} from '../../test/support/testStore';
import {setBudget} from '../redux/costs/commands';
import {addPurchase} from '../redux/parts/commands';
import {updateSettings} from '../redux/settings/commands';

const COMMAND_CREATORS = {
  tool: fields => addTestTool('T2', fields),
  entry: fields => addTestEntry('E1', fields),
  order: fields => addTestOrder('O1', fields),
  part: fields => addTestPart('P2', fields),
  purchase: fields => addPurchase('B1', buildPurchase(fields)),
  budget: fields => setBudget('2027-01', fields.amountCents),
  settings: updateSettings,
};

async function saveRecord(recordType: string, fields: object) {
  const store = await createTestStore([
    addTestTool('T1'),
    addTestPart('P1', {stock: 0}),
  ]);
  return store.tryCommand(COMMAND_CREATORS[recordType](fields));
}

/** Defines the tests at, one `step` below and one `step` above `max`. */
function testMaximum({field, max, limitText, step = 1}, saveValue) {
  test.each([max - step, max])('accepts %d', async value => {
    expect(await saveValue(value)).toEqual(SAVED);
  });

  test(`rejects ${max + step} and names the limit`, async () => {
    expect(await saveValue(max + step)).toEqual(
      matchFieldIssue(field, limitText),
    );
  });
}

describe.each([
  ['entry', 'strikes', 10_000_000, '10,000,000', 1],
  ['tool', 'cavities', 64, '64', 1],
  ['tool', 'baseLifetimeStrikes', 9_999_999_999, '9,999,999,999', 1],
  ['tool', 'baseSinceService', 9_999_999_999, '9,999,999,999', 1],
  ['tool', 'serviceInterval', 9_999_999_999, '9,999,999,999', 1],
  ['part', 'stock', 99_999, '99,999', 1],
  ['part', 'reorderPoint', 99_999, '99,999', 1],
  ['purchase', 'qty', 99_999, '99,999', 1],
  ['part', 'unitPriceCents', 9_999_999_999, '99,999,999.99', 1],
  ['purchase', 'unitPriceCents', 9_999_999_999, '99,999,999.99', 1],
  ['order', 'labourCostCents', 9_999_999_999, '99,999,999.99', 1],
  ['budget', 'amountCents', 9_999_999_999, '99,999,999.99', 1],
  ['order', 'downtimeHours', 9999, '9,999', 0.01],
  ['settings', 'longDowntimeH', 9999, '9,999', 0.01],
  ['settings', 'highScrapPct', 100, '100', 0.01],
  ['settings', 'paceTolerancePct', 100, '100', 0.01],
])('maximum of %s %s', (recordType, field, max, limitText, step) => {
  testMaximum({field, max, limitText, step}, value =>
    saveRecord(recordType, {[field]: value}),
  );
});

describe.each([
  ['tool', 'number', 100],
  ['tool', 'pressLine', 100],
  ['tool', 'customer', 100],
  ['tool', 'location', 100],
  ['tool', 'steel', 100],
  ['entry', 'operator', 100],
  ['order', 'technician', 100],
  ['part', 'name', 100],
  ['part', 'articleNo', 100],
  ['part', 'location', 100],
  ['settings', 'currency', 4],
])('length of %s %s', (recordType, field, max) => {
  testMaximum({field, max, limitText: `${max} characters`}, length =>
    saveRecord(recordType, {[field]: 'x'.repeat(length)}),
  );
});

describe('length of a checklist item', () => {
  testMaximum(
    {field: 'checklist.0.text', max: 100, limitText: '100 characters'},
    length =>
      saveRecord('order', {
        checklist: [{text: 'x'.repeat(length), done: false}],
      }),
  );
});

describe('checklist item count', () => {
  testMaximum({field: 'checklist', max: 50, limitText: '50'}, count =>
    saveRecord('order', {
      checklist: times(count, () => ({text: 'Measure', done: false})),
    }),
  );
});

describe('part line quantity', () => {
  testMaximum(
    {field: 'partLines.0.qty', max: 99_999, limitText: '99,999'},
    qty => saveRecord('order', {partLines: [{partId: 'P1', qty}]}),
  );
});

describe('summed quantity of two lines for one part', () => {
  testMaximum({field: 'partLines', max: 99_999, limitText: '99,999'}, total =>
    saveRecord('order', {
      partLines: [total - 10, 10].map(qty => ({partId: 'P1', qty})),
    }),
  );
});

describe('part line count', () => {
  async function saveOrderWithLines(lineCount: number) {
    const partLines = times(lineCount, index => ({
      partId: `P${index}`,
      qty: 1,
    }));
    const store = await createTestStore([
      addTestTool('T1'),
      ...partLines.map(({partId}) => addTestPart(partId)),
    ]);
    return store.tryCommand(addTestOrder('O1', {partLines}));
  }

  testMaximum(
    {field: 'partLines', max: 50, limitText: '50'},
    saveOrderWithLines,
  );
});

describe('stock after a restock', () => {
  async function restockTo(stock: number) {
    const store = await createTestStore([addTestPart('P1', {stock: 10})]);
    return store.tryCommand(
      addPurchase('B1', buildPurchase({qty: stock - 10})),
    );
  }

  testMaximum({field: 'qty', max: 99_999, limitText: '99,999'}, restockTo);
});

describe.each([
  ['tool', 'cavities', 1, 1],
  ['tool', 'baseLifetimeStrikes', 0, 1],
  ['tool', 'baseSinceService', 0, 1],
  ['tool', 'warningLimit', 1, 1],
  ['entry', 'strikes', 1, 1],
  ['entry', 'goodParts', 0, 1],
  ['entry', 'scrap', 0, 1],
  ['order', 'labourCostCents', 0, 1],
  ['order', 'downtimeHours', 0, 0.01],
  ['part', 'stock', 0, 1],
  ['part', 'reorderPoint', 0, 1],
  ['part', 'unitPriceCents', 0, 1],
  ['purchase', 'qty', 1, 1],
  ['purchase', 'unitPriceCents', 0, 1],
  ['budget', 'amountCents', 1, 1],
  ['settings', 'highScrapPct', 0, 0.01],
  ['settings', 'longDowntimeH', 0, 0.01],
  ['settings', 'paceTolerancePct', 0, 0.01],
])('minimum and precision of %s %s', (recordType, field, min, step) => {
  test.each([min, min + step])('accepts %d', async value => {
    expect(await saveRecord(recordType, {[field]: value})).toEqual(SAVED);
  });

  test.each([min - step, min + step / 2, NaN])('rejects %d', async value => {
    expect(await saveRecord(recordType, {[field]: value})).toEqual(
      matchFieldIssue(field),
    );
  });
});

test.each([
  ['tool', 'number', '  '],
  ['tool', 'cavities', undefined],
  ['tool', 'serviceInterval', undefined],
  ['tool', 'warningLimit', undefined],
  ['entry', 'toolId', ''],
  ['entry', 'date', ''],
  ['entry', 'shift', undefined],
  ['entry', 'strikes', undefined],
  ['order', 'toolId', ''],
  ['order', 'type', undefined],
  ['order', 'plannedOn', ''],
  ['part', 'name', '  '],
  ['settings', 'currency', '  '],
])('%s %s is required', async (recordType, field, blankValue) => {
  expect(await saveRecord(recordType, {[field]: blankValue})).toEqual(
    matchFieldIssue(field),
  );
});

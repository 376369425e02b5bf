import {toTimestamp} from '../../../test/support/clock';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {updatePart} from '../parts/commands';
import {selectToolFigures} from '../tools/figureSelectors';
import {completeOrder, updateOrder} from './commands';
import {selectCompletionEffect, selectReversalEffect} from './effectSelectors';
import {selectOrder} from './selectors';

const setup = [
  addTestTool('T1'),
  addTestPart('P1', {stock: 5, unitPriceCents: 3000}),
  addTestEntry('E1', {date: '2026-12-10', strikes: 7000}),
  addTestEntry('E2', {date: '2027-01-10', strikes: 500}),
  addTestOrder('O1', {
    labourCostCents: 10_000,
    partLines: [{partId: 'P1', qty: 2}],
  }),
];

describe('selectCompletionEffect', () => {
  function readEffect(store, localTime = '2027-01-19T12:00:00') {
    const order = store.select(selectOrder, 'O1');
    return store.select(selectCompletionEffect, order, toTimestamp(localTime));
  }

  test('previews the counter, the draws and the spend', async () => {
    expect(readEffect(await createTestStore(setup))).toMatchObject({
      sinceServiceBefore: 7500,
      sinceServiceAfter: 0,
      stockChanges: [{part: {id: 'P1', stock: 5}, qty: -2}],
      month: '2027-01',
      spendCents: 16_000,
    });
  });

  test('keeps the later strikes and names the earlier month for a past time', async () => {
    const store = await createTestStore(setup);

    expect(readEffect(store, '2026-12-20T12:00:00')).toMatchObject({
      sinceServiceAfter: 500,
      month: '2026-12',
    });
  });

  test('leaves the counter for an order that does not reset', async () => {
    const store = await createTestStore([
      ...setup,
      updateOrder('O1', {resetting: false}),
    ]);

    expect(readEffect(store).sinceServiceAfter).toBe(7500);
  });

  test('does not change the store’s own figures', async () => {
    const store = await createTestStore(setup);

    readEffect(store);

    expect(store.select(selectToolFigures, 'T1').sinceServiceStrikes).toBe(
      7500,
    );
  });
});

describe('selectReversalEffect', () => {
  async function readEffectAfter(...commands) {
    const store = await createTestStore([
      ...setup,
      completeOrder('O1'),
      ...commands,
    ]);
    return store.select(selectReversalEffect, store.select(selectOrder, 'O1'));
  }

  test('previews the counter, the returns and the spend at draw prices', async () => {
    expect(
      await readEffectAfter(updatePart('P1', {unitPriceCents: 4000})),
    ).toMatchObject({
      sinceServiceBefore: 0,
      sinceServiceAfter: 7500,
      stockChanges: [{part: {id: 'P1', stock: 3}, qty: 2}],
      month: '2027-01',
      spendCents: 16_000,
    });
  });

  test('leaves the counter when a later service exists', async () => {
    const effect = await readEffectAfter(...addDoneOrder('O2'));

    expect(effect.sinceServiceAfter).toBe(0);
  });
});

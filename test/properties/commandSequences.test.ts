import cloneDeep from 'lodash/cloneDeep';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import {completeOrder, reopenOrder} from '../../src/redux/orders/commands';
import {selectOpenOrders} from '../../src/redux/orders/selectors';
import {
  selectPartDemand,
  selectPartHistory,
  selectToolPartUsage,
} from '../../src/redux/parts/selectors';
import {selectSignals} from '../../src/redux/signals/selectors';
import {
  selectAllToolFigures,
  selectServiceHistory,
} from '../../src/redux/tools/figureSelectors';
import type {RootState} from '../../src/redux/types';
import {readFigures} from '../support/readFigures';
import {assertAfterRandomCommands, INITIAL_STOCK} from './randomSteps';
import {calculateReferenceFigures} from './referenceFigures';

function readAllSelectors(state: RootState) {
  return {
    figures: readFigures(state),
    toolFigures: selectAllToolFigures(state),
    signals: selectSignals(state),
    tools: state.archive.tools.map(tool => [
      selectServiceHistory(state, tool),
      selectToolPartUsage(state, tool.id),
    ]),
    parts: state.archive.parts.map(({id}) => [
      selectPartDemand(state, id),
      selectPartHistory(state, id),
    ]),
  };
}

test('stock is its initial value plus purchases minus the lines of done orders', async () => {
  await assertAfterRandomCommands(store => {
    const {parts, purchases, orders} = store.getArchive();
    const drawnLines = Object.values(orders)
      .flat()
      .filter(order => order.state === 'done')
      .flatMap(order => order.partLines);

    for (const {id, stock} of parts) {
      const sumQty = rows =>
        sumBy(
          rows.filter(row => row.partId === id),
          'qty',
        );
      expect(stock).toBe(
        INITIAL_STOCK +
          sumQty(Object.values(purchases).flat()) -
          sumQty(drawnLines),
      );
    }
  });
});

test('completing and then reopening an order restores stock, spend and counters', async () => {
  const readTotals = (state: RootState) =>
    pick(readFigures(state), 'stockByPartId', 'costsByMonth', 'tools');

  await assertAfterRandomCommands(async store => {
    const expected = store.select(readTotals);

    for (const {id} of store.select(selectOpenOrders)) {
      await store.runCommands(
        completeOrder(id, {allowNegativeStock: true}),
        reopenOrder(id),
      );
      expect(store.select(readTotals)).toEqual(expected);
    }
  });
});

test('memoised selectors equal a fresh calculation on a deep copy of the state', async () => {
  await assertAfterRandomCommands(store => {
    expect(store.select(readAllSelectors)).toEqual(
      store.select(state => readAllSelectors(cloneDeep(state))),
    );
  });
});

test('figures and signals equal those of the reference implementation', async () => {
  await assertAfterRandomCommands(store => {
    const figures = store.select(readFigures);
    const signalKeys = [
      ...figures.persistentSignalKeys,
      ...figures.unacknowledgedWarningKeys,
      ...figures.acknowledgedWarningKeys,
    ].sort();

    expect({
      ...pick(figures, 'tools', 'overview', 'costsByMonth'),
      signalKeys,
    }).toEqual(store.select(calculateReferenceFigures));
  });
});

test('the service history ends at the since-service count', async () => {
  await assertAfterRandomCommands(store => {
    for (const {tool, sinceServiceStrikes} of store.select(
      selectAllToolFigures,
    )) {
      const {points} = store.select(selectServiceHistory, tool);
      expect(points.at(-1).sinceServiceStrikes).toBe(sinceServiceStrikes);
    }
  });
});

test('a reloaded archive equals the one in memory', async () => {
  await assertAfterRandomCommands(async store => {
    expect((await store.restart()).getArchive()).toStrictEqual(
      store.getArchive(),
    );
  });
});

import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import times from 'lodash/times';
import moment from 'moment';
import {EMPTY_ARCHIVE} from '../../src/domain/archive';
import type {Archive} from '../../src/domain/archive';
import {getMonth, toLocalDate} from '../../src/domain/dates';
import {isDoneOrder} from '../../src/domain/orders/orderStates';
import type {OrderState} from '../../src/domain/records';
import {
  createSignalKey,
  filterLongDowntimeOrders,
} from '../../src/domain/signals/signals';
import {
  generateEntry,
  generateOrder,
  generatePart,
  generatePurchase,
  generateTool,
} from './generatedRecords';
import type {Day} from './generatedRecords';
import {createRandom} from './random';

interface Options {
  entryCount: number;
  /** The time of the newest records. */
  endTime: Date;
  seed?: number;
  toolCount?: number;
}

const ENTRIES_PER_DAY = 30_000 / 365;
const ENTRIES_PER_ORDER = 15;
const ENTRIES_PER_PURCHASE = 60;
const PART_COUNT = 1000;
/** Only orders from this many days ago or later can still be open. */
const OPEN_ORDER_DAY_COUNT = 10;

/** Generates the archive of a shop that logs 30,000 entries a year. Only the ids differ between runs. */
export function generateArchive({
  entryCount,
  endTime,
  seed = 1,
  toolCount = 500,
}: Options): Archive {
  const random = createRandom(seed);
  const dayCount = Math.ceil(entryCount / ENTRIES_PER_DAY);

  const getDay = memoize((daysAgo: number): Day => {
    const start = moment(endTime).subtract(daysAgo, 'days').startOf('day');
    const endMs = Math.min(
      start.clone().endOf('day').valueOf(),
      endTime.getTime(),
    );
    return {date: toLocalDate(start.toDate()), startMs: start.valueOf(), endMs};
  });

  /** Spreads `rowCount` rows evenly over the days, oldest first. */
  function generateRows<Row>(
    rowCount: number,
    generateRow: (day: Day, daysAgo: number) => Row,
  ): Row[] {
    return times(rowCount, index => {
      const daysAgo = dayCount - 1 - Math.floor((index * dayCount) / rowCount);
      return generateRow(getDay(daysAgo), daysAgo);
    });
  }

  function pickOrderState(daysAgo: number): OrderState {
    if (daysAgo < OPEN_ORDER_DAY_COUNT) {
      return random.pickItem(['planned', 'inProgress', 'done']);
    }
    return random.nextFraction() < 0.04 ? 'cancelled' : 'done';
  }

  const tools = times(toolCount, index =>
    generateTool(random, index, getDay(dayCount)),
  );
  const parts = times(PART_COUNT, index => generatePart(random, index));
  const entries = generateRows(entryCount, day =>
    generateEntry(random, random.pickItem(tools), day),
  );
  const orders = generateRows(entryCount / ENTRIES_PER_ORDER, (day, daysAgo) =>
    generateOrder(
      random,
      random.pickItem(tools),
      parts,
      day,
      pickOrderState(daysAgo),
    ),
  );
  const purchases = generateRows(entryCount / ENTRIES_PER_PURCHASE, day =>
    generatePurchase(random, random.pickItem(parts), day),
  );
  const journal = groupBy(entries, entry => getMonth(entry.date));

  return {
    ...EMPTY_ARCHIVE,
    tools,
    parts,
    journal,
    orders: groupBy(orders, order => getMonth(order.createdAt)),
    purchases: groupBy(purchases, purchase => getMonth(purchase.date)),
    acknowledgements: filterLongDowntimeOrders(
      orders.filter(isDoneOrder),
      EMPTY_ARCHIVE.settings.longDowntimeH,
    ).map(order => ({
      key: createSignalKey('longDowntime', order.id),
      acknowledgedAt: order.createdAt,
    })),
    budgets: Object.keys(journal).map(month => ({
      month,
      amountCents: 10_000_000,
    })),
  };
}

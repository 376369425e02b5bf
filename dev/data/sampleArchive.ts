import times from 'lodash/times';
import type {Archive} from '../../src/domain/archive';
import {addMonths, getMonth} from '../../src/domain/dates';
import {createSignalKey} from '../../src/domain/signals/signals';
import {setBudget} from '../../src/redux/costs/commands';
import {addPart, updatePart} from '../../src/redux/parts/commands';
import {acknowledgeWarning} from '../../src/redux/signals/commands';
import type {Command} from '../../src/redux/types';
import {replayEvents} from './replayEvents';
import {PART_ROWS} from './sampleCatalog';
import {createSampleContext, SAMPLE_DAY_COUNT} from './sampleContext';
import {createUnfinishedOrderEvents} from './sampleOrders';
import {createToolEvents} from './sampleTools';

const MONTHLY_BUDGET_CENTS = 1_200_000;
const BUDGET_MONTH_COUNT = 7;

/** Each part's id is its article number. */
function createPartCommands(): Command[] {
  return PART_ROWS.map(
    ([articleNo, name, reorderPoint, unitPriceCents, location]) =>
      addPart(articleNo, {
        articleNo,
        name,
        reorderPoint,
        unitPriceCents,
        location,
        stock: reorderPoint * 3,
        isDiscontinued: false,
      }),
  );
}

function createStocktakeCommands(): Command[] {
  return [
    updatePart('PP-0800', {stock: 0}),
    updatePart('DS-2564', {stock: 6}),
    updatePart('GS-0750', {stock: 2}),
    updatePart('PL-0600', {isDiscontinued: true}),
    acknowledgeWarning([createSignalKey('lowStock', 'GS-0750')]),
  ];
}

/** Builds six months of a press shop that end at `now`. */
export function buildSampleArchive(now: Date): Promise<Archive> {
  const context = createSampleContext(now);
  const currentMonth = getMonth(context.getDate(0));
  const budgetCommands = times(BUDGET_MONTH_COUNT, index =>
    setBudget(addMonths(currentMonth, -index), MONTHLY_BUDGET_CENTS),
  );
  return replayEvents([
    {
      time: context.getTime(SAMPLE_DAY_COUNT, 7),
      createCommands: () => [...createPartCommands(), ...budgetCommands],
    },
    ...createToolEvents(context),
    ...createUnfinishedOrderEvents(context),
    {time: context.getTime(1, 16), createCommands: createStocktakeCommands},
  ]);
}

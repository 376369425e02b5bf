import moment from 'moment';
import type {OrderType, Shift, ToolStatus} from '../../src/domain/records';
import {calculateDefaultWarningLimit} from '../../src/domain/tools/toolRules';
import type {ToolFields} from '../../src/domain/tools/toolRules';
import {addJournalEntry} from '../../src/redux/journal/commands';
import {addTool, updateTool} from '../../src/redux/tools/commands';
import {createId} from '../../src/utils/id';
import type {ShopEvent} from './replayEvents';
import {
  HIGH_SCRAP_TOOL_NUMBER,
  OPERATORS,
  STEEL_GRADES,
  TOOL_ROWS,
} from './sampleCatalog';
import {SAMPLE_DAY_COUNT} from './sampleContext';
import type {SampleContext} from './sampleContext';
import {createDoneOrderEvent} from './sampleOrders';

const SHIFT_END_HOURS: Record<Shift, number> = {A: 13.8, B: 21.8, C: 23.9};
const SHIFT_PATTERNS: Shift[][] = [
  ['A'],
  ['A'],
  ['B'],
  ['A', 'B'],
  ['A', 'B'],
  ['B', 'C'],
];
/** The chance that a tool runs, from Sunday to Saturday. */
const RUN_PROBABILITIES = [0, 0.3, 0.3, 0.3, 0.3, 0.3, 0.12];
/** How many days ago a tool with this status last ran. */
const LAST_RUN_DAYS_AGO: Record<ToolStatus, number> = {
  operating: 0,
  service: 2,
  idle: 35,
  scrapped: 80,
};
const MINOR_ORDER_TYPES: OrderType[] = [
  'inspection',
  'polishing',
  'punchChange',
  'springChange',
  'lubrication',
];
const RUNNING_TODAY = [
  'WZ-2210',
  'WZ-1530',
  'WZ-0877',
  'WZ-3180',
  'WZ-1264',
  'WZ-0412',
];

function createEntryEvent(
  {random, getDate, getTime}: SampleContext,
  tool: ToolFields,
  daysAgo: number,
  shift: Shift,
  strikes: number,
): ShopEvent {
  const partCount = strikes * tool.cavities;
  const isScrapHigh = tool.number === HIGH_SCRAP_TOOL_NUMBER && daysAgo < 7;
  const scrap = Math.round(
    (partCount *
      (isScrapHigh ? random.nextInteger(60, 75) : random.nextInteger(2, 18))) /
      1000,
  );
  const command = addJournalEntry(createId(), {
    toolId: tool.number,
    date: getDate(daysAgo),
    shift,
    operator: random.pickItem(OPERATORS[shift]),
    strikes,
    goodParts: partCount - scrap,
    scrap,
    isBeforeService: false,
  });
  return {
    time: getTime(daysAgo, SHIFT_END_HOURS[shift]),
    createCommands: () => [command],
  };
}

function listShifts(
  {random, getDate}: SampleContext,
  tool: ToolFields,
  daysAgo: number,
): Shift[] {
  if (daysAgo === 0) {
    return RUNNING_TODAY.includes(tool.number) ? ['A'] : [];
  }
  const runProbability = RUN_PROBABILITIES[moment(getDate(daysAgo)).day()] ?? 0;
  return random.nextFraction() < runProbability
    ? random.pickItem(SHIFT_PATTERNS)
    : [];
}

/**
 * Works backwards from today's count: shifts are subtracted until it reaches 0,
 * where a service goes. What is left on the first day is the tool's base value.
 */
function createHistoryEvents(
  context: SampleContext,
  tool: ToolFields,
  intervalUse: number,
  lastRunDaysAgo: number,
): ShopEvent[] {
  const {random} = context;
  const toolId = tool.number;
  const events: ShopEvent[] = [];
  let count = Math.round(tool.serviceInterval * intervalUse);

  for (let daysAgo = lastRunDaysAgo; daysAgo < SAMPLE_DAY_COUNT; daysAgo++) {
    if (count === 0) {
      events.push(
        createDoneOrderEvent(context, {
          toolId,
          type: random.nextFraction() < 0.85 ? 'grinding' : 'repair',
          daysAgo,
        }),
      );
      count = (tool.serviceInterval * random.nextInteger(86, 98)) / 100;
      continue;
    }
    for (const shift of listShifts(context, tool, daysAgo)) {
      const strikes = Math.min(count, random.nextInteger(42, 96) * 100);
      count -= strikes;
      if (strikes > 0) {
        events.push(createEntryEvent(context, tool, daysAgo, shift, strikes));
      }
    }
    if (daysAgo > 0 && random.nextFraction() < 0.018) {
      events.push(
        createDoneOrderEvent(context, {
          toolId,
          type: random.pickItem(MINOR_ORDER_TYPES),
          daysAgo,
        }),
      );
    }
  }

  const addCommand = addTool(toolId, {...tool, baseSinceService: count});
  return [
    {
      time: context.getTime(SAMPLE_DAY_COUNT, 8),
      createCommands: () => [addCommand],
    },
    ...events,
  ];
}

/** Each tool's id is its number. */
export function createToolEvents(context: SampleContext): ShopEvent[] {
  const {random, getDate, getTime} = context;
  return TOOL_ROWS.flatMap(
    ([
      number,
      customer,
      cavities,
      serviceInterval,
      intervalUse,
      status = 'operating',
    ]) => {
      const tool: ToolFields = {
        number,
        customer,
        cavities,
        serviceInterval,
        warningLimit: calculateDefaultWarningLimit(serviceInterval),
        pressLine: `Line ${random.nextInteger(1, 6)}`,
        location: `Rack ${random.pickItem(['A', 'B', 'C'])}-0${random.nextInteger(1, 9)}`,
        steel: random.pickItem(STEEL_GRADES),
        commissionedOn: getDate(random.nextInteger(500, 3000)),
        status: 'operating',
        baseLifetimeStrikes: random.nextInteger(50, 280) * 10_000,
        baseSinceService: 0,
      };
      const statusEvent = {
        time: getTime(1, 23),
        createCommands: () => [updateTool(number, {status})],
      };
      return [
        ...createHistoryEvents(
          context,
          tool,
          intervalUse,
          LAST_RUN_DAYS_AGO[status],
        ),
        statusEvent,
      ];
    },
  );
}

import times from 'lodash/times';
import type {LocalDate} from '../../src/domain/dates';
import {isResettingByDefault} from '../../src/domain/orders/orderFields';
import {ORDER_TYPES, SHIFTS} from '../../src/domain/records';
import type {
  JournalEntry,
  Order,
  OrderState,
  Part,
  Purchase,
  Tool,
} from '../../src/domain/records';
import {calculateDefaultWarningLimit} from '../../src/domain/tools/toolRules';
import {createId} from '../../src/utils/id';
import type {Random} from './random';
import {
  OPERATORS,
  ORDER_TEMPLATES,
  PART_ROWS,
  STEEL_GRADES,
  TECHNICIANS,
  TOOL_ROWS,
} from './sampleCatalog';

/** One calendar day, of which only the time from `startMs` to `endMs` has passed. */
export interface Day {
  date: LocalDate;
  startMs: number;
  endMs: number;
}

function pickTimestamp(random: Random, day: Day): string {
  return new Date(random.nextInteger(day.startMs, day.endMs)).toISOString();
}

export function generateTool(
  random: Random,
  index: number,
  firstDay: Day,
): Tool {
  const [, customer, cavities] = random.pickItem(TOOL_ROWS);
  const serviceInterval = random.nextInteger(4, 15) * 100_000;
  return {
    id: createId(),
    number: `WZ-${index + 1}`,
    pressLine: `Line ${random.nextInteger(1, 28)}`,
    customer,
    location: `Rack ${random.nextInteger(1, 90)}`,
    cavities,
    steel: random.pickItem(STEEL_GRADES),
    commissionedOn: firstDay.date,
    status:
      random.nextFraction() < 0.8
        ? 'operating'
        : random.pickItem(['service', 'idle', 'scrapped'] as const),
    baseLifetimeStrikes: random.nextInteger(0, 2_000_000),
    baseSinceService: random.nextInteger(0, serviceInterval),
    serviceInterval,
    warningLimit: calculateDefaultWarningLimit(serviceInterval),
    createdAt: new Date(firstDay.startMs).toISOString(),
  };
}

export function generatePart(random: Random, index: number): Part {
  const [articleNo, name, reorderPoint, unitPriceCents, location] =
    random.pickItem(PART_ROWS);
  return {
    id: createId(),
    name: `${name} no. ${index + 1}`,
    articleNo: `${articleNo}-${index + 1}`,
    stock: random.nextInteger(0, 60),
    reorderPoint,
    unitPriceCents,
    location,
    isDiscontinued: random.nextFraction() < 0.03,
  };
}

export function generateEntry(
  random: Random,
  tool: Tool,
  day: Day,
): JournalEntry {
  const shift = random.pickItem(SHIFTS);
  const strikes = random.nextInteger(1000, 9999);
  const partCount = strikes * tool.cavities;
  const scrap = Math.round(partCount * 0.06 * random.nextFraction() ** 3);
  return {
    id: createId(),
    toolId: tool.id,
    date: day.date,
    shift,
    operator: random.pickItem(OPERATORS[shift]),
    strikes,
    goodParts: partCount - scrap,
    scrap,
    isBeforeService: false,
    createdAt: pickTimestamp(random, day),
  };
}

export function generateOrder(
  random: Random,
  tool: Tool,
  parts: readonly Part[],
  day: Day,
  state: OrderState,
): Order {
  const type = random.pickItem(ORDER_TYPES);
  const isDone = state === 'done';
  const createdAt = pickTimestamp(random, day);
  const usedParts = new Set(
    times(random.nextInteger(0, 3), () => random.pickItem(parts)),
  );
  return {
    id: createId(),
    toolId: tool.id,
    type,
    resetting: isResettingByDefault(type),
    state,
    plannedOn: day.date,
    technician: random.pickItem(TECHNICIANS),
    downtimeHours:
      ORDER_TEMPLATES[type].downtimeHours + random.nextInteger(0, 4) / 2,
    labourCostCents: random.nextInteger(3000, 90_000),
    checklist: ORDER_TEMPLATES[type].steps.map(text => ({
      id: createId(),
      text,
      done: isDone,
    })),
    partLines: Array.from(usedParts, part => ({
      id: createId(),
      partId: part.id,
      qty: random.nextInteger(1, 4),
      unitPriceAtDrawCents: isDone ? part.unitPriceCents : null,
    })),
    completedAt: isDone ? createdAt : null,
    completionDate: isDone ? day.date : null,
    partsDrawn: isDone,
    createdAt,
  };
}

export function generatePurchase(
  random: Random,
  part: Part,
  day: Day,
): Purchase {
  return {
    id: createId(),
    partId: part.id,
    qty: random.nextInteger(5, 30),
    unitPriceCents: part.unitPriceCents,
    date: day.date,
  };
}

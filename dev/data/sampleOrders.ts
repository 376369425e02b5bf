import {isResettingByDefault} from '../../src/domain/orders/orderFields';
import type {OrderFields} from '../../src/domain/orders/orderFields';
import type {OrderType} from '../../src/domain/records';
import {
  addOrder,
  cancelOrder,
  completeOrder,
  startOrder,
} from '../../src/redux/orders/commands';
import {addPurchase} from '../../src/redux/parts/commands';
import {selectParts} from '../../src/redux/parts/selectors';
import type {Command, RootState} from '../../src/redux/types';
import {createId} from '../../src/utils/id';
import type {ShopEvent} from './replayEvents';
import {ORDER_TEMPLATES, TECHNICIANS} from './sampleCatalog';
import type {SampleContext} from './sampleContext';

const HOURLY_RATE_CENTS = 7000;

interface OrderPlan {
  toolId: string;
  type: OrderType;
  daysAgo: number;
  doneStepCount?: number;
  downtimeHours?: number;
}

function buildOrderFields(
  {random, getDate}: SampleContext,
  plan: OrderPlan,
): OrderFields {
  const template = ORDER_TEMPLATES[plan.type];
  const {
    toolId,
    type,
    doneStepCount = 0,
    downtimeHours = template.downtimeHours + random.nextInteger(0, 2) / 2,
  } = plan;
  return {
    toolId,
    type,
    resetting: isResettingByDefault(type),
    plannedOn: getDate(plan.daysAgo),
    technician: random.pickItem(TECHNICIANS),
    downtimeHours,
    labourCostCents: downtimeHours * HOURLY_RATE_CENTS,
    checklist: template.steps.map((text, index) => ({
      text,
      done: index < doneStepCount,
    })),
    partLines: Object.entries(template.parts).map(([partId, qty]) => ({
      partId,
      qty,
    })),
  };
}

/** Restocks each part that `fields` would take to its reorder point. */
function createRestockCommands(
  state: RootState,
  fields: OrderFields,
): Command[] {
  return selectParts(state)
    .filter(part =>
      fields.partLines.some(
        line =>
          line.partId === part.id && part.stock - line.qty <= part.reorderPoint,
      ),
    )
    .map(part =>
      addPurchase(createId(), {
        partId: part.id,
        qty: part.reorderPoint * 3,
        unitPriceCents: part.unitPriceCents,
        shouldUpdatePartPrice: false,
      }),
    );
}

export function createDoneOrderEvent(
  context: SampleContext,
  plan: OrderPlan,
): ShopEvent {
  const id = createId();
  const fields = buildOrderFields(context, {...plan, doneStepCount: Infinity});
  fields.partLines = fields.partLines.filter(
    () => context.random.nextFraction() < 0.7,
  );
  return {
    time: context.getTime(
      plan.daysAgo,
      9 + context.random.nextInteger(0, 18) / 6,
    ),
    createCommands: state => [
      ...createRestockCommands(state, fields),
      addOrder(id, fields),
      completeOrder(id),
    ],
  };
}

/** The orders that are in progress, planned or cancelled today. */
export function createUnfinishedOrderEvents(
  context: SampleContext,
): ShopEvent[] {
  function createEvent(
    plan: OrderPlan,
    createTransition?: (id: string) => Command,
  ): ShopEvent {
    const id = createId();
    const addCommand = addOrder(id, buildOrderFields(context, plan));
    return {
      time: context.getTime(Math.max(plan.daysAgo, 1), 8),
      createCommands: () =>
        createTransition ? [addCommand, createTransition(id)] : [addCommand],
    };
  }
  return [
    createEvent(
      {toolId: 'WZ-1042', type: 'grinding', daysAgo: 0, doneStepCount: 2},
      startOrder,
    ),
    createEvent(
      {
        toolId: 'WZ-1988',
        type: 'repair',
        daysAgo: 1,
        doneStepCount: 1,
        downtimeHours: 14,
      },
      startOrder,
    ),
    createEvent({toolId: 'WZ-0877', type: 'lubrication', daysAgo: 4}),
    createEvent({toolId: 'WZ-2210', type: 'grinding', daysAgo: -3}),
    createEvent({toolId: 'WZ-3180', type: 'springChange', daysAgo: -6}),
    createEvent(
      {toolId: 'WZ-1264', type: 'polishing', daysAgo: 12},
      cancelOrder,
    ),
    createEvent(
      {toolId: 'WZ-0412', type: 'inspection', daysAgo: 47},
      cancelOrder,
    ),
  ];
}

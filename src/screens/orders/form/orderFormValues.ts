import {z} from 'zod';
import {
  createMoneyFormat,
  createNumberTextSchema,
  HOURS_FORMAT,
  INTEGER_FORMAT,
} from '../../../components/form';
import type {Timestamp} from '../../../domain/dates';
import {quantitySchema, textSchema} from '../../../domain/fieldSchemas';
import {removeBlankSteps} from '../../../domain/orders/checklist';
import {
  isResettingByDefault,
  orderFieldsSchema,
} from '../../../domain/orders/orderFields';
import type {OrderFields} from '../../../domain/orders/orderFields';
import {isDoneOrder} from '../../../domain/orders/orderStates';
import type {Order} from '../../../domain/records';
import type {RecordForm} from '../../../hooks/useRecordForm';
import {
  formatAmount,
  formatDecimal,
  formatInteger,
} from '../../../utils/numberFormat';

interface OrderFormFields extends OrderFields {
  /** Only for a done order. */
  completedAt?: Timestamp;
}

export interface OrderFormValues extends Omit<
  OrderFormFields,
  'downtimeHours' | 'labourCostCents' | 'partLines'
> {
  downtimeHours: string;
  labourCostCents: string;
  partLines: {partId: string; qty: string}[];
}

export type OrderForm = RecordForm<OrderFormValues, OrderFormFields>;

const {shape} = orderFieldsSchema;

export function createOrderFormSchema(
  currency: string,
): z.ZodType<OrderFormFields, OrderFormValues> {
  return orderFieldsSchema.extend({
    completedAt: z.string().optional(),
    downtimeHours: createNumberTextSchema(HOURS_FORMAT, shape.downtimeHours, {
      blankValue: 0,
    }),
    labourCostCents: createNumberTextSchema(
      createMoneyFormat(currency),
      shape.labourCostCents,
      {blankValue: 0},
    ),
    checklist: z
      .array(shape.checklist.element.extend({text: textSchema}))
      .transform(removeBlankSteps),
    partLines: z.array(
      shape.partLines.element.extend({
        qty: createNumberTextSchema(INTEGER_FORMAT, quantitySchema, {
          requiredMessage: 'Enter a quantity.',
        }),
      }),
    ),
  });
}

export function getNewOrderValues({
  toolId,
  type,
  plannedOn,
}: Pick<OrderFields, 'toolId' | 'type' | 'plannedOn'>): OrderFormValues {
  return {
    toolId,
    type,
    plannedOn,
    resetting: isResettingByDefault(type),
    technician: '',
    downtimeHours: '',
    labourCostCents: '',
    checklist: [],
    partLines: [],
  };
}

export function getSavedOrderValues(order: Order): OrderFormValues {
  return {
    ...getNewOrderValues(order),
    ...(isDoneOrder(order) && {completedAt: order.completedAt}),
    resetting: order.resetting,
    technician: order.technician,
    downtimeHours: formatDecimal(order.downtimeHours),
    labourCostCents: formatAmount(order.labourCostCents),
    checklist: order.checklist,
    partLines: order.partLines.map(({partId, qty}) => ({
      partId,
      qty: formatInteger(qty),
    })),
  };
}

import {z} from 'zod';
import {validateCompletionTime} from '../../../domain/orders/completion';
import {useRecordForm} from '../../../hooks/useRecordForm';
import type {RecordForm} from '../../../hooks/useRecordForm';
import {completeOrder} from '../../../redux/orders/commands';
import type {OrderProps} from './orderProps';
import {createOrderToast} from './orderToast';

const completionSchema = z.object({
  /** Null stands for the instant of confirming. */
  completedAt: z.string().nullable(),
  shouldResumeOperation: z.boolean(),
});

type CompletionValues = z.infer<typeof completionSchema>;
export type CompletionForm = RecordForm<CompletionValues, CompletionValues>;

export function useCompletionForm({
  order,
  tool,
  allowNegativeStock,
}: OrderProps & {allowNegativeStock: boolean}): CompletionForm {
  return useRecordForm({
    schema: completionSchema,
    defaultValues: {
      completedAt: order.completedAt,
      shouldResumeOperation: tool.status === 'service',
    },
    validateFields: ({completedAt}) => {
      const now = new Date().toISOString();
      return validateCompletionTime(completedAt ?? now, order, tool, now);
    },
    createCommand: ({completedAt, shouldResumeOperation}) =>
      completeOrder(order.id, {
        completedAt: completedAt ?? undefined,
        allowNegativeStock,
        nextToolStatus: shouldResumeOperation ? 'operating' : undefined,
      }),
    createToast: () => createOrderToast('Order completed', {order, tool}),
  });
}

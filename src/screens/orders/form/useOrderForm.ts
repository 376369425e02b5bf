import {useMemo} from 'react';
import type {Timestamp} from '../../../domain/dates';
import {validateCompletionTime} from '../../../domain/orders/completion';
import {validateOrder} from '../../../domain/orders/orderRules';
import type {Order} from '../../../domain/records';
import {getReferencedRow} from '../../../domain/tables';
import type {ValidationIssue} from '../../../domain/validation';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {useAppSelector} from '../../../redux/hooks';
import {addOrder, updateOrder} from '../../../redux/orders/commands';
import {selectPartsById} from '../../../redux/parts/selectors';
import {selectCurrency} from '../../../redux/settings/selectors';
import {selectToolsById} from '../../../redux/tools/selectors';
import {describeOrder} from '../orderLabels';
import {createOrderFormSchema} from './orderFormValues';
import type {OrderForm, OrderFormValues} from './orderFormValues';

export function useOrderForm(
  orderId: string,
  defaultValues: OrderFormValues,
  savedOrder?: Order,
): OrderForm {
  const currency = useAppSelector(selectCurrency);
  const toolsById = useAppSelector(selectToolsById);
  const partsById = useAppSelector(selectPartsById);
  const schema = useMemo(() => createOrderFormSchema(currency), [currency]);

  function validateChangedTime(completedAt?: Timestamp): ValidationIssue[] {
    if (!savedOrder || !completedAt || completedAt === savedOrder.completedAt) {
      return [];
    }
    const tool = getReferencedRow(toolsById, savedOrder.toolId);
    const now = new Date().toISOString();
    return validateCompletionTime(completedAt, savedOrder, tool, now);
  }

  return useRecordForm({
    schema,
    defaultValues,
    validateFields: fields => [
      ...validateOrder(fields, {toolsById, partsById}, savedOrder),
      ...validateChangedTime(fields.completedAt),
    ],
    createCommand: fields =>
      savedOrder ? updateOrder(orderId, fields) : addOrder(orderId, fields),
    createToast: ({type, toolId}) => ({
      title: 'Order saved',
      message: describeOrder(type, toolsById.get(toolId)?.number),
    }),
  });
}

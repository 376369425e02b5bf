import {useState} from 'react';
import type {ReactNode} from 'react';
import {FormScreen} from '../../components/form';
import {DeletedRecordScreen} from '../../components/layout';
import {Button} from '../../components/ui';
import {isDoneOrder} from '../../domain/orders/orderStates';
import type {Order} from '../../domain/records';
import {useCurrentDate} from '../../hooks/useCurrentDate';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectOrder} from '../../redux/orders/selectors';
import {selectHasAssignableTool} from '../../redux/tools/suggestionSelectors';
import {createId} from '../../utils/id';
import {ToolRequiredScreen} from '../tools/components/ToolRequiredScreen';
import {ChecklistScrollContent} from './form/ChecklistScrollContent';
import {JobSection} from './form/JobSection';
import {LockedJobSection} from './form/LockedJobSection';
import {LockedPartsSection} from './form/LockedPartsSection';
import {getNewOrderValues, getSavedOrderValues} from './form/orderFormValues';
import type {OrderFormValues} from './form/orderFormValues';
import {PartsSection} from './form/PartsSection';
import {useOrderForm} from './form/useOrderForm';
import {WorkSection} from './form/WorkSection';

interface Props {
  savedOrder?: Order;
  defaultValues: OrderFormValues;
  onSaved: (orderId: string) => void;
}

function OrderEditor({savedOrder, defaultValues, onSaved}: Props): ReactNode {
  const [orderId] = useState(() => savedOrder?.id ?? createId());
  const form = useOrderForm(orderId, defaultValues, savedOrder);
  const doneOrder =
    savedOrder && isDoneOrder(savedOrder) ? savedOrder : undefined;

  const jobSection = doneOrder ? (
    <LockedJobSection order={doneOrder} />
  ) : (
    <JobSection control={form.control} />
  );
  const partsSection = doneOrder ? (
    <LockedPartsSection control={form.control} order={doneOrder} />
  ) : (
    <PartsSection form={form} savedLines={savedOrder?.partLines} />
  );

  return (
    <FormScreen
      form={form}
      title={savedOrder ? 'Edit order' : 'New order'}
      subtitle="Maintenance"
      footer={
        <Button
          label="Save order"
          grow={1}
          onPress={() => form.saveRecord(() => onSaved(orderId))}
        />
      }>
      {scroll => (
        <ChecklistScrollContent
          form={form}
          orderId={orderId}
          scroll={scroll}
          header={jobSection}
          footer={
            <>
              <WorkSection control={form.control} doneOrder={doneOrder} />
              {partsSection}
            </>
          }
        />
      )}
    </FormScreen>
  );
}

export function OrderFormScreen({
  navigation,
  route,
}: StackScreenProps<'OrderForm'>): ReactNode {
  const {orderId, toolId = '', type = 'inspection'} = route.params;
  const today = useCurrentDate();
  const hasAssignableTool = useAppSelector(selectHasAssignableTool);
  const savedOrder = useAppSelector(state =>
    orderId ? selectOrder(state, orderId) : undefined,
  );

  if (orderId) {
    return savedOrder ? (
      <OrderEditor
        savedOrder={savedOrder}
        defaultValues={getSavedOrderValues(savedOrder)}
        onSaved={() => navigation.goBack()}
      />
    ) : (
      <DeletedRecordScreen />
    );
  }
  return hasAssignableTool ? (
    <OrderEditor
      defaultValues={getNewOrderValues({toolId, type, plannedOn: today})}
      onSaved={id => navigation.replace('OrderDetail', {orderId: id})}
    />
  ) : (
    <ToolRequiredScreen title="New order" />
  );
}

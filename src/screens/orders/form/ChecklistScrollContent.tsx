import type {ReactNode} from 'react';
import {useFieldArray} from 'react-hook-form';
import type {RenderItemParams} from 'react-native-draggable-flatlist';
import {DraggableFormList} from '../../../components/form';
import type {FormScroll} from '../../../components/form';
import {CardSegment, Heading, Stack} from '../../../components/ui';
import {LIMITS} from '../../../domain/limits';
import {AddRowButton} from './AddRowButton';
import {CopyChecklistButton} from './CopyChecklistButton';
import type {OrderForm} from './orderFormValues';
import {StepRow} from './StepRow';

interface Props {
  form: OrderForm;
  orderId: string;
  scroll: FormScroll;
  /** The section cards above and below the checklist. */
  header: ReactNode;
  footer: ReactNode;
}

interface StepItem {
  key: string;
  index: number;
}

/** The form's scroll container. A draggable list cannot be nested in another, so the steps are its items. */
export function ChecklistScrollContent({
  form,
  orderId,
  scroll,
  header,
  footer,
}: Props): ReactNode {
  const {control} = form;
  const {fields, append, move, remove, replace} = useFieldArray({
    control,
    name: 'checklist',
  });
  const stepCount = fields.length;

  function addStep(): void {
    append({text: '', done: false}, {focusName: `checklist.${stepCount}.text`});
  }

  /** From a filled last step, the return key starts another one. */
  function focusNextInput(index: number): void {
    const isFilled = form.getValues(`checklist.${index}.text`).trim() !== '';
    if (index + 1 < stepCount) {
      form.setFocus(`checklist.${index + 1}.text`);
    } else if (isFilled && stepCount < LIMITS.checklistItemCount) {
      addStep();
    } else {
      form.setFocus('technician');
    }
  }

  function renderStep({
    item: {index},
    drag,
    isActive,
  }: RenderItemParams<StepItem>): ReactNode {
    return (
      <StepRow
        control={control}
        index={index}
        stepCount={stepCount}
        isDragging={isActive}
        onDragStart={drag}
        onMove={toIndex => move(index, toIndex)}
        onRemove={() => remove(index)}
        onSubmit={() => focusNextInput(index)}
      />
    );
  }

  return (
    <DraggableFormList
      scroll={scroll}
      data={fields.map(({id}, index): StepItem => ({key: id, index}))}
      renderItem={renderStep}
      onMove={move}
      // Every step stays mounted, so that it can take the focus and show its error.
      initialNumToRender={LIMITS.checklistItemCount}
      ListHeaderComponent={
        <Stack>
          {header}
          <CardSegment isFirst isLast={false}>
            <Heading
              title="Checklist"
              accessory={
                <CopyChecklistButton
                  control={control}
                  orderId={orderId}
                  onCopy={replace}
                />
              }
            />
          </CardSegment>
        </Stack>
      }
      ListFooterComponent={
        <Stack>
          <CardSegment isFirst={false} isLast hasDivider={false}>
            <AddRowButton
              rowName="step"
              rowCount={stepCount}
              maxRowCount={LIMITS.checklistItemCount}
              onPress={addStep}
            />
          </CardSegment>
          {footer}
        </Stack>
      }
    />
  );
}

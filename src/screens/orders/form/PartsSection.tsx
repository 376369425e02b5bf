import type {ReactNode} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {INTEGER_FORMAT, readNumberText} from '../../../components/form';
import {useOpenOverlay} from '../../../components/overlay';
import {Card} from '../../../components/ui';
import {LIMITS} from '../../../domain/limits';
import type {PartLine} from '../../../domain/records';
import {formatInteger} from '../../../utils/numberFormat';
import {CostTotals} from '../components/CostTotals';
import {AddRowButton} from './AddRowButton';
import type {OrderForm} from './orderFormValues';
import {PartLineRow} from './PartLineRow';
import {PartPicker} from './PartPicker';
import {useTypedLabourCost} from './useTypedLabourCost';

interface Props {
  form: OrderForm;
  /** A reopened order's lines keep their draw prices. */
  savedLines?: readonly PartLine[];
}

/** The part lines, with the running total. */
export function PartsSection({form, savedLines}: Props): ReactNode {
  const {control} = form;
  const openOverlay = useOpenOverlay();
  const labourCostCents = useTypedLabourCost(control);
  const {fields, append, remove} = useFieldArray({control, name: 'partLines'});
  const typedLines = useWatch({control, name: 'partLines'});

  const lines = fields.map(({id, partId}): PartLine => {
    const typedLine = typedLines.find(line => line.partId === partId);
    const savedLine = savedLines?.find(line => line.partId === partId);
    return {
      id,
      partId,
      qty: readNumberText(INTEGER_FORMAT, typedLine?.qty ?? '') ?? 0,
      unitPriceAtDrawCents: savedLine?.unitPriceAtDrawCents ?? null,
    };
  });

  /** A part that has a line already gets one more piece on it. */
  function addOrIncrementLine(partId: string): void {
    const existingLine = lines.find(line => line.partId === partId);
    if (existingLine) {
      form.setValue(
        `partLines.${lines.indexOf(existingLine)}.qty`,
        formatInteger(existingLine.qty + 1),
        {shouldDirty: true},
      );
    } else {
      append({partId, qty: '1'}, {shouldFocus: false});
    }
  }

  return (
    <Card title="Parts and labour">
      {lines.map((line, index) => (
        <PartLineRow
          key={line.id}
          control={control}
          index={index}
          line={line}
          onRemove={() => remove(index)}
        />
      ))}
      <AddRowButton
        rowName="part"
        rowCount={lines.length}
        maxRowCount={LIMITS.partLineCount}
        onPress={() =>
          openOverlay(<PartPicker onSelect={addOrIncrementLine} />)
        }
      />
      <CostTotals labourCostCents={labourCostCents} partLines={lines} />
    </Card>
  );
}

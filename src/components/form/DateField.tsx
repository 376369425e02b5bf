import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import type {FieldValues} from 'react-hook-form';
import {toLocalDate, toLocalNoon} from '../../domain/dates';
import type {LocalDate} from '../../domain/dates';
import {formatDate} from '../../utils/dateFormat';
import {Button, Row, Stack} from '../ui';
import {useOpenDatePicker} from './datePicker';
import type {FieldProps} from './fieldProps';
import {SelectButton} from './SelectButton';

interface Props<Values extends FieldValues, Fields> extends FieldProps<
  Values,
  Fields,
  LocalDate | null
> {
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

export function DateField<Values extends FieldValues, Fields>({
  control,
  name,
  label,
  isRequired,
  isClearable = false,
}: Props<Values, Fields>): ReactNode {
  const {field, fieldState} = useController({control, name});
  const openDatePicker = useOpenDatePicker();
  const date: LocalDate | null = field.value;

  function pickDate(): void {
    openDatePicker({
      title: label,
      mode: 'date',
      value: date ? toLocalNoon(date) : new Date(),
      onConfirm: value => field.onChange(toLocalDate(value)),
    });
  }

  return (
    <Row gap="sm" align="flex-end">
      <Stack fill>
        <SelectButton
          label={label}
          isRequired={isRequired}
          value={date ? formatDate(date) : null}
          placeholder="Choose a date"
          icon="Calendar"
          error={fieldState.error?.message}
          onPress={pickDate}
        />
      </Stack>
      {isClearable && date !== null && (
        <Button
          label="Clear"
          accessibilityLabel={`Clear ${label}`}
          variant="neutral"
          onPress={() => field.onChange(null)}
        />
      )}
    </Row>
  );
}

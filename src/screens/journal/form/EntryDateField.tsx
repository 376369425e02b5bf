import moment from 'moment';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {
  ChoiceButtons,
  Field,
  useOpenDatePicker,
} from '../../../components/form';
import type {Choice} from '../../../components/form';
import {addDays, toLocalDate, toLocalNoon} from '../../../domain/dates';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {formatDayAndMonth, formatLongDate} from '../../../utils/dateFormat';
import type {EntryForm} from './entryFormValues';

interface Props {
  control: EntryForm['control'];
}

const OTHER_DATE = 'other';

export function EntryDateField({control}: Props): ReactNode {
  const {field, fieldState} = useController({control, name: 'date'});
  const openDatePicker = useOpenDatePicker();
  const today = useCurrentDate();
  const yesterday = addDays(today, -1);
  const isOtherDate = field.value !== today && field.value !== yesterday;

  const choices: Choice<string>[] = [
    {value: today, label: 'Today'},
    {value: yesterday, label: 'Yesterday'},
    {
      value: OTHER_DATE,
      label: isOtherDate ? formatDayAndMonth(field.value) : 'Other',
      icon: 'Calendar',
    },
  ];

  function pickOtherDate(): void {
    openDatePicker({
      title: 'Date',
      mode: 'date',
      value: toLocalNoon(field.value),
      maximumDate: moment(today).endOf('day').toDate(),
      onConfirm: value => field.onChange(toLocalDate(value)),
    });
  }

  return (
    <Field
      label="Date"
      hint={isOtherDate ? formatLongDate(field.value, today) : undefined}
      error={fieldState.error?.message}>
      <ChoiceButtons
        label="Date"
        choices={choices}
        value={isOtherDate ? OTHER_DATE : field.value}
        onChange={value =>
          value === OTHER_DATE ? pickOtherDate() : field.onChange(value)
        }
      />
    </Field>
  );
}

import {useState} from 'react';
import {TextInput} from 'react-native';
import {DatePickerSheet} from '../../src/components/form';
import type {DatePickerProps} from '../../src/components/form';

export const PICKER_INPUT_LABEL = 'Local time';

/** Stands in for the phone's picker with an input that takes a local time. */
export function TestDatePicker({title, value, onConfirm}: DatePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <DatePickerSheet title={title} onDone={() => onConfirm(selectedValue)}>
      <TextInput
        aria-label={PICKER_INPUT_LABEL}
        onChangeText={localTime => setSelectedValue(new Date(localTime))}
      />
    </DatePickerSheet>
  );
}

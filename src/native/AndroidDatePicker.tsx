import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect} from 'react';
import type {DatePickerProps} from '../components/form';
import {useCloseOverlay} from '../components/overlay';

/** Opens the system dialogs. Android has none for date and time together, so the two follow each other. */
export function AndroidDatePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
}: DatePickerProps): null {
  const closeOverlay = useCloseOverlay();

  useEffect(() => {
    const closeHandlers = {onDismiss: closeOverlay, onError: closeOverlay};

    function confirmValue(selectedValue: Date): void {
      closeOverlay();
      onConfirm(selectedValue);
    }

    function openTimeDialog(date: Date): void {
      DateTimePickerAndroid.open({
        ...closeHandlers,
        mode: 'time',
        value: date,
        is24Hour: true,
        onValueChange: (_event, time) => confirmValue(time),
      });
    }

    DateTimePickerAndroid.open({
      ...closeHandlers,
      mode: 'date',
      value,
      maximumDate,
      onValueChange: (_event, date) =>
        mode === 'datetime' ? openTimeDialog(date) : confirmValue(date),
    });
  }, [mode, value, maximumDate, onConfirm, closeOverlay]);

  return null;
}

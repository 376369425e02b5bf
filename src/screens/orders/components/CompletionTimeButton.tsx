import type {ReactNode} from 'react';
import {SelectButton, useOpenDatePicker} from '../../../components/form';
import type {Timestamp} from '../../../domain/dates';
import {resolvePickedTime} from '../../../domain/orders/orderTiming';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {formatRelativeDateTime} from '../../../utils/dateFormat';
import {joinDetails} from '../../../utils/text';

interface Props {
  value: Timestamp;
  /** Marks `value` as the current time. */
  isNow?: boolean;
  /** Picking the minute of this stored time restores it exactly. */
  savedValue: Timestamp | null;
  error?: string;
  /** Not called if the picker is confirmed unchanged. */
  onChange: (value: Timestamp) => void;
}

export function CompletionTimeButton({
  value,
  isNow = false,
  savedValue,
  error,
  onChange,
}: Props): ReactNode {
  const today = useCurrentDate();
  const openDatePicker = useOpenDatePicker();

  function confirmTime(pickedTime: Date): void {
    const nextValue = resolvePickedTime(pickedTime, [value, savedValue]);
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  return (
    <SelectButton
      label="Completed"
      value={joinDetails(isNow && 'Now', formatRelativeDateTime(value, today))}
      icon="Calendar"
      error={error}
      onPress={() =>
        openDatePicker({
          title: 'Completion time',
          mode: 'datetime',
          value: new Date(value),
          maximumDate: new Date(),
          onConfirm: confirmTime,
        })
      }
    />
  );
}

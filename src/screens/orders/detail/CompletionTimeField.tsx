import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {Chip, Row, Stack} from '../../../components/ui';
import type {Timestamp} from '../../../domain/dates';
import {CompletionTimeButton} from '../components/CompletionTimeButton';
import type {CompletionForm} from './useCompletionForm';

interface Props {
  control: CompletionForm['control'];
  now: Timestamp;
  /** The time at which a reopened order was completed before. */
  earlierTime: Timestamp | null;
}

export function CompletionTimeField({
  control,
  now,
  earlierTime,
}: Props): ReactNode {
  const {field, fieldState} = useController({control, name: 'completedAt'});
  const isNow = field.value === null;

  function changeTime(time: Timestamp | null): void {
    field.onChange(time);
    // Marking the field as touched shows its error before the user confirms.
    field.onBlur();
  }

  const renderChip = (label: string, time: Timestamp | null): ReactNode => (
    <Chip
      label={label}
      surface="field"
      isSelected={field.value === time}
      onPress={() => changeTime(time)}
    />
  );

  return (
    <Stack gap="xs">
      <CompletionTimeButton
        value={field.value ?? now}
        isNow={isNow}
        savedValue={earlierTime}
        error={fieldState.error?.message}
        onChange={changeTime}
      />
      {(earlierTime !== null || !isNow) && (
        <Row gap="sm" role="radiogroup" aria-label="Completion time">
          {earlierTime !== null && renderChip('Earlier time', earlierTime)}
          {renderChip('Now', null)}
        </Row>
      )}
    </Stack>
  );
}

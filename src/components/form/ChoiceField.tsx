import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import type {FieldValues} from 'react-hook-form';
import {ChoiceButtons} from './ChoiceButtons';
import type {Choice} from './ChoiceButtons';
import {Field} from './Field';
import type {FieldProps} from './fieldProps';

interface Props<Values extends FieldValues, Fields> extends FieldProps<
  Values,
  Fields,
  string
> {
  choices: readonly Choice<string>[];
  columnCount?: number;
}

export function ChoiceField<Values extends FieldValues, Fields>({
  control,
  name,
  label,
  choices,
  columnCount,
}: Props<Values, Fields>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChoiceButtons
        label={label}
        choices={choices}
        columnCount={columnCount}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

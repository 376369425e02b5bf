import uniq from 'lodash/uniq';
import type {ReactNode} from 'react';
import {get, useFormState} from 'react-hook-form';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useIsNarrowWindow} from '../layout';
import {Row, Stack} from '../ui';
import {Field, IsInFieldRowContext} from './Field';

interface Props<Values extends FieldValues, Fields> {
  control: Control<Values, unknown, Fields>;
  /** The names of the fields in `children`. */
  names: FieldPath<Values>[];
  hint?: string;
  children: ReactNode;
}

/** Fields side by side with their errors below the row, or stacked where that is too narrow. */
export function FieldRow<Values extends FieldValues, Fields>({
  control,
  names,
  hint,
  children,
}: Props<Values, Fields>): ReactNode {
  const {errors} = useFormState({control, name: names});
  const messages = uniq(
    names.map(name => get(errors, `${name}.message`)),
  ).filter(Boolean);
  const isNarrow = useIsNarrowWindow();

  if (isNarrow) {
    return (
      <Field hint={hint}>
        <Stack>{children}</Stack>
      </Field>
    );
  }
  return (
    <Field error={messages.join('\n')} hint={hint}>
      <Row align="flex-start">
        <IsInFieldRowContext value>{children}</IsInFieldRowContext>
      </Row>
    </Field>
  );
}

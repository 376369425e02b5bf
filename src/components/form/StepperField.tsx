import clamp from 'lodash/clamp';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import type {FieldValues} from 'react-hook-form';
import {FrameButton} from './FrameButton';
import {NumberField} from './NumberField';
import {INTEGER_FORMAT, readNumberText} from './numberFormats';
import type {TextFieldProps} from './TextField';

interface Props<Values extends FieldValues, Fields> extends TextFieldProps<
  Values,
  Fields
> {
  max: number;
}

/** A positive integer that can be typed, or changed by one with a button on either side. */
export function StepperField<Values extends FieldValues, Fields>({
  max,
  ...fieldProps
}: Props<Values, Fields>): ReactNode {
  const {control, name, label} = fieldProps;
  const {field} = useController({control, name});

  function incrementValue(delta: number): void {
    const value = readNumberText(INTEGER_FORMAT, field.value) ?? 0;
    field.onChange(INTEGER_FORMAT.formatValue(clamp(value + delta, 1, max)));
  }

  return (
    <NumberField
      align="center"
      leading={
        <FrameButton
          side="leading"
          icon="Minus"
          label={`Decrease ${label}`}
          onPress={() => incrementValue(-1)}
        />
      }
      trailing={
        <FrameButton
          side="trailing"
          icon="Plus"
          label={`Increase ${label}`}
          onPress={() => incrementValue(1)}
        />
      }
      {...fieldProps}
    />
  );
}

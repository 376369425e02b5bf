import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {INTEGER_FORMAT, readNumberText} from './numberFormats';
import type {NumberFormat} from './numberFormats';
import {TextField} from './TextField';
import type {TextFieldProps} from './TextField';

interface Props<Values extends FieldValues, Fields> extends TextFieldProps<
  Values,
  Fields
> {
  format?: NumberFormat;
}

/** Holds the typed text. On losing the focus it shows the number that it understood. */
export function NumberField<Values extends FieldValues, Fields>({
  format = INTEGER_FORMAT,
  ...textFieldProps
}: Props<Values, Fields>): ReactNode {
  function reformatText(text: string): string {
    const value = readNumberText(format, text);
    return value === null ? text.trim() : format.formatValue(value);
  }

  /** Deleting digits from "50,000.00" would leave "50,00", which reads as 50. */
  function removeGrouping(text: string): string {
    const value = readNumberText(format, text);
    return value === null
      ? text
      : format.formatValue(value).replaceAll(',', '');
  }

  return (
    <TextField
      inputMode={format.inputMode}
      suffix={format.unit}
      selectTextOnFocus
      getEditableText={removeGrouping}
      normalizeText={reformatText}
      {...textFieldProps}
    />
  );
}

import {z} from 'zod';
import type {NumberFormat} from './numberFormats';

interface NumberTextOptions<Value> {
  /** The value of a blank field. */
  blankValue?: Value;
  /** The error for a blank field that has no `blankValue`. */
  requiredMessage?: string;
}

/** Returns a schema that parses a number field's text, then applies the record's `valueSchema`. */
export function createNumberTextSchema<Value>(
  {parseText}: NumberFormat,
  valueSchema: z.ZodType<Value>,
  {blankValue, requiredMessage}: NumberTextOptions<NoInfer<Value>>,
): z.ZodType<Value, string> {
  return z
    .string()
    .transform((text, context): unknown => {
      const isBlank = text.trim() === '';
      if (isBlank && blankValue !== undefined) {
        return blankValue;
      }
      const parsed = parseText(text);
      if ('error' in parsed) {
        context.addIssue((isBlank && requiredMessage) || parsed.error);
        return z.NEVER;
      }
      return parsed.value;
    })
    .pipe(valueSchema);
}

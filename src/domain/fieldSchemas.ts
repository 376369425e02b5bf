import {z} from 'zod';
import {formatAmount, formatInteger} from '../utils/numberFormat';
import {LIMITS} from './limits';

export const textSchema = z
  .string()
  .trim()
  .max(LIMITS.textLength, `Use at most ${LIMITS.textLength} characters.`);

export const dateSchema = z.iso.date('Choose a date.');

export const moneySchema = z
  .int('Enter an amount.')
  .min(0, 'Enter 0 or more.')
  .max(LIMITS.moneyCents, `Enter at most ${formatAmount(LIMITS.moneyCents)}.`);

export function createIntegerSchema(min: number, max: number): z.ZodInt {
  return z
    .int('Enter a whole number.')
    .min(min, `Enter ${min} or more.`)
    .max(max, `Enter at most ${formatInteger(max)}.`);
}

export function createDecimalSchema(max: number): z.ZodNumber {
  return z
    .number('Enter a number.')
    .min(0, 'Enter 0 or more.')
    .max(max, `Enter at most ${formatInteger(max)}.`)
    .refine(
      value => Math.round(value * 100) / 100 === value,
      'Use at most 2 decimal places.',
    );
}

export const quantitySchema = createIntegerSchema(1, LIMITS.quantity);

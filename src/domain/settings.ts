import defaults from 'lodash/defaults';
import {z} from 'zod';
import {createDecimalSchema} from './fieldSchemas';
import {LIMITS} from './limits';
import type {Settings} from './records';
import {parseFields} from './validation';

export const settingsSchema = z.object({
  currency: z
    .string()
    .trim()
    .min(1, 'Enter a currency symbol.')
    .max(
      LIMITS.currencyLength,
      `Use at most ${LIMITS.currencyLength} characters.`,
    ),
  highScrapPct: createDecimalSchema(LIMITS.percentage),
  longDowntimeH: createDecimalSchema(LIMITS.hours),
  paceTolerancePct: createDecimalSchema(LIMITS.percentage),
});

export function applySettingsChanges(
  settings: Settings,
  changes: Partial<Settings>,
): Settings {
  return parseFields(settingsSchema, defaults({}, changes, settings));
}

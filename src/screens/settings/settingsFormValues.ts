import type {z} from 'zod';
import {
  createNumberTextSchema,
  HOURS_FORMAT,
  PERCENTAGE_FORMAT,
} from '../../components/form';
import type {Settings} from '../../domain/records';
import {settingsSchema} from '../../domain/settings';
import type {RecordForm} from '../../hooks/useRecordForm';
import {formatDecimal} from '../../utils/numberFormat';

const {shape} = settingsSchema;

export const settingsFormSchema = settingsSchema.extend({
  highScrapPct: createNumberTextSchema(PERCENTAGE_FORMAT, shape.highScrapPct, {
    requiredMessage: 'Enter a scrap rate.',
  }),
  longDowntimeH: createNumberTextSchema(HOURS_FORMAT, shape.longDowntimeH, {
    requiredMessage: 'Enter a number of hours.',
  }),
  paceTolerancePct: createNumberTextSchema(
    PERCENTAGE_FORMAT,
    shape.paceTolerancePct,
    {requiredMessage: 'Enter a percentage.'},
  ),
});

type SettingsFormValues = z.input<typeof settingsFormSchema>;
export type SettingsForm = RecordForm<SettingsFormValues, Settings>;

export function getSettingsValues(settings: Settings): SettingsFormValues {
  return {
    currency: settings.currency,
    highScrapPct: formatDecimal(settings.highScrapPct),
    longDowntimeH: formatDecimal(settings.longDowntimeH),
    paceTolerancePct: formatDecimal(settings.paceTolerancePct),
  };
}

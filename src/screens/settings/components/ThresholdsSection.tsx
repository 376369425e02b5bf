import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  FieldRow,
  HOURS_FORMAT,
  NumberField,
  PERCENTAGE_FORMAT,
} from '../../../components/form';
import {Card, Stack, Text} from '../../../components/ui';
import type {SettingsForm} from '../settingsFormValues';

interface Props {
  control: SettingsForm['control'];
}

const THRESHOLDS = [
  {
    name: 'highScrapPct',
    label: 'High scrap',
    description: 'Rate over 7 days above',
    format: PERCENTAGE_FORMAT,
  },
  {
    name: 'longDowntimeH',
    label: 'Long downtime',
    description: 'One order above',
    format: HOURS_FORMAT,
  },
  {
    name: 'paceTolerancePct',
    label: 'Budget pace',
    description: 'Ahead of the month by',
    format: PERCENTAGE_FORMAT,
  },
] as const;

export function ThresholdsSection({control}: Props): ReactNode {
  return (
    <Card title="Warn me about">
      {THRESHOLDS.map(({name, label, description, format}, index) => (
        <FieldRow key={name} control={control} names={[name]}>
          <Stack gap="none" justify="center" style={styles.labels}>
            <Text variant="strong">{label}</Text>
            <Text variant="label">{description}</Text>
          </Stack>
          <NumberField
            control={control}
            name={name}
            label={label}
            isLabelHidden
            format={format}
            returnKeyType={index === THRESHOLDS.length - 1 ? 'done' : 'next'}
          />
        </FieldRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A common width aligns the inputs in one column.
  labels: {alignSelf: 'stretch', minWidth: '60%'},
});

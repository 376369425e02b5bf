import {useState} from 'react';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {ChoiceButtons, Field, TextField} from '../../../components/form';
import {useIsNarrowWindow} from '../../../components/layout';
import {Card} from '../../../components/ui';
import type {SettingsForm} from '../settingsFormValues';

interface Props {
  form: SettingsForm;
}

const PRESET_SYMBOLS = ['€', '$', '£', 'CHF'];
const CUSTOM_CHOICE = 'Other';
const CHOICES = [...PRESET_SYMBOLS, CUSTOM_CHOICE].map(value => ({
  value,
  label: value,
}));

const NARROW_COLUMN_COUNT = 3;

export function CurrencySection({form: {control, setValue}}: Props): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const currency = useWatch({control, name: 'currency'});
  // Not derived from `currency`: typing "$U" passes through the preset "$".
  const [choice, setChoice] = useState(
    PRESET_SYMBOLS.includes(currency) ? currency : CUSTOM_CHOICE,
  );

  function selectChoice(nextChoice: string): void {
    if (nextChoice !== choice) {
      setChoice(nextChoice);
      setValue('currency', nextChoice === CUSTOM_CHOICE ? '' : nextChoice, {
        shouldDirty: true,
      });
    }
  }

  return (
    <Card>
      <Field label="Currency symbol" hint="Amounts are not converted.">
        <ChoiceButtons
          label="Currency symbol"
          choices={CHOICES}
          columnCount={isNarrow ? NARROW_COLUMN_COUNT : CHOICES.length}
          value={choice}
          onChange={selectChoice}
        />
      </Field>
      {choice === CUSTOM_CHOICE && (
        <TextField
          control={control}
          name="currency"
          label="Your symbol"
          placeholder="Such as kr, zł or Kč"
          autoCapitalize="none"
          autoFocus={currency === ''}
          returnKeyType="done"
        />
      )}
    </Card>
  );
}

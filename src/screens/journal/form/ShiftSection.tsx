import type {ReactNode} from 'react';
import {ChoiceField, TextField} from '../../../components/form';
import {Card} from '../../../components/ui';
import {SHIFTS} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectOperatorSuggestions} from '../../../redux/journal/suggestionSelectors';
import {EntryDateField} from './EntryDateField';
import type {EntryForm} from './entryFormValues';

interface Props {
  control: EntryForm['control'];
}

const SHIFT_CHOICES = SHIFTS.map(shift => ({value: shift, label: shift}));

export function ShiftSection({control}: Props): ReactNode {
  const operators = useAppSelector(selectOperatorSuggestions);
  return (
    <Card>
      <EntryDateField control={control} />
      <ChoiceField
        control={control}
        name="shift"
        label="Shift"
        choices={SHIFT_CHOICES}
      />
      <TextField
        control={control}
        name="operator"
        label="Operator"
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
        suggestions={operators}
      />
    </Card>
  );
}

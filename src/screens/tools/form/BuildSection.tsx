import type {ReactNode} from 'react';
import {
  ChoiceField,
  DateField,
  FieldRow,
  StepperField,
  TextField,
} from '../../../components/form';
import {Card} from '../../../components/ui';
import {LIMITS} from '../../../domain/limits';
import {TOOL_STATUSES} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectToolSuggestions} from '../../../redux/tools/suggestionSelectors';
import {TOOL_STATUS_BADGES} from '../toolLabels';
import type {ToolForm} from './toolFormValues';

interface Props {
  control: ToolForm['control'];
  /** Options that go with the chosen status. */
  children?: ReactNode;
}

const STATUS_CHOICES = TOOL_STATUSES.map(status => ({
  value: status,
  label: TOOL_STATUS_BADGES[status].label,
}));

export function BuildSection({control, children}: Props): ReactNode {
  const suggestions = useAppSelector(selectToolSuggestions);
  return (
    <Card title="Build">
      <FieldRow control={control} names={['cavities', 'steel']}>
        <StepperField
          control={control}
          name="cavities"
          label="Cavities"
          isRequired
          max={LIMITS.cavities}
        />
        <TextField
          control={control}
          name="steel"
          label="Steel grade"
          suggestions={suggestions.steel}
        />
      </FieldRow>
      <DateField
        control={control}
        name="commissionedOn"
        label="Commissioned"
        isClearable
      />
      <ChoiceField
        control={control}
        name="status"
        label="Status"
        choices={STATUS_CHOICES}
        columnCount={2}
      />
      {children}
    </Card>
  );
}

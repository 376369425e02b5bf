import type {ReactNode} from 'react';
import {FieldRow, TextField} from '../../../components/form';
import {Card} from '../../../components/ui';
import {useAppSelector} from '../../../redux/hooks';
import {selectToolSuggestions} from '../../../redux/tools/suggestionSelectors';
import type {ToolForm} from './toolFormValues';

interface Props {
  control: ToolForm['control'];
  isNewTool: boolean;
}

export function IdentitySection({control, isNewTool}: Props): ReactNode {
  const suggestions = useAppSelector(selectToolSuggestions);
  return (
    <Card title="Identity">
      <TextField
        control={control}
        name="number"
        label="Tool number"
        isRequired
        autoCapitalize="characters"
        autoFocus={isNewTool}
      />
      <TextField
        control={control}
        name="customer"
        label="Customer"
        autoCapitalize="words"
        suggestions={suggestions.customer}
      />
      <FieldRow control={control} names={['pressLine', 'location']}>
        <TextField
          control={control}
          name="pressLine"
          label="Press line"
          suggestions={suggestions.pressLine}
        />
        <TextField
          control={control}
          name="location"
          label="Location"
          suggestions={suggestions.location}
        />
      </FieldRow>
    </Card>
  );
}

import type {ReactNode} from 'react';
import {FieldRow, NumberField} from '../../../components/form';
import {Card} from '../../../components/ui';
import {useAppSelector} from '../../../redux/hooks';
import {selectToolFigures} from '../../../redux/tools/figureSelectors';
import {formatDate} from '../../../utils/dateFormat';
import type {ToolForm} from './toolFormValues';

interface Props {
  control: ToolForm['control'];
  toolId: string;
}

export function BaseStrikesSection({control, toolId}: Props): ReactNode {
  const lastService = useAppSelector(
    state => selectToolFigures(state, toolId)?.lastService,
  );
  const hint = lastService
    ? `The service on ${formatDate(lastService.completionDate)} restarted the count, so “Since service” no longer adds to it.`
    : undefined;
  return (
    <Card
      title="Strikes so far"
      subtitle="For a tool that ran before this archive">
      <FieldRow
        control={control}
        names={['baseLifetimeStrikes', 'baseSinceService']}
        hint={hint}>
        <NumberField
          control={control}
          name="baseLifetimeStrikes"
          label="Lifetime"
          placeholder="0"
        />
        <NumberField
          control={control}
          name="baseSinceService"
          label="Since service"
          placeholder="0"
          returnKeyType="done"
        />
      </FieldRow>
    </Card>
  );
}

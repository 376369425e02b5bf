import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {Card, SwitchRow} from '../../../components/ui';
import type {PartForm} from './partFormValues';

interface Props {
  control: PartForm['control'];
}

export function DiscontinuedSection({control}: Props): ReactNode {
  const {field} = useController({control, name: 'isDiscontinued'});
  return (
    <Card>
      <SwitchRow
        label="Discontinued"
        hint="No stock signals, and not offered for new orders or restocking"
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}

import type {ReactNode} from 'react';
import {TextField} from '../../../components/form';
import {Card} from '../../../components/ui';
import {useAppSelector} from '../../../redux/hooks';
import {selectPartLocations} from '../../../redux/parts/locationSelectors';
import type {PartForm} from './partFormValues';

interface Props {
  control: PartForm['control'];
  isNewPart: boolean;
}

export function IdentitySection({control, isNewPart}: Props): ReactNode {
  const locations = useAppSelector(selectPartLocations);
  return (
    <Card title="Identity">
      <TextField
        control={control}
        name="name"
        label="Name"
        isRequired
        autoFocus={isNewPart}
      />
      <TextField
        control={control}
        name="articleNo"
        label="Article number"
        autoCapitalize="characters"
      />
      <TextField
        control={control}
        name="location"
        label="Location"
        suggestions={locations}
      />
    </Card>
  );
}

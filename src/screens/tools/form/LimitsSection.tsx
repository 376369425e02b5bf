import {useState} from 'react';
import type {ReactNode} from 'react';
import {
  FieldRow,
  INTEGER_FORMAT,
  NumberField,
  readNumberText,
} from '../../../components/form';
import {Card} from '../../../components/ui';
import {calculateDefaultWarningLimit} from '../../../domain/tools/toolRules';
import {formatInteger} from '../../../utils/numberFormat';
import type {ToolForm} from './toolFormValues';

interface Props {
  form: ToolForm;
}

function getDefaultWarningText(intervalText: string): string {
  const serviceInterval = readNumberText(INTEGER_FORMAT, intervalText);
  return serviceInterval === null
    ? ''
    : formatInteger(calculateDefaultWarningLimit(serviceInterval));
}

export function LimitsSection({
  form: {control, getValues, setValue},
}: Props): ReactNode {
  const [isWarningAutomatic, setIsWarningAutomatic] = useState(
    () =>
      getValues('warningLimit') ===
      getDefaultWarningText(getValues('serviceInterval')),
  );

  function updateWarningLimit(intervalText: string): void {
    if (isWarningAutomatic) {
      setValue('warningLimit', getDefaultWarningText(intervalText), {
        shouldDirty: true,
      });
    }
  }

  return (
    <Card title="Service limits" caption="In strikes">
      <FieldRow
        control={control}
        names={['serviceInterval', 'warningLimit']}
        hint={
          isWarningAutomatic
            ? 'The warning limit follows 90% of the interval until you change it.'
            : undefined
        }>
        <NumberField
          control={control}
          name="serviceInterval"
          label="Service interval"
          isRequired
          onChangeText={updateWarningLimit}
        />
        <NumberField
          control={control}
          name="warningLimit"
          label="Warning limit"
          isRequired
          onChangeText={() => setIsWarningAutomatic(false)}
        />
      </FieldRow>
    </Card>
  );
}

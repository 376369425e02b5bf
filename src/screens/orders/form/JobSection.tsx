import {useState} from 'react';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {Field, SelectButton} from '../../../components/form';
import {useOpenOverlay} from '../../../components/overlay';
import {Card, Chip, Row, SwitchRow} from '../../../components/ui';
import {isResettingByDefault} from '../../../domain/orders/orderFields';
import {ORDER_TYPES} from '../../../domain/records';
import type {OrderType} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectTool} from '../../../redux/tools/selectors';
import {ToolPickerSheet} from '../../tools/components/ToolPickerSheet';
import {ORDER_TYPE_LABELS} from '../orderLabels';
import type {OrderForm} from './orderFormValues';

interface Props {
  control: OrderForm['control'];
}

function ToolField({control}: Props): ReactNode {
  const openOverlay = useOpenOverlay();
  const {field, fieldState} = useController({control, name: 'toolId'});
  const tool = useAppSelector(state => selectTool(state, field.value));
  return (
    <SelectButton
      label="Tool"
      value={tool?.number ?? null}
      placeholder="Choose a tool"
      detail={tool?.pressLine}
      error={fieldState.error?.message}
      onPress={() =>
        openOverlay(
          <ToolPickerSheet
            selectedToolId={field.value}
            onSelect={field.onChange}
          />,
        )
      }
    />
  );
}

/** The tool, the type and the resetting flag. */
export function JobSection({control}: Props): ReactNode {
  const {field: typeField} = useController({control, name: 'type'});
  const {field: resettingField} = useController({control, name: 'resetting'});
  // A saved flag that differs from its type's default was set by the user.
  const [isResettingAutomatic, setIsResettingAutomatic] = useState(
    resettingField.value === isResettingByDefault(typeField.value),
  );

  function changeType(type: OrderType): void {
    typeField.onChange(type);
    if (isResettingAutomatic) {
      resettingField.onChange(isResettingByDefault(type));
    }
  }

  function changeResetting(isResetting: boolean): void {
    resettingField.onChange(isResetting);
    setIsResettingAutomatic(false);
  }

  return (
    <Card>
      <ToolField control={control} />
      <Field label="Type">
        <Row gap="sm" wrap role="radiogroup" aria-label="Type">
          {ORDER_TYPES.map(type => (
            <Chip
              key={type}
              label={ORDER_TYPE_LABELS[type]}
              surface="field"
              isSelected={type === typeField.value}
              onPress={() => changeType(type)}
            />
          ))}
        </Row>
      </Field>
      <SwitchRow
        label="Restart the count"
        hint="Strikes since service start at 0"
        value={resettingField.value}
        onChange={changeResetting}
      />
    </Card>
  );
}

import {useState} from 'react';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {FormScreen} from '../../components/form';
import {Button} from '../../components/ui';
import {validateTool} from '../../domain/tools/toolRules';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {addTool, updateTool} from '../../redux/tools/commands';
import {selectTools} from '../../redux/tools/selectors';
import {createId} from '../../utils/id';
import {CancelOrdersSwitch} from './components/CancelOrdersSwitch';
import {BaseStrikesSection} from './form/BaseStrikesSection';
import {BuildSection} from './form/BuildSection';
import {IdentitySection} from './form/IdentitySection';
import {LimitsSection} from './form/LimitsSection';
import {
  getNewToolValues,
  getSavedToolValues,
  toolFormSchema,
} from './form/toolFormValues';

export function ToolFormScreen({
  navigation,
  route: {params},
}: StackScreenProps<'ToolForm'>): ReactNode {
  const tools = useAppSelector(selectTools);
  const savedTool = tools.find(tool => tool.id === params.toolId);
  const template = tools.find(tool => tool.id === params.duplicateOfId);
  const [toolId] = useState(() => params.toolId ?? createId());
  // Off by default: cancelling is final, and the switch can be below the visible part of the form.
  const [shouldCancelOpenOrders, setShouldCancelOpenOrders] = useState(false);

  const form = useRecordForm({
    schema: toolFormSchema,
    defaultValues: savedTool
      ? getSavedToolValues(savedTool)
      : getNewToolValues(template),
    validateFields: fields => validateTool(toolId, fields, tools),
    createCommand: fields =>
      savedTool
        ? updateTool(toolId, fields, {shouldCancelOpenOrders})
        : addTool(toolId, fields),
    createToast: fields => ({title: 'Tool saved', message: fields.number}),
  });
  const {control} = form;
  const status = useWatch({control, name: 'status'});

  function leaveForm(): void {
    if (params.shouldReturn) {
      navigation.goBack();
    } else {
      // Replaces the form if no Tool detail is below it. A run of duplicates thus adds no screens.
      navigation.popTo('ToolDetail', {toolId});
    }
  }

  return (
    <FormScreen
      form={form}
      title={savedTool ? 'Edit tool' : 'New tool'}
      subtitle={template ? `Copy of ${template.number}` : '* required'}
      footer={
        <Button
          label="Save tool"
          grow={1}
          onPress={() => form.saveRecord(leaveForm)}
        />
      }>
      <IdentitySection control={control} isNewTool={!savedTool} />
      <BuildSection control={control}>
        {status === 'scrapped' && (
          <CancelOrdersSwitch
            toolId={toolId}
            value={shouldCancelOpenOrders}
            onChange={setShouldCancelOpenOrders}
          />
        )}
      </BuildSection>
      <LimitsSection form={form} />
      <BaseStrikesSection control={control} toolId={toolId} />
    </FormScreen>
  );
}

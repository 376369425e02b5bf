import {useState} from 'react';
import type {ReactNode} from 'react';
import {createMoneyFormat, FormScreen} from '../../components/form';
import {Button} from '../../components/ui';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {addPart, updatePart} from '../../redux/parts/commands';
import {selectPart} from '../../redux/parts/selectors';
import {selectCurrency} from '../../redux/settings/selectors';
import {createId} from '../../utils/id';
import {DiscontinuedSection} from './form/DiscontinuedSection';
import {IdentitySection} from './form/IdentitySection';
import {
  createPartFormSchema,
  getSavedPartValues,
  NEW_PART_VALUES,
} from './form/partFormValues';
import {StockSection} from './form/StockSection';

export function PartFormScreen({
  navigation,
  route: {params},
}: StackScreenProps<'PartForm'>): ReactNode {
  const savedPart = useAppSelector(state =>
    params.partId ? selectPart(state, params.partId) : undefined,
  );
  const moneyFormat = createMoneyFormat(useAppSelector(selectCurrency));
  const [partId] = useState(() => params.partId ?? createId());
  const defaultValues = savedPart
    ? getSavedPartValues(savedPart)
    : NEW_PART_VALUES;

  const form = useRecordForm({
    schema: createPartFormSchema(moneyFormat, defaultValues.stock),
    defaultValues,
    createCommand: fields =>
      savedPart
        ? updatePart(partId, fields)
        : addPart(partId, {...fields, stock: fields.stock ?? 0}),
    createToast: fields => ({title: 'Part saved', message: fields.name}),
  });
  const {control} = form;

  function leaveForm(): void {
    if (params.shouldReturn) {
      navigation.goBack();
    } else {
      // Replaces the form if no Part detail is below it.
      navigation.popTo('PartDetail', {partId});
    }
  }

  return (
    <FormScreen
      form={form}
      title={savedPart ? 'Edit part' : 'New part'}
      subtitle="* required"
      footer={
        <Button
          label="Save part"
          grow={1}
          onPress={() => form.saveRecord(leaveForm)}
        />
      }>
      <IdentitySection control={control} isNewPart={!savedPart} />
      <StockSection
        control={control}
        moneyFormat={moneyFormat}
        savedStock={savedPart?.stock}
      />
      <DiscontinuedSection control={control} />
    </FormScreen>
  );
}

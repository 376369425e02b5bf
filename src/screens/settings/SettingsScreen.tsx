import {useRef} from 'react';
import type {ReactNode} from 'react';
import {version} from '../../../package.json';
import {FormScreen} from '../../components/form';
import {Button} from '../../components/ui';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {updateSettings} from '../../redux/settings/commands';
import {selectSettings} from '../../redux/settings/selectors';
import {CurrencySection} from './components/CurrencySection';
import {DataSection} from './components/DataSection';
import {ThresholdsSection} from './components/ThresholdsSection';
import {getSettingsValues, settingsFormSchema} from './settingsFormValues';

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactNode {
  const settings = useAppSelector(selectSettings);
  const isErasedRef = useRef(false);
  const form = useRecordForm({
    schema: settingsFormSchema,
    defaultValues: getSettingsValues(settings),
    createCommand: fields => updateSettings(fields),
    createToast: () => ({title: 'Settings saved'}),
  });

  // Erasing also discards the unsaved input, so leaving afterwards needs no confirmation.
  const isSaved = (): boolean => form.isSaved() || isErasedRef.current;

  function resetNavigation(): void {
    isErasedRef.current = true;
    // A new route remounts the tabs, which clears their searches, filters and parameters.
    navigation.reset({index: 0, routes: [{name: 'Tabs'}]});
  }

  return (
    <FormScreen
      form={{control: form.control, isSaved}}
      title="Settings"
      subtitle={`Strikebook ${version}`}
      footer={
        <Button
          label="Save settings"
          grow={1}
          onPress={() => form.saveRecord(() => navigation.goBack())}
        />
      }>
      <CurrencySection form={form} />
      <ThresholdsSection control={form.control} />
      <DataSection onErased={resetNavigation} />
    </FormScreen>
  );
}

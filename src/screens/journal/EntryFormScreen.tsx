import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {FormScreen} from '../../components/form';
import {DeletedRecordScreen} from '../../components/layout';
import {Button, IconButton} from '../../components/ui';
import type {EntryFields} from '../../domain/journal/entryRules';
import type {JournalEntry} from '../../domain/records';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectJournalEntry} from '../../redux/journal/selectors';
import {selectToolsById} from '../../redux/tools/selectors';
import {selectHasAssignableTool} from '../../redux/tools/suggestionSelectors';
import {ToolRequiredScreen} from '../tools/components/ToolRequiredScreen';
import {CountsSection} from './form/CountsSection';
import {getNewEntryValues} from './form/entryFormValues';
import {ShiftSection} from './form/ShiftSection';
import {useEntryForm} from './form/useEntryForm';
import {useDeleteEntry} from './useDeleteEntry';

function NewEntryForm({toolId}: {toolId?: string}): ReactNode {
  const navigation = useNavigation();
  const form = useEntryForm(undefined, toolId);
  const [savedCount, setSavedCount] = useState(0);

  function startNextEntry(fields: EntryFields): void {
    form.startNextRecord(getNewEntryValues({...fields, toolId: ''}));
    setSavedCount(savedCount + 1);
  }

  return (
    <FormScreen
      // Each entry starts like the first: at the top, with the tool picker open.
      key={savedCount}
      form={form}
      title="Log strikes"
      subtitle={savedCount > 0 ? `${savedCount} saved so far` : 'Journal entry'}
      footer={
        <>
          <Button
            label="Save, add next"
            variant="secondary"
            grow={1}
            onPress={() => form.saveRecord(startNextEntry)}
          />
          <Button
            label="Save entry"
            grow={8}
            onPress={() => form.saveRecord(() => navigation.goBack())}
          />
        </>
      }>
      <CountsSection form={form} />
      <ShiftSection control={form.control} />
    </FormScreen>
  );
}

function SavedEntryForm({entry}: {entry: JournalEntry}): ReactNode {
  const navigation = useNavigation();
  const form = useEntryForm(entry);
  const deleteEntry = useDeleteEntry();
  const toolNumber = useAppSelector(selectToolsById).get(entry.toolId)?.number;
  return (
    <FormScreen
      form={form}
      title="Edit entry"
      subtitle="Journal entry"
      actions={
        <IconButton
          icon="Trash2"
          label="Delete entry"
          onPress={() => deleteEntry(entry, toolNumber)}
        />
      }
      footer={
        <Button
          label="Save entry"
          grow={1}
          onPress={() => form.saveRecord(() => navigation.goBack())}
        />
      }>
      <CountsSection form={form} savedEntry={entry} />
      <ShiftSection control={form.control} />
    </FormScreen>
  );
}

export function EntryFormScreen({
  route,
}: StackScreenProps<'EntryForm'>): ReactNode {
  const {entryId, entryMonth, toolId} = route.params;
  const entry = useAppSelector(state =>
    entryId ? selectJournalEntry(state, entryId, entryMonth) : undefined,
  );
  const hasAssignableTool = useAppSelector(selectHasAssignableTool);

  if (entryId) {
    return entry ? <SavedEntryForm entry={entry} /> : <DeletedRecordScreen />;
  }
  return hasAssignableTool ? (
    <NewEntryForm toolId={toolId} />
  ) : (
    <ToolRequiredScreen title="Log strikes" />
  );
}

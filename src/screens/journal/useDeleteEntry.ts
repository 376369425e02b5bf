import {useShowToast} from '../../components/overlay';
import {getMonth} from '../../domain/dates';
import type {JournalEntry} from '../../domain/records';
import {createFailureToast, useRunCommand} from '../../hooks/useRunCommand';
import {useAppDispatch} from '../../redux/hooks';
import {
  deleteJournalEntry,
  restoreJournalEntry,
} from '../../redux/journal/commands';
import {describeEntry} from './entryLabels';

/** Returns a function that deletes an entry at once and offers Undo. */
export function useDeleteEntry(): (
  entry: JournalEntry,
  toolNumber: string | undefined,
) => void {
  const dispatch = useAppDispatch();
  const runCommand = useRunCommand();
  const showToast = useShowToast();

  return (entry, toolNumber) => {
    const message = describeEntry(toolNumber, entry.strikes);
    const undoAction = {label: 'Undo', onPress: restoreEntry};

    async function restoreEntry(): Promise<void> {
      const result = await dispatch(restoreJournalEntry(entry));
      // The toast holds the only copy of the entry, so a failure offers Undo again.
      showToast(
        result.status === 'saved'
          ? {title: 'Entry restored', message}
          : {...createFailureToast(result), action: undoAction},
      );
    }

    runCommand(
      deleteJournalEntry(entry.id, {expectedMonth: getMonth(entry.date)}),
      {
        title: 'Entry deleted',
        message,
        action: undoAction,
      },
    );
  };
}

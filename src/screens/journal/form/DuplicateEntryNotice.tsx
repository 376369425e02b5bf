import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {Notice} from '../../../components/ui';
import {sumStrikes} from '../../../domain/journal/journalSummary';
import type {Tool} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectDateEntries} from '../../../redux/journal/listSelectors';
import {formatCount} from '../../../utils/numberFormat';
import type {EntryForm} from './entryFormValues';

interface Props {
  control: EntryForm['control'];
  tool: Tool;
  savedEntryId?: string;
}

/** Points out other entries for the same tool, date and shift. They do not block saving. */
export function DuplicateEntryNotice({
  control,
  tool,
  savedEntryId,
}: Props): ReactNode {
  const [date, shift] = useWatch({control, name: ['date', 'shift']});
  const duplicates = useAppSelector(state =>
    selectDateEntries(state, date),
  ).filter(
    entry =>
      entry.toolId === tool.id &&
      entry.shift === shift &&
      entry.id !== savedEntryId,
  );
  if (duplicates.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      title={`Shift ${shift} is already logged`}
      message={`It has ${formatCount(sumStrikes(duplicates).strikes, 'strike')} on this tool and date. This entry adds to them.`}
    />
  );
}

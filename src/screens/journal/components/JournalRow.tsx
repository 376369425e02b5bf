import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {CardSegment, SwipeRow} from '../../../components/ui';
import type {OpenRowRef} from '../../../components/ui';
import {getMonth} from '../../../domain/dates';
import type {JournalEntry} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectTool} from '../../../redux/tools/selectors';
import {formatInteger} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {describeEntry} from '../entryLabels';
import {useDeleteEntry} from '../useDeleteEntry';
import {EntrySummary} from './EntrySummary';

interface Props {
  entry: JournalEntry;
  isFirst: boolean;
  isLast: boolean;
  openRowRef: OpenRowRef;
}

export const JournalRow = memo(
  ({entry, isFirst, isLast, openRowRef}: Props): ReactNode => {
    const navigation = useNavigation();
    const deleteEntry = useDeleteEntry();
    const toolNumber = useAppSelector(
      state => selectTool(state, entry.toolId)?.number ?? '',
    );
    const subtitle = joinDetails(
      entry.operator,
      `${formatInteger(entry.goodParts)}\u00A0good`,
    );
    const editEntry = (): void =>
      navigation.navigate('EntryForm', {
        entryId: entry.id,
        entryMonth: getMonth(entry.date),
      });

    return (
      <CardSegment isFirst={isFirst} isLast={isLast} hasPadding={false}>
        <SwipeRow
          accessibilityLabel={joinDetails(
            describeEntry(toolNumber, entry.strikes),
            `shift ${entry.shift}`,
            subtitle,
            `${formatInteger(entry.scrap)} scrap`,
          )}
          actions={[
            {label: 'Edit', icon: 'Pencil', onPress: editEntry},
            {
              label: 'Delete',
              icon: 'Trash2',
              isDestructive: true,
              onPress: () => deleteEntry(entry, toolNumber),
            },
          ]}
          openRowRef={openRowRef}
          onPress={editEntry}>
          <EntrySummary entry={entry} title={toolNumber} subtitle={subtitle} />
        </SwipeRow>
      </CardSegment>
    );
  },
);

import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  Card,
  DividedStack,
  Text,
  TextButton,
  Touchable,
} from '../../../components/ui';
import {getMonth} from '../../../domain/dates';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {useAppSelector} from '../../../redux/hooks';
import {selectLatestToolEntries} from '../../../redux/journal/listSelectors';
import {formatRelativeDate} from '../../../utils/dateFormat';
import {formatInteger} from '../../../utils/numberFormat';
import {EntrySummary} from '../../journal/components/EntrySummary';

interface Props {
  toolId: string;
  entryCount: number;
}

const VISIBLE_ENTRY_COUNT = 3;

export function RecentEntriesCard({toolId, entryCount}: Props): ReactNode {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const entries = useAppSelector(state =>
    selectLatestToolEntries(state, toolId, VISIBLE_ENTRY_COUNT),
  );

  if (entryCount === 0) {
    return (
      <Card title="Journal">
        <Text variant="label">No strikes logged yet.</Text>
      </Card>
    );
  }
  return (
    <Card
      title="Journal"
      accessory={
        <TextButton
          label={`All ${formatInteger(entryCount)}`}
          accessibilityLabel="All journal entries"
          onPress={() => navigation.navigate('ToolJournal', {toolId})}
        />
      }>
      <DividedStack>
        {entries.map(entry => (
          <Touchable
            key={entry.id}
            onPress={() =>
              navigation.navigate('EntryForm', {
                entryId: entry.id,
                entryMonth: getMonth(entry.date),
              })
            }>
            <EntrySummary
              entry={entry}
              title={formatRelativeDate(entry.date, today)}
              subtitle={entry.operator}
            />
          </Touchable>
        ))}
      </DividedStack>
    </Card>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {EmptyTabScreen, Screen, TabHeader} from '../../components/layout';
import {Button, FloatingButton, MessageCard} from '../../components/ui';
import type {JournalFilter} from '../../domain/journal/journalList';
import {isActiveTool} from '../../domain/tools/toolRules';
import {useAppSelector} from '../../redux/hooks';
import {selectJournalMonths} from '../../redux/journal/selectors';
import {selectTool} from '../../redux/tools/selectors';
import {NoMatchCard} from '../shared/NoMatchCard';
import {JournalFilterBar} from './components/JournalFilterBar';
import {JournalList} from './components/JournalList';

const NO_FILTER: JournalFilter = {toolId: null, shift: null, month: null};

export function JournalScreen(): ReactNode {
  const navigation = useNavigation();
  const hasEntries = useAppSelector(
    state => selectJournalMonths(state).length > 0,
  );
  const [filter, setFilter] = useState(NO_FILTER);
  const filterTool = useAppSelector(state =>
    selectTool(state, filter.toolId ?? ''),
  );
  const toolId =
    filterTool && isActiveTool(filterTool) ? filterTool.id : undefined;
  const logStrikes = (): void => navigation.navigate('EntryForm', {toolId});

  if (!hasEntries) {
    return (
      <EmptyTabScreen title="Journal">
        <MessageCard
          icon="NotebookPen"
          title="No strikes logged yet"
          message="Log each shift’s strikes and every counter follows.">
          <Button label="Log strikes" icon="Plus" onPress={logStrikes} />
        </MessageCard>
      </EmptyTabScreen>
    );
  }
  return (
    <Screen
      header={
        <>
          <TabHeader title="Journal" />
          <JournalFilterBar filter={filter} onChange={setFilter} />
        </>
      }>
      <JournalList
        filter={filter}
        emptyState={
          <NoMatchCard
            recordName="entry"
            onClear={() => setFilter(NO_FILTER)}
          />
        }
      />
      <FloatingButton label="Log strikes" isLabelVisible onPress={logStrikes} />
    </Screen>
  );
}
